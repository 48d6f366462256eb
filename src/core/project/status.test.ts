import { aProject, anObstacle, aRoute, newId, solvedAlong } from '@test/builders';

import { catalogEntry } from '../catalog/catalog';
import { convertRoute } from './conversion';
import { newRoute } from './create';
import { setCustomFitting } from './fittingEdits';
import { recordSolve, updateNode, updateRoute } from './routeEdits';
import { sceneOf } from './sceneOf';
import { deleteObstacle, removeRoomSide, saveObstacle, setRoom } from './siteEdits';

const PVC_2 = { material: 'PVC', size: '2' };
const { dimensions } = catalogEntry(PVC_2);
const CORNERS = [
  [0, 0, 0],
  [48, 0, 0],
  [48, 36, 0],
];
const FAILED = { status: 'FAILED', failure: { reason: 'No path', obstacleId: null, roomSide: null } };

const route = aRoute();
const column = anObstacle([100, 100, 0], [110, 110, 90]);
const draft = aProject({ routes: [route], obstacles: [column] });
const solved = solvedAlong(draft, route, CORNERS);
const fail = (project) => recordSolve(project, route.id, sceneOf(project, project.routes[0]), FAILED);

describe.each([
  ['a moved end', (project) => updateNode(project, route.id, 'end', { point: [48, 37, 0] })],
  ['another connection', (project) => updateNode(project, route.id, 'start', { conn: 'FEMALE' })],
  ['a named hub', (project) => updateNode(project, route.id, 'end', { hub: { kind: 'UNION', layingLengthIn: 1 } })],
  ['another size', (project) => updateRoute(project, route.id, { size: '3' })],
  ['another clearance', (project) => updateRoute(project, route.id, { clearanceIn: 2 })],
  [
    'a pass-through point',
    (project) => updateRoute(project, route.id, { passThrough: [{ id: newId(), point: [9, 0, 0], source: 'AR' }] }),
  ],
  ['a new obstacle', (project) => saveObstacle(project, anObstacle([0, 9, 0], [1, 10, 1]))],
  [
    'an edited obstacle',
    (project) => saveObstacle(project, { ...column, box: { ...column.box, max: [110, 110, 91] } }),
  ],
  ['a deleted obstacle', (project) => deleteObstacle(project, column.id)],
  ['a removed floor', (project) => removeRoomSide(project, 'minZ')],
  ['other fitting dimensions', (project) => setCustomFitting(project, PVC_2, { ...dimensions, takeoff90In: 3 })],
])('%s', (_, edit) => {
  test('makes a solved route stale, and keeps its path to draw', () => {
    expect(edit(solved).routes[0]).toMatchObject({ status: 'STALE', solution: { corners: CORNERS } });
  });

  test('takes a failed route back to a draft', () => {
    expect(edit(fail(draft)).routes[0]).toMatchObject({ status: 'DRAFT', failure: null });
  });
});

test.each([
  ['a new name', (project) => updateRoute(project, route.id, { name: 'Hot' })],
  [
    'the same point measured again',
    (project) => updateNode(project, route.id, 'end', { point: [48, 36, 0], source: 'TAPE' }),
  ],
  ['an obstacle saved unchanged', (project) => saveObstacle(project, { ...column })],
  ['the room saved unchanged', (project) => setRoom(project, { minZ: 0 })],
  ['confirming the dimensions in force', (project) => setCustomFitting(project, PVC_2, dimensions)],
  ["another size's dimensions", (project) => setCustomFitting(project, { ...PVC_2, size: '3' }, dimensions)],
])('%s leaves a route solved', (_, edit) => {
  expect(edit(solved).routes[0].status).toBe('SOLVED');
});

test('a re-solve takes a stale route to solved or to failed', () => {
  const stale = deleteObstacle(solved, column.id);
  expect(solvedAlong(stale, route, CORNERS).routes[0].status).toBe('SOLVED');
  expect(fail(stale).routes[0]).toMatchObject({ status: 'FAILED', solution: null, failure: { reason: 'No path' } });
});

test('a result whose inputs changed during the solve is dropped', () => {
  const changed = deleteObstacle(draft, column.id);
  expect(recordSolve(changed, route.id, sceneOf(draft, route), { status: 'SOLVED', corners: CORNERS })).toBe(changed);
});

test('a stale route cannot be converted', () => {
  expect(() => convertRoute(deleteObstacle(solved, column.id), route.id, newId)).toThrow('Needs re-solve');
});

test('a material without the size or without 45s clears the one and falls back from the other', () => {
  const rolling = updateRoute(draft, route.id, { elbowMode: '90_45', rollingOffsets: true });
  expect(updateRoute(rolling, route.id, { material: 'CU_COMP' }).routes[0]).toMatchObject({
    size: null,
    elbowMode: '90',
    rollingOffsets: false,
  });
  expect(updateRoute(rolling, route.id, { material: 'CU_PRESS' }).routes[0]).toMatchObject({
    size: '2',
    elbowMode: '90_45',
  });
});

test("a new route takes the last one's pipe, but never its ends or its steering", () => {
  const last = aRoute({ material: 'CU_SOLDER', size: '3/4', clearanceIn: 3, forceAlign: 'Z', neverRise: true });
  expect(newRoute({ routes: [last] }, newId)).toMatchObject({
    name: 'Route 2',
    ...{ material: 'CU_SOLDER', size: '3/4', clearanceIn: 3, forceAlign: 'NONE', neverRise: false },
    start: { point: null, face: null, conn: null },
  });
});
