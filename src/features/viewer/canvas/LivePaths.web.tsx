import { dequal } from 'dequal';
import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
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
  const paths = useRef<SVGPathElement[]>([]);
  useLayoutEffect(() => {
    paths.current = Array.from((paper.current as unknown as HTMLElement).querySelectorAll('path[data-testid]'));
  }, [layers]);

  function show(sheet: Sheet): void {
    for (const path of paths.current) {
      const data = sheet[path.getAttribute('data-testid') as Layer] ?? '';
      const wasEmpty = path.hasAttribute('display');
      if (data || !wasEmpty) path.setAttribute('d', data);
      // Even an empty path costs layout and paint, and about half of them are.
      if (data && wasEmpty) path.removeAttribute('display');
      if (!data && !wasEmpty) path.setAttribute('display', 'none');
    }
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
