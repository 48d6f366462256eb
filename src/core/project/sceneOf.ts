import { fittingEntry } from '../catalog/catalog';
import { isSamePoint } from '../geometry/vector';
import type { PipeDimensions } from '../model/pipe';
import type { Project } from '../model/project';
import type { Route, RouteNode } from '../model/route';
import type { Scene, SceneEnd } from '../routing/scene';

export interface RouteScene extends Scene {
  readonly pipe: PipeDimensions;
}

/** What the solver is asked for this route, or null while the route is not fully described. */
export function sceneOf(project: Project, route: Route): RouteScene | null {
  const { material, size, elbowMode, forceAlign, clearanceIn, gridStepIn, rollingOffsets, fewestElbows, neverRise } =
    route;
  const start = sceneEndOf(route.start);
  const end = sceneEndOf(route.end);
  if (!size || !start || !end || isSamePoint(start.point, end.point)) return null;
  return {
    ...{ start, end, elbowMode, forceAlign, clearanceIn, gridStepIn, rollingOffsets, fewestElbows, neverRise },
    pipe: fittingEntry({ material, size }, project.customFittings).dimensions,
    passThrough: route.passThrough.map(({ point }) => point),
    room: project.room,
    obstacles: project.obstacles.filter(({ sourceRouteId }) => sourceRouteId !== route.id),
  };
}

function sceneEndOf({ point, face, conn, straightIn, hub }: RouteNode): SceneEnd | null {
  return point && face && conn && { point, face, conn, straightIn, hubLayingIn: hub?.layingLengthIn ?? null };
}
