import { pointAlong, type Vec3 } from '../geometry/vector';
import type { FittingKind, Hub } from '../model/route';
import { elbowAngles } from '../routing/elbows';
import { reachOf, type Seat } from './inlineFittings';
import { elbowTakeoff } from './joints';
import type { Leg, Run } from './run';
import type { Stretch } from './stretches';

export interface PlacedFitting {
  kind: FittingKind;
  /** An elbow belongs to the segment that runs into it. */
  segmentIndex: number;
  /** Its center. */
  point: Vec3;
  /** The way that the run enters it, going from Start. */
  direction: Vec3;
  /** From its center to either face. */
  reachIn: number;
}

/** The hubs, valves, unions and couplings on a leg, and the elbow that ends it, in order from Start. */
export function fittingsOn(run: Run, leg: Leg, seats: readonly Seat[], stretches: readonly Stretch[]): PlacedFitting[] {
  const { index: segmentIndex, from, to, direction, ctcIn } = leg;
  const next = run.legs.at(segmentIndex + 1);
  const gapIn = run.pipe.couplingGapIn;
  const startHub = segmentIndex === 0 && run.start.hub;
  const endHub = !next && run.end.hub;

  const straight: (Hub & { atIn: number })[] = seats.map(({ fitting, offsetIn }) => ({ ...fitting, atIn: offsetIn }));
  for (const { offsetIn } of stretches.flatMap(({ pieces }) => pieces.slice(1)))
    straight.push({ kind: 'COUPLING', layingLengthIn: gapIn, atIn: offsetIn - gapIn / 2 });
  if (startHub) straight.push({ ...startHub, atIn: startHub.layingLengthIn / 2 });
  if (endHub) straight.push({ ...endHub, atIn: ctcIn - endHub.layingLengthIn / 2 });

  const placed: PlacedFitting[] = straight
    .sort((a, b) => a.atIn - b.atIn)
    .map((fitting) => {
      const point = pointAlong(from, direction, fitting.atIn);
      return { kind: fitting.kind, segmentIndex, point, direction, reachIn: reachOf(run, fitting) };
    });
  if (next) {
    const [angle] = elbowAngles([from, to, next.to]);
    placed.push({ kind: `ELBOW${angle}`, segmentIndex, point: to, direction, reachIn: elbowTakeoff(run.pipe, angle) });
  }
  return placed;
}
