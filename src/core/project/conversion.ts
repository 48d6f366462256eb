import type { NewId } from '../model/primitives';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import type { Obstacle } from '../model/site';
import { pipeBoxes } from '../routing/pipeBoxes';
import { routeById, withRoute } from './routeEdits';
import { changeSite, deleteRouteBoxes } from './siteEdits';
import { solutionHolds } from './standing';
import { afterEvent } from './status';

/** Locks a solved route, and makes its pipe an obstacle for the others. */
export function convertRoute(project: Project, routeId: string, newId: NewId): Project {
  const route = afterEvent(routeById(project, routeId), { type: 'CONVERT' });
  return changeSite(withRoute(project, route), { obstacles: [...project.obstacles, ...obstaclesOf(route, newId)] });
}

export function unlockRoute(project: Project, routeId: string): Project {
  const cleared = deleteRouteBoxes(project, routeId);
  const route = routeById(cleared, routeId);
  return withRoute(cleared, afterEvent(route, { type: 'UNLOCK', stillHolds: solutionHolds(cleared, route) }));
}

function obstaclesOf({ id, name, solution }: Route, newId: NewId): Obstacle[] {
  const boxes = solution ? pipeBoxes(solution.corners, solution.dimensions.outsideDiaIn) : [];
  return boxes.map((box) => ({ id: newId(), name, kind: 'ROUTE', box, openings: [], sourceRouteId: id }));
}
