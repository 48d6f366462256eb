import { subtract, type Vec3 } from '../../geometry/vector';
import type { Failure } from '../../model/route';
import { deadEnd } from '../failure/deadEnd';
import { enclosure, gridEnclosure, uphillEnclosure } from '../failure/enclosure';
import { crowdedEnds } from '../failure/ends';
import { NO_PATH } from '../failure/failure';
import { routeLength } from '../rules/fittings';
import { gapLength } from '../space/trail';
import type { Task } from '../task';
import { costOf, withElbows, type Job } from './job';
import type { Effort } from './leg';
import { findRoute, type Found } from './findRoute';

export const USUAL: Effort = { greed: 0.2, laneWidth: 24, nodes: 2_000 };

// These give up on cost for the sake of finding any route. No effort is so long that its rays pass the memory limit.
const HASTY: Effort = { greed: 0.6, laneWidth: 16, nodes: 3_000 };
const HEADLONG: Effort = { greed: 2, laneWidth: 8, nodes: 20_000 };
const FINE: Effort = { greed: 1, laneWidth: 3, nodes: 15_000 };
const FINEST: Effort = { greed: 1, laneWidth: 0.5, nodes: 15_000 };

// These look for a better route once one of those has found a poor one.
const THROUGH_CLUTTER: Effort = { greed: 0.13, laneWidth: 96, nodes: 40_000 };
const THROUGH_A_MAZE: Effort = { greed: 0.35, laneWidth: 24, nodes: 4_000 };

/** A route that is this much longer than the gap between its ends has had to wind. */
const WINDING = 1.4;

function* anyRoute(job: Job): Task<Found | Failure> {
  const { has45s } = job.kit;
  return (
    crowdedEnds(job) ??
    (yield* enclosure(job)) ??
    (yield* uphillEnclosure(job)) ??
    (has45s ? null : yield* gridEnclosure(job)) ??
    (yield* findRoute(job, HASTY)) ??
    (yield* findRoute(job, HEADLONG)) ??
    // A diagonal can slip between two corners where no grid line does, so with 45s this waits for a long search.
    (has45s ? yield* gridEnclosure(job) : null) ??
    (has45s ? yield* findRoute(withElbows(job, '90'), FINE) : null) ??
    (yield* findRoute(job, FINE)) ??
    (yield* findRoute(job, FINEST)) ??
    (yield* deadEnd(job)) ??
    NO_PATH
  );
}

function* improved(job: Job, corners: Vec3[]): Task<Found> {
  const { start, end } = job.scene;
  const winds = routeLength(corners) > WINDING * gapLength(...subtract(end.point, start.point), false);
  const better = yield* findRoute(job, winds ? THROUGH_A_MAZE : THROUGH_CLUTTER, costOf(job, corners));
  return better ?? { corners, isSettled: false };
}

/** The usual search or, where that finds nothing, any route at all and then a patient search for a better one. */
export function* cheapRoute(job: Job): Task<Found | Failure> {
  const usual = yield* findRoute(job, USUAL);
  if (usual) return usual;
  const outcome = yield* anyRoute(job);
  return 'corners' in outcome ? yield* improved(job, outcome.corners) : outcome;
}
