import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Layer, Sheet } from '@/core/drawing/frame/sheet';

import type { LivePathsProps } from './LivePaths.types';
import { Paper } from './Paper';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayerProps {
  sheet: DerivedValue<Sheet>;
  layer: Layer;
  paint: PathProps;
}

// Only `d` is animated: the native view takes it as it is, where most props are converted in a render.
const LiveLayer = memo(
  function LiveLayer({ sheet, layer, paint }: LayerProps): ReactNode {
    const animatedProps = useAnimatedProps(() => ({ d: sheet.get()[layer] ?? '' }));
    return <AnimatedPath testID={layer} {...paint} animatedProps={animatedProps} />;
  },
  (before, after) => dequal(before.paint, after.paint),
);

/** An SVG whose paths are redrawn on the UI thread whenever the camera moves. */
export function LivePaths({ layers, viewport, projection, drawAt, children }: LivePathsProps): ReactNode {
  const sheet = useDerivedValue(() => drawAt(projection.get()));
  return (
    <Paper viewport={viewport}>
      {layers.map(([layer, paint]) => (
        <LiveLayer key={layer} sheet={sheet} layer={layer} paint={paint} />
      ))}
      {children}
    </Paper>
  );
}
