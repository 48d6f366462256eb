import type { Job } from '../plan/job';
import type { Port } from '../plan/ports';
import type { Guide } from '../space/guide';
import type { Task } from '../task';
import type { Best } from './best';
import type { Manner } from './manner';
import { Search } from './search';

const NODES_PER_STEP = 16;

/** A stretch of route to be found. */
export interface Leg {
  readonly from: Port;
  readonly to: Port;
  readonly best: Best;
}

/** A search from each port of a leg, run by turns. A tight spot is far easier to leave than to enter. */
export class TwoWaySearch {
  nodes = 0;
  readonly forward: Search;
  readonly backward: Search;
  private readonly job: Job;

  constructor(job: Job, { from, to, best }: Leg, manner: Manner, guides: readonly (Guide | null)[] = [null, null]) {
    this.job = job;
    this.forward = new Search(job, { from, to, isBackward: false, guide: guides[0] }, manner, best);
    this.backward = new Search(job, { from: to, to: from, isBackward: true, guide: guides[1] }, manner, best);
  }

  get isExhausted(): boolean {
    return this.forward.isExhausted && this.backward.isExhausted;
  }

  get isEitherExhausted(): boolean {
    return this.forward.isExhausted || this.backward.isExhausted;
  }

  /** Expands about `nodes` more nodes, or fewer if `isDone` says so. */
  *run(nodes: number, isDone?: () => boolean): Task<void> {
    const { forward, backward } = this;
    const { budget } = this.job;
    const until = this.nodes + nodes;
    while (this.nodes < until && !this.isExhausted && !budget.isSpent && !isDone?.()) {
      let count = forward.run(Math.min(NODES_PER_STEP, budget.nodesLeft), backward);
      count += backward.run(Math.min(NODES_PER_STEP, budget.nodesLeft - count), forward);
      this.nodes += count;
      yield budget.spend(count);
    }
  }

  scaleGreed(factor: number): void {
    this.forward.scaleGreed(factor);
    this.backward.scaleGreed(factor);
  }
}
