import type { ReactNode } from 'react';
import { Chip as PaperChip } from 'react-native-paper';
import { haptics } from '../device/haptics';
import { alpha, layout, makeStyles, radius, space, typography, MAX_TEXT_SCALE } from '../theme';
import { Icon, type IconName } from './Icon';
import { Likeness } from './Likeness';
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
      <Likeness>
        <PaperChip
          compact
          icon={icon && (() => <Icon name={icon} size={16} color={ink} />)}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={[styles.chip, selected && styles.selected]}
          textStyle={[styles.label, styles[ink]]}
        >
          {label}
        </PaperChip>
      </Likeness>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: layout.touch,
    minWidth: layout.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  chip: {
    borderRadius: radius.card,
    borderColor: alpha(colors.outline, 0.35),
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { ...typography.chip, flexShrink: 1, marginVertical: space.sm },
  text: { color: colors.text },
  onBrand: { color: colors.onBrand },
}));
