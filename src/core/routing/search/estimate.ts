import { SLACK } from './grid';
import { reverse, type Heading } from './headings';
import type { Kit } from './kit';
import { firstTurn, type Ray } from './ray';
import { Splits, type Split } from './splits';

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

  /** From a point at which pipe on this heading is free to turn. Anything from `limit` up is given as Infinity. */
  from(x: number, y: number, z: number, heading: Heading, limit: number = Infinity): number {
    this.measureFrom(x, y, z);
    const { all, view } = this.splits;
    const own = view[heading.index];
    const unavoidable = this.unavoidable(own);
    let least = limit;
    for (let index = 0; index < all.length; index++) {
      if (all[index].length + unavoidable >= least) continue;
      const cost = this.bySplit(all[index], own, 0);
      if (cost < least) least = cost;
    }
    return least < limit ? least : Infinity;
  }

  /** What every split of the last gap costs beyond its length, from the heading `own` in its view. */
  unavoidable(own: number): number {
    return this.lastLength + this.kit.tours.direct[own][this.splits.view[this.arrival]];
  }

  /** The cost of one split of the last gap. `laid` has a bit for each heading that an earlier segment takes on. */
  bySplit(split: Split, own: number, laid: number): number {
    const { tours, shortestRuns } = this.kit;
    const arrival = this.splits.view[this.arrival];
    let visits = split.used & ~(laid | (1 << own));
    if (visits & (1 << arrival) && split.runAlong(arrival) <= this.lastRoom) visits ^= 1 << arrival;
    let cost = this.lastLength + split.length + tours.cost(own, visits, arrival);
    if (visits & (1 << split.a) && split.runA < shortestRuns[split.a] - SLACK) cost += this.shortRunCost;
    if (visits & (1 << split.b) && split.runB < shortestRuns[split.b] - SLACK) cost += this.shortRunCost;
    if (visits & (1 << split.c) && split.runC < shortestRuns[split.c] - SLACK) cost += this.shortRunCost;
    return cost;
  }
}
