import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { textStyles } from './textStyles';
import { useColors, type TYPE } from './theme';

export type Tone = 'ink' | 'muted' | 'danger' | 'warning' | 'success' | 'onAccent' | 'panel';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  const colors = useColors();
  return <NativeText {...props} style={[textStyles[variant], { color: colors[tone], flexShrink: 1 }, style]} />;
}
