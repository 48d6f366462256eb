import type { Box } from '@/core/geometry/box';
import type { Vec3 } from '@/core/geometry/vector';
import type { CustomFitting } from '@/core/model/pipe';
import type { Project } from '@/core/model/project';
import { ROLES, type Route } from '@/core/model/route';
import { ROOM_SIDES, type Obstacle } from '@/core/model/site';
import { elbowAngles } from '@/core/routing/elbows';
import { segmentsOf } from '@/core/takeoff/segments';
import type { SqlValue } from '@/devices/database.types';

import type { ProjectRows, Row } from './tables';

type Columns = Record<string, SqlValue>;

export function projectToRows(project: Project, earlier?: ProjectRows): ProjectRows {
  const { room, routes, obstacles, prices, customFittings, ...own } = project;
  const ofProject = { projectId: project.id };
  return {
    projects: [{ ...own, ...Object.fromEntries(ROOM_SIDES.map((side) => [side, room[side] ?? null])) }],
    routes: inOrder(ofProject, routes.map(routeRow), earlier?.routes),
    nodes: routes.flatMap(nodeRows),
    passThroughPoints: routes.flatMap((route) =>
      inOrder(
        { routeId: route.id },
        route.passThrough.map(({ point, ...rest }) => ({ ...rest, ...pointColumns(point) })),
      ),
    ),
    inlineFittings: routes.flatMap((route) =>
      inOrder(
        { routeId: route.id },
        route.inlineFittings.map(({ from, ...rest }) => ({ ...rest, fromRole: from.toUpperCase() })),
      ),
    ),
    segments: routes.flatMap(segmentRows),
    fittingUses: routes.flatMap(fittingUseRows),
    obstacles: inOrder(ofProject, obstacles.map(obstacleRow), earlier?.obstacles),
    openings: obstacles.flatMap(({ id, openings }) =>
      inOrder(
        { obstacleId: id },
        openings.map(({ box, ...rest }) => ({ ...rest, isRound: Number(rest.isRound), ...boxColumns(box) })),
      ),
    ),
    prices: inOrder(ofProject, prices),
    customFittings: inOrder(
      ofProject,
      customFittings.map(fittingRow).map((row) => ({ ...row, id: `${project.id} ${row.id}` })),
    ),
  };
}

export function fittingRow({ material, size, dimensions }: CustomFitting): Row {
  return { id: `${material} ${size}`, material, size, dimensions: JSON.stringify(dimensions) };
}

/** A row keeps its earlier number where it can, so that deleting one does not rewrite all those after it. */
function inOrder(parent: Columns, rows: Row[], earlier: Row[] = []): Row[] {
  const earlierSeqs = new Map(earlier.map(({ id, seq }) => [id, Number(seq)]));
  let seq = -1;
  return rows.map((row) => {
    seq = Math.max(seq + 1, earlierSeqs.get(row.id) ?? 0);
    return { ...row, ...parent, seq };
  });
}

function obstacleRow({ id, name, kind, sourceRouteId, box }: Obstacle): Row {
  return { id, name, kind, sourceRouteId, ...boxColumns(box) };
}

function routeRow(route: Route): Row {
  const { start, end, passThrough, inlineFittings, solution, failure, checklist, ...own } = route;
  return {
    ...own,
    rollingOffsets: Number(route.rollingOffsets),
    fewestElbows: Number(route.fewestElbows),
    neverRise: Number(route.neverRise),
    layingLengthsFor: route.layingLengthsFor && JSON.stringify(route.layingLengthsFor),
    failReason: failure?.reason ?? null,
    failObstacleId: failure?.obstacleId ?? null,
    failRoomSide: failure?.roomSide ?? null,
    solvedAt: solution?.solvedAt ?? null,
    solvedDimensions: solution && JSON.stringify(solution.dimensions),
    checklist: checklist && JSON.stringify(checklist),
  };
}

function nodeRows(route: Route): Row[] {
  return ROLES.map((role) => {
    const { point, hub, ...own } = route[role];
    return {
      ...own,
      ...pointColumns(point),
      routeId: route.id,
      role: role.toUpperCase(),
      hubKind: hub?.kind ?? null,
      hubLayingLengthIn: hub?.layingLengthIn ?? null,
    };
  });
}

function segmentRows({ id: routeId, solution, start, end }: Route): Row[] {
  if (!solution) return [];
  return segmentsOf(solution.corners, solution.dimensions, { start, end }).map(({ from, to, ctcIn, cutIn }, seq) => {
    const [[x1, y1, z1], [x2, y2, z2]] = [from, to];
    return { id: `${routeId} ${seq}`, routeId, seq, x1, y1, z1, x2, y2, z2, ctcIn, cutIn };
  });
}

function fittingUseRows({ id: routeId, solution }: Route): Row[] {
  const angles = solution ? elbowAngles(solution.corners) : [];
  return angles.map((angleDeg, atSeq) => ({
    id: `${routeId} ${atSeq}`,
    routeId,
    type: `ELBOW${angleDeg}`,
    angleDeg,
    atSeq,
  }));
}

function pointColumns(point: Vec3 | null): Columns {
  const [x, y, z] = point ?? [null, null, null];
  return { x, y, z };
}

function boxColumns({ min: [minX, minY, minZ], max: [maxX, maxY, maxZ] }: Box): Columns {
  return { minX, minY, minZ, maxX, maxY, maxZ };
}
