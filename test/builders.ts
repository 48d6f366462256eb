import { randomUUID } from 'node:crypto';

import { newProject, newRoute } from '@/core/project/create';
import { recordSolve, routeById } from '@/core/project/routeEdits';
import { sceneOf } from '@/core/project/sceneOf';

export const newId = () => randomUUID();

/** A draft in 2 in PVC from (0, 0, 0) facing +X, male, to (48, 36, 0) facing −Y, female. */
export function aRoute({ start = {}, end = {}, ...settings } = {}) {
  const route = newRoute({ routes: [] }, newId);
  return {
    ...route,
    size: '2',
    start: { ...route.start, point: [0, 0, 0], face: '+X', conn: 'MALE', ...start },
    end: { ...route.end, point: [48, 36, 0], face: '-Y', conn: 'FEMALE', ...end },
    ...settings,
  };
}

export function anObstacle(min, max, rest = {}) {
  return { id: newId(), name: 'Column', kind: 'COLUMN', box: { min, max }, openings: [], sourceRouteId: null, ...rest };
}

export function aProject(parts = {}) {
  return { ...newProject('Utility room', [], newId), ...parts };
}

/** The project with one of its routes solved along corners that the test states. */
export function solvedAlong(project, { id }, corners) {
  return recordSolve(project, id, sceneOf(project, routeById(project, id)), { status: 'SOLVED', corners });
}
