import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from './Gradient.types';

export function Gradient({ colors, vertical, style, ...view }: GradientProps): ReactNode {
  const backgroundImage = `linear-gradient(${vertical ? 180 : 135}deg, ${colors.join()})`;
  return <View {...view} style={[{ backgroundImage } as ViewStyle, style]} />;
}
