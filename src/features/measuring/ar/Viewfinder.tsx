import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Camera, PreviewProps } from '@/devices/sight.types';
import { themedStyles, useColors } from '@/ui/theme';

const CROSSHAIR = 'M-46 0H-6M6 0H46M0 -46V-6M0 6V46M-26 0a26 26 0 1 0 52 0a26 26 0 1 0 -52 0';

export function Viewfinder({ camera, onFailure }: PreviewProps & { camera: Camera }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label="Camera view with a crosshair" style={styles.frame}>
      <camera.Preview onFailure={onFailure} />
      <View>
        <Svg aria-hidden width={100} height={100} viewBox="-50 -50 100 100">
          <Path d={CROSSHAIR} fill="none" stroke={colors.onAccent} strokeWidth={5} strokeLinecap="round" />
          <Path d={CROSSHAIR} fill="none" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.onAccent },
}));
