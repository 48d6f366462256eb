import { assign, fromCallback, fromPromise, setup, type ActorRefFrom } from 'xstate';

import { ORIGIN, type Vec3 } from '@/core/geometry/vector';
import { aimOf, canSightAlong, type Aim } from '@/core/measuring/aim';
import {
  MAX_SILENCE_S,
  readingOf,
  withSample,
  type MotionSample,
  type Reading,
  type StillRun,
} from '@/core/measuring/steadiness';
import type { Sight } from '@/devices/sight.types';

export type Missing = 'camera' | 'motion';
export type Refusal = 'MOVING' | 'TOO_STEEP' | 'INTERRUPTED';

export interface ArContext {
  sight: Sight;
  missing: Missing[];
  lens: Vec3;
  /** Null while the sensor is silent. */
  latest: MotionSample | null;
  stillRun: StillRun;
  refusal: Refusal | null;
  /** Along the project's +Y. */
  sighting: Reading | null;
  aim: Aim;
  distanceIn: number;
}

type ArEvent =
  | { type: 'SIGHT_CHOSEN'; sight: Sight }
  | { type: 'LENS_ENTERED'; lens: Vec3 }
  | { type: 'SAMPLE'; sample: MotionSample }
  | { type: 'SILENCE' }
  | { type: 'CAPTURE' }
  /** The app left the screen, after which the sensor may have another zero. */
  | { type: 'INTERRUPTED' }
  | { type: 'CAMERA_FAILED' }
  | { type: 'DISTANCE_ENTERED'; distanceIn: number }
  | { type: 'BACK' };

const findMissing = fromPromise(async ({ input: sight }: { input: Sight }) => {
  const missing: Missing[] = [];
  // Motion goes first, as a browser asks for it only while the tap that opened the sheet is fresh.
  for (const part of ['motion', 'camera'] as const) {
    if (!(await sight[part].requestAccess().catch(() => false))) missing.push(part);
  }
  return missing;
});

const readSensor = fromCallback<ArEvent, Sight>(({ input: sight, sendBack }) => {
  let silence: ReturnType<typeof setTimeout> | undefined;
  const stop = sight.motion.subscribe((sample) => {
    clearTimeout(silence);
    silence = setTimeout(() => sendBack({ type: 'SILENCE' }), MAX_SILENCE_S * 1000);
    sendBack({ type: 'SAMPLE', sample });
  });
  return () => {
    clearTimeout(silence);
    stop();
  };
});

/** checking → lens → live (sighting → aiming) → distance → result. */
export const arMachine = setup({
  types: { context: {} as ArContext, events: {} as ArEvent, input: {} as Sight },
  actors: { findMissing, readSensor },
  guards: {
    isMoving: ({ context }) => readingOf(context.stillRun) === null,
    isTooSteep: ({ context }) => !context.stillRun.some(({ look }) => canSightAlong(look)),
  },
  actions: {
    takeAim: assign(({ context: { sighting, stillRun } }) => {
      const target = readingOf(stillRun);
      return sighting && target ? { aim: aimOf(sighting, target) } : {};
    }),
  },
}).createMachine({
  id: 'arAssist',
  context: ({ input: sight }) => ({
    sight,
    missing: [],
    lens: ORIGIN,
    latest: null,
    stillRun: [],
    refusal: null,
    sighting: null,
    aim: { direction: ORIGIN, errorRad: 0 },
    distanceIn: 0,
  }),
  initial: 'checking',
  states: {
    checking: {
      invoke: {
        src: 'findMissing',
        input: ({ context }) => context.sight,
        onDone: [
          { guard: ({ event }) => event.output.length === 0, target: 'lens' },
          { target: 'unavailable', actions: assign({ missing: ({ event }) => event.output }) },
        ],
      },
    },
    unavailable: {
      on: { SIGHT_CHOSEN: { target: 'checking', actions: assign({ sight: ({ event }) => event.sight }) } },
    },
    lens: { on: { LENS_ENTERED: { target: 'live', actions: assign({ lens: ({ event }) => event.lens }) } } },
    // Both readings must come from one subscription, so every way in starts with a new sighting.
    live: {
      invoke: { src: 'readSensor', input: ({ context }) => context.sight },
      entry: assign({ latest: null, refusal: null }),
      initial: 'sighting',
      on: {
        SAMPLE: {
          actions: assign(({ context, event: { sample } }) => {
            const stillRun = withSample(context.stillRun, sample);
            return { stillRun, latest: sample.look.every(Number.isFinite) ? sample : context.latest };
          }),
        },
        SILENCE: { actions: assign({ latest: null, stillRun: [] }) },
        CAMERA_FAILED: { target: 'unavailable', actions: assign({ missing: ['camera'] }) },
      },
      states: {
        sighting: {
          entry: assign({ stillRun: [], sighting: null }),
          on: {
            CAPTURE: [
              { guard: 'isMoving', actions: assign({ refusal: 'MOVING' }) },
              { guard: 'isTooSteep', actions: assign({ refusal: 'TOO_STEEP' }) },
              { target: 'aiming', actions: assign({ sighting: ({ context }) => readingOf(context.stillRun) }) },
            ],
            BACK: '#arAssist.lens',
          },
        },
        aiming: {
          // A fresh still second, so that a double tap can't take the sighting for the target.
          entry: assign({ stillRun: [], refusal: null }),
          on: {
            CAPTURE: [
              { guard: 'isMoving', actions: assign({ refusal: 'MOVING' }) },
              { target: '#arAssist.distance', actions: 'takeAim' },
            ],
            INTERRUPTED: { target: 'sighting', actions: assign({ refusal: 'INTERRUPTED' }) },
            BACK: { target: 'sighting', actions: assign({ refusal: null }) },
          },
        },
      },
    },
    distance: {
      on: {
        DISTANCE_ENTERED: { target: 'result', actions: assign({ distanceIn: ({ event }) => event.distanceIn }) },
        BACK: 'live',
      },
    },
    result: { on: { BACK: 'distance' } },
  },
});

export type ArActor = ActorRefFrom<typeof arMachine>;
