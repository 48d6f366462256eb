import { expect, test } from '@playwright/test';

import {
  addObstacle,
  addRoute,
  backToProject,
  button,
  createProject,
  duplicateRoute,
  planTogether,
  setRoom,
  solve,
} from './support/app';
import { exportPdf } from './support/exports';
import { addInlineFitting, openReview } from './support/review';

// Five real jobs, each from an empty app to its PDF. An elbow's allowance runs from its center to the bottom of its socket.

/** The PDF's cut lists, as `tag direction cut`. */
function cutsIn({ text }) {
  return [...text.matchAll(/^(\d+[a-z]?) ([+−][XYZ]) .* (\S+")$/gm)].map(([, ...columns]) => columns.join(' '));
}

test('a water heater swap in 3/4 in soldered copper, from a nipple on the tank, with a valve', async ({ page }) => {
  await createProject(page, 'Heater swap');
  await addObstacle(page, { name: 'Water heater', min: [20, 20, 0], max: [42, 42, '59-1/2'] });
  await addRoute(page, {
    material: 'Copper Solder',
    size: '3/4"',
    start: { point: ['27-1/16', 31, `5' 3/16"`], face: '+Z', conn: 'Female', hub: ['Adapter', '5/8'] },
    end: { point: ['4-5/16', '12-9/16', `6' 6-7/16"`], face: '+X', conn: 'Female' },
  });
  await solve(page);
  await openReview(page);
  await addInlineFitting(page, { layingLength: '1-1/2', distance: 8 });
  const pdf = await exportPdf(page);
  // Center to center: 8 + 10-1/4, 18-7/16 and 22-3/4. The allowance is 1/2.
  expect(cutsIn(pdf)).toEqual(['1a +Z 6-5/8"', '1b +Z 9"', '2 −Y 17-7/16"', '3 −X 22-1/4"']);
  for (const line of [/90° elbow 2/, /Adapter 1/, /Valve 1/]) expect(pdf.text).toMatch(line);
});

test('a pool pad in 2 in PVC, with 10 in straight before the pump', async ({ page }) => {
  await createProject(page, 'Pool pad');
  await addObstacle(page, { name: 'Pump', min: [30, 30, 0], max: [54, 42, 14] });
  await addRoute(page, {
    size: '2"',
    start: { point: ['22-3/16', '10-1/2', '4-1/16'], face: '+Z', conn: 'Female' },
    end: { point: [30, '36-5/16', '11-7/16'], face: '-X', conn: 'Male', straight: 10 },
  });
  await solve(page);
  await openReview(page);
  // The riser is too near the pump, so the run backs off by the shortest leg there is, 5-7/8. The allowance is 1-9/32.
  expect(cutsIn(await exportPdf(page))).toEqual(['1 +Z 6-1/8"', '2 −X 3-5/16"', '3 +Y 23-1/4"', '4 +X 13-9/16"']);
});

test('a softener loop from two stubs 2 in out of a wall', async ({ page }) => {
  const stub = (y) => ({ point: [2, y, '52-5/16'], face: '+X', conn: 'Female' });
  const port = (y) => ({ point: ['19-9/16', y, 44], face: '+Z', conn: 'Male' });
  await createProject(page, 'Softener loop');
  await setRoom(page, { 'West wall at X': 0 });
  await addObstacle(page, { name: 'Softener', min: [14, 30, 0], max: [26, 56, 44] });
  for (const route of [
    { name: 'Hard in', material: 'Copper Solder', size: '1"', start: stub('40-1/16'), end: port('35-3/16') },
    { name: 'Soft out', start: stub('46-1/16'), end: port('51-7/16') },
  ]) {
    await addRoute(page, route);
    await solve(page);
    await backToProject(page);
  }
  // Center to center: 17-9/16, then 4-7/8 or 5-3/8, then 8-5/16. The allowance is 21/32, and a socket 0.91.
  expect(cutsIn(await exportPdf(page))).toEqual([
    ...['1 +X 16-15/16"', '2 −Y 3-9/16"', '3 −Z 8-9/16"'],
    ...['1 +X 16-15/16"', '2 +Y 4-1/16"', '3 −Z 8-9/16"'],
  ]);
});

test('a boiler room with three press runs side by side, over 20 ft long', async ({ page }) => {
  await createProject(page, 'Boiler room');
  await addObstacle(page, { name: 'Boiler', min: [0, 10, 0], max: [30, 42, '48-3/16'] });
  await addRoute(page, {
    material: 'Copper Press',
    size: '1-1/2"',
    start: { point: ['10-1/16', 20, '48-3/16'], face: '+Z', conn: 'Male' },
    end: { point: [`22' 6-9/16"`, 20, '96-5/16'], face: '-X', conn: 'Male' },
  });
  await backToProject(page);
  await duplicateRoute(page, 'Route 1', [0, '5-1/16', 0]);
  await duplicateRoute(page, 'Route 2', [0, '5-1/16', 0]);
  await planTogether(page);
  await button(page, 'Apply').click();
  const pdf = await exportPdf(page, { estimates: 1 });
  // Center to center: 48-1/8 and 260-1/2. The allowance is 1.98, a socket 1-7/16 and a coupling's gap 0.2.
  const run = ['1 +Z 47-9/16"', '2a +X 120"', '2b +X 120"', '2c +X 19-9/16"'];
  expect(cutsIn(pdf)).toEqual([...run, ...run, ...run]);
  expect(pdf.text).toContain('8 sticks of 10 ft');
  expect(pdf.text).not.toContain('≈');
});

test('a sump discharge, from below the floor and through a hole in a wall', async ({ page }) => {
  await createProject(page, 'Sump discharge');
  await setRoom(page, { 'Ceiling at Z': 96, 'South wall at Y': 0, 'North wall at Y': 96 });
  const hole = { 'Center Y': '40-7/16', 'Center Z': '84-9/16', Diameter: '2-1/2' };
  await addObstacle(page, { kind: 'Wall', min: [60, 0, 0], max: [68, 96, 96], hole });
  await addRoute(page, {
    size: '1-1/2"',
    start: { point: ['18-3/16', '24-1/2', '-14-5/16'], face: '+Z', conn: 'Male' },
    end: { point: ['74-1/16', '40-7/16', 70], face: '+Z', conn: 'Female' },
  });
  await solve(page);
  await openReview(page);
  // Center to center: 98-7/8, 15-15/16, 55-7/8 and 14-9/16. The allowance is 1, and a socket 1-1/8.
  expect(cutsIn(await exportPdf(page))).toEqual(['1 +Z 99"', '2 +Y 13-15/16"', '3 +X 53-7/8"', '4 −Z 13-9/16"']);
});
