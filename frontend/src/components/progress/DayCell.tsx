import { format, parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout, makeStyles, radius } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const RING = 2;

interface Props {
  date: string;
  today: string;
  practised: boolean;
  onPress?: () => void;
}

/** A seventh of a row: filled when practised, ringed when it is today. */
export function DayCell({ date, today, practised, onPress }: Props): ReactNode {
  const { t } = useTranslation('progress');
  const styles = useStyles();
  const spoken = format(parseISO(date), 'EEEE d MMMM');
  const day = date === today ? t('today', { day: spoken }) : spoken;
  const cell = {
    'aria-label': practised ? t('practised', { day }) : day,
    style: [styles.cell, date === today && styles.today],
    children: (
      <View style={[styles.tile, date <= today && styles.past, practised && styles.practised]}>
        <Text
          variant="label"
          color={practised ? 'onBrand' : date === today ? 'brand' : 'secondary'}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    ),
  };
  return onPress ? (
    <Touchable {...cell} onPress={onPress} />
  ) : (
    <View accessible role="img" {...cell} />
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  cell: {
    flex: 1,
    height: layout.touch + RING,
    padding: RING,
    borderWidth: RING,
    borderColor: 'transparent',
    borderRadius: radius.field + RING,
  },
  today: { borderColor: colors.brand },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field - RING,
  },
  past: { backgroundColor: tints.secondary },
  practised: { backgroundColor: colors.brand },
}));
