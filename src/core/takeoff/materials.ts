import { groupBy, sumOf } from '../collections';
import { EPSILON } from '../geometry/vector';
import { INCHES_PER_FOOT } from '../lengths/units';
import { pipeTypeLabel } from '../model/labels';
import type { PipeType } from '../model/pipe';
import type { Project } from '../model/project';
import { FITTING_KINDS, type FittingKind } from '../model/route';
import { pricesOf, type Prices } from '../pricing/prices';
import type { RouteTakeoff } from './routeTakeoff';

/** What one or more routes use of one material and size. */
export interface Materials {
  type: PipeType;
  takeoffs: RouteTakeoff[];
  prices: Prices;
  isEstimate: boolean;
  /** The sum of the cuts. */
  pipeIn: number;
  /** Each kind in use, and each elbow that a route's mode allows, even with a count of 0. */
  fittings: { kind: FittingKind; count: number }[];
  hangerCount: number;
}

/** Pools routes by material and size, in order of first use. */
export function materialsOf(project: Project, allTakeoffs: readonly RouteTakeoff[]): Materials[] {
  return [...groupBy(allTakeoffs, ({ type }) => pipeTypeLabel(type)).values()].map((takeoffs) => {
    const [{ type, isEstimate }] = takeoffs;
    const prices = pricesOf(project, type);
    return {
      ...{ type, takeoffs, prices, isEstimate },
      pipeIn: sumOf(takeoffs, ({ pieces }) => sumOf(pieces, ({ cutIn }) => cutIn)),
      fittings: fittingCounts(takeoffs),
      hangerCount: sumOf(takeoffs, (takeoff) => hangerCountOf(takeoff, prices)),
    };
  });
}

/** How many lengths of `eachIn` it takes to cover `totalIn`. */
export function countToCover(totalIn: number, eachIn: number): number {
  return Math.max(0, Math.ceil((totalIn - EPSILON) / eachIn));
}

function fittingCounts(takeoffs: readonly RouteTakeoff[]): Materials['fittings'] {
  const all = takeoffs.flatMap(({ fittings, misfits }) => [...fittings, ...misfits.map(({ fitting }) => fitting)]);
  const byKind = groupBy(all, ({ kind }) => kind);
  const allows45 = takeoffs.some(({ route }) => route.elbowMode === '90_45');
  return FITTING_KINDS.map((kind) => ({ kind, count: byKind.get(kind)?.length ?? 0 })).filter(
    ({ kind, count }) => count > 0 || kind === 'ELBOW90' || (kind === 'ELBOW45' && allows45),
  );
}

/** Sloping pipe hangs like level pipe. Only plumb pipe takes the riser spacing. */
function hangerCountOf({ run }: RouteTakeoff, { hangerSpacingFt, riserSpacingFt }: Prices): number {
  const plumbIn = sumOf(run.legs, ({ direction, ctcIn }) => (Math.abs(direction[2]) > 1 - EPSILON ? ctcIn : 0));
  return (
    countToCover(run.lengthIn - plumbIn, hangerSpacingFt * INCHES_PER_FOOT) +
    countToCover(plumbIn, riserSpacingFt * INCHES_PER_FOOT)
  );
}
