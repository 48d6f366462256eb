import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Text, type Tone } from './Text';
import { ICON_SIZE, RADIUS, SPACE, TARGET_SIZE, themedStyles, useColors } from './theme';
import { Touchable, type PressHandler } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'ink', quiet: 'ink', danger: 'danger' } satisfies Record<string, Tone>;

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress: PressHandler;
}

interface Props extends Action {
  variant?: keyof typeof TONES;
  /** Shares the width of its row. */
  grow?: boolean;
  disabled?: boolean;
  /** For a label that is clear only beside what it stands next to. */
  spokenLabel?: string;
}

export function Button({ label, icon: Icon, variant = 'secondary', grow, spokenLabel, ...props }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable {...props} aria-label={spokenLabel} style={[styles.button, styles[variant], grow && styles.grow]}>
      {Icon && <Icon size={ICON_SIZE} color={colors[TONES[variant]]} style={styles.icon} />}
      <Text variant={variant === 'primary' ? 'heading' : 'strong'} tone={TONES[variant]} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, icon: Icon, ...props }: Required<Action> & { disabled?: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon size={24} color={colors.ink} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accent, paddingHorizontal: SPACE.lg },
  secondary: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.outline },
  quiet: { paddingHorizontal: SPACE.sm },
  danger: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.danger },
  grow: { flexGrow: 1 },
  icon: { flexShrink: 0 },
  label: { textAlign: 'center' },
  iconButton: { width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
