import { expect, test } from '@playwright/test';

import { anObstacle, aProject, aRoute } from '../test/builders';
import {
  button,
  choose,
  enterManually,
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
  openReview,
  readFigures,
  readFittings,
  readPipe,
  readSegments,
  setPrices,
} from './support/review';

// All in 2 in PVC from a male Start, which adds 1-5/32, to a female End. Each side of a 90 takes off 1-9/32, and of a 45 21/32.

async function openEditor(page, ends, obstacles = []) {
  await openProject(page, aProject({ routes: [aRoute(ends)], obstacles }));
  await row(page, 'Route 1').click();
}

async function solvedCuts(page) {
  await solve(page);
  await openReview(page);
  return (await readSegments(page)).flatMap(({ cuts }) => cuts);
}

test('Compare sets the options side by side, and the rolling offset chosen survives a re-solve', async ({ page }) => {
  await openProject(
    page,
    aProject({ routes: [aRoute({ start: { point: [0, 0, 20] }, end: { point: [60, 12, 28], face: '-X' } })] }),
  );
  await setPrices(page, { '2" PVC': { 'Pipe per foot': 2, '90° elbow': 3, '45° elbow': '2,50' } });
  await row(page, 'Route 1').click();
  await button(page, 'Compare').click();

  // Square: 60 + 12 + 8 with three 90s is 73.469 of pipe. Rolled: 60 − 14.422 + 20.396 with two 45s is 64.505.
  // Two flat offsets take the least: 60 + 0.414 × 20 with four 45s is 64.191.
  await expect(group(page, '90 only').getByRole('group')).toHaveText([
    'Pipe+9-5/16"73-1/2"',
    'Sticks1 stick of 10 ft',
    'Cost+$5.49$21.24',
    'Fittings+13 × 90°',
  ]);
  await expect(group(page, 'Rolling offsets').getByRole('group')).toHaveText([
    'Pipe+5/16"64-1/2"',
    'Sticks1 stick of 10 ft',
    'CostCheapest$15.75',
    'FittingsFewest2 × 45°',
  ]);
  await expect(group(page, 'Rolling offsets')).toContainText('Same as: Fewest elbows');
  await button(page, 'Use this route: Rolling offsets').click();
  await expectScreen(page, '3D View');

  await goBack(page);
  await unfold(page, /Clearance/);
  await field(page, 'Clearance').fill('2');
  const cuts = await solvedCuts(page);
  expect(cuts).toEqual([expect.any(String), '19-1/16"', expect.any(String)]);
  expect(await readFigures(page.getByRole('group', { name: 'Rolling offset' }))).toEqual([
    ['Rise', '8"'],
    ['Roll', '12"'],
    ['True offset', '14-7/16"'],
    ['Travel', '20-3/8"'],
    ['Roll angle', '33.7° from level'],
  ]);
});

test('the fewest elbows can take more pipe', async ({ page }) => {
  // A U around the end of a long wall takes two elbows. Hopping over the wall is far shorter, and takes four.
  await openEditor(page, { start: { point: [0, 0, 20] }, end: { point: [0, 20, 20], face: '+X' } }, [
    anObstacle([-99, 9, 0], [57, 11, 22]),
  ]);
  await unfold(page, /Steer the run/);
  await tick(page, 'Fewest elbows');
  expect(await solvedCuts(page)).toEqual(['59-7/8"', '17-7/16"', '58-3/4"']);
});

test('the run goes through a pass-through point that is off the grid', async ({ page }) => {
  await openEditor(page, { start: { point: [0, 0, 20] }, end: { point: [60, 40, 20], face: '-X' } });
  await unfold(page, /Steer the run/);
  await enterManually(page, group(page, 'Add a pass-through point'), ['22-1/2', 20, 20]);
  // Center to center: 22-1/2, 40 and 37-1/2.
  expect(await solvedCuts(page)).toEqual(['22-3/8"', '37-7/16"', '36-1/4"']);
});

test('straight pipe at an end moves the elbow out', async ({ page }) => {
  await openEditor(page, { start: { point: [0, 0, 20] }, end: { point: [0, 20, 20], face: '+X' } });
  await setNode(page, 'End', { straight: 10 });
  // 10 and a takeoff of 2-7/16 put the elbows on the grid at 13.
  expect(await solvedCuts(page)).toEqual(['12-7/8"', '17-7/16"', '11-3/4"']);
});

test('a run that may never rise goes around, and says so where End is higher', async ({ page }) => {
  await openEditor(page, { start: { point: [0, 0, 40] }, end: { point: [80, 0, 30], face: '-X' } }, [
    anObstacle([30, -20, 0], [40, 24, 42]),
  ]);
  await unfold(page, /Steer the run/);
  await tick(page, 'Never rise');
  await solvedCuts(page);
  expect((await readSegments(page)).map(({ direction }) => direction)).not.toContain('+Z');
  // 80 along, 23 out, 23 back and 10 down, with five 90s.
  expect((await readPipe(page)).total).toBe('124-3/8"');

  await goBack(page, 2);
  await setNode(page, 'End', { point: [80, 0, 50] });
  await solve(page);
  await expect(page.getByRole('alert')).toContainText(/End is higher/);
});

test('a hub comes off its cut once, a valve splits its cut, and one that no longer fits is reported', async ({
  page,
}) => {
  await openEditor(page, {});
  await setNode(page, 'End', { hub: ['Union', '1-1/4'] });
  expect(await solvedCuts(page)).toEqual(['47-7/8"', '33-1/2"']);
  await addInlineFitting(page, { layingLength: 3, distance: 24 });
  expect((await readSegments(page))[0].cuts).toEqual(['23-11/16"', '21-1/4"']);
  expect(await readFittings(page)).toEqual({ '90° elbow': 1, Union: 1, Valve: 1 });

  await goBack(page, 2);
  await setNode(page, 'End', { point: [24, 36, 0] });
  await solve(page);
  await openReview(page);
  await expect(shown(page, /It is on an elbow/).first()).toBeVisible();
  await expect(shown(page, 'Valve 24" from Start')).toBeVisible();
});

test('a laying length outlasts a slip to Male, but is not trusted for another fitting or other pipe', async ({
  page,
}) => {
  await openEditor(page, { end: { point: [48, 0, 0], face: '-X', hub: { kind: 'COUPLING', layingLengthIn: 3 / 32 } } });
  await setNode(page, 'End', { conn: 'Male' });
  await setNode(page, 'End', { conn: 'Female' });
  await unfold(page, /Coupling laying 3\/32"/);
  await choose(page, 'Hub', 'Valve');
  await expect(field(page, 'Laying length')).toHaveValue('');
  await button(page, 'Solve').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a length.');
  await field(page, 'Laying length').fill('3');
  await expect(page.getByRole('alert')).toBeHidden();

  await choose(page, 'Size', '3"');
  await solve(page);
  await openReview(page);
  await expect(shown(page, /entered for 2" PVC: valve 3"/)).toBeVisible();
  await expect(group(page, 'Segments')).toBeHidden();
  await button(page, 'They are right for 3" PVC').click();
  // A 3 in socket is 2 deep.
  expect((await readSegments(page))[0].cuts).toEqual(['47"']);
});
