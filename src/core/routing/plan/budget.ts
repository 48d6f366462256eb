import type { Clock } from '../task';

export interface Limits {
  readonly nodes: number;
  readonly ms: number;
}

/** What is left of one solve's limits. */
export class Budget {
  nodesLeft: number;
  isSpent = false;
  private readonly limits: Limits;
  private readonly clock: Clock;
  private readonly began: number;

  constructor(limits: Limits, clock: Clock) {
    this.nodesLeft = limits.nodes;
    this.limits = limits;
    this.clock = clock;
    this.began = clock();
  }

  /** Books the nodes and the time that has passed, and returns the share of the budget that is gone. */
  spend(nodes: number): number {
    this.nodesLeft -= nodes;
    const elapsed = this.clock() - this.began;
    this.isSpent = this.nodesLeft <= 0 || elapsed >= this.limits.ms;
    return this.isSpent ? 1 : Math.max(1 - this.nodesLeft / this.limits.nodes, elapsed / this.limits.ms);
  }
}
