import { boxEnlarged, type Box } from '../../geometry/box';
import { FACE_NORMALS } from '../../geometry/face';
import { solidBoxes, withCoordinate } from '../../geometry/openings';
import { AXES, EPSILON, type Vec3 } from '../../geometry/vector';
import { ROOM_SIDE_LABELS } from '../../model/labels';
import type { Role } from '../../model/route';
import type { RoomSide } from '../../model/site';
import type { Scene, SceneEnd, SceneObstacle } from '../scene';
import { forcedAxis } from './ends';
import { neighborsOf } from './neighbors';
import { boxAroundPassage, marginOf, passagesThrough } from './passages';
import { standingSides } from './room';

export type Blocker = SceneObstacle | RoomSide;

/** A box that the pipe's center line stays out of. */
export interface KeepOut {
  readonly box: Box;
  readonly blocker: Blocker;
  readonly firstSegmentMayCross: boolean;
  readonly lastSegmentMayCross: boolean;
}

export function mayBeCrossedAt(role: Role, keepOut: KeepOut): boolean {
  return role === 'start' ? keepOut.firstSegmentMayCross : keepOut.lastSegmentMayCross;
}

/** `"Boiler"` or `the floor`, to stand in a sentence. */
export function blockerName(blocker: Blocker): string {
  return typeof blocker === 'string' ? `the ${ROOM_SIDE_LABELS[blocker].toLowerCase()}` : `"${blocker.name}"`;
}

/** Whether the point is inside the box. Its surface is outside. */
export function isInside(point: Vec3, { min, max }: Box): boolean {
  for (let axis = 0; axis < 3; axis++) {
    if (point[axis] <= min[axis] + EPSILON || point[axis] >= max[axis] - EPSILON) return false;
  }
  return true;
}

function facesAway({ point, face }: SceneEnd, { min, max }: Box): boolean {
  const normal = FACE_NORMALS[face];
  const axis = normal.findIndex((component) => component !== 0);
  return normal[axis] > 0 ? point[axis] > max[axis] - EPSILON : point[axis] < min[axis] + EPSILON;
}

/** Pulls in the side of `box` that the point stands furthest off, if it stands at least `leastGap` off the solid. */
function pulledInTo(point: Vec3, box: Box, solid: Box, leastGap: number): Box {
  const gaps = AXES.map((axis) => Math.max(solid.min[axis] - point[axis], point[axis] - solid.max[axis]));
  const axis = AXES[gaps.indexOf(Math.max(...gaps))];
  if (gaps[axis] < leastGap - EPSILON) return box;
  return point[axis] > (solid.min[axis] + solid.max[axis]) / 2
    ? { min: box.min, max: withCoordinate(box.max, axis, Math.min(box.max[axis], point[axis])) }
    : { min: withCoordinate(box.min, axis, Math.max(box.min[axis], point[axis])), max: box.max };
}

/** Real ends sit on walls and equipment, within the clearance. This makes way for them. */
function easedKeepOut(scene: Scene, solid: Box, enlarged: Box, blocker: Blocker): KeepOut {
  const isRoomSide = typeof blocker === 'string';
  const leastGap = isRoomSide ? 0 : scene.pipe.outsideDiaIn / 2;
  let box = enlarged;

  const admit = (end: SceneEnd, keepsItsFace: boolean): boolean => {
    if (!isInside(end.point, enlarged)) return false;
    // A side still stands with an end beyond it only if that end faces into the room.
    if (isInside(end.point, solid)) return isRoomSide;
    if (keepsItsFace && facesAway(end, solid)) return true;
    box = pulledInTo(end.point, box, solid, leastGap);
    return false;
  };
  const firstSegmentMayCross = admit(scene.start, true);
  const lastSegmentMayCross = admit(scene.end, forcedAxis(scene.end.face, scene.forceAlign) === null);
  for (const point of scene.passThrough) {
    if (isInside(point, enlarged)) box = pulledInTo(point, box, solid, leastGap);
  }
  return { box, blocker, firstSegmentMayCross, lastSegmentMayCross };
}

function keepOutAround(scene: Scene, solid: Box, blocker: Blocker): KeepOut {
  const box = boxEnlarged(solid, marginOf(scene, typeof blocker === 'string' ? undefined : blocker));
  const mayNeedEasing =
    scene.passThrough.length > 0 || isInside(scene.start.point, box) || isInside(scene.end.point, box);
  if (mayNeedEasing) return easedKeepOut(scene, solid, box, blocker);
  return { box, blocker, firstSegmentMayCross: false, lastSegmentMayCross: false };
}

function covers(outer: KeepOut, inner: KeepOut): boolean {
  return (
    AXES.every((axis) => outer.box.min[axis] <= inner.box.min[axis] && outer.box.max[axis] >= inner.box.max[axis]) &&
    (inner.firstSegmentMayCross || !outer.firstSegmentMayCross) &&
    (inner.lastSegmentMayCross || !outer.lastSegmentMayCross)
  );
}

function keepOutsAroundOpenings(scene: Scene, obstacle: SceneObstacle): KeepOut[] {
  const openings = obstacle.openings.filter(({ isRound }) => !isRound);
  let keepOuts = solidBoxes({ box: obstacle.box, openings }).map((solid) => keepOutAround(scene, solid, obstacle));
  for (const passage of passagesThrough(scene, obstacle).filter(({ fit }) => fit === 'CENTERED')) {
    const parts = keepOuts.flatMap((whole) => boxAroundPassage(whole.box, passage).map((box) => ({ ...whole, box })));
    keepOuts = [];
    for (const part of parts) {
      if (keepOuts.some((kept) => covers(kept, part))) continue;
      keepOuts = [...keepOuts.filter((kept) => !covers(part, kept)), part];
    }
  }
  return keepOuts;
}

/** The obstacles and the room, enlarged by the margin and then eased for the ends, pass-through points and holes. */
export function keepOutsOf(scene: Scene): KeepOut[] {
  const keepOuts: KeepOut[] = [];
  for (const obstacle of scene.obstacles) {
    if (obstacle.openings.length > 0) keepOuts.push(...keepOutsAroundOpenings(scene, obstacle));
    else keepOuts.push(keepOutAround(scene, obstacle.box, obstacle));
  }
  for (const { side, box } of standingSides(scene)) keepOuts.push(keepOutAround(scene, box, side));

  const besideStart = new Set<Blocker>(neighborsOf(scene, scene.start));
  const besideEnd = new Set<Blocker>(forcedAxis(scene.end.face, scene.forceAlign) ? [] : neighborsOf(scene, scene.end));
  if (besideStart.size + besideEnd.size === 0) return keepOuts;
  return keepOuts.map(({ box, blocker, firstSegmentMayCross, lastSegmentMayCross }) => ({
    box,
    blocker,
    firstSegmentMayCross: firstSegmentMayCross || besideStart.has(blocker),
    lastSegmentMayCross: lastSegmentMayCross || besideEnd.has(blocker),
  }));
}
