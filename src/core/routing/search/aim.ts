import { changeView, elasticBefore, pinned, type Elastic } from './elastic';
import { SLACK, stepAcross, stepsDown, stepsUp } from './grid';
import type { Turn } from './kit';
import { firstTurn, turnOff, type Ray } from './ray';
import type { Search } from './search';
import type { Split } from './splits';

/** An earlier segment that was never aimed may grow by this many shortest runs, to make up for an overshoot. */
const MOST_NUDGE = 1.5;

/** The route with the segments on the `aimed` and `nudged` headings stretched by the split's runs. */
function restretched(
  ray: Ray,
  view: readonly number[],
  split: Split,
  aimed: number,
  nudged: number,
  step: number,
): Ray {
  if (!ray.parent || (aimed | nudged) === 0) return ray;
  const along = view[ray.parent.heading.index];
  const bit = (ray.stretch > 0 ? aimed : nudged) & (1 << along);
  const parent = restretched(ray.parent, view, split, aimed & ~bit, nudged & ~bit, step);
  const stretch = bit ? stepsDown(split.runAlong(along), step) : 0;
  if (parent === ray.parent && Math.abs(stretch - ray.stretch) < SLACK) return ray;
  const copy = turnOff(parent, ray.run - ray.stretch + stretch, ray.turn);
  copy.stretch = stretch;
  return copy;
}

/** An elbow off a ray, as soon as it fits. */
interface Bend {
  readonly turn: Turn;
  readonly run: number;
  /** The shortest run beyond it, and the cost of the route that far. */
  readonly onward: number;
  readonly cost: number;
}

/** Queues the bend moved to where each split of the gap would have it, if it then promises less than `bound`. */
function aim(search: Search, ray: Ray, elastic: Elastic, bend: Bend, bound: number): void {
  const { estimator, kit } = search;
  const { all, square, view } = estimator.splits;
  const { turn, run, onward } = bend;
  const cost = bend.cost - elastic.length;
  const next = view[turn.heading.index];
  const own = view[ray.heading.index];
  if (elastic.view !== view) changeView(elastic, ray, view);
  const { aimed } = elastic;
  const unaimed = elastic.unaimed & ~(aimed | (1 << own) | (1 << next));
  const longest = bound - cost - estimator.unavoidable(next);

  let isCutShort = false;
  for (let index = 0; index < all.length; index++) {
    const split = all[index];
    const { used } = split;
    if ((used & aimed) !== aimed || split.length >= longest) continue;
    const nudged = used & unaimed && used & unaimed & ~split.longerThan(MOST_NUDGE * kit.shortestRuns[0]);
    const laid = aimed | nudged | (used & (1 << own));
    if (laid === 0) continue;
    const promise = cost + estimator.bySplit(split, next, laid);
    if (promise >= bound) continue;

    const step = split.isAllDiagonal ? stepAcross(square.runA, square.runB, square.runC, kit.step) : 0;
    const stretch = aimed & (1 << own) ? 0 : stepsDown(split.runAlong(own), step);
    if (run + stretch > ray.reach) {
      isCutShort = true;
      continue;
    }
    const parent = restretched(ray, view, split, aimed, nudged, step);
    if (parent === ray && stretch === 0) continue;
    const child = turnOff(parent, run + stretch, turn);
    child.stretch = stretch;
    search.enqueue(child, onward, promise);
  }

  const latest = stepsDown(ray.reach - SLACK, kit.step);
  if (isCutShort && latest > run) search.consider(turnOff(pinned(ray), latest, turn));
}

/** Queues every elbow off the ray: as soon as it fits, and wherever it leaves the route in line with the goal. */
export function turnOffRay(search: Search, ray: Ray): void {
  const { estimator, kit } = search;
  const { heading } = ray;
  const elastic = elasticBefore(ray);
  const bound = search.bound();
  const turns = kit.turns[heading.index];
  for (let index = 0; index < turns.length; index++) {
    const turn = turns[index];
    const next = turn.heading;
    const run = firstTurn(ray, turn.takeoff, kit.step);
    if (run > ray.reach || next.z * search.slope < 0) continue;
    const onward = stepsUp((turn.lead + kit.leastTakeoff) / next.length, kit.step);
    const x = ray.x + run * heading.x + onward * next.x;
    const y = ray.y + run * heading.y + onward * next.y;
    const z = ray.z + run * heading.z + onward * next.z;
    const cost = ray.cost + run * heading.length + turn.cost + onward * next.length;
    const promise = cost + estimator.from(x, y, z, next, bound - cost);
    if (promise < Infinity) search.enqueue(turnOff(ray, run, turn), onward, promise);

    // The new segment has shifted the route, so what was aimed before is aimed afresh.
    if (elastic.length > 0) estimator.measureFrom(x - elastic.x, y - elastic.y, z - elastic.z);
    // Aiming that costs an elbow more than turning at once is no gain.
    aim(search, ray, elastic, { turn, run, onward, cost }, Math.min(bound, promise + kit.leastTurnCost));
  }
}
