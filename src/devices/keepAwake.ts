import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let holdCount = 0;

/** A browser may lack the means, or refuse on a low battery. The screen then dims as usual, and nothing is lost. */
function ignoreRefusal(): void {}

export function keepAwake(): () => void {
  const tag = `hold-${++holdCount}`;
  const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignoreRefusal);
  let held = hold();
  // A browser lets go whenever its tab is hidden.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') held = hold();
  });
  return () => {
    returns.remove();
    held.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  };
}
