import { sumOf } from '../collections';

/** Pieces to pack, grouped into kinds of equal size, longest first. Sizes and capacity each include one kerf. */
export interface Demand {
  capacity: number;
  sizes: readonly number[];
  counts: readonly number[];
}

/** The kind of each piece on one stick. */
export type Pattern = readonly number[];

/** Steps left to spend. Steps are counted, not timed, so that the same cuts always give the same plan. */
export interface Budget {
  steps: number;
}

export function loadOf({ sizes }: Demand, pattern: Pattern): number {
  return sumOf(pattern, (kind) => sizes[kind]);
}

export function totalSizeOf({ sizes, counts }: Demand): number {
  return sizes.reduce((total, size, kind) => total + size * counts[kind], 0);
}

/** Rounds a count of sticks up, unless only rounding error lifts it over a whole number. */
export function wholeSticks(count: number): number {
  return Math.ceil(count - 1e-6);
}
