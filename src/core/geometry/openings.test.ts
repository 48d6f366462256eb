import { doorway, drilledHole, obstacle } from '@test/rooms/parts';

import { boxesOverlap } from './box';
import { solidBoxes } from './openings';

const volumeOf = ({ min, max }) => (max[0] - min[0]) * (max[1] - min[1]) * (max[2] - min[2]);

test.each([
  ['nothing', [], 0],
  ['a door', [doorway(10, 30, 80)], 30 * 80],
  ['a door and a hole that overlap', [doorway(10, 30, 80), drilledHole(40, 20, 4)], 30 * 80 + 2 * 4],
  ['an opening that misses it', [drilledHole(200, 20, 4)], 0],
  ['an opening larger than itself', [doorway(-9, 200, 200)], 100 * 96],
])('a wall less %s keeps the rest of its volume, in boxes that do not overlap', (_, openings, openArea) => {
  const boxes = solidBoxes(obstacle('Wall', [50, 0, 0], [54, 100, 96], openings));
  expect(boxes.reduce((sum, box) => sum + volumeOf(box), 0)).toBe(4 * (100 * 96 - openArea));
  expect(boxes.filter((box) => boxes.some((other) => other !== box && boxesOverlap(box, other)))).toEqual([]);
});
