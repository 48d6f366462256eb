import { groupBy } from '../collections';
import { segmentsThrough } from '../geometry/segment';
import { EPSILON, isSamePoint } from '../geometry/vector';
import type { Project } from '../model/project';
import type { Route, Solution } from '../model/route';
import type { Obstacle } from '../model/site';
import { sceneOf } from '../project/sceneOf';
import { solutionHolds } from '../project/standing';
import { afterEvent, afterInputChange } from '../project/status';
import { elbowAngles, turnCosines } from '../routing/elbows';
import { pipeBoxes } from '../routing/pipeBoxes';
import { shapeFault } from '../routing/rules/shape';
import { dimensionsFault } from './faults';

function boxesFollow({ corners, dimensions }: Solution, obstacles: readonly Obstacle[]): boolean {
  const boxes = pipeBoxes(corners, dimensions.outsideDiaIn);
  return (
    obstacles.length === boxes.length &&
    obstacles.every(
      ({ kind, openings, box }, index) =>
        kind === 'ROUTE' &&
        openings.length === 0 &&
        isSamePoint(box.min, boxes[index].min) &&
        isSamePoint(box.max, boxes[index].max),
    )
  );
}

/**
 * A converted route stays locked while the site and the fittings change around it, so it is held only to its own
 * settings and the dimensions that it was solved with. `cutBlockerOf` judges the rest, as it did before the save.
 */
function conversionHolds(project: Project, route: Route, boxes: readonly Obstacle[]): boolean {
  const { material, size, solution } = route;
  const scene = sceneOf({ ...project, obstacles: [] }, route);
  if (!scene || !size || !solution || dimensionsFault({ material, size }, solution.dimensions)) return false;
  return !shapeFault({ ...scene, pipe: solution.dimensions }, solution.corners) && boxesFollow(solution, boxes);
}

function withFalseConversionsUndone(project: Project): Project {
  const boxesOf = groupBy(project.obstacles, ({ sourceRouteId }) => sourceRouteId);
  const isFalse = (route: Route): boolean =>
    route.status === 'CONVERTED' && !conversionHolds(project, route, boxesOf.get(route.id) ?? []);
  const falseIds = new Set<string | null>(project.routes.filter(isFalse).map(({ id }) => id));
  return {
    ...project,
    obstacles: project.obstacles.filter(({ sourceRouteId }) => !falseIds.has(sourceRouteId)),
    routes: project.routes.map((route) =>
      falseIds.has(route.id) ? afterEvent(route, { type: 'UNLOCK', stillHolds: false }) : route,
    ),
  };
}

/** Whether each segment has a length, and each corner a turn and an elbow to draw at it. */
function isDrawable({ corners, dimensions }: Solution): boolean {
  return (
    segmentsThrough(corners).every(([from, to]) => !isSamePoint(from, to)) &&
    turnCosines(corners).every((cosine) => Math.abs(cosine) < 1 - EPSILON) &&
    (dimensions.takeoff45In !== null || !elbowAngles(corners).includes(45))
  );
}

function rechecked(project: Project, route: Route): Route {
  if (route.solution && !isDrawable(route.solution)) return { ...route, status: 'DRAFT', solution: null };
  return route.status === 'SOLVED' && !solutionHolds(project, route) ? afterInputChange(route) : route;
}

/** Takes no path on a file's word. A route that passes is returned as the same object; any other needs a new solve. */
export function withRoutesRechecked(claimed: Project): Project {
  const project = withFalseConversionsUndone(claimed);
  return { ...project, routes: project.routes.map((route) => rechecked(project, route)) };
}
