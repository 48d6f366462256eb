import { expect } from '@playwright/test';

// Drives the common screens as a user would. A covered screen stays in the page, so text is looked for where visible.

const named = (name) => ({ name, exact: typeof name === 'string' });

export const button = (scope, name) => scope.getByRole('button', named(name));
export const group = (scope, name) => scope.getByRole('group', named(name));
export const field = (scope, name) => scope.getByRole('textbox', named(name));
export const shown = (scope, text) => scope.getByText(text, { exact: true }).filter({ visible: true });
export const dialog = (page) => page.getByRole('dialog').last();
export const options = (scope, label) => scope.getByRole('radiogroup', named(label)).getByRole('radio');

/** The row of a list that has this title. */
export const row = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .first();

export async function expectScreen(page, title) {
  await expect(page.getByRole('heading', { level: 1, ...named(title) })).toBeVisible();
}

export async function choose(scope, label, option) {
  const radio = scope.getByRole('radiogroup', named(label)).getByRole('radio', named(option));
  await radio.click();
  await expect(radio).toBeChecked();
}

export async function tick(scope, label) {
  const checkbox = scope.getByRole('checkbox', { name: label });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
}

export async function unfold(scope, title) {
  const header = scope.getByRole('button', { name: title });
  if ((await header.getAttribute('aria-expanded')) !== 'true') await header.click();
}

export async function fromMenu(page, title, item) {
  await button(page, `Actions for ${title}`).click();
  await dialog(page).getByText(item, { exact: true }).click();
}

export async function goBack(page, times = 1) {
  for (let step = 0; step < times; step++) {
    const from = page.url();
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(from);
  }
}

export async function backToProject(page) {
  while (!/\/project\/[^/]+$/.test(page.url())) await goBack(page);
}

/** Starts the app, and ends on the new project's screen. */
export async function createProject(page, name = 'Utility room') {
  await page.goto('/');
  await button(page, 'Create').click();
  await field(page, 'Project name').fill(name);
  await button(page, 'Create project').click();
  await expectScreen(page, name);
}

export async function fillPoint(scope, point, label = '') {
  for (const [axis, name] of ['X', 'Y', 'Z'].entries())
    await field(scope, `${label} ${name}`.trim()).fill(String(point[axis]));
}

export async function enterManually(page, scope, point) {
  await button(scope, 'Manual').click();
  await fillPoint(dialog(page), point);
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

/** Sets whichever are given: `{ point: [0, 0, '3-1/2'], face: '-X', conn: 'Female', hub: ['Valve', 2], straight: 10 }`. */
export async function setNode(page, role, { point, face, conn, hub, straight }) {
  const card = group(page, role);
  if (point) await enterManually(page, card, point);
  if (face) await choose(card, 'Face', new RegExp(`^[${face[0].replace('-', '−')}]${face[1]}`));
  if (conn) await choose(card, 'Connection', new RegExp(`^${conn}`));
  if (hub || straight) await unfold(card, /straight pipe/i);
  if (hub) {
    await choose(card, 'Hub', hub[0]);
    await field(card, 'Laying length').fill(String(hub[1]));
  }
  if (straight) await field(card, 'Straight pipe at this end').fill(String(straight));
}

/** From the Project screen to the new route's editor. The rest is as the screen words it: `size: '3/4"'`, `elbows: '90 + 45'`. */
export async function addRoute(page, { name, material, size, elbows, start, end } = {}) {
  await button(page, 'Add route').click();
  await expect(field(page, 'Route name')).toBeVisible();
  if (name) await field(page, 'Route name').fill(name);
  if (material) await choose(page, 'Material', material);
  if (size) await choose(page, 'Size', size);
  if (elbows) await choose(page, 'Elbows', elbows);
  if (start) await setNode(page, 'Start', start);
  if (end) await setNode(page, 'End', end);
}

/** From the Project screen, and back to it. A hole is `{ 'Center Y': 12, 'Center Z': 80, Diameter: 3 }`. */
export async function addObstacle(page, { name, kind, min, max, hole }) {
  await button(page, 'Add obstacle').click();
  if (kind) await choose(page, 'Kind', kind);
  if (name) await field(page, 'Name').fill(name);
  await fillPoint(page, min, 'Min');
  await fillPoint(page, max, 'Max');
  if (hole) {
    await button(page, 'Add opening').click();
    for (const [label, value] of Object.entries(hole)) await field(page, label).fill(String(value));
    await button(page, 'Cut opening').click();
  }
  await button(page, 'Save').click();
  await expect(button(page, 'Add obstacle')).toBeVisible();
}

/** From the Project screen, and back to it: `{ 'Ceiling at Z': 96, 'West wall at X': 0 }`. */
export async function setRoom(page, sides) {
  await row(page, 'Room').click();
  for (const [label, value] of Object.entries(sides)) await field(page, label).fill(String(value));
  await button(page, 'Save').click();
  await expect(button(page, 'Add obstacle')).toBeVisible();
}

/** From the Route editor to the 3D View. */
export async function solve(page) {
  await button(page, /^(Re-solve|Solve)$/).click();
  await expectScreen(page, '3D View');
}

/** From the Project screen, and back to it. */
export async function duplicateRoute(page, name, shift) {
  await fromMenu(page, name, 'Duplicate');
  await fillPoint(page, shift, 'Shift');
  await button(page, 'Duplicate').click();
  await expect(dialog(page)).toBeHidden();
}

/** From the Project screen to the result of planning all of its runs. */
export async function planTogether(page) {
  await button(page, 'Plan together').click();
  await button(page, /^Plan \d+ runs$/).click();
}
