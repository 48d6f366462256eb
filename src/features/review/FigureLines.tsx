import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Figure } from '@/core/takeoff/text';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

/** Labels down the left, and their figures in a column at the right. */
export function FigureLines({ figures }: { figures: readonly Figure[] }): ReactNode {
  return figures.map(({ label, text }, index) => (
    <Row key={index} testID="figure" accessible wrap gap="none" align="baseline" style={styles.line}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" style={styles.figure}>
        {text}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.sm },
  label: { flexGrow: 1, width: '50%' },
  figure: { marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
