import type { ViewProps } from 'react-native';

export interface GradientProps extends ViewProps {
  /** From the top left corner to the bottom right, or downwards when `vertical`. */
  colors: readonly string[];
  vertical?: boolean;
}
