import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Ellipse, G, Line, Path, Svg } from 'react-native-svg';

import { faceAxisName, FACES, type Face } from '@/core/geometry/face';
import { FACE_WORDS, faceLabel } from '@/core/model/labels';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE, TARGET_SIZE, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const DRAWING_SIZE = 100;
const REACH = DRAWING_SIZE / 2;

/** Degrees clockwise from the right, as the Corner view shows each direction. */
const BEARINGS: Record<Face, number> = { '+X': 30, '-Z': 90, '-Y': 150, '-X': 210, '+Z': 270, '+Y': 330 };

interface Props {
  value: Face | null;
  error?: string;
  onChange: (face: Face) => void;
}

export function FacePicker({ value, error, onChange }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();

  const option = (face: Face): ReactNode => (
    <Touchable
      role="radio"
      aria-label={`${faceLabel(face)} ${FACE_WORDS[face]}`}
      aria-checked={face === value}
      onPress={() => onChange(face)}
      style={[styles.option, face === value && styles.chosen]}
    >
      <Text variant="strong" style={{ color: face === value ? colors.panel : colors.axis[faceAxisName(face)] }}>
        {faceLabel(face)}
      </Text>
      <Text variant="caption" tone={face === value ? 'panel' : 'muted'}>
        {FACE_WORDS[face]}
      </Text>
    </Touchable>
  );

  return (
    <Field label="Face: the way the opening points" error={error}>
      <View role="radiogroup" aria-label="Face" style={styles.picker}>
        <View style={styles.side}>
          {option('-X')}
          {option('-Y')}
        </View>
        <View>
          {option('+Z')}
          <FaceDrawing face={value} />
          {option('-Z')}
        </View>
        <View style={styles.side}>
          {option('+Y')}
          {option('+X')}
        </View>
      </View>
    </Field>
  );
}

/** The three axes, and the existing pipe with an arrow out of its open end. */
function FaceDrawing({ face }: { face: Face | null }): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={DRAWING_SIZE}
      height={DRAWING_SIZE - 24}
      viewBox={`${-REACH} ${12 - REACH} ${DRAWING_SIZE} ${DRAWING_SIZE - 24}`}
    >
      {FACES.map((ray) => (
        <Line
          key={ray}
          x2={DRAWING_SIZE}
          transform={`rotate(${BEARINGS[ray]})`}
          stroke={colors.axis[faceAxisName(ray)]}
          strokeWidth={1.5}
          strokeDasharray={ray.startsWith('-') ? '3 4' : undefined}
        />
      ))}
      {face ? (
        <G transform={`rotate(${BEARINGS[face]})`} stroke={colors.ink} strokeWidth={1.5} strokeLinejoin="round">
          <Path d="M0 -11H-28a6 11 0 0 0 0 22H0z" fill={colors.rule} />
          <Ellipse rx={6} ry={11} fill={colors.panel} />
          <Path d="M0 -3.5h22v-6l15 9.5l-15 9.5v-6H0z" fill={colors.accent} />
        </G>
      ) : (
        <Circle r={6} fill={colors.ink} />
      )}
    </Svg>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs, marginTop: SPACE.xs },
  side: { flex: 1, maxWidth: DRAWING_SIZE + SPACE.lg, gap: SPACE.lg },
  option: {
    minHeight: TARGET_SIZE,
    maxWidth: DRAWING_SIZE + SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    columnGap: SPACE.xs + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
