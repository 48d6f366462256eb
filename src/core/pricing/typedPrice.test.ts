import fc from 'fast-check';

import { parsePrice, priceText } from './typedPrice';

test.each(['4.50', '$4.50', '4,50', ' $ 4.5 ', '4,50\u00a0€', 'USD 4.50', 'CA$4.50', '４．５０', '04.50', '4.5000'])(
  '%j is 4.50',
  (text) => {
    expect(parsePrice(text)).toEqual({ ok: true, price: 4.5 });
  },
);

test.each([
  ['', null],
  ['0', 0],
  ['.5', 0.5],
  ['4.', 4],
  ['0.455', 0.455],
  ['0,455', 0.455],
  ['1.455', 1.455],
  ['1,250.00', 1250],
  ['1.250,00', 1250],
  ['1 250', 1250],
  ['1,000,000', 1_000_000],
])('%j is %p', (text, price) => {
  expect(parsePrice(text)).toEqual({ ok: true, price });
});

test.each([
  ['Write 1250 or 1.25.', ['1,250', '$1,250', '1.250']],
  ['negative', ['-4', '−4', '$-4.50', '-$4.50', '(4.50)', '4.50-']],
  ['up to 1,000,000', ['1000000.01']],
  [
    'such as 4.50',
    ['free', '$', '.', '45¢', '4k', '1e3', '4.50/m', '4 50', '1,25,0', '4.5.0', '1/2', '4-5', '9'.repeat(100_000)],
  ],
])('the message has “%s”', (message, texts) => {
  expect(texts.map(parsePrice)).toEqual(texts.map(() => ({ ok: false, message: expect.stringContaining(message) })));
});

test('a stored price reads back from its field unchanged', () => {
  const typed = fc.tuple(fc.nat(1_000_000), fc.nat(6)).map(([digits, decimals]) => digits / 10 ** decimals);
  fc.assert(
    fc.property(fc.oneof(typed, fc.double({ min: 1e-9, max: 1e6, noNaN: true })), (price) => {
      expect(parsePrice(priceText(price))).toEqual({ ok: true, price });
    }),
    { seed: 6, numRuns: 1000 },
  );
});

test('any text gives a message or a price in range', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0159.,$ -'e") }), (text) => {
      const { ok, price } = parsePrice(text);
      return !ok || (price === null ? text.trim() === '' : price >= 0 && price <= 1e6);
    }),
    { seed: 6, numRuns: 2000 },
  );
});
