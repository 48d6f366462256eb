import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';

const LIGHT = {
  ground: '#ECEEEF',
  panel: '#FFFFFF',
  /** Behind drawings. */
  canvas: '#F7F8F8',
  ink: '#15191C',
  muted: '#515A61',
  rule: '#D3D8DC',
  /** The edge of a control. */
  outline: '#7D878F',
  scrim: '#0F121499',
  accent: '#FFC61A',
  accentWash: '#FFF3CC',
  onAccent: '#15191C',
  danger: '#B3261E',
  dangerWash: '#FDECEA',
  warning: '#7A4B00',
  warningWash: '#FFF1D6',
  success: '#186C35',
  successWash: '#E2F4E8',
  axis: { X: '#BE2525', Y: '#186C35', Z: '#1A5CBE' },
};

export type Colors = typeof LIGHT;

const DARK: Colors = {
  ground: '#0F1214',
  panel: '#1A1F23',
  canvas: '#14181B',
  ink: '#F1F3F4',
  muted: '#A6B0B8',
  rule: '#30373D',
  outline: '#727D86',
  scrim: '#000000B3',
  accent: '#FFC61A',
  accentWash: '#3A3010',
  onAccent: '#15191C',
  danger: '#FF9C94',
  dangerWash: '#3B1B19',
  warning: '#FFCE73',
  warningWash: '#382A0F',
  success: '#7FDB9C',
  successWash: '#14301E',
  axis: { X: '#FF9188', Y: '#6FD38E', Z: '#85B6FF' },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 6;
export const TARGET_SIZE = 48;
export const ICON_SIZE = 20;

export const FONTS = { regular: 'Barlow_500Medium', bold: 'Barlow_600SemiBold' } as const;

export const TYPE = {
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  /** Lettering inside a drawing. */
  note: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19 },
  overline: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19, letterSpacing: 1, textTransform: 'uppercase' },
  figure: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 25, fontVariant: ['tabular-nums'] },
  readout: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

const WIDE_FROM = 900;

/** One subscription to the system's scheme serves every component. */
export const IsDarkContext = createContext(false);

export function useColors(): Colors {
  return use(IsDarkContext) ? DARK : LIGHT;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Builds a style sheet for each scheme once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useColors() === DARK ? dark : light;
  };
}
