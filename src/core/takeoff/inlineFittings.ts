import { EPSILON } from '../geometry/vector';
import { ROLES, type InlineFitting, type Role } from '../model/route';
import { totalOf } from './joints';
import { straightsOf, type Leg, type Run } from './run';

export type MisfitCause =
  | { kind: 'OFF_RUN'; runLengthIn: number }
  | { kind: 'ON_ELBOW' }
  | { kind: 'IN_END_STRAIGHT'; role: Role; straightIn: number }
  | { kind: 'TOO_NEAR_END'; role: Role }
  | { kind: 'OVERLAP'; other: InlineFitting };

/** A valve or union that cannot go where it was put. */
export interface Misfit {
  fitting: InlineFitting;
  cause: MisfitCause;
}

/** A valve or union in its place, with its center `offsetIn` from the leg's first corner. */
export interface Seat {
  fitting: InlineFitting;
  leg: Leg;
  offsetIn: number;
}

/** Seats come in order from Start. Of two fittings that collide, the one listed first keeps its place. */
export function seatFittings(run: Run, fittings: readonly InlineFitting[]): { seats: Seat[]; misfits: Misfit[] } {
  const seats: Seat[] = [];
  const misfits: Misfit[] = [];
  for (const fitting of fittings) {
    const atIn = fitting.from === 'start' ? fitting.distanceIn : run.lengthIn - fitting.distanceIn;
    const leg = run.legs.find(({ startsAtIn, ctcIn }) => atIn <= startsAtIn + ctcIn + EPSILON);
    if (!leg || atIn < -EPSILON) {
      misfits.push({ fitting, cause: { kind: 'OFF_RUN', runLengthIn: run.lengthIn } });
      continue;
    }
    const seat = { fitting, leg, offsetIn: atIn - leg.startsAtIn };
    const cause = clashAtCorner(run, seat, 0) ?? clashAtCorner(run, seat, 1) ?? overlap(run, seat, seats);
    if (cause) misfits.push({ fitting, cause });
    else seats.push(seat);
  }
  return { seats: seats.sort((a, b) => a.leg.index - b.leg.index || a.offsetIn - b.offsetIn), misfits };
}

/** The middle of the longest bare pipe that these fittings leave free, as a distance from Start. */
export function roomiestSpot(run: Run, fittings: readonly InlineFitting[]): number {
  const { seats } = seatFittings(run, fittings);
  let best = { roomIn: -Infinity, atIn: 0 };
  for (const leg of run.legs) {
    const kept = (side: 0 | 1): number => Math.max(cornerReach(run, leg, side), straightReach(run, leg, side));
    const faces = seats
      .filter((seat) => seat.leg === leg)
      .flatMap(({ fitting, offsetIn }) => [offsetIn - reachOf(run, fitting), offsetIn + reachOf(run, fitting)]);
    const edges = [kept(0), ...faces, leg.ctcIn - kept(1)];
    for (let index = 0; index < edges.length; index += 2) {
      const roomIn = edges[index + 1] - edges[index];
      if (roomIn > best.roomIn + EPSILON) best = { roomIn, atIn: leg.startsAtIn + edges[index] + roomIn / 2 };
    }
  }
  return best.atIn;
}

/** From a straight fitting's center to either face. Its sockets are taken to be as deep as the elbows'. */
export function reachOf({ pipe }: Run, { layingLengthIn }: { layingLengthIn: number }): number {
  return layingLengthIn / 2 + pipe.socketDepthIn;
}

/** From one of the leg's corners to the face of what stands there: an elbow, a hub or the existing socket. */
function cornerReach({ pipe }: Run, { joints }: Leg, side: 0 | 1): number {
  return pipe.socketDepthIn - totalOf(joints[side].terms);
}

function straightReach(run: Run, leg: Leg, side: 0 | 1): number {
  const straightIn = straightsOf(run, leg)[side];
  return straightIn > 0 ? straightIn + (run[ROLES[side]].hub?.layingLengthIn ?? 0) : -Infinity;
}

// Two faces may touch: the piece between them is then just long enough to fill both sockets.
function clashAtCorner(run: Run, { fitting, leg, offsetIn }: Seat, side: 0 | 1): MisfitCause | null {
  const role = ROLES[side];
  const toFaceIn = (side === 0 ? offsetIn : leg.ctcIn - offsetIn) - reachOf(run, fitting) + EPSILON;
  if (toFaceIn < straightReach(run, leg, side))
    return { kind: 'IN_END_STRAIGHT', role, straightIn: run[role].straightIn };
  if (toFaceIn >= cornerReach(run, leg, side)) return null;
  const isEnd = leg === run.legs.at(side === 0 ? 0 : -1);
  return isEnd ? { kind: 'TOO_NEAR_END', role } : { kind: 'ON_ELBOW' };
}

function overlap(run: Run, { fitting, leg, offsetIn }: Seat, seats: readonly Seat[]): MisfitCause | null {
  const hit = seats.find(
    (other) =>
      other.leg === leg &&
      Math.abs(other.offsetIn - offsetIn) + EPSILON < reachOf(run, fitting) + reachOf(run, other.fitting),
  );
  return hit ? { kind: 'OVERLAP', other: hit.fitting } : null;
}
