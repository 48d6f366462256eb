import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { useBrowserBack } from '../browserExits';
import type { LayerProps } from './Layer.types';

const CoverContext = createContext<(change: (count: number) => number) => void>(() => {});

export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** In a browser, a modal keeps the keyboard's focus inside it. */
export function Layer({ label, onRequestClose, children }: LayerProps): ReactNode {
  const [coverCount, countCovers] = useState(0);
  const countParentCovers = use(CoverContext);
  useBrowserBack(true, onRequestClose);

  useEffect(() => {
    countParentCovers((count) => count + 1);
    return () => countParentCovers((count) => count - 1);
  }, [countParentCovers]);

  // react-native-web takes the role from a modal that another covers, but leaves it for screen readers to find.
  return (
    <Modal transparent aria-label={label} aria-hidden={coverCount > 0 || undefined} onRequestClose={onRequestClose}>
      <CoverContext value={countCovers}>{children}</CoverContext>
    </Modal>
  );
}
