import * as v from 'valibot';

import { groupBy } from '@/core/collections';
import { CustomFittingSchema, type CustomFitting } from '@/core/model/pipe';
import { ProjectSchema, type Project } from '@/core/model/project';
import { ROOM_SIDES } from '@/core/model/site';
import type { SqlValue } from '@/devices/database.types';

import type { ProjectRows, Row } from './tables';

// Rows are only rearranged here. The schema then checks every value, and drops the columns that link tables.

export function projectFromRows(rows: ProjectRows): Project {
  const [project] = rows.projects;
  const openingsOf = childrenBy('obstacleId', rows.openings);
  return v.parse(ProjectSchema, {
    ...project,
    room: Object.fromEntries(ROOM_SIDES.filter((side) => project[side] !== null).map((side) => [side, project[side]])),
    routes: routesFrom(rows),
    obstacles: rows.obstacles.map((row) => ({ ...withBox(row), openings: openingsOf(row).map(openingFrom) })),
    prices: rows.prices,
    customFittings: rows.customFittings.map(fittingFromRow),
  });
}

export function fittingFromRow(row: Row): CustomFitting {
  return v.parse(CustomFittingSchema, { ...row, dimensions: fromJson(row.dimensions) });
}

function routesFrom(rows: ProjectRows): object[] {
  const nodesOf = childrenBy('routeId', rows.nodes);
  const passThroughOf = childrenBy('routeId', rows.passThroughPoints);
  const inlineFittingsOf = childrenBy('routeId', rows.inlineFittings);
  const segmentsOf = childrenBy('routeId', rows.segments);
  return rows.routes.map((row) => ({
    ...row,
    ...Object.fromEntries(nodesOf(row).map((node) => [roleFrom(node.role), nodeFrom(node)])),
    rollingOffsets: row.rollingOffsets === 1,
    fewestElbows: row.fewestElbows === 1,
    neverRise: row.neverRise === 1,
    passThrough: passThroughOf(row).map(withPoint),
    inlineFittings: inlineFittingsOf(row).map((fitting) => ({ ...fitting, from: roleFrom(fitting.fromRole) })),
    solution: row.solvedAt && {
      solvedAt: row.solvedAt,
      corners: cornersFrom(segmentsOf(row)),
      dimensions: fromJson(row.solvedDimensions),
    },
    failure:
      row.failReason === null
        ? null
        : { reason: row.failReason, obstacleId: row.failObstacleId, roomSide: row.failRoomSide },
    layingLengthsFor: fromJson(row.layingLengthsFor),
    checklist: fromJson(row.checklist),
  }));
}

function nodeFrom(row: Row): object {
  return { ...withPoint(row), hub: row.hubKind && { kind: row.hubKind, layingLengthIn: row.hubLayingLengthIn } };
}

function openingFrom(row: Row): object {
  return { ...withBox(row), isRound: row.isRound === 1 };
}

export function cornersFrom(segments: Row[]): SqlValue[][] {
  const start = segments.slice(0, 1).map(({ x1, y1, z1 }) => [x1, y1, z1]);
  return [...start, ...segments.map(({ x2, y2, z2 }) => [x2, y2, z2])];
}

export function childrenBy(parentColumn: string, rows: Row[]): (parent: Row) => Row[] {
  const groups = groupBy(rows, (row) => row[parentColumn]);
  return (parent) => groups.get(parent.id) ?? [];
}

function withPoint(row: Row): object {
  return { ...row, point: row.x === null ? null : [row.x, row.y, row.z] };
}

function withBox(row: Row): object {
  return { ...row, box: { min: [row.minX, row.minY, row.minZ], max: [row.maxX, row.maxY, row.maxZ] } };
}

function roleFrom(value: SqlValue): string {
  return String(value).toLowerCase();
}

function fromJson(value: SqlValue): unknown {
  return JSON.parse(String(value));
}
