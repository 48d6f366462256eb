import { boxAround, boxCorners, boxEnlarged, type Box } from '../../geometry/box';
import { withCoordinate } from '../../geometry/openings';
import { AXIS_NAMES, distance, ORIGIN, vectorFrom, type Axis, type Vec3 } from '../../geometry/vector';
import { ROLES, type Route } from '../../model/route';
import { ROOM_SIDES, type Room, type RoomSide } from '../../model/site';
import type { RoomModel } from './types';

/** How much is shown around a point that stands alone. */
const SURROUNDINGS_IN = 12;
const LEAST_BORDER_IN = 18;
/** Past this many, the corners of their bounds frame the boxes about as well. */
const MOST_FRAMED_BOXES = 60;

/** Every point that the route is known to reach. */
export function pointsOf(route: Route): Vec3[] {
  const ends = ROLES.map((role) => route[role].point).filter((point) => point !== null);
  return [...ends, ...route.passThrough.map(({ point }) => point), ...(route.solution?.corners ?? [])];
}

export function boxAt(point: Vec3, reach: number): Box {
  return boxEnlarged({ min: point, max: point }, reach);
}

export function boundsOf(boxes: readonly Box[]): Box {
  return boxAround(boxes.length > 0 ? boxes.flatMap(({ min, max }) => [min, max]) : [ORIGIN]);
}

/** The box with enough around it to show where it stands. */
export function inContext(box: Box): Box {
  return boxEnlarged(box, Math.max(0, SURROUNDINGS_IN - distance(box.min, box.max) / 8));
}

/** A route with the floor under it, unless that is so far down that the route would shrink to a speck. */
export function routeFrame(extent: readonly Box[], hasFailed: boolean, room: RoomModel): Box[] {
  const boxes = extent.length === 1 || hasFailed ? extent.map(inContext) : extent;
  const { min, max } = boundsOf(boxes);
  const floorZ = room.box.min[2];
  const below = boxes.map((box) => ({
    min: withCoordinate(box.min, 2, floorZ),
    max: withCoordinate(box.max, 2, floorZ),
  }));
  return [...boxes, ...(Math.abs(min[2] - floorZ) < distance(min, max) / 2 ? below : [])];
}

export function siteFrame(contents: readonly Box[], room: RoomModel): readonly Box[] {
  const hasWalls = room.sides.some(({ axis }) => axis !== 2);
  return hasWalls || contents.length < 2 ? [room.box, ...contents] : contents;
}

export function framingPoints(boxes: readonly Box[]): Vec3[] {
  return (boxes.length > MOST_FRAMED_BOXES ? [boundsOf(boxes)] : boxes).flatMap(boxCorners);
}

export function roomModelOf(room: Room, contents: Box, fault: RoomSide | null): RoomModel {
  const border = Math.max(LEAST_BORDER_IN, distance(contents.min, contents.max) / 10);
  const sideAt = (end: keyof Box, axis: Axis): number | undefined => room[`${end}${AXIS_NAMES[axis]}`];
  const min = vectorFrom(
    (axis) =>
      sideAt('min', axis) ??
      Math.min(contents.min[axis] - (axis === 2 ? 0 : border), (sideAt('max', axis) ?? Infinity) - border),
  );
  const max = vectorFrom((axis) => sideAt('max', axis) ?? Math.max(contents.max[axis], min[axis]) + border);
  const sides = ROOM_SIDES.filter((side) => room[side] !== undefined).map((side) => ({
    axis: AXIS_NAMES.findIndex((name) => side.endsWith(name)) as Axis,
    end: side.startsWith('min') ? ('min' as const) : ('max' as const),
    isFault: side === fault,
  }));
  return { box: { min, max }, sides };
}
