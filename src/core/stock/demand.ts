import { groupBy, sumOf } from '../collections';
import { EPSILON } from '../geometry/vector';

export interface Stock {
  length: number;
  /** What one cut wastes. The last piece on a stick needs none where it reaches the end. */
  kerf: number;
}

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

export function demandOf(lengths: readonly number[], stock: Stock): Demand {
  const kinds = [...groupBy(lengths, (length) => length).values()].sort((a, b) => b[0] - a[0]);
  return {
    capacity: stock.length + stock.kerf + EPSILON,
    sizes: kinds.map((alike) => alike[0] + stock.kerf),
    counts: kinds.map((alike) => alike.length),
  };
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
