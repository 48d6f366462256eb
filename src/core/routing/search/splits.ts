import { SLACK } from './grid';
import { headingAlong, HEADINGS } from './headings';

const [X, Y, Z, XY, XZ, YZ] = [0, 1, 2, 3, 4, 5];
const DIAGONAL_SAVING = 2 - Math.SQRT2;

/** One way to cross a gap: a run along each of three headings. */
export class Split {
  readonly a: number;
  readonly b: number;
  readonly c: number;
  runA = NaN;
  runB = NaN;
  runC = NaN;
  length = NaN;
  /** A bit for each heading that has any run. */
  used = 0;

  constructor(a: number, b: number, c: number) {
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
    this.length = squareLength - DIAGONAL_SAVING * (squareLength - runA - runB - runC);
    this.used = (runA > SLACK ? 1 << this.a : 0) | (runB > SLACK ? 1 << this.b : 0) | (runC > SLACK ? 1 << this.c : 0);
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
  /** Those that cross the present gap. The ones with the most diagonals, which are the shortest, come first. */
  all: readonly Split[] = [this.square];
  /** Each heading's index in the present view. */
  view = VIEWS[0][0];
  private readonly has45s: boolean;
  private readonly forAnyGap = [
    new Split(X, XY, Z),
    new Split(X, XY, YZ),
    new Split(X, XZ, Y),
    new Split(X, Y, YZ),
    this.square,
  ];
  /** A gap is long where its longest side is at least the other two together. */
  private readonly forLongGap = [new Split(X, XY, XZ), ...this.forAnyGap];
  private readonly forShortGap = [new Split(YZ, XY, XZ), new Split(Y, XY, XZ), new Split(Z, XY, XZ), ...this.forAnyGap];

  constructor(has45s: boolean) {
    this.has45s = has45s;
  }

  measure(gapX: number, gapY: number, gapZ: number): void {
    const mirrored = (gapX < -SLACK ? 1 : 0) + (gapY < -SLACK ? 2 : 0) + (gapZ < -SLACK ? 4 : 0);
    const x = gapX < 0 ? -gapX : gapX;
    const y = gapY < 0 ? -gapY : gapY;
    const z = gapZ < 0 ? -gapZ : gapZ;
    if (!this.has45s || (x >= y && y >= z)) this.fill(x, y, z, VIEWS[0][mirrored]);
    else if (x >= z && z >= y) this.fill(x, z, y, VIEWS[1][mirrored]);
    else if (y >= x && x >= z) this.fill(y, x, z, VIEWS[2][mirrored]);
    else if (y >= z) this.fill(y, z, x, VIEWS[3][mirrored]);
    else if (x >= y) this.fill(z, x, y, VIEWS[4][mirrored]);
    else this.fill(z, y, x, VIEWS[5][mirrored]);
  }

  private fill(x: number, y: number, z: number, view: number[]): void {
    const { forAnyGap, forLongGap, forShortGap } = this;
    const total = x + y + z;
    this.view = view;
    this.square.set(x, y, z, total);
    if (!this.has45s) return;
    forAnyGap[0].set(x - y, y, z, total);
    forAnyGap[1].set(x - y + z, y - z, z, total);
    forAnyGap[2].set(x - z, z, y, total);
    forAnyGap[3].set(x, y - z, z, total);
    const excess = y + z - x;
    if (excess > SLACK) {
      this.all = forShortGap;
      forShortGap[0].set(excess / 2, y - excess / 2, z - excess / 2, total);
      forShortGap[1].set(excess, x - z, z, total);
      forShortGap[2].set(excess, y, x - y, total);
    } else {
      this.all = forLongGap;
      forLongGap[0].set(-excess, y, z, total);
    }
  }
}
