import type { AxisName, Vec3 } from './vector';

export const FACES = ['+X', '-X', '+Y', '-Y', '+Z', '-Z'] as const;

/** The way that an open end points. */
export type Face = (typeof FACES)[number];

export const FACE_NORMALS: Record<Face, Vec3> = {
  '+X': [1, 0, 0],
  '-X': [-1, 0, 0],
  '+Y': [0, 1, 0],
  '-Y': [0, -1, 0],
  '+Z': [0, 0, 1],
  '-Z': [0, 0, -1],
};

export function faceAxisName(face: Face): AxisName {
  return face[1] as AxisName;
}
