import { doorway, drilledHole, endAt, obstacle, sceneBetween } from '@test/rooms/parts';

import { checkRoute } from './check';

const route = (text) => text.split(' ').map((corner) => corner.split(',').map(Number));

/** The ends are the route's own first and last corners, and face each other along X. */
function faultOf(text, changes) {
  const corners = route(text);
  return checkRoute(sceneBetween(endAt(corners[0], '+X'), endAt(corners.at(-1), '-X'), changes), corners);
}

const STRAIGHT = '0,0,0 48,0,0';
const STEP_UP = '0,0,0 20,0,0 20,0,12 48,0,12';
const ROLLED = '0,0,0 10,0,0 20,6,8 48,6,8';
const wallAt = (y) => ({ obstacles: [obstacle('Wall', [10, y, -9], [30, 9, 9])] });
const wallWith = (...openings) => ({ obstacles: [obstacle('Wall', [20, -50, -50], [24, 50, 50], openings)] });
const hubs = (length) => ({
  start: endAt([0, 0, 0], '+X', { conn: 'FEMALE', hubLayingIn: 3 }),
  end: endAt([length, 0, 0], '-X', { conn: 'FEMALE', hubLayingIn: 2 }),
});

// prettier-ignore
test.each([
  ['touches the clearance', STRAIGHT, wallAt(2.1875)],
  ['is exactly as long as its fittings', '0,0,0 3.4375,0,0 3.4375,0,5.875 48,0,5.875', {}],
  ['holds both hubs and their sockets', '0,0,0 7.3125,0,0', hubs(7.3125)],
  ['leaves the tank that Start sits on', STRAIGHT, { obstacles: [obstacle('Tank', [-9, -9, -9], [0, 9, 9])] }],
  ['runs as close to a wall as its ends stand', STRAIGHT, { obstacles: [obstacle('Wall', [-9, 1.25, -9], [60, 9, 9])] }],
  ['comes in from beyond a side of the room', STEP_UP, { room: { minX: 10 } }],
  ['goes through the center of a tight hole', STRAIGHT, wallWith(drilledHole(0, 0, 2.375), drilledHole(4, 0, 3))],
  ['rolls an offset', ROLLED, { elbowMode: '90_45', rollingOffsets: true }],
  ['passes its points in order', STEP_UP, { passThrough: [[5, 0, 0], [17.5625, 0, 0], [20, 0, 6]] }],
])('a route passes that %s', (_, corners, changes) => {
  expect(faultOf(corners, changes)).toBeNull();
});

// prettier-ignore
test.each([
  ['does not begin at Start', STRAIGHT, { start: endAt([0.001, 0, 0], '+X') }],
  ['does not finish at End', STRAIGHT, { end: endAt([49, 0, 0], '-X') }],
  ['does not leave Start along its face', STRAIGHT, { start: endAt([0, 0, 0], '+Y') }],
  ['enters End from the wrong direction', STRAIGHT, { forceAlign: 'Z' }],
  ['No allowed elbow makes the turn after segment 1', '0,0,0 10,0,0 20,10,0 48,10,0', {}],
  ['No allowed elbow makes the turn after segment 2', '0,0,0 9,0,0 18,9,0 27,9,9 48,9,9', { elbowMode: '90_45' }],
  ['Segment 2 runs at an angle', '0,0,0 10,0,0 10,9,9 48,9,9', {}],
  ['Segment 2 runs at an angle', ROLLED, { elbowMode: '90_45' }],
  ['Segment 2 is too short', '0,0,0 20,0,0 20,0,5.8 48,0,5.8', {}],
  ['Segment 1 is too short', STEP_UP, { start: endAt([0, 0, 0], '+X', { straightIn: 18 }) }],
  ['Segment 1 is too short', '0,0,0 7.25,0,0', hubs(7.25)],
  ['Segment 2 climbs', STEP_UP, { neverRise: true }],
  ['misses pass-through point 1', STEP_UP, { passThrough: [[18, 0, 0]] }],
  ['misses pass-through point 2', STRAIGHT, { passThrough: [[30, 0, 0], [10, 0, 0]] }],
  ['Segment 1 runs into segment 4', '0,0,0 30,0,0 30,9,0 20,9,0 20,-9,0 48,-9,0', {}],
  ['Segment 4 runs into the existing pipe at Start', '0,0,0 9,0,0 9,9,0 -5,9,0 -5,-9,0 48,-9,0', {}],
  ['Segment 1 comes too close to "Wall"', STRAIGHT, wallAt(2.125)],
  ['Segment 1 comes too close to "Wall"', STRAIGHT, wallWith(drilledHole(0, 0, 2.25))],
  ['Segment 1 comes too close to "Wall"', STRAIGHT, wallWith(drilledHole(0, 0.0625, 12))],
  ['Segment 1 comes too close to "Wall"', STRAIGHT, wallWith(drilledHole(0, 20, 3))],
  ['Segment 1 comes too close to "Wall"', '0,0,9 48,0,9', wallWith(doorway(-2, 34, 40))],
  ['Segment 2 comes too close to the west wall', STEP_UP, { room: { minX: 19 } }],
])('a route is refused: %s', (fault, corners, changes) => {
  expect(faultOf(corners, changes)).toContain(fault);
});

test.each([
  '0,0,0',
  '0,0,0 NaN,0,0 48,0,0',
  '0,0,0 9,0 48,0,0',
  '0,0,0 0,0,0 48,0,0',
  '0,0,0 1e300,0,0 48,0,0',
  '0,0,0 9,0,0 48,0,0',
])('garbage is refused: %s', (text) => {
  const scene = sceneBetween(endAt([0, 0, 0], '+X'), endAt([48, 0, 0], '-X'));
  expect(checkRoute(scene, route(text))).toEqual(expect.any(String));
});
