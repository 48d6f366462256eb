import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Scan from 'lucide-react-native/icons/scan';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { QUICK_VIEWS, type QuickView } from '@/core/drawing/projection';
import { Row } from '@/ui/layout';
import { Text, type Tone } from '@/ui/Text';
import { ICON_SIZE, RADIUS, SPACE, TARGET_SIZE, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export const VIEW_NAMES = Object.keys(QUICK_VIEWS) as QuickView[];

const CUBE = 'M12 2 21 7v10l-9 5-9-5V7ZM3 7l9 5 9-5M12 12v10';
/** The part of the cube that each view looks at. */
const CUBE_FACES: Record<QuickView, string> = {
  Front: 'M3 7l9 5v10l-9-5Z',
  Side: 'M21 7l-9 5v10l9-5Z',
  Top: 'M12 2l9 5-9 5-9-5Z',
  Corner: 'M7 9.2h10L12 17.6Z',
};

interface Switch {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

interface Props {
  /** The quick view that the camera rests on, if any. */
  view: QuickView | undefined;
  onView: (view: QuickView) => void;
  onFit: () => void;
  switches: readonly Switch[];
}

export function ViewBar({ view, onView, onFit, switches }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.bar}>
      <Row role="group" aria-label="View" wrap gap="none" style={styles.keys}>
        {VIEW_NAMES.map((name) => {
          const tone = name === view ? 'panel' : 'ink';
          return (
            <Key
              key={name}
              label={name}
              tone={tone}
              onPress={() => onView(name)}
              style={name === view && styles.chosen}
            >
              <Svg aria-hidden width={ICON_SIZE} height={ICON_SIZE} viewBox="0 0 24 24">
                <Path d={CUBE_FACES[name]} fill={colors[tone]} />
                <Path d={CUBE} fill="none" stroke={colors[tone]} strokeWidth={1.75} strokeLinejoin="round" />
              </Svg>
            </Key>
          );
        })}
        <Key label="Fit" tone="ink" onPress={onFit}>
          <Scan size={ICON_SIZE} color={colors.ink} />
        </Key>
        <View style={styles.divider} />
        {switches.map(({ label, isOn, onChange }) => {
          const [Icon, tone] = isOn ? [Eye, 'ink' as const] : [EyeOff, 'muted' as const];
          return (
            <Key
              key={label}
              role="switch"
              aria-checked={isOn}
              label={label}
              tone={tone}
              onPress={() => onChange(!isOn)}
            >
              <Icon size={ICON_SIZE} color={colors[tone]} />
            </Key>
          );
        })}
      </Row>
    </View>
  );
}

type KeyProps = ComponentProps<typeof Touchable> & { label: string; tone: Tone; children: ReactNode };

function Key({ label, tone, style, children, ...props }: KeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.key, style]}>
      {children}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { alignItems: 'center', borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.panel },
  keys: { width: '100%', maxWidth: 640, padding: SPACE.xs },
  key: {
    flexGrow: 1,
    minWidth: TARGET_SIZE,
    minHeight: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    paddingTop: 3,
    borderRadius: RADIUS,
  },
  chosen: { backgroundColor: colors.ink },
  divider: { width: 1, height: 32, backgroundColor: colors.rule },
}));
