import { aProject, anObstacle, aRoute, newId, solvedAlong } from '@test/builders';

import { catalogEntry } from '../catalog/catalog';
import { convertRoute, unlockRoute } from './conversion';
import { setCustomFitting } from './fittingEdits';
import { deleteRoute, updateRoute } from './routeEdits';
import { saveObstacle, setRoom } from './siteEdits';
import { clashesOf, cutBlockerOf } from './standing';

const PVC_2 = { material: 'PVC', size: '2' };
const hot = aRoute({ name: 'Hot' });
const cold = aRoute({ name: 'Cold', start: { point: [20, -20, 0], face: '+Y' }, end: { point: [20, 20, 0] } });
const withHot = solvedAlong(aProject({ routes: [hot, cold] }), hot, [
  [0, 0, 0],
  [48, 0, 0],
  [48, 36, 0],
]);
const crossing = solvedAlong(withHot, cold, [
  [20, -20, 0],
  [20, 20, 0],
]);
const converted = convertRoute(crossing, hot.id, newId);
const statuses = ({ routes }) => routes.map(({ status }) => status);

test('solved routes that touch both stand, and clash', () => {
  expect(statuses(crossing)).toEqual(['SOLVED', 'SOLVED']);
  expect(clashesOf(crossing)).toEqual([{ routeIds: [hot.id, cold.id], point: [20, 0, 0] }]);
});

test("converting makes a box of the pipe's diameter for each segment, and the other routes stale", () => {
  expect(statuses(converted)).toEqual(['CONVERTED', 'STALE']);
  expect(
    converted.obstacles.map(({ kind, sourceRouteId, box }) => [kind, sourceRouteId, box.max[2] - box.min[2]]),
  ).toEqual([
    ['ROUTE', hot.id, 2.375],
    ['ROUTE', hot.id, 2.375],
  ]);
});

test('a converted route is locked, but can be renamed along with its boxes', () => {
  expect(() => updateRoute(converted, hot.id, { size: '3' })).toThrow('locked');
  expect(updateRoute(converted, hot.id, { name: 'Supply' }).obstacles.map(({ name }) => name)).toEqual([
    'Supply',
    'Supply',
  ]);
});

test('deleting a converted route takes its boxes too', () => {
  expect(deleteRoute(converted, hot.id)).toMatchObject({ routes: [{ name: 'Cold' }], obstacles: [] });
});

test.each([
  ['nothing', (project) => project, null, 'SOLVED'],
  ['a far obstacle', (project) => saveObstacle(project, anObstacle([90, 90, 0], [99, 99, 9])), null, 'SOLVED'],
  [
    'an obstacle in its clearance',
    (project) => saveObstacle(project, anObstacle([10, 1.5, 0], [14, 9, 9])),
    null,
    'STALE',
  ],
  [
    'an obstacle in its pipe',
    (project) => saveObstacle(project, anObstacle([10, 1, 0], [14, 9, 9])),
    'OBSTACLE_HIT',
    'STALE',
  ],
  [
    'new fitting dimensions',
    (project) => setCustomFitting(project, PVC_2, { ...catalogEntry(PVC_2).dimensions, socketDepthIn: 1.25 }),
    'DIMENSIONS_CHANGED',
    'STALE',
  ],
])('a converted route after %s', (_, edit, blocker, statusOnceUnlocked) => {
  const edited = edit(converted);
  expect(edited.routes[0].status).toBe('CONVERTED');
  expect(cutBlockerOf(edited, edited.routes[0])?.kind ?? null).toBe(blocker);
  expect(unlockRoute(edited, hot.id).routes[0].status).toBe(statusOnceUnlocked);
});

test('a converted route may not be cut from once the ceiling has come down on it', () => {
  const arch = aRoute({ start: { face: '+Z' }, end: { point: [48, 0, 0], face: '+Z' } });
  const built = convertRoute(
    solvedAlong(aProject({ routes: [arch] }), arch, [
      [0, 0, 0],
      [0, 0, 90],
      [48, 0, 90],
      [48, 0, 0],
    ]),
    arch.id,
    newId,
  );
  expect(cutBlockerOf(setRoom(built, { maxZ: 91.25 }), built.routes[0])).toBeNull();
  expect(cutBlockerOf(setRoom(built, { maxZ: 91 }), built.routes[0])).toEqual({ kind: 'ROOM_CHANGED' });
});
