import { EPSILON } from '../geometry/vector';
import type { PipeDimensions } from '../model/pipe';
import { SPARE_IN } from '../routing/rules/fittings';

/**
 * The fewest pieces that make up a cut once couplings join them: whole sticks, then the rest.
 * A rest too short for its two fittings takes what it lacks from the stick before it.
 */
export function splitToStock(cutIn: number, stockIn: number, pipe: PipeDimensions): number[] {
  const pitchIn = stockIn + pipe.couplingGapIn;
  const couplingCount = Math.ceil((cutIn - stockIn - EPSILON) / pitchIn);
  if (couplingCount <= 0) return [cutIn];

  const restIn = cutIn - couplingCount * pitchIn;
  const shortestIn = Math.min(2 * pipe.socketDepthIn + SPARE_IN, (stockIn + restIn) / 2);
  const lastIn = Math.max(restIn, shortestIn);
  return [...Array<number>(couplingCount - 1).fill(stockIn), stockIn - (lastIn - restIn), lastIn];
}
