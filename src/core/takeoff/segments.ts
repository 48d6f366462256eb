import { segmentsThrough } from '../geometry/segment';
import { distance, type Vec3 } from '../geometry/vector';
import { cornerJoints, cutBetween, type ElbowDimensions, type Ends } from './joints';

interface CutSegment {
  from: Vec3;
  to: Vec3;
  ctcIn: number;
  cutIn: number;
}

/** Each segment's cut as one piece, before any valve, union or coupling divides it. */
export function segmentsOf(corners: readonly Vec3[], pipe: ElbowDimensions, ends: Ends): CutSegment[] {
  const joints = cornerJoints(corners, pipe, ends);
  return segmentsThrough(corners).map(([from, to], index) => {
    const ctcIn = distance(from, to);
    return { from, to, ctcIn, cutIn: cutBetween(joints[index], joints[index + 1], ctcIn) };
  });
}
