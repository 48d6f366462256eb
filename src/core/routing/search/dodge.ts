import type { Box } from '../../geometry/box';
import { vectorFrom } from '../../geometry/vector';
import type { KeepOut } from '../rules/keepOuts';
import type { Passage } from '../rules/passages';
import { FAR_IN } from '../rules/room';
import { highOf, lowOf } from '../space/field';
import { pinned } from './elastic';
import { SLACK, stepsDown, stepsUp } from './grid';
import { HEADINGS, reverse, type Heading } from './headings';
import { landings } from './land';
import { pointOn, positionAlong, shortestRun, turnOff, type Ray } from './ray';
import type { Search } from './search';

/** How many of the segments before a blocked ray are tried. */
const SLIDING_SEGMENTS = 3;

/** How far the ray must be carried along a heading to miss the box, by passing beside it or starting beyond it. */
function runToClear(ray: Ray, box: Box, along: Heading): number {
  let least = Infinity;
  for (let side = 0; side < 2; side++) {
    const normal = HEADINGS[ray.heading.across[side]];
    const rate = normal.x * along.x + normal.y * along.y + normal.z * along.z;
    if (rate === 0) continue;
    const run = ((rate > 0 ? highOf(box, normal) : lowOf(box, normal)) - positionAlong(ray, normal)) / rate;
    if (run < least) least = run;
  }
  for (let axis = 0; axis < 3; axis++) {
    const move = along.vector[axis];
    if (move * ray.heading.vector[axis] <= 0) continue;
    const run = ((move > 0 ? box.max[axis] : box.min[axis]) - positionAlong(ray, HEADINGS[axis])) * move;
    if (run < least) least = run;
  }
  return least;
}

/** The run at which a ray that just misses a box draws level with it. */
function runToPass(ray: Ray, { min, max }: Box): number {
  let entry = -Infinity;
  let exit = Infinity;
  for (let axis = 0; axis < 3; axis++) {
    const move = ray.heading.vector[axis];
    if (move === 0) continue;
    const from = positionAlong(ray, HEADINGS[axis]);
    entry = Math.max(entry, move > 0 ? min[axis] - from : from - max[axis]);
    exit = Math.min(exit, move > 0 ? max[axis] - from : from - min[axis]);
  }
  return Math.min(entry, exit);
}

/** The route with the segment `depth` before the ray made longer, and all that follows it carried along. */
function slid(ray: Ray, depth: number, change: number): Ray {
  if (!ray.parent) return ray;
  if (depth === 1) return turnOff(pinned(ray.parent), ray.run + change, ray.turn);
  return turnOff(slid(ray.parent, depth - 1, change), ray.run, ray.turn);
}

function slide(search: Search, ray: Ray, box: Box, depth: number, change: number): void {
  const moved = slid(ray, depth, change);
  moved.slide = change > 0 ? depth : -depth;
  // Turning before the box would not have needed the slide.
  moved.earliestTurn = stepsDown(runToPass(moved, box), search.kit.step);
  search.consider(moved);
}

/** Lines the ray up with an opening that a slide would miss, leaving the grid to do so. */
function thread(search: Search, ray: Ray, { through, box }: Passage): void {
  const move = ray.heading.vector[through];
  if (move === 0 || ray.heading.length > 1) return;
  const corner = pointOn(ray, 0);
  const mouth = move > 0 ? box.min[through] : box.max[through];
  const target = vectorFrom((axis) =>
    axis === through ? mouth : Math.min(Math.max(corner[axis], box.min[axis]), box.max[axis]),
  );
  for (const moved of landings(ray, { target, step: 0, mostChange: Infinity, bound: search.bound() })) {
    moved.earliestTurn = stepsUp(runToPass(moved, box) + box.max[through] - box.min[through], search.kit.step);
    search.consider(moved);
  }
}

/** Queues the ray again for each earlier segment that can be lengthened or shortened to carry it past its stop. */
export function dodge(search: Search, ray: Ray, { box, blocker }: KeepOut): void {
  const { step } = search.kit;
  for (let link = ray, depth = 1; link.parent && depth <= SLIDING_SEGMENTS; link = link.parent, depth++) {
    const { heading, reach } = link.parent;
    const longer = stepsUp(runToClear(ray, box, heading), step);
    if (ray.slide !== -depth && link.run + longer <= reach && longer < FAR_IN / 2)
      slide(search, ray, box, depth, longer);

    const spare = link.run - shortestRun(link.parent, link.turn.takeoff, step);
    if (ray.slide === depth || spare <= SLACK) continue;
    const shorter = stepsUp(runToClear(ray, box, reverse(heading)), step);
    if (shorter <= spare + SLACK) slide(search, ray, box, depth, -shorter);
  }
  search.job.narrowPassages.get(blocker)?.forEach((passage) => thread(search, ray, passage));
}
