import { useRef } from 'react';

/** Ignores calls while a promise from an earlier one is pending, so that a double tap or a held Enter acts once. */
export function useOneAtATime(action: () => unknown): () => void {
  const isBusy = useRef(false);
  return () => {
    if (isBusy.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    void result.finally(() => (isBusy.current = false));
  };
}
