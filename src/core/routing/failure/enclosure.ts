import { boxAround, type Box } from '../../geometry/box';
import { AXES, vectorFrom, type Vec3 } from '../../geometry/vector';
import type { Failure } from '../../model/route';
import { ROOM_SIDES } from '../../model/site';
import type { Job } from '../plan/job';
import { blockerName, type Blocker } from '../rules/keepOuts';
import { passagesThrough } from '../rules/passages';
import type { Scene, SceneObstacle } from '../scene';
import { stepsDown, stepsUp } from '../search/grid';
import type { Task } from '../task';
import { failureBecause } from './failure';
import { pocketAmong, type Pocket } from './pockets';

/** How many of the obstacles around a pocket are tested for being the one that seals it. */
const SUSPECTS = 4;

function boxesOf({ field }: Job, without?: Blocker): Box[] {
  return field.keepOuts.filter(({ blocker }) => blocker !== without).map(({ box }) => box);
}

function hasClosedOpening(scene: Scene, obstacle: SceneObstacle): boolean {
  return passagesThrough(scene, obstacle).some(({ fit }) => fit === 'CLOSED');
}

/** The obstacles around a pocket: any with an opening too small for the pipe, then the largest. */
function suspectsAround({ scene, field }: Job, { cells }: Pocket): SceneObstacle[] {
  const { min, max } = boxAround(cells.flatMap((cell) => [cell.min, cell.max]));
  const suspects = field.keepOuts.flatMap(({ box, blocker }) => {
    const [x, y, z] = AXES.map((axis) => Math.min(box.max[axis], max[axis]) - Math.max(box.min[axis], min[axis]));
    if (typeof blocker === 'string' || Math.min(x, y, z) < 0) return [];
    return [{ blocker, area: hasClosedOpening(scene, blocker) ? Number.MAX_VALUE : Math.max(x * y, y * z, z * x) }];
  });
  return [...new Set(suspects.sort((a, b) => b.area - a.area).map(({ blocker }) => blocker))].slice(0, SUSPECTS);
}

/** The first of the blockers without which there would be a way through. */
function* firstThatSeals<T extends Blocker>(job: Job, blockers: readonly T[]): Task<T | undefined> {
  for (const blocker of blockers) {
    const others = boxesOf(job, blocker);
    if (others.length === job.field.keepOuts.length) continue;
    if (!(yield* pocketAmong(job, others)) && !job.budget.isSpent) return blocker;
  }
  return undefined;
}

/** An end or a pass-through point that no way leads to. */
export function* enclosure(job: Job): Task<Failure | null> {
  const pocket = yield* pocketAmong(job, boxesOf(job));
  if (!pocket) return null;
  const suspects = suspectsAround(job, pocket);
  const sealing = yield* firstThatSeals(job, suspects);
  if (sealing && hasClosedOpening(job.scene, sealing)) {
    return failureBecause(`The opening in ${blockerName(sealing)} is smaller than the pipe.`, sealing);
  }
  const blockers = [sealing ?? suspects[0], yield* firstThatSeals(job, ROOM_SIDES)].flatMap((blocker) => blocker ?? []);
  return failureBecause(
    `${pocket.name} is closed off by ${blockers.map(blockerName).join(' and ') || 'the room'}.`,
    ...blockers,
  );
}

/** A route that must never rise, and has something to climb over on every way. */
export function* uphillEnclosure(job: Job): Task<Failure | null> {
  const pocket = job.scene.neverRise ? yield* pocketAmong(job, boxesOf(job), true) : null;
  return pocket && failureBecause('Every way past the obstacles climbs, and the route is set never to rise.');
}

/** A way through that no line of the grid fits into. */
export function* gridEnclosure(job: Job): Task<Failure | null> {
  const { step } = job.kit;
  if (step === 0 || job.narrowPassages.size > 0) return null;
  const origin = job.scene.start.point;
  const rounded = (corner: Vec3, round: typeof stepsUp): Vec3 =>
    vectorFrom((axis) => origin[axis] + round(corner[axis] - origin[axis], step));
  const onGrid = boxesOf(job).map(({ min, max }) => ({ min: rounded(min, stepsDown), max: rounded(max, stepsUp) }));
  const pocket = yield* pocketAmong(job, onGrid);
  return pocket && failureBecause('The only way through lies between the lines of the grid. Try a finer grid step.');
}
