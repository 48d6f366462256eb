'worklet';

import type { Box } from '../../geometry/box';
import { ORIGIN, type Vec3 } from '../../geometry/vector';
import type { ViewPoint } from '../projection';
import { pointBetween, type Piece } from './pieces';
import { clamp, pixelDistance, rectsOverlap, shareNearest } from './plane';
import { hides } from './veil';

/** Positive where the later covers the earlier, negative where it is covered, and zero where neither is. */
type Coverage<Item> = (earlier: Item, later: Item) => number;

/** The points of two center lines that come closest in the picture. */
function closestPoints(a: Piece, b: Piece): [ViewPoint, ViewPoint] {
  const aFrom = a.rings[0].center;
  const aTo = a.rings[a.rings.length - 1].center;
  const bFrom = b.rings[0].center;
  const bTo = b.rings[b.rings.length - 1].center;
  const sideOf = (point: ViewPoint): number =>
    (point[0] - bFrom[0]) * (bTo[1] - bFrom[1]) - (point[1] - bFrom[1]) * (bTo[0] - bFrom[0]);
  const approach = sideOf(aFrom) - sideOf(aTo);
  // Start from where the endless lines cross, then settle on each in turn.
  const guess = pointBetween(aFrom, aTo, Math.abs(approach) > 1e-6 ? clamp(sideOf(aFrom) / approach, 0, 1) : 0.5);
  const onB = pointBetween(bFrom, bTo, shareNearest(bFrom, bTo, guess));
  return [pointBetween(aFrom, aTo, shareNearest(aFrom, aTo, onB)), onB];
}

export function pieceCoverage(earlier: Piece, later: Piece): number {
  const { joint } = later;
  if (joint?.piece === earlier) {
    if (joint.lean === null) return 0;
    // Seen square on, the socket's edge shows over the pipe.
    return Math.abs(joint.lean) > 1e-6 ? joint.lean : later.rings[0].radius - earlier.rings[0].radius;
  }
  if (!rectsOverlap(earlier.bounds, later.bounds)) return 0;
  const points = closestPoints(earlier, later);
  const touches = pixelDistance(points[0], points[1]) < 1.2 * (earlier.rings[1].radius + later.rings[1].radius);
  const gain = points[1][2] - points[0][2];
  return touches && Math.abs(gain) > 1e-6 ? gain : 0;
}

export function boxCoverage(earlier: Box, later: Box, toward: Vec3): number {
  const less = (a: Vec3, b: Vec3): Vec3 => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
  // One hides some of the other if it would hide a point, once grown by the other's size.
  const covers = (a: Box, b: Box): number =>
    Number(hides({ min: less(a.min, b.max), max: less(a.max, b.min) }, ORIGIN, toward));
  return covers(later, earlier) - covers(earlier, later);
}

/** For each item, how deep a stack of others lies over it. Items of one depth never overlap, so they share a path. */
export function stackDepths<Item>(items: readonly Item[], coverage: Coverage<Item>): number[] {
  const covers = items.map((): number[] => []);
  for (let later = 1; later < items.length; later++) {
    for (let earlier = 0; earlier < later; earlier++) {
      const order = coverage(items[earlier], items[later]);
      if (order > 0) covers[earlier].push(later);
      else if (order < 0) covers[later].push(earlier);
    }
  }

  const depths = items.map(() => -1);
  function depthOf(index: number): number {
    if (depths[index] >= 0) return depths[index];
    // Items can cover each other in a ring. Setting this first ends the walk there.
    depths[index] = 0;
    depths[index] = covers[index].reduce((deepest, cover) => Math.max(deepest, depthOf(cover) + 1), 0);
    return depths[index];
  }
  return items.map((_, index) => depthOf(index));
}
