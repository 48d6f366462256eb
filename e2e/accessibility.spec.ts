import { expect, test } from '@playwright/test';

import { aFullProject } from '../test/fullProject';
import { expectAccessible } from './support/access';
import { button, dialog, expectScreen, field, fromMenu, goBack, group, row, shown, unfold } from './support/app';
import { openProject } from './support/files';
import { readSegments } from './support/review';

/** Each opens a screen from the Project screen. Any steps after the first open a sheet or dialog over it. */
const visits = (page) => [
  [() => row(page, 'Supply').click()],
  [
    () =>
      row(page, 'Walled in')
        .click()
        .then(() => unfold(page, /Clearance/))
        .then(() => unfold(page, /Steer/)),
  ],
  [
    () =>
      row(page, 'Blank')
        .click()
        .then(() => button(page, 'Solve').click()),
    ...['Manual', 'Tape Wizard', 'AR Assist'].map((way) => () => button(group(page, 'Start'), way).click()),
  ],
  [() => fromMenu(page, 'Walled in', '3D View')],
  [() => fromMenu(page, 'Supply', '3D View')],
  [
    () => fromMenu(page, 'Supply', 'Review'),
    () => button(page, 'Export').click(),
    () => button(page, 'Add a valve or union').click(),
  ],
  [() => row(page, 'Partition').click(), () => button(page, 'Add opening').click()],
  ...['Room', 'Site in 3D', 'Plan together', 'Edit prices', 'My fittings', 'Shopping list'].map((title) => [
    () => row(page, title).click(),
  ]),
];

for (const { width, colorScheme, textSize } of [
  { width: 360, colorScheme: 'light', textSize: '150%' },
  { width: 1280, colorScheme: 'dark', textSize: '100%' },
]) {
  test(`axe finds nothing on any screen at ${width} px, ${colorScheme}, with text at ${textSize}`, async ({ page }) => {
    test.slow();
    await page.setViewportSize({ width, height: 740 });
    await page.emulateMedia({ colorScheme });
    await page.addInitScript(
      (size) => addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = size)),
      textSize,
    );

    async function checkLayers(openers) {
      for (const open of openers) {
        await open();
        await expect(dialog(page)).toBeVisible();
        await expectAccessible(page);
        await page.keyboard.press('Escape');
        await expect(dialog(page)).toBeHidden();
      }
    }

    for (const [path, title] of [
      ['/', 'Projects'],
      ['/settings', 'Settings'],
      ['/nowhere', 'Not found'],
    ]) {
      await page.goto(path);
      await expectScreen(page, title);
      await expectAccessible(page);
    }

    const project = aFullProject();
    await openProject(page, project);
    await expectAccessible(page);
    await checkLayers([
      () => button(page, 'Actions for Supply').click(),
      () => fromMenu(page, 'Supply', 'Duplicate'),
      () => fromMenu(page, project.name, 'Rename'),
    ]);
    for (const [open, ...layers] of visits(page)) {
      await open();
      await expect(button(page, 'Add route')).toBeHidden();
      await expectAccessible(page);
      await checkLayers(layers);
      await goBack(page);
    }

    for (const [open, title] of [
      [() => row(page, project.routes[1].name).click(), 'Compare'],
      [() => fromMenu(page, 'Supply', 'Review'), 'Cut checklist'],
    ]) {
      await open();
      await button(page, title).click();
      await expectScreen(page, title);
      await expectAccessible(page);
      await goBack(page, 2);
    }
    await goBack(page);
    await expectAccessible(page);
  });
}

test('the main job can be done by keyboard alone', async ({ page }) => {
  async function press(control, key = 'Enter') {
    await control.waitFor();
    for (let tabs = 0; !(await control.evaluate((element) => element === document.activeElement)); tabs++) {
      expect(tabs).toBeLessThan(30);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }

  await page.goto('/');
  await press(button(page, 'Create'));
  await expect(field(page, 'Project name')).toBeFocused();
  await page.keyboard.type('By keyboard\n');
  await press(button(page, 'Add route'));
  await press(page.getByRole('radio', { name: '2"', exact: true }), 'Space');
  for (const [role, point, face, connection] of [
    ['Start', '0\n0\n0\n', '+X east', /^Male/],
    ['End', '48\n36\n0\n', '−Y south', /^Female/],
  ]) {
    const card = group(page, role);
    await press(button(card, 'Manual'));
    await expect(field(page, 'X')).toBeFocused();
    await page.keyboard.type(point);
    await expect(dialog(page)).toBeHidden();
    for (const name of [face, connection]) await press(card.getByRole('radio', { name }), 'Space');
  }
  await press(button(page, 'Solve'));
  await expectScreen(page, '3D View');
  await expect(shown(page, 'Solved')).toBeVisible();
  await press(button(page, 'Review'));
  expect((await readSegments(page)).flatMap(({ cuts }) => cuts)).toEqual(['47-7/8"', '34-3/4"']);
});
