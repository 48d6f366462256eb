import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { AXIS_NAMES } from '@/core/geometry/vector';

import { FieldNote } from '../Field';
import { Column } from '../layout';
import type { LengthDraft } from './draft';
import { LengthField, type LengthFieldOptions } from './LengthField';
import { LengthRow } from './LengthRow';
import type { PointDraft } from './pointDraft';

interface Props<Values extends FieldValues, Output> extends LengthFieldOptions {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, PointDraft>;
  /** Spoken before each field's letter, as in "Min corner X". It is not shown. */
  label?: string;
}

export function PointFields<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { name, label, hint, autoFocus, ...shared } = props;
  return (
    <Column gap="xs">
      <LengthRow>
        {AXIS_NAMES.map((axis) => (
          <LengthField
            key={axis}
            {...shared}
            name={`${name}.${axis}` as FieldPathByValue<Values, LengthDraft>}
            axis={axis}
            label={axis}
            spokenLabel={label ? `${label} ${axis}` : axis}
            autoFocus={autoFocus && axis === 'X'}
          />
        ))}
      </LengthRow>
      <FieldNote hint={hint} />
    </Column>
  );
}
