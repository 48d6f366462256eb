import { expect, test } from '@playwright/test';

import { anObstacle, aProject, aRoute, solvedAlong } from '../test/builders';
import {
  addObstacle,
  backToProject,
  button,
  duplicateRoute,
  expectScreen,
  field,
  fromMenu,
  goBack,
  planTogether,
  row,
  shown,
  solve,
} from './support/app';
import { openProject } from './support/files';
import { openReview, readSegments, segmentRow } from './support/review';
import { axesOnScreen, callout, drag, drawn, endPoint, pinch, tapSegment } from './support/viewer';

const straightRun = (name, from, to, axis) =>
  aRoute({ name, start: { point: from, face: `+${axis}` }, end: { point: to, face: `-${axis}` } });

async function solveRoute(page, name) {
  await row(page, name).click();
  await solve(page);
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drag orbits, a pinch zooms, and a picked segment is the same one in Review', async ({ page }) => {
    const route = aRoute();
    const corners = [
      [0, 0, 0],
      [48, 0, 0],
      [48, 36, 0],
    ];
    const spanOnScreen = async () => {
      const [start, end] = [await endPoint(page, 'start'), await endPoint(page, 'end')];
      return Math.hypot(end[0] - start[0], end[1] - start[1]);
    };
    await openProject(page, solvedAlong(aProject({ routes: [route] }), route, corners));
    await fromMenu(page, route.name, '3D View');

    const before = await axesOnScreen(page);
    await drag(page, 50, 30);
    const orbited = await axesOnScreen(page);
    expect(orbited.X).not.toEqual(before.X);
    const span = await spanOnScreen();
    await pinch(page, 0.5);
    expect((await spanOnScreen()) / span).toBeLessThan(0.7);
    expect(await axesOnScreen(page)).toEqual(orbited);

    await expect(await tapSegment(page, corners, 2)).toContainText('34-3/4"');
    await openReview(page);
    await expect(segmentRow(page, 2)).toHaveAttribute('aria-expanded', 'true');
    await segmentRow(page, 1).click();
    await goBack(page);
    await expect(callout(page)).toContainText('47-7/8"');
  });
});

test('a converted diagonal blocks only its own pipe, is one item, and unlocks', async ({ page }) => {
  const diagonal = aRoute({
    name: 'Diagonal',
    elbowMode: '90_45',
    start: { point: [0, 0, 30] },
    end: { point: [124, 124, 30] },
  });
  // It stands inside the 10 ft square that the diagonal crosses.
  const riser = straightRun('Riser', [90, 30, 10], [90, 30, 50], 'Z');
  await openProject(page, aProject({ routes: [diagonal, riser] }));
  await solveRoute(page, 'Diagonal');
  await button(page, 'Convert to obstacle').click();
  await expect(button(page, 'Unlock')).toBeVisible();
  await goBack(page);
  await expect(shown(page, 'Locked')).toBeVisible();
  await expect(field(page, 'Route name')).toBeHidden();
  await goBack(page);
  await expect(shown(page, 'Converted route')).toHaveCount(1);

  await solveRoute(page, 'Riser');
  await openReview(page);
  expect(await readSegments(page)).toEqual([{ direction: '+Z', ctc: '40"', cuts: ['41-3/16"'] }]);
  await backToProject(page);

  await fromMenu(page, 'Diagonal as an obstacle', 'Delete');
  await expect(row(page, 'Diagonal')).toContainText('Solved');
  await expect(row(page, 'Riser')).toContainText('Needs re-solve');
  await button(page, 'Re-solve all').click();
  await expect(shown(page, 'Solved')).toHaveCount(2);
});

test('a copy too close beside its original clashes, in the list and in 3D', async ({ page }) => {
  const hot = straightRun('Hot', [0, 0, 30], [60, 0, 30], 'X');
  await openProject(page, solvedAlong(aProject({ routes: [hot] }), hot, [hot.start.point, hot.end.point]));
  await duplicateRoute(page, 'Hot', [0, 2, 0]);
  await solveRoute(page, 'Hot 2');
  await expect(shown(page, 'Clashes with “Hot”')).toBeVisible();
  await expect.poll(() => drawn(page, 'clashes')).not.toBe('');
  await backToProject(page);
  for (const name of ['Hot', 'Hot 2']) await expect(row(page, name)).toContainText('Clash');
});

test('three runs that block each other in list order all fit when planned together', async ({ page }) => {
  // Hot passes 4 in from the face of the port that Recirc starts at.
  const routes = [
    straightRun('Hot', [4, 0, 40], [4, 80, 40], 'Y'),
    straightRun('Cold', [4, 0, 50], [4, 80, 50], 'Y'),
    straightRun('Recirc', [0, 40, 40], [60, 40, 40], 'X'),
  ];
  await openProject(page, aProject({ routes, room: { minX: 0, minZ: 0 } }));
  for (const { name } of routes) {
    await solveRoute(page, name);
    await backToProject(page);
    if (name !== 'Recirc') await fromMenu(page, name, 'Convert to obstacle');
  }
  await expect(row(page, 'Recirc')).toContainText('Failed');

  for (const name of ['Hot', 'Cold']) await fromMenu(page, name, 'Unlock');
  await planTogether(page);
  // Hot now hops 6 in over Recirc: 92 in, plus a socket of 1-5/32, less eight allowances of 1-9/32.
  for (const figures of ['82-15/16" of pipe, 4 elbows', '81-3/16" of pipe, 0 elbows', '61-3/16" of pipe, 0 elbows']) {
    await expect(shown(page, figures)).toBeVisible();
  }
  await goBack(page);
  await expect(shown(page, 'Converted')).toHaveCount(0);

  await planTogether(page);
  await button(page, 'Apply').click();
  await expectScreen(page, 'Utility room');
  await expect(shown(page, 'Converted')).toHaveCount(3);
  await expect(shown(page, 'Clash')).toHaveCount(0);
});

test('a run that cannot be placed is named, and nothing changes', async ({ page }) => {
  const routes = [
    straightRun('Hot', [0, 0, 30], [60, 0, 30], 'X'),
    straightRun('Cold', [0, 40, 30], [60, 40, 30], 'X'),
  ];
  await openProject(page, aProject({ routes, obstacles: [anObstacle([50, 30, 0], [70, 50, 60])] }));
  await planTogether(page);
  await expect(page.getByRole('alert')).toContainText("“Cold” can't be placed");
  await goBack(page);
  await expect(shown(page, 'Draft')).toHaveCount(2);
});

test('a converted run that a later obstacle hits gives no cuts until it is unlocked and re-solved', async ({
  page,
}) => {
  const hot = straightRun('Hot', [0, 0, 30], [60, 0, 30], 'X');
  await openProject(page, solvedAlong(aProject({ routes: [hot] }), hot, [hot.start.point, hot.end.point]));
  await fromMenu(page, 'Hot', 'Convert to obstacle');
  await addObstacle(page, { name: 'Post', min: [28, -2, 0], max: [32, 2, 96] });
  await expect(row(page, 'Hot')).toContainText('No cuts');
  await fromMenu(page, 'Hot', 'Review');
  await expect(shown(page, '“Post” now runs into this pipe.')).toBeVisible();
  await button(page, 'Unlock and re-solve').click();
  expect(await readSegments(page)).toHaveLength(5);
});
