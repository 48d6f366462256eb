import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';

import { FONTS, RADIUS, TARGET_SIZE, themedStyles, useColors } from '../theme';
import { Touchable } from '../Touchable';

const FONT_SIZES = { digit: 24, mark: 16, control: 15, main: 17 };

export interface KeyCapProps {
  label: string;
  spokenLabel?: string;
  /** Stands in the label's place. */
  icon?: LucideIcon;
  kind?: keyof typeof FONT_SIZES;
  /** Of its row's width. */
  share?: number;
  /** Makes it a switch. */
  isOn?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Like a system keyboard's keys, it keeps its size under large text, and the Tab key passes it by. */
export function KeyCap(props: KeyCapProps): ReactNode {
  const { label, spokenLabel = label, icon: Icon, kind = 'control', share = 1 / 7, isOn, ...press } = props;
  const styles = useStyles();
  const colors = useColors();
  const isFilled = kind === 'main' || isOn;
  const color = isFilled ? colors.panel : colors.ink;
  return (
    <Touchable
      {...press}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={spokenLabel}
      // On Android this would also take the key away from TalkBack.
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      // A little under its share, so that rounding never wraps a row early.
      style={[styles.target, { width: `${99 * share}%`, flexGrow: 1 }]}
    >
      <View style={[styles.cap, styles[kind], isFilled && styles.main]}>
        {Icon ? (
          <Icon size={22} color={color} />
        ) : (
          <Text allowFontScaling={false} style={{ color, fontFamily: FONTS.bold, fontSize: FONT_SIZES[kind] }}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { height: TARGET_SIZE, padding: 2 },
  cap: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS, userSelect: 'none' },
  digit: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.outline },
  mark: { backgroundColor: colors.accentWash, borderWidth: 1, borderColor: colors.rule },
  control: { backgroundColor: colors.rule },
  main: { backgroundColor: colors.ink },
}));
