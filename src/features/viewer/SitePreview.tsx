import { useIsFocused } from 'expo-router';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';

import { useIsWide } from '@/ui/theme';

import { Viewer, type ViewerProps } from './Viewer';

const MemoizedViewer = memo(Viewer);

/** The picture beside an editor. It follows an edit a moment late, so that typing never waits, and not while covered. */
export function SitePreview(props: ViewerProps): ReactNode {
  const latest = useDeferredValue<ViewerProps | null>(props, null);
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [shown, setShown] = useState(latest);
  if (isFocused && shown !== latest) setShown(latest);
  return shown && <MemoizedViewer {...shown} selectedSegment={props.selectedSegment} isInPage={!isWide} />;
}
