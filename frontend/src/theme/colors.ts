export type ColorPair = readonly [string, string];

/** The same in both schemes: for what lies over a picture, a video or the signature gradient. */
const fixed = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#1A1A1A',
  scrim: '#00000080',
  flame: '#F5732F',
  /** The shade on a cover. */
  dusk: '#272070',
};

export const light = {
  ...fixed,
  page: '#F8F8F8',
  inset: '#F3F3F3',
  card: '#FEFEFE',
  border: '#E8E8E8',
  /** The edge of a control that has no other outline. */
  outline: '#8C8C8C',
  text: '#1A1A1A',
  secondary: '#6B6B6B',
  brand: '#4F5FCF',
  /** On a brand, error, success or warning fill, and on the button gradient. */
  onBrand: '#FFFFFF',
  error: '#C62828',
  success: '#15803D',
  warning: '#B45309',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

export const dark: Colors = {
  ...fixed,
  page: '#121212',
  inset: '#1E1E1E',
  card: '#262626',
  border: '#333333',
  outline: '#808080',
  text: '#F5F5F5',
  secondary: '#B0B0B0',
  brand: '#A78BFA',
  onBrand: '#121212',
  error: '#F87171',
  success: '#22C55E',
  warning: '#F59E0B',
};

export type Tone = 'brand' | 'success' | 'warning' | 'error' | 'secondary';

/** Opaque grounds, each pale enough to keep a contrast of 4.5 under its own tone. */
export const lightTints: Record<Tone, string> = {
  brand: '#EDEFFB',
  success: '#EEF8F1',
  warning: '#FDF4EA',
  error: '#FBEDED',
  secondary: '#F0F0F0',
};

export const darkTints: Record<Tone, string> = {
  brand: '#2D293B',
  success: '#1C3024',
  warning: '#372C19',
  error: '#3A2525',
  secondary: '#303030',
};

export const covers: readonly [ColorPair, ...ColorPair[]] = [
  ['#667EEA', '#764BA2'],
  ['#F093FB', '#F5576C'],
  ['#4FACFE', '#00F2FE'],
  ['#43E97B', '#38F9D7'],
  ['#FA709A', '#FEE140'],
  ['#A8EDEA', '#FED6E3'],
];

const signature = ['#4F5FCF', '#764BA2'];

export const lightGradients = {
  /** Under white text, in both schemes. */
  signature,
  button: signature,
  backdrop: ['#667EEA', '#764BA2', '#F093FB'],
};

export const darkGradients: typeof lightGradients = {
  signature,
  button: ['#93A2F8', '#BB94F0'],
  backdrop: ['#1A1A1A', '#2D2D2D', '#1A1A1A'],
};
