import { expect } from '@playwright/test';

import {
  addObstacle,
  addRoute,
  backToProject,
  button,
  choose,
  createProject,
  dialog,
  field,
  fillPoint,
  group,
  options,
  row,
  setNode,
  shown,
  solve,
} from './support/app';
import {
  expectPoint,
  fillFields,
  holdPhone,
  MOTION_PERMISSIONS,
  press,
  save,
  startTriangulation,
  test,
  UNAVAILABLE,
} from './support/measuring';
import {
  openReview,
  readCostLines,
  readFittings,
  readSegments,
  readTotal,
  segmentRow,
  setPrices,
} from './support/review';
import { axesOnScreen, endPoint, quickView } from './support/viewer';

// 2 in PVC: a socket is 1-5/32 deep. From an elbow's center to the bottom of its socket is 1-9/32 for a 90, 21/32 for a 45.

const NO_PATH = 'No path within limits — widen grid step or move obstacles';
const START = { point: [0, 0, 0], face: '+X', conn: 'Male' };
const END_AHEAD = { point: [48, 0, 0], face: '-X', conn: 'Female' };
const END_AROUND_CORNER = { point: [48, 36, 0], face: '-Y', conn: 'Female' };

async function solveNewRoute(page, route) {
  await addRoute(page, { material: 'PVC', size: '2"', start: START, ...route });
  await solve(page);
}

test('1. a fresh install shows the empty Projects list', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await expect(button(page, 'Create')).toBeVisible();
});

test('2. facing ends take one pipe, cut a socket depth longer', async ({ page }) => {
  await createProject(page);
  await solveNewRoute(page, { end: END_AHEAD });
  await openReview(page);
  expect(await readSegments(page)).toEqual([{ direction: '+X', ctc: '48"', cuts: ['49-3/16"'] }]);
  expect(await readFittings(page)).toEqual({ '90° elbow': 0 });
  await segmentRow(page, 1).click();
  await expect(shown(page, '= 49-5/32"')).toBeVisible();
});

test('3. an end around the corner takes one 90', async ({ page }) => {
  await createProject(page);
  await addRoute(page, { size: '2"', elbows: '90 only', start: START, end: END_AHEAD });
  await setNode(page, 'End', { point: [`4'`, `3' 0"`, 0], face: '-Y' });
  await solve(page);
  await openReview(page);
  expect(await readSegments(page)).toEqual([
    { direction: '+X', ctc: '48"', cuts: ['47-7/8"'] },
    { direction: '+Y', ctc: '36"', cuts: ['34-3/4"'] },
  ]);
  expect(await readFittings(page)).toEqual({ '90° elbow': 1 });
});

test('4. with 45s, the run cuts a blocked corner', async ({ page }) => {
  await createProject(page);
  await addObstacle(page, { kind: 'Column', min: [42, -6, -6], max: [54, 6, 6] });
  await solveNewRoute(page, { elbows: '90 + 45', end: END_AROUND_CORNER });
  await openReview(page);
  // The enlarged box begins at X 39-13/16 and ends at Y 8-3/16. The diagonal is past that Y by X 23-3/16.
  expect(await readSegments(page)).toEqual([
    { direction: '+X', ctc: '15"', cuts: ['15-1/2"'] },
    { direction: '+X +Y', ctc: '46-11/16"', cuts: ['45-3/8"'] },
    { direction: '+Y', ctc: '3"', cuts: ['2-3/8"'] },
  ]);
  expect(await readFittings(page)).toEqual({ '90° elbow': 0, '45° elbow': 2 });
});

test('5. an enclosed End fails, with the reason', async ({ page }) => {
  await createProject(page);
  await addObstacle(page, { name: 'Boiler', min: [40, 28, -8], max: [56, 44, 8] });
  await solveNewRoute(page, { end: END_AROUND_CORNER });
  await expect(shown(page, 'Failed')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/End is inside .Boiler/);
  await expect(page.getByRole('alert')).toContainText(NO_PATH);
  await button(page, 'Edit “Boiler”').click();
  await expect(field(page, 'Max X')).toHaveValue('56"');
});

test("6. the size list holds only the material's own sizes", async ({ page }) => {
  await createProject(page);
  await addRoute(page, { material: 'Copper Press' });
  await expect(options(page, 'Size')).toHaveText([
    '1/2"',
    '3/4"',
    '1"',
    '1-1/4"',
    '1-1/2"',
    '2"',
    '2-1/2"',
    '3"',
    '4"',
  ]);
});

test('7. triangulation from (0, 0) and (100, 0), at 60 and 80 on the +Y side, gives (36, 48, z)', async ({ page }) => {
  await createProject(page);
  await addRoute(page);
  await startTriangulation(page, group(page, 'Start'), [0, 0, 0], [100, 0, 0]);
  await fillFields(page, { 'Tape from A': 60, 'Tape from B': 80, 'Z height': 30 });
  await press(page, 'Continue');
  await choose(dialog(page), /Which side/, /^\+Y/);
  await expectPoint(group(page, 'Result'), ['36"', '48"', '30"']);
  await save(page);
  await expectPoint(group(page, 'Start'), ['36"', '48"', '30"']);
});

test('8. with the camera denied, AR Assist is unavailable and Manual entry still works', async ({ page, context }) => {
  await createProject(page);
  await addRoute(page);
  await context.grantPermissions(MOTION_PERMISSIONS);
  await holdPhone(page, [0, 90, 0]);
  await button(group(page, 'Start'), 'AR Assist').click();
  await expect(shown(page, UNAVAILABLE)).toBeVisible();
  await expect(shown(page, 'Camera access was denied, or no camera would start.')).toBeVisible();

  await press(page, 'Manual');
  await fillPoint(dialog(page), [-48, `12' 3-1/2"`, 0]);
  await save(page);
  await expectPoint(group(page, 'Start'), ['-48"', '147-1/2"', '0"']);
});

test('8. with a camera but no motion sensor, AR Assist is unavailable and leads to the wizard', async ({
  page,
  context,
}) => {
  await createProject(page);
  await addRoute(page);
  await context.grantPermissions(['camera', ...MOTION_PERMISSIONS]);
  await button(group(page, 'Start'), 'AR Assist').click();
  await expect(shown(page, UNAVAILABLE)).toBeVisible();
  await expect(shown(page, 'No motion sensor answered.')).toBeVisible();
  await expect(dialog(page)).not.toContainText(/simulat/i);

  await press(page, 'Tape Wizard');
  await expect(group(page, 'Reference corner')).toBeVisible();
});

test('9. editing an obstacle makes a solved route stale, with a prompt', async ({ page }) => {
  await createProject(page);
  await addObstacle(page, { name: 'Tank', min: [10, 20, 0], max: [30, 40, 50] });
  await solveNewRoute(page, { end: END_AHEAD });
  await backToProject(page);
  await row(page, 'Tank').click();
  await field(page, 'Max Z').fill('60');
  await button(page, 'Save').click();
  await expect(row(page, 'Route 1')).toContainText('Needs re-solve');
  await expect(button(page, 'Re-solve all')).toBeVisible();

  await row(page, 'Route 1').click();
  await expect(shown(page, 'Something has changed. Re-solve before you cut.')).toBeVisible();
  await solve(page);
  await expect(shown(page, 'Solved')).toBeVisible();
});

test('10. a second route avoids a converted one', async ({ page }) => {
  await createProject(page);
  await solveNewRoute(page, { end: END_AHEAD });
  await button(page, 'Convert to obstacle').click();
  await expect(shown(page, 'Converted')).toBeVisible();
  await backToProject(page);
  await solveNewRoute(page, {
    start: { point: [24, -24, 0], face: '+Y', conn: 'Male' },
    end: { point: [24, 24, 0], face: '-Y', conn: 'Female' },
  });
  await openReview(page);
  const segments = await readSegments(page);
  expect(segments.map(({ direction }) => direction)).toEqual(['+Y', '+Z', '+Y', '−Z', '+Y']);

  // Center lines must stay a diameter and the clearance apart.
  const apart = 2.375 + 1;
  const [before, up, , , after] = segments.map(({ ctc }) => parseFloat(ctc));
  expect(up).toBe(6);
  expect(Math.max(before, after)).toBeLessThanOrEqual(24 - apart);
});

test('11. with only the pipe priced, the cost is partial', async ({ page }) => {
  await createProject(page);
  await solveNewRoute(page, { end: END_AROUND_CORNER });
  await backToProject(page);
  await setPrices(page, { '2" PVC': { 'Pipe per foot': '$2.00' } });
  await expect(group(page, 'Cost')).toContainText('Partial');
  await row(page, 'Route 1').click();
  await openReview(page);
  // 47.875 + 34.71875 in is 6.883 ft.
  expect(await readCostLines(page)).toEqual({ '6.883 ft × Pipe': '$13.77', '1 × 90° elbow': '—' });
  expect(await readTotal(page)).toBe('$13.77 (partial)');
});

test('12. Top looks straight down the Z axis', async ({ page }) => {
  await createProject(page);
  await solveNewRoute(page, { end: { ...END_AROUND_CORNER, point: [48, 36, 60] } });
  await quickView(page, 'Top');
  expect(await axesOnScreen(page)).toEqual({ X: [1, 0], Y: [0, 1], Z: [0, 0] });
  // End's height leaves no trace: it is drawn 48 to the right for every 36 up.
  const [[startX, startY], [endX, endY]] = [await endPoint(page, 'start'), await endPoint(page, 'end')];
  expect((startY - endY) / (endX - startX)).toBeCloseTo(36 / 48, 2);
});
