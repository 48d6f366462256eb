import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Rect, Svg, Text as SvgText } from 'react-native-svg';

import { CONNECTIONS, type Connection } from '@/core/model/route';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { FONTS, RADIUS, SPACE, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const WORDS: Record<Connection, { label: string; meaning: string; measuring: string }> = {
  MALE: {
    label: 'Male',
    meaning: 'New pipe slides into an existing hub',
    measuring: "Measure to the center of the hub's face. The cut gains a socket depth.",
  },
  FEMALE: {
    label: 'Female',
    meaning: 'New hub slips over an existing pipe',
    measuring: "Measure to the center of the existing pipe's end. The cut gains no socket depth.",
  },
};

interface Props {
  value: Connection | null;
  error?: string;
  onChange: (connection: Connection) => void;
}

export function ConnectionPicker({ value, error, onChange }: Props): ReactNode {
  const styles = useStyles();
  const hint = value
    ? WORDS[value].measuring
    : 'Male and female describe your new run, not what is there. The dot is where the tape goes.';
  return (
    <Field label="Connection: the end of your new run" hint={hint} error={error}>
      <Row role="radiogroup" aria-label="Connection" gap="xs" align="stretch">
        {CONNECTIONS.map((connection) => {
          const isChosen = connection === value;
          return (
            <Touchable
              key={connection}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(connection)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              <JointSketch connection={connection} />
              <View style={[styles.caption, isChosen && styles.chosenCaption]}>
                <Text variant="strong" tone={isChosen ? 'panel' : 'ink'}>
                  {WORDS[connection].label}
                </Text>
                <Text variant="caption" tone={isChosen ? 'panel' : 'muted'}>
                  {WORDS[connection].meaning}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

/** The joint cut open: what is there in gray at the left, the new run in yellow, and a dot where the tape goes. */
function JointSketch({ connection }: { connection: Connection }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={76} viewBox="0 0 140 76">
      <G stroke={colors.ink} strokeWidth={1.25} strokeLinejoin="round">
        {connection === 'MALE' ? (
          <>
            <Path d="M8 32h34l4-5h24v26H46l-4-5H8z" fill={colors.rule} />
            <Rect x={52} y={32} width={80} height={16} fill={colors.accent} />
          </>
        ) : (
          <>
            <Path d="M132 32H80l-4-5H52v26h24l4-5h52z" fill={colors.accent} />
            <Rect x={8} y={32} width={62} height={16} fill={colors.rule} />
          </>
        )}
        <Path d="M70 19v21" />
      </G>
      <Circle cx={70} cy={40} r={4} fill={colors.ink} stroke={colors.panel} strokeWidth={1.5} />
      <G fontFamily={FONTS.regular} fontSize={12} fill={colors.muted}>
        <SvgText x={70} y={15} textAnchor="middle" fill={colors.ink}>
          tape to here
        </SvgText>
        <SvgText x={8} y={67}>
          existing
        </SvgText>
        <SvgText x={132} y={67} textAnchor="end">
          new
        </SvgText>
      </G>
    </Svg>
  );
}

const useStyles = themedStyles((colors) => ({
  option: { flex: 1, borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS, overflow: 'hidden' },
  chosen: { borderColor: colors.ink },
  caption: { flexGrow: 1, paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  chosenCaption: { backgroundColor: colors.ink },
}));
