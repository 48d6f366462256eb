import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { createAnimatedComponent, useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { drawFrame, type Scenery } from '@/core/drawing/frame/frame';
import type { LabelLayout } from '@/core/drawing/frame/labelLayout';
import type { Layer, Sheet } from '@/core/drawing/frame/sheet';
import type { Projection, Viewport } from '@/core/drawing/projection';
import { useDrawingColors } from '@/ui/drawingColors';
import { useColors } from '@/ui/theme';

import { layersOf } from './layers';
import { Paper } from './Paper';

const AnimatedPath = createAnimatedComponent(Path);

interface LayerProps {
  sheet: DerivedValue<Sheet>;
  layer: Layer;
  paint: PathProps;
}

// Only `d` is animated: it reaches the native view as it is, while a paint would need converting in a render.
const LiveLayer = memo(
  function LiveLayer({ sheet, layer, paint }: LayerProps): ReactNode {
    const animatedProps = useAnimatedProps(() => ({ d: sheet.get()[layer] ?? '' }));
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
  const layers = layersOf(scenery, useDrawingColors(), colors);
  const sheet = useDerivedValue(() => drawFrame(scenery, projection.get()));
  const leaders = useAnimatedProps(() => ({ d: layout.get().leaders }));
  return (
    <Paper viewport={viewport}>
      {layers.map(([layer, paint]) => (
        <LiveLayer key={layer} sheet={sheet} layer={layer} paint={paint} />
      ))}
      <AnimatedPath stroke={colors.muted} animatedProps={leaders} />
    </Paper>
  );
});
