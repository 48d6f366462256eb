import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

import { runInSlices, type Clock, type Task } from '@/core/routing/task';
import { Dialog } from '@/ui/Dialog';
import { ProgressBar } from '@/ui/ProgressBar';

/** Work that ends sooner than this shows no progress at all. */
const PROGRESS_INTERVAL_MS = 150;

interface TaskRunner {
  /** Resolves to null where the task was cancelled, replaced by another, or its screen closed. */
  run: <Result>(makeTask: (clock: Clock) => Task<Result>) => Promise<Result | null>;
  /** From 0 to 1 while a task lasts. */
  progress: number | null;
  cancel: () => void;
}

/** Runs a search in slices, so that the app goes on drawing and taking input. */
export function useTask(): TaskRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback<TaskRunner['run']>(
    (makeTask) => {
      cancel();
      running.current = new AbortController();
      const now = (): number => performance.now();
      let shownAt = now();
      return runInSlices(makeTask, {
        now,
        pause: () => new Promise((resolve) => setTimeout(resolve)),
        signal: running.current.signal,
        onProgress: (fraction) => {
          if (now() - shownAt < PROGRESS_INTERVAL_MS) return;
          shownAt = now();
          setProgress(fraction);
        },
      }).finally(() => setProgress(null));
    },
    [cancel],
  );

  return { run, progress, cancel };
}

export function TaskDialog({ title, task }: { title: string; task: TaskRunner }): ReactNode {
  if (task.progress === null) return null;
  return (
    <Dialog title={title} message="Canceling leaves everything as it was." onClose={task.cancel}>
      <ProgressBar label={title} fraction={task.progress} />
    </Dialog>
  );
}
