import { asPart, runInSlices } from './task';

/** Ten steps of 5 ms each. Returns the time that the task's own clock saw. */
function run({ duringStep = () => 0, duringPause = () => 0, controller = new AbortController() }) {
  const seen = { now: 0, steps: 0, progress: [] };
  function* work(clock) {
    const began = clock();
    while (seen.steps < 10) {
      seen.now += 5 + duringStep(++seen.steps);
      yield seen.steps / 10;
    }
    return clock() - began;
  }
  const result = runInSlices(work, {
    now: () => seen.now,
    pause: async () => void (seen.now += duringPause()),
    signal: controller.signal,
    onProgress: (progress) => seen.progress.push(progress),
  });
  return { result, seen };
}

test('a task pauses every few steps, and the pauses are not counted', async () => {
  const { result, seen } = run({ duringPause: () => 100 });
  expect(await result).toBe(50);
  expect(seen.progress).toEqual([0.3, 0.6, 0.9]);
});

test('time in the background is not counted, even in the middle of a step', async () => {
  expect(await run({ duringStep: (step) => (step === 2 ? 60_000 : 0) }).result).toBe(45);
});

test('a cancelled task does no more work', async () => {
  const controller = new AbortController();
  const { result, seen } = run({ controller });
  controller.abort();
  expect(await result).toBeNull();
  expect(seen.steps).toBe(3);
});

test("a part's progress lies between its marks", () => {
  expect([...asPart([0, 0.5, 1].values(), 0.5, 0.75)]).toEqual([0.5, 0.625, 0.75]);
});
