import type { Box } from '../../geometry/box';
import { add, AXES, directionBetween, ORIGIN, pointAlong, scale, vectorFrom, type Vec3 } from '../../geometry/vector';
import type { Leg } from '../../takeoff/run';

export type Quad = readonly [Vec3, Vec3, Vec3, Vec3];

const TUBE_SIDES = 12;

export function boxFaces({ min, max }: Box): Quad[] {
  return AXES.flatMap((normal) =>
    [min, max].map((side): Quad => {
      const corner = (next: Vec3, last: Vec3): Vec3 =>
        vectorFrom((axis) => [side, next, last][(axis - normal + 3) % 3][axis]);
      return [corner(min, min), corner(max, min), corner(max, max), corner(min, max)];
    }),
  );
}

function cross(a: Vec3, b: Vec3): Vec3 {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function tubeFaces({ from, to, direction }: Leg, radius: number): Quad[] {
  const across = directionBetween(ORIGIN, cross(direction, Math.abs(direction[2]) > 0.9 ? [1, 0, 0] : [0, 0, 1]));
  const spoke = (side: number): Vec3 => {
    const angle = (2 * Math.PI * side) / TUBE_SIDES;
    return pointAlong(scale(across, radius * Math.cos(angle)), cross(direction, across), radius * Math.sin(angle));
  };
  return Array.from({ length: TUBE_SIDES }, (_, side) => {
    const [near, far] = [spoke(side), spoke(side + 1)];
    return [add(from, near), add(from, far), add(to, far), add(to, near)];
  });
}
