import { drilledHole, endAt, obstacle, roomOf, sceneBetween } from '@test/rooms/parts';
import { randomScene } from '@test/rooms/randomScene';
import { resultOf } from '@test/rooms/solved';

import { checkRoute } from '../check';
import { solve, SOLVE_LIMITS } from '../solve';
import { runToEnd } from '../task';

const REASON = 'No path within limits — widen grid step or move obstacles';

describe('a limit', () => {
  const maze = randomScene('maze', 1);
  const gaveUp = { status: 'FAILED', failure: { reason: REASON, obstacleId: null, roomSide: null } };
  const within = (nodes) => runToEnd(solve(maze, { clock: () => 0, limits: { ...SOLVE_LIMITS, nodes } }));

  test('is 200,000 nodes and 5 s, within which the maze is solved', () => {
    expect(SOLVE_LIMITS).toEqual({ nodes: 200_000, ms: 5_000 });
    expect(resultOf(maze).status).toBe('SOLVED');
  });

  test('of nodes ends the search', () => {
    expect(within(10)).toEqual(gaveUp);
  });

  test('of time ends the search', () => {
    let now = 0;
    expect(runToEnd(solve(maze, { clock: () => (now += 2_000) }))).toEqual(gaveUp);
  });

  test('leaves the route in hand solved', () => {
    let nodes = 20;
    while (within(nodes).status === 'FAILED') nodes += 20;
    expect(checkRoute(maze, within(nodes).corners)).toBeNull();
    const progress = [...solve(maze, { clock: () => 0, limits: { ...SOLVE_LIMITS, nodes } })];
    expect(progress.at(-1)).toBe(1);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
  });
});

const room = roomOf([120, 96, 96]);
const wall = (...openings) => obstacle('Wall', [60, 0, 0], [65, 96, 96], openings);
const boiler = obstacle('Boiler', [90, 20, 0], [110, 40, 50]);
const NEVER = 'and the route is set never to rise.';

// prettier-ignore
test.each([
  ['End is inside "Boiler".', { obstacles: [boiler] }, 'Boiler', null],
  ['End is too close to "Boiler".', { obstacles: [boiler], end: endAt([100, 30, 50], '+X') }, 'Boiler', null],
  ['Start faces "Wall", with no room for an elbow.', { obstacles: [wall()], start: endAt([57, 30, 48], '+X') }, 'Wall', null],
  ['End faces the floor, with no room for an elbow.', { end: endAt([100, 30, 4], '-Z') }, null, 'minZ'],
  ['End faces the floor, with no room for its straight pipe and an elbow.',
    { end: endAt([100, 30, 12], '-Z', { straightIn: 10 }) }, null, 'minZ'],
  ['End faces the floor, with no room for an elbow on the grid. Try a finer grid step.',
    { end: endAt([96, 30, 6], '-Z'), gridStepIn: 6 }, null, 'minZ'],
  ['End faces "Boiler", and cannot turn until it is clear of the floor.',
    { obstacles: [boiler], end: endAt([100, 30, -20], '+Z') }, 'Boiler', 'minZ'],
  ["The pipes at Start and End are in each other's way.", { end: endAt([3, 30, 49], '+Y') }, null, null],
  ['End is closed off by "Wall" and the floor.', { obstacles: [wall()] }, 'Wall', 'minZ'],
  ['The opening in "Wall" is smaller than the pipe.', { obstacles: [wall(drilledHole(30, 48, 2))] }, 'Wall', null],
  ['The only way through lies between the lines of the grid. Try a finer grid step.',
    { obstacles: [obstacle('A', [60, 0, 0], [65, 48, 96]), obstacle('B', [60, 53, 0], [65, 96, 96])] }, null, null],
  ['Pass-through point 1 is inside "Wall". Cut an opening there, or move the point.',
    { obstacles: [wall()], passThrough: [[62, 30, 48]] }, 'Wall', null],
  ['Pass-through point 1 is too far off the center of the opening in "Wall".',
    { obstacles: [wall(drilledHole(30.5, 48, 3))], passThrough: [[62, 30, 48]] }, 'Wall', null],
  ['Pass-through point 2 is beyond the ceiling.', { passThrough: [[30, 30, 48], [62, 30, 99]] }, null, 'maxZ'],
  [`End is higher than Start, ${NEVER}`, { neverRise: true, end: endAt([100, 30, 60], '-X') }, null, null],
  [`Pass-through point 1 is higher than Start, ${NEVER}`, { neverRise: true, passThrough: [[50, 30, 60]] }, null, null],
  [`Start faces up, ${NEVER}`, { neverRise: true, start: endAt([10, 30, 70], '+Z') }, null, null],
  [`End faces down, ${NEVER}`, { neverRise: true, end: endAt([100, 30, 20], '-Z') }, null, null],
  [`End is not far enough below Start for the elbows to fit, ${NEVER}`,
    { neverRise: true, end: endAt([100, 30, 46], '-X') }, null, null],
  [`Every way past the obstacles climbs, ${NEVER}`, { neverRise: true, obstacles: [wall(drilledHole(30, 70, 4))] }, null, null],
])('a hopeless route fails within a fiftieth of the limit: %s', (cause, changes, obstacleId, roomSide) => {
  const scene = sceneBetween(endAt([0, 30, 48], '+X'), endAt([100, 30, 48], '-X'), { room, ...changes });
  expect(resultOf(scene).failure).toEqual({ reason: `${cause} ${REASON}`, obstacleId, roomSide });
  expect(Math.max(0, ...solve(scene, { clock: () => 0 }))).toBeLessThan(0.02);
});
