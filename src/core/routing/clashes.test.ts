import { drilledHole, obstacle } from '@test/rooms/parts';

import { findClashes, obstacleHitBy } from './clashes';

const corners = [
  [0, 0, 0],
  [48, 0, 0],
];
const crossingAt = (id, z) => ({ id, outsideDiaIn: 1, corners: [-9, 9].map((y) => [20, y, z]) });

test('pipes clash where they are closer than their radii', () => {
  const runs = [{ id: 'main', outsideDiaIn: 2, corners }, crossingAt('low', -1.25), crossingAt('high', 1.5)];
  expect(findClashes(runs)).toEqual([{ routeIds: ['main', 'low'], point: [20, 0, -0.625] }]);
});

test.each([
  ['a tank that an end sits on', false, obstacle('A', [48, -9, -9], [60, 9, 9])],
  ['a wall that the pipe lies against', false, obstacle('A', [0, 1, -9], [48, 9, 9])],
  ['a wall that cuts into its side', true, obstacle('A', [0, 0.9, -9], [48, 9, 9])],
  ['an edge that clears its round', false, obstacle('A', [9, 0.75, 0.75], [20, 9, 9])],
  ['an edge that cuts into its round', true, obstacle('A', [9, 0.65, 0.65], [20, 9, 9])],
  ['a wall with a hole for it', false, obstacle('A', [20, -9, -9], [24, 9, 9], [drilledHole(0, 0, 2)])],
  ['a wall with too small a hole', true, obstacle('A', [20, -9, -9], [24, 9, 9], [drilledHole(0, 0, 1.5)])],
])('%s is a hit: %s', (_, isHit, candidate) => {
  expect(obstacleHitBy(corners, 2, [candidate])).toBe(isHit ? candidate : null);
});
