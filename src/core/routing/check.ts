import { segmentEntersBox, segmentsThrough } from '../geometry/segment';
import type { Vec3 } from '../geometry/vector';
import { blockerName, keepOutsOf } from './rules/keepOuts';
import { shapeFault } from './rules/shape';
import type { Scene } from './scene';

function clearanceFault(scene: Scene, corners: readonly Vec3[]): string | null {
  const keepOuts = keepOutsOf(scene);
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

/**
 * The first rule that the route breaks, in plain words, or null if it can be built.
 * The grid only guides the search, so a route is not faulted for leaving it.
 */
export function checkRoute(scene: Scene, corners: readonly Vec3[]): string | null {
  return shapeFault(scene, corners) ?? clearanceFault(scene, corners);
}
