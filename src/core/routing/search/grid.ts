import { EPSILON, subtract } from '../../geometry/vector';
import type { Scene } from '../scene';

// A step of 0 means that there is no grid to keep to.

/** Rounding error that the search forgives. It is well under what the route check forgives. */
export const SLACK = EPSILON / 10;

export function stepsUp(run: number, step: number): number {
  return step === 0 ? run : Math.ceil((run - SLACK) / step) * step;
}

export function stepsDown(run: number, step: number): number {
  return step === 0 ? run : Math.floor((run + SLACK) / step) * step;
}

export function isWholeSteps(run: number, step: number): boolean {
  return stepsUp(run, step) - run <= SLACK;
}

/** The step to keep to in crossing a gap. One that is not whole steps, as after a drilled hole, is crossed freely. */
export function stepAcross(x: number, y: number, z: number, step: number): number {
  return isWholeSteps(x, step) && isWholeSteps(y, step) && isWholeSteps(z, step) ? step : 0;
}

/** The scene's grid step where End and every pass-through point lie on the grid, and otherwise 0. */
export function gridStepOf({ start, end, passThrough, gridStepIn }: Scene): number {
  const isOnGrid = [...passThrough, end.point].every((point) =>
    subtract(point, start.point).every((run) => isWholeSteps(run, gridStepIn)),
  );
  return isOnGrid ? gridStepIn : 0;
}
