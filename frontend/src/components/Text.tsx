import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, typography, useTheme, type ColorName } from '../theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  heading,
  style,
  ...text
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...text}
      style={[
        typography[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
