'worklet';

import type { Box } from '../../geometry/box';
import type { Vec3 } from '../../geometry/vector';
import { MM_PER_INCH } from '../../lengths/units';
import type { LengthUnit } from '../../model/settings';
import type { RoomModel } from '../model/types';
import { pathPoint, polygonPath, type Pixel } from '../paths';
import { projectPoint, type Projection } from '../projection';
import { heading, stepFrom } from './plane';
import { draw, type Sheet } from './sheet';

const STEPS_IN = [1, 3, 6, 12, 24, 60, 120, 300, 600, 1200, 3000, 6000];
const STEPS_MM = [10, 25, 50, 100, 250, 500, 1000, 2500, 5000, 10_000, 25_000, 50_000, 100_000];
const SMALLEST_SQUARE_PX = 24;
const CLOSEST_LINES_PX = 3;

/** The side of a grid square, in inches: the smallest round length that is not crowded at this zoom. */
export function gridStepIn(scale: number, unit: LengthUnit): number {
  const steps = unit === 'MILLIMETERS' ? STEPS_MM.map((step) => step / MM_PER_INCH) : STEPS_IN;
  return steps.find((step) => step * scale >= SMALLEST_SQUARE_PX) ?? steps[steps.length - 1];
}

function moved(point: Vec3, axis: number, value: number): Vec3 {
  return [axis === 0 ? value : point[0], axis === 1 ? value : point[1], axis === 2 ? value : point[2]];
}

/** Lines that run along one axis, a step apart on another: faint across the picture, and firm inside the room. */
function drawRuling(
  sheet: Sheet,
  box: Box,
  along: number,
  apart: number,
  stepIn: number,
  projection: Projection,
): void {
  const { right, down, scale, width, height } = projection;
  const way = heading([0, 0], [right[along], down[along]]);
  const spacing = (down[apart] * way[0] - right[apart] * way[1]) * stepIn * scale;
  if (Math.abs(spacing) < CLOSEST_LINES_PX) return;

  const zero = projectPoint(projection, moved(box.min, apart, 0));
  const zeroAside = (zero[1] - height / 2) * way[0] - (zero[0] - width / 2) * way[1];
  const reach = Math.hypot(width, height) / 2;
  const middle = -zeroAside / spacing;
  const spread = reach / Math.abs(spacing);
  const center: Pixel = [width / 2, height / 2];
  const across = 'l' + pathPoint(2 * reach * way[0], 2 * reach * way[1]);
  const lengthPx = (box.max[along] - box.min[along]) * scale;
  const wallToWall = 'l' + pathPoint(right[along] * lengthPx, down[along] * lengthPx);
  for (let line = Math.ceil(middle - spread); line <= middle + spread; line++) {
    const start = stepFrom(center, way, -reach, zeroAside + line * spacing);
    draw(sheet, 'openGrid', 'M' + pathPoint(start[0], start[1]) + across);
    const position = line * stepIn;
    if (position < box.min[apart] || position > box.max[apart]) continue;
    const atWall = projectPoint(projection, moved(box.min, apart, position));
    draw(sheet, 'grid', 'M' + pathPoint(atWall[0], atWall[1]) + wallToWall);
  }
}

function sidePath(box: Box, axis: number, end: keyof Box, projection: Projection): string {
  const next = (axis + 1) % 3;
  const low = moved(box.min, axis, box[end][axis]);
  const high = moved(box.max, axis, box[end][axis]);
  const corners = [low, moved(low, next, high[next]), high, moved(high, next, low[next])];
  return polygonPath(corners.map((corner) => projectPoint(projection, corner)));
}

/** The room as a doll's house, with the sides toward the viewer in outline only. */
export function drawRoom(sheet: Sheet, { box, sides }: RoomModel, unit: LengthUnit, projection: Projection): void {
  const { toward } = projection;
  for (const { axis, end, isFault } of sides) {
    const isFar = toward[axis] * (end === 'min' ? 1 : -1) > -1e-6;
    const farLayer = axis === 2 && end === 'min' ? 'floor' : 'farSides';
    draw(sheet, isFault ? 'faultSide' : isFar ? farLayer : 'nearSides', sidePath(box, axis, end, projection));
  }

  // From the level the floor is only a line, so the grid stands up behind the site.
  const upright = [Math.abs(toward[0]) > Math.abs(toward[1]) ? 1 : 0, 2];
  const axes = Math.abs(toward[2]) < 1e-6 ? upright : [0, 1];
  const stepIn = gridStepIn(projection.scale, unit);
  drawRuling(sheet, box, axes[0], axes[1], stepIn, projection);
  drawRuling(sheet, box, axes[1], axes[0], stepIn, projection);
}
