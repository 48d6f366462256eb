import { dequal } from 'dequal';
import { memo, useRef, type ReactNode } from 'react';
import type { View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Layer, Sheet } from '@/core/drawing/frame/sheet';

import type { LivePathsProps } from './LivePaths.types';
import { Paper } from './Paper';

const PaintedPath = memo(Path, dequal);

/** Sets each path's data itself. In a browser, animated props rewrite every attribute twice, which costs more than drawing. */
export function LivePaths({ layers, viewport, projection, drawAt, children }: LivePathsProps): ReactNode {
  const paper = useRef<View>(null);

  function show(sheet: Sheet): void {
    const element = paper.current as unknown as HTMLElement | null;
    element?.querySelectorAll('path[data-testid]').forEach((path) => {
      const data = sheet[path.getAttribute('data-testid') as Layer] ?? '';
      if (data || path.getAttribute('d')) path.setAttribute('d', data);
    });
  }
  useAnimatedReaction(
    () => projection.get(),
    (at) => show(drawAt(at)),
  );

  return (
    <Paper ref={paper} viewport={viewport}>
      {layers.map(([layer, paint]) => (
        <PaintedPath key={layer} testID={layer} {...paint} />
      ))}
      {children}
    </Paper>
  );
}
