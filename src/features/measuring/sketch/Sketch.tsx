import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Viewport } from '@/core/drawing/projection';

export const SKETCH_SIZE: Viewport = { width: 330, height: 180 };

interface Props {
  /** Says in words what is drawn. Without it the drawing is taken to repeat the text beside it. */
  label?: string;
  size?: Viewport;
  children: ReactNode;
}

/** A drawing that scales to its box. */
export function Sketch({ label, size = SKETCH_SIZE, children }: Props): ReactNode {
  const access = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : {};
  return (
    <View {...access} style={styles.box}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ box: { flex: 1, width: '100%', maxWidth: 600, alignSelf: 'center' } });
