import { dot, magnitude, type Vec3 } from '../../geometry/vector';

/** One of the six axis directions or twelve in-plane diagonals. A run of 1 along it moves by (x, y, z). */
export interface Heading {
  readonly index: number;
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly vector: Vec3;
  /** The length of pipe in a run of 1. */
  readonly length: number;
  /** The indices of two headings that lie square to this one and to each other. */
  readonly across: readonly number[];
}

// prettier-ignore
const LINES: readonly Vec3[] = [
  [1, 0, 0], [0, 1, 0], [0, 0, 1],
  [1, 1, 0], [1, 0, 1], [0, 1, 1],
  [1, -1, 0], [1, 0, -1], [0, 1, -1],
];

/** The first this many headings lie on different lines, and the rest are their reverses. */
export const LINE_COUNT = LINES.length;

export const HEADINGS: readonly Heading[] = [...LINES, ...LINES.map(([x, y, z]): Vec3 => [0 - x, 0 - y, 0 - z])].map(
  (vector, index) => {
    const across = [...LINES.keys()].filter((line) => dot(LINES[line], vector) === 0).slice(0, 2);
    const [x, y, z] = vector;
    return { index, x, y, z, vector, length: magnitude(vector), across };
  },
);

export function reverse(heading: Heading): Heading {
  return HEADINGS[(heading.index + LINE_COUNT) % HEADINGS.length];
}

const codeOf = (direction: readonly number[]): number =>
  9 * Math.round(direction[0]) + 3 * Math.round(direction[1]) + Math.round(direction[2]);

const HEADINGS_BY_CODE = new Map(HEADINGS.map((heading) => [codeOf(heading.vector), heading]));

/** The heading along a unit vector, which must be one of the eighteen. */
export function headingAlong(direction: readonly number[]): Heading {
  const heading = HEADINGS_BY_CODE.get(codeOf(direction));
  if (!heading) throw new Error(`No heading runs along ${direction.join(', ')}.`);
  return heading;
}

/** The triple product of two headings and a vector. It is zero when the three lie in one plane. */
export function volume(a: Heading, b: Heading, x: number, y: number, z: number): number {
  return x * (a.y * b.z - a.z * b.y) + y * (a.z * b.x - a.x * b.z) + z * (a.x * b.y - a.y * b.x);
}
