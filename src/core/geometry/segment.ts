import type { Box } from './box';
import { distance, dot, EPSILON, pointAlong, subtract, type Vec3 } from './vector';

export type Segment = readonly [from: Vec3, to: Vec3];

/** The straight lines that join each point to the next. */
export function segmentsThrough(points: readonly Vec3[]): Segment[] {
  return points.slice(1).map((to, index) => [points[index], to]);
}

/** Whether any part of the segment lies inside the box. Touching its surface does not count. */
export function segmentEntersBox(segment: Segment, box: Box): boolean {
  let entry = 0;
  let exit = 1;
  for (let axis = 0; axis < 3; axis++) {
    const from = segment[0][axis];
    const travel = segment[1][axis] - from;
    const low = box.min[axis] + EPSILON - from;
    const high = box.max[axis] - EPSILON - from;
    if ((low >= 0 && low >= travel) || (high <= 0 && high <= travel)) return false;
    if (travel === 0) continue;
    entry = Math.max(entry, (travel > 0 ? low : high) / travel);
    exit = Math.min(exit, (travel > 0 ? high : low) / travel);
    if (entry >= exit) return false;
  }
  return true;
}

function shareOf(part: number, whole: number): number {
  return whole > 0 ? Math.min(1, Math.max(0, part / whole)) : 0;
}

/** The shortest line from one segment to another. */
export function segmentBridge(first: Segment, second: Segment): Segment {
  const u = subtract(first[1], first[0]);
  const v = subtract(second[1], second[0]);
  const gap = subtract(second[0], first[0]);
  const uu = dot(u, u);
  const uv = dot(u, v);
  const vv = dot(v, v);
  // Start from the nearest point of the endless lines, then settle on each segment in turn.
  const guess = shareOf(dot(gap, u) * vv - dot(gap, v) * uv, uu * vv - uv * uv);
  const onSecond = shareOf(guess * uv - dot(gap, v), vv);
  const onFirst = shareOf(onSecond * uv + dot(gap, u), uu);
  return [pointAlong(first[0], u, onFirst), pointAlong(second[0], v, onSecond)];
}

/** Whether the segments come closer to each other than `reach`. */
export function segmentsWithin(first: Segment, second: Segment, reach: number): boolean {
  const limit = reach - EPSILON;
  for (let axis = 0; axis < 3; axis++) {
    const ahead = Math.min(first[0][axis], first[1][axis]) - Math.max(second[0][axis], second[1][axis]);
    const behind = Math.min(second[0][axis], second[1][axis]) - Math.max(first[0][axis], first[1][axis]);
    if (ahead >= limit || behind >= limit) return false;
  }
  const bridge = segmentBridge(first, second);
  return distance(bridge[0], bridge[1]) < limit;
}
