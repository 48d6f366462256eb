import { segmentsThrough } from '../geometry/segment';
import { distance, type Vec3 } from '../geometry/vector';
import type { PipeDimensions } from '../model/pipe';
import type { Role, RouteNode } from '../model/route';
import { elbowAngles } from '../routing/elbows';

type Ends = Record<Role, Pick<RouteNode, 'conn' | 'hub'>>;

export interface CutSegment {
  from: Vec3;
  to: Vec3;
  ctcIn: number;
  cutIn: number;
}

/** Each segment's cut as one piece: center to center, less takeoffs and hubs, plus each socket that it enters. */
export function segmentsOf(
  corners: readonly Vec3[],
  pipe: Omit<PipeDimensions, 'couplingGapIn'>,
  { start, end }: Ends,
): CutSegment[] {
  const atNode = ({ conn, hub }: Ends[Role]): number =>
    conn === 'MALE' ? pipe.socketDepthIn : -(hub?.layingLengthIn ?? 0);
  const atElbow = (angle: 90 | 45): number => pipe.socketDepthIn - (pipe[`takeoff${angle}In`] ?? NaN);
  const gains = [atNode(start), ...elbowAngles(corners).map(atElbow), atNode(end)];
  return segmentsThrough(corners).map(([from, to], index) => {
    const ctcIn = distance(from, to);
    return { from, to, ctcIn, cutIn: ctcIn + gains[index] + gains[index + 1] };
  });
}
