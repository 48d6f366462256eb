import fc from 'fast-check';

import { gapBetween } from '@test/rooms/solved';

import { directionBetween, dot, magnitude, ORIGIN, pointAlong, scale } from '../geometry/vector';
import { pipeBoxes } from './pipeBoxes';

test('a segment along an axis is one box, which covers its elbow and stops at its end', () => {
  expect(pipeBoxes([ORIGIN, [48, 0, 0], [48, 36, 0]], 2)).toEqual([
    { min: [0, -1, -1], max: [49, 1, 1] },
    { min: [47, -1, -1], max: [49, 36, 1] },
  ]);
});

test('a diagonal is a chain that leaves its corner free, and is never very many boxes', () => {
  const boxes = pipeBoxes([ORIGIN, [120, 120, 0]], 2);
  expect(Math.min(...boxes.map((box) => gapBetween([64, 56, 0], box)))).toBeGreaterThan(2);
  expect(pipeBoxes([ORIGIN, [9_000, 9_000, 0]], 0.625)).toHaveLength(64);
});

test('the boxes cover the whole surface of a pipe in any direction', () => {
  const coordinate = fc.integer({ min: -200, max: 200 });
  const vector = fc.tuple(coordinate, coordinate, coordinate).filter((drawn) => magnitude(drawn) > 3);
  const property = fc.property(vector, vector, fc.nat(100), (to, toward, percent) => {
    const direction = directionBetween(ORIGIN, to);
    const outward = pointAlong(toward, direction, -dot(toward, direction));
    fc.pre(magnitude(outward) > 0.01);
    const point = pointAlong(scale(to, percent / 100), outward, 1.5 / magnitude(outward));
    expect(Math.min(...pipeBoxes([ORIGIN, to], 3).map((box) => gapBetween(point, box)))).toBeLessThan(1e-9);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
