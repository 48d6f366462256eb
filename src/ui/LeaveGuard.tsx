import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { useBrowserBack, useUnloadWarning } from './browserExits';
import { Dialog } from './Dialog';

interface Props {
  hasUnsavedInput: boolean;
  /** For a screen that saves as it goes. Where this succeeds, there is nothing to ask. */
  trySaving?: () => Promise<unknown>;
}

/** Asks before the screen is left by any road, while it holds input that is not saved. */
export function LeaveGuard({ hasUnsavedInput, trySaving }: Props): ReactNode {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, async ({ data: { action } }) => {
    if (await trySaving?.()) navigation.dispatch(action);
    else setHeldAction(action);
  });
  useUnloadWarning(hasUnsavedInput);
  useBrowserBack(useIsFocused() && hasUnsavedInput, navigation.goBack);

  if (!heldAction) return null;
  const keep = (): void => setHeldAction(null);
  const discard = (): void => {
    keep();
    navigation.dispatch(heldAction);
  };
  return <DiscardDialog onDiscard={discard} onKeep={keep} />;
}

export function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }): ReactNode {
  return (
    <Dialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      closeLabel="Keep editing"
      confirm={{ label: 'Discard', isDestructive: true, onPress: onDiscard }}
      onClose={onKeep}
    />
  );
}
