import type { ReactNode } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from './Gradient.types';

export function Gradient({ colors, vertical, ...view }: GradientProps): ReactNode {
  const end = { x: vertical ? 0 : 1, y: 1 };
  return <LinearGradient colors={[...colors]} start={{ x: 0, y: 0 }} end={end} {...view} />;
}
