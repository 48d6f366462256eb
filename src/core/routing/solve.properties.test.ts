import fc from 'fast-check';

import { randomScene } from '@test/rooms/randomScene';
import { cornersOf, costOf, gapBetween, movesOf, resultOf, samplesAlong, turnsOf } from '@test/rooms/solved';

import { FACE_NORMALS } from '../geometry/face';
import { checkRoute } from './check';
import { obstacleHitBy } from './clashes';

const TOLERANCE = 1e-5;

const scenesOf = (...kinds) =>
  fc
    .tuple(fc.constantFrom(...kinds), fc.noBias(fc.nat(1e6)), fc.constantFrom('90', '90_45'))
    .map(([kind, seed, elbowMode]) => randomScene(kind, seed, { elbowMode }));

const smallScenes = scenesOf('tight', 'open', 'utility', 'rooms', 'basement');
const holdsFor = (numRuns, ...property) =>
  fc.assert(fc.property(...property), { seed: 3, numRuns, endOnFailure: true });
const lengthBetween = (from, to) => Math.hypot(...movesOf([from, to])[0]);
const takeoffsOf = ({ pipe }, corners) => [
  0,
  ...turnsOf(corners).map((turn) => pipe[`takeoff${Math.round(turn)}In`]),
  0,
];

function expectToLeave(scene, end, [point, elbow], takeoff) {
  const length = lengthBetween(point, elbow);
  const socket = end.conn === 'FEMALE' ? scene.pipe.socketDepthIn : 0;
  expect(point).toEqual(end.point);
  expect(
    lengthBetween(
      elbow,
      point.map((value, axis) => value + length * FACE_NORMALS[end.face][axis]),
    ),
  ).toBeLessThan(TOLERANCE);
  expect(length + TOLERANCE).toBeGreaterThan((end.hubLayingIn ?? 0) + Math.max(end.straightIn, 1, socket) + takeoff);
}

function expectClearance({ start, end, passThrough, obstacles, clearanceIn, pipe }, corners) {
  const samples = corners.slice(1).flatMap((corner, index) => samplesAlong(corners[index], corner));
  for (const { box } of obstacles.filter(({ openings }) => openings.length === 0)) {
    const given = [start.point, end.point, ...passThrough].map((point) => gapBetween(point, box));
    const least = Math.min(clearanceIn + pipe.outsideDiaIn / 2, ...given) - TOLERANCE;
    expect(samples.find((point) => gapBetween(point, box) < least)).toBeUndefined();
  }
}

/** Tests the route by measuring it, and then by the app's own check. */
function expectBuildable(scene, corners) {
  const takeoffs = takeoffsOf(scene, corners);
  expectToLeave(scene, scene.start, corners, takeoffs[1]);
  expectToLeave(scene, scene.end, [...corners].reverse(), takeoffs.at(-2));
  for (const turn of turnsOf(corners)) expect(scene.elbowMode.split('_')).toContain(`${Number(turn.toFixed(3))}`);
  movesOf(corners).forEach((move, index) => {
    expect(Math.hypot(...move) + TOLERANCE).toBeGreaterThan(takeoffs[index] + 1 + takeoffs[index + 1]);
    expect(scene.neverRise && move[2] > TOLERANCE).toBe(false);
  });
  expectClearance(scene, corners);
  expect(obstacleHitBy(corners, scene.pipe.outsideDiaIn, scene.obstacles)).toBeNull();
  expect(checkRoute(scene, corners)).toBeNull();
}

/** The middle of the bare pipe of a segment, picked by a share of the route. */
function pointOnPipe(scene, corners, share) {
  const index = Math.floor(share * (corners.length - 1));
  const [from, to] = corners.slice(index);
  const takeoffs = takeoffsOf(scene, corners);
  const along = 0.5 + (takeoffs[index] - takeoffs[index + 1]) / (2 * lengthBetween(from, to));
  return from.map((value, axis) => value + along * (to[axis] - value));
}

function expectToPass(corners, points) {
  const isOn = (point, from, to) =>
    lengthBetween(from, point) + lengthBetween(point, to) < lengthBetween(from, to) + 1e-9;
  const segments = points.map((point) => corners.slice(1).findIndex((to, index) => isOn(point, corners[index], to)));
  expect(segments).not.toContain(-1);
  expect(segments).toEqual([...segments].sort((a, b) => a - b));
}

const shares = fc
  .uniqueArray(fc.nat(9), { minLength: 1, maxLength: 3 })
  .map((tenths) => tenths.sort().map((tenth) => tenth / 10));

test('every kind of room gets a route that can be built, and the same one each time', () => {
  holdsFor(
    24,
    scenesOf('tight', 'open', 'utility', 'drilled', 'rooms', 'basement', 'plant', 'maze', 'site'),
    (scene) => {
      const corners = cornersOf(scene);
      expectBuildable(scene, corners);
      expect(cornersOf(scene)).toEqual(corners);
    },
  );
});

test('every elbow is on the grid where End is', () => {
  holdsFor(20, smallScenes, (scene) => {
    const isOnGrid = (point) => movesOf([scene.start.point, point])[0].every((move) => move % scene.gridStepIn === 0);
    fc.pre(isOnGrid(scene.end.point));
    expect(cornersOf(scene).filter((corner) => !isOnGrid(corner))).toEqual([]);
  });
});

test('rolling offsets never cost more', () => {
  holdsFor(15, smallScenes, (drawn) => {
    const plain = { ...drawn, elbowMode: '90_45' };
    const scene = { ...plain, rollingOffsets: true };
    const corners = cornersOf(scene);
    expectBuildable(scene, corners);
    expect(costOf(scene, corners)).toBeLessThan(costOf(scene, cornersOf(plain)) + TOLERANCE);
  });
});

test('asking for the fewest elbows never adds one', () => {
  holdsFor(15, smallScenes, fc.boolean(), (drawn, rollingOffsets) => {
    const scene = { ...drawn, rollingOffsets, fewestElbows: true };
    const corners = cornersOf(scene);
    expectBuildable(scene, corners);
    expect(corners.length).toBeLessThanOrEqual(cornersOf({ ...scene, fewestElbows: false }).length);
  });
});

test('points that some route passes are passed in order', () => {
  holdsFor(15, smallScenes, shares, (plain, picks) => {
    const known = cornersOf(plain);
    const scene = { ...plain, passThrough: picks.map((share) => pointOnPipe(plain, known, share)) };
    const corners = cornersOf(scene);
    expectBuildable(scene, corners);
    expectToPass(corners, scene.passThrough);
  });
});

test('a route that never rises is found wherever the cheapest one happens not to', () => {
  holdsFor(15, scenesOf('open', 'utility'), (plain) => {
    fc.pre(movesOf(cornersOf(plain)).every(([, , rise]) => rise <= 0));
    const scene = { ...plain, neverRise: true };
    expectBuildable(scene, cornersOf(scene));
  });
});

test('the settings hold together', () => {
  const endChanges = fc.record({
    conn: fc.constant('FEMALE'),
    straightIn: fc.nat(12),
    hubLayingIn: fc.option(fc.nat(4)),
  });
  const switches = fc.record({
    rollingOffsets: fc.boolean(),
    fewestElbows: fc.boolean(),
    neverRise: fc.constantFrom(true, true, true, false),
  });
  holdsFor(
    15,
    scenesOf('open', 'utility', 'drilled'),
    endChanges,
    endChanges,
    switches,
    (drawn, start, end, settings) => {
      const free = { ...drawn, ...settings, start: { ...drawn.start, ...start }, end: { ...drawn.end, ...end } };
      const known = resultOf({ ...free, rollingOffsets: false, fewestElbows: false });
      fc.pre(known.status === 'SOLVED');
      const scene = { ...free, passThrough: [pointOnPipe(free, known.corners, 0.5)] };
      const corners = cornersOf(scene);
      expectBuildable(scene, corners);
      expectToPass(corners, scene.passThrough);
    },
  );
});
