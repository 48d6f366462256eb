import { expect } from '@playwright/test';

import { expectAccessible } from './support/access';
import {
  addObstacle,
  addRoute,
  button,
  choose,
  createProject,
  dialog,
  field,
  fillPoint,
  group,
  row,
  setNode,
  setRoom,
  shown,
  solve,
  unfold,
} from './support/app';
import {
  expectPoint,
  fillFields,
  holdPhone,
  MOTION_PERMISSIONS,
  press,
  save,
  startTriangulation,
  tapKeys,
  test,
  watchHardware,
} from './support/measuring';
import { openReview, readSegments } from './support/review';

// In 2 in PVC a male end adds 1-5/32 in, and each 90 takes 1-9/32 in off.
const CUTS_FOR_48_BY_36 = ['47-7/8"', '34-3/4"'];

async function cutsOnceSolved(page, endFace) {
  await choose(page, 'Size', '2"');
  await setNode(page, 'Start', { face: '+X', conn: 'Male' });
  await setNode(page, 'End', { face: endFace, conn: 'Female' });
  await solve(page);
  await openReview(page);
  return (await readSegments(page)).flatMap(({ cuts }) => cuts);
}

test.describe('on a small touch screen', () => {
  test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

  test('the keypad fills both ends', async ({ page }) => {
    await createProject(page);
    await addRoute(page);
    const sheet = dialog(page);

    await button(group(page, 'Start'), 'Manual').tap();
    await tapKeys(page, 'Minus', '3', '1/2', 'Next field', '0', 'Next field', '1', 'Feet');
    await expect(field(sheet, 'X')).toHaveValue('-3-1/2"');
    await expect(shown(sheet, '= 12"')).toBeInViewport({ ratio: 1 });
    await expect(button(sheet, 'Save')).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await save(page);

    await button(group(page, 'End'), 'Manual').tap();
    await fillPoint(sheet, ['-31/2', '10001', '1’']);
    await press(page, 'Save');
    await expect(sheet.getByRole('alert')).toHaveText([
      'X: 31/2 is not a mark on a tape. Did you mean -3-1/2"?',
      'Y: Use a length from -10000" to 10000".',
    ]);
    await button(sheet, 'Use -3-1/2"').tap();
    await field(sheet, 'Y').tap();
    await tapKeys(page, '0');
    await press(page, 'Save');
    await expect(sheet.getByRole('alert')).toHaveText(/same point/);
    await field(sheet, 'X').tap();
    await tapKeys(page, '4', 'Feet', '5/8', 'Backspace', '3/16');
    await save(page);

    // 48-3/16 + 3-1/2 + 1-5/32 is 52-27/32.
    expect(await cutsOnceSolved(page, '-X')).toEqual(['52-7/8"']);
  });
});

test('the Tape Wizard fills Start from a corner of the room, and End by triangulation', async ({ page }) => {
  await createProject(page);
  await setRoom(page, { 'East wall at X': 120, 'South wall at Y': -20 });
  await addRoute(page);
  const sheet = dialog(page);

  await button(group(page, 'Start'), 'Tape Wizard').click();
  await press(page, 'Pick a corner');
  await unfold(sheet, 'Room');
  await expectAccessible(page);
  await row(page, 'Bottom southeast').click();
  await press(page, 'Continue');
  await fillFields(page, { 'X distance': `11'`, 'Y distance': 32, 'Z distance': 60 });
  await choose(sheet, 'Y direction', /south/);
  await press(page, 'Continue');
  await expect(sheet).toContainText('This point is past the south wall.');
  await press(page, 'Back');
  await expect(field(sheet, 'X distance')).toHaveValue(`11'`);
  await choose(sheet, 'Y direction', /north/);
  await expectAccessible(page);
  await press(page, 'Continue');
  await expectPoint(group(page, 'Result'), ['-12"', '12"', '60"']);
  await save(page);

  await startTriangulation(page, group(page, 'End'), [0, 0, 0], [0, 0, 0]);
  await expect(sheet.getByRole('alert')).toContainText('A and B are the same point.');
  await fillFields(page, { 'B X': 100 });
  await expect(sheet.getByRole('alert')).toBeHidden();
  await press(page, 'Continue');
  await fillFields(page, { 'Tape from A': 60, 'Tape from B': 30, 'Z height': 60 });
  await press(page, 'Continue');
  await expect(sheet.getByRole('alert')).toContainText('too short to meet');
  await fillFields(page, { 'Tape from B': '40-1/4' });
  await press(page, 'Continue');
  await expect(sheet).toContainText('1/16" on either tape moves this point by up to 7/16".');
  await press(page, 'Back');
  await choose(sheet, /pulled/, 'Straight to the point');
  await fillFields(page, { 'Tape from A': 60 * Math.SQRT2, 'Tape from B': 100 });
  await press(page, 'Close');
  await press(page, 'Keep editing');
  await press(page, 'Continue');
  await choose(sheet, /Which side/, /^\+Y/);
  await expectAccessible(page);
  await save(page);

  expect(await cutsOnceSolved(page, '-Y')).toEqual(CUTS_FOR_48_BY_36);
});

test('AR Assist fills both ends from the browser’s motion events', async ({ page, context }) => {
  const [north, east] = [
    [0, 90, 0],
    [310, 90, -40],
  ];
  await context.grantPermissions(['camera', ...MOTION_PERMISSIONS]);
  const hardwareInUse = await watchHardware(page);
  await createProject(page);
  await addRoute(page);

  async function capture(pose, action) {
    await holdPhone(page, pose);
    await expect(shown(page, 'Steady')).toBeVisible();
    await press(page, action);
  }
  async function sightFor(role) {
    await holdPhone(page, east);
    await button(group(page, role), 'AR Assist').click();
    await fillPoint(dialog(page), [0, 0, 60], 'Lens');
    await press(page, 'Continue');
    await capture(east, 'Set +Y');
  }
  async function finish(pose, distance) {
    await capture(pose, 'Take reading');
    await fillFields(page, { Distance: distance });
    await press(page, 'Continue');
  }

  await sightFor('Start');
  await holdPhone(page, north, 3);
  await press(page, 'Take reading');
  await expect(dialog(page).getByRole('alert')).toContainText('the phone was moving');
  await expectAccessible(page);
  await expect(shown(page, 'Hold still')).toBeVisible();
  expect(await hardwareInUse()).toEqual({ cameras: 1, sensors: 1 });
  await press(page, 'Close');
  await press(page, 'Discard');
  await expect.poll(hardwareInUse).toEqual({ cameras: 0, sensors: 0 });

  await sightFor('Start');
  await finish(north, 48);
  await expectPoint(group(page, 'Result'), ['-48"', '0"', '60"']);
  await expect(shown(page, 'Likely error: ±13/16"')).toBeVisible();
  await save(page);

  await sightFor('End');
  await finish(east, 36);
  await save(page);
  expect(await cutsOnceSolved(page, '-Y')).toEqual(CUTS_FOR_48_BY_36);
});

test('the keyboard alone is enough, and saving in millimeters rounds nothing', async ({ page }) => {
  await createProject(page);
  await addRoute(page);
  const [editor, card] = [page.url(), group(page, 'Start')];

  async function setUnit(name) {
    await page.goto('/settings');
    await choose(page, 'Show lengths in', name);
    await page.goto(editor);
  }

  await button(card, 'Tape Wizard').press('Enter');
  await button(dialog(page), 'Continue').press('Enter');
  await expect(field(page, 'X distance')).toBeFocused();
  // 1.035 in is nearest 1-1/16, but the 26 mm that it shows as is nearest 1.
  await page.keyboard.type(`1.035\n2' 1/2\n0\n`);
  await expectPoint(group(page, 'Result'), ['1-1/16"', '24-1/2"', '0"']);
  await button(dialog(page), 'Save').press('Enter');
  await expect(button(card, 'Tape Wizard')).toBeFocused();

  await setUnit(/^Millimeters/);
  await button(card, 'Manual').press('Enter');
  await expect(field(dialog(page), 'X')).toBeFocused();
  await page.keyboard.type('\n\n254\n');
  await expectPoint(card, ['26 mm', '622 mm', '254 mm']);
  await expect(button(card, 'Manual')).toBeFocused();

  await setUnit(/^Inches/);
  await expectPoint(card, ['1-1/16"', '24-1/2"', '10"']);
});

test('an obstacle’s corner is measured from another obstacle', async ({ page }) => {
  await createProject(page);
  await addObstacle(page, { name: 'Boiler', min: [10, 10, 0], max: [40, 30, 50] });
  await button(page, 'Add obstacle').click();
  await button(group(page, /^Min corner/), 'Tape Wizard').click();
  await press(page, 'Pick a corner');
  await unfold(dialog(page), 'Boiler');
  await row(page, 'Top northwest').click();
  await press(page, 'Continue');
  await fillFields(page, { 'X distance': 4, 'Y distance': 6, 'Z distance': 8 });
  await press(page, 'Continue');
  await save(page);
  for (const [axis, value] of Object.entries({ X: '6"', Y: '36"', Z: '58"' }))
    await expect(field(page, `Min ${axis}`)).toHaveValue(value);
});
