import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be pressed: a button unless told otherwise, and it gives. */
export function Touchable({ style, role = 'button', ...pressable }: TouchableProps): ReactNode {
  // react-native-web lets the space bar press buttons only.
  const spaceBar = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: { key?: string; preventDefault: () => void }) {
        if (event.key !== ' ' || pressable.disabled) return;
        event.preventDefault();
        pressable.onPress?.(event as never);
      },
    };
  return (
    <Pressable
      role={role}
      {...spaceBar}
      {...pressable}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
