import type { Segment } from './segment';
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

export function boxEdges({ min, max }: Box): Segment[] {
  return AXES.flatMap((along) =>
    [min, max].flatMap((next) =>
      [min, max].map((last): Segment => {
        const cornerAt = (end: Vec3): Vec3 => vectorFrom((axis) => [end, next, last][(axis - along + 3) % 3][axis]);
        return [cornerAt(min), cornerAt(max)];
      }),
    ),
  );
}

export function boxCorners({ min, max }: Box): Vec3[] {
  return Array.from({ length: 8 }, (_, bits) => vectorFrom((axis) => (bits & (1 << axis) ? max : min)[axis]));
}
