import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from './layout';
import { Text } from './Text';
import { ICON_SIZE, SPACE, useColors } from './theme';
import { Touchable, type PressHandler } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  picture?: ReactNode;
  /** A figure at the right. */
  value?: string;
  /** Goes under the detail. */
  children?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers. */
  accessory?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({ title, detail, icon: Icon, picture, value, children, accessory, onPress }: Props): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {Icon && <Icon size={24} color={colors.muted} />}
      {picture}
      <Column fill gap="none">
        <Text variant="strong">{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        )}
        {children}
      </Column>
      {value !== undefined && <Text variant="figure">{value}</Text>}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.body}>
          {content}
          {!accessory && <ChevronRight size={ICON_SIZE} color={colors.muted} />}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    // The list clips its rows, so the keyboard's focus ring is drawn inside.
    outlineOffset: -2,
  },
});
