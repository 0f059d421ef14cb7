import type { ReactNode } from 'react';
import { haptics } from '../device/haptics';
import { alpha, makeStyles, radius, space } from '../theme';
import type { ChipProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A chip as wide as its card, for a question that is the whole screen. */
export function ChoiceRow({
  label,
  detail,
  selected,
  onPress,
  icon,
  role = 'checkbox',
}: ChipProps & { detail?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.row, selected && styles.selected]}
      onPress={() => {
        haptics.tap();
        onPress();
      }}
    >
      {icon && <Icon name={icon} color="brand" />}
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      ) : null}
      <Icon
        name={selected ? 'check-circle' : 'circle-outline'}
        color={selected ? 'brand' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: alpha(colors.outline, 0.25),
  },
  selected: { borderColor: colors.brand, backgroundColor: tints.brand },
  label: { flex: 1 },
}));
