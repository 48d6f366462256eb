import { doorway, drilledHole, endAt, obstacle, roomOf, sceneBetween } from '@test/rooms/parts';
import { randomRuns } from '@test/rooms/randomScene';
import { cornersOf, costOf, resultOf, stoppedClock } from '@test/rooms/solved';

import { checkRoute } from './check';
import { findClashes } from './clashes';
import { pipeBoxes } from './pipeBoxes';
import { planTogether } from './planTogether';
import { runToEnd } from './task';

const run = (id, start, end, changes) => ({ id, name: id, scene: sceneBetween(start, end, changes) });
const plan = (runs) => runToEnd(planTogether(runs, stoppedClock));

const converted = ({ id, scene }, corners) =>
  pipeBoxes(corners, scene.pipe.outsideDiaIn).map(({ min, max }) => ({ ...obstacle(id, min, max), sourceRouteId: id }));

function expectPlanned(runs) {
  const result = plan(runs);
  expect(result).toMatchObject({ status: 'PLANNED', routes: { length: runs.length } });
  const placed = result.routes.map((route) => ({ ...runs.find(({ id }) => id === route.id), ...route }));
  for (const { id, scene, corners } of placed) {
    const others = placed.filter((other) => other.id !== id).flatMap((other) => converted(other, other.corners));
    expect(checkRoute({ ...scene, obstacles: [...scene.obstacles, ...others] }, corners)).toBeNull();
  }
  expect(findClashes(placed.map(({ id, corners, scene }) => ({ id, corners, ...scene.pipe })))).toEqual([]);
  expect(result.cost).toBeCloseTo(placed.reduce((sum, { scene, corners }) => sum + costOf(scene, corners), 0));
  return result;
}

test('three runs are planned where solving them in order blocks the last', () => {
  const room = { minZ: 0 };
  const runs = [
    run('Hot', endAt([0, 0, 48], '+X'), endAt([96, 0, 48], '-X'), { room }),
    run('Cold', endAt([0, 12, 48], '+X'), endAt([96, 12, 48], '-X'), { room }),
    run('Recirculation', endAt([48, 0, 43], '+Z'), endAt([48, 60, 72], '-Y'), { room }),
  ];
  const obstacles = runs.slice(0, 2).flatMap((first) => converted(first, cornersOf(first.scene)));
  expect(resultOf({ ...runs[2].scene, obstacles }).failure.reason).toContain('Start faces "Hot"');
  expect(expectPlanned(runs)).toEqual(plan(runs));
});

test.each(['90', '90_45'])('ten runs leave ports 3 in apart and cross fifty boxes, in %s mode', (elbowMode) => {
  expectPlanned(randomRuns(1, { elbowMode }));
});

test.each([
  [0, 6],
  [6, 0],
])('crossing runs with clearances of %d and %d in keep the larger', (first, second) => {
  const { routes } = expectPlanned([
    run('A', endAt([0, 0, 0], '+X'), endAt([96, 0, 0], '-X'), { clearanceIn: first }),
    run('B', endAt([48, -48, 0], '+Y'), endAt([48, 48, 0], '-Y'), { clearanceIn: second }),
  ]);
  expect(Math.max(...routes[1].corners.map(([, , z]) => z))).toBe(Math.ceil(6 + 2.375));
});

describe('with one hole in line and a door far off', () => {
  const siteWith = (...openings) => ({
    room: roomOf([120, 240, 96]),
    obstacles: [obstacle('Wall', [58, 0, 0], [62, 240, 96], openings)],
  });
  const runsIn = (site) => [
    run('Middle', endAt([0, 100, 48], '+X'), endAt([120, 100, 48], '-X'), site),
    run('South', endAt([0, 20, 48], '+X'), endAt([120, 20, 48], '-X'), site),
  ];

  test('the order that costs least in all is kept', () => {
    const { routes, ordersTried } = expectPlanned(runsIn(siteWith(drilledHole(20, 48, 3), doorway(200, 34, 80))));
    expect(routes[0]).toMatchObject({ id: 'South', corners: { length: 2 } });
    expect(ordersTried).toBe(2);
  });

  test('the run that cannot be placed without the door is named', () => {
    expect(plan(runsIn(siteWith(drilledHole(20, 48, 3))))).toMatchObject({ status: 'FAILED', routeId: 'South' });
  });
});

test("each run's own settings hold", () => {
  expectPlanned([
    run('Rolled', endAt([0, 0, 40], '+X'), endAt([96, 24, 56], '-X'), { elbowMode: '90_45', rollingOffsets: true }),
    run('Relief', endAt([0, 3, 40], '+X', { straightIn: 12 }), endAt([60, -20, 6], '+Z'), { neverRise: true }),
    run('Railed', endAt([0, 6, 40], '+X'), endAt([96, 0, 40], '-X'), {
      passThrough: [[48, 10.5, 70]],
      fewestElbows: true,
    }),
  ]);
});
