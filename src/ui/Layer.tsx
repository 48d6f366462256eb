import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

const CoverContext = createContext<(change: (count: number) => number) => void>(() => {});

/** The modal under sheets and dialogs. */
export function Layer({ children, ...modal }: ModalProps): ReactNode {
  const [coverCount, countCovers] = useState(0);
  const countParentCovers = use(CoverContext);

  useEffect(() => {
    countParentCovers((count) => count + 1);
    return () => countParentCovers((count) => count - 1);
  }, [countParentCovers]);

  // react-native-web takes the role from a modal that another covers, but leaves it for screen readers to find.
  const isHidden = Platform.OS === 'web' && coverCount > 0;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-hidden={isHidden || undefined}
      {...modal}
    >
      <CoverContext value={countCovers}>{children}</CoverContext>
    </Modal>
  );
}
