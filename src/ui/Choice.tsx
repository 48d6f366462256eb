import type { ReactNode } from 'react';

import { Field, type FieldProps } from './Field';
import { Row } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, TARGET_SIZE, themedStyles } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  /** A drawing to go above an option's label. */
  pictureOf?: (option: Value) => ReactNode;
  value: Value | null;
  onChange: (option: Value) => unknown;
  /** Lays the options out in an even grid. Otherwise they share a line while they fit. */
  columns?: number;
  isDisabled?: (option: Value) => boolean;
}

/** One of a few options, all in view. */
export function Choice<Value extends string | number>(props: Props<Value>): ReactNode {
  const { options, labelOf, pictureOf, value, onChange, columns, isDisabled, ...field } = props;
  const styles = useStyles();
  // Just too wide for one more to fit on the line; growing then evens them out.
  const cell = columns !== undefined && { width: `${100 / (columns + 1) + 1}%` as const };
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} wrap gap="xs" align="stretch">
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            disabled={isDisabled?.(option)}
            onPress={() => void onChange(option)}
            style={[styles.option, cell, option === value && styles.chosen]}
          >
            {pictureOf?.(option)}
            <Text variant="strong" tone={option === value ? 'panel' : 'ink'} style={styles.label}>
              {labelOf(option)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexGrow: 1,
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs + 2,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { textAlign: 'center' },
}));
