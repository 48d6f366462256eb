import type { ReactNode, Ref } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { Field, type FieldProps } from './Field';
import { textStyles } from './textStyles';
import { RADIUS, SPACE, TARGET_SIZE, themedStyles, useColors } from './theme';

interface Props extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** Selects the text, so that typing replaces it. Not on Android, which can select again in mid-word. */
  replacesOnFocus?: boolean;
}

export function TextField({ label, hint, error, replacesOnFocus, ...props }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        autoComplete="off"
        selectTextOnFocus={replacesOnFocus && Platform.OS !== 'android'}
        {...props}
        style={[textStyles.body, styles.input, Boolean(error) && styles.invalid]}
      />
    </Field>
  );
}

interface FormProps<Values extends FieldValues, Output> extends Props {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>(props: FormProps<Values, Output>): ReactNode {
  const { control, name, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  return <TextField ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} error={error} {...inputProps} />;
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: TARGET_SIZE,
    minWidth: 0,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
    color: colors.ink,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
