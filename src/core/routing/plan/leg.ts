import { distance } from '../../geometry/vector';
import type { Manner } from '../search/search';
import { TwoWaySearch, type Leg } from '../search/twoWay';
import { guideBetween } from '../space/guide';
import type { Task } from '../task';
import type { Job } from './job';
import { pipeBefore } from './ports';

export interface Effort {
  readonly greed: number;
  /** For a leg of up to `ROOM_SIZE_IN`. */
  readonly laneWidth: number;
  /** How long to look for a first route. */
  readonly nodes: number;
}

/** Plain A* that merges only rays on one line. A short spell of it settles most legs in open space. */
export const CAREFUL: Manner = { greed: 0, laneWidth: 1e-3, doubt: 1 };
const CAREFUL_NODES = { toFind: 64, toSettle: 96, cramped: 384 };

/** Ports within this many shortest runs of each other need loops that wide lanes would miss. */
const CRAMPED = 5;

/** Once it has a route, a search goes on for a few spells, each less greedy than the last. */
const COOLING = { spells: 3, nodes: 384, factor: 0.7 };

const ROOM_SIZE_IN = 400;

/** Lanes widen with a longer leg, so that a site takes no more nodes than a room. */
export function laneWidthFor(laneWidth: number, legLength: number): number {
  return laneWidth * Math.max(1, legLength / ROOM_SIZE_IN);
}

/** Leaves the best route that it finds in `leg.best`. True if it ran out of rays that could beat that route. */
export function* searchLeg(job: Job, leg: Leg, { greed, laneWidth, nodes }: Effort): Task<boolean> {
  const { best } = leg;
  const hasRoute = (): boolean => best.corners !== null;
  const [, from] = pipeBefore(job, leg.from);
  const [, to] = pipeBefore(job, leg.to);
  const careful = new TwoWaySearch(job, leg, CAREFUL);
  const isCramped = distance(from, to) < CRAMPED * job.kit.shortestRuns[0];
  yield* careful.run(
    isCramped ? CAREFUL_NODES.cramped : CAREFUL_NODES.toFind,
    () => hasRoute() || (careful.isEitherExhausted && careful.nodes >= CAREFUL_NODES.toFind),
  );
  if (hasRoute())
    yield* careful.run(isCramped ? CAREFUL_NODES.cramped : CAREFUL_NODES.toSettle, () => careful.isEitherExhausted);
  if (careful.isEitherExhausted) return true;

  const outward = yield* guideBetween(job, from, to);
  const homeward = outward && outward !== 'SEALED' ? yield* guideBetween(job, to, from) : null;
  if (outward === 'SEALED' || homeward === 'SEALED') return false;

  const manner = { greed, laneWidth: laneWidthFor(laneWidth, distance(from, to)), doubt: 0 };
  const search = new TwoWaySearch(job, leg, manner, [outward, homeward]);
  const isOver = (): boolean => hasRoute() || search.isEitherExhausted;
  yield* search.run(nodes, isOver);
  // One side with nowhere left to go almost always means that there is no route.
  if (search.isEitherExhausted) yield* search.run(search.nodes + CAREFUL_NODES.cramped, hasRoute);

  for (let spell = 0; spell < COOLING.spells && hasRoute() && !search.isExhausted; spell++) {
    search.scaleGreed(COOLING.factor);
    yield* search.run(COOLING.nodes);
  }
  return false;
}
