import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  iconOf?: (value: Value) => IconName;
  chosen: readonly Value[];
  /** Announces the chips as radio buttons. */
  single?: boolean;
  /** The value just pressed comes last, unless it was taken off. */
  onChange: (chosen: Value[]) => void;
}

export function ChipGroup<Value extends string>({
  label,
  values,
  labelOf,
  iconOf,
  chosen,
  single,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role={single ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {values.map((value) => {
        const selected = chosen.includes(value);
        return (
          <Chip
            key={value}
            role={single ? 'radio' : 'checkbox'}
            label={labelOf(value)}
            icon={iconOf?.(value)}
            selected={selected}
            onPress={() =>
              onChange(selected ? chosen.filter((each) => each !== value) : [...chosen, value])
            }
          />
        );
      })}
    </View>
  );
}

// A chip's touch target is taller than the chip, which spaces the rows.
const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
