import { dequal } from 'dequal';

import type { Vec3 } from '../geometry/vector';
import type { NewId } from '../model/primitives';
import type { Project, ProjectEdit } from '../model/project';
import type { Route } from '../model/route';
import { solve } from '../routing/solve';
import { asPart, type Clock, type Task } from '../routing/task';
import { convertRoute, unlockRoute } from './conversion';
import { recordSolve, routeById, withResult, withRoute } from './routeEdits';
import { sceneOf, type RouteScene } from './sceneOf';

export interface Run {
  id: string;
  scene: RouteScene;
}

function unlocked(project: Project, routeIds: readonly string[]): Project {
  return routeIds.filter((id) => routeById(project, id).status === 'CONVERTED').reduce(unlockRoute, project);
}

/** Solves each route by itself, unlocking any that is converted. Nothing changes until the edit that it returns is applied. */
export function* solveRoutes(project: Project, routes: readonly Pick<Route, 'id'>[], clock: Clock): Task<ProjectEdit> {
  const routeIds = routes.map(({ id }) => id);
  const runs = runsToSolve(project, routeIds);
  const edits: ProjectEdit[] = [];
  for (const [index, { id, scene }] of runs.entries()) {
    const result = yield* asPart(solve(scene, { clock }), index / runs.length, (index + 1) / runs.length);
    edits.push((current) => recordSolve(current, id, scene, result));
    yield (index + 1) / runs.length;
  }
  return (current) => edits.reduce((edited, edit) => edit(edited), unlocked(current, routeIds));
}

/** The routes' scenes, with their own pipe out of the way. */
export function runsToSolve(project: Project, routeIds: readonly string[]): Run[] {
  const cleared = unlocked(project, routeIds);
  return routeIds.flatMap((id) => {
    const scene = sceneOf(cleared, routeById(cleared, id));
    return scene ? [{ id, scene }] : [];
  });
}

/** Gives the runs the paths that were planned for them together, and leaves them converted. */
export function applyPlan(
  project: Project,
  runs: readonly Run[],
  paths: readonly { id: string; corners: Vec3[] }[],
  newId: NewId,
): Project {
  const routeIds = runs.map(({ id }) => id);
  if (!dequal(runsToSolve(project, routeIds), runs)) throw new Error('The project has changed. Plan it again.');
  const cornersOf = Object.fromEntries(paths.map(({ id, corners }) => [id, corners]));
  return runs.reduce(
    (edited, { id, scene }) => {
      const solved = withResult(routeById(edited, id), scene, { status: 'SOLVED', corners: cornersOf[id] });
      return convertRoute(withRoute(edited, solved), id, newId);
    },
    unlocked(project, routeIds),
  );
}
