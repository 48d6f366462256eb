'worklet';

import type { ViewPoint } from '../projection';
import { pointBetween, type Piece } from './pieces';
import { clamp, pixelDistance, rectsOverlap, shareNearest } from './plane';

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

/** Positive where the later piece covers the earlier, negative where it is covered, and zero where neither is. */
function coverage(earlier: Piece, later: Piece): number {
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

/** For each piece, how deep a stack of others lies over it. Pieces of one depth never overlap, so they share a path. */
export function stackDepths(pieces: readonly Piece[]): number[] {
  const covers = pieces.map((): number[] => []);
  for (let later = 1; later < pieces.length; later++) {
    for (let earlier = 0; earlier < later; earlier++) {
      const order = coverage(pieces[earlier], pieces[later]);
      if (order > 0) covers[earlier].push(later);
      else if (order < 0) covers[later].push(earlier);
    }
  }

  const depths = pieces.map(() => -1);
  function depthOf(index: number): number {
    if (depths[index] >= 0) return depths[index];
    // Pipes that clash can cover each other in a ring. Setting this first ends the walk there.
    depths[index] = 0;
    depths[index] = covers[index].reduce((deepest, cover) => Math.max(deepest, depthOf(cover) + 1), 0);
    return depths[index];
  }
  return pieces.map((_, index) => depthOf(index));
}
