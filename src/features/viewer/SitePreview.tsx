import { memo, useDeferredValue, type ReactNode } from 'react';

import { useIsWide } from '@/ui/theme';

import { Viewer, type ViewerProps } from './Viewer';

const MemoizedViewer = memo(Viewer);

/** The picture beside an editor. It follows an edit a moment late, so that typing and saving never wait for it. */
export function SitePreview(props: ViewerProps): ReactNode {
  return <MemoizedViewer {...useDeferredValue(props)} isInPage={!useIsWide()} />;
}
