import type { ReactNode } from 'react';

import { Choice } from '@/ui/Choice';

import { TAPE_MODES, type TapeMode } from './tapeMachine';
import type { Wizard } from './wizard';

const HINTS: Record<TapeMode, string> = {
  Corner: 'Three distances from a corner, square to the room.',
  Triangulation: 'Two tapes from two known points, at any angle.',
};

export function ModeChoice({ mode, send }: { mode: TapeMode; send: Wizard['send'] }): ReactNode {
  return (
    <Choice
      label="Mode"
      hint={HINTS[mode]}
      options={TAPE_MODES}
      labelOf={(option) => option}
      value={mode}
      onChange={(chosen) => send({ type: 'MODE_CHOSEN', mode: chosen })}
    />
  );
}
