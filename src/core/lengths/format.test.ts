import fc from 'fast-check';

import { LENGTH_UNITS } from '../model/settings';
import { formatLength } from './format';
import { parseLength } from './parse';

test.each([
  ['tape', 49.15625, '49-3/16"', `4' 1-3/16"`, '1249 mm'],
  ['tape', 0, '0"', '0"', '0 mm'],
  ['tape', -0.01, '0"', '0"', '0 mm'],
  ['tape', 0.75, '3/4"', '3/4"', '19 mm'],
  ['tape', 23.99, '24"', `2' 0"`, '609 mm'],
  ['tape', -12.625, '-12-5/8"', `-1' 0-5/8"`, '-321 mm'],
  ['tape', 1 + 1 / 32 - 1e-12, '1-1/16"', '1-1/16"', '26 mm'],
  ['tape', 10_000, '10000"', `833' 4"`, '254000 mm'],
  ['fine', 1.15625, '1-5/32"', '1-5/32"', '29.4 mm'],
  ['fine', 0.91, '0.91"', '0.91"', '23.1 mm'],
  ['fine', 12 * Math.SQRT2, '16.971"', `1' 4.971"`, '431.1 mm'],
])('at %s precision, %d in is %s, %s or %s', (precision, inches, ...texts) => {
  expect(LENGTH_UNITS.map((unit) => formatLength(inches, unit, precision))).toEqual(texts);
});

test.each([
  ['INCHES', 'tape', 1 / 32],
  ['FEET_INCHES', 'tape', 1 / 32],
  ['MILLIMETERS', 'tape', 0.5 / 25.4],
  ['INCHES', 'fine', 0.0005],
  ['FEET_INCHES', 'fine', 0.0005],
  ['MILLIMETERS', 'fine', 0.05 / 25.4],
])('whatever is printed in %s at %s precision reads back, under any setting', (unit, precision, halfStep) => {
  const length = fc.noBias(fc.integer({ min: -1e9, max: 1e9 })).map((count) => count / 1e5);
  const small = fc.integer({ min: -2000, max: 2000 }).map((count) => count / 64);
  fc.assert(
    fc.property(fc.oneof(length, small), fc.constantFrom(...LENGTH_UNITS), (inches, setting) => {
      const read = parseLength(formatLength(inches, unit, precision), setting).inches;
      return Math.abs(read - inches) <= halfStep + 1e-6;
    }),
    { seed: 3, numRuns: 1000 },
  );
});
