import FlatQueue from 'flatqueue';

import { sumOf } from '../../collections';
import { boxAround, type Box } from '../../geometry/box';
import { AXES, EPSILON, type Vec3 } from '../../geometry/vector';
import { ROLE_LABELS } from '../../model/labels';
import type { Role } from '../../model/route';
import type { Job } from '../plan/job';
import { portsAt } from '../plan/ports';
import { FAR_IN } from '../rules/room';
import { pointOn } from '../search/ray';
import { freeCellsTouching, spaceAround, type Cell } from '../space/cells';
import type { Task } from '../task';

const CELLS_PER_STEP = 32;

/** Somewhere that the route must get to. For an end, `box` holds all that its own segment can reach. */
interface Place {
  readonly name: string;
  readonly point: Vec3;
  readonly box: Box;
}

/** All the free space that can be reached from a place, where that leaves out another. */
export interface Pocket {
  readonly name: string;
  readonly cells: readonly Box[];
}

function placesOf(job: Job): Place[] {
  const atEnd = (role: Role): Place => {
    const reaches = portsAt(job, role).flatMap(({ ray }) =>
      [ray.earliestTurn, FAR_IN].map((run) => pointOn(ray, Math.min(run, ray.reach))),
    );
    return { name: ROLE_LABELS[role], point: job.scene[role].point, box: boxAround(reaches) };
  };
  const points = job.scene.passThrough.map((point, index) => ({
    name: `Pass-through point ${index + 1}`,
    point,
    box: boxAround([point]),
  }));
  return [atEnd('start'), ...points, atEnd('end')];
}

function gapTo({ min, max }: Box, point: Vec3): number {
  return sumOf(AXES, (axis) => Math.max(0, min[axis] - point[axis], point[axis] - max[axis]));
}

/**
 * Floods from both places by turns, each toward the other, until they meet or one has nowhere left to go.
 * Downhill, the first flood keeps the greatest height that it has in each cell, and the second the greatest depth.
 */
function* pocketBetween(
  { budget }: Job,
  space: Cell,
  places: readonly Place[],
  isDownhill: boolean,
): Task<Pocket | null> {
  const floods = places.map((place, index) => {
    const up = index === 0 ? 1 : -1;
    const queue = new FlatQueue<Box>();
    queue.push(place.box, 0);
    return { place, up, queue, levels: new Map([[place.box, isDownhill ? up * place.point[2] : Infinity]]) };
  });
  for (let turn = 1; !budget.isSpent; turn++) {
    const { place, up, queue, levels } = floods[turn % 2];
    const other = floods[1 - (turn % 2)];
    const edge = queue.pop();
    if (!edge) return levels.size > 1 ? { name: place.name, cells: [...levels.keys()].slice(1) } : null;
    for (const cell of freeCellsTouching(space, edge)) {
      const [bottom, top] = up > 0 ? [cell.min[2], cell.max[2]] : [-cell.max[2], -cell.min[2]];
      const level = isDownhill ? Math.min(top, levels.get(edge) ?? top) : Infinity;
      if (level < bottom - EPSILON || level <= (levels.get(cell) ?? -Infinity)) continue;
      if (level + (other.levels.get(cell) ?? NaN) > -EPSILON) return null;
      levels.set(cell, level);
      queue.push(cell, gapTo(cell, other.place.point));
    }
    if (turn % CELLS_PER_STEP === 0) yield budget.spend(0);
  }
  return null;
}

/** A place that the solids cut off from the one before or after it, however the pipe might bend. */
export function* pocketAmong(
  job: Job,
  solids: readonly { box: Box }[],
  isDownhill: boolean = false,
): Task<Pocket | null> {
  const space = spaceAround(job.field.bounds, solids);
  const places = placesOf(job);
  for (let index = 1; index < places.length; index++) {
    const pocket = yield* pocketBetween(job, space, places.slice(index - 1, index + 1), isDownhill);
    if (pocket) return pocket;
  }
  return null;
}
