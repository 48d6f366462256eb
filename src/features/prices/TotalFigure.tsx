import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Total } from '@/core/pricing/cost';
import { formatMoney } from '@/core/pricing/money';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { SPACE } from '@/ui/theme';

interface Props {
  label: string;
  total: Total;
  currency: string;
  /** For a total that stands beside the main one. */
  isSecondary?: boolean;
  note?: string;
}

export function TotalFigure({ label, total, currency, isSecondary, note }: Props): ReactNode {
  return (
    <Column role="group" aria-label={label} gap="none" style={styles.total}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Row wrap>
        <Text testID="amount" variant={isSecondary ? 'figure' : 'readout'}>
          {formatMoney(total.amountMinor, currency)}
        </Text>
        {total.isPartial && <Badge mood="warning" label="Partial" />}
      </Row>
      {note !== undefined && (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, maxWidth: '100%', padding: SPACE.md } });
