import { assign, setup } from 'xstate';

import type { Face } from '@/core/geometry/face';
import { add, ORIGIN, type Vec3 } from '@/core/geometry/vector';
import { baselineProblem, tapesProblem, type Baseline, type Tapes } from '@/core/measuring/triangulation';
import type { LengthUnit } from '@/core/model/settings';

export const TAPE_MODES = ['Corner', 'Triangulation'] as const;
export type TapeMode = (typeof TAPE_MODES)[number];

export interface TapeContext {
  unit: LengthUnit;
  corner: Vec3;
  /** The corner plus the three distances. */
  reached: Vec3;
  baseline: Baseline;
  tapes: Tapes;
  side: Face | null;
  /** Why the step would not go on. */
  problem: string | null;
}

export type TapeEvent =
  | { type: 'MODE_CHOSEN'; mode: TapeMode }
  | { type: 'CORNER_ENTERED'; corner: Vec3 }
  | { type: 'OFFSETS_ENTERED'; offset: Vec3 }
  | { type: 'BASELINE_ENTERED'; baseline: Baseline }
  | { type: 'TAPES_ENTERED'; tapes: Tapes }
  | { type: 'SIDE_CHOSEN'; side: Face }
  | { type: 'EDITED' }
  | { type: 'BACK' };

/** corner → offsets → result, or baseline → tapes → side. */
export const tapeMachine = setup({
  types: { context: {} as TapeContext, events: {} as TapeEvent, input: {} as { unit: LengthUnit } },
  actions: { clearProblem: assign({ problem: null }) },
}).createMachine({
  id: 'tapeWizard',
  context: ({ input }) => ({
    unit: input.unit,
    corner: ORIGIN,
    reached: ORIGIN,
    baseline: { a: ORIGIN, b: ORIGIN },
    tapes: { pull: 'LEVEL', fromA: 0, fromB: 0, z: 0 },
    side: null,
    problem: null,
  }),
  initial: 'corner',
  on: { EDITED: { actions: 'clearProblem' } },
  states: {
    corner: {
      on: {
        MODE_CHOSEN: { guard: ({ event }) => event.mode === 'Triangulation', target: 'baseline' },
        CORNER_ENTERED: { target: 'offsets', actions: assign({ corner: ({ event }) => event.corner }) },
      },
    },
    offsets: {
      on: {
        OFFSETS_ENTERED: {
          target: 'result',
          actions: assign({ reached: ({ context, event }) => add(context.corner, event.offset) }),
        },
        BACK: 'corner',
      },
    },
    result: { on: { BACK: 'offsets' } },
    baseline: {
      exit: 'clearProblem',
      on: {
        MODE_CHOSEN: { guard: ({ event }) => event.mode === 'Corner', target: 'corner' },
        BASELINE_ENTERED: [
          {
            guard: ({ event }) => baselineProblem(event.baseline) === null,
            target: 'tapes',
            actions: assign({ baseline: ({ event }) => event.baseline }),
          },
          { actions: assign({ problem: ({ event }) => baselineProblem(event.baseline) }) },
        ],
      },
    },
    tapes: {
      exit: 'clearProblem',
      on: {
        TAPES_ENTERED: [
          {
            guard: ({ context, event }) => tapesProblem(context.baseline, event.tapes, context.unit) === null,
            target: 'side',
            actions: assign({ tapes: ({ event }) => event.tapes }),
          },
          {
            actions: assign({
              problem: ({ context, event }) => tapesProblem(context.baseline, event.tapes, context.unit),
            }),
          },
        ],
        BACK: 'baseline',
      },
    },
    side: { on: { SIDE_CHOSEN: { actions: assign({ side: ({ event }) => event.side }) }, BACK: 'tapes' } },
  },
});
