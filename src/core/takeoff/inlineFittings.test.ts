import { anObstacle, aProject, aRoute, newId } from '@test/builders';
import { jobWith, moving, PVC_2 } from '@test/runs';

import { catalogEntry } from '../catalog/catalog';
import { convertRoute } from '../project/conversion';
import { setCustomFitting } from '../project/fittingEdits';
import { saveObstacle } from '../project/siteEdits';
import { roomiestSpot } from './inlineFittings';
import { cutRefusalOf } from './refusal';
import { takeoffOf } from './routeTakeoff';

// 48 in east from a male Start, then 36 in north to a female End, in 2 in PVC. The elbow's face is 2-7/16 from its
// center, and this valve's is 1 + 1-5/32 from its own.
const valve = (distanceIn, from = 'start') => ({ id: newId(), kind: 'VALVE', layingLengthIn: 2, from, distanceIn });
const job = (inlineFittings, ends) =>
  jobWith([{ name: 'Feed', corners: moving([48], [0, 36]), inlineFittings, ...ends }]);
const takeoff = (project) => takeoffOf(project, project.routes[0]);
const causes = (...args) => takeoff(job(...args)).misfits.map(({ cause }) => cause);

const HUB = { hub: { kind: 'UNION', layingLengthIn: 3 } };

test.each([
  ['before the elbow', 43.40625, +1, 'start', {}, { kind: 'ON_ELBOW' }],
  ['after the elbow', 52.59375, -1, 'start', {}, { kind: 'ON_ELBOW' }],
  ['at a male end', 2.15625, -1, 'start', {}, { kind: 'TOO_NEAR_END', role: 'start' }],
  ['at a female end', 3.3125, -1, 'end', {}, { kind: 'TOO_NEAR_END', role: 'end' }],
  ['at a hub', 6.3125, -1, 'end', { end: HUB }, { kind: 'TOO_NEAR_END', role: 'end' }],
  [
    'at straight pipe',
    12.15625,
    -1,
    'start',
    { start: { straightIn: 10 } },
    { kind: 'IN_END_STRAIGHT', role: 'start' },
  ],
  [
    'at straight pipe past a hub',
    15.15625,
    -1,
    'end',
    { end: { ...HUB, straightIn: 10 } },
    { kind: 'IN_END_STRAIGHT', role: 'end' },
  ],
])('a valve fits right up to its limit %s, and not 1/64 in past it', (_, limit, way, from, ends, cause) => {
  expect(causes([valve(limit, from)], ends)).toEqual([]);
  expect(causes([valve(limit + way / 64, from)], ends)).toMatchObject([cause]);
});

test('a valve beyond the other end is off the run', () => {
  expect(causes([valve(85), valve(85, 'end')])).toEqual(Array(2).fill({ kind: 'OFF_RUN', runLengthIn: 84 }));
});

test('of two valves that overlap, the first keeps its place', () => {
  const first = valve(20);
  expect(causes([first, valve(15.6875)])).toEqual([]);
  expect(causes([first, valve(16)])).toEqual([{ kind: 'OVERLAP', other: first }]);
});

test('the suggested place is the middle of the longest free pipe', () => {
  const spot = (fittings, ends) => roomiestSpot(takeoff(job([], ends)).run, fittings);
  expect(spot([])).toBe(45.5625 / 2);
  expect(spot([valve(23)])).toBe((50.4375 + 82.84375) / 2);
  expect(spot([], { start: { straightIn: 10 } })).toBe((10 + 45.5625) / 2);
});

test('a route is refused for cutting with the cause, and only then', () => {
  const refusal = (project) => cutRefusalOf(project, project.routes[0], 'INCHES');
  const good = job([valve(20)]);
  const converted = convertRoute(good, good.routes[0].id, newId);
  const column = anObstacle([10, -5, -5], [14, 5, 5]);
  const longer = { ...catalogEntry(PVC_2).dimensions, takeoff90In: 3 };

  expect([refusal(good), refusal(converted)]).toEqual([null, null]);
  expect(refusal(job([valve(90)]))).toBe(
    'In “Feed”, the valve 90" from Start does not fit. It is off the run, which is 84" long.',
  );
  expect(refusal(aProject({ routes: [aRoute()] }))).toMatch('Solve it first');
  expect(refusal(saveObstacle(good, column))).toMatch('Re-solve it first');
  expect(refusal(saveObstacle(converted, column))).toMatch('now runs into “Column”');
  expect(refusal(setCustomFitting(converted, PVC_2, longer))).toMatch('other fitting dimensions');
});
