import type { TwoWaySearch } from '../search/twoWay';
import type { Task } from '../task';
import type { Job } from './job';

const SPELLS = 3;
const GREED_FACTOR = 0.7;

/** A better route is likelier where this one is far over the estimate, was hard to find, or lies among many boxes. */
const NODES = { perExcess: 1_000, mostForExcess: 450, perNodeToFind: 0.4, perBox: 0.3, most: 4_000 };

/**
 * Goes on with a search that has a route, for a few spells, each less greedy than the last.
 * `excess` is what the route costs beyond the estimate, as a share of the leg's length.
 */
export function* cool({ field }: Job, search: TwoWaySearch, excess: number): Task<void> {
  const nodes =
    Math.min(NODES.perExcess * excess, NODES.mostForExcess) +
    NODES.perNodeToFind * search.nodes +
    NODES.perBox * field.keepOuts.length;
  for (let spell = 0; spell < SPELLS && !search.isExhausted; spell++) {
    search.scaleGreed(GREED_FACTOR);
    yield* search.run(Math.min(nodes, NODES.most));
  }
}
