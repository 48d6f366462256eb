import { SLACK } from './grid';
import { reverse, type Heading } from './headings';
import type { Kit } from './kit';
import { firstTurn, type Ray } from './ray';
import { SPLIT_HEADINGS, Splits } from './splits';

const SPLIT_LENGTHS = SPLIT_HEADINGS.map((index) => (index < 3 ? 1 : Math.SQRT2));

/** A run too short for two elbows often needs a detour of its own. It is charged this share of an elbow. */
const SHORT_RUN_ELBOWS = 0.3;

/** Estimates the cost to the goal through empty space, elbows included. */
export class Estimator {
  /** Holds the gap of the last estimate. */
  readonly splits: Splits;
  private readonly kit: Kit;
  private readonly arrival: number;
  /** The nearest place to the goal at which the last elbow can stand. */
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly lastLength: number;
  /** How much longer than that the last segment can be. */
  private readonly lastRoom: number;
  private readonly shortRunCost: number;

  /** `goal` points out of the goal, back along the route. */
  constructor(kit: Kit, goal: Ray) {
    const { heading } = goal;
    const run = firstTurn(goal, kit.leastTakeoff, kit.step);
    this.splits = new Splits(kit.has45s);
    this.kit = kit;
    this.arrival = reverse(heading).index;
    this.x = goal.x + run * heading.x;
    this.y = goal.y + run * heading.y;
    this.z = goal.z + run * heading.z;
    this.lastLength = run * heading.length;
    this.lastRoom = goal.reach - run;
    this.shortRunCost = SHORT_RUN_ELBOWS * kit.leastTurnCost;
  }

  measureFrom(x: number, y: number, z: number): void {
    this.splits.measure(this.x - x, this.y - y, this.z - z);
  }

  /** From a point at which pipe on this heading is free to turn. */
  from(x: number, y: number, z: number, heading: Heading): number {
    const { splits } = this;
    this.measureFrom(x, y, z);
    let least = Infinity;
    for (let split = splits.first; split < SPLIT_HEADINGS.length; split += 3) {
      if (splits.runs[split] < -SLACK) continue;
      const cost = this.bySplit(split, heading, 0, least);
      if (cost < least) least = cost;
    }
    return least;
  }

  /**
   * The cost of one split of the last gap, or Infinity if its pipe alone passes `limit`.
   * `laid` has a bit for each of its headings that an earlier segment takes on.
   */
  bySplit(split: number, heading: Heading, laid: number, limit: number): number {
    const { runs, view } = this.splits;
    let cost = this.lastLength;
    for (let part = split; part < split + 3; part++) cost += runs[part] * SPLIT_LENGTHS[part];
    const { tours, shortestRuns } = this.kit;
    const own = view[heading.index];
    const arrival = view[this.arrival];
    if (cost + tours.direct[own][arrival] >= limit) return Infinity;

    let visits = 0;
    for (let part = split; part < split + 3; part++) {
      const run = runs[part];
      const along = SPLIT_HEADINGS[part];
      if (run <= SLACK || along === own || laid & (1 << along) || (along === arrival && run <= this.lastRoom)) continue;
      visits |= 1 << along;
      if (run < shortestRuns[along] - SLACK) cost += this.shortRunCost;
    }
    return cost + tours.cost(own, visits, arrival);
  }
}
