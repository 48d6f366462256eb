import type { Vec3 } from '../geometry/vector';
import { clearanceFault } from './rules/clearance';
import { keepOutsOf, type KeepOut } from './rules/keepOuts';
import { shapeFault } from './rules/shape';
import type { Scene } from './scene';

/**
 * The first rule that the route breaks, in plain words, or null if it can be built.
 * The grid only guides the search, so a route is not faulted for leaving it.
 */
export function checkRoute(scene: Scene, corners: readonly Vec3[], keepOuts?: readonly KeepOut[]): string | null {
  return shapeFault(scene, corners) ?? clearanceFault(keepOuts ?? keepOutsOf(scene), corners);
}
