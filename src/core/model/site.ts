import * as v from 'valibot';

import { groupBy } from '../collections';
import { AXIS_NAMES } from '../geometry/vector';
import { MAX_OPENINGS } from './limits';
import { BoxSchema, CoordinateSchema, IdSchema, NameSchema } from './primitives';

export const ROOM_SIDES = ['minZ', 'maxZ', 'minX', 'maxX', 'minY', 'maxY'] as const;
export type RoomSide = (typeof ROOM_SIDES)[number];

export const RoomSchema = v.pipe(
  v.object(v.entriesFromList(ROOM_SIDES, v.exactOptional(CoordinateSchema))),
  v.check(
    (room) => AXIS_NAMES.every((axis) => (room[`min${axis}`] ?? -Infinity) < (room[`max${axis}`] ?? Infinity)),
    'Opposite sides of the room are the wrong way around.',
  ),
);

/** The floor, the ceiling and four walls. A side that is left out is open. */
export type Room = v.InferOutput<typeof RoomSchema>;

export const OpeningSchema = v.object({
  id: IdSchema,
  /** The opening runs right through its obstacle along this axis, whatever its own box measures on it. */
  through: v.picklist(AXIS_NAMES),
  box: BoxSchema,
  /** A drilled hole, of which `box` is the bounds. Pipe passes through its center only. */
  isRound: v.boolean(),
});

/** A door, or a hole for the pipe. */
export type Opening = v.InferOutput<typeof OpeningSchema>;

export const OBSTACLE_KINDS = ['WALL', 'COLUMN', 'EQUIPMENT', 'PIPE', 'ROUTE'] as const;
export type ObstacleKind = (typeof OBSTACLE_KINDS)[number];

export const ObstacleSchema = v.object({
  id: IdSchema,
  name: NameSchema,
  kind: v.picklist(OBSTACLE_KINDS),
  box: BoxSchema,
  openings: v.pipe(v.array(OpeningSchema), v.maxLength(MAX_OPENINGS)),
  /** Boxes made from one converted route form a group, which is listed and deleted as one. */
  sourceRouteId: v.nullable(IdSchema),
});
export type Obstacle = v.InferOutput<typeof ObstacleSchema>;

/** A converted route's boxes are listed as one item, by the first of them. */
export function listedObstacles(obstacles: readonly Obstacle[]): Obstacle[] {
  return [...groupBy(obstacles, ({ id, sourceRouteId }) => sourceRouteId ?? id).values()].map(([first]) => first);
}
