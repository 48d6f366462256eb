import { dequal } from 'dequal';

import { sumOf } from '../collections';
import { isSamePoint } from '../geometry/vector';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import type { LengthUnit } from '../model/settings';
import { billOf, type BillGroup } from '../pricing/bill';
import type { Total } from '../pricing/cost';
import type { CompareResult } from '../routing/compare';
import type { SolveResult } from '../routing/scene';
import { recordSolve, routeById, updateRoute } from './routeEdits';
import type { RouteScene } from './sceneOf';

/** One distinct way to build a route, and what it takes. */
export interface Alternative {
  /** The options that give this path. */
  labels: string[];
  choice: CompareResult;
  isCurrent: boolean;
  /** The project and the route as they would be. */
  project: Project;
  route: Route;
  materials: BillGroup;
  fittingCount: number;
  cost: Total;
}

/** Gives the route the option's settings along with its path, so that a re-solve keeps the choice. */
export function chooseOption(
  project: Project,
  routeId: string,
  scene: RouteScene,
  { option, result }: CompareResult,
): Project {
  return recordSolve(updateRoute(project, routeId, option.settings), routeId, { ...scene, ...option.settings }, result);
}

export function alternativesOf(
  project: Project,
  route: Route,
  scene: RouteScene,
  results: readonly CompareResult[],
  unit: LengthUnit,
): Alternative[] {
  return results.flatMap((first) => {
    const alike = results.filter(({ result }) => isSamePath(result, first.result));
    if (alike[0] !== first) return [];
    const inForce = alike.find(({ option }) => dequal({ ...scene, ...option.settings }, scene));
    const choice = inForce ?? first;
    const chosenProject = chooseOption(project, route.id, scene, choice);
    const chosenRoute = routeById(chosenProject, route.id);
    const {
      groups: [materials],
      cost,
    } = billOf(chosenProject, [chosenRoute], unit);
    return {
      ...{ choice, materials, cost, project: chosenProject, route: chosenRoute },
      labels: alike.map(({ option }) => option.label),
      isCurrent: route.status === 'SOLVED' && dequal(route.solution?.corners, chosenRoute.solution?.corners),
      fittingCount: sumOf(materials.fittings, ({ count }) => count),
    };
  });
}

function isSamePath(a: SolveResult, b: SolveResult): boolean {
  if (a.status === 'FAILED' || b.status === 'FAILED') return false;
  return (
    a.corners.length === b.corners.length && a.corners.every((corner, index) => isSamePoint(corner, b.corners[index]))
  );
}
