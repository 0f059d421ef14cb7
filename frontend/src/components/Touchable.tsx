import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a button unless told otherwise, and it gives. */
export function Touchable({ style, role = 'button', ...pressable }: TouchableProps): ReactNode {
  const focusRing = { outlineColor: useTheme().colors.brand };
  return (
    <Pressable
      role={role}
      {...pressable}
      style={({ pressed }) => [focusRing, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
