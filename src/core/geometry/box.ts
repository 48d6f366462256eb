import { AXES, EPSILON, vectorFrom, type Vec3 } from './vector';

/** An axis-aligned box. */
export interface Box {
  readonly min: Vec3;
  readonly max: Vec3;
}

/** The smallest box that holds every one of the points, of which there must be at least one. */
export function boxAround(points: readonly Vec3[]): Box {
  return {
    min: vectorFrom((axis) => points.reduce((least, point) => Math.min(least, point[axis]), Infinity)),
    max: vectorFrom((axis) => points.reduce((most, point) => Math.max(most, point[axis]), -Infinity)),
  };
}

export function boxEnlarged(box: Box, margin: number): Box {
  return { min: vectorFrom((axis) => box.min[axis] - margin), max: vectorFrom((axis) => box.max[axis] + margin) };
}

/** Whether the boxes share volume. Touching does not count. */
export function boxesOverlap(a: Box, b: Box): boolean {
  return AXES.every((axis) => a.min[axis] < b.max[axis] - EPSILON && b.min[axis] < a.max[axis] - EPSILON);
}
