import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { faceAxisName } from '@/core/geometry/face';
import { faceLabel } from '@/core/model/labels';
import type { SegmentTakeoff } from '@/core/takeoff/routeTakeoff';
import { cutText, directionLabel, directionWords, facesOf, rollingOffsetFigures } from '@/core/takeoff/text';
import { Column, Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Text } from '@/ui/Text';
import { ICON_SIZE, SPACE, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CutArithmetic } from './CutArithmetic';
import { FigureLines } from './FigureLines';
import { SegmentColumns } from './SegmentColumns';

interface Props {
  ref?: Ref<View>;
  segment: SegmentTakeoff;
  isEstimate: boolean;
  /** It is then highlighted, and shows its arithmetic. */
  isSelected: boolean;
  onPress: () => void;
}

export function SegmentRow({ ref, segment, isEstimate, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { unit, format } = useLengths();
  const { index, direction, ctcIn, pieces, stretches, rollingOffset } = segment;
  const cuts = pieces.map(({ cutIn }) => cutText(cutIn, unit, isEstimate));
  const Chevron = isSelected ? ChevronUp : ChevronDown;
  const way = `${directionLabel(direction)} ${directionWords(direction)}`;
  return (
    <View ref={ref} testID="segment" style={isSelected && styles.selected}>
      <Touchable
        aria-label={`Segment ${index + 1}, ${way}, center to center ${format(ctcIn)}, cut ${cuts.join(', ')}`}
        aria-expanded={isSelected}
        onPress={onPress}
        style={styles.button}
      >
        <SegmentColumns
          index={<Text variant="figure">{index + 1}</Text>}
          direction={
            <>
              <Text testID="direction" variant="strong">
                {facesOf(direction).map((face, place) => (
                  <Text key={face} variant="strong" style={{ color: colors.axis[faceAxisName(face)] }}>
                    {(place > 0 ? ' ' : '') + faceLabel(face)}
                  </Text>
                ))}
              </Text>
              <Text variant="caption" tone="muted">
                {directionWords(direction)}
              </Text>
            </>
          }
          centerToCenter={
            <>
              <Text testID="ctc">{format(ctcIn)}</Text>
              {/* Under large text the columns stack, and this length must still not pass for a cut. */}
              <Text variant="caption" tone="muted">
                c-c
              </Text>
            </>
          }
          cut={pieces.map(({ tag }, place) => (
            <Row key={tag} gap="xs" align="baseline">
              {pieces.length > 1 && (
                <Text variant="label" tone="muted" style={styles.tag}>
                  {tag}
                </Text>
              )}
              <Text testID="cut" variant="figure">
                {cuts[place]}
              </Text>
            </Row>
          ))}
          icon={<Chevron size={ICON_SIZE} color={colors.muted} />}
        />
      </Touchable>
      {(rollingOffset || isSelected) && (
        <Column gap="lg" style={styles.details}>
          {rollingOffset && (
            <Column role="group" aria-label="Rolling offset" gap="xs">
              <Text variant="label">Rolling offset</Text>
              <FigureLines figures={rollingOffsetFigures(rollingOffset, unit)} />
            </Column>
          )}
          {isSelected &&
            stretches.map((stretch) => (
              <CutArithmetic key={stretch.pieces[0].tag} stretch={stretch} isEstimate={isEstimate} />
            ))}
        </Column>
      )}
      {isSelected && <View style={styles.marker} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  selected: { backgroundColor: colors.accentWash },
  marker: { position: 'absolute', top: 0, bottom: 0, width: SPACE.xs, backgroundColor: colors.accent },
  button: { outlineOffset: -2 },
  tag: { flexShrink: 0 },
  details: { paddingLeft: SPACE.md, paddingRight: ICON_SIZE + SPACE.md, paddingBottom: SPACE.md },
}));
