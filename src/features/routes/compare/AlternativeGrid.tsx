import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Alternative } from '@/core/project/alternatives';
import { RoutePicture } from '@/features/viewer/RoutePicture';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { isTextLarge } from '@/ui/largeText';
import { Column, Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, themedStyles, useIsWide } from '@/ui/theme';

import { measuresOf } from './measures';

interface Props {
  alternatives: readonly Alternative[];
  onChoose: (alternative: Alternative) => Promise<void>;
}

export function AlternativeGrid({ alternatives, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { unit } = useLengths();
  const isWide = useIsWide();
  const mostOnAPhone = isTextLarge() ? 1 : 2;
  const columns = isWide ? Math.max(3, alternatives.length) : Math.min(mostOnAPhone, alternatives.length);
  const width = `${100 / columns}%` as const;
  return (
    <Row wrap gap="none" align="stretch" style={styles.grid}>
      {alternatives.map((alternative) => {
        const {
          labels: [label, ...otherLabels],
          isCurrent,
        } = alternative;
        return (
          <View key={label} role="group" aria-label={label} style={[styles.cell, { width }]}>
            <View style={[styles.card, isCurrent && styles.current]}>
              <View style={[styles.picture, { aspectRatio: isWide ? 1 : 5 / 4 }]}>
                <RoutePicture project={alternative.project} route={alternative.route} />
                <View style={styles.flag}>{isCurrent && <Badge mood="success" label="In use" />}</View>
              </View>
              <Column gap="sm" style={styles.body}>
                <Text role="heading" aria-level={2} variant="heading">
                  {label}
                </Text>
                {measuresOf(alternative, alternatives, unit).map(({ name, text, isLeast, mark }) => (
                  <View key={name} role="group" aria-label={name}>
                    <Row spread wrap gap="none">
                      <Text variant="caption" tone="muted">
                        {name}
                      </Text>
                      <Text variant="label" tone={isLeast ? 'success' : 'warning'}>
                        {mark}
                      </Text>
                    </Row>
                    <Text variant="heading">{text}</Text>
                  </View>
                ))}
                <Text variant="caption" tone="muted" style={styles.rest}>
                  {otherLabels.length > 0 && `Same as: ${otherLabels.join(', ')}`}
                </Text>
                <Button
                  label="Use this route"
                  spokenLabel={`Use this route: ${label}`}
                  onPress={() => onChoose(alternative)}
                />
              </Column>
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { margin: -SPACE.xs, justifyContent: 'center' },
  cell: { padding: SPACE.xs },
  card: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  current: { borderColor: colors.ink },
  picture: { backgroundColor: colors.canvas },
  flag: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
  body: { flexGrow: 1, padding: SPACE.sm },
  rest: { flexGrow: 1 },
}));
