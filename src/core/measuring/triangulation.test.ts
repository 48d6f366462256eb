import fc from 'fast-check';

import { closeTo } from '@test/closeTo';

import { baselineProblem, PULLS, tapesProblem, THIN_SHIFT_IN, triangulate } from './triangulation';

const ALONG_X = { a: [0, 0, 0], b: [100, 0, 0] };
const level = (fromA, fromB, z = 0) => ({ pull: 'LEVEL', fromA, fromB, z });
const straight = (fromA, fromB, z) => ({ pull: 'STRAIGHT', fromA, fromB, z });

test('level tapes of 60 and 80 on a baseline of 100 meet at (36, ±48)', () => {
  const { candidates, shiftIn } = triangulate(ALONG_X, level(60, 80, 60));
  expect(candidates).toEqual([
    { side: '+Y', point: [36, 48, 60] },
    { side: '-Y', point: [36, -48, 60] },
  ]);
  // The tapes meet at a right angle, so the point moves just as far as the tape.
  expect(shiftIn).toBeCloseTo(1 / 16, 3);
});

test('tapes pulled straight to a higher point are brought down to the plan', () => {
  expect(triangulate(ALONG_X, straight(84.852814, 100, 60)).candidates[0].point).toEqual(closeTo([36, 48, 60]));
});

test('the sides of a baseline along Y are ±X', () => {
  expect(triangulate({ a: [1, 1, 0], b: [1, 3, 0] }, level(5, 5)).candidates).toEqual([
    { side: '+X', point: closeTo([5.898979, 2, 0]) },
    { side: '-X', point: closeTo([-3.898979, 2, 0]) },
  ]);
});

test('tapes that just touch give one point, which a sixteenth moves a long way', () => {
  expect(tapesProblem(ALONG_X, level(50, 50), 'INCHES')).toBeNull();
  const { candidates, shiftIn } = triangulate(ALONG_X, level(50, 50));
  expect(candidates.map(({ point }) => point)).toEqual([[50, 0, 0]]);
  expect(shiftIn).toBeCloseTo(Math.sqrt(50 / 16), 2);
  expect(shiftIn).toBeGreaterThan(THIN_SHIFT_IN);
});

test('references that fix nothing say why', () => {
  expect(baselineProblem({ a: [5, 5, 0], b: [5, 5, 0] })).toMatch('A and B are the same point.');
  expect(baselineProblem({ a: [5, 5, 0], b: [5, 5, 40] })).toMatch('A and B are one above the other.');
});

test.each([
  [level(30, 40), 'too short to meet. A and B are 100" apart, which leaves a gap of 30".'],
  [level(150, 40), 'The tape from A reaches 10" too far'],
  [level(10, 112), 'The tape from B reaches 2" too far'],
  [straight(50, 120, 60), 'The tape from A is shorter than the 60" of height'],
])('tapes that cannot meet say why: %j', (tapes, message) => {
  expect(tapesProblem(ALONG_X, tapes, 'INCHES')).toMatch(message);
});

test('any point is found again from its own tapes, on the side that bears its name', () => {
  const coordinate = fc.integer({ min: -4800, max: 4800 }).map((sixteenths) => sixteenths / 16);
  const point = fc.tuple(coordinate, coordinate, coordinate);
  fc.assert(
    fc.property(point, point, point, fc.constantFrom(...PULLS), (a, b, target, pull) => {
      fc.pre(Math.hypot(a[0] - b[0], a[1] - b[1]) >= 6);
      const tapeFrom = ([x, y, z]) => Math.hypot(target[0] - x, target[1] - y, pull === 'LEVEL' ? 0 : target[2] - z);
      const tapes = { pull, fromA: tapeFrom(a), fromB: tapeFrom(b), z: target[2] };
      expect(tapesProblem({ a, b }, tapes, 'INCHES')).toBeNull();
      const { candidates } = triangulate({ a, b }, tapes);
      expect(candidates.map(({ point }) => point)).toContainEqual(closeTo(target, 2));
      const [positive, negative = positive] = candidates;
      const axis = positive.side === '+X' ? 0 : 1;
      expect(positive.point[axis]).toBeGreaterThanOrEqual(negative.point[axis]);
    }),
    { seed: 5, numRuns: 500 },
  );
});
