import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { PULLS, type Pull } from '@/core/measuring/triangulation';
import { Choice } from '@/ui/Choice';
import { RADIUS, themedStyles, useColors } from '@/ui/theme';

import { Dot, Guide, lineThrough, Tape, Target, type Spot } from '../sketch/marks';
import { Sketch } from '../sketch/Sketch';
import type { TapeForms } from './tapeForms';

const WORDS: Record<Pull, { label: string; hint: string }> = {
  LEVEL: { label: 'Level', hint: 'Each tape ends plumb under or over the point.' },
  STRAIGHT: { label: 'Straight to the point', hint: 'Each tape slopes from its reference to the point.' },
};

const SIZE = { width: 140, height: 60 };
const REFERENCE: Spot = [18, 48];
const POINT: Spot = [118, 13];
const FOOT: Spot = [POINT[0], REFERENCE[1]];

export function PullChoice({ form: { control } }: { form: TapeForms['tapes'] }): ReactNode {
  const { field } = useController({ control, name: 'pull' });
  return (
    <Choice
      label="How are the tapes pulled?"
      hint={WORDS[field.value].hint}
      columns={2}
      options={PULLS}
      labelOf={(pull) => WORDS[pull].label}
      pictureOf={(pull) => <PullSketch pull={pull} />}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

/** One tape, seen from the side. */
function PullSketch({ pull }: { pull: Pull }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Sketch size={SIZE}>
        <Path d="M6 54H134" stroke={colors.outline} strokeWidth={2} />
        <Guide d={lineThrough(POINT, FOOT, REFERENCE)} />
        <Tape from={REFERENCE} to={pull === 'LEVEL' ? FOOT : POINT} />
        <Dot at={REFERENCE} />
        <Target at={POINT} />
      </Sketch>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    width: '100%',
    height: SIZE.height,
    marginVertical: 2,
    borderRadius: RADIUS / 2,
    backgroundColor: colors.canvas,
  },
}));
