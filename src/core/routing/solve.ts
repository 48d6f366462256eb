import type { Vec3 } from '../geometry/vector';
import type { Failure } from '../model/route';
import { checkRoute } from './check';
import { enclosure, gridEnclosure } from './failure/enclosure';
import { blockedEnd, buriedPoint, crowdedEnds } from './failure/ends';
import { NO_PATH } from './failure/failure';
import { forcedRise } from './failure/rise';
import { Budget, type Limits } from './plan/budget';
import { costOf, jobFor, type Job } from './plan/job';
import type { Effort } from './plan/leg';
import { polish } from './plan/polish';
import { rolledRoute, rollOffsets } from './plan/roll';
import { findRoute, type Found } from './plan/stages';
import type { Scene, SolveResult } from './scene';
import { kitFor } from './search/kit';
import { T } from './search/tune';
import type { Clock, Task } from './task';

export { NO_PATH_REASON } from './failure/failure';

export const SOLVE_LIMITS: Limits = { nodes: 200_000, ms: 5_000 };

/** What is tried when the usual search finds nothing. These give up on cost for the sake of finding any route. */
const LAST_RESORTS: readonly (Effort & { is90Only: boolean })[] = [
  { greed: 0.6, laneWidth: 24, nodes: 8_000, is90Only: false },
  { greed: 2, laneWidth: 24, nodes: 20_000, is90Only: false },
  { greed: 1, laneWidth: 12, nodes: 30_000, is90Only: true },
  { greed: 1, laneWidth: 4, nodes: 30_000, is90Only: false },
  { greed: 1, laneWidth: 0.5, nodes: 30_000, is90Only: false },
];

/** For the fewest elbows, each costs as much as this many whole routes, which no detour outweighs. */
const ROUTES_PER_ELBOW = 10;

function* firstRoute(job: Job): Task<Found | Failure> {
  const usual =
    (yield* findRoute(job, { greed: T.w - 1, laneWidth: 24, nodes: T.r1 }, Infinity)) ??
    crowdedEnds(job) ??
    (yield* enclosure(job)) ??
    (yield* findRoute(job, { greed: T.w - 1, laneWidth: 24 + T.b, nodes: T.n2 }, Infinity)) ??
    (yield* gridEnclosure(job));
  if (usual) return usual;
  for (const effort of LAST_RESORTS) {
    const kit = effort.is90Only ? kitFor({ ...job.scene, elbowMode: '90' }, job.kit.surcharge) : job.kit;
    const found = job.budget.isSpent ? null : yield* findRoute({ ...job, kit }, effort, Infinity);
    if (found) return { corners: found.corners, isSettled: false };
  }
  return NO_PATH;
}

function* polished(job: Job, { corners, isSettled }: Found): Task<Vec3[]> {
  return isSettled ? corners : yield* polish(job, corners);
}

const mayRoll = ({ scene, kit }: Job): boolean => scene.rollingOffsets && kit.has45s;

function* rolled(job: Job, corners: Vec3[]): Task<Vec3[]> {
  return mayRoll(job) ? yield* rollOffsets(job, corners) : corners;
}

/** Each option improves on the route found without it, so that turning one on never makes the result worse. */
function* bestRoute(job: Job, found: Found): Task<Vec3[]> {
  const plain = yield* polished(job, found);
  const cheapest = yield* rolled(job, plain);
  if (!job.scene.fewestElbows) return cheapest;

  const sparing = { ...job, kit: kitFor(job.scene, ROUTES_PER_ELBOW * costOf(job, plain)) };
  const fewer = yield* findRoute(sparing, { greed: T.w - 1, laneWidth: 24, nodes: T.few }, costOf(sparing, plain));
  const fewest = yield* rolled(sparing, yield* polished(sparing, fewer ?? { corners: plain, isSettled: false }));
  return costOf(sparing, fewest) < costOf(sparing, cheapest) ? fewest : cheapest;
}

/** Finds the cheapest route that it can within the limits. docs/solver.md tells how. */
export function* solve(
  scene: Scene,
  { clock, limits = SOLVE_LIMITS }: { clock: Clock; limits?: Limits },
): Task<SolveResult> {
  const straight = [scene.start.point, scene.end.point];
  if (!checkRoute(scene, straight)) return { status: 'SOLVED', corners: straight };

  const job = jobFor(scene, new Budget(limits, clock));
  const failure = buriedPoint(job) ?? forcedRise(job) ?? blockedEnd(job);
  if (failure) return { status: 'FAILED', failure };

  const outcome = yield* firstRoute(job);
  if ('corners' in outcome) return { status: 'SOLVED', corners: yield* bestRoute(job, outcome) };
  const corners = mayRoll(job) ? yield* rolledRoute(job) : null;
  return corners ? { status: 'SOLVED', corners } : { status: 'FAILED', failure: outcome };
}
