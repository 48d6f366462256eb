import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '@/ui/TextField';

import { longUnitOf, type PricesForm } from './pricesForm';

interface Props {
  control: PricesForm['control'];
  name: `entries.${number}.${'stockLenFt' | 'hangerSpacingFt' | 'riserSpacingFt'}`;
  label: string;
}

export function FeetField({ control, name, label }: Props): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      label={`${label} (${longUnitOf(value.unit)})`}
      error={fieldState.error?.message}
      inputMode="decimal"
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text, exactIn: null })}
      onBlur={onBlur}
    />
  );
}
