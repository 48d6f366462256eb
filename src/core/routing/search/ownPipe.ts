import { segmentsWithin, type Segment } from '../../geometry/segment';
import type { Port } from '../plan/ports';
import { reverse } from './headings';
import { pointOn, type Ray } from './ray';

function areApart(a: number, b: number, c: number, d: number, gap: number): boolean {
  return (a < b ? a : b) - (c > d ? c : d) >= gap || (c < d ? c : d) - (a > b ? a : b) >= gap;
}

function meetsFixedPipe(from: Ray, to: Ray, pipes: readonly Segment[], skipped: number, diameter: number): boolean {
  for (let index = skipped; index < pipes.length; index++) {
    const a = pipes[index][0];
    const b = pipes[index][1];
    if (areApart(from.x, to.x, a[0], b[0], diameter) || areApart(from.y, to.y, a[1], b[1], diameter)) continue;
    if (segmentsWithin([pointOn(from, 0), pointOn(to, 0)], pipes[index], diameter)) return true;
  }
  return false;
}

/** How many earlier segments a new one is tested against. The check of a finished route tests them all. */
const RECENT_SEGMENTS = 6;

/** Whether the segment between two corners runs into the route's recent segments, or the pipe behind either port. */
export function meetsOwnPipe(from: Ray, to: Ray, start: Port, goal: Port, diameter: number): boolean {
  let depth = 0;
  for (let b = from; b.parent && depth < RECENT_SEGMENTS; b = b.parent, depth++) {
    const a = b.parent;
    if (depth < 2 || areApart(from.x, to.x, a.x, b.x, diameter)) continue;
    if (areApart(from.y, to.y, a.y, b.y, diameter) || areApart(from.z, to.z, a.z, b.z, diameter)) continue;
    if (segmentsWithin([pointOn(from, 0), pointOn(to, 0)], [pointOn(a, 0), pointOn(b, 0)], diameter)) return true;
  }
  const mayBeLastButOne = to.heading === reverse(goal.ray.heading);
  return (
    meetsFixedPipe(from, to, start.pipeBehind, depth < 2 ? 2 - depth : 0, diameter) ||
    meetsFixedPipe(from, to, goal.pipeBehind, mayBeLastButOne ? 1 : 0, diameter)
  );
}
