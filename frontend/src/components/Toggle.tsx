import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { alpha, useTheme } from '../theme';

/** Only the picture of a switch: the whole row around it is the control. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }} {...{ inert: true }}>
      <Switch
        value={on}
        trackColor={{ true: alpha(colors.brand, 0.4), false: colors.outline }}
        thumbColor={on ? colors.brand : colors.white}
      />
    </View>
  );
}
