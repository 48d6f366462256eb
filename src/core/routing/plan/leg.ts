import { distance } from '../../geometry/vector';
import { carefulManner, greedyManner, type Manner } from '../search/manner';
import { TwoWaySearch, type Leg } from '../search/twoWay';
import { guideBetween } from '../space/guide';
import type { Task } from '../task';
import { cool } from './cool';
import { estimateBetween } from './gates';
import type { Job } from './job';
import { pipeBefore } from './ports';

/** Its widths are for a leg that fits in a room. */
export interface Effort extends Omit<Manner, 'leeway'> {
  /** How long to look for a first route. */
  readonly nodes: number;
}

/** A short spell of careful search settles most legs in open space. */
const CAREFUL_NODES = { toFind: 64, toSettle: 96, cramped: 384 };

/** Ports within this many shortest runs of each other need loops that wide lanes would miss. */
const CRAMPED = 5;

/** With 45s there is no end of routes that cost nearly the same, so a ray must promise to save this share of the leg. */
const LEAST_SAVING = 0.008;

/** Where walls add this share to the way, every route crowds through the same gaps. Greed serves better there. */
const WINDING = { detour: 0.35, leastGreed: 0.3, blockShare: 0.4 };

function mannerFor({ kit }: Job, effort: Effort, length: number, detour: number): Manner {
  const { greed, laneWidth, blockWidth } = greedyManner(effort, length);
  const leeway = kit.has45s ? -LEAST_SAVING * length : 0;
  if (detour <= WINDING.detour * length) return { greed, laneWidth, blockWidth, leeway };
  return { greed: Math.max(greed, WINDING.leastGreed), laneWidth, blockWidth: WINDING.blockShare * blockWidth, leeway };
}

/** Leaves the best route that it finds in `leg.best`. True if it ran out of rays that could beat that route. */
export function* searchLeg(job: Job, leg: Leg, effort: Effort): Task<boolean> {
  const { best } = leg;
  const hasRoute = (): boolean => best.corners !== null;
  const [, from] = pipeBefore(job, leg.from);
  const [, to] = pipeBefore(job, leg.to);
  const careful = new TwoWaySearch(job, leg, carefulManner(job.kit));
  const length = distance(from, to);
  const isCramped = length < CRAMPED * job.kit.shortestRuns[0];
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

  const detour = outward?.detourAt(...from) ?? 0;
  const search = new TwoWaySearch(job, leg, mannerFor(job, effort, length, detour), [outward, homeward]);
  const isOver = (): boolean => hasRoute() || search.isEitherExhausted;
  yield* search.run(effort.nodes, isOver);
  // One side with nowhere left to go almost always means that there is no route.
  if (search.isEitherExhausted) yield* search.run(search.nodes + CAREFUL_NODES.cramped, hasRoute);

  if (hasRoute()) {
    const excess = best.cost - estimateBetween(job, leg.from.ray, leg.to.ray) - detour;
    yield* cool(job, search, excess > 0 ? excess / (length + detour) : 0);
  }
  return false;
}
