import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { AxisName } from '@/core/geometry/vector';
import { faceAlong, type Sign } from '@/core/measuring/corners';
import { FACE_WORDS, faceLabel } from '@/core/model/labels';
import { Choice } from '@/ui/Choice';
import { LengthField } from '@/ui/length/LengthField';
import { LengthRow } from '@/ui/length/LengthRow';

import type { TapeForms } from './tapeForms';

const SIGNS: Sign[] = [1, -1];

interface Props {
  form: TapeForms['offsets'];
  axis: AxisName;
  onSubmit: () => unknown;
}

/** How far along one axis, and which way. */
export function LegField({ form: { control }, axis, onSubmit }: Props): ReactNode {
  const { field } = useController({ control, name: `${axis}.sign` });
  return (
    <LengthRow>
      <LengthField
        control={control}
        name={`${axis}.distance`}
        axis={axis}
        label="distance"
        spokenLabel={`${axis} distance`}
        autoFocus={axis === 'X'}
        onSubmit={onSubmit}
      />
      <Choice
        label={`${axis} direction`}
        columns={2}
        options={SIGNS}
        labelOf={(sign) => `${faceLabel(faceAlong(axis, sign))} ${FACE_WORDS[faceAlong(axis, sign)]}`}
        value={field.value}
        onChange={field.onChange}
      />
    </LengthRow>
  );
}
