import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, backgroundColor: colors.rule, overflow: 'hidden' },
  bar: { height: 8, minWidth: 8, backgroundColor: colors.ink },
}));
