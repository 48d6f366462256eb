import type { Face } from '../geometry/face';
import { distance, EPSILON, type Vec3 } from '../geometry/vector';
import { formatLength } from '../lengths/format';
import type { LengthUnit } from '../model/settings';

/** How far out a tape is taken to be read. */
export const TAPE_ERROR_IN = 1 / 16;
/** A triangle is thin where that error moves the point by more than this. */
export const THIN_SHIFT_IN = 1 / 4;

/** A level tape gives the distance in plan. A straight one runs from the reference right to the point. */
export const PULLS = ['LEVEL', 'STRAIGHT'] as const;
export type Pull = (typeof PULLS)[number];

export interface Baseline {
  a: Vec3;
  b: Vec3;
}

export interface Tapes {
  pull: Pull;
  fromA: number;
  fromB: number;
  z: number;
}

export interface Candidate {
  side: Face;
  point: Vec3;
}

export interface Triangulation {
  /** The positive side first. There is only one where the point lies on the line through the references. */
  candidates: Candidate[];
  /** The most that the point moves when one tape is out by `TAPE_ERROR_IN`. */
  shiftIn: number;
}

/** Why no point can be fixed from these references, or null. */
export function baselineProblem(baseline: Baseline): string | null {
  if (spanOf(baseline) > EPSILON) return null;
  const fault = baseline.a[2] === baseline.b[2] ? 'are the same point' : 'are one above the other';
  return `A and B ${fault}. Use two references that stand well apart.`;
}

/** Why the tapes can't meet, or null. */
export function tapesProblem(baseline: Baseline, tapes: Tapes, unit: LengthUnit): string | null {
  const format = (inches: number): string => formatLength(inches, unit, inches < TAPE_ERROR_IN ? 'fine' : 'tape');
  for (const [name, reference, tape] of [
    ['A', baseline.a, tapes.fromA],
    ['B', baseline.b, tapes.fromB],
  ] as const) {
    const rise = riseFrom(reference, tapes);
    if (tape < rise - EPSILON) {
      return `The tape from ${name} is shorter than the ${format(rise)} of height between ${name} and the point.`;
    }
  }
  const span = spanOf(baseline);
  const [reachA, reachB] = reachesOf(baseline, tapes);
  const gap = span - reachA - reachB;
  if (gap > EPSILON) {
    return `The tapes are too short to meet. A and B are ${format(span)} apart, which leaves a gap of ${format(gap)}.`;
  }
  const excess = Math.abs(reachA - reachB) - span;
  if (excess <= EPSILON) return null;
  const [long, short] = reachA > reachB ? 'AB' : 'BA';
  return `The tape from ${long} reaches ${format(excess)} too far to meet the one from ${short}. A and B are only ${format(span)} apart.`;
}

/** For references and tapes that have no problem. */
export function triangulate(baseline: Baseline, tapes: Tapes): Triangulation {
  const [left, right] = [meetingPoint(baseline, tapes, 1), meetingPoint(baseline, tapes, -1)];
  const misreadings = [-TAPE_ERROR_IN, TAPE_ERROR_IN].flatMap((error) => [
    { ...tapes, fromA: tapes.fromA + error },
    { ...tapes, fromB: tapes.fromB + error },
  ]);
  const shiftIn = Math.max(...misreadings.map((misread) => distance(left, meetingPoint(baseline, misread, 1))));

  const [dx, dy] = planOffset(baseline);
  const across = Math.abs(dx) >= Math.abs(dy) ? 'Y' : 'X';
  const [positive, negative] = (across === 'Y' ? dx : -dy) > 0 ? [left, right] : [right, left];
  const candidates: Candidate[] = [{ side: `+${across}`, point: positive }];
  if (distance(left, right) > TAPE_ERROR_IN / 16) candidates.push({ side: `-${across}`, point: negative });
  return { candidates, shiftIn };
}

/** On the left of the line from A to B for a `hand` of 1, and on its right for −1. */
function meetingPoint(baseline: Baseline, tapes: Tapes, hand: 1 | -1): Vec3 {
  const span = spanOf(baseline);
  const [reachA, reachB] = reachesOf(baseline, tapes);
  const along = (reachA ** 2 - reachB ** 2 + span ** 2) / (2 * span);
  const out = hand * otherLeg(reachA, along);
  const [dx, dy] = planOffset(baseline);
  return [baseline.a[0] + (along * dx - out * dy) / span, baseline.a[1] + (along * dy + out * dx) / span, tapes.z];
}

/** Each tape's length in plan. */
function reachesOf({ a, b }: Baseline, tapes: Tapes): [number, number] {
  return [otherLeg(tapes.fromA, riseFrom(a, tapes)), otherLeg(tapes.fromB, riseFrom(b, tapes))];
}

function riseFrom(reference: Vec3, { pull, z }: Tapes): number {
  return pull === 'STRAIGHT' ? Math.abs(z - reference[2]) : 0;
}

function otherLeg(hypotenuse: number, leg: number): number {
  return Math.sqrt(Math.max(0, hypotenuse ** 2 - leg ** 2));
}

function planOffset({ a, b }: Baseline): [dx: number, dy: number] {
  return [b[0] - a[0], b[1] - a[1]];
}

function spanOf(baseline: Baseline): number {
  return Math.hypot(...planOffset(baseline));
}
