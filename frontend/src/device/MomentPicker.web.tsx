import { useState, type ReactNode } from 'react';
import { fonts, layout, radius, space, useTheme } from '../theme';
import type { MomentPickerProps } from './MomentPicker.types';

export function MomentPicker({ mode, label, value, onChange }: MomentPickerProps): ReactNode {
  const { dark, colors } = useTheme();
  // While it is half typed, the browser reports an empty value, which is not passed on.
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ? '' : value}
      onBlur={() => setHalfTyped(false)}
      onChange={({ target }) => {
        setHalfTyped(!target.value);
        if (target.value) onChange(target.value);
      }}
      style={{
        boxSizing: 'border-box',
        minHeight: layout.touch,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.field,
        outlineColor: colors.brand,
        outlineOffset: 0,
        background: colors.inset,
        color: colors.text,
        colorScheme: dark ? 'dark' : 'light',
        font: `16px ${fonts.semiBold}`,
      }}
    />
  );
}
