import { AXES, dot, isSamePoint, magnitude, scale, type Vec3 } from '../../geometry/vector';

/** One of the six axis directions or twelve in-plane diagonals. A run of 1 along it moves by (x, y, z). */
export interface Heading {
  readonly index: number;
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly vector: Vec3;
  /** The length of pipe in a run of 1. */
  readonly length: number;
  /** The two of `LINES` that lie square to this heading and to each other. */
  readonly across: readonly [number, number];
}

/** One direction along each line that a pipe can lie on. */
// prettier-ignore
export const LINES: readonly Vec3[] = [
  [1, 0, 0], [0, 1, 0], [0, 0, 1],
  [1, 1, 0], [1, 0, 1], [0, 1, 1],
  [1, -1, 0], [1, 0, -1], [0, 1, -1],
];

export const HEADINGS: readonly Heading[] = [...LINES, ...LINES.map(([x, y, z]): Vec3 => [0 - x, 0 - y, 0 - z])].map(
  (vector, index) => {
    const [first, second] = [...LINES.keys()].filter((line) => dot(LINES[line], vector) === 0);
    const [x, y, z] = vector;
    return { index, x, y, z, vector, length: magnitude(vector), across: [first, second] };
  },
);

export function reverse(heading: Heading): Heading {
  return HEADINGS[(heading.index + LINES.length) % HEADINGS.length];
}

/** The heading along a unit vector, which must be one of the eighteen. */
export function headingAlong(direction: Vec3): Heading {
  return HEADINGS.find(({ vector }) => AXES.every((axis) => vector[axis] === Math.round(direction[axis])))!;
}
