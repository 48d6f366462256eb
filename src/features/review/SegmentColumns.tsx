import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/ui/layout';
import { textScale } from '@/ui/textStyles';
import { ICON_SIZE, SPACE } from '@/ui/theme';

type Props = Record<'index' | 'direction' | 'centerToCenter' | 'cut', ReactNode> & { icon?: ReactNode };

/** The segment table's columns. A figure that lacks room moves to the next line whole, and is never broken. */
export function SegmentColumns({ index, direction, centerToCenter, cut, icon }: Props): ReactNode {
  const scale = textScale();
  return (
    <Row gap="xs" style={styles.row}>
      <Row fill wrap gap="xs">
        <View style={{ minWidth: 22 * scale }}>{index}</View>
        <View style={{ flexGrow: 1, flexBasis: 62 * scale }}>{direction}</View>
        <View style={[styles.figures, { minWidth: 82 * scale }]}>{centerToCenter}</View>
        <View style={[styles.figures, { minWidth: 112 * scale, paddingLeft: SPACE.md }]}>{cut}</View>
      </Row>
      <View style={styles.icon}>{icon}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACE.md, paddingRight: SPACE.sm, paddingVertical: SPACE.sm },
  figures: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  icon: { width: ICON_SIZE },
});
