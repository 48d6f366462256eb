import { useState, type ReactNode } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { gridStepIn } from '@/core/drawing/frame/room';
import { feetText } from '@/core/takeoff/text';
import { useLengths } from '@/ui/length/useLengths';
import { Text } from '@/ui/Text';

import type { LiveCamera } from './canvas/useCamera';

interface Props extends Pick<LiveCamera, 'projection'> {
  note: string | null;
}

/** The grid's scale, kept true while zooming, and a word on how to read the picture. */
export function Legend({ projection, note }: Props): ReactNode {
  const { unit } = useLengths();
  const [stepIn, setStepIn] = useState<number | null>(null);
  useAnimatedReaction(
    () => gridStepIn(projection.get().scale, unit),
    (step, before) => {
      if (step !== before) scheduleOnRN(setStepIn, step);
    },
  );
  if (stepIn === null) return null;
  return (
    <Text variant="note" tone="muted">
      Grid {feetText(stepIn, unit)}
      {note && ` · ${note}`}
    </Text>
  );
}
