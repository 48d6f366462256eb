import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Viewport } from '@/core/drawing/projection';

/** A view's size, null until it has one, and the `onLayout` that measures it. */
export function useViewport(): [Viewport | null, (event: LayoutChangeEvent) => void] {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A browser gives a covered screen no size. Keeping the last one spares a redraw on the way back.
    if (width > 0 && height > 0 && (width !== viewport?.width || height !== viewport.height))
      setViewport({ width, height });
  }
  return [viewport, measure];
}
