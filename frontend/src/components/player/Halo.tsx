import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { alpha, radius, useTheme } from '../../theme';

/** Five seconds out and five in: the pace of slow breathing. */
const HALF_BREATH = { duration: 5000, easing: Easing.inOut(Easing.sin) };

interface Props {
  size: number;
  breathing?: boolean;
}

/** Two soft rings around a disc of `size`. */
export function Halo({ size, breathing, children }: PropsWithChildren<Props>): ReactNode {
  const backgroundColor = alpha(useTheme().colors.brand, 0.07);
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(breathing ? withRepeat(withTiming(0.86, HALF_BREATH), -1, true) : withTiming(1));
  }, [breathing, scale]);
  const breath = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={[styles.halo, { width: size * 1.6, height: size * 1.6 }]}>
      <Animated.View style={[styles.ring, { inset: 0, backgroundColor }, breath]}>
        <View style={[styles.ring, { inset: size * 0.15, backgroundColor }]} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radius.round },
});
