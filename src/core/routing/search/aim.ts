import { SLACK, stepAcross, stepsDown, stepsUp } from './grid';
import type { Turn } from './kit';
import { firstTurn, turnOff, type Ray } from './ray';
import type { Search } from './search';
import type { Split } from './splits';

/** How many of a route's latest segments may change length to aim at the goal. */
const ELASTIC_SEGMENTS = 8;

/** An earlier segment that was never aimed may grow by this many shortest runs, to make up for an overshoot. */
const MOST_NUDGE = 1.5;

/** The same route, with its segments held at their present lengths. */
export function pinned(ray: Ray, depth: number = ELASTIC_SEGMENTS): Ray {
  if (depth === 0 || !ray.parent) return ray;
  const parent = pinned(ray.parent, depth - 1);
  if (parent === ray.parent && ray.stretch === 0) return ray;
  const copy = turnOff(parent, ray.run, ray.turn);
  copy.stage = 'CAST';
  copy.reach = ray.reach;
  return copy;
}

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

/**
 * Queues the turn where each split of the gap just measured would have it.
 * `cost` is the route's up to where that gap begins, `onward` beyond the turn.
 */
function aim(search: Search, ray: Ray, run: number, turn: Turn, onward: number, cost: number): void {
  const { estimator, kit } = search;
  const { all, square, view } = estimator.splits;
  const bound = search.bound();
  const next = view[turn.heading.index];
  const own = view[ray.heading.index];
  let aimed = 0;
  let unaimed = 0;
  for (let link = ray, depth = 0; link.parent && depth < ELASTIC_SEGMENTS; link = link.parent, depth++) {
    if (link.stretch > 0) aimed |= 1 << view[link.parent.heading.index];
    else unaimed |= 1 << view[link.parent.heading.index];
  }
  unaimed &= ~(aimed | (1 << own) | (1 << next));

  let isCutShort = false;
  for (let index = 0; index < all.length; index++) {
    const split = all[index];
    if ((split.headings & aimed) !== aimed || cost + split.length >= bound) continue;
    const used = split.longerThan(SLACK);
    const nudged = used & unaimed && used & unaimed & ~split.longerThan(MOST_NUDGE * kit.shortestRuns[0]);
    const laid = aimed | nudged | (used & (1 << own));
    if (laid === 0 || (used & aimed) !== aimed) continue;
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
  let stretchX = 0;
  let stretchY = 0;
  let stretchZ = 0;
  let stretchLength = 0;
  for (let link = ray, depth = 0; link.parent && depth < ELASTIC_SEGMENTS; link = link.parent, depth++) {
    stretchX += link.stretch * link.parent.heading.x;
    stretchY += link.stretch * link.parent.heading.y;
    stretchZ += link.stretch * link.parent.heading.z;
    stretchLength += link.stretch * link.parent.heading.length;
  }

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
    const promise = cost + estimator.from(x, y, z, next, search.bound() - cost);
    if (promise < Infinity) search.enqueue(turnOff(ray, run, turn), onward, promise);

    // The new segment has shifted the route, so what was aimed before is aimed afresh.
    if (stretchLength > 0) estimator.measureFrom(x - stretchX, y - stretchY, z - stretchZ);
    aim(search, ray, run, turn, onward, cost - stretchLength);
  }
}
