import { closeTo } from '@test/closeTo';

import { readingOf, steadinessOf, withSample } from './steadiness';

const at = (timeS, rest = {}) => ({ timeS, look: [0, 1, 0], rateRadPerS: 0.05, ...rest });
const between = (from, to) => Array.from({ length: (to - from) * 8 + 1 }, (_, index) => at(from + index / 8));
const runOf = (...samples) => samples.flat().reduce(withSample, []);

test('a reading takes a whole second at or under 0.05 rad/s', () => {
  expect(readingOf(runOf(between(0, 0.875)))).toBeNull();
  expect(readingOf(runOf(between(0, 1)))).toEqual({ look: [0, 1, 0], wobbleRad: 0 });
});

test.each([0.0501, NaN])('a rate of %d starts the second again', (rateRadPerS) => {
  expect(steadinessOf(runOf(between(0, 2), at(2.1, { rateRadPerS }), between(2.25, 2.75)))).toBe(0.5);
});

test('repeats, a replayed old sample and a clock that jumps back are not stillness', () => {
  expect(steadinessOf(runOf(Array(100).fill(at(5))))).toBe(0);
  expect(steadinessOf(runOf(at(5), between(60, 60.25)))).toBe(0.25);
  expect(steadinessOf(runOf(between(60, 62), at(5)))).toBe(0);
});

test('only the last second is kept', () => {
  expect(runOf(between(0, 30))).toEqual(between(29, 30));
});

test('one wild or unreadable sample does not move the reading', () => {
  const run = runOf(between(0, 0.5), at(0.55, { look: [1, 0, 0] }), at(0.6, { look: [NaN, 0, 0] }), between(0.625, 1));
  expect(readingOf(run)).toEqual({ look: [0, 1, 0], wobbleRad: 0 });
});

test('an aim that wavers across due south is south, with its wobble', () => {
  const wavering = between(0, 1).map((sample, index) => {
    const heading = Math.PI + ((index % 3) - 1) * 0.004;
    return { ...sample, look: [Math.sin(heading), Math.cos(heading), 0] };
  });
  expect(readingOf(runOf(wavering))).toEqual({ look: closeTo([0, -1, 0]), wobbleRad: expect.closeTo(0.004, 6) });
});
