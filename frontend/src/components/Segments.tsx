import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { haptics } from '../device/haptics';
import { layout, makeStyles, radius, space } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const share = 100 / options.length;
  const chosen = options.findIndex((option) => option.value === value);
  const transitionDuration = useReducedMotion() ? 0 : 200;
  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        <Animated.View
          style={[
            styles.thumb,
            {
              width: `${share}%`,
              left: `${chosen * share}%`,
              transitionProperty: 'left',
              transitionDuration,
            },
          ]}
        />
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            style={styles.segment}
            onPress={() => {
              haptics.tap();
              onChange(option.value);
            }}
          >
            <Text variant="label" center color={option.value === value ? 'onBrand' : 'secondary'}>
              {option.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  track: { padding: 3, borderRadius: radius.card, backgroundColor: tints.secondary },
  row: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.card - 3,
    backgroundColor: colors.brand,
  },
  segment: {
    flex: 1,
    minHeight: layout.touch,
    padding: space.xs,
    justifyContent: 'center',
    borderRadius: radius.card - 3,
  },
}));
