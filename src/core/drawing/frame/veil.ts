'worklet';

import type { Box } from '../../geometry/box';
import type { Vec3 } from '../../geometry/vector';
import { polygonPath, type Pixel } from '../paths';
import type { SeenBox } from './boxes';
import type { Piece } from './pieces';
import { clipToSide, heading, pixelBetween, rectsOverlap } from './plane';

const GRAZE_IN = 1e-4;

/** Whether the box lies between the point and the viewer. */
export function hides(box: Box, point: Vec3, toward: Vec3): boolean {
  let entry = 0;
  let exit = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const atMin = (box.min[axis] + GRAZE_IN - point[axis]) / toward[axis];
    const atMax = (box.max[axis] - GRAZE_IN - point[axis]) / toward[axis];
    entry = Math.max(entry, Math.min(atMin, atMax));
    exit = Math.min(exit, Math.max(atMin, atMax));
  }
  return entry < exit;
}

/** The part of the piece's outline whose center line is behind all of the box's near faces. */
function partBehind({ spine, rings, outline }: Piece, box: Box, toward: Vec3): readonly Pixel[] {
  let entry = 0;
  let exit = 1;
  for (let axis = 0; axis < 3; axis++) {
    if (Math.abs(toward[axis]) < 1e-6) continue;
    const face = toward[axis] > 0 ? box.max[axis] : box.min[axis];
    const first = (face - spine[0][axis]) * Math.sign(toward[axis]);
    const last = (face - spine[1][axis]) * Math.sign(toward[axis]);
    if (first < GRAZE_IN && last < GRAZE_IN) return [];
    if (first < -GRAZE_IN) entry = Math.max(entry, first / (first - last));
    if (last < -GRAZE_IN) exit = Math.min(exit, first / (first - last));
  }
  if (entry >= exit) return [];
  const from = rings[0].center;
  const to = rings[rings.length - 1].center;
  let part = outline;
  if (entry > 0) part = clipToSide(part, pixelBetween(from, to, entry), [to[0] - from[0], to[1] - from[1]]);
  if (exit < 1) part = clipToSide(part, pixelBetween(from, to, exit), [from[0] - to[0], from[1] - to[1]]);
  return part;
}

function partWithin(polygon: readonly Pixel[], { rim, near, far }: SeenBox): readonly Pixel[] {
  const middle = pixelBetween(near, far, 0.5);
  let part = polygon;
  for (let index = 0; index < rim.length && part.length > 0; index++) {
    const from = rim[index];
    const to = rim[(index + 1) % rim.length];
    const side = (middle[0] - from[0]) * (from[1] - to[1]) + (middle[1] - from[1]) * (to[0] - from[0]);
    // Seen square on, two of the six edges have no length.
    if (Math.abs(side) > 1e-6) part = clipToSide(part, from, [(from[1] - to[1]) * side, (to[0] - from[0]) * side]);
  }
  return part;
}

/** Obstacles are all drawn under the pipes. This is the part of a piece to dim, so that it reads as behind them. */
export function veilPath(piece: Piece, boxes: readonly SeenBox[], toward: Vec3): string {
  const from = piece.rings[0].center;
  const way = heading(from, piece.rings[piece.rings.length - 1].center);
  const asideOf = (point: Pixel): number => (point[1] - from[1]) * way[0] - (point[0] - from[0]) * way[1];
  const girth = piece.outline.reduce((most, point) => Math.max(most, Math.abs(asideOf(point))), 0);
  const isLeft = (point: Pixel): boolean => asideOf(point) < -girth;
  const isRight = (point: Pixel): boolean => asideOf(point) > girth;

  let path = '';
  for (let index = 0; index < boxes.length; index++) {
    const { bounds, rim } = boxes[index];
    if (!rectsOverlap(piece.bounds, bounds) || rim.every(isLeft) || rim.every(isRight)) continue;
    const hidden = partWithin(partBehind(piece, boxes[index].box, toward), boxes[index]);
    if (hidden === piece.outline) return polygonPath(hidden);
    path += polygonPath(hidden);
  }
  return path;
}
