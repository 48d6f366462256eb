import { expect } from '@playwright/test';

import { addRoute, button, choose, createProject, dialog, fillPoint, group, shown } from './support/app';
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

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await addRoute(page);
});

test('7. triangulation from (0, 0) and (100, 0), at 60 and 80 on the +Y side, gives (36, 48, z)', async ({ page }) => {
  await startTriangulation(page, group(page, 'Start'), [0, 0, 0], [100, 0, 0]);
  await fillFields(page, { 'Tape from A': 60, 'Tape from B': 80, 'Z height': 30 });
  await press(page, 'Continue');
  await choose(dialog(page), /Which side/, /^\+Y/);
  await expectPoint(group(page, 'Result'), ['36"', '48"', '30"']);
  await save(page);
  await expectPoint(group(page, 'Start'), ['36"', '48"', '30"']);
});

test('8. with the camera denied, AR Assist is unavailable and Manual entry still works', async ({ page, context }) => {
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
  await context.grantPermissions(['camera', ...MOTION_PERMISSIONS]);
  await button(group(page, 'Start'), 'AR Assist').click();
  await expect(shown(page, UNAVAILABLE)).toBeVisible();
  await expect(shown(page, 'No motion sensor answered.')).toBeVisible();
  await expect(dialog(page)).not.toContainText(/simulat/i);

  await press(page, 'Tape Wizard');
  await expect(group(page, 'Reference corner')).toBeVisible();
});
