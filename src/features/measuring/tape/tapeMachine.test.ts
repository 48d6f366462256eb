import { createActor } from 'xstate';

import { tapeMachine } from './tapeMachine';

const BACK = { type: 'BACK' };
const TRIANGULATION = { type: 'MODE_CHOSEN', mode: 'Triangulation' };
const baselineTo = (b) => ({ type: 'BASELINE_ENTERED', baseline: { a: [0, 0, 0], b } });
const tapes = (fromA, fromB) => ({ type: 'TAPES_ENTERED', tapes: { pull: 'LEVEL', fromA, fromB, z: 0 } });

function after(...events) {
  const actor = createActor(tapeMachine, { input: { unit: 'MILLIMETERS' } }).start();
  events.forEach((event) => actor.send(event));
  return actor.getSnapshot();
}

test('corner mode adds the distances to the corner, and Back retraces its steps', () => {
  const steps = [
    { type: 'CORNER_ENTERED', corner: [120, 0, 96] },
    { type: 'OFFSETS_ENTERED', offset: [-20, 5, -6] },
  ];
  expect(after(...steps)).toMatchObject({ value: 'result', context: { reached: [100, 5, 90] } });
  expect(after(...steps, BACK).value).toBe('offsets');
  expect(after(...steps, BACK, BACK).value).toBe('corner');
});

test('triangulation picks no side by itself, and Back retraces its steps', () => {
  const steps = [TRIANGULATION, baselineTo([100, 0, 0]), tapes(60, 80)];
  expect(after(...steps)).toMatchObject({ value: 'side', context: { side: null } });
  expect(after(...steps, { type: 'SIDE_CHOSEN', side: '-Y' }, BACK, tapes(61, 80)).context.side).toBe('-Y');
  expect(after(...steps, BACK, BACK).value).toBe('baseline');
});

test('a step with a problem stays, and says why until something is edited', () => {
  const same = [TRIANGULATION, baselineTo([0, 0, 0])];
  expect(after(...same)).toMatchObject({
    value: 'baseline',
    context: { problem: expect.stringMatching('same point') },
  });
  expect(after(...same, { type: 'EDITED' }).context.problem).toBeNull();

  const short = [...same, baselineTo([100, 0, 0]), tapes(40, 50)];
  expect(after(...short)).toMatchObject({
    value: 'tapes',
    context: { problem: expect.stringMatching('gap of 254 mm') },
  });
  expect(after(...short, BACK).context.problem).toBeNull();
});
