import { EPSILON } from '../../geometry/vector';
import type { Failure } from '../../model/route';
import type { Job } from '../plan/job';
import { endNormals } from '../rules/ends';
import { leadAt } from '../rules/fittings';
import { failureBecause } from './failure';

function whatForcesAClimb({ scene, kit }: Job): string | null {
  const { start, end, passThrough } = scene;
  const heights = [start.point, ...passThrough, end.point].map((point) => point[2]);
  const names = ['Start', ...passThrough.map((_, index) => `pass-through point ${index + 1}`), 'End'];
  const higher = heights.findIndex((height, index) => height > heights[index - 1] + EPSILON);
  if (higher > 0) return `${names[higher].replace('pass', 'Pass')} is higher than ${names[higher - 1]}`;
  if (start.face === '+Z') return 'Start faces up';
  if (endNormals(scene).every((normal) => normal[2] < 0)) return 'End faces down';

  const fall = start.point[2] - end.point[2];
  const outOfStart = start.face === '-Z' ? leadAt(scene, start) + kit.leastTakeoff : 0;
  const intoEnd = endNormals(scene).every((normal) => normal[2] !== 0) ? leadAt(scene, end) + kit.leastTakeoff : 0;
  const smallestDrop = Math.min(...kit.turns[0].map(({ heading }) => kit.shortestRuns[heading.index]));
  const leastFall = outOfStart + intoEnd || (fall > EPSILON ? smallestDrop : 0);
  return fall < leastFall - EPSILON ? 'End is not far enough below Start for the elbows to fit' : null;
}

/** Why a route that must never rise would have to, if that is plain from its ends and points. */
export function forcedRise(job: Job): Failure | null {
  const cause = job.scene.neverRise && whatForcesAClimb(job);
  return cause ? failureBecause(`${cause}, and the route is set never to rise.`) : null;
}
