import { FACE_NORMALS } from '../../geometry/face';
import { openingShaft } from '../../geometry/openings';
import { segmentsWithin } from '../../geometry/segment';
import { distance, isSamePoint, pointAlong, type Vec3 } from '../../geometry/vector';
import { ROLE_LABELS } from '../../model/labels';
import { ROLES, type Failure, type Role } from '../../model/route';
import type { Job } from '../plan/job';
import { pipeBefore, portsAt, type Port } from '../plan/ports';
import { blockerName, isInside, mayBeCrossedAt, type Blocker } from '../rules/keepOuts';
import { passageThrough } from '../rules/passages';
import type { Scene, SceneEnd } from '../scene';
import { firstTurn, pointOn, shortestRun, type Ray } from '../search/ray';
import { failureBecause } from './failure';

function whereItIs(scene: Scene, point: Vec3, blocker: Blocker): string {
  const name = blockerName(blocker);
  if (typeof blocker === 'string') return `beyond ${name}`;
  const opening = blocker.openings.find((candidate) => isInside(point, openingShaft(candidate)));
  if (!opening) return `${isInside(point, blocker.box) ? 'inside' : 'too close to'} ${name}`;
  return passageThrough(scene, blocker, opening).fit === 'CLOSED'
    ? `at an opening in ${name} that is smaller than the pipe`
    : `too far off the center of the opening in ${name}`;
}

/** What holds the point, leaving aside what the segment out of one of these ends may cross. */
function holderOf({ field }: Job, point: Vec3, roles: readonly Role[]): Blocker | undefined {
  const holders = field.keepOuts
    .filter((keepOut) => isInside(point, keepOut.box) && !roles.some((role) => mayBeCrossedAt(role, keepOut)))
    .map(({ blocker }) => blocker);
  return holders.find((blocker) => typeof blocker !== 'string' && isInside(point, blocker.box)) ?? holders[0];
}

function liesAheadOf({ point: from, face }: SceneEnd, point: Vec3): boolean {
  return isSamePoint(pointAlong(from, FACE_NORMALS[face], distance(from, point)), point);
}

/** An end or a pass-through point that lies where no pipe may go. */
export function buriedPoint(job: Job): Failure | null {
  const { scene } = job;
  for (const role of ROLES) {
    const { point } = scene[role];
    const holder = holderOf(job, point, [role]);
    if (holder) return failureBecause(`${ROLE_LABELS[role]} is ${whereItIs(scene, point, holder)}.`, holder);
  }
  for (const [index, point] of scene.passThrough.entries()) {
    const inLine = ROLES.filter((role) => liesAheadOf(scene[role], point));
    const holder = holderOf(job, point, inLine);
    if (!holder) continue;
    const place = whereItIs(scene, point, holder);
    const advice = place.startsWith('inside') ? ' Cut an opening there, or move the point.' : '';
    return failureBecause(`Pass-through point ${index + 1} is ${place}.${advice}`, holder);
  }
  return null;
}

function blockage(job: Job, role: Role, ray: Ray, blocker: Blocker): Failure {
  const { leastTakeoff, step } = job.kit;
  const subject = `${ROLE_LABELS[role]} faces ${blockerName(blocker)}`;
  if (firstTurn(ray, leastTakeoff, 0) <= ray.reach) {
    return failureBecause(`${subject}, with no room for an elbow on the grid. Try a finer grid step.`, blocker);
  }
  const nearest = shortestRun(ray, leastTakeoff, step);
  const crossed = nearest <= ray.reach ? holderOf(job, pointOn(ray, nearest), []) : undefined;
  if (crossed)
    return failureBecause(
      `${subject}, and cannot turn until it is clear of ${blockerName(crossed)}.`,
      blocker,
      crossed,
    );
  const needs = job.scene[role].straightIn > 0 ? 'its straight pipe and an elbow' : 'an elbow';
  return failureBecause(`${subject}, with no room for ${needs}.`, blocker);
}

/** An end with something so close in front of it that no elbow fits. */
export function blockedEnd(job: Job): Failure | null {
  for (const role of ROLES) {
    const rays = portsAt(job, role).map(({ ray }) => ray);
    const isBlocked = rays.every((ray) => firstTurn(ray, job.kit.leastTakeoff, job.kit.step) > ray.reach);
    if (isBlocked && rays[0].stop) return blockage(job, role, rays[0], rays[0].stop.blocker);
  }
  return null;
}

/** Ends whose own pipes touch. One elbow might still join them, so this counts only once a search has failed. */
export function crowdedEnds(job: Job): Failure | null {
  const touches = (a: Port, b: Port): boolean =>
    [pipeBefore(job, b), ...b.pipeBehind].some((pipe) =>
      segmentsWithin(pipeBefore(job, a), pipe, job.scene.pipe.outsideDiaIn),
    );
  const [start] = portsAt(job, 'start');
  const isCrowded = portsAt(job, 'end').every((end) => touches(start, end) || touches(end, start));
  return isCrowded ? failureBecause("The pipes at Start and End are in each other's way.") : null;
}
