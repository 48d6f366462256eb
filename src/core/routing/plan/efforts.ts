import type { Failure } from '../../model/route';
import { deadEnd } from '../failure/deadEnd';
import { enclosure, gridEnclosure, uphillEnclosure } from '../failure/enclosure';
import { crowdedEnds } from '../failure/ends';
import { NO_PATH } from '../failure/failure';
import type { Task } from '../task';
import { costOf, withElbows, type Job } from './job';
import type { Effort } from './leg';
import { findRoute, type Found } from './findRoute';

export const USUAL: Effort = { greed: 0.2, laneWidth: 12, blockWidth: 24, nodes: 2_000 };

// These give up on cost for the sake of finding any route. No effort is so long that its rays pass the memory limit.
const HASTY: Effort = { greed: 0.6, laneWidth: 12, blockWidth: 24, nodes: 3_000 };
const HEADLONG: Effort = { greed: 2, laneWidth: 8, blockWidth: 0, nodes: 20_000 };
const FINE: Effort = { greed: 1, laneWidth: 3, blockWidth: 0, nodes: 15_000 };
const FINEST: Effort = { greed: 1, laneWidth: 0.5, blockWidth: 0, nodes: 15_000 };

/** This looks for a better route once one of those has found a poor one. */
const PATIENT: Effort = { greed: 0.35, laneWidth: 24, blockWidth: 24, nodes: 4_000 };

/** Clutter takes longer to cross, so the first search gets more nodes for each box. */
const FOR_CLUTTER = { nodesPerBox: 8, mostNodes: 14_000 };

/** With 90s alone, a step around a box seldom adds length. The estimate is closer, and needs less greed. */
const GREED_WITH_90S = 0.1;

function firstEffort({ kit, field }: Job): Effort {
  const nodes = Math.min(USUAL.nodes + FOR_CLUTTER.nodesPerBox * field.keepOuts.length, FOR_CLUTTER.mostNodes);
  return { ...USUAL, greed: kit.has45s ? USUAL.greed : GREED_WITH_90S, nodes };
}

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

/** The usual search or, where that finds nothing, any route at all and then a patient search for a better one. */
export function* cheapRoute(job: Job): Task<Found | Failure> {
  const usual = yield* findRoute(job, firstEffort(job));
  if (usual) return usual;
  const outcome = yield* anyRoute(job);
  if (!('corners' in outcome)) return outcome;
  const { corners } = outcome;
  return (yield* findRoute(job, PATIENT, costOf(job, corners))) ?? { corners, isSettled: false };
}
