import { once } from 'node:events';
import { createServer } from 'node:http';

import { test as base, expect } from '@playwright/test';
import { formatOneProject } from '@test/formatOne';

import { button, createProject, expectScreen, fromMenu } from './support/app';
import { exportCsv, exportDxf, exportPdf } from './support/exports';
import { downloadOf, openProject } from './support/files';

const test = base.extend({
  /** A host for the build that a test can give a new release, or stop. A service worker's requests reach it too. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  host: async ({}, provide, { project }) => {
    const server = createServer(async ({ url }, response) => {
      const built = await fetch(project.use.baseURL + url);
      const isChanged = host.hasNewRelease && ['/index.html', '/sw.js'].includes(url);
      response.setHeader('Content-Type', built.headers.get('Content-Type'));
      response.end(isChanged ? asNewRelease(await built.text()) : Buffer.from(await built.arrayBuffer()));
    });
    await once(server.listen(0, 'localhost'), 'listening');
    const stop = () => server.close().closeAllConnections();
    const host = { origin: `http://localhost:${server.address().port}`, hasNewRelease: false, stop };
    await provide(host);
    stop();
  },
  baseURL: ({ host }, provide) => provide(host.origin),
});

test.use({ serviceWorkers: 'allow' });

const asNewRelease = (text) =>
  text.replace('<body>', '<body data-release="2">').replace(/url:"index.html",revision:"/, '$&2');

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the web build can be installed, asks to keep its data, and contacts no other origin', async ({
  page,
  context,
  host,
}) => {
  const origins = new Set();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.addInitScript(() => {
    // A request that the page's policy stops must fail this test too.
    window.seen = { stopped: [], persistCalls: 0 };
    addEventListener('securitypolicyviolation', ({ blockedURI }) => window.seen.stopped.push(blockedURI));
    navigator.storage.persist = async () => Boolean(++window.seen.persistCalls);
  });

  await openProject(page, formatOneProject());
  await untilInstalled(page);
  for (const send of [exportPdf, exportCsv, exportDxf]) await send(page);
  await downloadOf(page, () => fromMenu(page, 'Café Müller', 'Save as file'));

  expect([...origins]).toEqual([host.origin]);
  expect(await page.evaluate(() => window.seen)).toEqual({ stopped: [], persistCalls: 1 });
  const browser = await context.newCDPSession(page);
  expect((await browser.send('Page.getAppManifest')).manifest).toMatchObject({ name: 'Plumbing Route Planner' });
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('with the network off it starts from a deep link, solves and exports', async ({ page, context, host }) => {
  await createProject(page, 'Basement');
  await untilInstalled(page);
  const link = page.url();
  await page.close();
  host.stop();
  await context.setOffline(true);

  const offline = await context.newPage();
  await offline.goto(link);
  await expectScreen(offline, 'Basement');
  expect(await offline.evaluate(() => [...document.fonts].map(({ status }) => status))).toEqual(['loaded', 'loaded']);
  await button(offline, 'Back').click();
  await fromMenu(offline, 'Projects', 'Open a sample job');
  expect((await exportPdf(offline)).text).toContain('3 of 3 routes');
});

test('a new release waits for the next start, and keeps the projects', async ({ page, host }) => {
  await createProject(page, 'Basement');
  await untilInstalled(page);
  host.hasNewRelease = true;
  await page.evaluate(async () => {
    const takenOver = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await takenOver;
  });
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  host.stop();
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', '2');
  await expectScreen(page, 'Basement');
});
