import type { Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { Button } from './Button';
import { LeaveGuard } from './LeaveGuard';
import type { PageProps } from './Page';
import { goBack, Screen } from './Screen';
import type { PressHandler } from './Touchable';

interface Props extends Omit<PageProps, 'leading' | 'footer'> {
  parent: Extract<Href, string>;
  isDirty: boolean;
  /** Set it once the save has succeeded, and the screen closes without asking. */
  isDone: boolean;
  onSave: PressHandler;
}

/** An editor with a Save button, which never drops its input unasked. */
export function FormScreen({ parent, isDirty, isDone, onSave, children, ...page }: Props): ReactNode {
  useEffect(() => {
    if (isDone) goBack(parent);
  }, [isDone, parent]);

  return (
    <Screen {...page} parent={parent} footer={<Button grow variant="primary" label="Save" onPress={onSave} />}>
      {children}
      <LeaveGuard hasUnsavedInput={isDirty && !isDone} />
    </Screen>
  );
}
