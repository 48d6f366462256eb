import fc from 'fast-check';

import { samplesAlong } from '@test/rooms/solved';

import { segmentBridge, segmentsWithin } from './segment';
import { distance } from './vector';

const point = fc.tuple(fc.nat(12), fc.nat(12), fc.nat(12));

test('the bridge between two segments is as short as sampling finds', () => {
  const segment = fc.tuple(point, point).filter((ends) => distance(...ends) > 0);
  const property = fc.property(segment, segment, (first, second) => {
    const others = samplesAlong(...second);
    const sampled = Math.min(...samplesAlong(...first).flatMap((a) => others.map((b) => distance(a, b))));
    const length = distance(...segmentBridge(first, second));
    expect(length).toBeLessThan(sampled + 1e-9);
    expect(length).toBeGreaterThan(sampled - 0.5);
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a single point counts as a segment', () => {
  const line = [0, 10].map((x) => [x, 0, 0]);
  const dot = [5, 1, 0];
  expect(segmentsWithin(line, [dot, dot], 1.5)).toBe(true);
  expect(segmentsWithin([dot, dot], line, 1)).toBe(false);
});
