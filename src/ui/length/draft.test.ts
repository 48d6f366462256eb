import * as v from 'valibot';

import { LENGTH_UNITS } from '@/core/model/settings';

import { echoOf, lengthSchema, optionalLengthSchema } from './draft';
import { pointDraft, pointOf } from './pointDraft';

const RANGE = { min: 0, max: 24 };
const typed = (text, unit = 'INCHES') => ({ text, unit, exactIn: null });
const errorOf = (draft) => v.safeParse(lengthSchema(RANGE), draft).issues?.[0].message;

test.each(LENGTH_UNITS)('opening and saving in %s changes nothing', (unit) => {
  const point = [Math.PI, -1 / 3, 9999.99];
  expect(pointOf(pointDraft(point, unit))).toEqual(point);
});

test('an empty field is an error unless it is optional', () => {
  expect(errorOf(typed(' '))).toBe('Enter a length.');
  expect(v.parse(optionalLengthSchema(RANGE), typed(' '))).toBeNull();
});

test('a range is stated in the unit in use, and its stated limit is accepted', () => {
  expect(errorOf(typed('25'))).toBe('Use a length from 0" to 24".');
  expect(errorOf(typed('610', 'MILLIMETERS'))).toBe('Use a length from 0 mm to 609.6 mm.');
  expect(v.parse(lengthSchema(RANGE), typed('609.6', 'MILLIMETERS'))).toBe(24);
});

test.each([
  [`5.10'`, 'INCHES', '61.2"'],
  ['147-1/2"', 'INCHES', `12' 3-1/2"`],
  ['50', 'FEET_INCHES', `4' 2"`],
  ['50', 'MILLIMETERS', '50 mm'],
  ['31/2', 'INCHES', null],
])('%s in %s is echoed as %s', (text, unit, echo) => {
  expect(echoOf(typed(text, unit))).toBe(echo);
});
