import { useImperativeHandle, useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import type { AxisName } from '@/core/geometry/vector';

import { FieldNote } from '../Field';
import { Column } from '../layout';
import { Text } from '../Text';
import { textScale, textStyles } from '../textStyles';
import { RADIUS, SPACE, themedStyles, TYPE, useColors } from '../theme';
import { AxisLetter } from './AxisLetter';
import { echoOf, isBlank, readDraft, type LengthDraft } from './draft';
import { useRowProblem } from './LengthRow';
import { ProblemNote } from './ProblemNote';
import { useLengthInput } from './useLengthInput';

const FIGURE_SIZES = ['figure', 'strong', 'label'] as const;
/** Of the font size, averaged over digits and marks. */
const CHARACTER_WIDTH = 0.47;

export interface LengthFieldOptions {
  hint?: string;
  placeholder?: string;
  autoFocus?: boolean;
  /** Editing has ended: by leaving the field, or by Enter, Next or Done. */
  onCommit?: () => unknown;
  /** Enter or Done was pressed in the page's last length field. */
  onSubmit?: () => unknown;
}

interface Props<Values extends FieldValues, Output> extends LengthFieldOptions {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, LengthDraft>;
  label: string;
  /** For a label that is clear only beside what it stands next to. */
  spokenLabel?: string;
  /** Leads the label with the axis's letter, in its color. */
  axis?: AxisName;
}

/** The one field for every length. Stand several side by side with `LengthRow`. */
export function LengthField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { control, name, label, spokenLabel = label, axis, hint, placeholder, autoFocus, onCommit, onSubmit } = props;
  const styles = useStyles();
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const draft: LengthDraft = field.value;
  const [input, setInput] = useState<TextInput | null>(null);
  const [room, setRoom] = useState(Infinity);
  useImperativeHandle(ref, () => input, [input]);

  const { isFocused, isReplacing, inputProps, replace } = useLengthInput({
    input,
    text: draft.text,
    autoFocus,
    onSubmit,
    onChangeText: (text) => onChange({ text, unit: draft.unit, exactIn: null }),
    onCommit() {
      onBlur();
      onCommit?.();
    },
  });

  // Half-typed text is no mistake yet, so the field speaks up unasked only once it is left.
  const parsed = readDraft(draft);
  const message = fieldState.error?.message ?? (parsed.ok || isFocused || isBlank(draft) ? undefined : parsed.message);
  const problem =
    message === undefined ? null : { message, suggestions: parsed.ok ? [] : parsed.suggestions, onAccept: replace };
  const ownProblem = useRowProblem(axis && label !== axis ? `${axis} ${label}` : label, problem);

  const echo = echoOf(draft);
  const size = FIGURE_SIZES.find((size) => draft.text.length * CHARACTER_WIDTH * TYPE[size].fontSize <= room);
  return (
    <Column gap="xs" style={styles.field}>
      <Text variant="label">
        {axis && <AxisLetter axis={axis} />}
        {label !== axis && (axis ? ` ${label}` : label)}
      </Text>
      <View
        onLayout={({ nativeEvent }) => setRoom((nativeEvent.layout.width - SPACE.md) / textScale())}
        style={[
          styles.box,
          isFocused && styles.focused,
          isReplacing && styles.replacing,
          message !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          {...inputProps}
          ref={setInput}
          aria-label={spokenLabel}
          aria-invalid={message !== undefined}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          style={[textStyles[draft.text ? (size ?? 'label') : 'body'], styles.input, echo !== null && styles.raised]}
        />
        {echo !== null && (
          <Text variant="caption" tone="muted" style={styles.echo}>
            {`= ${echo}`}
          </Text>
        )}
      </View>
      {ownProblem ? <ProblemNote {...ownProblem} /> : <FieldNote hint={hint} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { minWidth: 0 },
  box: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS, backgroundColor: colors.panel },
  focused: { borderColor: colors.ink, outlineColor: colors.ink, outlineStyle: 'solid', outlineWidth: 2 },
  replacing: { backgroundColor: colors.accentWash },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger, backgroundColor: colors.dangerWash },
  input: {
    width: '100%',
    minHeight: 52,
    paddingLeft: SPACE.sm,
    paddingRight: 0,
    paddingVertical: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The echo shares the input's box, so that nothing moves when it comes and goes.
  raised: { paddingBottom: SPACE.lg },
  echo: { marginTop: -22, marginBottom: 3, paddingLeft: SPACE.sm, pointerEvents: 'none' },
}));
