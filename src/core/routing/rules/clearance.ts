import { segmentEntersBox, segmentsThrough } from '../../geometry/segment';
import type { Vec3 } from '../../geometry/vector';
import { blockerName, type KeepOut } from './keepOuts';

/** Says which segment is the first to enter a keep-out, or null if none does. */
export function clearanceFault(keepOuts: readonly KeepOut[], corners: readonly Vec3[]): string | null {
  const segments = segmentsThrough(corners);
  for (const [index, segment] of segments.entries()) {
    const entered = keepOuts.find(
      ({ box, firstSegmentMayCross, lastSegmentMayCross }) =>
        !(firstSegmentMayCross && index === 0) &&
        !(lastSegmentMayCross && index === segments.length - 1) &&
        segmentEntersBox(segment, box),
    );
    if (entered) return `Segment ${index + 1} comes too close to ${blockerName(entered.blocker)}.`;
  }
  return null;
}
