import { SLACK } from './grid';
import { headingAlong, HEADINGS } from './headings';

const [X, Y, Z, XY, XZ, YZ] = [0, 1, 2, 3, 4, 5];
const DIAGONAL_SAVING = 2 - Math.SQRT2;

/** One way to cross a gap: a run along each of three headings. */
export class Split {
  /** A bit for each of the three headings. */
  readonly headings: number;
  readonly a: number;
  readonly b: number;
  readonly c: number;
  runA = NaN;
  runB = NaN;
  runC = NaN;
  /** Infinity where this split cannot cross the gap. */
  length = NaN;

  constructor(a: number, b: number, c: number) {
    this.headings = (1 << a) | (1 << b) | (1 << c);
    this.a = a;
    this.b = b;
    this.c = c;
  }

  /** Only three diagonals can come out as half steps. */
  get isAllDiagonal(): boolean {
    return this.a > Z;
  }

  set(runA: number, runB: number, runC: number, squareLength: number): void {
    this.runA = runA;
    this.runB = runB;
    this.runC = runC;
    const diagonalRuns = squareLength - runA - runB - runC;
    this.length = runA < -SLACK ? Infinity : squareLength - DIAGONAL_SAVING * diagonalRuns;
  }

  /** A bit for each heading whose run is longer than this. */
  longerThan(run: number): number {
    return (
      (this.runA > run ? 1 << this.a : 0) | (this.runB > run ? 1 << this.b : 0) | (this.runC > run ? 1 << this.c : 0)
    );
  }

  runAlong(heading: number): number {
    const run = heading === this.a ? this.runA : heading === this.b ? this.runB : heading === this.c ? this.runC : 0;
    return run > SLACK ? run : 0;
  }
}

// prettier-ignore
const AXIS_ORDERS = [[0, 1, 2], [0, 2, 1], [1, 0, 2], [1, 2, 0], [2, 0, 1], [2, 1, 0]];

/** For each order of the axes and each set of mirrored ones, what every heading's index becomes. */
const VIEWS = AXIS_ORDERS.map((order) =>
  Array.from({ length: 8 }, (_, mirrored) =>
    HEADINGS.map(({ vector }) => {
      const seen = order.map((axis) => (mirrored & (1 << axis) ? -vector[axis] : vector[axis]));
      return headingAlong(seen).index;
    }),
  ),
);

/**
 * The ways to cross a gap in three runs that all lead forward. The gap is viewed mirrored and with its axes sorted,
 * so that one list serves every direction. This is the search's hottest code, so it is refilled in place.
 */
export class Splits {
  readonly square = new Split(X, Y, Z);
  /** Those with the most diagonals, which are the shortest, come first. */
  readonly all: readonly Split[];
  /** Each heading's index in the present view. */
  view = VIEWS[0][0];

  constructor(has45s: boolean) {
    // prettier-ignore
    this.all = !has45s ? [this.square] : [
      new Split(YZ, XY, XZ), new Split(X, XY, XZ), new Split(Y, XY, XZ), new Split(Z, XY, XZ),
      new Split(X, XY, Z), new Split(X, XY, YZ), new Split(X, XZ, Y), new Split(X, Y, YZ), this.square,
    ];
  }

  measure(gapX: number, gapY: number, gapZ: number): void {
    const mirrored = (gapX < -SLACK ? 1 : 0) + (gapY < -SLACK ? 2 : 0) + (gapZ < -SLACK ? 4 : 0);
    const x = gapX < 0 ? -gapX : gapX;
    const y = gapY < 0 ? -gapY : gapY;
    const z = gapZ < 0 ? -gapZ : gapZ;
    if (this.all.length === 1 || (x >= y && y >= z)) this.fill(x, y, z, VIEWS[0][mirrored]);
    else if (x >= z && z >= y) this.fill(x, z, y, VIEWS[1][mirrored]);
    else if (y >= x && x >= z) this.fill(y, x, z, VIEWS[2][mirrored]);
    else if (y >= z) this.fill(y, z, x, VIEWS[3][mirrored]);
    else if (x >= y) this.fill(z, x, y, VIEWS[4][mirrored]);
    else this.fill(z, y, x, VIEWS[5][mirrored]);
  }

  private fill(x: number, y: number, z: number, view: number[]): void {
    const { all } = this;
    const total = x + y + z;
    this.view = view;
    this.square.set(x, y, z, total);
    if (all.length === 1) return;
    const excess = y + z - x;
    all[0].set(excess / 2, y - excess / 2, z - excess / 2, total);
    all[1].set(-excess, y, z, total);
    all[2].set(excess, x - z, z, total);
    all[3].set(excess, y, x - y, total);
    all[4].set(x - y, y, z, total);
    all[5].set(x - y + z, y - z, z, total);
    all[6].set(x - z, z, y, total);
    all[7].set(x, y - z, z, total);
  }
}
