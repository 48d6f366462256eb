import { expect, test } from '@playwright/test';

import { anObstacle, aProject, aRoute } from '../test/builders';
import {
  addRoute,
  button,
  choose,
  createProject,
  dialog,
  field,
  fillPoint,
  fromMenu,
  goBack,
  group,
  options,
  row,
  setRoom,
  shown,
  solve,
  unfold,
} from './support/app';
import { openProject } from './support/files';
import { openReview, readSegments } from './support/review';

async function openEditor(page, route, parts = {}) {
  await openProject(page, aProject({ routes: [route], ...parts }));
  await row(page, route.name).click();
}

test('the sample job opens solved, and projects can be renamed and deleted', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Open a sample job').click();
  await expect(shown(page, 'Solved')).toHaveCount(3);
  await expect(shown(page, 'Clash')).toHaveCount(0);
  await goBack(page);
  await expect(row(page, 'Sample plant room')).toContainText('3 routes');

  await fromMenu(page, 'Sample plant room', 'Rename');
  await field(page, 'Project name').fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await field(page, 'Project name').fill('Oak Street');
  await field(page, 'Project name').press('Enter');
  await fromMenu(page, 'Oak Street', 'Delete');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('switching to Copper Compression leaves three sizes, clears the size and falls back to 90 only', async ({
  page,
}) => {
  await createProject(page);
  await addRoute(page, { material: 'PVC', size: '2"', elbows: '90 + 45' });
  await choose(page, 'Material', 'Copper Compression');
  await expect(options(page, 'Size')).toHaveText(['1/2"', '3/4"', '1"']);
  await expect(group(page, 'Pipe').getByRole('radio', { checked: true })).toHaveText(['Copper Compression', '90 only']);

  await button(page, 'Solve').click();
  await expect(shown(page, 'Choose a size.')).toBeInViewport();
  await expect(group(page, 'Start').getByRole('alert')).toHaveCount(3);
});

test('Force Align on another axis warns in the editor and in Review', async ({ page }) => {
  await openEditor(page, aRoute({ end: { point: [48, 0, 30] } }));
  await unfold(page, /Force Align/);
  await choose(page, 'Force Align', 'Y');
  await expect(shown(page, "Force Align overrides End's face")).toBeHidden();
  await choose(page, 'Force Align', 'Z');
  await expect(shown(page, "Force Align overrides End's face")).toBeVisible();
  await solve(page);
  await openReview(page);
  await expect(shown(page, /End must be turned to face −Z \(down\)\. No fitting is included/)).toBeVisible();
  expect((await readSegments(page)).map(({ direction }) => direction)).toEqual(['+X', '+Z']);
});

test('wrong values get an error beside their field, and stay as typed', async ({ page }) => {
  await openEditor(page, aRoute());
  await button(group(page, 'End'), 'Manual').click();
  await fillPoint(dialog(page), [10001, 0, 0]);
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('alert')).toContainText('X: Use a length from');
  await expect(field(page, 'X')).toHaveValue('10001');
  await field(page, 'X').fill('0');
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Start and End can't be the same point.");
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await unfold(page, /Clearance/);
  await field(page, 'Clearance').fill('25');
  await button(page, 'Solve').click();
  await expect(page.getByRole('alert')).toHaveText('Use a length from 0" to 24".');
  await expect(field(page, 'Clearance')).toHaveValue('25');
  await field(page, 'Clearance').fill('2');
  await goBack(page);

  await button(page, 'Add obstacle').click();
  await fillPoint(page, [10, 10, 0], 'Min');
  await fillPoint(page, [20, 10, 5], 'Max');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Max Y must be more than min Y.');
  await expect(field(page, 'Max Y')).toHaveAttribute('aria-invalid', 'true');
});

test('an obstacle can be entered as a corner and a size, and duplicated', async ({ page }) => {
  await createProject(page);
  await button(page, 'Add obstacle').click();
  await choose(page, 'Kind', 'Column');
  await fillPoint(page, [10, 20, 0], 'Min');
  await field(page, 'Max X').fill('18');
  await choose(page, 'Enter it as', 'Corner and size');
  await expect(field(page, 'Size X')).toHaveValue('8"');
  await field(page, 'Size Y').fill('8-1/2');
  await field(page, 'Size Z').fill(`8'`);
  await field(page, 'Size Z').press('Enter');
  await fromMenu(page, 'Column', 'Duplicate');
  await field(page, 'Shift X').fill(`10'`);
  await button(page, 'Duplicate').click();
  await row(page, 'Column 2').click();
  for (const [label, value] of Object.entries({
    'Min X': '130"',
    'Max X': '138"',
    'Max Y': '28-1/2"',
    'Max Z': '96"',
  })) {
    await expect(field(page, label)).toHaveValue(value);
  }
});

test('a wall across the room stops a route until a door is cut in it', async ({ page }) => {
  const route = aRoute({ start: { point: [0, 10, 40] }, end: { point: [100, 10, 40], face: '-X' } });
  await openProject(
    page,
    aProject({
      routes: [route],
      obstacles: [anObstacle([48, 0, 0], [52.5, 96, 96], { name: 'Partition', kind: 'WALL' })],
    }),
  );
  await setRoom(page, { 'Ceiling at Z': 96, 'South wall at Y': 0, 'North wall at Y': 96 });
  await row(page, 'Route 1').click();
  await solve(page);
  await expect(shown(page, 'Failed')).toBeVisible();
  await goBack(page, 2);

  await row(page, 'Partition').click();
  await button(page, 'Add opening').click();
  await choose(page, 'Shape', 'Door or slot');
  for (const [label, value] of Object.entries({ 'From Y': '40', 'From Z': '0', 'To Y': '72', 'To Z': '80' }))
    await field(page, label).fill(value);
  await button(page, 'Cut opening').click();
  await button(page, 'Save').click();
  await row(page, 'Route 1').click();
  await solve(page);
  await openReview(page);
  // The jamb is at Y 40. With the clearance and half the pipe that is 42-3/16, so the first whole step is 33 from Y 10.
  expect((await readSegments(page))[1]).toEqual({ direction: '+Y', ctc: '33"', cuts: ['30-7/16"'] });
});

test('Review says how far two ends are out of line, and what that costs', async ({ page }) => {
  await openEditor(page, aRoute({ start: { point: [0, 0, 30] }, end: { point: [48, 0.375, 30], face: '-X' } }));
  await solve(page);
  await openReview(page);
  await expect(shown(page, 'The ends are 3/8" out of line')).toBeVisible();
  await expect(shown(page, /it costs 4 elbows\. Move End 3\/8" south/)).toBeVisible();
});

test('where the floor is in the way, the failure offers to remove it', async ({ page }) => {
  await openEditor(page, aRoute({ start: { point: [0, 0, 3], face: '-Z' }, end: { point: [48, 0, 3], face: '-Z' } }));
  await solve(page);
  await expect(page.getByRole('alert')).toContainText(/Start .* floor/);
  await button(page, 'Remove the floor and solve').click();
  await expect(shown(page, 'Solved')).toBeVisible();
});

test('ends out of line by less than a tape can read are lined up in one tap', async ({ page }) => {
  await openEditor(page, aRoute({ start: { point: [0, 0, 30] }, end: { point: [48, 0.02, 30], face: '-X' } }));
  await solve(page);
  await button(page, 'Line them up and solve').click();
  await expect(shown(page, '48" c-c')).toBeVisible();
});
