import type { Box } from '../../geometry/box';
import type { KeepOut } from '../rules/keepOuts';

/** A box this large on two axes can force a detour. Anything thinner is stepped around. */
const WALL_SPAN_IN = 20;

function slabKey({ min, max }: Box, axis: number): number {
  return (Math.round(min[axis] * 16) * 4099 + Math.round(max[axis] * 16) * 3 + axis) | 0;
}

/** The large boxes, with the small pieces that fill the same slab, as those around a doorway do. */
export function wallsAmong(keepOuts: readonly KeepOut[]): Box[] {
  const boxes = keepOuts.map(({ box }) => box);
  const slabs = new Set<number>();
  for (const box of boxes) {
    const x = box.max[0] - box.min[0];
    const y = box.max[1] - box.min[1];
    const z = box.max[2] - box.min[2];
    const thinnest = x <= y && x <= z ? 0 : y <= z ? 1 : 2;
    const middle = x + y + z - Math.min(x, y, z) - Math.max(x, y, z);
    if (middle > WALL_SPAN_IN) slabs.add(slabKey(box, thinnest));
  }
  return boxes.filter((box) => slabs.has(slabKey(box, 0)) || slabs.has(slabKey(box, 1)) || slabs.has(slabKey(box, 2)));
}
