import { anObstacle, aRoute, newId, solvedAlong } from '@test/builders';
import { aFullProject } from '@test/fullProject';
import { dumpOf, failingAt, openMemoryDatabase } from '@test/memoryDatabase';

import { convertRoute, unlockRoute } from '@/core/project/conversion';
import { setCustomFitting } from '@/core/project/fittingEdits';
import { deleteRoute, updateNode, updateRoute, withRoute } from '@/core/project/routeEdits';
import { deleteObstacle, saveObstacle, setRoom } from '@/core/project/siteEdits';

import { Store } from './store';

const project = aFullProject();
const [converted, solved, failed] = project.routes;
const [fitting] = project.customFittings;
const edit = (change) => (store) => store.editProject(project.id, change);

const WRITES = {
  'open a backup': (store) => store.addProjects([aFullProject(), aFullProject()]),
  'delete a project': (store) => store.deleteProject(project.id),
  'change a setting': (store) => store.saveSettings({ lengthUnit: 'MILLIMETERS' }),
  'rename a project': edit((current) => ({ ...current, name: 'Boiler room' })),
  'add a route': edit((current) => withRoute(current, aRoute())),
  'move an end': edit((current) => updateNode(current, solved.id, 'end', { point: [1, 2, 3] })),
  'record a solve': edit((current) =>
    solvedAlong(current, failed, [
      [0, 0, 0],
      [9, 0, 0],
      [9, 9, 0],
    ]),
  ),
  'remove a valve': edit((current) => updateRoute(current, converted.id, { inlineFittings: [], checklist: null })),
  convert: edit((current) => convertRoute(current, solved.id, newId)),
  unlock: edit((current) => unlockRoute(current, converted.id)),
  'delete a route': edit((current) => deleteRoute(current, converted.id)),
  'add an obstacle': edit((current) => saveObstacle(current, anObstacle([0, 0, 0], [1, 1, 1]))),
  'delete an obstacle': edit((current) => deleteObstacle(current, project.obstacles[0].id)),
  'change the room': edit((current) => setRoom(current, {})),
  'change prices': edit((current) => ({ ...current, prices: [{ ...current.prices[0], pipePerFt: 2 }] })),
  'enter dimensions': edit((current) => setCustomFitting(current, fitting, { ...fitting.dimensions, takeoff90In: 3 })),
};

test.each(Object.entries(WRITES))('%s: a failure at any statement changes nothing', async (_, write) => {
  const database = await openMemoryDatabase();
  const flaky = failingAt(database);
  const store = await Store.open(flaky.database);
  await store.addProjects([project]);
  await store.loadProject(project.id);
  const before = await dumpOf(database);

  let failures = 0;
  for (; ; failures++) {
    flaky.failStatement(failures);
    const error = await write(store).then(
      () => null,
      (thrown) => thrown,
    );
    if (!error) break;
    expect(error.message).toBe('database or disk is full');
    expect(await dumpOf(database)).toEqual(before);
    expect(await store.loadProject(project.id)).toEqual(project);
  }
  // BEGIN, at least one write, and COMMIT.
  expect(failures).toBeGreaterThanOrEqual(3);
  expect(await dumpOf(database)).not.toEqual(before);
});
