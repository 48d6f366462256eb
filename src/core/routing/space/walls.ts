import type { Box } from '../../geometry/box';
import type { KeepOut } from '../rules/keepOuts';
import { spaceAround, type Cell } from './cells';
import type { Field } from './field';

/** A box this large on two axes can force a detour. Anything thinner is stepped around. */
const WALL_SPAN_IN = 20;

/** Where there are too many walls to map, the map is of this many of the largest. */
export const FEW_WALLS = 32;

function middleSpanOf({ min, max }: Box): number {
  const x = max[0] - min[0];
  const y = max[1] - min[1];
  const z = max[2] - min[2];
  return x + y + z - Math.min(x, y, z) - Math.max(x, y, z);
}

function thinnestAxisOf({ min, max }: Box): number {
  const spans = [max[0] - min[0], max[1] - min[1], max[2] - min[2]];
  return spans.indexOf(Math.min(...spans));
}

function slabKey({ min, max }: Box, axis: number): number {
  return (Math.round(min[axis] * 16) * 4099 + Math.round(max[axis] * 16) * 3 + axis) | 0;
}

/** The largest keep-outs, with the small pieces in the same slabs, such as those around a doorway. */
export function wallsAmong(keepOuts: readonly KeepOut[], most: number): KeepOut[] {
  const large = keepOuts.map(({ box }) => box).filter((box) => middleSpanOf(box) > WALL_SPAN_IN);
  if (large.length > most) large.sort((a, b) => middleSpanOf(b) - middleSpanOf(a)).splice(most);
  const slabs = new Set(large.map((box) => slabKey(box, thinnestAxisOf(box))));
  return keepOuts.filter(
    ({ box }) => slabs.has(slabKey(box, 0)) || slabs.has(slabKey(box, 1)) || slabs.has(slabKey(box, 2)),
  );
}

/** The space between the walls, mapped when it is first needed. */
export class Walls {
  private readonly field: Field;
  private most = Infinity;
  private root: Cell | null = null;

  constructor(field: Field) {
    this.field = field;
  }

  get space(): Cell {
    const { bounds, keepOuts } = this.field;
    return (this.root ??= spaceAround(bounds, wallsAmong(keepOuts, this.most)));
  }

  /** Leaves out all but the largest walls from now on. False if that was done before. */
  thinOut(): boolean {
    if (this.most === FEW_WALLS) return false;
    this.most = FEW_WALLS;
    this.root = null;
    return true;
  }
}
