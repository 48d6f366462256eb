import type { ReactNode } from 'react';
import type { DerivedValue } from 'react-native-reanimated';

import type { Sheet } from '@/core/drawing/frame/sheet';
import type { Projection, Viewport } from '@/core/drawing/projection';

import type { PaintedLayer } from './layers';

export interface LivePathsProps {
  layers: readonly PaintedLayer[];
  viewport: Viewport;
  projection: DerivedValue<Projection>;
  /** A worklet. */
  drawAt: (projection: Projection) => Sheet;
  /** Drawn over the layers. */
  children: ReactNode;
}
