import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { useUnloadWarning } from './browserExits';
import { IconButton } from './Button';
import { Layer } from './layer/Layer';
import { DiscardDialog } from './LeaveGuard';
import { Page, type PageProps } from './Page';

interface Props extends Omit<PageProps, 'leading'> {
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
}

/** A page over the screen that renders it, for a step that hands its result back. */
export function Sheet({ hasUnsavedInput = false, onClose, ...page }: Props): ReactNode {
  const [isAsking, setAsking] = useState(false);
  const close = (): void => (hasUnsavedInput ? setAsking(true) : onClose());
  useUnloadWarning(hasUnsavedInput);
  return (
    <Layer label={page.title} onRequestClose={close}>
      <Page {...page} leading={<IconButton label="Close" icon={X} onPress={close} />} />
      {isAsking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Layer>
  );
}
