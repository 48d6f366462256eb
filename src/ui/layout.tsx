import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from './theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...props }: ColumnProps): ReactNode {
  return <View {...props} style={[gap !== 'none' && { gap: SPACE[gap] }, fill && styles.fill, style]} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
  /** Pushes the children apart. */
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch' | 'baseline';
}

export function Row({ gap = 'sm', wrap, spread, align = 'center', style, ...props }: RowProps): ReactNode {
  const rowStyle = [styles.row, { alignItems: align }, wrap && styles.wrap, spread && styles.spread, style];
  return <Column {...props} gap={gap} style={rowStyle} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
