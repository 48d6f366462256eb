import { endAt, obstacle, roomOf, sceneBetween } from '@test/rooms/parts';
import { cornersOf } from '@test/rooms/solved';

import { droppedRoomSides, forceAlignConflict, nearMiss } from './notes';

test('Force Align conflicts only with a face on another axis, and a route settles which way End must face', () => {
  const risingIntoEnd = [
    [0, 0, 0],
    [0, 0, 9],
  ];
  expect(forceAlignConflict({ face: '-X' }, 'NONE', null)).toBeNull();
  expect(forceAlignConflict({ face: '-X' }, 'X', null)).toBeNull();
  expect(forceAlignConflict({ face: null }, 'X', null)).toBeNull();
  expect(forceAlignConflict({ face: '-X' }, 'Z', null)).toEqual({ axis: 'Z', mustFace: null });
  expect(forceAlignConflict({ face: '-X' }, 'Z', risingIntoEnd)).toEqual({ axis: 'Z', mustFace: '-Z' });
});

test.each([
  [-12, '+Z', []],
  [0, '+X', []],
  [-12, '+X', ['minZ']],
  [0, '-Z', ['minZ']],
])('an end at height %d that faces %s takes away %j', (z, face, sides) => {
  const scene = sceneBetween(endAt([20, 20, z], face), endAt([50, 50, 50], '-X'), { room: roomOf([96, 96, 96]) });
  expect(droppedRoomSides(scene)).toEqual(sides);
});

describe('a near miss', () => {
  const noteFor = (y, changes) => {
    const scene = sceneBetween(endAt([0, 0, 0], '+X'), endAt([48, y, 0], '-X'), changes);
    return nearMiss(scene, cornersOf(scene));
  };

  test('gives the shift and the elbows that it costs', () => {
    expect(noteFor(0.375)).toEqual({ offset: [0, 0.375, 0], offsetIn: 0.375, extraElbows: 4 });
  });

  test.each([
    ['the ends are in line', 0, {}],
    ['two 90s fit', 6, {}],
    ['two 45s fit', 3.5, { elbowMode: '90_45' }],
    ['a straight pipe would be blocked anyway', 0.375, { obstacles: [obstacle('Post', [20, -2, -2], [24, 2, 2])] }],
  ])('is not reported where %s', (_, y, changes) => {
    expect(noteFor(y, changes)).toBeNull();
  });
});
