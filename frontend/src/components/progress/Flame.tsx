import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { alpha, useTheme } from '../../theme';

const OUTER =
  'M21.5 2c1 7.5 6 11 9.5 15.5c2.3 3 4 6.5 4 11C35 37 28.5 43 20 43S5 37 5 28.5c0-5 2.3-9 5.5-12c.3 2.5 1.3 4.3 3 5.5C13 13.5 15.5 6.5 21.5 2z';
const INNER = 'M20 24c1 3.5 6.5 6 6.5 10.5a6.5 6.2 0 0 1-13 0C13.5 30 18 28.5 20 24z';

/** Springs in, and again whenever the streak changes. Reanimated stills it for reduced motion. */
export function Flame({ streak, size = 45 }: { streak: number; size?: number }): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withSequence(withTiming(0.4, { duration: 0 }), withSpring(1, { dampingRatio: 0.45 })),
    );
  }, [scale, streak]);
  const springing = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={springing}>
      <Svg width={(size * 40) / 45} height={size} viewBox="0 0 40 45">
        <Path d={OUTER} fill={streak > 0 ? colors.flame : alpha(colors.outline, 0.45)} />
        <Path d={INNER} fill={alpha(colors.white, 0.7)} />
      </Svg>
    </Animated.View>
  );
}
