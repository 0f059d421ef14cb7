import { createContext, useContext } from 'react';
import {
  Platform,
  StyleSheet,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { dark, darkGradients, darkTints, light, lightGradients, lightTints } from './colors';

export { covers, type ColorName, type Tone } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = {
  field: 12,
  button: 14,
  card: 16,
  cover: 20,
  sheet: 28,
  step: 32,
  round: 999,
} as const;
export const layout = { maxWidth: 600, formWidth: 420, touch: 44 } as const;

/** How far text follows the phone's setting. */
export const MAX_TEXT_SCALE = 2;

/** A browser would show a serif until the file arrives. */
const family = (weight: string): string =>
  Platform.OS === 'web' ? `RespiteApp-${weight}, system-ui, sans-serif` : `RespiteApp-${weight}`;

export const fonts = {
  regular: family('Regular'),
  medium: family('Medium'),
  semiBold: family('SemiBold'),
  bold: family('Bold'),
  extraBold: family('ExtraBold'),
};

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing: fontSize > 18 ? -0.3 : -0.1,
});

export const typography = {
  display: face(fonts.bold, 42, 50),
  figure: face(fonts.extraBold, 26, 32),
  h1: face(fonts.bold, 26, 33),
  h2: face(fonts.bold, 22, 29),
  title: face(fonts.bold, 20, 26),
  h3: face(fonts.bold, 19, 25),
  h4: face(fonts.semiBold, 17, 23),
  button: face(fonts.bold, 16, 22),
  body: face(fonts.regular, 16, 24),
  label: face(fonts.semiBold, 15, 21),
  small: face(fonts.regular, 14, 20),
  caption: face(fonts.medium, 13, 18),
  chip: face(fonts.semiBold, 13, 18),
  micro: face(fonts.bold, 12, 16),
};

/** A theme colour at an opacity from 0 to 1. */
export function alpha(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const lightTheme = {
  dark: false,
  colors: light,
  tints: lightTints,
  gradients: lightGradients,
  /** Values for `boxShadow`. */
  shadows: {
    card: `0 4px 12px ${alpha(light.black, 0.06)}`,
    button: `0 5px 10px ${alpha(light.brand, 0.25)}`,
    bar: `0 -2px 8px ${alpha(light.brand, 0.12)}`,
    floating: `0 8px 28px ${alpha(light.black, 0.16)}`,
  },
};

export type Theme = typeof lightTheme;

const darkTheme: Theme = {
  dark: true,
  colors: dark,
  tints: darkTints,
  gradients: darkGradients,
  shadows: { card: 'none', button: 'none', bar: 'none', floating: `0 8px 28px ${dark.scrim}` },
};

export const themes = { light: lightTheme, dark: darkTheme };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for styles that depend on the theme. They are built once for each scheme. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const theme = useTheme();
    return (built[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(build(theme)));
  };
}
