import fc from 'fast-check';

import { closeTo } from '@test/closeTo';

import { aimOf, likelyErrorIn, lookOf } from './aim';

const angle = (most) => fc.integer({ min: -most, max: most }).map((degrees) => (degrees * Math.PI) / 180);
const still = (look, wobbleRad = 0) => ({ look, wobbleRad });
const toward = (heading, pitch) => [
  Math.sin(heading) * Math.cos(pitch),
  Math.cos(heading) * Math.cos(pitch),
  Math.sin(pitch),
];

function turned(vector, axis, radians) {
  const [i, j] = [(axis + 1) % 3, (axis + 2) % 3];
  const result = [...vector];
  result[i] = vector[i] * Math.cos(radians) - vector[j] * Math.sin(radians);
  result[j] = vector[i] * Math.sin(radians) + vector[j] * Math.cos(radians);
  return result;
}

test('the look is the device’s −z, turned about Y, then X, then Z', () => {
  fc.assert(
    fc.property(angle(180), angle(180), angle(180), (alpha, beta, gamma) => {
      const expected = turned(turned(turned([0, 0, -1], 1, gamma), 0, beta), 2, alpha);
      expect(lookOf(alpha, beta, gamma)).toEqual(closeTo(expected, 9));
    }),
    { seed: 6, numRuns: 300 },
  );
});

test('sighting along +Y cancels where north is, and how high the sighting was aimed', () => {
  fc.assert(
    fc.property(angle(180), angle(60), angle(180), angle(90), (roomHeading, sightingPitch, turn, pitch) => {
      const aim = aimOf(still(toward(roomHeading, sightingPitch)), still(toward(roomHeading + turn, pitch)));
      expect(aim.direction).toEqual(closeTo(toward(turn, pitch), 9));
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('the likely error is 2.1 in at 10 ft, and more for an unsteady hand', () => {
  const north = [0, 1, 0];
  expect(likelyErrorIn(aimOf(still(north), still(north)), 120)).toBeCloseTo(2.094, 3);
  const twoDegrees = Math.PI / 90;
  expect(likelyErrorIn(aimOf(still(north, twoDegrees), still(north, twoDegrees)), 120)).toBeCloseTo(6.283, 3);
});
