/** Long work that can be paused. It yields its progress, from 0 to 1, every few milliseconds. */
export type Task<T> = Generator<number, T, void>;

/** Milliseconds since any fixed moment. */
export type Clock = () => number;

interface SliceOptions {
  readonly now: Clock;
  /** Lets the app draw and take input. */
  readonly pause: () => Promise<void>;
  readonly signal: AbortSignal;
  readonly onProgress: (progress: number) => void;
}

const SLICE_MS = 12;

/** No step of a task takes this long, so a longer gap between two readings means that the app was suspended. */
const SUSPENDED_MS = 250;

export function runToEnd<T>(task: Task<T>): T {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

/** Runs one task as the part of another that lies between two marks of its progress. */
export function* asPart<T>(task: Task<T>, from: number, to: number): Task<T> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}

/**
 * Runs a task a slice at a time, and resolves to null if it is cancelled.
 * The task's clock counts only time spent working.
 */
export async function runInSlices<T>(
  makeTask: (clock: Clock) => Task<T>,
  { now, pause, signal, onProgress }: SliceOptions,
): Promise<T | null> {
  let workedMs = 0;
  let lastReading = now();
  const clock: Clock = () => {
    const gap = now() - lastReading;
    lastReading += gap;
    if (gap > 0 && gap < SUSPENDED_MS) workedMs += gap;
    return workedMs;
  };

  const task = makeTask(clock);
  while (!signal.aborted) {
    const sliceEnd = clock() + SLICE_MS;
    let step = task.next();
    while (!step.done && clock() < sliceEnd) step = task.next();
    if (step.done) return signal.aborted ? null : step.value;
    onProgress(step.value);
    await pause();
    lastReading = now();
  }
  return null;
}
