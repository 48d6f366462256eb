import { directionBetween, distance, type Vec3 } from '../../geometry/vector';
import { SPARE_IN, takeoffsAt } from '../rules/fittings';
import { Best } from '../search/best';
import { headingAlong } from '../search/headings';
import { greedyManner } from '../search/manner';
import { TwoWaySearch } from '../search/twoWay';
import type { Task } from '../task';
import { costOf, keepsTheRules, type Job } from './job';
import type { Effort } from './leg';
import { portsAt, portThrough, type Port } from './ports';
import { tighten } from './tighten';

/** How many segments each pass replaces at a time. */
const PASSES = [6, 4, 6];
const BRIEF: Effort = { greed: 0.2, laneWidth: 12, blockWidth: 24, nodes: 64 };

/** The port at one corner of a route that leads toward the corner next to it. */
function portAtCorner(job: Job, corners: readonly Vec3[], index: number, toward: number): Port {
  const heading = headingAlong(directionBetween(corners[index], corners[toward]));
  const ends = index === 0 ? portsAt(job, 'start') : index === corners.length - 1 ? portsAt(job, 'end') : [];
  const end = ends.find(({ ray }) => ray.heading === heading);
  if (end) return end;
  const [, takeoff] = takeoffsAt(job.scene, corners.slice(index - 1, index + 2));
  return portThrough(job, corners[index], heading, takeoff + SPARE_IN);
}

/** Searches again between each corner and one a few further on, and keeps whatever is cheaper. */
export function* polish(job: Job, route: Vec3[]): Task<Vec3[]> {
  let corners = yield* tighten(job, route);
  const tried = new Set<string>();
  for (const segments of PASSES) {
    for (let first = 0; first < corners.length - 3 && !job.budget.isSpent; first++) {
      const last = Math.min(corners.length - 1, first + segments);
      const stretch = corners.slice(first, last + 1);
      const key = [corners[first], corners[last]].join();
      if (stretch.length === corners.length || tried.has(key)) continue;
      tried.add(key);

      const spliced = (middle: Vec3[]): Vec3[] => [...corners.slice(0, first), ...middle, ...corners.slice(last + 1)];
      const best = new Best(costOf(job, stretch), (middle) => keepsTheRules(job, spliced(middle)));
      const from = portAtCorner(job, corners, first, first + 1);
      const to = portAtCorner(job, corners, last, last - 1);
      const manner = greedyManner(BRIEF, distance(corners[first], corners[last]));
      const search = new TwoWaySearch(job, { from, to, best }, manner);
      yield* search.run(BRIEF.nodes, () => search.isEitherExhausted);
      if (best.corners) corners = spliced(best.corners);
    }
  }
  return corners === route ? corners : yield* tighten(job, corners);
}
