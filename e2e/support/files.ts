import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { writeProjectFile } from '@/core/projectFile/write';

/** The name and text of the file that `trigger` downloads. */
export async function downloadOf(page, trigger) {
  const [download] = await Promise.all([page.waitForEvent('download'), trigger()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** Presses "Open a file", which must be showing, and picks a file that holds `content`, a string or a buffer. */
export async function openFile(page, content, name = 'job.json') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Open a file' }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(content) });
}

/** Starts the app, opens the project from a file, and ends on its screen. */
export async function openProject(page, project) {
  await page.goto('/');
  await openFile(page, writeProjectFile([project]));
  await expect(page.getByText(`Opened “${project.name}”.`, { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss' }).click();
}
