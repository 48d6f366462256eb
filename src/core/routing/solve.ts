import type { Vec3 } from '../geometry/vector';
import { checkRoute } from './check';
import { blockedEnd, buriedPoint } from './failure/ends';
import { forcedRise } from './failure/rise';
import { Budget, type Limits } from './plan/budget';
import { cheapRoute, USUAL } from './plan/efforts';
import { costOf, jobFor, withElbows, type Job } from './plan/job';
import { polish } from './plan/polish';
import { rolledRoute, rollOffsets } from './plan/roll';
import { findRoute, type Found } from './plan/findRoute';
import type { Scene, SolveResult } from './scene';
import type { Clock, Task } from './task';

export { NO_PATH_REASON } from './failure/failure';

export const SOLVE_LIMITS: Limits = { nodes: 200_000, ms: 5_000 };

/** For the fewest elbows, each costs as much as this many whole routes, which no detour outweighs. */
const ROUTES_PER_ELBOW = 10;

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

  const sparing = withElbows(job, job.scene.elbowMode, ROUTES_PER_ELBOW * costOf(job, plain));
  let fewest = plain;
  // Routes of 90s alone are far fewer, so a search of just those sees further.
  for (const attempt of job.kit.has45s ? [withElbows(sparing, '90'), sparing] : [sparing]) {
    fewest = (yield* findRoute(attempt, USUAL, costOf(sparing, fewest)))?.corners ?? fewest;
  }
  fewest = yield* rolled(sparing, yield* polish(sparing, fewest));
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

  yield job.budget.spend(0);
  const outcome = yield* cheapRoute(job);
  if ('corners' in outcome) return { status: 'SOLVED', corners: yield* bestRoute(job, outcome) };
  const corners = mayRoll(job) ? yield* rolledRoute(job) : null;
  return corners ? { status: 'SOLVED', corners } : { status: 'FAILED', failure: outcome };
}
