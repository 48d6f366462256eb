import { expect, test } from '@playwright/test';
import { aProject, aRoute, solvedAlong } from '@test/builders';

import { expectAccessible } from './support/access';
import { addRoute, backToProject, button, createProject, dialog, expectScreen, group, solve } from './support/app';
import { exportCsv, exportDxf, exportPdf, printedHtml, readAsPdf } from './support/exports';
import { openProject } from './support/files';
import { openReview, readPipe, readSegments, readSticks, readTotal, setPrices } from './support/review';

const PROJECT = '<b>Smith & Sons</b>';
const end = (point, face, conn) => ({ point, face, conn });

const ROUTES = [
  {
    ...{ name: 'Long run', material: 'PVC', size: '2"' },
    start: end([0, 0, 20], '+X', 'Male'),
    end: end(["25'", 0, 20], '-X', 'Female'),
    // 300 and a 1-5/32 socket, less two sticks and two 1/8 coupling gaps, leaves 60-29/32.
    cuts: ['120"', '120"', '60-15/16"'],
    buy: '3 sticks of 10 ft',
    cost: '$52.65',
  },
  {
    ...{ name: '=Three legs', material: 'Copper Solder', size: '3/4"' },
    start: end([0, 50, 10], '+X', 'Female'),
    end: end(['70-1/2', 121, '80-1/2'], '-Z', 'Female'),
    // Each elbow takes 1-1/4 and gives back 3/4.
    cuts: ['70"', '70"', '70"'],
    buy: '3 sticks of 10 ft',
    cost: '$83.25',
  },
  {
    ...{ name: 'Press feed', material: 'Copper Press', size: '1"', estimates: 1 },
    start: end([0, 200, 20], '+X', 'Male'),
    end: end([48, 236, 20], '-Y', 'Female'),
    // 48 + 0.875 − 2.195 + 0.875, and 36 − 2.195 + 0.875.
    cuts: ['47-9/16"', '34-11/16"'],
    buy: '1 stick of 10 ft',
    cost: '$41.12 (partial)',
  },
];

const cutListOf = ({ text }) => [...text.matchAll(/^\d\w* [+−][XYZ] .* (\S+)$/gm)].map(([, cut]) => cut);
const totalOf = (table) =>
  `$${Number(table.at(-1)['Amount (USD)']).toFixed(2)}${table.at(-1).Pipe.replace('Total', '')}`;
const cutsOnScreen = async (page) => (await readSegments(page)).flatMap(({ cuts }) => cuts);

test('the screen, the PDF and the CSV give the same figures', async ({ page }) => {
  await createProject(page, PROJECT);
  for (const route of ROUTES) {
    await addRoute(page, route);
    await backToProject(page);
  }
  await setPrices(page, {
    '2" PVC': { 'Pipe per foot': 2, '90° elbow': 3, Coupling: 1.25 },
    '3/4" Copper Solder': { 'Pipe per foot': '$4.50', '90° elbow': '2,25' },
    '1" Copper Press': { 'Pipe per foot': 6 },
  });

  for (const { name, estimates, cuts, buy, cost } of ROUTES) {
    await test.step(name, async () => {
      await button(page, new RegExp(`^${name}`)).click();
      await solve(page);
      await openReview(page);
      if (estimates) expect(await cutsOnScreen(page)).toEqual(cuts.map((cut) => `≈ ${cut}`));
      const pdf = await exportPdf(page, { estimates });
      const { tables } = await exportCsv(page);

      expect([await cutsOnScreen(page), cutListOf(pdf), tables.Cuts.map(({ Cut }) => Cut)]).toEqual([cuts, cuts, cuts]);
      expect([await readTotal(page), totalOf(tables.Cost)]).toEqual([cost, cost]);
      expect(pdf.text).toContain(`Pipe used and fittings ${cost}`);
      const pipe = await readPipe(page);
      expect(pipe.buy).toBe(buy);
      expect(pdf.text).toContain(buy);
      expect(pdf.text).toContain(`Total pipe ${pipe.total}`);
      expect(await readSticks(group(page, 'Cutting plan'))).toHaveLength(Number(tables['Material list'][0].Quantity));
    });
    await backToProject(page);
  }

  await test.step('the whole project', async () => {
    await button(page, /^Shopping list/).click();
    await expectScreen(page, 'Shopping list');
    const pdf = await exportPdf(page);
    const { name, text, tables } = await exportCsv(page);
    const cuts = ROUTES.flatMap((route) => route.cuts);
    expect([cutListOf(pdf), tables.Cuts.map(({ Cut }) => Cut)]).toEqual([cuts, cuts]);

    for (const [label, table, total] of [
      ['Pipe used and fittings', tables.Cost, '$177.02 (partial)'],
      ['Whole sticks, fittings and hangers', tables['Material list'], '$262.00 (partial)'],
    ]) {
      expect([await readTotal(page, label), totalOf(table)]).toEqual([total, total]);
      expect(pdf.text).toContain(`${label} ${total}`);
    }

    for (const sheet of pdf.pages) expect(sheet).toContain(PROJECT);
    expect(text).toContain(`Project,${PROJECT}`);
    expect(name).toBe('b Smith & Sons b - takeoff.csv');
    expect(tables.Cuts[3]).toMatchObject({ Route: "'=Three legs", Pipe: '3/4" Copper Solder' });
    expect((await exportPdf(page, { withCost: false })).text).not.toMatch(/\$|Cost/);
    expect((await exportDxf(page)).text).toContain('R3-Press-feed-CENTERLINE');
  });
});

test('a large job with long names breaks cleanly into numbered sheets, and says what it leaves out', async ({
  page,
}) => {
  const paths = Array.from({ length: 24 }, (_, n) => [
    [0, 50 * n, 20],
    [130 + 9.3 * n, 50 * n, 20],
    [130 + 9.3 * n, 50 * n + 9 + n, 20],
  ]);
  const routes = paths.map(([from, , to], n) =>
    aRoute({
      name: `MECHANICAL ROOM WARM WATER RECIRCULATION, WEST WING, LOOP ${n}`,
      start: { point: from },
      end: { point: to },
    }),
  );
  const unsolved = aProject({ name: 'W'.repeat(60), routes: [...routes, aRoute({ name: 'Spare' })] });
  await openProject(
    page,
    routes.reduce((project, route, n) => solvedAlong(project, route, paths[n]), unsolved),
  );

  await button(page, 'Export').click();
  await expect(dialog(page)).toContainText('Leaves out 1 route“Spare” has no path yet.');
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  const html = await printedHtml(page);
  for (const paper of ['Letter', 'A4']) {
    const { pages, text } = await readAsPdf(page, html, paper);
    expect(text).toContain('Left out. “Spare” has no path yet.');
    expect(text).toMatch(/Cutting plan .*, continued/);
    for (const [index, sheet] of pages.entries()) {
      expect(sheet).toContain(`Sheet ${index + 1} of ${pages.length}`);
      expect(sheet).toContain('does not replace local code');
      if (/R\d+-\w+:/.test(sheet)) expect(sheet).toContain('Stick Pieces, in the order cut Offcut');
    }
  }
});
