import { sumOf } from '../collections';
import type { Vec3 } from '../geometry/vector';
import type { Failure } from '../model/route';
import { checkRoute } from './check';
import { allows45s, routeCost } from './rules/fittings';
import { asPart, type Clock, type Task } from './task';
import { crowdedBy, placeRun, sceneAmong, type PlacedRun, type Run } from './together/placeRun';

interface Planned {
  readonly status: 'PLANNED';
  /** In the order placed. */
  readonly routes: { id: string; corners: Vec3[] }[];
  readonly cost: number;
  readonly ordersTried: number;
}

interface Failed {
  readonly status: 'FAILED';
  readonly routeId: string;
  readonly failure: Failure;
}

export type PlanResult = Planned | Failed;

const MOST_ORDERS = 8;

/** Once there is a plan, no further order is begun after this many runs have had to be solved again. */
const MOST_RESOLVES = 24;

/** The share of the progress that is kept for planning with 90s alone. */
const LAST_RESORT_SHARE = 0.1;

function failedOn({ id, scene }: Run, failure: Failure): Failed {
  // Another run is no obstacle of the project's, so there is nothing to show for it.
  const obstacleId = scene.obstacles.find((obstacle) => obstacle.id === failure.obstacleId)?.id ?? null;
  return { status: 'FAILED', routeId: id, failure: { ...failure, obstacleId } };
}

const costOf = ({ run, corners }: PlacedRun): number => routeCost(run.scene, corners);

/** Places the runs one by one. Each keeps the path that it would take alone, if that is still free. */
function* placeInOrder(order: readonly PlacedRun[], clock: Clock): Task<PlacedRun[] | Failed> {
  const placed: PlacedRun[] = [];
  for (const [index, alone] of order.entries()) {
    const { run } = alone;
    const waiting = order.slice(index + 1).map((later) => later.run);
    const done = (index + 1) / order.length;
    if (!checkRoute(sceneAmong(run, placed, waiting), alone.corners) && !crowdedBy(alone, placed)) placed.push(alone);
    else {
      const result = yield* asPart(placeRun(run, placed, waiting, clock), index / order.length, done);
      if (result.status === 'FAILED') return failedOn(run, result.failure);
      placed.push({ run, corners: result.corners });
    }
    yield done;
  }
  return placed;
}

/** The run that lost the most to those placed before it, if any lost anything. */
function worstOff(order: readonly PlacedRun[], placed: readonly PlacedRun[]): string | undefined {
  const losses = placed.map((now, index) => costOf(now) - costOf(order[index]));
  const worst = Math.max(...losses);
  return worst > 1e-6 ? order[losses.indexOf(worst)].run.id : undefined;
}

function* cheapestPlan(runs: readonly Run[], clock: Clock): Task<PlanResult> {
  const share = 1 / (MOST_ORDERS + 1);
  const alone: PlacedRun[] = [];
  for (const [index, run] of runs.entries()) {
    const task = placeRun(
      run,
      [],
      runs.filter((other) => other !== run),
      clock,
    );
    const result = yield* asPart(task, (share * index) / runs.length, (share * (index + 1)) / runs.length);
    if (result.status === 'FAILED') return failedOn(run, result.failure);
    alone.push({ run, corners: result.corners });
  }

  const cheapestFirst = [...alone].sort((a, b) => costOf(a) - costOf(b));
  const orders = [alone, cheapestFirst, [...cheapestFirst].reverse(), [...alone].reverse()];
  const tried = new Set<string>();
  const plans: PlacedRun[][] = [];
  const failures: Failed[] = [];
  for (let order = orders.shift(); order && tried.size < MOST_ORDERS; order = orders.shift()) {
    const key = order.map(({ run }) => run.id).join();
    if (tried.has(key)) continue;
    tried.add(key);
    const outcome = yield* asPart(placeInOrder(order, clock), share * tried.size, share * (tried.size + 1));
    if (Array.isArray(outcome)) plans.push(outcome);
    else failures.push(outcome);
    const loser = Array.isArray(outcome) ? worstOff(order, outcome) : outcome.routeId;
    if (loser === undefined || plans.flat().filter((placed) => !alone.includes(placed)).length >= MOST_RESOLVES) break;
    // The run that lost goes first: in the next order if it failed, and otherwise after a fresh one.
    orders.splice(plans.length > 0 ? 1 : 0, 0, [
      ...order.filter(({ run }) => run.id === loser),
      ...order.filter(({ run }) => run.id !== loser),
    ]);
  }

  const [best] = plans.sort((a, b) => sumOf(a, costOf) - sumOf(b, costOf));
  if (!best) return failures[0];
  const routes = best.map(({ run, corners }) => ({ id: run.id, corners }));
  return { status: 'PLANNED', routes, cost: sumOf(best, costOf), ordersTried: tried.size };
}

/** Routes the runs so that each keeps its clearance from the others, trying several orders for the cheapest total. */
export function* planTogether(runs: readonly Run[], { clock }: { clock: Clock }): Task<PlanResult> {
  const plan = yield* asPart(cheapestPlan(runs, clock), 0, 1 - LAST_RESORT_SHARE);
  if (plan.status === 'PLANNED' || !runs.some(({ scene }) => allows45s(scene))) return plan;
  // Diagonals fan out across a row of ports, where square runs would stack.
  const squareRuns = runs.map((run): Run => ({ ...run, scene: { ...run.scene, elbowMode: '90' } }));
  const squarePlan = yield* asPart(cheapestPlan(squareRuns, clock), 1 - LAST_RESORT_SHARE, 1);
  return squarePlan.status === 'PLANNED' ? squarePlan : plan;
}
