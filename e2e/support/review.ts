import { expect } from '@playwright/test';

import { button, choose, dialog, expectScreen, field, group, row, tick, unfold } from './app';

// Reads and drives Review, the shopping list, Prices and My fittings. Figures come back as the screen words them.

const texts = (scope, testId) => scope.getByTestId(testId).allInnerTexts();
const each = async (locator, read) => Promise.all((await locator.all()).map(read));

/** From the 3D View. */
export async function openReview(page) {
  await button(page, 'Review').click();
  await expectScreen(page, 'Review');
}

/** From the Project screen, by the route's address, so that it is not solved again. */
export async function reviewRoute(page, name) {
  await row(page, name).click();
  await page.waitForURL(/\/route\//);
  await page.goto(`${page.url()}/review`);
  await expectScreen(page, 'Review');
}

/** The row of segment 1, 2… It is expanded while it is the highlighted one. */
export const segmentRow = (page, number) => button(group(page, 'Segments'), new RegExp(`^Segment ${number},`));

/** `[{ direction: '+X', ctc: '48"', cuts: ['47-7/8"'] }, …]`. */
export async function readSegments(page) {
  const rows = group(page, 'Segments').getByTestId('segment');
  await rows.first().waitFor();
  return each(rows, async (row) => ({
    direction: await row.getByTestId('direction').innerText(),
    ctc: await row.getByTestId('ctc').innerText(),
    cuts: await texts(row, 'cut'),
  }));
}

/** Each `[label, figure]` in a cut's arithmetic, "Rolling offset", "Pipe" or "Dimensions used". */
export async function readFigures(scope) {
  await scope.getByTestId('figure').first().waitFor();
  return (await texts(scope, 'figure')).map((line) => line.split('\n'));
}

/** `{ '90° elbow': 1, Coupling: 2 }`. */
export async function readFittings(page) {
  const counts = (await group(page, 'Fittings').innerText()).matchAll(/^(.+)\n(\d+)$/gm);
  return Object.fromEntries([...counts].map(([, label, count]) => [label, Number(count)]));
}

/** `{ buy: '3 sticks of 10 ft', total: '210"', minimum: '2 sticks' }`. On the shopping list, the section is `2" PVC`. */
export async function readPipe(page, section = 'Pipe') {
  const totals = group(page, section).getByTestId('pipe-totals');
  const [[, total], [, minimum]] = await readFigures(totals);
  return { buy: (await totals.getByText(/^Buy /).innerText()).replace('Buy ', ''), total, minimum };
}

/** `[{ pieces: [['Cut 1a', '120"']], offcut: 'No offcut' }, …]`, from a section with a cutting plan in it. */
export async function readSticks(scope) {
  await scope.getByTestId('stick').first().waitFor();
  return each(scope.getByTestId('stick'), async (stick) => ({
    pieces: await readFigures(stick),
    offcut: await stick.getByTestId('offcut').innerText(),
  }));
}

/** `$13.77` or `$13.77 (partial)`. The other totals are "With whole sticks" and "Whole sticks, fittings and hangers". */
export async function readTotal(page, label = 'Pipe used and fittings') {
  const total = group(page, label);
  const amount = await total.getByTestId('amount').innerText();
  return (await total.getByText('Partial').isVisible()) ? `${amount} (partial)` : amount;
}

/** `{ '6.883 ft × Pipe': '$13.77', '1 × 90° elbow': '—' }`. On the shopping list, the section is `2" PVC`. */
export async function readCostLines(page, section = 'Cost') {
  const rows = button(group(page, section), / × /);
  await rows.first().waitFor();
  const lines = (await rows.allInnerTexts()).map((row) => row.split('\n'));
  return Object.fromEntries(lines.map(([title, , amount]) => [title, amount]));
}

/** On the Prices screen, without saving: `{ '2" PVC': { 'Pipe per foot': '2.00', '90° elbow': 3, 'Stock length (ft)': 20 } }`. */
export async function fillPrices(page, pricesByPipe) {
  for (const [pipe, prices] of Object.entries(pricesByPipe)) {
    await unfold(group(page, pipe), pipe);
    for (const [label, price] of Object.entries(prices)) await field(group(page, pipe), label).fill(String(price));
  }
}

/** From the Project screen, and back to it. */
export async function setPrices(page, pricesByPipe) {
  await button(page, 'Edit prices').click();
  await fillPrices(page, pricesByPipe);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit prices')).toBeVisible();
}

/** In the open sheet of estimated dimensions, after any changes: `{ 'Socket depth': 1, '90° takeoff, center to face': 2 }`. */
export async function confirmEstimates(page, changes = {}) {
  for (const [label, length] of Object.entries(changes)) await field(page, label).fill(String(length));
  await tick(page, 'These match the fittings in hand');
  await button(page, 'Confirm').click();
}

/** From Review, and back to it. With no distance, it takes the suggested place. */
export async function addInlineFitting(page, { kind = 'Valve', layingLength, from = 'Start', distance }) {
  await button(page, 'Add a valve or union').click();
  await choose(page, 'Fitting', kind);
  await field(page, 'Laying length').fill(String(layingLength));
  await choose(page, 'Measured from', from);
  if (distance !== undefined) await field(page, 'Distance to its center').fill(String(distance));
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
}
