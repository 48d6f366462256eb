/** A point or a direction, in inches: X east, Y north, Z up. */
export type Vec3 = readonly [x: number, y: number, z: number];

export const AXES = [0, 1, 2] as const;
export type Axis = (typeof AXES)[number];

export const AXIS_NAMES = ['X', 'Y', 'Z'] as const;
export type AxisName = (typeof AXIS_NAMES)[number];

export const ORIGIN: Vec3 = [0, 0, 0];

/** Lengths closer than this, in inches, are the same length. */
export const EPSILON = 1e-6;

export function vectorFrom(component: (axis: Axis) => number): Vec3 {
  return [component(0), component(1), component(2)];
}

export function add(a: Vec3, b: Vec3): Vec3 {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtract(a: Vec3, b: Vec3): Vec3 {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scale(a: Vec3, factor: number): Vec3 {
  return [a[0] * factor, a[1] * factor, a[2] * factor];
}

export function dot(a: Vec3, b: Vec3): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function magnitude(a: Vec3): number {
  return Math.sqrt(dot(a, a));
}

export function distance(a: Vec3, b: Vec3): number {
  return magnitude(subtract(a, b));
}

/** The unit vector that points from one point to another. */
export function directionBetween(from: Vec3, to: Vec3): Vec3 {
  const length = distance(from, to);
  return vectorFrom((axis) => (to[axis] - from[axis]) / length);
}

export function pointAlong(from: Vec3, direction: Vec3, length: number): Vec3 {
  return add(from, scale(direction, length));
}

export function isSamePoint(a: Vec3, b: Vec3): boolean {
  return distance(a, b) < EPSILON;
}
