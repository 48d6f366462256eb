import { expect, test } from '@playwright/test';

import { anObstacle, aProject, aRoute, solvedAlong } from '../test/builders';
import { aFullProject } from '../test/fullProject';
import {
  button,
  createProject,
  dialog,
  expectScreen,
  field,
  fillPoint,
  fromMenu,
  goBack,
  group,
  row,
  shown,
  unfold,
} from './support/app';
import { downloadOf, openFile, openProject } from './support/files';
import { readSegments } from './support/review';
import { databaseFile, stopInMidCommit, watchStatements } from './support/storage';

const route = aRoute({ name: 'Supply' });
const tank = anObstacle([10, 20, 0], [30, 40, 50], { name: 'Tank' });
const job = solvedAlong(aProject({ routes: [route], obstacles: [tank] }), route, [
  [0, 0, 0],
  [48, 0, 0],
  [48, 36, 0],
]);

async function cutsOfSupply(page) {
  await fromMenu(page, 'Supply', 'Review');
  return (await readSegments(page)).flatMap(({ cuts }) => cuts);
}

async function expectUnconverted(page) {
  await expect(row(page, 'Supply')).toContainText('Solved');
  await expect(shown(page, 'Converted route')).toBeHidden();
}

test.describe('files', () => {
  test('a project opens on another device with the same cuts, also after an editor has re-saved it', async ({
    page,
    browser,
  }) => {
    await openProject(page, aFullProject());
    const { text } = await downloadOf(page, () => fromMenu(page, 'Utility room', 'Save as file'));
    const reversed = (_, value) =>
      value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;
    const resaved = `\ufeff${JSON.stringify(JSON.parse(text), reversed, 4).replaceAll('\n', '\r\n')}`;

    const otherDevice = await browser.newPage();
    await otherDevice.goto('/');
    await openFile(otherDevice, resaved);
    // Its own 90 has a takeoff of 2-1/2, where the catalog's 2-7/16 would make the first cut 47-7/8.
    expect(await cutsOfSupply(otherDevice)).toEqual(['47-13/16"', '15-3/16"', '15-1/4"']);
    await otherDevice.close();
  });

  test('a backup holds every project, and opening it overwrites none', async ({ page }) => {
    await openProject(page, job);
    await goBack(page);
    await fromMenu(page, 'Utility room', 'Duplicate');
    await button(page, 'Settings').click();
    const { text } = await downloadOf(page, () => row(page, 'Back up all projects').click());
    await openFile(page, text);
    await expect(page.getByRole('status')).toContainText('2 projects');
    await goBack(page);
    await expect(shown(page, /^Utility room( \d)?$/)).toHaveCount(4);
  });

  test('a damaged, foreign or newer file names its fault and changes nothing', async ({ page }) => {
    await openProject(page, job);
    const { text } = await downloadOf(page, () => fromMenu(page, 'Utility room', 'Save as file'));
    await page.goto('/settings');
    for (const [content, cause] of [
      [text.slice(0, -40), /damaged/],
      ['{"name":"left-pad"}', /not a .*project/i],
      [JSON.stringify({ ...JSON.parse(text), version: 99 }), /newer version/],
    ]) {
      await openFile(page, content);
      await expect(page.getByRole('alert')).toContainText(cause);
    }
    await goBack(page);
    await expect(shown(page, /^Utility room/)).toHaveCount(1);
  });
});

test.describe('slips of the thumb', () => {
  test('deleting a route or an obstacle can be undone', async ({ page }) => {
    await openProject(page, job);
    for (const name of ['Tank', 'Supply']) {
      await fromMenu(page, name, 'Delete');
      await expect(row(page, name)).toBeHidden();
    }
    for (const name of ['Supply', 'Tank']) {
      await button(page, 'Undo').click();
      await expect(row(page, name)).toBeVisible();
    }
    await page.reload();
    await expect(row(page, 'Tank')).toBeVisible();
    expect(await cutsOfSupply(page)).toEqual(['47-7/8"', '34-3/4"']);
  });

  test('leaving an editor saves what was typed, or asks', async ({ page }) => {
    await openProject(page, job);
    await row(page, 'Tank').click();
    await field(page, 'Max Z').fill('61');
    for (const leave of [() => button(page, 'Back').click(), () => page.goBack()]) {
      await leave();
      await button(page, 'Keep editing').click();
      await expect(field(page, 'Max Z')).toHaveValue('61');
    }
    const [asked] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
    await asked.dismiss();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(row(page, 'Tank')).toContainText('50"');

    await row(page, 'Supply').click();
    await field(page, 'Route name').fill('Hot supply');
    await page.goBack();
    await row(page, 'Hot supply').click();
    await unfold(page, /Clearance/);
    await field(page, 'Clearance').fill('31/2');
    await button(page, 'Back').click();
    await expect(dialog(page)).toContainText('Discard your changes?');
  });

  test('going dark or turning the screen keeps what was typed', async ({ page }) => {
    await openProject(page, job);
    await row(page, 'Tank').click();
    await field(page, 'Max Z').fill('61');
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(field(page, 'Max Z')).toHaveCSS('color', 'rgb(241, 243, 244)');
    await page.setViewportSize({ width: 1024, height: 600 });
    await expect(button(page, 'Top')).toBeVisible();
    await expect(field(page, 'Max Z')).toHaveValue('61');
  });

  test('double taps make no duplicates', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Create').click();
    await field(page, 'Project name').fill('Once');
    await button(page, 'Create project').dblclick();
    for (const delay of [0, 60]) {
      await button(page, 'Add route').dblclick({ delay });
      await expect(field(page, 'Route name')).toBeVisible();
      await goBack(page);
      await button(page, 'Add obstacle').click();
      await fillPoint(page, [0, 0, 0], 'Min');
      await fillPoint(page, [9, 9, 9], 'Max');
      await button(page, 'Save').dblclick({ delay });
    }
    for (const section of ['Routes', 'Obstacles'])
      await expect(button(group(page, section), /^Actions for/)).toHaveCount(2);
    await goBack(page);
    await expect(shown(page, 'Once')).toHaveCount(1);
  });
});

test.describe('interruptions', () => {
  test('a save that fails or is killed at any statement happens whole or not at all', async ({ page }) => {
    const { interruptAt, wasInterrupted } = await watchStatements(page);
    await openProject(page, job);
    // Converting is BEGIN, the project, the route, its boxes, and COMMIT.
    for (let statement = 0; statement < 5; statement++) {
      await interruptAt(statement, 'fail');
      await fromMenu(page, 'Supply', 'Convert to obstacle');
      await expect(page.getByRole('alert')).toContainText('Not saved.');
      await expectUnconverted(page);

      await interruptAt(statement, 'hang');
      await fromMenu(page, 'Supply', 'Convert to obstacle');
      await expect.poll(wasInterrupted).toBe(true);
      await page.reload();
      await expectUnconverted(page);
    }
    await interruptAt(5, 'hang');
    await fromMenu(page, 'Supply', 'Convert to obstacle');
    await expect(shown(page, 'Converted route')).toBeVisible();
  });

  test('a page killed with the database file half written comes back as it was', async ({ page }) => {
    await openProject(page, job);
    for (const pages of [1, 3, 4]) {
      const stopped = await stopInMidCommit(page, pages);
      await fromMenu(page, 'Supply', 'Convert to obstacle');
      await stopped();
      // Chromium gives a stuck worker a moment before it takes the files away from it.
      await expect(async () => {
        await page.reload();
        expect(await page.getByRole('heading', { level: 1 }).innerText()).toBe(job.name);
      }).toPass();
      await expectUnconverted(page);
    }
  });

  test('a long solve shows progress, and canceling it or killing the page changes nothing', async ({ page }) => {
    const routes = Array.from({ length: 200 }, (_, index) => ({
      ...aRoute({ name: `Run ${index}` }),
      status: 'STALE',
      solution: job.routes[0].solution,
    }));
    const obstacles = Array.from({ length: 1_000 }, (_, index) => anObstacle([40, -8, index], [56, 8, index + 1]));
    await openProject(page, aProject({ routes, obstacles }));
    const devTools = await page.context().newCDPSession(page);
    for (const interrupt of [() => button(page, 'Cancel').click(), () => page.reload()]) {
      await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });
      await button(page, 'Re-solve all').click();
      await expect(page.getByRole('progressbar', { name: 'Solving' })).toBeVisible();
      await interrupt();
      await devTools.send('Emulation.setCPUThrottlingRate', { rate: 1 });
      await expect(dialog(page)).toBeHidden();
      await expect(shown(page, '200 routes are out of date')).toBeVisible();
    }
  });
});

test.describe('opening the app', () => {
  test("a database that won't open is reported, and never reset", async ({ page }) => {
    await createProject(page, 'Kept');
    let damaged;
    await expect(async () => (damaged = await databaseFile(page, 'Broken'))).toPass();
    await page.goto('/');
    await expect(shown(page, 'Your projects could not be opened')).toBeVisible();
    expect((await databaseFile(page)) === damaged).toBe(true);

    await expect(() => databaseFile(page, 'SQLite')).toPass();
    await page.goto('/');
    await expect(row(page, 'Kept')).toBeVisible();
  });

  test('a second tab explains itself, and takes over when the first closes', async ({ page, context }) => {
    await createProject(page, 'Shared');
    const second = await context.newPage();
    await second.goto('/');
    await expect(shown(second, 'Open in another tab')).toBeVisible();
    await page.close();
    await expect(row(second, 'Shared')).toBeVisible();
  });

  test('a link to a deleted project leads back to the list', async ({ page }) => {
    await createProject(page, 'Gone');
    const link = page.url();
    await fromMenu(page, 'Gone', 'Delete');
    await button(page, 'Delete').click();
    await expectScreen(page, 'Projects');
    await page.goto(link);
    await expect(shown(page, 'This project is not here')).toBeVisible();
    await button(page, 'Go to Projects').click();
    await expect(shown(page, 'No projects yet')).toBeVisible();
  });
});
