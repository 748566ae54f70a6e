import { StyleSheet, type TextStyle, useColorScheme, useWindowDimensions } from 'react-native';

const lightColors = {
  background: '#F7F5EF',
  surface: '#FFFDF8',
  textPrimary: '#181A20',
  textSecondary: '#62666F',
  border: 'rgba(24, 26, 32, 0.14)',
  cardBorder: '#B0904E',
  accent: '#F4C20D',
  textOnAccent: '#181A20',
  accentText: '#7A5F14',
  selectedBackground: 'rgba(244, 194, 13, 0.16)',
  info: '#24467F',
  danger: '#AB3F2C',
  success: '#1F6B45',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#111827',
  surface: '#1A2336',
  textPrimary: '#F3F0E7',
  textSecondary: '#A3AAB9',
  border: 'rgba(243, 240, 231, 0.16)',
  cardBorder: '#A8894A',
  accent: '#F4C20D',
  textOnAccent: '#181A20',
  accentText: '#F4C20D',
  selectedBackground: 'rgba(244, 194, 13, 0.12)',
  info: '#9DBBF0',
  danger: '#F2957F',
  success: '#7FD1A3',
};

/** The colours of depicted objects (bibs, jerseys, flags), which are the same in both themes. */
export const artworkColors = {
  black: '#181A20',
  white: '#FFFFFF',
  yellow: '#F4C20D',
  pink: '#F08CB4',
  red: '#C8402E',
  orange: '#EE8A2B',
  green: '#2E9560',
  blue: '#3566C4',
  purple: '#94378C',
};

export const fonts = {
  numerals: 'Cinzel_600SemiBold',
  serif: 'Marcellus_400Regular',
  sans: 'IBMPlexSans_400Regular',
  sansItalic: 'IBMPlexSans_400Regular_Italic',
  sansMedium: 'IBMPlexSans_500Medium',
  mono: 'IBMPlexMono_500Medium',
} as const;

export const textVariants = {
  score: { fontFamily: fonts.numerals, fontSize: 64, lineHeight: 68 },
  figure: { fontFamily: fonts.numerals, fontSize: 28, lineHeight: 34 },
  smallFigure: { fontFamily: fonts.numerals, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.serif, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fonts.serif, fontSize: 21, lineHeight: 28 },
  subheading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.sans, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.sansMedium, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.sansMedium, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.sansMedium, fontSize: 11, lineHeight: 16 },
  number: { fontFamily: fonts.mono, fontSize: 16, lineHeight: 22 },
  smallNumber: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 18 },
  countdown: { fontFamily: fonts.mono, fontSize: 24, lineHeight: 30 },
  label: {
    fontFamily: fonts.mono,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  button: {
    fontFamily: fonts.mono,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24, xxl: 32 };
export const radius = { control: 2, sheet: 16 };
export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const MAX_LABEL_SCALE = 1.3;
export const MOTION_DURATION_MS = 200;

const NARROW_SCREEN_WIDTH = 360;

/** True on a small phone, and on a larger one whose text size leaves as little room. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme, and returns a hook that gives the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
