import { anyJob, jobWith, moving } from '@test/runs';
import fc from 'fast-check';

import { sumOf } from '../collections';
import { formatLength } from '../lengths/format';
import { parseLength } from '../lengths/parse';
import { LENGTH_UNITS } from '../model/settings';
import { roundedToTape } from './rounding';
import { takeoffOf } from './routeTakeoff';
import { arithmeticOf, cutText, directionLabel, directionWords, feetText } from './text';

const anyUnit = fc.constantFrom(...LENGTH_UNITS);
const read = (text, unit) => parseLength(text.replace(/^[+=] /, '').replace('− ', '-'), unit).inches;

test('a cut is worked out in the catalog’s 32nds', () => {
  const project = jobWith([{ corners: moving([48], [0, 36]) }]);
  const [stretch] = takeoffOf(project, project.routes[0]).segments[1].stretches;
  expect(stretch.title).toBe('90° elbow to End');
  expect(arithmeticOf(stretch, 'INCHES')).toEqual({
    lines: [
      { label: 'Center to center', text: '36"' },
      { label: '90° elbow takeoff', text: '− 2-7/16"' },
      { label: '90° elbow socket', text: '+ 1-5/32"' },
      { label: 'Nothing at End (female)', text: '+ 0"' },
    ],
    sum: { label: 'Before rounding', text: '= 34-23/32"' },
  });
});

test('any cut’s lines add up as shown, and none is a whole mark from the truth', () => {
  fc.assert(
    fc.property(anyJob, anyUnit, ({ project, route }, unit) => {
      const mark = unit === 'MILLIMETERS' ? 0.1 / 25.4 : 1 / 32;
      for (const stretch of takeoffOf(project, route).segments.flatMap(({ stretches }) => stretches)) {
        const { lines, sum } = arithmeticOf(stretch, unit);
        const shown = lines.map(({ text }) => read(text, unit));
        expect(sumOf(shown, (inches) => inches)).toBeCloseTo(read(sum.text, unit), 6);
        expect(Math.abs(read(sum.text, unit) - sumOf(stretch.pieces, ({ cutIn }) => cutIn))).toBeLessThan(
          mark / 2 + 1e-6,
        );
        expect(Math.max(...shown.map((inches, index) => Math.abs(inches - stretch.terms[index].inches)))).toBeLessThan(
          mark,
        );
      }
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('the plan rounds a piece to the very length that is shown, halves included', () => {
  fc.assert(
    fc.property(fc.nat(64 * 240), anyUnit, (sixtyFourths, unit) => {
      const inches = sixtyFourths / 64 - 1e-12;
      expect(roundedToTape(inches, unit)).toBeCloseTo(read(formatLength(inches, unit), unit), 9);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test('directions, estimates and stock lengths read as the trade says them', () => {
  expect([directionLabel([0, 0, -1]), directionWords([0, 0, -1])]).toEqual(['−Z', 'down']);
  expect([directionLabel([0.7, -0.7, 1e-12]), directionWords([0.7, -0.7, 0])]).toEqual(['+X −Y', 'east, south']);
  expect([cutText(47.875, 'INCHES', false), cutText(47.875, 'INCHES', true)]).toEqual(['47-7/8"', '≈ 47-7/8"']);
  expect([feetText(120, 'INCHES'), feetText(126, 'FEET_INCHES'), feetText(120, 'MILLIMETERS')]).toEqual([
    '10 ft',
    `10' 6"`,
    '3048 mm',
  ]);
});
