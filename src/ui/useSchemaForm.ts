import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

/** A form whose schema turns what was typed into checked values. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: v.GenericSchema<Typed, Checked>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm({ resolver: valibotResolver(schema), defaultValues: initial as DefaultValues<Typed> });
}
