import { directionBetween, dot, ORIGIN, vectorFrom, type Vec3 } from '../geometry/vector';

const MAX_RATE_RAD_PER_S = 0.05;
const STILL_FOR_S = 1;
/** A longer silence is not stillness. Android may sample as slowly as five times a second. */
export const MAX_SILENCE_S = 0.5;

export interface MotionSample {
  /** On the sensor's own clock. */
  timeS: number;
  /** Where the back camera looks: a unit vector with Z up, and X and Y in the sensor's own frame. */
  look: Vec3;
  rateRadPerS: number;
}

/** The samples since the phone last moved, going back no further than a reading needs. */
export type StillRun = readonly MotionSample[];

export interface Reading {
  look: Vec3;
  /** How far the aim strayed from that during the still second. */
  wobbleRad: number;
}

export function withSample(run: StillRun, sample: MotionSample): StillRun {
  if (!(sample.rateRadPerS <= MAX_RATE_RAD_PER_S)) return [];
  const elapsed = sample.timeS - (run.at(-1)?.timeS ?? -Infinity);
  const unbroken = elapsed >= 0 && elapsed <= MAX_SILENCE_S ? run : [];
  if (elapsed === 0 || !sample.look.every(Number.isFinite)) return unbroken;
  const samples = [...unbroken, sample];
  const firstRecent = samples.findIndex(({ timeS }) => sample.timeS - timeS < STILL_FOR_S);
  return samples.slice(Math.max(0, firstRecent - 1));
}

/** How much of the still second has passed, from 0 to 1. */
export function steadinessOf(run: StillRun): number {
  return run.length === 0 ? 0 : Math.min(1, (run[run.length - 1].timeS - run[0].timeS) / STILL_FOR_S);
}

/** Null until the phone has been still for a whole second. */
export function readingOf(run: StillRun): Reading | null {
  if (steadinessOf(run) < 1) return null;
  // Quantiles, since Android's angles can be wild for an instant when the phone is exactly upright.
  const median = vectorFrom((axis) =>
    quantile(
      run.map(({ look }) => look[axis]),
      0.5,
    ),
  );
  const look = directionBetween(ORIGIN, median);
  const strays = run.map((sample) => Math.acos(Math.min(1, dot(sample.look, look))));
  return { look, wobbleRad: quantile(strays, 0.9) };
}

function quantile(values: number[], share: number): number {
  return values.sort((a, b) => a - b)[Math.floor((values.length - 1) * share)];
}
