import type { Route } from '../model/route';
import type { LengthUnit } from '../model/settings';
import { stockLengthIn } from '../pricing/prices';
import { countToCover, type Materials } from '../takeoff/materials';
import { roundedToTape } from '../takeoff/rounding';
import type { Piece } from '../takeoff/stretches';
import { packSticks } from './packSticks';

interface PlannedPiece extends Piece {
  route: Route;
  /** Where it begins on its stick. */
  startIn: number;
}

export interface Stick {
  pieces: PlannedPiece[];
  /** What is left after the last kerf. */
  offcutIn: number;
}

export interface CuttingPlan {
  stockIn: number;
  kerfIn: number;
  /** As many as there are to buy. */
  sticks: Stick[];
  /** The total length over the stock length, rounded up. The cuts may not fit on so few. */
  minimumByLength: number;
}

export function cuttingPlanOf({ takeoffs, prices, pipeIn }: Materials, unit: LengthUnit): CuttingPlan {
  const { kerfIn } = prices;
  const stockIn = stockLengthIn(prices);
  const pieces = takeoffs.flatMap(({ route, pieces }) => pieces.map((piece) => ({ route, ...piece })));
  // There must be room whether a piece is cut exactly or as shown. One that rounds up past the stick is the whole stick.
  const roomFor = ({ cutIn }: Piece): number => Math.min(stockIn, Math.max(cutIn, roundedToTape(cutIn, unit)));

  const sticks = packSticks(pieces, roomFor, { length: stockIn, kerf: kerfIn }).map((packed) => {
    let usedIn = 0;
    const placed = packed.map((piece) => {
      const startIn = usedIn;
      usedIn += roundedToTape(piece.cutIn, unit) + kerfIn;
      return { startIn, ...piece };
    });
    return { pieces: placed, offcutIn: Math.max(0, roundedToTape(stockIn - usedIn, unit)) };
  });
  return { stockIn, kerfIn, sticks, minimumByLength: countToCover(pipeIn, stockIn) };
}
