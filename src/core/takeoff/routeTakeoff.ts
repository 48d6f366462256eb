import { fittingEntry, type DimensionsOrigin } from '../catalog/catalog';
import type { PipeDimensions, PipeType } from '../model/pipe';
import type { Project } from '../model/project';
import type { Route } from '../model/route';
import { pricesOf, stockLengthIn } from '../pricing/prices';
import { seatFittings, type Misfit } from './inlineFittings';
import { fittingsOn, type PlacedFitting } from './placedFittings';
import { rollingOffsetOf, type RollingOffset } from './rollingOffset';
import { runOf, type Leg, type Run } from './run';
import { stretchesOf, type Piece, type Stretch } from './stretches';

export interface SegmentTakeoff extends Leg {
  /** The arithmetic behind its pieces. */
  stretches: Stretch[];
  pieces: Piece[];
  fittings: PlacedFitting[];
  rollingOffset: RollingOffset | null;
}

export interface RouteTakeoff {
  route: Route;
  run: Run;
  type: PipeType;
  /** Those that the solve used. */
  dimensions: PipeDimensions;
  origin: DimensionsOrigin;
  /** Nobody has confirmed the dimensions, so the cuts show as "≈". */
  isEstimate: boolean;
  stockIn: number;
  segments: SegmentTakeoff[];
  pieces: Piece[];
  fittings: PlacedFitting[];
  /** These divide no cut, so the route may not be cut from while there are any. They are still counted and priced. */
  misfits: Misfit[];
}

/**
 * The pieces and fittings of a route, in order from Start. Null without a solution or a size.
 * A stale route has them too, for drawing: `cutRefusalOf` says whether they may be cut.
 */
export function takeoffOf(project: Pick<Project, 'prices' | 'customFittings'>, route: Route): RouteTakeoff | null {
  const { solution, material, size } = route;
  if (!solution || !size) return null;
  const type = { material, size };
  const { origin } = fittingEntry(type, project.customFittings);
  const stockIn = stockLengthIn(pricesOf(project, type));
  const run = runOf(route, solution);
  const { seats, misfits } = seatFittings(run, route.inlineFittings);

  const segments = run.legs.map((leg) => {
    const ownSeats = seats.filter((seat) => seat.leg === leg);
    const stretches = stretchesOf(run, leg, ownSeats, stockIn);
    return {
      stretches,
      pieces: stretches.flatMap(({ pieces }) => pieces),
      fittings: fittingsOn(run, leg, ownSeats, stretches),
      rollingOffset: rollingOffsetOf(leg, run.legs[leg.index - 1]),
      // Last, because V8 is several times slower at adding properties after a spread.
      ...leg,
    };
  });

  return {
    route,
    run,
    type,
    origin,
    stockIn,
    segments,
    misfits,
    dimensions: solution.dimensions,
    isEstimate: origin.kind === 'ESTIMATE',
    pieces: segments.flatMap(({ pieces }) => pieces),
    fittings: segments.flatMap(({ fittings }) => fittings),
  };
}

export function takeoffsOf(project: Project, routes: readonly Route[]): RouteTakeoff[] {
  return routes.flatMap((route) => takeoffOf(project, route) ?? []);
}
