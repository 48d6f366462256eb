import { dequal } from 'dequal';
import { memo, useState, type ReactNode } from 'react';
import {
  createAnimatedComponent,
  useAnimatedProps,
  useAnimatedReaction,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { drawFrame, type Frame } from '@/core/drawing/frame/frame';
import type { LabelLayout } from '@/core/drawing/frame/labelLayout';
import type { Layer } from '@/core/drawing/frame/sheet';
import type { Scenery } from '@/core/drawing/model/types';
import type { Projection, Viewport } from '@/core/drawing/projection';
import { useDrawingColors } from '@/ui/drawingColors';
import { useColors } from '@/ui/theme';

import { layersOf } from './layers';
import { Paper } from './Paper';

const MOST_SLOTS = 24;
/** Slots are added a few ahead of need, so that turning seldom waits for a render. */
const SPARE_SLOTS = 2;

const AnimatedPath = createAnimatedComponent(Path);

interface LayerProps {
  frame: DerivedValue<Frame>;
  layer: Layer;
  paint: PathProps;
}

// Only `d` is animated: it reaches the native view as it is, while a paint would need converting in a render.
const LiveLayer = memo(
  function LiveLayer({ frame, layer, paint }: LayerProps): ReactNode {
    const animatedProps = useAnimatedProps(() => ({ d: frame.get().sheet[layer] ?? '' }));
    return <AnimatedPath testID={layer} {...paint} animatedProps={animatedProps} />;
  },
  (before, after) => dequal(before.paint, after.paint),
);

interface Props {
  scenery: Scenery;
  projection: DerivedValue<Projection>;
  viewport: Viewport;
  layout: DerivedValue<LabelLayout>;
}

/** Redraws whenever the camera moves, with no render. */
export const LiveDrawing = memo(function LiveDrawing({ scenery, projection, viewport, layout }: Props): ReactNode {
  const colors = useColors();
  const [slotCount, setSlotCount] = useState(1);
  const layers = layersOf(scenery, slotCount, useDrawingColors(), colors);
  const frame = useDerivedValue(() => drawFrame(scenery, slotCount, projection.get()));
  useAnimatedReaction(
    () => Math.min(frame.get().slotsNeeded, MOST_SLOTS - SPARE_SLOTS),
    (needed) => {
      if (needed > slotCount) scheduleOnRN(setSlotCount, needed + SPARE_SLOTS);
    },
  );
  const leaders = useAnimatedProps(() => ({ d: layout.get().leaders }));
  return (
    <Paper viewport={viewport}>
      {layers.map(([layer, paint]) => (
        <LiveLayer key={layer} frame={frame} layer={layer} paint={paint} />
      ))}
      <AnimatedPath stroke={colors.muted} animatedProps={leaders} />
    </Paper>
  );
});
