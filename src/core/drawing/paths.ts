'worklet';

import type { Viewport } from './projection';

/** Pixels from the picture's top left corner. */
export type Pixel = readonly [x: number, y: number, ...rest: number[]];

/** Paths are written in whole tenths of a pixel, since integers print and parse far faster than fractions. */
export const UNITS_PER_PIXEL = 10;

export function viewBoxOf({ width, height }: Viewport): string {
  return `0 0 ${width * UNITS_PER_PIXEL} ${height * UNITS_PER_PIXEL}`;
}

export function pathPoint(x: number, y: number): string {
  return Math.round(x * UNITS_PER_PIXEL) + ' ' + Math.round(y * UNITS_PER_PIXEL) + ' ';
}

export function linePath(points: readonly Pixel[]): string {
  let path = '';
  for (let index = 0; index < points.length; index++)
    path += (index === 0 ? 'M' : '') + pathPoint(points[index][0], points[index][1]);
  return path;
}

export function polygonPath(points: readonly Pixel[]): string {
  return points.length > 0 ? linePath(points) + 'Z' : '';
}

export function circlePath(center: Pixel, radius: number): string {
  const [left, right] = [pathPoint(center[0] - radius, center[1]), pathPoint(center[0] + radius, center[1])];
  const arc = 'A' + pathPoint(radius, radius) + '0 0 1 ';
  return 'M' + left + arc + right + arc + left + 'Z';
}
