import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { UNITS_PER_PIXEL, viewBoxOf } from '@/core/drawing/paths';
import type { Viewport } from '@/core/drawing/projection';

interface Props {
  viewport: Viewport;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The SVG that a drawing's paths go on. It fills its parent and takes no touches. */
export function Paper({ viewport, children, ref }: Props): ReactNode {
  return (
    <View ref={ref} aria-hidden style={[StyleSheet.absoluteFill, styles.paper]}>
      <Svg width="100%" height="100%" viewBox={viewBoxOf(viewport)}>
        <G fill="none" strokeWidth={UNITS_PER_PIXEL} strokeLinejoin="bevel">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ paper: { pointerEvents: 'none' } });
