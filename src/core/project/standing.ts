import { dequal } from 'dequal';

import type { Project } from '../model/project';
import type { Route } from '../model/route';
import { checkRoute } from '../routing/check';
import { findClashes, obstacleHitBy, type Clash } from '../routing/clashes';
import type { SceneObstacle } from '../routing/scene';
import { sceneOf } from './sceneOf';

export type CutBlocker =
  | { kind: 'UNSOLVED' }
  | { kind: 'STALE' }
  | { kind: 'DIMENSIONS_CHANGED' }
  | { kind: 'ROOM_CHANGED' }
  | { kind: 'OBSTACLE_HIT'; obstacle: SceneObstacle };

/** Why the route may not be cut from or exported, or null where it may. */
export function cutBlockerOf(project: Project, route: Route): CutBlocker | null {
  if (route.status === 'SOLVED') return null;
  if (route.status === 'STALE') return { kind: 'STALE' };
  const scene = route.status === 'CONVERTED' && sceneOf(project, route);
  if (!scene || !route.solution) return { kind: 'UNSOLVED' };

  // A converted route is locked, so it does not go stale when the job changes around it.
  const { corners, dimensions } = route.solution;
  if (!dequal(dimensions, scene.pipe)) return { kind: 'DIMENSIONS_CHANGED' };
  if (checkRoute({ ...scene, obstacles: [], clearanceIn: 0 }, corners)) return { kind: 'ROOM_CHANGED' };
  const obstacle = obstacleHitBy(corners, dimensions.outsideDiaIn, scene.obstacles);
  return obstacle && { kind: 'OBSTACLE_HIT', obstacle };
}

/** Whether the stored path keeps every rule, and its cuts are right, in the project as it now is. */
export function solutionHolds(project: Project, route: Route): boolean {
  const scene = sceneOf(project, route);
  const { solution } = route;
  return (
    !!scene && !!solution && dequal(solution.dimensions, scene.pipe) && checkRoute(scene, solution.corners) === null
  );
}

// Each route's remarks ask for the whole project's clashes, and an export asks for every route's remarks.
const knownClashes = new WeakMap<Project['routes'], Clash[]>();

/** Solved routes do not block each other, since they may be options for one run. This finds where they touch. */
export function clashesOf({ routes }: Pick<Project, 'routes'>): Clash[] {
  const known = knownClashes.get(routes);
  if (known) return known;
  const runs = routes.flatMap(({ id, status, solution }) =>
    solution && status !== 'STALE'
      ? [{ id, corners: solution.corners, outsideDiaIn: solution.dimensions.outsideDiaIn }]
      : [],
  );
  const clashes = findClashes(runs);
  knownClashes.set(routes, clashes);
  return clashes;
}
