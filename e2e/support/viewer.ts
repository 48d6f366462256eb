import { expect } from '@playwright/test';

import { button, group } from './app';

// Drives the 3D canvas with real input, and reads the camera back from what is drawn. Points are `[x, y]` on the page.

const STEPS = 12;

export const canvas = (page) => page.getByTestId('canvas').filter({ visible: true }).last();
export const callout = (page) => group(page, 'Selected segment');

/** The path data of the layers with this name, such as `'shells'`, `'clashes'` or `/^stale-/`. Empty where none is drawn. */
export function drawn(page, layer) {
  const paths = canvas(page).getByTestId(layer);
  return paths.evaluateAll((all) => all.map((path) => path.getAttribute('d')).join(''));
}

/** Waits until the canvas takes input and its picture has stopped moving. */
export async function settled(page) {
  await canvas(page).hover({ trial: true, position: { x: 2, y: 90 } });
  await canvas(page).evaluate(async (element) => {
    for (let stillFrames = 0, before = ''; stillFrames < 8; before = element.innerHTML) {
      await new Promise(requestAnimationFrame);
      stillFrames = element.innerHTML === before ? stillFrames + 1 : 0;
    }
  });
}

export async function quickView(page, name) {
  await button(page, name).click();
  await settled(page);
}

export async function middle(page) {
  const { x, y, width, height } = await canvas(page).boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Where the dot of `'start'` or `'end'` is. */
export async function endPoint(page, role) {
  const { x, y, width, height } = await canvas(page).getByTestId(role).boundingBox();
  return [x + width / 2, y + height / 2];
}

/** How each axis lies in the axis marker, as `[right, up]`: 1 long when square to the eye, and `[0, 0]` when end on. */
export async function axesOnScreen(page) {
  await settled(page);
  const lines = [];
  for (const name of ['X', 'Y', 'Z']) {
    const [x1, y1, x2, y2] = (await drawn(page, `axis-${name}`)).match(/-?\d+/g).map(Number);
    lines.push([x2 - x1, y1 - y2]);
  }
  const length = Math.hypot(...lines.flat()) / Math.SQRT2;
  const [X, Y, Z] = lines.map((line) => line.map((part) => Math.round((100 * part) / length) / 100 + 0));
  return { X, Y, Z };
}

/** The labels that show, each with its box on the page. */
export async function labels(page) {
  await settled(page);
  return canvas(page)
    .getByTestId('label')
    .evaluateAll((all) =>
      all
        .filter(({ style }) => style.opacity === '1')
        .map((label) => ({ text: label.textContent, ...label.getBoundingClientRect().toJSON() })),
    );
}

/** Taps a length, or the name of a route or an obstacle. */
export async function tapLabel(page, text) {
  const showing = await labels(page);
  expect(showing.map((label) => label.text)).toContain(text);
  const { x, y, width, height } = showing.find((label) => label.text === text);
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** Where a point of the site is drawn, worked out from the axis marker and the dots of a route's two `ends`. */
export async function pixelOf(page, point, [start, end]) {
  const { X, Y, Z } = await axesOnScreen(page);
  const fromStart = (to) =>
    [0, 1].map((way) => [X, Y, Z].reduce((sum, axis, i) => sum + axis[way] * (to[i] - start[i]), 0));
  const [first, last] = [await endPoint(page, 'start'), await endPoint(page, 'end')];
  const scale = Math.hypot(last[0] - first[0], last[1] - first[1]) / Math.hypot(...fromStart(end));
  const [right, up] = fromStart(point);
  return [first[0] + right * scale, first[1] - up * scale];
}

/** Taps the pipe halfway along a segment, numbered from 1, of the route with these corners. Returns the callout. */
export async function tapSegment(page, corners, number) {
  const halfway = corners[number].map((value, axis) => (value + corners[number - 1][axis]) / 2);
  await page.mouse.click(...(await pixelOf(page, halfway, [corners[0], corners.at(-1)])));
  await expect.poll(() => drawn(page, /^selected-/)).not.toBe('');
  return callout(page);
}

/** Puts fingers down at `fingersAt(0)`, moves them to `fingersAt(1)`, and lifts them once they have stopped. */
async function touch(page, fingersAt) {
  await settled(page);
  const [x, y] = await middle(page);
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(([right, down], id) => ({ id, x: x + right, y: y + down })),
    });
  await send('touchStart', fingersAt(0));
  for (let step = 1; step <= STEPS; step++) await send('touchMove', fingersAt(step / STEPS));
  await page.waitForTimeout(100);
  await send('touchEnd', []);
  await session.detach();
  await settled(page);
}

export const drag = (page, right, down) => touch(page, (share) => [[right * share, down * share]]);

/** Spreads two fingers to `factor` times their distance. */
export const pinch = (page, factor) =>
  touch(page, (share) => [-50, 50].map((aside) => [aside * (1 + (factor - 1) * share), 0]));

export const twoFingerPan = (page, right, down) =>
  touch(page, (share) => [-40, 40].map((aside) => [aside + right * share, down * share]));

/** Negative zooms in. */
export async function wheel(page, deltaY) {
  await page.mouse.move(...(await middle(page)));
  await page.mouse.wheel(0, deltaY);
  await settled(page);
}
