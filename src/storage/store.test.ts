import { anObstacle, aProject, newId } from '@test/builders';
import { aFullProject } from '@test/fullProject';
import { dumpOf, openMemoryDatabase } from '@test/memoryDatabase';

import { unlockRoute } from '@/core/project/conversion';
import { copyOfProject } from '@/core/project/copy';
import { setCustomFitting } from '@/core/project/fittingEdits';
import { deleteRoute } from '@/core/project/routeEdits';
import { deleteObstacle, saveObstacle } from '@/core/project/siteEdits';

import { Store } from './store';

const project = aFullProject();
let database;
let store;

/** Reads from the tables, past anything that the first store holds in memory. */
const reread = async (id = project.id) => (await Store.open(database)).loadProject(id);

beforeEach(async () => {
  database = await openMemoryDatabase();
  store = await Store.open(database);
  await store.addProjects([project]);
});

test('a project comes back exactly as it was stored', async () => {
  expect(await reread()).toEqual(project);
});

test('segments and elbows are stored with their lengths', async () => {
  const { id } = project.routes[0];
  expect(await database.getAllAsync('SELECT ctcIn, cutIn FROM segments WHERE routeId = ? ORDER BY seq', [id])).toEqual([
    { ctcIn: 48, cutIn: 48 - 2.5 + 2 * 1.15625 },
    { ctcIn: 36, cutIn: 36 - 2.5 + 1.15625 - 1.25 },
  ]);
  expect(await database.getAllAsync('SELECT type, angleDeg, atSeq FROM fittingUses', [])).toEqual([
    { type: 'ELBOW90', angleDeg: 90, atSeq: 0 },
  ]);
});

test('deleting a project deletes all of its rows, and no others', async () => {
  const before = await dumpOf(database);
  const copy = copyOfProject(project, newId);
  await store.addProjects([copy]);
  await store.deleteProject(copy.id);
  expect(await dumpOf(database)).toEqual(before);
  await store.deleteProject(project.id);
  expect(Object.values(await dumpOf(database)).flat()).toEqual([]);
});

test.each([
  ['deleting a route', (current) => deleteRoute(current, project.routes[0].id)],
  ['deleting an obstacle', (current) => deleteObstacle(current, project.obstacles[0].id)],
  ['unlocking', (current) => unlockRoute(current, project.routes[0].id)],
])('%s is stored, and so is taking it back', async (_, edit) => {
  expect(await store.editProject(project.id, edit)).toEqual(await reread());
  const { updatedAt } = await store.editProject(project.id, () => project);
  expect(await reread()).toEqual({ ...project, updatedAt });
});

test('overlapping edits all land', async () => {
  const added = Array.from({ length: 20 }, (_, index) => anObstacle([index, 200, 0], [index + 1, 201, 1]));
  await Promise.all(
    added.map((obstacle) => store.editProject(project.id, (current) => saveObstacle(current, obstacle))),
  );
  expect((await reread()).obstacles).toEqual([...project.obstacles, ...added]);
});

test('an edit that changes nothing is not an update', async () => {
  jest.useFakeTimers({ now: new Date('2040-01-01') });
  const saved = await store.editProject(project.id, (current) => ({ ...current })).finally(jest.useRealTimers);
  expect(saved.updatedAt).toBe(project.updatedAt);
});

test('a project holds 5,000 obstacles and refuses the next', async () => {
  const crowded = aProject({ obstacles: Array.from({ length: 5_000 }, () => anObstacle([0, 0, 0], [1, 1, 1])) });
  await store.addProjects([crowded]);
  const oneMore = store.editProject(crowded.id, (current) => saveObstacle(current, anObstacle([0, 0, 0], [1, 1, 1])));
  await expect(oneMore).rejects.toThrow('A project holds at most 5,000 obstacles.');
  expect((await reread(crowded.id)).obstacles).toHaveLength(5_000);
});

test('dimensions that the user enters are remembered, and those that arrive with a project are not', async () => {
  expect(await store.rememberedFittings()).toEqual([]);
  const [fitting] = project.customFittings;
  const dimensions = { ...fitting.dimensions, takeoff90In: 2.75 };
  await store.editProject(project.id, (current) => setCustomFitting(current, fitting, dimensions));
  expect(await store.rememberedFittings()).toEqual([{ material: 'PVC', size: '2', dimensions }]);
});

test('a damaged project is still listed, and opening it is refused', async () => {
  await database.execAsync(`UPDATE routes SET material = 'LEAD'`);
  expect(await store.listProjects()).toMatchObject([{ name: 'Utility room', routeCount: 4 }]);
  await expect(reread()).rejects.toThrow('LEAD');
});
