import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { alpha, useTheme } from '../theme';
import { Likeness } from './Likeness';

/** Only the picture of a switch: the whole row around it is the control. */
export function Toggle({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <Likeness>
      <Switch
        value={on}
        trackColor={{ true: alpha(colors.brand, 0.4), false: colors.outline }}
        thumbColor={on ? colors.brand : colors.white}
      />
    </Likeness>
  );
}
