import { doorway, drilledHole, endAt, obstacle, roomOf, sceneBetween } from '@test/rooms/parts';
import { cornersOf, costOf, movesOf } from '@test/rooms/solved';

const start = endAt([0, 0, 0], '+X');
const lengthsOf = (corners) => movesOf(corners).map((move) => Math.hypot(...move));

/** Where the route crosses a plane square to X, as [y, z]. */
function crossingAt(corners, x) {
  const index = corners.findIndex((corner) => corner[0] > x);
  expect(corners[index].slice(1)).toEqual(corners[index - 1].slice(1));
  return corners[index].slice(1);
}

describe('a plain route', () => {
  test('is one segment between facing ends', () => {
    expect(cornersOf(sceneBetween(start, endAt([48, 0, 0], '-X')))).toEqual([
      [0, 0, 0],
      [48, 0, 0],
    ]);
  });

  test('meets an End off the grid exactly', () => {
    const scene = sceneBetween(start, endAt([147.5, 36.1875, 0], '-Y'), { gridStepIn: 6 });
    expect(lengthsOf(cornersOf(scene))).toEqual([147.5, 36.1875]);
  });

  test('cuts a long corner with two 45s', () => {
    const corners = cornersOf(sceneBetween(start, endAt([48, 36, 0], '-Y'), { elbowMode: '90_45' }));
    expect(corners.slice(1, -1)).toEqual([
      [15, 0, 0],
      [48, 33, 0],
    ]);
  });

  test.each(['90', '90_45'])('passes over a crossing pipe rather than under it, in %s mode', (elbowMode) => {
    const obstacles = [obstacle('Pipe', [23, -99, -1], [25, 99, 1])];
    const heights = cornersOf(sceneBetween(start, endAt([48, 0, 0], '-X'), { obstacles, elbowMode })).map(
      ([, , z]) => z,
    );
    expect([Math.min(...heights), Math.max(...heights)]).toEqual([0, elbowMode === '90' ? 6 : 7]);
  });

  test('does not jump a wall that is thinner than the grid step', () => {
    const obstacles = [obstacle('Wall', [26.5, -20, -99], [27.5, 60, 99])];
    const corners = cornersOf(sceneBetween(start, endAt([48, 0, 0], '-X'), { obstacles, gridStepIn: 6 }));
    expect(crossingAt(corners, 27)).toEqual([-24, 0]);
  });

  test.each([36, -36])('enters End from the nearer side under Force Align, at Y = %d', (y) => {
    expect(lengthsOf(cornersOf(sceneBetween(start, endAt([48, y, 0], '-X'), { forceAlign: 'Y' })))).toEqual([48, 36]);
  });

  test('spans the whole measurable range on the finest grid', () => {
    const scene = sceneBetween(endAt([-1e4, -1e4, -1e4], '+X'), endAt([1e4, 1e4, 1e4], '-Z'), { gridStepIn: 0.5 });
    expect(lengthsOf(cornersOf(scene))).toEqual([2e4, 2e4, 2e4]);
  });

  test('keeps a diameter between elbows whose takeoffs are tiny', () => {
    const pipe = { outsideDiaIn: 4, socketDepthIn: 0.25, takeoff90In: 0.5, takeoff45In: null };
    const corners = cornersOf(sceneBetween(start, endAt([30, 0.375, 0], '-X'), { pipe }));
    expect(lengthsOf(corners).reduce((sum, length) => sum + length)).toBeCloseTo(30 + 4 + 4.375);
  });
});

describe('an opening', () => {
  const wallWith = (opening) => [obstacle('Wall', [96, 0, 0], [104, 120, 96], [opening])];
  const room = { ...roomOf([0, 120, 96]), maxX: undefined };

  test('takes a sump line from below the floor out through a hole barely larger than the pipe', () => {
    const obstacles = wallWith(drilledHole(70.3125, 84.0625, 3));
    const corners = cornersOf(
      sceneBetween(endAt([24, 30, -18], '+Z'), endAt([130, 100, 60], '+Z'), { obstacles, room }),
    );
    expect(corners[1]).toEqual([24, 30, 84.0625]);
    expect(crossingAt(corners, 100)).toEqual([70.3125, 84.0625]);
    expect(corners).toHaveLength(6);
  });

  test.each([
    ['a wide round hole', drilledHole(50.25, 40.5, 20), [50.25, 40.5]],
    ['a tight square hole', { ...drilledHole(50.25, 40.5, 3), isRound: false }, [50.25, 40.5]],
    ['a tight slot', doorway(48.75, 3, 80), [50.25, 24]],
    ['a doorway', doorway(48.75, 34, 80), [54, 24]],
    ['a doorway between two lines of the grid', doorway(48.5, 6, 80), [50.6875, 24]],
  ])('is passed where it should be: %s', (_, opening, crossing) => {
    const scene = sceneBetween(endAt([0, 12, 24], '+X'), endAt([150, 12, 24], '-X'), {
      obstacles: wallWith(opening),
      room,
      gridStepIn: 6,
    });
    expect(crossingAt(cornersOf(scene), 100)).toEqual(crossing);
  });

  test('is reached when it is just out of line with Start', () => {
    const obstacles = wallWith(drilledHole(60.375, 48.125, 3));
    const scene = sceneBetween(endAt([0, 60, 48], '+X'), endAt([150, 20, 20], '-X'), { obstacles, room });
    expect(crossingAt(cornersOf(scene), 100)).toEqual([60.375, 48.125]);
  });
});

describe('a rolling offset', () => {
  const settings = { elbowMode: '90_45', rollingOffsets: true };

  test('of 8 by 12 in travels 20.396 in', () => {
    const lengths = lengthsOf(cornersOf(sceneBetween(start, endAt([60, 12, 8], '-X'), settings)));
    expect(lengths).toHaveLength(3);
    expect(lengths[1]).toBeCloseTo(20.396, 3);
  });

  test('is used in the middle of a longer route', () => {
    const obstacles = [
      obstacle('West', [20, -999, -999], [24, 999, 999], [drilledHole(0, 30, 3)]),
      obstacle('East', [60, -999, -999], [64, 999, 999], [drilledHole(12, 38, 3)]),
    ];
    const scene = sceneBetween(endAt([14, 0, 0], '+Z'), endAt([70, 12, 0], '+Z'), { ...settings, obstacles });
    const lengths = lengthsOf(cornersOf(scene));
    expect(lengths).toHaveLength(5);
    expect(lengths[2]).toBeCloseTo(20.396, 3);
  });

  test('fits where nothing else does', () => {
    const room = { minX: 0, maxX: 11, minY: -2.5, maxY: 5.5, minZ: -2.5, maxZ: 5.5 };
    expect(lengthsOf(cornersOf(sceneBetween(start, endAt([11, 3, 3], '-X'), { ...settings, room })))[1]).toBeCloseTo(6);
  });

  test('is not used in 90 only mode', () => {
    const scene = sceneBetween(start, endAt([60, 12, 8], '-X'), { rollingOffsets: true });
    expect(costOf(scene, cornersOf(scene))).toBeCloseTo(80 + 3 * 9.75);
  });
});

test('the fewest elbows come before the cost', () => {
  const scene = sceneBetween(start, endAt([480, 360, 0], '-Y'), { elbowMode: '90_45', fewestElbows: true });
  expect(lengthsOf(cornersOf(scene))).toEqual([480, 360]);
});

test('a route that must never rise goes around what it would have hopped', () => {
  const obstacles = [obstacle('Curb', [20, -30, -99], [28, 40, 1])];
  const corners = cornersOf(sceneBetween(start, endAt([48, 0, 0], '-X'), { obstacles, neverRise: true }));
  expect(crossingAt(corners, 24)).toEqual([-33, 0]);
});

describe('a pass-through point', () => {
  test('on a rail within the clearance of the ceiling is reached', () => {
    const changes = { room: roomOf([120, 96, 96]), passThrough: [[60, 20, 94.5]] };
    const corners = cornersOf(sceneBetween(endAt([10, 20, 40], '+Z'), endAt([110, 20, 40], '+Z'), changes));
    expect(lengthsOf(corners)).toEqual([54.5, 100, 54.5]);
  });

  test('is never left inside an elbow', () => {
    const corners = cornersOf(sceneBetween(start, endAt([48, 36, 0], '-Y'), { passThrough: [[47, 0, 0]] }));
    expect(corners[1][0]).toBeGreaterThanOrEqual(47 + 2.4375);
  });

  test('may lie on a segment that is as short as its elbows allow', () => {
    const scene = sceneBetween(start, endAt([20, 24, -12], '+Z'), { passThrough: [[22.5, 24, 0]] });
    expect(cornersOf(scene)).toHaveLength(5);
  });
});

test("an end's segment holds its hub, its straight pipe and the elbow", () => {
  const pump = endAt([0, 0, 0], '+X', { conn: 'FEMALE', hubLayingIn: 3, straightIn: 10 });
  expect(lengthsOf(cornersOf(sceneBetween(pump, endAt([0, 30.5, 0], '+X'))))[0]).toBe(3 + 10 + 2.4375);
});
