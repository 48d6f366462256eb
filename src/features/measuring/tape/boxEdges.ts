import { AXES, vectorFrom, type Vec3 } from '@/core/geometry/vector';

/** The twelve edges of the box with these opposite corners. */
export function edgesBetween(one: Vec3, other: Vec3): [Vec3, Vec3][] {
  return AXES.flatMap((along) =>
    [one, other].flatMap((second) =>
      [one, other].map((third): [Vec3, Vec3] => {
        const end = (first: Vec3): Vec3 => vectorFrom((axis) => [first, second, third][(axis - along + 3) % 3][axis]);
        return [end(one), end(other)];
      }),
    ),
  );
}
