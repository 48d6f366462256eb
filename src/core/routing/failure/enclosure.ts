import FlatQueue from 'flatqueue';

import { sumOf } from '../../collections';
import { boxAround, boxEnlarged, type Box } from '../../geometry/box';
import { AXES, EPSILON, vectorFrom, type Vec3 } from '../../geometry/vector';
import { ROLE_LABELS } from '../../model/labels';
import type { Failure, Role } from '../../model/route';
import { ROOM_SIDES } from '../../model/site';
import { spaceAround, type Job } from '../plan/job';
import { portsAt } from '../plan/ports';
import { blockerName, type KeepOut } from '../rules/keepOuts';
import { passagesThrough } from '../rules/passages';
import type { SceneObstacle } from '../scene';
import { stepsDown, stepsUp } from '../search/grid';
import { pointOn } from '../search/ray';
import { freeCellsTouching, type Cell } from '../space/cells';
import type { Task } from '../task';
import { failureBecause } from './failure';
import { FAR_IN } from '../rules/room';

const CELLS_PER_STEP = 32;

/** How many of the obstacles around a pocket are tested for being the one that seals it. */
const SUSPECTS = 4;

/** Somewhere that the route must get to. */
interface Place {
  readonly name: string;
  readonly point: Vec3;
  readonly box: Box;
}

/** All the free space that can be reached from a place, where that does not include the next one. */
interface Pocket {
  readonly place: Place;
  readonly cells: ReadonlySet<Cell>;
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

/** Floods from both places by turns, each toward the other, until they meet or one has nowhere left to go. */
function* pocketBetween({ budget }: Job, space: Cell, places: readonly [Place, Place]): Task<Pocket | null> {
  const floods = places.map((place) => ({ place, cells: new Set<Cell>(), queue: new FlatQueue<Box>() }));
  for (const { place, queue } of floods) queue.push(place.box, 0);
  for (let turn = 1; !budget.isSpent; turn++) {
    const flood = floods[turn % 2];
    const other = floods[1 - (turn % 2)];
    const edge = flood.queue.pop();
    if (!edge) return flood.cells.size > 0 ? flood : null;
    for (const cell of freeCellsTouching(space, edge)) {
      if (other.cells.has(cell)) return null;
      if (!flood.cells.has(cell)) flood.queue.push(cell, gapTo(cell, other.place.point));
      flood.cells.add(cell);
    }
    if (turn % CELLS_PER_STEP === 0) yield budget.spend(0);
  }
  return null;
}

function* pocketAmong(job: Job, keepOuts: readonly Pick<KeepOut, 'box'>[]): Task<Pocket | null> {
  const space = spaceAround(
    job.field,
    keepOuts.map(({ box }) => box),
  );
  const [start, ...others] = placesOf(job);
  for (const place of others) {
    const pocket = yield* pocketBetween(job, space, [start, place]);
    if (pocket) return pocket;
  }
  return null;
}

/** The obstacles around a pocket: any with an opening too small for the pipe, then the largest. */
function suspectsAround({ scene, field }: Job, { cells }: Pocket): SceneObstacle[] {
  const bounds = boxEnlarged(boxAround([...cells].flatMap(({ min, max }) => [min, max])), EPSILON);
  const suspects = field.keepOuts.flatMap(({ box, blocker }) => {
    const [x, y, z] = AXES.map(
      (axis) => Math.min(box.max[axis], bounds.max[axis]) - Math.max(box.min[axis], bounds.min[axis]),
    );
    if (typeof blocker === 'string' || Math.min(x, y, z) < 0) return [];
    return [{ blocker, area: hasClosedOpening(scene, blocker) ? Number.MAX_VALUE : Math.max(x * y, y * z, z * x) }];
  });
  return [...new Set(suspects.sort((a, b) => b.area - a.area).map(({ blocker }) => blocker))].slice(0, SUSPECTS);
}

function hasClosedOpening(scene: Job['scene'], obstacle: SceneObstacle): boolean {
  return passagesThrough(scene, obstacle).some(({ fit }) => fit === 'CLOSED');
}

/** The first of the blockers without which there would be a way through. */
function* firstThatSeals<T extends KeepOut['blocker']>(job: Job, blockers: readonly T[]): Task<T | undefined> {
  for (const blocker of blockers) {
    const others = job.field.keepOuts.filter((keepOut) => keepOut.blocker !== blocker);
    if (others.length < job.field.keepOuts.length && !(yield* pocketAmong(job, others)) && !job.budget.isSpent)
      return blocker;
  }
  return undefined;
}

/** An end or a pass-through point that no way leads to, however the pipe might bend. */
export function* enclosure(job: Job): Task<Failure | null> {
  const pocket = yield* pocketAmong(job, job.field.keepOuts);
  if (!pocket) return null;
  const suspects = suspectsAround(job, pocket);
  const obstacle = (yield* firstThatSeals(job, suspects)) ?? suspects.at(0);
  const side = yield* firstThatSeals(job, ROOM_SIDES);
  if (obstacle && hasClosedOpening(job.scene, obstacle)) {
    return failureBecause(`The opening in ${blockerName(obstacle)} is smaller than the pipe.`, obstacle);
  }
  const names = [obstacle, side].flatMap((blocker) => (blocker ? [blockerName(blocker)] : []));
  return failureBecause(`${pocket.place.name} is closed off by ${names.join(' and ') || 'the room'}.`, obstacle, side);
}

/** A way through that no line of the grid fits into. */
export function* gridEnclosure(job: Job): Task<Failure | null> {
  const { step } = job.kit;
  if (step === 0 || job.narrowPassages.size > 0) return null;
  const origin = job.scene.start.point;
  const rounded = (corner: Vec3, round: typeof stepsUp): Vec3 =>
    vectorFrom((axis) => origin[axis] + round(corner[axis] - origin[axis], step));
  const onGrid = job.field.keepOuts.map(({ box }) => ({
    box: { min: rounded(box.min, stepsDown), max: rounded(box.max, stepsUp) },
  }));
  const pocket = yield* pocketAmong(job, onGrid);
  return pocket && failureBecause('The only way through lies between the lines of the grid. Try a finer grid step.');
}
