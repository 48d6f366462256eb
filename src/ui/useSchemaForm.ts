import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';

/** A form whose schema turns what was typed into checked values. */
export function useSchemaForm<Typed extends FieldValues, Checked>(
  schema: v.GenericSchema<Typed, Checked>,
  initial: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
  return useForm({ resolver: valibotResolver(schema), defaultValues: initial as DefaultValues<Typed> });
}

export interface FieldError {
  /** As the form names it: `max.X`. */
  field: string;
  message: string;
}

/** A rule between fields, checked once each is right by itself. Its errors stand beside the fields that it names. */
export function checkFields<Checked>(errorsIn: (values: Checked) => FieldError[]): v.RawCheckAction<Checked> {
  return v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    for (const { field, message } of errorsIn(dataset.value)) {
      addIssue({
        message,
        path: [{ type: 'unknown', origin: 'value', input: dataset.value, key: field, value: undefined }],
      });
    }
  });
}
