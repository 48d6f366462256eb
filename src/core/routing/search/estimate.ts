import { SLACK } from './grid';
import { HEADINGS, reverse, type Heading } from './headings';
import type { Kit } from './kit';
import { shortestRun, type Ray } from './ray';
import { T } from './tune';

const [X, Y, Z, XY, XZ, YZ] = [0, 1, 2, 3, 4, 5];
// prettier-ignore
export const SPLITS = [X,Y,Z, X,XY,Z, X,XZ,Y, X,Y,YZ, X,XY,YZ, X,XY,XZ, Y,XY,XZ, Z,XY,XZ, YZ,XY,XZ];
const ORDERS = [
  [0, 1, 2],
  [0, 2, 1],
  [1, 0, 2],
  [1, 2, 0],
  [2, 0, 1],
  [2, 1, 0],
];
const byCode: number[] = [];
for (const h of HEADINGS) byCode[13 + h.x * 9 + h.y * 3 + h.z] = h.index;
const VIEWS = ORDERS.flatMap((order) =>
  [0, 1, 2, 3, 4, 5, 6, 7].map((flips) =>
    HEADINGS.map(({ vector }) => {
      const [x, y, z] = order.map((axis) => (flips & (1 << axis) ? -vector[axis] : vector[axis]));
      return byCode[13 + x * 9 + y * 3 + z];
    }),
  ),
);

export class Estimator {
  readonly runs = new Float64Array(27);
  readonly splitCount: number;
  view = VIEWS[0];
  private readonly kit: Kit;
  private readonly tours: Float64Array[];
  private readonly arrival: Heading;
  private readonly x: number;
  private readonly y: number;
  private readonly z: number;
  private readonly tail: number;
  private readonly room: number;
  private readonly shortCost: number;

  constructor(kit: Kit, goal: Ray) {
    this.kit = kit;
    this.tours = (kit as { tours?: Float64Array[] }).tours ??= new Array(18);
    this.splitCount = kit.has45s ? 27 : 3;
    this.arrival = reverse(goal.heading);
    const run = shortestRun(goal, kit.leastTakeoff, kit.step);
    this.x = goal.x + run * goal.heading.x;
    this.y = goal.y + run * goal.heading.y;
    this.z = goal.z + run * goal.heading.z;
    this.tail = run * goal.heading.length;
    this.room = goal.reach - run;
    this.shortCost = T.short * kit.leastTurnCost;
  }

  /** Cost from `run` along the ray. */
  from(px: number, py: number, pz: number, heading: Heading): number {
    T.h++;
    let a = this.x - px;
    let b = this.y - py;
    let c = this.z - pz;
    let view = 0;
    if (a < -SLACK) {
      a = -a;
      view = 1;
    }
    if (b < -SLACK) {
      b = -b;
      view += 2;
    }
    if (c < -SLACK) {
      c = -c;
      view += 4;
    }
    const { runs } = this;
    if (this.splitCount > 3) {
      const x = a,
        y = b,
        z = c;
      if (x >= y) {
        if (y >= z) {
        } else if (x >= z) {
          view += 8;
          b = z;
          c = y;
        } else {
          view += 32;
          a = z;
          b = x;
          c = y;
        }
      } else if (x >= z) {
        view += 16;
        a = y;
        b = x;
      } else if (y >= z) {
        view += 24;
        a = y;
        b = z;
        c = x;
      } else {
        view += 40;
        a = z;
        c = x;
      }
      const e = b + c - a;
      runs[3] = a - b;
      runs[4] = b;
      runs[5] = c;
      runs[6] = a - c;
      runs[7] = c;
      runs[8] = b;
      runs[9] = a;
      runs[10] = b - c;
      runs[11] = c;
      runs[12] = a - b + c;
      runs[13] = b - c;
      runs[14] = c;
      runs[15] = -e;
      runs[16] = b;
      runs[17] = c;
      runs[18] = e;
      runs[19] = a - c;
      runs[20] = c;
      runs[21] = e;
      runs[22] = b;
      runs[23] = a - b;
      runs[24] = e / 2;
      runs[25] = b - e / 2;
      runs[26] = c - e / 2;
    }
    runs[0] = a;
    runs[1] = b;
    runs[2] = c;
    this.view = VIEWS[view];
    let least = Infinity;
    for (let split = 0; split < this.splitCount; split += 3) {
      if (runs[split] < -SLACK) continue;
      const cost = this.price(split, heading, 0);
      if (cost < least) least = cost;
    }
    return least;
  }

  price(split: number, heading: Heading, laid: number): number {
    const { runs, view } = this;
    const own = view[heading.index];
    const arrival = view[this.arrival.index];
    let cost = this.tail;
    let visits = 0;
    for (let part = split; part < split + 3; part++) {
      const run = runs[part];
      if (run <= SLACK) continue;
      const along = SPLITS[part];
      cost += along < 3 ? run : run * Math.SQRT2;
      if (along === own || laid & (1 << along) || (along === arrival && run <= this.room)) continue;
      visits |= 1 << along;
      if (run < this.kit.shortestRuns[along] - SLACK) cost += this.shortCost;
    }
    return cost + this.tour(own, visits, arrival);
  }

  private tour(from: number, visits: number, arrival: number): number {
    const known = (this.tours[arrival] ??= new Float64Array(18 * 64));
    return known[from * 64 + visits] || (known[from * 64 + visits] = this.cheapestTour(from, visits, arrival));
  }

  private cheapestTour(from: number, visits: number, arrival: number): number {
    const costs = this.kit.turningCosts[from];
    if (visits === 0) return costs[arrival];
    let least = Infinity;
    for (let next = 0; next < 6; next++) {
      if (visits & (1 << next)) least = Math.min(least, costs[next] + this.tour(next, visits ^ (1 << next), arrival));
    }
    return least;
  }
}
