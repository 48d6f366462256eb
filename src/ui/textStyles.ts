import { PixelRatio, StyleSheet, type TextStyle } from 'react-native';

import { TYPE } from './theme';

export const textStyles: Record<keyof typeof TYPE, TextStyle> = StyleSheet.create(TYPE);

/** How many times larger than designed the reader has set text. */
export const textScale = (): number => PixelRatio.getFontScale();
