import { dequal } from 'dequal';

import { offers45, sizesOf } from '../catalog/catalog';
import { withItem, withoutId } from '../collections';
import type { Project } from '../model/project';
import type { Role, Route, RouteNode } from '../model/route';
import type { SolveResult } from '../routing/scene';
import { withPipeChangeNoted } from './layingLengths';
import { sceneOf, type RouteScene } from './sceneOf';
import { deleteRouteBoxes } from './siteEdits';
import { afterEvent, afterInputChange } from './status';

export type RouteChange = Partial<Omit<Route, 'id' | 'status' | 'solution' | 'failure'>>;

export function routeById(project: Project, routeId: string): Route {
  const route = project.routes.find(({ id }) => id === routeId);
  if (!route) throw new Error('This route has been deleted.');
  return route;
}

/** Adds the route, or puts it in place of the one with its id. */
export function withRoute(project: Project, route: Route): Project {
  return { ...project, routes: withItem(project.routes, route) };
}

/** Its name, its valves and unions and its checklist can always change. Anything else asks for a new solve. */
export function updateRoute(project: Project, routeId: string, change: RouteChange): Project {
  const before = routeById(project, routeId);
  const after = withPipeChangeNoted(before, withinCatalog({ ...before, ...change }));
  const movesPath = !dequal(pathInputs(before), pathInputs(after));
  if (movesPath && before.status === 'CONVERTED') throw new Error(`“${before.name}” is locked. Unlock it first.`);
  const updated = withRoute(project, movesPath ? afterInputChange(after) : after);
  return after.name === before.name ? updated : withBoxesRenamed(updated, after);
}

export function updateNode(project: Project, routeId: string, role: Role, change: Partial<RouteNode>): Project {
  const node = { ...routeById(project, routeId)[role], ...change };
  return updateRoute(project, routeId, { [role]: { ...node, hub: node.conn === 'FEMALE' ? node.hub : null } });
}

export function deleteRoute(project: Project, routeId: string): Project {
  return deleteRouteBoxes({ ...project, routes: withoutId(project.routes, routeId) }, routeId);
}

/** A result is dropped where the scene that it answers is no longer the route's. */
export function recordSolve(project: Project, routeId: string, scene: RouteScene, result: SolveResult): Project {
  const route = routeById(project, routeId);
  return dequal(sceneOf(project, route), scene) ? withRoute(project, withResult(route, scene, result)) : project;
}

export function withResult(route: Route, scene: RouteScene, result: SolveResult): Route {
  if (result.status === 'FAILED')
    return afterEvent({ ...route, solution: null, failure: result.failure }, { type: 'NO_PATH' });
  const solution = { solvedAt: new Date().toISOString(), corners: result.corners, dimensions: scene.pipe };
  return afterEvent({ ...route, solution }, { type: 'PATH_FOUND' });
}

function withinCatalog(route: Route): Route {
  const elbowMode = offers45(route.material) ? route.elbowMode : '90';
  const size = route.size && sizesOf(route.material).includes(route.size) ? route.size : null;
  return { ...route, size, elbowMode, rollingOffsets: route.rollingOffsets && elbowMode === '90_45' };
}

function pathInputs({
  name,
  inlineFittings,
  layingLengthsFor,
  checklist,
  start,
  end,
  passThrough,
  ...settings
}: Route): object {
  return { settings, points: [start, ...passThrough, end].map(({ id, source, ...measured }) => measured) };
}

function withBoxesRenamed(project: Project, { id, name }: Route): Project {
  return { ...project, obstacles: project.obstacles.map((box) => (box.sourceRouteId === id ? { ...box, name } : box)) };
}
