import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { SPACE } from './theme';

interface Props {
  picture?: ReactNode;
  title: string;
  message: string;
  /** The ways on. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({ picture, title, message, children }: Props): ReactNode {
  return (
    <Column style={styles.empty}>
      {picture}
      <Text role="heading" aria-level={2} variant="title" style={styles.centered}>
        {title}
      </Text>
      <Text tone="muted" style={styles.centered}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.lg,
  },
  centered: { textAlign: 'center', flexShrink: 0 },
});
