import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, ThemeProvider as PaperTheme } from 'react-native-paper';
import { useAppSelector } from '../store';
import { fonts, radius, ThemeContext, themes } from '.';

// Each weight is a family of its own, which a weight on top would thicken or lose.
const paperFonts = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } });

/** Shows its children in one scheme, whatever the preference: a call, or a class at night. */
export function ThemeScope({
  scheme,
  children,
}: PropsWithChildren<{ scheme: keyof typeof themes }>): ReactNode {
  const theme = themes[scheme];
  const paper = useMemo(() => {
    const { brand, onBrand, card, page, text, secondary, error, border, scrim } = theme.colors;
    const colors = {
      ...DefaultTheme.colors,
      primary: brand,
      onPrimary: onBrand,
      surface: card,
      background: page,
      onSurface: text,
      onSurfaceVariant: secondary,
      error,
      outline: border,
      backdrop: scrim,
    };
    return {
      ...DefaultTheme,
      dark: theme.dark,
      roundness: radius.field,
      fonts: paperFonts,
      colors,
    };
  }, [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperTheme theme={paper}>{children}</PaperTheme>
    </ThemeContext>
  );
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const preference = useAppSelector((state) => state.preferences.theme);
  // What the platform draws follows too: pickers, the keyboard, scroll bars.
  useEffect(
    () => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    [preference],
  );
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <ThemeScope scheme={preference === 'system' ? system : preference}>{children}</ThemeScope>;
}
