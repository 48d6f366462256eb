import { mixed } from './coverage';
import type { Ray } from './ray';

/** Each node spent in a block makes it count as this share of its width further from the goal. */
const SETBACK_PER_VISIT = 0.4;

/** A ray is set back again once its block has had twice the visits that it was last charged for, and this many more. */
const FREE_VISITS = 8;

/**
 * Counts the nodes spent in each block of space. Before an obstacle that the estimate knows nothing of, there are
 * thousands of ways to wriggle that all look better than the way around. Setting them back makes the search move on.
 */
export class Crowding {
  private readonly visits = new Map<number, number>();
  private readonly root: Ray;
  private readonly blockWidth: number;

  constructor(root: Ray, blockWidth: number) {
    this.root = root;
    this.blockWidth = blockWidth;
  }

  /** How much further from the goal the ray must now count. Where that is 0, its visit is booked. */
  visit(ray: Ray): number {
    const { root, blockWidth } = this;
    const { heading } = ray;
    const run = ray.stage === 'STOPPED' && ray.reach > 0 ? ray.reach : ray.earliestTurn;
    let block = mixed(0, (ray.x + run * heading.x - root.x) / blockWidth);
    block = mixed(block, (ray.y + run * heading.y - root.y) / blockWidth);
    block = mixed(block, (ray.z + run * heading.z - root.z) / blockWidth);
    const visits = this.visits.get(block) ?? 0;
    const charged = ray.visitsCharged;
    if (visits <= 2 * charged + FREE_VISITS) {
      this.visits.set(block, visits + 1);
      return 0;
    }
    ray.visitsCharged = visits;
    return (visits - charged) * SETBACK_PER_VISIT * blockWidth;
  }
}
