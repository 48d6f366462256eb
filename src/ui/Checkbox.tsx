import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldNote } from './Field';
import { Column } from './layout';
import { Text } from './Text';
import { ICON_SIZE, RADIUS, SPACE, TARGET_SIZE, themedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => unknown;
}

export function Checkbox({ label, hint, checked, disabled, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => void onChange(!checked)}
      style={styles.row}
    >
      <CheckMark checked={checked} />
      <Column fill gap="none">
        <Text variant="strong">{label}</Text>
        <FieldNote hint={hint} />
      </Column>
    </Touchable>
  );
}

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, checked && styles.checked]}>
      {checked && <Check size={ICON_SIZE} strokeWidth={3} color={colors.panel} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS,
  },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
}));
