import type { ReactNode } from 'react';

import type { RouteTakeoff } from '@/core/takeoff/routeTakeoff';
import type { Piece } from '@/core/takeoff/stretches';
import { directionWords } from '@/core/takeoff/text';
import { CheckMark } from '@/ui/Checkbox';
import { Column } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Text } from '@/ui/Text';
import { SPACE, themedStyles } from '@/ui/theme';
import { Touchable, type PressHandler } from '@/ui/Touchable';

interface Props {
  takeoff: RouteTakeoff;
  piece: Piece;
  isTicked: boolean;
  onPress: PressHandler;
}

export function ChecklistRow({ takeoff, piece, isTicked, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { format } = useLengths();
  const length = format(piece.cutIn);
  const isWholeStick = length === format(takeoff.stockIn);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={onPress}
      style={[styles.row, isTicked && styles.ticked]}
    >
      <CheckMark checked={isTicked} />
      <Column gap="none" style={styles.name}>
        <Text variant="heading">Cut {piece.tag}</Text>
        <Text variant="caption" tone="muted">
          {isWholeStick ? 'Whole stick' : `Runs ${directionWords(takeoff.segments[piece.segmentIndex].direction)}`}
        </Text>
      </Column>
      <Text variant="readout" tone={isTicked ? 'muted' : 'ink'} style={[styles.length, isTicked && styles.struck]}>
        {length}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.lg,
    outlineOffset: -2,
  },
  ticked: { backgroundColor: colors.successWash },
  name: { flexGrow: 1, width: '28%' },
  length: { marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
}));
