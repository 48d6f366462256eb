import { solve } from '@/core/routing/solve';
import { runToEnd } from '@/core/routing/task';

// Each look-up of a global is slow in jest's sandbox.
const { max } = Math;

export const stoppedClock = { clock: () => 0 };

export const resultOf = (scene) => runToEnd(solve(scene, stoppedClock));

export function cornersOf(scene) {
  const result = resultOf(scene);
  if (result.status === 'FAILED') throw new Error(result.failure.reason);
  return result.corners;
}

export const movesOf = (corners) =>
  corners.slice(1).map((to, index) => to.map((value, axis) => value - corners[index][axis]));

/** The turn at each elbow, in degrees. */
export function turnsOf(corners) {
  const units = movesOf(corners).map((move) => move.map((value) => value / Math.hypot(...move)));
  return movesOf(units).map((change) => (360 / Math.PI) * Math.asin(Math.hypot(...change) / 2));
}

/** Worked out apart from the solver's own sum. */
export function costOf({ pipe }, corners) {
  const lengths = movesOf(corners).map((move) => Math.hypot(...move));
  const penalties = turnsOf(corners).map((turn) => 4 * pipe[`takeoff${Math.round(turn)}In`]);
  return [...lengths, ...penalties].reduce((sum, value) => sum + value);
}

/** The distance from a point to a box, along the axis on which it is greatest. It is negative inside. */
export const gapBetween = (point, box) =>
  point.reduce((gap, value, axis) => max(gap, box.min[axis] - value, value - box.max[axis]), -1e9);

/** Points along the segment, ends included, about half an inch apart. */
export function samplesAlong(from, to) {
  const count = Math.min(400, Math.ceil(2 * Math.hypot(...movesOf([from, to])[0])));
  return Array.from({ length: count + 1 }, (_, index) =>
    from.map((value, axis) => value + ((to[axis] - value) * index) / count),
  );
}
