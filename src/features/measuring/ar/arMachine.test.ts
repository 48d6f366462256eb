import { createActor, waitFor } from 'xstate';

import { closeTo } from '@test/closeTo';

import { arMachine } from './arMachine';

const [EAST, SOUTH, DOWN] = [
  [1, 0, 0],
  [0, -1, 0],
  [0, 0, -1],
];
const [granted, denied] = [async () => true, async () => false];

async function open({ camera = granted, motion = granted } = {}) {
  const listeners = new Set();
  const subscribe = (listener) => listeners.add(listener) && (() => listeners.delete(listener));
  const sight = { camera: { requestAccess: camera }, motion: { requestAccess: motion, subscribe } };
  const actor = createActor(arMachine, { input: sight }).start();
  await waitFor(actor, (state) => !state.matches('checking'));
  actor.send({ type: 'LENS_ENTERED', lens: [0, 0, 60] });
  return {
    listeners,
    after(type) {
      actor.send({ type });
      const { value, context } = actor.getSnapshot();
      return { step: value.live ?? value, ...context };
    },
    hold(look, rateRadPerS = 0) {
      for (let count = 0; count < 12; count++) {
        jest.advanceTimersByTime(100);
        listeners.forEach((listener) => listener({ timeS: performance.now() / 1000, look, rateRadPerS }));
      }
    },
  };
}

async function sighted() {
  const phone = await open();
  phone.hold(EAST);
  phone.after('CAPTURE');
  return phone;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [['camera'], { camera: denied }],
  [['motion'], { motion: denied }],
  [['motion', 'camera'], { motion: () => Promise.reject(new Error('No tap')), camera: denied }],
])('is unavailable without %j', async (missing, access) => {
  const { after, listeners } = await open(access);
  expect(after('CAPTURE')).toMatchObject({ step: 'unavailable', missing });
  expect(listeners.size).toBe(0);
});

test('refuses while the phone moves, then aims by the sighting and stops the sensor', async () => {
  const { hold, after, listeners } = await sighted();
  hold(SOUTH, 0.06);
  expect(after('CAPTURE')).toMatchObject({ step: 'aiming', refusal: 'MOVING' });
  hold(SOUTH);
  expect(after('CAPTURE')).toMatchObject({ step: 'distance', aim: { direction: closeTo([1, 0, 0]) } });
  expect(listeners.size).toBe(0);
  expect(after('BACK')).toMatchObject({ step: 'sighting', sighting: null, refusal: null });
});

test('a double tap does not take the sighting for the target', async () => {
  expect((await sighted()).after('CAPTURE').step).toBe('aiming');
});

test('a sensor that falls silent is not steady', async () => {
  const { hold, after } = await open();
  hold(EAST);
  jest.advanceTimersByTime(600);
  expect(after('CAPTURE')).toMatchObject({ step: 'sighting', refusal: 'MOVING', latest: null });
});

test('a phone lying flat cannot sight', async () => {
  const { hold, after } = await open();
  hold(DOWN);
  expect(after('CAPTURE')).toMatchObject({ step: 'sighting', refusal: 'TOO_STEEP' });
});

test('leaving the app calls for a new sighting', async () => {
  expect((await sighted()).after('INTERRUPTED')).toMatchObject({ step: 'sighting', sighting: null });
});

test('a camera that fails ends the reading and stops the sensor', async () => {
  const { after, listeners } = await sighted();
  expect(after('CAMERA_FAILED')).toMatchObject({ step: 'unavailable', missing: ['camera'] });
  expect(listeners.size).toBe(0);
});
