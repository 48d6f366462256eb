import { closeTo } from '@test/closeTo';
import { PHONE_POSES } from '@test/phonePoses';

import { motion } from './motion.web';

function report([alpha, beta, gamma], rate = 0) {
  window.dispatchEvent(Object.assign(new Event('deviceorientation'), { alpha, beta, gamma }));
  window.dispatchEvent(Object.assign(new Event('devicemotion'), { rotationRate: { alpha: rate, beta: 0, gamma: 0 } }));
}

async function accessWhile(happening) {
  const access = motion.requestAccess();
  await jest.advanceTimersByTimeAsync(100);
  happening();
  await jest.runAllTimersAsync();
  return access;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.window = Object.assign(new EventTarget(), { DeviceMotionEvent: {} });
});

test.each(PHONE_POSES)('finds where the camera looks in the pose $pose, until it is stopped', ({ web, look }) => {
  const samples = [];
  const stop = motion.subscribe((sample) => samples.push(sample));
  report(web, 2.8648);
  stop();
  report(web);
  expect(samples).toMatchObject([{ look: closeTo(look), rateRadPerS: expect.closeTo(0.05, 5) }]);
});

test('there is a sensor only where events carry numbers', async () => {
  expect(await accessWhile(() => report([0, 90, 0]))).toBe(true);
  expect(await accessWhile(() => report([null, null, null], null))).toBe(false);
  expect(await accessWhile(() => report([0, 90, 0], null))).toBe(false);
});

test('the browser’s own prompt can refuse', async () => {
  window.DeviceMotionEvent.requestPermission = async () => 'denied';
  expect(await accessWhile(() => report([0, 90, 0]))).toBe(false);
});
