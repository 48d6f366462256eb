import { demandOf, loadOf, totalSizeOf, type Demand, type Pattern, type Stock } from './demand';
import { fillSticks } from './fill';
import { lowerBound } from './lowerBound';
import { mixPatterns } from './patternMix';
import { squeeze } from './squeeze';

/** The budget of each search, sized to keep a phone's pause short. */
const STEPS_PER_PIECE = 10_000;
const MOST_STEPS = 1_000_000;
/** Shared among all the sticks of a job. */
const FILL_RETRIES = 30_000;
const MOST_KINDS_FOR_LP = 45;

/**
 * Lays pieces out on as few sticks as a bounded search finds: the fullest stick first, and on each the longest piece
 * first. Each method runs only while the plan in hand is not known to be the fewest.
 */
export function packSticks<Piece>(
  pieces: readonly Piece[],
  lengthOf: (piece: Piece) => number,
  stock: Stock,
): Piece[][] {
  const longestFirst = pieces.map((piece) => ({ piece, length: lengthOf(piece) })).sort((a, b) => b.length - a.length);
  const lengths = longestFirst.map(({ length }) => length);
  if (!lengths.every((length) => length > 0 && length <= stock.length))
    throw new RangeError('Each piece must be longer than zero, and no longer than a stick.');
  const demand = demandOf(lengths, stock);
  let earlier = 0;
  const nextOfKind = demand.counts.map((count) => (earlier += count) - count);
  return fewestPatterns(demand, Math.min(MOST_STEPS, STEPS_PER_PIECE * pieces.length))
    .map((pattern) => ({ pattern: [...pattern].sort((a, b) => a - b), load: loadOf(demand, pattern) }))
    .sort((a, b) => b.load - a.load)
    .map(({ pattern }) => pattern.map((kind) => longestFirst[nextOfKind[kind]++].piece));
}

function fewestPatterns(demand: Demand, steps: number): Pattern[] {
  let bound = Math.max(1, lowerBound(demand));
  let best = fillSticks(demand);
  const keepIfFewer = (sticks: Pattern[]): void => {
    if (sticks.length < best.length) best = sticks;
  };

  if (best.length > bound) {
    const slack = demand.capacity - totalSizeOf(demand) / bound;
    keepIfFewer(fillSticks(demand, { retries: FILL_RETRIES / bound, slack }));
  }
  if (best.length > bound && demand.sizes.length <= MOST_KINDS_FOR_LP) {
    const mix = mixPatterns(demand, best, { steps });
    bound = Math.max(bound, mix.bound);
    keepIfFewer(mix.sticks);
  }
  return best.length > bound ? squeeze(demand, best, bound, { steps }) : best;
}
