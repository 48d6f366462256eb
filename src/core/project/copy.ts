import type { NewId } from '../model/primitives';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import type { Obstacle } from '../model/site';

/** Gives the key that takes an old key's place. */
type Rekey = (oldId: string) => string;

function rekeyed<Item extends { id: string }>(item: Item, rekey: Rekey): Item {
  return { ...item, id: rekey(item.id) };
}

export function copyOfRoute(route: Route, rekey: Rekey): Route {
  return {
    ...rekeyed(route, rekey),
    start: rekeyed(route.start, rekey),
    end: rekeyed(route.end, rekey),
    passThrough: route.passThrough.map((point) => rekeyed(point, rekey)),
    inlineFittings: route.inlineFittings.map((fitting) => rekeyed(fitting, rekey)),
    failure: route.failure && {
      ...route.failure,
      obstacleId: route.failure.obstacleId && rekey(route.failure.obstacleId),
    },
  };
}

export function copyOfObstacle(obstacle: Obstacle, rekey: Rekey): Obstacle {
  return {
    ...rekeyed(obstacle, rekey),
    openings: obstacle.openings.map((opening) => rekeyed(opening, rekey)),
    sourceRouteId: obstacle.sourceRouteId && rekey(obstacle.sourceRouteId),
  };
}

/** The same job under all new keys, so that it can be stored beside the original. */
export function copyOfProject(project: Project, newId: NewId): Project {
  const newIds = new Map<string, string>();
  const rekey: Rekey = (oldId) => {
    const id = newIds.get(oldId) ?? newId();
    newIds.set(oldId, id);
    return id;
  };
  return {
    ...rekeyed(project, rekey),
    routes: project.routes.map((route) => copyOfRoute(route, rekey)),
    obstacles: project.obstacles.map((obstacle) => copyOfObstacle(obstacle, rekey)),
    prices: project.prices.map((price) => rekeyed(price, rekey)),
  };
}
