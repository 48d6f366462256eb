import type { Face } from '../geometry/face';
import { AXES, AXIS_NAMES, EPSILON, vectorFrom, type Axis, type AxisName, type Vec3 } from '../geometry/vector';
import type { Obstacle, Room, RoomSide } from '../model/site';

export type Sign = 1 | -1;
type Signs = readonly [x: Sign, y: Sign, z: Sign];

/** A place with known coordinates to hook a tape on. */
export interface Corner {
  name: string;
  point: Vec3;
  /** Which end of its box it lies at, on each axis. */
  ends: Signs;
  /** The way that a tape is most likely pulled from it, on each axis. */
  directions: Signs;
}

const SIGNS = [-1, 1] as const;
const BOX_ENDS = SIGNS.flatMap((z) => SIGNS.flatMap((y) => SIGNS.map((x): Signs => [x, y, z])));

export function faceAlong(axis: AxisName, sign: Sign): Face {
  return `${sign > 0 ? '+' : '-'}${axis}`;
}

/** A room has a corner wherever two walls meet its floor or its ceiling. */
export function roomCorners(room: Room): Corner[] {
  return BOX_ENDS.flatMap((ends) => {
    const point = vectorFrom((axis) => room[sideAt(axis, ends[axis])] ?? NaN);
    const inward = vectorFrom((axis) => -ends[axis]) as Signs;
    return point.some(Number.isNaN) ? [] : [{ name: cornerName(ends), point, ends, directions: inward }];
  });
}

export function obstacleCorners({ box }: Obstacle): Corner[] {
  return BOX_ENDS.map((ends) => ({
    name: cornerName(ends),
    point: vectorFrom((axis) => (ends[axis] < 0 ? box.min : box.max)[axis]),
    ends,
    directions: [ends[0], ends[1], 1],
  }));
}

/** A side of the room that the point lies beyond, which is the usual sign of a tape read the wrong way. */
export function sideCrossed(room: Room, point: Vec3): RoomSide | null {
  for (const axis of AXES) {
    const end = SIGNS.find((sign) => sign * (point[axis] - (room[sideAt(axis, sign)] ?? point[axis])) > EPSILON);
    if (end) return sideAt(axis, end);
  }
  return null;
}

function sideAt(axis: Axis, end: Sign): RoomSide {
  return `${end < 0 ? 'min' : 'max'}${AXIS_NAMES[axis]}`;
}

function cornerName([x, y, z]: Signs): string {
  return `${z < 0 ? 'Bottom' : 'Top'} ${y < 0 ? 'south' : 'north'}${x < 0 ? 'west' : 'east'}`;
}
