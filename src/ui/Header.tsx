import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';

import { Column, Row } from './layout';
import { Text } from './Text';
import { SPACE, themedStyles, useColors } from './theme';

const TICK_SPACING = 8;
const TICK_HEIGHTS = [8, 3, 4.5, 3, 6, 3, 4.5, 3];

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The way out, at the left. */
  leading?: ReactNode;
  /** Icon buttons or a badge, at the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Row gap="xs" style={[styles.bar, !leading && styles.indented]}>
        {leading}
        <Column fill gap="none">
          <Text role="heading" aria-level={1} variant="title" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {actions}
      </Row>
      <Graduations />
    </View>
  );
}

const Graduations = memo(function Graduations(): ReactNode {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const [height] = TICK_HEIGHTS;
  const ticks = Array.from(
    { length: Math.ceil(width / TICK_SPACING) },
    (_, index) => `M${index * TICK_SPACING - 0.5} ${height}v-${TICK_HEIGHTS[index % TICK_HEIGHTS.length]}`,
  );
  return (
    <Svg aria-hidden width="100%" height={height}>
      <Path d={ticks.join('')} stroke={colors.outline} strokeOpacity={0.7} />
    </Svg>
  );
});

const useStyles = themedStyles((colors) => ({
  header: { backgroundColor: colors.panel, borderBottomWidth: 2, borderBottomColor: colors.accent },
  bar: { minHeight: 56, paddingHorizontal: SPACE.xs, paddingTop: SPACE.xs },
  indented: { paddingLeft: SPACE.lg },
}));
