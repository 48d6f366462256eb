import FlatQueue from 'flatqueue';

import type { Vec3 } from '../../geometry/vector';
import type { Job } from '../plan/job';
import type { Kit } from '../search/kit';
import type { Ray } from '../search/ray';
import type { Task } from '../task';
import { cellAt, freeCellsTouching, type Cell } from './cells';
import { diagonalLengthTo, gapLength, squareLengthTo, trailFrom, trailInto, type Trail } from './trail';

const MOST_TRAILS = 6_000;
const TRAILS_PER_STEP = 16;
const ELBOWS_PER_HAIRPIN = 2;

/** In takeoffs. The search finds its own way around one this small. */
const NEGLIGIBLE_DETOUR = 8;

/** A trail must be this much shorter than those already in its cell to be kept. */
const LEAST_GAIN_IN = 0.5;

/** Knows how much the walls add to the way from any point to the goal. */
export class Guide {
  private readonly trails = new Map<Cell, Trail[]>();
  private readonly space: Cell;
  private readonly kit: Kit;
  private readonly goal: Vec3;

  constructor(space: Cell, kit: Kit, goal: Vec3) {
    this.space = space;
    this.kit = kit;
    this.goal = goal;
  }

  isImprovedBy({ cell, x, y, z, squareLength }: Trail): boolean {
    return !this.trails.get(cell)?.some((known) => squareLengthTo(known, x, y, z) < squareLength + LEAST_GAIN_IN);
  }

  add(trail: Trail): void {
    this.trails.set(trail.cell, [...(this.trails.get(trail.cell) ?? []), trail]);
  }

  /** From `run` along the ray or, where no trail leads there, from the last of its corners that one leads to. */
  detourOf(ray: Ray, run: number): number {
    const { heading } = ray;
    let detour = this.detourAt(ray.x + run * heading.x, ray.y + run * heading.y, ray.z + run * heading.z);
    for (let link: Ray | null = ray; link && detour < 0; link = link.parent)
      detour = this.detourAt(link.x, link.y, link.z);
    return detour > 0 ? detour : 0;
  }

  /** Negative where no trail leads, as inside a wall. */
  detourAt(x: number, y: number, z: number): number {
    const trails = this.trails.get(cellAt(this.space, x, y, z));
    if (!trails) return -1;
    const { has45s, leastTurnCost } = this.kit;
    let least = Infinity;
    for (let index = 0; index < trails.length; index++) {
      const trail = trails[index];
      const length = has45s ? diagonalLengthTo(trail, x, y, z) : squareLengthTo(trail, x, y, z);
      // The estimate through empty space often holds the elbows of one hairpin already.
      const cost = trail.hairpins > 1 ? length + (trail.hairpins - 1) * ELBOWS_PER_HAIRPIN * leastTurnCost : length;
      if (cost < least) least = cost;
    }
    const detour = least - gapLength(x - this.goal[0], y - this.goal[1], z - this.goal[2], has45s);
    return detour > 0 ? detour : 0;
  }
}

/** Spreads trails from the goal through the cells between the walls. Returns null if no wall is in the way. */
export function* guideBetween(job: Job, from: Vec3, goal: Vec3): Task<Guide | 'SEALED' | null> {
  const { walls, kit, budget } = job;
  const { space } = walls;
  const [x, y, z] = from;
  const guide = new Guide(space, kit, goal);
  const directLength = squareLengthTo(trailFrom(goal, space), x, y, z);
  const queue = new FlatQueue<Trail>();
  for (const cell of freeCellsTouching(space, { min: goal, max: goal })) queue.push(trailFrom(goal, cell), 0);

  let count = 0;
  for (let trail = queue.pop(); trail && count < MOST_TRAILS; trail = queue.pop()) {
    if (!guide.isImprovedBy(trail)) continue;
    guide.add(trail);
    const isDirect = squareLengthTo(trail, x, y, z) <= directLength + NEGLIGIBLE_DETOUR * kit.leastTakeoff;
    if (isDirect && cellAt(space, x, y, z) === trail.cell) return null;
    for (const cell of freeCellsTouching(space, trail.cell)) {
      const next = trailInto(trail, cell);
      // Of equally promising trails the longest goes first, so that a clear way is found at once.
      if (guide.isImprovedBy(next)) queue.push(next, squareLengthTo(next, x, y, z) - next.squareLength / 1000);
    }
    if (++count % TRAILS_PER_STEP === 0) {
      yield budget.spend(0);
      if (budget.isSpent) return null;
    }
  }
  if (guide.detourAt(x, y, z) >= 0) return guide;
  if (count < MOST_TRAILS) return 'SEALED';
  return walls.thinOut() ? yield* guideBetween(job, from, goal) : null;
}
