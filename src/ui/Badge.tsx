import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { MOODS, type Mood } from './moods';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

interface Props {
  label: string;
  mood: Mood;
  icon?: LucideIcon;
}

export function Badge({ label, mood, icon: Icon = MOODS[mood].icon }: Props): ReactNode {
  const colors = useColors();
  const { tone, wash } = MOODS[mood];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: mood === 'info' ? colors.ground : colors[wash] }]}>
      <Icon size={14} strokeWidth={2.5} color={colors[tone]} style={styles.icon} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: SPACE.xs + 2, paddingVertical: 2, borderRadius: SPACE.xs },
  icon: { flexShrink: 0 },
});
