import { FACE_NORMALS, faceAxisName, type Face } from '../../geometry/face';
import type { Segment } from '../../geometry/segment';
import { pointAlong, type AxisName, type Vec3 } from '../../geometry/vector';
import type { ForceAlign } from '../../model/route';
import type { Scene } from '../scene';

/** How much of the existing pipe behind an end the route keeps away from. */
const EXISTING_PIPE_IN = 6;

/** The axis that takes the place of End's face, or null where the face holds. */
export function forcedAxis(face: Face, forceAlign: ForceAlign): AxisName | null {
  return forceAlign === 'NONE' || forceAlign === faceAxisName(face) ? null : forceAlign;
}

/** The directions in which the route may lead away from End. */
export function endNormals({ end, forceAlign }: Scene): Vec3[] {
  const axis = forcedAxis(end.face, forceAlign);
  return axis ? [FACE_NORMALS[`+${axis}`], FACE_NORMALS[`-${axis}`]] : [FACE_NORMALS[end.face]];
}

/** The existing pipe behind an end that faces along `normal`. */
export function existingPipe(point: Vec3, normal: Vec3): Segment {
  return [point, pointAlong(point, normal, -EXISTING_PIPE_IN)];
}
