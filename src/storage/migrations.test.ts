import { readFileSync } from 'node:fs';

import { dumpOf, failingAt, openMemoryDatabase } from '@test/memoryDatabase';

import { takeoffOf } from '@/core/takeoff/routeTakeoff';

import { MIGRATIONS } from './migrations';
import { Store } from './store';

async function openFixture(version) {
  const database = await openMemoryDatabase();
  await database.execAsync(readFileSync(`${__dirname}/fixtures/version-${version}.sql`, 'utf8'));
  return database;
}

test.each(MIGRATIONS.map((_, index) => index + 1))('a database of version %i opens whole', async (version) => {
  const store = await Store.open(await openFixture(version));
  const [{ id }] = await store.listProjects();
  const project = await store.loadProject(id);

  expect(await store.loadSettings()).toMatchObject({ lengthUnit: 'FEET_INCHES' });
  expect(await store.rememberedFittings()).toMatchObject([{ material: 'CU_PRESS', size: '1' }]);
  expect(project).toMatchObject({
    currency: 'CAD',
    room: { minZ: 0, maxZ: 96, minX: -12 },
    prices: [{ pipePerFt: 1.455, elbow45: null, coupling: 0, stockLenFt: 20 }],
    obstacles: [{ name: 'Partition', openings: [{ isRound: true }] }, { kind: 'ROUTE' }, { kind: 'ROUTE' }],
    routes: [
      { status: 'CONVERTED', passThrough: [{ point: [30, 0, 0] }], checklist: { tickedTags: ['1'] } },
      { status: 'SOLVED', rollingOffsets: true, gridStepIn: 0.5 },
      { status: 'FAILED', failure: { reason: 'End is inside "Partition".' } },
      { status: 'DRAFT', size: null, start: { point: null } },
    ],
  });
  // Takeoff 2-1/2, socket 1-5/32; a valve laying 3 at the middle of the 36 in leg, and a union laying 1-1/4 at End.
  expect(takeoffOf(project, project.routes[0]).pieces.map(({ cutIn }) => cutIn)).toEqual([47.8125, 15.15625, 15.25]);
});

test('a database from a newer version is refused, and left as it is', async () => {
  const database = await openFixture(MIGRATIONS.length);
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = await dumpOf(database);
  await expect(Store.open(database)).rejects.toThrow('newer version');
  expect(await dumpOf(database)).toEqual(before);
});

test('a migration that fails to commit leaves nothing behind, and works the next time', async () => {
  const database = await openMemoryDatabase();
  const flaky = failingAt(database);
  flaky.failStatement(['foreign_keys', 'user_version', 'BEGIN', 'CREATE', 'COMMIT'].indexOf('COMMIT'));
  await expect(Store.open(flaky.database)).rejects.toThrow('disk is full');
  expect(await dumpOf(database)).toEqual({});
  expect(await (await Store.open(database)).listProjects()).toEqual([]);
});
