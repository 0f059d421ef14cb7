import {
  colorsTuple,
  createTheme,
  type CSSVariablesResolver,
  type VariantColorsResolver,
} from '@mantine/core';

/** The values behind these names, for light and dark, are in theme.css. */
const TONES = ['brand', 'error', 'success', 'warning', 'secondary'];

const mix = (colour: string, percent: number, other: string): string =>
  `color-mix(in srgb, ${colour} ${percent}%, ${other})`;

const variantColorResolver: VariantColorsResolver = ({ color, variant }) => {
  // Mantine's own parts ask for its greys.
  const tone = `var(--${color ?? 'brand'}, var(--secondary))`;
  const border = '1px solid transparent';
  const strong = mix(tone, 85, 'var(--text)');
  if (variant === 'filled') {
    return { background: tone, hover: strong, color: 'var(--on-fill)', border };
  }
  if (variant === 'default') {
    const edge = '1px solid var(--outline)';
    return { background: 'var(--card)', hover: 'var(--inset)', color: 'var(--text)', border: edge };
  }
  const background = variant === 'light' ? mix(tone, 10, 'transparent') : 'transparent';
  return { background, hover: mix(tone, 14, 'transparent'), color: strong, border };
};

const surfaces = {
  '--mantine-color-body': 'var(--card)',
  '--mantine-color-text': 'var(--text)',
  '--mantine-color-dimmed': 'var(--secondary)',
  '--mantine-color-placeholder': 'var(--secondary)',
  '--mantine-color-error': 'var(--error)',
  '--mantine-color-default-border': 'var(--border)',
};

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: surfaces,
  dark: surfaces,
});

const withProps = (defaultProps: object): { defaultProps: object } => ({ defaultProps });
const field = withProps({
  size: 'md',
  inputWrapperOrder: ['label', 'description', 'input', 'error'],
});

export const theme = createTheme({
  fontFamily: 'Pretendard, system-ui, sans-serif',
  headings: {
    sizes: {
      h1: { fontSize: '1.625rem' },
      h2: { fontSize: '1.1875rem' },
      h3: { fontSize: '1.0625rem' },
    },
  },
  primaryColor: 'brand',
  colors: Object.fromEntries(TONES.map((tone) => [tone, colorsTuple(`var(--${tone})`)])),
  variantColorResolver,
  defaultRadius: 12,
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    ActionIcon: withProps({ variant: 'subtle', color: 'secondary', size: 44 }),
    Badge: withProps({ variant: 'light', tt: 'none', size: 'lg', fw: 600, miw: 'max-content' }),
    Button: withProps({ size: 'md', h: 44, fz: 15 }),
    Checkbox: withProps({ size: 'md', radius: 6, iconColor: 'var(--on-fill)' }),
    Fieldset: { styles: { root: { background: 'none' }, legend: { fontWeight: 600 } } },
    Input: { styles: { input: { minHeight: 44, backgroundColor: 'var(--inset)' } } },
    InputWrapper: { styles: { label: { fontSize: 14 }, description: { fontSize: 13 } } },
    Modal: withProps({
      centered: true,
      radius: 20,
      padding: 'lg',
      attributes: { header: { role: 'none' } },
      closeButtonProps: { 'aria-label': 'Close', size: 44 },
      styles: { title: { fontSize: 19, fontWeight: 700, overflowWrap: 'anywhere' } },
    }),
    NavLink: withProps({ variant: 'light' }),
    Notification: withProps({ closeButtonProps: { 'aria-label': 'Dismiss' } }),
    Table: withProps({ verticalSpacing: 'xs', borderColor: 'var(--border)', fz: 15 }),
    NativeSelect: field,
    NumberInput: field,
    PasswordInput: field,
    Select: field,
    TagsInput: field,
    Textarea: field,
    TextInput: field,
  },
});
