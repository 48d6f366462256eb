import { FACE_NORMALS, FACES, type Face } from '../geometry/face';
import {
  add,
  directionBetween,
  EPSILON,
  isSamePoint,
  magnitude,
  subtract,
  vectorFrom,
  type AxisName,
  type Vec3,
} from '../geometry/vector';
import type { ForceAlign } from '../model/route';
import { ROOM_SIDES, type RoomSide } from '../model/site';
import { checkRoute } from './check';
import { forcedAxis } from './rules/ends';
import { allows45s, SPARE_IN, takeoffOf } from './rules/fittings';
import { standingSides, type RoomAndEnds } from './rules/room';
import type { Scene } from './scene';

interface ForceAlignConflict {
  readonly axis: AxisName;
  /** The way that End must be turned to face. It is known once there is a route. */
  readonly mustFace: Face | null;
}

export interface NearMiss {
  /** From the line out of Start to End. */
  readonly offset: Vec3;
  readonly offsetIn: number;
  /** The elbows that lining the ends up would save. */
  readonly extraElbows: number;
}

export function forceAlignConflict(
  end: { readonly face: Face | null },
  forceAlign: ForceAlign,
  corners: readonly Vec3[] | null,
): ForceAlignConflict | null {
  const axis = end.face && forcedAxis(end.face, forceAlign);
  if (!axis) return null;
  if (!corners) return { axis, mustFace: null };
  const outOfEnd = directionBetween(corners[corners.length - 1], corners[corners.length - 2]);
  const mustFace = FACES.find((face) => face.endsWith(axis) && isSamePoint(FACE_NORMALS[face], outOfEnd));
  return { axis, mustFace: mustFace ?? null };
}

/** The sides of the room that do not bound this route, because an end lies beyond them. */
export function droppedRoomSides(scene: RoomAndEnds): RoomSide[] {
  const standing = standingSides(scene).map(({ side }) => side);
  return ROOM_SIDES.filter((side) => scene.room[side] !== undefined && !standing.includes(side));
}

/** The least sideways shift that two elbows can make. */
function smallestOffset(scene: Scene): number {
  const square = 2 * takeoffOf(scene, 90) + SPARE_IN;
  return allows45s(scene) ? Math.min(square, (2 * takeoffOf(scene, 45) + SPARE_IN) * Math.SQRT1_2) : square;
}

function fitsStraightPipe(scene: Scene, from: Vec3, to: Vec3): boolean {
  const moved = { ...scene, start: { ...scene.start, point: from }, end: { ...scene.end, point: to } };
  return checkRoute(moved, [from, to]) === null;
}

/** Describes facing ends that are too far out of line for a straight pipe and too close for an offset. */
export function nearMiss(scene: Scene, corners: readonly Vec3[]): NearMiss | null {
  const { start, end } = scene;
  const offset = vectorFrom((axis) => (FACE_NORMALS[start.face][axis] === 0 ? end.point[axis] - start.point[axis] : 0));
  const offsetIn = magnitude(offset);
  const extraElbows = corners.length - 2;
  const isTooClose = offset.every((shift) => Math.abs(shift) < smallestOffset(scene) - EPSILON);
  if (offsetIn < EPSILON || !isTooClose || extraElbows <= 2) return null;
  const liningUpHelps =
    fitsStraightPipe(scene, start.point, subtract(end.point, offset)) ||
    fitsStraightPipe(scene, add(start.point, offset), end.point);
  return liningUpHelps ? { offset, offsetIn, extraElbows } : null;
}
