import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from './Gradient.types';

/**
 * The library's view only paints. As a container it would ignore `role` and `aria-*`, and iOS would
 * shrink it by its padding, as it does every view written for the old architecture.
 */
export function Gradient({ colors, vertical, children, ...view }: GradientProps): ReactNode {
  const corners = Object.entries(StyleSheet.flatten(view.style) ?? {}).filter(([name]) =>
    name.endsWith('Radius'),
  );
  return (
    <View {...view}>
      <View style={[styles.ground, Object.fromEntries(corners)]}>
        <LinearGradient
          colors={[...colors]}
          start={{ x: 0, y: 0 }}
          end={{ x: vertical ? 0 : 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
