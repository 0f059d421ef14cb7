import { useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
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
  // Measured, since large text makes the segments unequal, or wraps them.
  const [places, setPlaces] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const place = places[value];
  const transitionDuration = useReducedMotion() ? 0 : 200;
  return (
    <View style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {place && (
          <Animated.View
            style={[
              styles.thumb,
              { left: place.x, top: place.y, width: place.width, height: place.height },
              { transitionProperty: 'left', transitionDuration },
            ]}
          />
        )}
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            style={[styles.segment, !place && option.value === value && styles.chosen]}
            onLayout={({ nativeEvent: { layout: box } }) =>
              setPlaces((known) => ({ ...known, [option.value]: box }))
            }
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
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  chosen: { backgroundColor: colors.brand },
  thumb: {
    position: 'absolute',
    borderRadius: radius.card - 3,
    backgroundColor: colors.brand,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: layout.touch,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    justifyContent: 'center',
    borderRadius: radius.card - 3,
  },
}));
