import { HEADINGS, type Heading } from './headings';
import type { Kit } from './kit';

/** The headings X, Y, Z, XY, XZ and YZ, which lead toward a goal in the positive octant. */
const FORWARD_HEADINGS = 6;

/** The least pipe that a run of 1 wastes on the way to such a goal. */
function wasteOf({ vector, length }: Heading, has45s: boolean): number {
  const costToUndo = has45s ? Math.SQRT2 - 1 : 1;
  const waste = vector.reduce((sum, move) => sum - move * (move < 0 ? costToUndo : 1), length);
  return Math.max(0, waste);
}

/** What the elbows cost that lead from one heading to another, by way of a set of forward headings in any order. */
export class Tours {
  /** From one heading to another, by at least one elbow. */
  readonly direct: number[][];
  private readonly known = new Array<Float64Array | undefined>(HEADINGS.length).fill(undefined);

  constructor({ turns, shortestRuns, has45s }: Pick<Kit, 'turns' | 'shortestRuns' | 'has45s'>) {
    this.direct = Array.from(turns, (options) => {
      const row = new Array<number>(HEADINGS.length).fill(Infinity);
      for (const { heading, cost } of options) row[heading.index] = cost;
      return row;
    });
    for (const via of HEADINGS) {
      const onward = this.direct[via.index];
      const waste = shortestRuns[via.index] * wasteOf(via, has45s);
      for (const row of this.direct) {
        const toVia = row[via.index] + waste;
        if (toVia === Infinity) continue;
        for (let to = 0; to < row.length; to++) if (toVia + onward[to] < row[to]) row[to] = toVia + onward[to];
      }
    }
  }

  /** `visits` has a bit for each heading to be visited. */
  cost(from: number, visits: number, to: number): number {
    const known = (this.known[to] ??= new Float64Array(HEADINGS.length << FORWARD_HEADINGS));
    return (known[(from << FORWARD_HEADINGS) + visits] ||= this.cheapest(from, visits, to));
  }

  private cheapest(from: number, visits: number, to: number): number {
    let least = visits === 0 ? this.direct[from][to] : Infinity;
    for (let next = 0; next < FORWARD_HEADINGS; next++) {
      const bit = 1 << next;
      if (visits & bit) least = Math.min(least, this.direct[from][next] + this.cost(next, visits ^ bit, to));
    }
    return least;
  }
}
