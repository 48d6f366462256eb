import { test as base, expect } from '@playwright/test';

import { button, choose, dialog, field, fillPoint, group } from './app';

export const UNAVAILABLE = 'AR Assist unavailable — use Manual or Tape Wizard';
export const MOTION_PERMISSIONS = ['accelerometer', 'gyroscope'];

/** Runs in a Chromium that has its built-in test camera. Permission is still the test's to give. */
export const test = base.extend({
  launchOptions: ({ launchOptions }, provide) =>
    provide({ ...launchOptions, args: ['--use-fake-device-for-media-stream'] }),
});

/** Presses the keypad's keys by name: `tapKeys(page, '4', 'Feet', '3/16', 'Next field')`. */
export async function tapKeys(page, ...keys) {
  for (const key of keys) await group(page, 'Keypad').getByLabel(key, { exact: true }).tap();
}

export const press = (page, name) => button(dialog(page), name).click();

export async function save(page) {
  await press(page, 'Save');
  await expect(dialog(page)).toBeHidden();
}

/** Finds a readout's three figures within `scope`. */
export async function expectPoint(scope, [x, y, z]) {
  await expect(scope).toContainText(`X${x}Y${y}Z${z}`);
}

export async function fillFields(page, values) {
  for (const [name, value] of Object.entries(values)) await field(dialog(page), name).fill(String(value));
}

/** From a point's buttons to the step that asks for the tapes. */
export async function startTriangulation(page, scope, a, b) {
  await button(scope, 'Tape Wizard').click();
  await choose(dialog(page), 'Mode', 'Triangulation');
  await fillPoint(dialog(page), a, 'A');
  await fillPoint(dialog(page), b, 'B');
  await press(page, 'Continue');
}

/** From now on, sends the page the events of a phone held so. Angles are in degrees, and the rate in degrees a second. */
export async function holdPhone(page, [alpha, beta, gamma], rate = 0.5) {
  await page.evaluate(
    ([angles, rotationRate]) => {
      const send = () => {
        dispatchEvent(new DeviceOrientationEvent('deviceorientation', angles));
        dispatchEvent(new DeviceMotionEvent('devicemotion', { rotationRate }));
      };
      clearInterval(window.phone);
      window.phone = setInterval(send, 20);
      // It had to turn to get here.
      dispatchEvent(new DeviceMotionEvent('devicemotion', { rotationRate: { alpha: 40, beta: 0, gamma: 0 } }));
    },
    [
      { alpha, beta, gamma },
      { alpha: 0, beta: rate, gamma: 0 },
    ],
  );
}

/** Call it before the app loads. It gives a function that counts the cameras and motion listeners in use. */
export async function watchHardware(page) {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.streams = [];
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await open(wanted);
      window.streams.push(stream);
      return stream;
    };
  });
  const devTools = await page.context().newCDPSession(page);
  const expression = `({
    cameras: streams.filter((stream) => stream.active).length,
    sensors: getEventListeners(window).devicemotion?.length ?? 0,
  })`;
  return async () =>
    (await devTools.send('Runtime.evaluate', { expression, includeCommandLineAPI: true, returnByValue: true })).result
      .value;
}
