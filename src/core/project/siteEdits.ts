import { dequal } from 'dequal';

import { withItem, withoutId } from '../collections';
import type { Project } from '../model/project';
import type { Obstacle, Room, RoomSide } from '../model/site';
import { afterInputChange } from './status';

/** Every change to the room or the obstacles comes through here, so that every route hears of it. */
export function changeSite(project: Project, change: Partial<Pick<Project, 'room' | 'obstacles'>>): Project {
  const changed = { ...project, ...change };
  return dequal(changed, project) ? project : { ...changed, routes: project.routes.map(afterInputChange) };
}

export function setRoom(project: Project, room: Room): Project {
  return changeSite(project, { room });
}

export function saveObstacle(project: Project, obstacle: Obstacle): Project {
  return changeSite(project, { obstacles: withItem(project.obstacles, obstacle) });
}

export function deleteObstacle(project: Project, obstacleId: string): Project {
  return changeSite(project, { obstacles: withoutId(project.obstacles, obstacleId) });
}

export function deleteRouteBoxes(project: Project, routeId: string): Project {
  return changeSite(project, { obstacles: project.obstacles.filter(({ sourceRouteId }) => sourceRouteId !== routeId) });
}

export function removeRoomSide(project: Project, side: RoomSide): Project {
  const { [side]: removed, ...room } = project.room;
  return setRoom(project, room);
}
