import fc from 'fast-check';

import { LENGTH_UNITS } from '../model/settings';
import { afterKey } from './keys';
import { parseLength } from './parse';

const NAMED_KEYS = {
  '.': { type: 'point' },
  '-': { type: 'minus' },
  '<': { type: 'backspace' },
  clear: { type: 'clear' },
  ft: { type: 'unit', text: `'` },
  in: { type: 'unit', text: '"' },
  m: { type: 'unit', text: ' m' },
  cm: { type: 'unit', text: ' cm' },
};

function typed(names) {
  const keys = names.map((text) => NAMED_KEYS[text] ?? { type: text.includes('/') ? 'fraction' : 'digit', text });
  return keys.reduce((text, key) => afterKey(text, key) ?? text, '');
}

test.each([
  ['3 1/2', '3-1/2"'],
  ['1 2 ft 3 1/2', `12' 3-1/2"`],
  ['4 ft 5/8', `4' 5/8"`],
  ['1 5/32', '1-5/32"'],
  ['3 1/2 9/16', '3-9/16"'],
  ['3 1/2 5', '3-1/2"'],
  ['1 3 11/16 <', '13'],
  ['- 1/2 <', '-'],
  ['4 ft 3 < <', '4'],
  ['. 9 1', '0.91'],
  ['- 4 8', '-48'],
  ['4 8 -', '-48'],
  ['- 4 8 -', '48'],
  ['1 . 2 m', '1.2 m'],
  ['1 2 cm <', '12'],
  ['4 8 clear 7', '7'],
])('the keys %s write %s', (keys, text) => {
  expect(typed(keys.split(' '))).toBe(text);
});

test('no run of keys writes something that cannot be read', () => {
  const key = fc.constantFrom(...'01359', '1/2', '11/16', '5/32', ...Object.keys(NAMED_KEYS));
  fc.assert(
    fc.property(fc.array(key, { maxLength: 12 }), fc.constantFrom(...LENGTH_UNITS), (keys, unit) => {
      const text = typed(keys);
      return text === '' || text === '-' || parseLength(text, unit).ok;
    }),
    { seed: 4, numRuns: 10_000 },
  );
});
