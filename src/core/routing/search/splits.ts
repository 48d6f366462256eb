import { SLACK } from './grid';
import { HEADINGS } from './headings';

const [X, Y, Z, XY, XZ, YZ] = [0, 1, 2, 3, 4, 5];

/** Three headings for each way to cross a gap with x ≥ y ≥ z ≥ 0. Only the last does without diagonals. */
// prettier-ignore
export const SPLIT_HEADINGS = [
  YZ, XY, XZ,   X, XY, XZ,   Y, XY, XZ,
  Z, XY, XZ,    X, XY, Z,    X, XY, YZ,
  X, XZ, Y,     X, Y, YZ,    X, Y, Z,
];

/** The only split whose runs can come out as half steps. */
export const ALL_DIAGONAL_SPLIT = 0;
export const SQUARE_SPLIT = SPLIT_HEADINGS.length - 3;

// prettier-ignore
const AXIS_ORDERS = [[0, 1, 2], [0, 2, 1], [1, 0, 2], [1, 2, 0], [2, 0, 1], [2, 1, 0]];
const INDEX_BY_VECTOR = new Map(HEADINGS.map(({ vector, index }) => [vector.join(), index]));

/** For each order of the axes and each set of mirrored ones, what every heading's index becomes. */
const VIEWS = AXIS_ORDERS.map((order) =>
  Array.from({ length: 8 }, (_, mirrored) =>
    HEADINGS.map(({ vector }) => {
      const seen = order.map((axis) => (mirrored & (1 << axis) ? -vector[axis] : vector[axis]));
      return INDEX_BY_VECTOR.get(seen.join()) ?? 0;
    }),
  ),
);

/**
 * The ways to cross a gap in three runs that all lead forward. The gap is viewed mirrored and with its axes sorted,
 * so that one list serves every direction. This is the search's hottest code, so it is refilled in place.
 */
export class Splits {
  /** The first split that the elbows allow. A split is named by the index of its first run. */
  readonly first: number;
  /** One for each of `SPLIT_HEADINGS`. A split whose first run is negative does not apply. */
  readonly runs = SPLIT_HEADINGS.map(() => NaN);
  /** Each heading's index in the present view. */
  view = VIEWS[0][0];

  constructor(has45s: boolean) {
    this.first = has45s ? 0 : SQUARE_SPLIT;
  }

  measure(gapX: number, gapY: number, gapZ: number): void {
    const mirrored = (gapX < -SLACK ? 1 : 0) + (gapY < -SLACK ? 2 : 0) + (gapZ < -SLACK ? 4 : 0);
    const x = gapX < 0 ? -gapX : gapX;
    const y = gapY < 0 ? -gapY : gapY;
    const z = gapZ < 0 ? -gapZ : gapZ;
    if (this.first === SQUARE_SPLIT || (x >= y && y >= z)) this.fill(x, y, z, VIEWS[0][mirrored]);
    else if (x >= z && z >= y) this.fill(x, z, y, VIEWS[1][mirrored]);
    else if (y >= x && x >= z) this.fill(y, x, z, VIEWS[2][mirrored]);
    else if (y >= z) this.fill(y, z, x, VIEWS[3][mirrored]);
    else if (x >= y) this.fill(z, x, y, VIEWS[4][mirrored]);
    else this.fill(z, y, x, VIEWS[5][mirrored]);
  }

  // prettier-ignore
  private fill(x: number, y: number, z: number, view: number[]): void {
    const { runs } = this;
    this.view = view;
    if (this.first !== SQUARE_SPLIT) {
      const excess = y + z - x;
      runs[0] = excess / 2;  runs[1] = y - excess / 2;  runs[2] = z - excess / 2;
      runs[3] = -excess;     runs[4] = y;               runs[5] = z;
      runs[6] = excess;      runs[7] = x - z;           runs[8] = z;
      runs[9] = excess;      runs[10] = y;              runs[11] = x - y;
      runs[12] = x - y;      runs[13] = y;              runs[14] = z;
      runs[15] = x - y + z;  runs[16] = y - z;          runs[17] = z;
      runs[18] = x - z;      runs[19] = z;              runs[20] = y;
      runs[21] = x;          runs[22] = y - z;          runs[23] = z;
    }
    runs[24] = x;  runs[25] = y;  runs[26] = z;
  }
}
