import { expect, test } from '@playwright/test';
import { aPriceEntry, FEMALE_ENDS, jobWith, moving } from '@test/runs';

import { expectAccessible } from './support/access';
import {
  backToProject,
  button,
  createProject,
  dialog,
  expectScreen,
  field,
  goBack,
  group,
  row,
  setNode,
  shown,
  solve,
  tick,
  unfold,
} from './support/app';
import { openProject } from './support/files';
import {
  addInlineFitting,
  confirmEstimates,
  fillPrices,
  openReview,
  readCostLines,
  readFigures,
  readFittings,
  readPipe,
  readSegments,
  readSticks,
  readTotal,
  reviewRoute,
  segmentRow,
} from './support/review';

// 48 in east from a male Start, then 36 in north to a female End, in 2 in PVC unless told.
const ELL = { name: 'Feed', corners: moving([48], [0, 36]) };

const cuts = async (page) => (await readSegments(page)).flatMap((segment) => segment.cuts);

test('a cut shows its arithmetic, and a missing price leads to its field', async ({ page }) => {
  await openProject(page, jobWith([ELL], { prices: [aPriceEntry({ pipePerFt: 0.455 })] }));
  await reviewRoute(page, 'Feed');
  expect(await readSegments(page)).toEqual([
    { direction: '+X', ctc: '48"', cuts: ['47-7/8"'] },
    { direction: '+Y', ctc: '36"', cuts: ['34-3/4"'] },
  ]);
  await segmentRow(page, 1).press('Enter');
  expect(await readFigures(group(page, 'Start to 90° elbow'))).toEqual([
    ['Center to center', '48"'],
    ['Socket at Start (male)', '+ 1-5/32"'],
    ['90° elbow takeoff', '− 2-7/16"'],
    ['90° elbow socket', '+ 1-5/32"'],
    ['Before rounding', '= 47-7/8"'],
    ['Cut 1, to the nearest 1/16"', '47-7/8"'],
  ]);
  expect(await readCostLines(page)).toEqual({ '6.883 ft × Pipe': '$3.13', '1 × 90° elbow': '—' });
  expect(await readTotal(page)).toBe('$3.13 (partial)');
  await expect(group(page, 'Dimensions used')).toContainText('Charlotte Pipe');
  await expectAccessible(page);

  await row(page, '1 × 90° elbow').click();
  await expect(field(page, '90° elbow')).toBeFocused();
  await fillPrices(page, { '2" PVC': { '90° elbow': '-3', Valve: '1,250', 'Stock length (ft)': 0 } });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/from 2' 0" to 100' 0"/, /negative/, /Write 1250 or 1.25/]);
  await expectAccessible(page);

  await fillPrices(page, { '2" PVC': { '90° elbow': '4,50', Valve: '$18', 'Stock length (ft)': 20 } });
  await field(page, 'Currency').fill('eur');
  await button(page, 'Save').click();
  await expect.poll(() => readTotal(page)).toBe('€7.63');
  expect(await readTotal(page, 'With whole sticks')).toBe('€13.60');

  await createProject(page, 'Next job');
  await button(page, 'Edit prices').click();
  await button(page, 'Copy from another project').click();
  await row(page, 'Utility room').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Unit prices')).toContainText('Pipe €0.455/ft · 90° €4.50 · 45° — · 20 ft sticks');
});

test('a valve splits its cut, resets the ticks, and holds the cuts back once it no longer fits', async ({ page }) => {
  await openProject(page, jobWith([ELL]));
  await reviewRoute(page, 'Feed');
  await button(page, 'Cut checklist').click();
  await tick(page, 'Cut 2');
  await page.reload();
  await expect(shown(page, '1 of 2 cut')).toBeVisible();
  await expectAccessible(page);
  await goBack(page);

  await button(page, 'Add a valve or union').click();
  await expect(field(page, 'Distance to its center')).toHaveValue('23"');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a length.');
  await field(page, 'Laying length').fill('2');
  await field(page, 'Distance to its center').fill('47');
  await expect(page.getByRole('alert')).toContainText('on an elbow');
  await expectAccessible(page);
  await field(page, 'Distance to its center').fill('30');
  await button(page, 'Save').click();
  await addInlineFitting(page, { kind: 'Union', layingLength: 1, from: 'End', distance: 10 });
  expect(await cuts(page)).toEqual(['30-3/16"', '15-3/4"', '24-1/4"', '9-1/2"']);
  await button(page, 'Cut checklist').click();
  await expect(shown(page, '0 of 4 cut')).toBeVisible();

  // The elbow moves to where the valve is.
  await backToProject(page);
  await row(page, 'Feed').click();
  await setNode(page, 'End', { point: [30, 36, 0] });
  await solve(page);
  await openReview(page);
  await expect(page.getByRole('alert')).toContainText('Valve 30" from Start does not fit');
  await expect(group(page, 'Segments')).toBeHidden();
  expect(await readFittings(page)).toEqual({ '90° elbow': 1, Union: 1, Valve: 1 });
  await button(page, 'Cut checklist').click();
  await expect(dialog(page)).toContainText('Not ready to cut');
  await button(page, 'Close').click();
  await button(page, 'Move or remove it').click();
  await button(page, 'Remove').click();
  expect(await cuts(page)).toEqual(['29-7/8"', '24-1/4"', '9-1/2"']);
});

test('estimates stay off the checklist until they are confirmed, and my fittings change the cuts', async ({ page }) => {
  await openProject(page, jobWith([{ ...ELL, material: 'CU_PRESS', size: '1/2' }]));
  await reviewRoute(page, 'Feed');
  expect(await cuts(page)).toEqual(['≈ 48"', '≈ 35-1/4"']);
  await page.goto(page.url().replace(/review$/, 'checklist'));
  await button(page, 'Open Review').click();

  await button(page, 'Cut checklist').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('checkbox', { name: 'These match' })).toBeInViewport();
  await expectAccessible(page);
  await confirmEstimates(page);
  await expectScreen(page, 'Cut checklist');
  await expect(page.getByRole('checkbox')).toHaveText([/Cut 1.*48"/, /Cut 2.*35-1\/4"/]);

  await backToProject(page);
  await button(page, 'My fittings').click();
  await expect(row(page, '1/2" Copper Press')).toContainText('Yours');
  await expectAccessible(page);
  await row(page, '1/2" Copper Press').click();
  const takeoff = field(page, '90° takeoff, center to face');
  await takeoff.fill('7/8');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('add the socket depth and enter 1-5/8"');
  await takeoff.fill('2');
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('takes 1-1/4" off a cut, where 3/4" is usual');
  await button(page, 'They are right').click();
  await expect(dialog(page)).toBeHidden();

  await goBack(page);
  await reviewRoute(page, 'Feed');
  await expect(shown(page, 'Cuts held back')).toBeVisible();
  await button(page, 'Re-solve').click();
  expect(await cuts(page)).toEqual(['47-1/2"', '34-3/4"']);
});

test('the shopping list pools the routes’ cuts onto shared sticks', async ({ page }) => {
  const straight = (name, length, y) => ({
    name,
    corners: [
      [0, y, 0],
      [length, y, 0],
    ],
    ...FEMALE_ENDS,
  });
  const prices = [aPriceEntry({ pipePerFt: 2, elbow90: 3, coupling: 1.25, hanger: 0.5 })];
  await openProject(page, jobWith([straight('Main', 300, 0), straight('Branch', 48, 12)], { prices }));
  // 347-3/4 in of pipe, and two couplings.
  expect(await readTotal(page)).toBe('$60.46');

  await row(page, 'Shopping list').click();
  expect(await readPipe(page, '2" PVC')).toEqual({ buy: '3 sticks of 10 ft', total: '347-3/4"', minimum: '3 sticks' });
  expect(await readCostLines(page, '2" PVC')).toEqual({
    '3 × 10 ft stick': '$60.00',
    '2 × Coupling': '$2.50',
    '8 × Hanger': '$4.00',
  });
  expect(await readTotal(page, 'Whole sticks, fittings and hangers')).toBe('$66.50');
  await unfold(page, /^Cutting plan/);
  expect(await readSticks(group(page, '2" PVC'))).toEqual([
    { pieces: [['Cut 1a · Main', '120"']], offcut: 'No offcut' },
    { pieces: [['Cut 1b · Main', '120"']], offcut: 'No offcut' },
    {
      pieces: [
        ['Cut 1c · Main', '59-3/4"'],
        ['Cut 1 · Branch', '48"'],
      ],
      offcut: 'Offcut 12"',
    },
  ]);
  await expectAccessible(page);
});
