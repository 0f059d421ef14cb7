import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '../device/haptics';
import { alpha, layout, makeStyles, radius, space } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` when it is one of a set from which only one can be chosen. */
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'text';
  function choose() {
    haptics.tap();
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={choose}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="chip" color={ink}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: alpha(colors.outline, 0.35),
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
