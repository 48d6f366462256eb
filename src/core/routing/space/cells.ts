import { boxEnlarged, type Box } from '../../geometry/box';
import { withCoordinate } from '../../geometry/openings';
import { EPSILON, type Axis } from '../../geometry/vector';
import { MAX_END_STRAIGHT_IN } from '../../model/limits';

/** Boxes are shrunk by this much, so that a center line with no width to spare still lies in a free cell. */
const SHRINK = EPSILON;

/** A box of space. Until it is settled it may hold parts of obstacles; then it is free, solid or cut in two. */
export interface Cell extends Box {
  state: 'UNSETTLED' | 'FREE' | 'SOLID' | 'CUT';
  boxes: readonly Box[];
  axis: Axis;
  position: number;
  below: Cell | null;
  above: Cell | null;
}

function cellOf({ min, max }: Box, boxes: readonly Box[]): Cell {
  return { min, max, state: 'UNSETTLED', boxes, axis: 0, position: NaN, below: null, above: null };
}

/**
 * The root of a tree that cuts space into free and solid cells, only as far as it is asked about.
 * It reaches further beyond `bounds` than an end's straight pipe can.
 */
export function spaceAround(bounds: Box, solids: readonly { box: Box }[]): Cell {
  const boxes = solids.map(({ box }) => box);
  return cellOf(boxEnlarged(bounds, 2 * MAX_END_STRAIGHT_IN), boxes);
}

function shareCovered(cell: Cell, box: Box, axis: number): number {
  const low = cell.min[axis];
  const high = cell.max[axis];
  return ((box.max[axis] < high ? box.max[axis] : high) - (box.min[axis] > low ? box.min[axis] : low)) / (high - low);
}

/** Cuts along the face that covers most of the cell, which makes few cells, and of equals the most central. */
function settle(cell: Cell): void {
  const { min, max, boxes } = cell;
  let bestScore = -1;
  for (let index = 0; index < boxes.length; index++) {
    const box = boxes[index];
    let fillsCell = true;
    for (let axis = 0; axis < 3; axis++) {
      for (let side = 0; side < 2; side++) {
        const position = side === 0 ? box.min[axis] + SHRINK : box.max[axis] - SHRINK;
        if (position <= min[axis] || position >= max[axis]) continue;
        fillsCell = false;
        const share = (position - min[axis]) / (max[axis] - min[axis]);
        const covered = shareCovered(cell, box, (axis + 1) % 3) * shareCovered(cell, box, (axis + 2) % 3);
        const score = covered * (1 + share * (1 - share));
        if (score <= bestScore) continue;
        bestScore = score;
        cell.axis = axis as Axis;
        cell.position = position;
      }
    }
    if (fillsCell) {
      cell.state = 'SOLID';
      return;
    }
  }
  cell.state = boxes.length === 0 ? 'FREE' : 'CUT';
  if (cell.state === 'FREE') return;
  const { axis, position } = cell;
  const low = boxes.filter((box) => box.min[axis] + SHRINK < position);
  const high = boxes.filter((box) => box.max[axis] - SHRINK > position);
  cell.below = cellOf({ min, max: withCoordinate(max, axis, position) }, low);
  cell.above = cellOf({ min: withCoordinate(min, axis, position), max }, high);
}

/** The smallest cell made so far that holds the point. */
export function cellAt(root: Cell, x: number, y: number, z: number): Cell {
  let cell = root;
  while (cell.below && cell.above) {
    cell = (cell.axis === 0 ? x : cell.axis === 1 ? y : z) < cell.position ? cell.below : cell.above;
  }
  return cell;
}

export function freeCellsTouching(cell: Cell, box: Box, found: Cell[] = []): Cell[] {
  if (cell.state === 'UNSETTLED') settle(cell);
  if (cell.state === 'FREE') found.push(cell);
  if (cell.below && box.min[cell.axis] <= cell.position) freeCellsTouching(cell.below, box, found);
  if (cell.above && box.max[cell.axis] >= cell.position) freeCellsTouching(cell.above, box, found);
  return found;
}
