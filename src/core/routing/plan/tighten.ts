import { directionBetween, distance, dot, EPSILON, isSamePoint, pointAlong, type Vec3 } from '../../geometry/vector';
import { headingAlong } from '../search/headings';
import type { Task } from '../task';
import { costOf, keepsTheRules, type Job } from './job';
import { portThrough } from './ports';

/** How many segments apart two parallel ones may be and still trade length. */
const FURTHEST_TRADE = 32;

/** Where there is no grid, slack is taken up in steps of this length. */
const FINEST_STEP_IN = 1 / 16;

/** Drops the corners that no longer turn. */
function withoutIdleCorners(corners: readonly Vec3[]): Vec3[] {
  const distinct = corners.filter((corner, index) => index === 0 || !isSamePoint(corner, corners[index - 1]));
  return distinct.filter(
    (corner, index) =>
      index === 0 ||
      index === distinct.length - 1 ||
      !isSamePoint(directionBetween(distinct[index - 1], corner), directionBetween(corner, distinct[index + 1])),
  );
}

/** The route with one segment shortened and a parallel one making up for it, or null if that breaks a rule. */
function traded(job: Job, corners: readonly Vec3[], shortened: number, other: number, length: number): Vec3[] | null {
  const direction = directionBetween(corners[shortened], corners[shortened + 1]);
  const first = Math.min(shortened, other) + 1;
  const moved = [...corners];
  for (let index = first; index <= Math.max(shortened, other); index++) {
    moved[index] = pointAlong(corners[index], direction, shortened < other ? -length : length);
    if (index === first) continue;
    // Most trades run into something, which one cast shows far sooner than the whole check.
    const heading = headingAlong(directionBetween(moved[index - 1], moved[index]));
    const { reach } = portThrough(job, moved[index - 1], heading, 0).ray;
    if (reach * heading.length < distance(moved[index - 1], moved[index])) return null;
  }
  const route = withoutIdleCorners(moved);
  return keepsTheRules(job, route) ? route : null;
}

/** Shortens two opposite segments as far as the obstacles and fittings allow. */
function pulledIn(job: Job, corners: readonly Vec3[], first: number, second: number): Vec3[] | null {
  const step = job.kit.step || FINEST_STEP_IN;
  let route = traded(job, corners, first, second, step);
  let fits = 1;
  let fails = Math.ceil(distance(corners[first], corners[first + 1]) / step);
  while (route && fails - fits > 1) {
    const steps = (fits + fails) >> 1;
    const shorter = traded(job, corners, first, second, steps * step);
    if (shorter) [route, fits] = [shorter, steps];
    else fails = steps;
  }
  return route;
}

/** Trades length between parallel segments, however far apart, to be rid of one of them or to shorten both. */
export function* tighten(job: Job, route: Vec3[]): Task<Vec3[]> {
  let corners = route;
  for (let first = 0; first < corners.length - 3 && !job.budget.isSpent; first++) {
    for (let second = first + 2; second < Math.min(corners.length - 1, first + FURTHEST_TRADE); second++) {
      const direction = directionBetween(corners[first], corners[first + 1]);
      const cosine = dot(direction, directionBetween(corners[second], corners[second + 1]));
      if (Math.abs(cosine) < 1 - EPSILON) continue;
      const tighter =
        traded(job, corners, first, second, distance(corners[first], corners[first + 1])) ??
        traded(job, corners, second, first, distance(corners[second], corners[second + 1])) ??
        (cosine < 0 && headingAlong(direction).length === 1 ? pulledIn(job, corners, first, second) : null);
      if (tighter && costOf(job, tighter) < costOf(job, corners)) corners = tighter;
    }
    yield job.budget.spend(0);
  }
  return corners;
}
