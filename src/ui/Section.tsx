import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type Action } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  title: string;
  action?: Action;
  children: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column role="group" aria-label={title} gap={action ? 'none' : 'sm'} style={action && styles.raised}>
      <Row spread wrap gap="none">
        <Text role="heading" aria-level={2} variant="overline" tone="muted">
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button variant="quiet" {...action} />
          </View>
        )}
      </Row>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

// The button's target is taller than the title, and would otherwise push this section away from the last.
const styles = StyleSheet.create({ raised: { marginTop: -SPACE.md }, action: { marginRight: -SPACE.sm } });
