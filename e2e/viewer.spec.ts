import { expect, test } from '@playwright/test';

import { anObstacle, aProject, aRoute } from '@test/builders';
import { jobWith } from '@test/runs';

import { expectAccessible } from './support/access';
import { button, expectScreen, field, fromMenu, goBack, row } from './support/app';
import { openProject } from './support/files';
import {
  axesOnScreen,
  callout,
  canvas,
  drag,
  drawn,
  endPoint,
  labels,
  middle,
  pinch,
  quickView,
  settled,
  tapLabel,
  tapSegment,
  twoFingerPan,
  wheel,
} from './support/viewer';

const CORNERS = [
  [0, 0, 6],
  [48, 0, 6],
  [48, 36, 6],
  [48, 36, 30],
];
const boiler = anObstacle([0, 20, 0], [20, 40, 36], { name: 'Boiler', kind: 'EQUIPMENT' });
const utilityRoom = () => jobWith([{ name: 'Feed', corners: CORNERS }], { obstacles: [boiler] });

async function openView(page, project) {
  await openProject(page, project);
  await fromMenu(page, project.routes[0].name, '3D View');
  await expectScreen(page, '3D View');
  await settled(page);
}

/** From Start's dot to End's, as `[right, up]`. */
async function startToEnd(page) {
  const [start, end] = [await endPoint(page, 'start'), await endPoint(page, 'end')];
  return [end[0] - start[0], start[1] - end[1]];
}

const span = async (page) => Math.hypot(...(await startToEnd(page)));
const texts = async (page) => (await labels(page)).map(({ text }) => text);

test('the quick views are exact, and fingers, the mouse and Fit move the camera', async ({ page }) => {
  await openView(page, utilityRoom());
  const fitted = await span(page);
  for (const [view, axes, slope] of [
    ['Front', { X: [1, 0], Y: [0, 0], Z: [0, 1] }, 24 / 48],
    ['Side', { X: [0, 0], Y: [1, 0], Z: [0, 1] }, 24 / 36],
    ['Top', { X: [1, 0], Y: [0, 1], Z: [0, 0] }, 36 / 48],
  ]) {
    await quickView(page, view);
    expect(await axesOnScreen(page)).toEqual(axes);
    const [right, up] = await startToEnd(page);
    expect(up / right).toBeCloseTo(slope, 2);
  }

  await quickView(page, 'Corner');
  const corner = await axesOnScreen(page);
  const [center, start] = [await middle(page), await endPoint(page, 'start')];
  await pinch(page, 2);
  const pinched = await span(page);
  expect(pinched / fitted).toBeCloseTo(2, 1);
  const [x, y] = await endPoint(page, 'start');
  expect(Math.hypot(x - 2 * start[0] + center[0], y - 2 * start[1] + center[1])).toBeLessThan(2);

  await twoFingerPan(page, 60, -80);
  const [panX, panY] = await endPoint(page, 'start');
  expect(Math.hypot(panX - x - 60, panY - y + 80)).toBeLessThan(2);

  await wheel(page, 300);
  expect(await span(page)).toBeLessThan(0.7 * pinched);
  expect(await axesOnScreen(page)).toEqual(corner);
  await quickView(page, 'Fit');
  expect(await span(page)).toBeCloseTo(fitted, 0);

  await drag(page, -70, 40);
  const turned = await axesOnScreen(page);
  expect(turned.X[0]).toBeLessThan(corner.X[0] - 0.2);
  expect(turned.Z[1]).toBeLessThan(corner.Z[1] - 0.05);
});

test('a tapped segment shows its cut, and shares its highlight with Review', async ({ page }) => {
  await openView(page, utilityRoom());
  expect(await texts(page)).toEqual(['Start +X', 'End −Z', '48" c-c', '36" c-c', '24" c-c', 'Boiler']);
  // 48, less a 2-7/16 takeoff, plus two sockets of 1-5/32.
  await expect(await tapSegment(page, CORNERS, 1)).toContainText('Cut47-7/8"Center to center 48"');
  await expectAccessible(page);

  await button(page, 'Review').click();
  const rows = page.getByTestId('segment').getByRole('button');
  await expect(rows.first()).toHaveAttribute('aria-expanded', 'true');
  await rows.last().click();
  await goBack(page);
  await expect(callout(page)).toContainText('Segment 3 of 3');
  await button(page, 'Clear selection').click();
  await expect.poll(() => drawn(page, /^selected-/)).toBe('');

  expect(await drawn(page, 'shells')).not.toBe('');
  for (const name of ['Shells', 'Labels']) await page.getByRole('switch', { name }).click();
  expect([await texts(page), await drawn(page, 'shells')]).toEqual([[], '']);
});

test('the keyboard turns, zooms and reads a rolling offset, in the dark with large text', async ({ page }) => {
  const corners = [
    [0, 0, 12],
    [16, 0, 12],
    [16 + Math.hypot(8, 12), 12, 20],
    [48, 12, 20],
  ];
  await page.emulateMedia({ colorScheme: 'dark' });
  await openView(page, jobWith([{ corners, material: 'CU_PRESS', elbowMode: '90_45', rollingOffsets: true }]));
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  const [before, fitted] = [await axesOnScreen(page), await span(page)];

  await button(page, 'Front').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(canvas(page)).toBeFocused();
  await expect(canvas(page)).toContainText('Arrows turn');
  await page.keyboard.press('+');
  await expect.poll(async () => (await span(page)) / fitted).toBeCloseTo(1.25, 2);
  await page.keyboard.press('ArrowLeft');
  expect((await axesOnScreen(page)).X[0]).toBeLessThan(before.X[0]);

  await page.keyboard.type('nn');
  for (const figure of ['Cut≈', 'Rise 8"', 'Roll 12"', 'True offset 14-7/16"', 'Travel 20-3/8"', 'Roll angle 33.7°'])
    await expect(callout(page)).toContainText(figure);
  expect(await drawn(page, 'rollingBoxes')).not.toBe('');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(callout(page)).toBeHidden();
});

test('the site opens what is tapped, and an edit there leaves the route stale, with no cut', async ({ page }) => {
  await openProject(page, utilityRoom());
  await page.goto(`${page.url()}/site`);
  await settled(page);
  await expectAccessible(page);
  await tapLabel(page, 'Boiler');
  await field(page, 'Max Z').fill('40');
  await button(page, 'Save').click();
  await expectScreen(page, 'Site');
  await tapLabel(page, 'Feed');
  await expect(field(page, 'Route name')).toHaveValue('Feed');

  await page.goto(`${page.url()}/view`);
  await expect(await tapSegment(page, CORNERS, 1)).toContainText('No cut.');
  await expect(callout(page)).not.toContainText('47-7/8');
  expect([await drawn(page, /^PVC-/), await drawn(page, /^stale-/)]).toEqual(['', expect.stringContaining('M')]);
});

test('a preview turns sideways but lets the page scroll, and a failed route shows what is to blame', async ({
  page,
}) => {
  const tank = anObstacle([38, 26, 0], [60, 46, 30], { name: 'Tank' });
  const failure = { reason: 'End is inside "Tank".', obstacleId: tank.id, roomSide: null };
  const route = aRoute({ end: { point: [48, 36, 12] }, status: 'FAILED', failure });
  await openProject(page, aProject({ routes: [route], obstacles: [tank] }));
  await row(page, 'Route 1').click();
  await expectScreen(page, 'Route 1');
  const corner = await axesOnScreen(page);
  await drag(page, -80, 0);
  const turned = await axesOnScreen(page);
  expect(turned.X[0]).toBeLessThan(corner.X[0] - 0.2);
  const [, before] = await middle(page);
  await drag(page, 0, -70);
  expect((await middle(page))[1]).toBeLessThan(before - 30);
  expect(await axesOnScreen(page)).toEqual(turned);

  await page.goto(`${page.url()}/view`);
  expect(await texts(page)).toEqual(['Start +X', 'End −Y', 'Tank']);
  expect(await drawn(page, /^fault-/)).not.toBe('');
});
