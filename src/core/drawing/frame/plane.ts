'worklet';

import type { Pixel } from '../paths';
import type { Viewport } from '../projection';

// Geometry in the plane of the picture.

export interface Rect {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function pixelBetween(from: Pixel, to: Pixel, share: number): Pixel {
  return [mix(from[0], to[0], share), mix(from[1], to[1], share)];
}

export function pixelDistance(from: Pixel, to: Pixel): number {
  return Math.sqrt((to[0] - from[0]) * (to[0] - from[0]) + (to[1] - from[1]) * (to[1] - from[1]));
}

/** The unit vector from one pixel to another, or to the right where they are one. */
export function heading(from: Pixel, to: Pixel): Pixel {
  const length = pixelDistance(from, to);
  return length > 1e-6 ? [(to[0] - from[0]) / length, (to[1] - from[1]) / length] : [1, 0];
}

/** The pixel that lies `ahead` along a heading and `aside` to the right of it. */
export function stepFrom(from: Pixel, way: Pixel, ahead: number, aside: number): Pixel {
  return [from[0] + way[0] * ahead - way[1] * aside, from[1] + way[1] * ahead + way[0] * aside];
}

export function rectAround(points: readonly Pixel[]): Rect {
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (let index = 0; index < points.length; index++) {
    rect.left = Math.min(rect.left, points[index][0]);
    rect.right = Math.max(rect.right, points[index][0]);
    rect.top = Math.min(rect.top, points[index][1]);
    rect.bottom = Math.max(rect.bottom, points[index][1]);
  }
  return rect;
}

export function rectsOverlap(a: Rect, b: Rect): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function isInView(rect: Rect, { width, height }: Viewport): boolean {
  return rect.right >= 0 && rect.left <= width && rect.bottom >= 0 && rect.top <= height;
}

/** The shares of the way along a line between which it is inside the rectangle, or null where it never is. */
export function spanInside(from: Pixel, to: Pixel, rect: Rect): [number, number] | null {
  const across = to[0] - from[0] || 1e-9;
  const down = to[1] - from[1] || 1e-9;
  const atLeft = (rect.left - from[0]) / across;
  const atRight = (rect.right - from[0]) / across;
  const atTop = (rect.top - from[1]) / down;
  const atBottom = (rect.bottom - from[1]) / down;
  const entry = Math.max(0, Math.min(atLeft, atRight), Math.min(atTop, atBottom));
  const exit = Math.min(1, Math.max(atLeft, atRight), Math.max(atTop, atBottom));
  return entry < exit ? [entry, exit] : null;
}

/** The share of the way along a line at which it is nearest to the point. */
export function shareNearest(from: Pixel, to: Pixel, point: Pixel): number {
  const across = to[0] - from[0];
  const down = to[1] - from[1];
  const squared = across * across + down * down;
  return squared > 1e-9 ? clamp(((point[0] - from[0]) * across + (point[1] - from[1]) * down) / squared, 0, 1) : 0.5;
}

/** The part of a convex polygon on the side of `point` toward which `inward` points. It is the same array if uncut. */
export function clipToSide(polygon: readonly Pixel[], point: Pixel, inward: Pixel): readonly Pixel[] {
  const depths = polygon.map((corner) => (corner[0] - point[0]) * inward[0] + (corner[1] - point[1]) * inward[1]);
  if (depths.every((depth) => depth >= 0)) return polygon;
  const kept: Pixel[] = [];
  for (let index = 0; index < polygon.length; index++) {
    const next = (index + 1) % polygon.length;
    if (depths[index] >= 0) kept.push(polygon[index]);
    if (depths[index] * depths[next] < 0)
      kept.push(pixelBetween(polygon[index], polygon[next], depths[index] / (depths[index] - depths[next])));
  }
  return kept;
}
