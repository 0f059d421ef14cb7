import type { ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, useTheme } from '../theme';

const pulse = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** A pulsing block, in the shape of what is loading. */
export function Skeleton({
  height = 88,
  width = '100%',
}: {
  height?: number;
  width?: DimensionValue;
}): ReactNode {
  const backgroundColor = useTheme().colors.border;
  const still = useReducedMotion();
  return (
    <Animated.View
      style={[{ height, width, backgroundColor, borderRadius: radius.card }, !still && pulse]}
    />
  );
}
