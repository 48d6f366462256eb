import { boxAround } from '../../geometry/box';
import { AXES, vectorFrom, type Vec3 } from '../../geometry/vector';
import type { Failure } from '../../model/route';
import { ROOM_SIDES } from '../../model/site';
import type { Job } from '../plan/job';
import { blockerName, type Blocker, type KeepOut } from '../rules/keepOuts';
import { passagesThrough } from '../rules/passages';
import type { Scene, SceneObstacle } from '../scene';
import { stepsDown, stepsUp } from '../search/grid';
import { FEW_WALLS, wallsAmong } from '../space/walls';
import type { Task } from '../task';
import { failureBecause } from './failure';
import { pocketAmong, type Pocket } from './pockets';

/** How many of the obstacles around a pocket are tested for being the one that seals it. */
const SUSPECTS = 4;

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

/** The first of the blockers without which there would be a way through these keep-outs. */
function* firstThatSeals<T extends Blocker>(
  job: Job,
  keepOuts: readonly KeepOut[],
  blockers: readonly T[],
): Task<T | undefined> {
  for (const blocker of blockers) {
    const others = keepOuts.filter((keepOut) => keepOut.blocker !== blocker);
    if (others.length < keepOuts.length && !(yield* pocketAmong(job, others)) && !job.budget.isSpent) return blocker;
  }
  return undefined;
}

function* enclosureBy(job: Job, keepOuts: readonly KeepOut[]): Task<Failure | null> {
  const pocket = yield* pocketAmong(job, keepOuts);
  if (!pocket) return null;
  const suspects = suspectsAround(job, pocket);
  const sealing = yield* firstThatSeals(job, keepOuts, suspects);
  if (sealing && hasClosedOpening(job.scene, sealing)) {
    return failureBecause(`The opening in ${blockerName(sealing)} is smaller than the pipe.`, sealing);
  }
  const blockers = [sealing ?? suspects[0], yield* firstThatSeals(job, keepOuts, ROOM_SIDES)].flatMap(
    (blocker) => blocker ?? [],
  );
  return failureBecause(
    `${pocket.name} is closed off by ${blockers.map(blockerName).join(' and ') || 'the room'}.`,
    ...blockers,
  );
}

/** An end or a pass-through point that no way leads to. The largest walls usually show it, and far sooner. */
export function* enclosure(job: Job): Task<Failure | null> {
  const { keepOuts } = job.field;
  return (yield* enclosureBy(job, wallsAmong(keepOuts, FEW_WALLS))) ?? (yield* enclosureBy(job, keepOuts));
}

/** A route that must never rise, and has something to climb over on every way. */
export function* uphillEnclosure(job: Job): Task<Failure | null> {
  const pocket = job.scene.neverRise ? yield* pocketAmong(job, job.field.keepOuts, true) : null;
  return pocket && failureBecause('Every way past the obstacles climbs, and the route is set never to rise.');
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
