import { obstacleCorners, roomCorners, sideCrossed } from './corners';

const ROOM = { minZ: 0, maxX: 120, minY: -10 };

test('a room has corners only where its sides meet, and tapes run inward from them', () => {
  expect(roomCorners({ minZ: 0 })).toEqual([]);
  expect(roomCorners(ROOM)).toMatchObject([{ name: 'Bottom southeast', point: [120, -10, 0], directions: [-1, 1, 1] }]);
});

test('an obstacle has eight corners, and tapes run away from it', () => {
  const corners = obstacleCorners({ box: { min: [1, 2, 3], max: [4, 5, 6] } });
  expect(new Set(corners.map(({ point }) => String(point))).size).toBe(8);
  expect(corners.find(({ name }) => name === 'Top northwest')).toMatchObject({
    point: [1, 5, 6],
    directions: [-1, 1, 1],
  });
});

test('a point is outside the room only past a side that the room has', () => {
  expect(sideCrossed(ROOM, [120, 900, 0])).toBeNull();
  expect(sideCrossed(ROOM, [121, 0, 0])).toBe('maxX');
  expect(sideCrossed(ROOM, [0, 0, -1])).toBe('minZ');
});
