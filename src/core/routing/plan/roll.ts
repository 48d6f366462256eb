import { sumOf } from '../../collections';
import { add, directionBetween, dot, EPSILON, magnitude, pointAlong, subtract, type Vec3 } from '../../geometry/vector';
import { firstIntrusion } from '../rules/clearance';
import { leadAt, SPARE_IN, takeoffOf, TAKEOFFS_PER_ELBOW, takeoffsAt } from '../rules/fittings';
import type { KeepOut } from '../rules/keepOuts';
import { isRolled } from '../rules/shape';
import { headingAlong, reverse, type Heading } from '../search/headings';
import type { Kit, Turn } from '../search/kit';
import type { Task } from '../task';
import { costOf, keepsTheRules, type Job } from './job';
import { portsAt } from './ports';
import { rolledPaths, type RolledPath } from './rolledPaths';

/** The most elbows in a new stretch, beside the two of its offset. */
const MOST_TURNS = 3;
const MOST_SEGMENTS_REPLACED = 7;

/** How many of the cheapest paths are tried against the obstacles, and in how many places along its run each offset. */
const PATHS_TRIED = 12;
const PLACES_TRIED = 16;

/** A part of a route to be replaced. Its first and last segments keep their headings. */
interface Stretch {
  /** The corners that stay, up to and including the stretch's first, and from its last on. */
  readonly before: readonly Vec3[];
  readonly after: readonly Vec3[];
  readonly first: Turn;
  readonly lastHeading: Heading;
  readonly lastLead: number;
  readonly mostTurns: number;
  readonly cost: number;
}

interface Improvement {
  readonly corners: Vec3[];
  readonly cost: number;
}

/** The chains of turns that lead from the stretch's first heading to its last, and might waste less than `allowance`. */
function chainsFor(kit: Kit, { before, after, first, lastHeading, mostTurns }: Stretch, allowance: number): Turn[][] {
  const beeline = directionBetween(before[before.length - 1], after[0]);
  const chains: Turn[][] = [];
  const extend = (chain: Turn[], left: number): void => {
    const { heading } = chain[chain.length - 1];
    if (heading === lastHeading) chains.push(chain);
    if (chain.length > mostTurns) return;
    for (const turn of kit.turns[heading.index]) {
      const { index, length, vector } = turn.heading;
      const waste =
        turn.cost + kit.shortestRuns[index] * (length - dot(vector, beeline)) * (turn.heading === lastHeading ? 0 : 1);
      if (waste < left && (chain.length < mostTurns || turn.heading === lastHeading))
        extend([...chain, turn], left - waste);
    }
  };
  if (allowance > 0) extend([first], allowance);
  return chains;
}

/** The whole route with the path in it, and its offset in the first place along its run that is clear. */
function placed(job: Job, { before, after }: Stretch, { moves, play }: RolledPath, rolledIndex: number): Vec3[] | null {
  const from = before[before.length - 1];
  let corner = from;
  const elbows = moves.slice(0, -1).map((move) => (corner = add(corner, move)));
  const inTheWay: KeepOut[] = [];
  const places = Math.min(PLACES_TRIED, Math.ceil(magnitude(play)));
  for (let place = 0; place <= places; place++) {
    // A rising offset goes as early as it can and a falling one as late, to keep the pipe high.
    const share = place / Math.max(1, places);
    const shift = moves[rolledIndex + 1][2] > 0 ? share - 1 : -share;
    const middle = elbows.map((elbow, index) =>
      index === rolledIndex || index === rolledIndex + 1 ? pointAlong(elbow, play, shift) : elbow,
    );
    const path = [from, ...middle, after[0]];
    const intrusion = firstIntrusion(inTheWay, path) ?? firstIntrusion(job.field.keepOuts, path);
    if (intrusion) inTheWay.push(intrusion.keepOut);
    // Moving the offset shifts only it and the segments on its two sides.
    if (intrusion && Math.abs(intrusion.index - rolledIndex - 1) > 1) break;
    const corners = [...before, ...middle, ...after];
    if (!intrusion && keepsTheRules(job, corners)) return corners;
  }
  return null;
}

function* rolledStretch(job: Job, stretch: Stretch): Task<Improvement | null> {
  const { before, after, lastLead } = stretch;
  const gap = subtract(after[0], before[before.length - 1]);
  const takeoff45 = takeoffOf(job.scene, 45);
  const offsetCost = 2 * (TAKEOFFS_PER_ELBOW * takeoff45 + job.kit.surcharge);
  const options: { path: RolledPath; rolledIndex: number; cost: number }[] = [];
  for (const turns of chainsFor(job.kit, stretch, stretch.cost - magnitude(gap) - offsetCost)) {
    const elbowCost = offsetCost + sumOf(turns, ({ cost }) => cost);
    for (const [rolledIndex, { heading }] of turns.entries()) {
      if (turns.length > MOST_TURNS && dot(heading.vector, gap) <= 0) continue;
      for (const path of rolledPaths(gap, { turns, rolledIndex, takeoff45, lastLead })) {
        const cost = path.length + elbowCost;
        if (cost < stretch.cost - EPSILON) options.push({ path, rolledIndex, cost });
      }
    }
    yield job.budget.spend(0);
  }
  for (const { path, rolledIndex, cost } of options.sort((a, b) => a.cost - b.cost).slice(0, PATHS_TRIED)) {
    const corners = placed(job, stretch, path, rolledIndex);
    if (corners) return { corners, cost };
    yield job.budget.spend(0);
  }
  return null;
}

function stretchOf(job: Job, corners: readonly Vec3[], first: number, last: number): Stretch | null {
  const { scene } = job;
  const directions = [
    directionBetween(corners[first], corners[first + 1]),
    directionBetween(corners[last - 1], corners[last]),
  ];
  if (directions.some(isRolled)) return null;
  const takeoffs = takeoffsAt(scene, corners);
  const lead = first === 0 ? leadAt(scene, scene.start) : takeoffs[first] + SPARE_IN;
  return {
    before: corners.slice(0, first + 1),
    after: corners.slice(last),
    first: { heading: headingAlong(directions[0]), takeoff: 0, lead, cost: 0 },
    lastHeading: headingAlong(directions[1]),
    lastLead: last === corners.length - 1 ? leadAt(scene, scene.end) : takeoffs[last] + SPARE_IN,
    mostTurns: Math.min(MOST_TURNS, last - first - 2),
    cost: costOf(job, corners.slice(first, last + 1)),
  };
}

/** Replaces each stretch of the route that a rolled offset makes cheaper. */
export function* rollOffsets(job: Job, route: Vec3[]): Task<Vec3[]> {
  let corners = route;
  for (let first = 0; first < corners.length - 3 && !job.budget.isSpent; first++) {
    let best = { corners, saving: 0 };
    for (let last = Math.min(corners.length - 1, first + MOST_SEGMENTS_REPLACED); last >= first + 3; last--) {
      const stretch = stretchOf(job, corners, first, last);
      const rolled = stretch && (yield* rolledStretch(job, { ...stretch, cost: stretch.cost - best.saving }));
      if (stretch && rolled) best = { corners: rolled.corners, saving: stretch.cost - rolled.cost };
    }
    ({ corners } = best);
  }
  return corners;
}

/** A route with one rolled offset, for a space too tight for any route without. */
export function* rolledRoute(job: Job): Task<Vec3[] | null> {
  const { start, end } = job.scene;
  const first = portsAt(job, 'start')[0].ray.turn;
  let best: Improvement | null = null;
  for (const { ray } of portsAt(job, 'end')) {
    const cost: number = best?.cost ?? Infinity;
    const stretch = {
      before: [start.point],
      after: [end.point],
      first,
      lastHeading: reverse(ray.heading),
      lastLead: ray.turn.lead,
      mostTurns: MOST_TURNS,
      cost,
    };
    best = (yield* rolledStretch(job, stretch)) ?? best;
  }
  return best?.corners ?? null;
}
