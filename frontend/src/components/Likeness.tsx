import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/**
 * Shows a Paper control for its look alone, inside a `Touchable` that carries the role and state:
 * Paper's chip cannot say that it is checked, and its switch is smaller than a thumb.
 */
export function Likeness({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }} {...{ inert: true }}>
      {children}
    </View>
  );
}
