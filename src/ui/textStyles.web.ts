import { StyleSheet, type TextStyle } from 'react-native';

import { TYPE } from './theme';

// A phone scales text by itself. A browser applies the reader's text size only to rem units.
const rem = (pixels: number): number => `${pixels / 16}rem` as unknown as number;

export const textStyles: Record<string, TextStyle> = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([variant, style]) => [
      variant,
      {
        ...style,
        fontFamily: `${style.fontFamily}, sans-serif`,
        fontSize: rem(style.fontSize),
        lineHeight: rem(style.lineHeight),
      },
    ]),
  ),
);

export const textScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
