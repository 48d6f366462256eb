import type { Kit } from './kit';

export interface Manner {
  /** How much more the estimate counts than the cost so far. At 0 the search is plain A*. */
  readonly greed: number;
  readonly laneWidth: number;
  /** Of the blocks of space in which visits are counted, or 0 to count none. */
  readonly blockWidth: number;
  /** Rays that promise up to this much more than the best route are still followed. It may be negative. */
  readonly leeway: number;
}

/** Lanes and blocks widen with a leg that is longer than this, so that a site takes no more nodes than a room. */
const ROOM_SIZE_IN = 400;

/** Plain A* that merges only rays on one line. The estimate can run high, so it has an elbow of leeway. */
export function carefulManner(kit: Kit): Manner {
  return { greed: 0, laneWidth: 1e-3, blockWidth: 0, leeway: kit.leastTurnCost };
}

export function greedyManner({ greed, laneWidth, blockWidth }: Omit<Manner, 'leeway'>, legLength: number): Manner {
  const scale = Math.max(1, legLength / ROOM_SIZE_IN);
  return { greed, laneWidth: laneWidth * scale, blockWidth: blockWidth * scale, leeway: 0 };
}
