import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

/** Only the picture of a switch: the whole row around it is the control. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }} {...{ inert: true }}>
      <Switch value={on} />
    </View>
  );
}
