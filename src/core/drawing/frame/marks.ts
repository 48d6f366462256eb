'worklet';

import { AXIS_NAMES, ORIGIN } from '../../geometry/vector';
import type { EndMark, SiteModel } from '../model/types';
import { circlePath, linePath, polygonPath, type Pixel } from '../paths';
import { projectDirection, projectPoint, type Projection, type Viewport } from '../projection';
import { pipeRadiusPx } from './pieces';
import { clamp, heading, stepFrom, type Rect } from './plane';
import { draw, type Sheet } from './sheet';

/** Half of an arrow, from its tail: how far along it, and how many pixels aside. */
const ARROW_SIDE = [
  [0, 1.6],
  [0.58, 1.6],
  [0.58, 5.5],
  [1, 0],
];

/** The strokes of X, Y and Z, each a row of x, y pairs. */
const LETTERS = [
  [
    [
      [-3, -4],
      [3, 4],
    ],
    [
      [3, -4],
      [-3, 4],
    ],
  ],
  [
    [
      [-3, -4],
      [0, 0],
      [3, -4],
    ],
    [
      [0, 0],
      [0, 4],
    ],
  ],
  [
    [
      [-3, -4],
      [3, -4],
      [-3, 4],
      [3, 4],
    ],
  ],
];

/** The arrow that shows which way an end faces: beside the pipe where there is one, and none when seen end on. */
export function arrowOf({ point, normal, radius }: EndMark, hasPipe: boolean, projection: Projection): Pixel[] {
  const facing = normal && projectDirection(projection, normal);
  if (!facing || Math.abs(facing[2]) > 0.97) return [];
  const way = heading([0, 0], facing);
  const length = 16 + 16 * Math.hypot(facing[0], facing[1]);
  const beside = hasPipe ? (1.7 * pipeRadiusPx(radius, projection.scale) + 7) * (way[0] < -1e-6 ? -1 : 1) : 0;
  const tail = stepFrom(projectPoint(projection, point), way, hasPipe ? 0 : 7, beside);
  const side = (sign: number): Pixel[] => ARROW_SIDE.map((at) => stepFrom(tail, way, at[0] * length, sign * at[1]));
  return side(-1).concat(side(1).reverse());
}

export function drawMarks(sheet: Sheet, model: SiteModel, projection: Projection): void {
  const pipePx = pipeRadiusPx(model.subjectLine?.radius ?? 1, projection.scale);
  for (const end of model.ends) {
    draw(sheet, 'arrows', polygonPath(arrowOf(end, model.subjectLine !== null, projection)));
    draw(sheet, end.role, circlePath(projectPoint(projection, end.point), 3.5));
  }
  for (const point of model.passThrough) draw(sheet, 'passThrough', circlePath(projectPoint(projection, point), 5));
  for (const point of model.clashes)
    draw(sheet, 'clashes', circlePath(projectPoint(projection, point), 1.5 * pipePx + 6));
  if (model.marker) draw(sheet, 'marker', circlePath(projectPoint(projection, model.marker), 6));
}

/** Where the axis marker stands: in the top right corner, and smaller in a small picture. */
export function compassRect({ width, height }: Viewport): Rect {
  const size = clamp(Math.min(width, height) / 5.3, 56, 80);
  return { left: width - size - 6, top: 6, right: width - 6, bottom: size + 6 };
}

/** The three axes at the origin, and again with their letters in the axis marker. */
export function drawAxes(sheet: Sheet, projection: Projection): void {
  const { left, top, right } = compassRect(projection);
  const radius = (right - left) / 2;
  const center: Pixel = [left + radius, top + radius];
  const origin = projectPoint(projection, ORIGIN);
  draw(sheet, 'compass', circlePath(center, radius));
  AXIS_NAMES.forEach((name, axis) => {
    const way: Pixel = [projection.right[axis], projection.down[axis]];
    const tip = stepFrom(center, way, radius - 15, 0);
    const isEndOn = Math.abs(projection.toward[axis]) > 0.995;
    const at = stepFrom(tip, isEndOn ? [-0.9, 0.9] : heading(center, tip), 8, 0);
    const letter = LETTERS[axis].map((line) => linePath(line.map((to) => [at[0] + to[0], at[1] + to[1]])));
    draw(sheet, `axis-${name}`, linePath([center, tip]) + letter.join('') + (isEndOn ? circlePath(tip, 2) : ''));
    draw(sheet, 'origin', linePath([origin, stepFrom(origin, way, 12, 0)]));
  });
}
