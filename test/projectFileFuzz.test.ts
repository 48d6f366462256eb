import fc from 'fast-check';

import { writeCsv } from '@/core/documents/csv';
import { jobOf } from '@/core/documents/job';
import { copyOfProject } from '@/core/project/copy';
import { readProjectFile } from '@/core/projectFile/read';
import { writeProjectFile } from '@/core/projectFile/write';
import { takeoffsOf } from '@/core/takeoff/routeTakeoff';
import { Store } from '@/storage/store';

import { newId } from './builders';
import { FORMAT_1 } from './formatOne';
import { openMemoryDatabase } from './memoryDatabase';

/** Every value in a file, as its holder and its key. */
const slotsOf = (value) =>
  Object.keys(value && typeof value === 'object' ? value : {}).flatMap((key) => [[value, key], ...slotsOf(value[key])]);

const plausible = fc.constantFrom(null, 0, 1e-9, 1e300, '', [], {}, true, 'SOLVED', 'CONVERTED', 'CU_COMP', '4', '-Z');
const change = fc.oneof(
  fc.oneof(plausible, fc.jsonValue({ maxDepth: 2 })).map((value) => () => value),
  fc.constant(() => undefined),
  fc.constant((old) => (Array.isArray(old) ? [...old, ...old] : old)),
  {
    weight: 3,
    arbitrary: fc
      .constantFrom(1 / 16, -1, 12, -48)
      .map((step) => (old) => (typeof old === 'number' ? old + step : old)),
  },
);

const changedValues = fc.array(fc.tuple(fc.noBias(fc.nat()), change), { minLength: 1, maxLength: 3 }).map((changes) => {
  const file = JSON.parse(FORMAT_1);
  const slots = slotsOf(file);
  for (const [place, changed] of changes) {
    const [holder, key] = slots[place % slots.length];
    holder[key] = changed(holder[key]);
  }
  return JSON.stringify(file);
});

const changedText = fc
  .tuple(fc.noBias(fc.nat(FORMAT_1.length)), fc.nat(40), fc.string({ unit: 'binary', maxLength: 3 }))
  .map(([at, count, text]) => FORMAT_1.slice(0, at) + text + FORMAT_1.slice(at + count));

test('a damaged file is refused in plain words, or opens as a project that can be stored, drawn and saved again', async () => {
  const store = await Store.open(await openMemoryDatabase());
  const seen = { refused: 0, opened: 0, rejectedRoutes: 0 };

  const property = fc.asyncProperty(fc.oneof({ weight: 3, arbitrary: changedValues }, changedText), async (text) => {
    let contents;
    try {
      contents = readProjectFile(text);
    } catch (error) {
      seen.refused++;
      return void expect(error.message).toMatch(/^(It (is|was|holds) |(A project|“.+”) is damaged\. )/s);
    }
    seen.opened++;
    seen.rejectedRoutes += contents.rejectedRoutes.length;

    const project = copyOfProject(contents.projects[0], newId);
    await store.addProjects([project]);
    const stored = await store.loadProject(project.id);
    expect(readProjectFile(writeProjectFile([stored]))).toEqual({ projects: [project], rejectedRoutes: [] });
    const points = takeoffsOf(project, project.routes).flatMap(({ fittings }) =>
      fittings.flatMap(({ point }) => point),
    );
    expect(points.every(Number.isFinite)).toBe(true);

    const request = { project, unit: 'INCHES' };
    for (const { solution, start, end } of jobOf(request).routes)
      expect([solution.corners[0], solution.corners.at(-1)]).toEqual([start.point, end.point]);
    expect(writeCsv(request, { withCost: true })).not.toMatch(/NaN|Infinity|undefined/);
  });
  await fc.assert(property, { seed: 8, numRuns: 400 });
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(25);
});
