import { boxAround, type Box } from '../../geometry/box';
import { FACE_NORMALS } from '../../geometry/face';
import { ORIGIN, pointAlong } from '../../geometry/vector';
import type { Project } from '../../model/project';
import { ROLES, type Route } from '../../model/route';
import type { Obstacle } from '../../model/site';
import { clashesOf } from '../../project/standing';
import { takeoffOf } from '../../takeoff/routeTakeoff';
import { carvingOf } from './carving';
import { boundsOf, boxAt, framingPoints, inContext, pointsOf, roomModelOf, routeFrame, siteFrame } from './framing';
import { pipeSizeOf, STUB_IN } from './pipework';
import type { Block, CenterLine, EndMark, SiteModel, Subject } from './types';

function centerLinesOf({ id, material, status, solution }: Route): CenterLine[] {
  if (!solution) return [];
  const finish = status === 'STALE' ? 'stale' : material;
  return [{ routeId: id, finish, radius: solution.dimensions.outsideDiaIn / 2, corners: solution.corners }];
}

function endsOf(project: Project, route: Route): EndMark[] {
  const radius = pipeSizeOf(project, route).outsideDiaIn / 2;
  return ROLES.flatMap((role) => {
    const { point, face } = route[role];
    if (!point) return [];
    const normal = face && FACE_NORMALS[face];
    return [{ role, point, normal, behind: normal ? pointAlong(point, normal, -STUB_IN) : point, radius }];
  });
}

function rollingBoxesOf(project: Project, route: Route): Box[] {
  const segments = takeoffOf(project, route)?.segments ?? [];
  return segments.flatMap(({ from, to, rollingOffset }) => (rollingOffset ? [boxAround([from, to])] : []));
}

/** The boxes of a converted route are left out, as it is drawn as pipe. */
function blocksOf({ obstacles }: Project, stressed?: Obstacle, fault?: Obstacle): Block[] {
  return obstacles
    .filter(({ sourceRouteId }) => sourceRouteId === null)
    .map((obstacle) => ({
      obstacleId: obstacle.id,
      tint: obstacle === fault ? 'fault' : obstacle === stressed ? 'stressed' : obstacle.kind,
      box: obstacle.box,
      carving: carvingOf(obstacle),
    }));
}

/** A box around each of the route's points, large enough for the fitting there. */
function extentOf(project: Project, route: Route): Box[] {
  const { outsideDiaIn, socketDepthIn } = pipeSizeOf(project, route);
  return pointsOf(route).map((point) => boxAt(point, outsideDiaIn / 2 + socketDepthIn));
}

export function siteModelOf(project: Project, { routeId, obstacleId, marker }: Subject): SiteModel {
  const { routes, obstacles } = project;
  const route = routes.find(({ id }) => id === routeId);
  const obstacle = obstacles.find(({ id }) => id === obstacleId);
  const fault = obstacles.find(({ id }) => id === route?.failure?.obstacleId);
  const blocks = blocksOf(project, obstacle, fault);
  const lines = routes.flatMap(centerLinesOf);

  // A point that is being measured is shown with the origin, so that a slip in its figures stands out.
  const measured = marker ? [ORIGIN, marker.point].map((point) => inContext(boxAt(point, 0))) : [];
  const contents = [...blocks.map(({ box }) => box), ...routes.flatMap((each) => extentOf(project, each)), ...measured];
  const room = roomModelOf(project.room, boundsOf(contents), route?.failure?.roomSide ?? null);
  const subject = route
    ? routeFrame(extentOf(project, route), route.failure !== null, room)
    : obstacle
      ? [inContext(obstacle.box)]
      : [];

  const shellOf = (each: Route): number => each.clearanceIn + pipeSizeOf(project, each).outsideDiaIn / 2;
  return {
    framed: framingPoints(subject.length > 0 ? [...subject, ...measured] : siteFrame(contents, room)),
    room,
    blocks,
    lines,
    subjectLine: lines.find((line) => line.routeId === routeId) ?? null,
    convertedLines: routes.filter((each) => each.status === 'CONVERTED' && each !== route).flatMap(centerLinesOf),
    faultLine: lines.find((line) => line.routeId === fault?.sourceRouteId) ?? null,
    shellIn: Math.max(0, ...(route ? [route] : routes).map(shellOf)),
    ends: route ? endsOf(project, route) : [],
    passThrough: route?.passThrough.map(({ point }) => point) ?? [],
    rollingBoxes: route ? rollingBoxesOf(project, route) : [],
    clashes: clashesOf(project).flatMap(({ routeIds, point }) =>
      !route || routeIds.includes(route.id) ? [point] : [],
    ),
    marker: marker?.point ?? null,
  };
}
