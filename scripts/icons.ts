// Draws every icon from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import which from 'which';

const ROUNDED = '#ground { rx: 200px }';
// A launcher may crop all but a circle of 61% of an adaptive icon, and of 80% of a maskable one.
const ICONS = [
  { path: 'assets/icon.png', size: 1024, css: '' },
  { path: 'assets/adaptive-icon.png', size: 1024, css: '#ground { display: none } #mark { scale: 0.62 }' },
  { path: 'assets/splash-icon.png', size: 512, css: '#ground { rx: 512px } #mark { scale: 0.84 }' },
  {
    path: 'assets/favicon.png',
    size: 48,
    css: `${ROUNDED} #graduations { display: none } #run { transform: scale(1.25) }`,
  },
  { path: 'public/icon-192.png', size: 192, css: ROUNDED },
  { path: 'public/icon-512.png', size: 512, css: ROUNDED },
  { path: 'public/icon-maskable.png', size: 512, css: '#mark { scale: 0.8 }' },
  { path: 'public/apple-touch-icon.png', size: 180, css: '' },
];

async function drawIcons(): Promise<void> {
  const svg = readFileSync('assets/icon.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') });
  const page = await browser.newPage();
  for (const { path, size, css } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>body { margin: 0 } ${css}</style>${svg}`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
