import { anObstacle, aRoute, newId } from '@test/builders';

import { duplicateOfObstacle, duplicateOfRoute } from './duplicate';
import { freeName } from './names';

test("a route's copy is a draft with every point shifted", () => {
  const route = aRoute({ status: 'SOLVED', passThrough: [{ id: newId(), point: [9, 0, 0], source: 'TAPE' }] });
  const copy = duplicateOfRoute(route, { name: 'Cold', shift: [0, -4, 2] }, newId);
  expect(copy).toMatchObject({
    name: 'Cold',
    status: 'DRAFT',
    start: { point: [0, -4, 2], face: '+X' },
    end: { point: [48, 32, 2] },
    passThrough: [{ point: [9, -4, 2] }],
  });
  expect(
    new Set([route, copy].flatMap((each) => [each, each.start, each.end, ...each.passThrough]).map(({ id }) => id))
      .size,
  ).toBe(8);
});

test("an obstacle's openings move with its copy", () => {
  const door = { id: newId(), through: 'X', isRound: false, box: { min: [0, 10, 0], max: [4, 40, 80] } };
  const copy = duplicateOfObstacle(
    anObstacle([0, 0, 0], [4, 99, 96], { openings: [door] }),
    { name: 'Wall 2', shift: [50, 1, 0] },
    newId,
  );
  expect(copy.openings[0].box).toEqual({ min: [50, 11, 0], max: [54, 41, 80] });
});

test('a shift out of range is refused', () => {
  expect(() => duplicateOfRoute(aRoute(), { name: 'Far', shift: [9_990, 0, 0] }, newId)).toThrow('10,000 in');
});

test.each([
  ['Hot', ['Cold'], 'Hot'],
  ['Hot', ['Hot', 'Hot 2'], 'Hot 3'],
  ['Route 1', ['Route 1'], 'Route 2'],
  ['Job 1042', ['Job 1042'], 'Job 1042 2'],
  ['x'.repeat(60), ['x'.repeat(60)], `${'x'.repeat(58)} 2`],
])('the free name for %s among %j', (name, taken, expected) => {
  expect(
    freeName(
      name,
      taken.map((each) => ({ name: each })),
    ),
  ).toBe(expected);
});
