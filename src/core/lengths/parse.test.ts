import fc from 'fast-check';

import { LENGTH_UNITS } from '../model/settings';
import { parseLength } from './parse';

const unit = fc.constantFrom(...LENGTH_UNITS);

test.each([
  ['72', 72],
  ['.25', 0.25],
  ['7.', 7],
  ['+7', 7],
  ['\ufeff 7\r\n', 7],
  ['\u202a7"\u202c', 7],
  ['４８', 48],
  ['0.91', 0.91],
  ['13/16', 0.8125],
  ['1-5/32', 1.15625],
  ['20 3 / 8 In.', 20.375],
  ['≈ 49-3/16"', 49.1875],
  [`12' 3-1/2"`, 147.5],
  [`7'-2 1/4"`, 86.25],
  [`7' - 0-1/4"`, 84.25],
  [`7'1/4`, 84.25],
  [`7', 2"`, 86],
  [`2.25'`, 27],
  [`2 1/2 ft`, 30],
  ['7 ft. 2 in.', 86],
  ['1 foot 1 inch', 13],
  ['7’2’’', 86],
  ['7´ 2”', 86],
  ['7′—2¼″', 86.25],
  ['2½', 2.5],
  ['2-½', 2.5],
  ['2¹³⁄₁₆', 2.8125],
  [`-7' 2"`, -86],
  [`−0'-2"`, -2],
  ['–½', -0.5],
  ['-2-1/2', -2.5],
  ['127 mm', 5],
  ['12,7cm', 5],
  ['1.27 meters', 50],
  ['127 millimetres', 5],
  ['1,270.0 mm', 50],
  ['0,375', 0.375],
])('%j is %d in', (text, inches) => {
  expect(parseLength(text)).toEqual({ ok: true, inches: expect.closeTo(inches, 9) });
});

test('zero has no sign', () => {
  expect(parseLength('-0').inches).toBe(0);
});

test.each([
  ['31/2', ['3-1/2"']],
  ['-31/2', ['-3-1/2"']],
  [`4' 103/4"`, [`4' 10-3/4"`]],
  ['115/16', ['11-5/16"', '1-15/16"']],
  ['5/4', ['1.25"']],
  ['7 3/6', ['7 3/16"']],
  ['7 2', [`7' 2"`]],
  ['7-2', [`7' 2"`]],
  ['7 2 1/4', [`7' 2-1/4"`]],
  ['7 1 4', ['7-1/4"']],
  ['2,500', ['2500', '2.500']],
  ['2 500 mm', ['2500 mm']],
])('%j is refused, and offers %j', (text, suggestions) => {
  expect(parseLength(text)).toEqual({
    ok: false,
    suggestions,
    message: expect.stringContaining(`Did you mean ${suggestions.join(' or ')}?`),
  });
});

test.each([
  '',
  '-',
  '.',
  `'`,
  '3/0',
  '1/3',
  '1.5/2',
  `7'-`,
  `7' 2'`,
  `2" 7'`,
  `1.5' 2"`,
  '7 ft.2',
  '--7',
  '7-',
  '2e2',
  '0b1',
  '7x',
  '2²',
])('%j is refused', (text) => expect(parseLength(text).ok).toBe(false));

test('under the millimeter setting a bare number is millimeters, and a bare fraction is not guessed at', () => {
  expect(parseLength('254', 'MILLIMETERS').inches).toBe(10);
  expect(parseLength('10"', 'MILLIMETERS').inches).toBe(10);
  expect(parseLength(`1' 2`, 'MILLIMETERS').inches).toBe(14);
  expect(parseLength('3-1/2', 'MILLIMETERS').suggestions).toEqual(['3-1/2"']);
});

test('overlong text is refused unread', () => {
  expect(parseLength('1'.repeat(5_000_000)).message).toBe('Use 60 characters or fewer.');
});

test('feet, inches and sixteenths read the same in any spelling', () => {
  const spelling = fc.record({
    minus: fc.constantFrom('', '-', '−', '– '),
    foot: fc.constantFrom(`'`, '’', '′', '`', 'ft', ' FT', ' feet'),
    gap: fc.constantFrom('', ' ', '-', ' - ', '\u00a0', '—'),
    join: fc.constantFrom(' ', '-', ' - ', '–'),
    slash: fc.constantFrom('/', '⁄'),
    inch: fc.constantFrom('', '"', '”', '″', `''`, 'in', ' inches'),
  });
  fc.assert(
    fc.property(fc.nat(800), fc.nat(11), fc.integer({ min: 1, max: 15 }), spelling, (feet, inches, marks, way) => {
      const text = `${way.minus}${feet}${way.foot}${way.gap}${inches}${way.join}${marks}${way.slash}16${way.inch}`;
      expect(parseLength(text).inches).toBe((way.minus ? -1 : 1) * (12 * feet + inches + marks / 16));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('any text gives a finite length, or a message whose suggestions all read', () => {
  const token = fc.constantFrom(...`0123458 -/.,'"½⁵’e+`, '16', '32', '000', 'ft', 'in', 'mm', 'm');
  const text = fc.oneof(fc.string({ unit: token, maxLength: 8 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(text, unit, (text, unit) => {
      const parsed = parseLength(text, unit);
      if (parsed.ok) return Number.isFinite(parsed.inches);
      return parsed.message !== '' && parsed.suggestions.every((suggestion) => parseLength(suggestion, unit).ok);
    }),
    { seed: 2, numRuns: 20_000 },
  );
});
