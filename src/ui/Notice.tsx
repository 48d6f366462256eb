import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Action } from './Button';
import { Column, Row } from './layout';
import { MOODS, type Mood } from './moods';
import { Text } from './Text';
import { ICON_SIZE, RADIUS, SPACE, useColors } from './theme';

interface Props {
  mood?: Mood;
  title?: string;
  message: string;
  actions?: readonly Action[];
}

export function Notice({ mood = 'info', title, message, actions = [] }: Props): ReactNode {
  const colors = useColors();
  const { icon: Icon, tone, wash } = MOODS[mood];
  const surface = { backgroundColor: colors[wash], borderColor: mood === 'info' ? colors.rule : colors[wash] };
  return (
    <Column role={mood === 'danger' ? 'alert' : 'note'} style={[styles.notice, surface]}>
      <Row align="flex-start">
        <Icon size={ICON_SIZE} color={colors[tone]} style={styles.icon} />
        <Column fill gap="none">
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </Column>
      </Row>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button key={action.label} grow {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderWidth: 1, borderRadius: RADIUS },
  icon: { marginTop: 1 },
});
