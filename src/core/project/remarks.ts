import { segmentEntersBox, segmentsThrough } from '../geometry/segment';
import { AXES, AXIS_NAMES, EPSILON, subtract, type Vec3 } from '../geometry/vector';
import { formatLength } from '../lengths/format';
import { TAPE_ERROR_IN } from '../measuring/triangulation';
import { countLabel, FACE_WORDS, faceLabel, ROOM_SIDE_LABELS } from '../model/labels';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import type { LengthUnit } from '../model/settings';
import { droppedRoomSides, forceAlignConflict, nearMiss, type NearMiss } from '../routing/notes';
import type { Scene } from '../routing/scene';
import { sceneOf } from './sceneOf';
import { clashesOf } from './standing';

const NAMED_CLASHES = 3;

/** Something that whoever builds the route should know. The screens and the PDF print the same words. */
export interface Remark {
  kind: 'FORCE_ALIGN' | 'ROOM' | 'OPENING' | 'NEAR_MISS' | 'CLASH';
  title: string;
  message: string;
  /** Where End would be in line with Start, when the difference is only noise in the measuring. */
  linedUpEnd?: Vec3;
}

export function remarksOn(project: Project, route: Route, unit: LengthUnit): Remark[] {
  const scene = sceneOf(project, route);
  const remarks = [forceAlignRemark(route)];
  if (scene && route.solution && route.status !== 'STALE') {
    const miss = nearMiss(scene, route.solution.corners);
    remarks.push(
      clashRemark(project, route),
      miss && nearMissRemark(miss, scene, unit),
      openingRemark(scene, route.solution.corners),
      roomRemark(scene),
    );
  }
  return remarks.filter((remark) => remark !== null);
}

export function forceAlignRemark({ end, forceAlign, solution, status }: Route): Remark | null {
  const conflict = forceAlignConflict(end, forceAlign, solution && status !== 'STALE' ? solution.corners : null);
  if (!conflict || !end.face) return null;
  const { axis, mustFace } = conflict;
  const way = mustFace
    ? `${faceLabel(mustFace)} (${FACE_WORDS[mustFace]})`
    : `+${axis} or −${axis}, as the solve will show`;
  return {
    kind: 'FORCE_ALIGN',
    title: "Force Align overrides End's face",
    message: `End faces ${faceLabel(end.face)}, but the run arrives along ${axis}. End must be turned to face ${way}. No fitting is included for that.`,
  };
}

function clashRemark(project: Project, route: Route): Remark | null {
  const involved = new Set(clashesOf(project).flatMap(({ routeIds }) => (routeIds.includes(route.id) ? routeIds : [])));
  const names = project.routes.filter(({ id }) => id !== route.id && involved.has(id)).map(({ name }) => `“${name}”`);
  if (names.length === 0) return null;
  const more = names.length > NAMED_CLASHES ? ` and ${names.length - NAMED_CLASHES} more` : '';
  return {
    kind: 'CLASH',
    title: `Clashes with ${names.slice(0, NAMED_CLASHES).join(', ')}${more}`,
    message:
      'These pipes run into each other. To build them all, convert one and re-solve the rest, or plan them together.',
  };
}

function nearMissRemark({ offset, offsetIn, extraElbows }: NearMiss, { end }: Scene, unit: LengthUnit): Remark {
  if (offsetIn < TAPE_ERROR_IN - EPSILON) {
    return {
      kind: 'NEAR_MISS',
      title: `The ends are ${formatLength(offsetIn, unit, 'fine')} out of line`,
      message: `That is less than a tape can read, yet it costs ${countLabel(extraElbows, 'elbow')}. In line, they take one straight pipe.`,
      linedUpEnd: subtract(end.point, offset),
    };
  }
  const moves = AXES.filter((axis) => Math.abs(offset[axis]) > EPSILON).map((axis) => {
    const face = `${offset[axis] > 0 ? '-' : '+'}${AXIS_NAMES[axis]}` as const;
    return `${formatLength(Math.abs(offset[axis]), unit)} ${FACE_WORDS[face]} (${faceLabel(face)})`;
  });
  return {
    kind: 'NEAR_MISS',
    title: `The ends are ${formatLength(offsetIn, unit)} out of line`,
    message: `That is too far for straight pipe and too close for an offset, and it costs ${countLabel(extraElbows, 'elbow')}. Move End ${moves.join(' and ')}, or Start the other way, and one straight pipe will do.`,
  };
}

function roomRemark(scene: Scene): Remark | null {
  const sides = droppedRoomSides(scene).map((side) => `the ${ROOM_SIDE_LABELS[side].toLowerCase()}`);
  if (sides.length === 0) return null;
  return {
    kind: 'ROOM',
    title: `This route ignores ${sides.join(' and ')}`,
    message:
      'One of its ends lies beyond that side of the room, or on it facing out, so the pipe may cross it anywhere.',
  };
}

function openingRemark({ start, end, obstacles }: Scene, corners: readonly Vec3[]): Remark | null {
  const bypassed = obstacles.find(
    ({ box, openings }) =>
      openings.length > 0 &&
      segmentEntersBox([start.point, end.point], box) &&
      !segmentsThrough(corners).some((segment) => segmentEntersBox(segment, box)),
  );
  if (!bypassed) return null;
  return {
    kind: 'OPENING',
    title: `This route goes around “${bypassed.name}”, not through its opening`,
    message:
      'That way is cheaper, or the opening is too small for the pipe. If there is no way around, give the room its ceiling and walls.',
  };
}
