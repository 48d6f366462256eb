import fc from 'fast-check';

import { afterMove, cameraBetween, framing, isAtView } from './camera';
import { projectionOf, projectPoint, QUICK_VIEWS } from './projection';

const viewport = { width: 360, height: 540 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const points = (reach) => fc.tuple(...[0, 1, 2].map(() => fc.integer({ min: -reach, max: reach })));
const angles = fc.record({ yaw: between(-7, 7), pitch: between(-0.7, Math.PI / 2) });
const cameras = fc
  .tuple(angles, points(500), between(0.1, 20))
  .map(([angle, target, scale]) => ({ ...angle, target, scale }));
const check = (...property) => fc.assert(fc.property(...property), { seed: 5 });
const seen = (camera, point) => projectPoint(projectionOf(camera, viewport), point);
const about = (values) => values.map((value) => expect.closeTo(value, 5));

test.each([
  ['Front', [180 + 2, 270 - 6, -4]],
  ['Side', [180 + 4, 270 - 6, 2]],
  ['Top', [180 + 2, 270 - 4, 6]],
])('%s looks straight along an axis', (view, expected) => {
  expect(seen({ ...QUICK_VIEWS[view], target: [10, 10, 10], scale: 2 }, [11, 12, 13])).toEqual(about(expected));
});

test('a projection keeps distances, to scale', () => {
  check(cameras, points(500), points(500), (camera, a, b) => {
    const gap = (from, to) => Math.hypot(...from.map((value, axis) => value - to[axis]));
    expect(gap(seen(camera, a), seen(camera, b))).toBeCloseTo(gap(a, b) * camera.scale, 5);
  });
});

test('zooming keeps what is under the fingers there, and panning carries it along', () => {
  check(cameras, points(500), between(0.3, 3), (camera, point, zoom) => {
    const [x, y] = seen(camera, point);
    const zoomed = afterMove(camera, { zoom, about: [x, y] }, viewport);
    expect([...seen(zoomed, point).slice(0, 2), zoomed.scale]).toEqual(about([x, y, camera.scale * zoom]));
    expect(seen(afterMove(camera, { pan: [30, -12] }, viewport), point).slice(0, 2)).toEqual(about([x + 30, y - 12]));
  });
});

test('the near side follows a drag, which stops at straight down', () => {
  const front = { ...QUICK_VIEWS.Front, target: [0, 0, 0], scale: 1 };
  const [x, y] = seen(afterMove(front, { turn: [20, 20] }, viewport), [0, -50, 0]);
  expect(x).toBeGreaterThan(180);
  expect(y).toBeGreaterThan(270);
  expect(isAtView(afterMove(front, { turn: [0, 5000] }, viewport), 'Top')).toBe(true);
});

test('a glide goes the short way round and ends exactly', () => {
  const from = { yaw: 4 * Math.PI - 0.2, pitch: 0.3, target: [1, 2, 3], scale: 1 };
  const to = { ...QUICK_VIEWS.Top, target: [0, 0, 0], scale: 3 };
  expect(cameraBetween(from, to, 0.5).yaw).toBeCloseTo(4 * Math.PI - 0.1);
  expect(cameraBetween(from, to, 1)).toBe(to);
});

test('framing keeps every point in view, above whatever covers the bottom', () => {
  const clouds = fc.constantFrom(3, 100, 10_000).chain((reach) => fc.array(points(reach), { minLength: 1 }));
  check(clouds, angles, fc.constantFrom(0, 140), (cloud, angle, coveredPx) => {
    const camera = framing(cloud, angle, viewport, coveredPx);
    return cloud
      .map((point) => seen(camera, point))
      .every(([x, y]) => x > 20 && x < 340 && y > 20 && y < 520 - coveredPx);
  });
});

test.each([6, 18_000])('a run of %d in fills most of the width', (lengthIn) => {
  const ends = [
    [0, 0, 0],
    [lengthIn, 0, 0],
  ];
  const [from, to] = ends.map((end) => seen(framing(ends, QUICK_VIEWS.Corner, viewport, 0), end));
  expect(to[0] - from[0]).toBeGreaterThan(270);
});
