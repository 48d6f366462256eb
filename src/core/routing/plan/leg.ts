import type { Vec3 } from '../../geometry/vector';
import { firstTurn, pointOn } from '../search/ray';
import { T } from '../search/tune';
import { TwoWaySearch, type Leg } from '../search/twoWay';
import { guideBetween } from '../space/guide';
import type { Task } from '../task';
import type { Job } from './job';
import type { Port } from './ports';

export interface Effort {
  readonly greed: number;
  readonly laneWidth: number;
  /** How long to look for a first route. */
  readonly nodes: number;
}

function firstElbowOf({ kit }: Job, { ray }: Port): Vec3 {
  return pointOn(ray, Math.min(ray.reach, firstTurn(ray, kit.leastTakeoff, kit.step)));
}

/** Leaves the best route that it finds in `leg.best`. True if it ran out of rays that could beat that route. */
export function* searchLeg(job: Job, leg: Leg, { greed, laneWidth, nodes }: Effort): Task<boolean> {
  const { best } = leg;
  const careful = new TwoWaySearch(job, leg, { greed: 0, laneWidth: 1e-3, doubt: T.over });
  yield* careful.run(T.n1, () => careful.isEitherExhausted && best.corners !== null);
  if (careful.isEitherExhausted && best.cost < Infinity) return true;

  const from = firstElbowOf(job, leg.from);
  const to = firstElbowOf(job, leg.to);
  const outward = yield* guideBetween(job, from, to);
  const homeward = outward && outward !== 'SEALED' ? yield* guideBetween(job, to, from) : null;
  if (outward === 'SEALED' || homeward === 'SEALED') return false;

  const manner = { greed, laneWidth: job.kit.has45s ? laneWidth : laneWidth * T.m90, doubt: 0 };
  const search = new TwoWaySearch(job, leg, manner, [outward, homeward]);
  const hasRoute = (): boolean => best.corners !== null;
  const isOver = (): boolean => hasRoute() || search.isEitherExhausted;
  yield* search.run(nodes, isOver);
  // One side with nowhere left to go almost always means that there is no route.
  if (search.isEitherExhausted) yield* search.run(search.nodes + 200, hasRoute);

  for (let pass = 0; pass < T.q && hasRoute() && !(T.a ? search.isEitherExhausted : search.isExhausted); pass++) {
    search.scaleGreed(T.p);
    yield* search.run(T.j);
  }
  return false;
}
