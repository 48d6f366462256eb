import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Stretch } from '@/core/takeoff/stretches';
import { arithmeticOf, cutText } from '@/core/takeoff/text';
import { Column } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';

import { FigureLines } from './FigureLines';

/** A cut worked out line by line, as on paper. */
export function CutArithmetic({ stretch, isEstimate }: { stretch: Stretch; isEstimate: boolean }): ReactNode {
  const styles = useStyles();
  const { unit } = useLengths();
  const { lines, sum } = arithmeticOf(stretch, unit);
  const grain = unit === 'MILLIMETERS' ? 'millimeter' : '1/16"';
  const cuts = stretch.pieces.map(({ tag, cutIn }) => ({
    label: `Cut ${tag}, to the nearest ${grain}`,
    text: cutText(cutIn, unit, isEstimate),
  }));
  return (
    <Column role="group" aria-label={stretch.title} gap="xs">
      <Text variant="label">{stretch.title}</Text>
      <FigureLines figures={lines} />
      <View style={styles.rule} />
      <FigureLines figures={[sum, ...cuts]} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({ rule: { height: 1, backgroundColor: colors.ink } }));
