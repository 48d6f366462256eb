import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useColors } from '@/ui/theme';

import { Arrow, Dot, Guide, Label, lineThrough, Tape, Target, type Spot } from '../sketch/marks';
import { Sketch } from '../sketch/Sketch';

const ORIGIN: Spot = [36, 138];
const TURN: Spot = [96, 156];
const FOOT: Spot = [136, 128];
const LENS: Spot = [136, 40];
const TARGET: Spot = [280, 74];

/** The phone at its known spot, looking at the point. */
export function StanceSketch({ subject, measuring }: { subject: string; measuring: 'lens' | 'distance' }): ReactNode {
  const { axis, ink, outline, panel, rule } = useColors();
  const isLens = measuring === 'lens';
  return (
    <Sketch label={isLens ? 'X, Y and Z from the origin to the phone’s lens' : `A tape from the lens to ${subject}`}>
      <Path d="M36 138L160 175L318 140L150 96Z" fill={rule} opacity={0.45} />
      <Path d={`M${TARGET[0]} ${TARGET[1]}V138`} stroke={outline} strokeWidth={9} />
      <Rect x={LENS[0] - 22} y={LENS[1] - 10} width={32} height={56} rx={6} fill={panel} stroke={ink} strokeWidth={2} />
      {isLens ? (
        <>
          <Guide d={lineThrough(LENS, TARGET)} />
          <Arrow from={ORIGIN} to={TURN} color={axis.X} width={3} />
          <Arrow from={TURN} to={FOOT} color={axis.Y} width={3} />
          <Arrow from={FOOT} to={[LENS[0], LENS[1] + 8]} color={axis.Z} width={3} />
          <Label at={[60, 160]} text="X" color={axis.X} />
          <Label at={[126, 151]} text="Y" color={axis.Y} />
          <Label at={[148, 102]} text="Z" color={axis.Z} />
          <Dot at={ORIGIN} />
          <Label at={[32, 122]} text="Origin" />
        </>
      ) : (
        <Tape from={LENS} to={TARGET} />
      )}
      <Dot at={LENS} />
      <Label at={[LENS[0] + 16, LENS[1] - 14]} anchor="start" text="Lens" />
      <Target at={TARGET} />
      <Label at={[TARGET[0], TARGET[1] - 20]} text={subject} />
    </Sketch>
  );
}
