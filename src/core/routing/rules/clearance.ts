import { segmentEntersBox, type Segment } from '../../geometry/segment';
import type { Vec3 } from '../../geometry/vector';
import { blockerName, type KeepOut } from './keepOuts';

/** The index of the first segment to enter a keep-out, and that keep-out. */
export function firstIntrusion(
  keepOuts: readonly KeepOut[],
  corners: readonly Vec3[],
): { index: number; keepOut: KeepOut } | null {
  const last = corners.length - 2;
  for (let index = 0; index <= last; index++) {
    const segment: Segment = [corners[index], corners[index + 1]];
    for (const keepOut of keepOuts) {
      if (!segmentEntersBox(segment, keepOut.box)) continue;
      const mayCross = (index === 0 && keepOut.firstSegmentMayCross) || (index === last && keepOut.lastSegmentMayCross);
      if (!mayCross) return { index, keepOut };
    }
  }
  return null;
}

export function clearanceFault(keepOuts: readonly KeepOut[], corners: readonly Vec3[]): string | null {
  const intrusion = firstIntrusion(keepOuts, corners);
  return intrusion && `Segment ${intrusion.index + 1} comes too close to ${blockerName(intrusion.keepOut.blocker)}.`;
}
