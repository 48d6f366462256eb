import { boxEnlarged, type Box } from '../../geometry/box';
import { FACE_NORMALS } from '../../geometry/face';
import { segmentEntersBox } from '../../geometry/segment';
import { AXES, EPSILON } from '../../geometry/vector';
import type { Scene, SceneEnd, SceneObstacle } from '../scene';
import { marginOf } from './passages';

/** How far a box stands to the side of the line out of an end. */
function sidewaysGap({ point, face }: SceneEnd, { min, max }: Box): number {
  const across = AXES.filter((axis) => FACE_NORMALS[face][axis] === 0);
  return Math.max(...across.map((axis) => Math.max(min[axis] - point[axis], point[axis] - max[axis])));
}

/**
 * Ports often stand closer together than the clearance, and whichever run turns first would block the other.
 * So an end's own segment may pass these boxes of a neighboring run, being no closer to them than the ports are.
 */
export function neighborsOf(scene: Scene, end: SceneEnd): SceneObstacle[] {
  const spacings = new Map<string | null | undefined, number>();
  const runBoxes = scene.obstacles.filter((obstacle) => obstacle.sourceRouteId);
  for (const obstacle of runBoxes) {
    if (!segmentEntersBox([end.point, end.point], boxEnlarged(obstacle.box, marginOf(scene, obstacle)))) continue;
    const spacing = Math.max(sidewaysGap(end, obstacle.box), scene.pipe.outsideDiaIn / 2);
    spacings.set(obstacle.sourceRouteId, Math.min(spacing, spacings.get(obstacle.sourceRouteId) ?? Infinity));
  }
  return runBoxes.filter(({ sourceRouteId, box }) => {
    const spacing = spacings.get(sourceRouteId);
    return spacing !== undefined && sidewaysGap(end, box) > spacing - EPSILON;
  });
}
