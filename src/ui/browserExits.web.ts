import { useEffect, useEffectEvent } from 'react';

/** Has the browser ask before the tab is closed or reloaded. */
export function useUnloadWarning(isOn: boolean): void {
  useEffect(() => {
    if (!isOn) return;
    const askFirst = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [isOn]);
}

const backHandlers: (() => void)[] = [];

// The router follows the browser's Back without asking the screens, so this listens ahead of it.
window.addEventListener('popstate', (event) => {
  const handler = backHandlers.at(-1);
  if (!handler) return;
  event.stopImmediatePropagation();
  handler();
});

/** Keeps the page where it is on the browser's Back, and calls `onBack` instead. The last to be switched on gets it. */
export function useBrowserBack(isOn: boolean, onBack: () => void): void {
  const notify = useEffectEvent(onBack);
  useEffect(() => {
    if (!isOn) return;
    const [state, address] = [history.state, location.href];
    const handler = (): void => {
      history.pushState(state, '', address);
      notify();
    };
    backHandlers.push(handler);
    return () => void backHandlers.splice(backHandlers.indexOf(handler), 1);
  }, [isOn]);
}
