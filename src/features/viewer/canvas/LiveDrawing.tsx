import { memo, useState, type ReactNode } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { drawFrame } from '@/core/drawing/frame/frame';
import type { LabelLayout } from '@/core/drawing/frame/labelLayout';
import type { Sheet } from '@/core/drawing/frame/sheet';
import type { Scenery } from '@/core/drawing/model/types';
import type { Projection, Viewport } from '@/core/drawing/projection';
import { useDrawingColors } from '@/ui/drawingColors';
import { useColors } from '@/ui/theme';

import { layersOf } from './layers';
import { LivePaths } from './LivePaths';

const MOST_SLOTS = 24;
/** Slots are added a few ahead of need, so that turning seldom waits for a render. */
const SPARE_SLOTS = 2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  scenery: Scenery;
  projection: DerivedValue<Projection>;
  viewport: Viewport;
  layout: DerivedValue<LabelLayout>;
}

export const LiveDrawing = memo(function LiveDrawing({ scenery, projection, viewport, layout }: Props): ReactNode {
  const colors = useColors();
  const [slotCount, setSlotCount] = useState(1);
  const layers = layersOf(scenery, slotCount, useDrawingColors(), colors);
  const leaders = useAnimatedProps(() => ({ d: layout.get().leaders }));

  const drawAt = (at: Projection): Sheet => {
    'worklet';
    const { sheet, slotsNeeded } = drawFrame(scenery, slotCount, at);
    if (Math.min(slotsNeeded, MOST_SLOTS) > slotCount)
      scheduleOnRN(setSlotCount, Math.min(slotsNeeded + SPARE_SLOTS, MOST_SLOTS));
    return sheet;
  };

  return (
    <LivePaths layers={layers} viewport={viewport} projection={projection} drawAt={drawAt}>
      <AnimatedPath stroke={colors.muted} animatedProps={leaders} />
    </LivePaths>
  );
});
