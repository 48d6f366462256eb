import { stepAcross } from './grid';
import { reverse, volume } from './headings';
import { landings } from './land';
import { cornersTo, firstTurn, pointOn, positionAlong, turnOff, type Ray } from './ray';
import type { Search } from './search';

/** Aiming leaves the route within a few shortest runs of the goal's line. Finishing may move a segment this many. */
const MOST_CHANGE = 2.5;

/** Tries to reach the goal exactly, with one more elbow off the ray. */
export function finish(search: Search, ray: Ray): void {
  const { kit, goal } = search;
  const arrival = reverse(goal.heading);
  const mostChange = MOST_CHANGE * kit.shortestRuns[0];
  const offPlane = volume(ray.heading, arrival, goal.x - ray.x, goal.y - ray.y, goal.z - ray.z);
  if (Math.abs(offPlane) > 3 * mostChange) return;
  const turn = kit.turns[ray.heading.index].find(({ heading }) => heading === arrival);
  if (!turn) return;

  const step = stepAcross(goal.x - ray.x, goal.y - ray.y, goal.z - ray.z, kit.step);
  const leastRun = firstTurn(goal, turn.takeoff, step);
  const bound = search.best.cost - leastRun * arrival.length;
  const landing = { target: pointOn(goal, leastRun), step, mostChange, bound };
  for (const last of landings(turnOff(ray, firstTurn(ray, turn.takeoff, kit.step), turn), landing)) {
    const length = (positionAlong(goal, arrival) - positionAlong(last, arrival)) / arrival.length;
    if (last.cost + length >= search.best.cost || !search.lay(last, ray.promise)) continue;
    if (length > goal.reach * arrival.length) search.awaitDodge(last, ray.promise);
    else search.offer([...cornersTo(last), pointOn(goal, 0)], last.cost + length);
  }
}
