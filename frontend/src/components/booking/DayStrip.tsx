import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { haptics } from '../../device/haptics';
import { useDesk } from '../../hooks/useDesk';
import { layout, makeStyles, radius, space } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ChoiceStrip } from './ChoiceStrip';
import { fullDay } from './wording';

const WIDE_DAY = 50;
const GAP = 6;
const WEEK_WIDTH = 7 * layout.touch + 6 * GAP + 2 * space.lg;

interface Props {
  days: { day: Date; count: number }[];
  /** Words for a day's count, for screen readers. */
  describe: (count: number) => string;
  selected: Date;
  today: number;
  onSelect: (day: Date) => void;
}

/** A week fills the width. More days scroll, or at a desk take two rows. */
export function DayStrip({ days, describe, selected, today, onSelect }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrolls = days.length > 7;
  const desk = useDesk();
  const tight = useWindowDimensions().width < WEEK_WIDTH && !scrolls;
  const position = days.findIndex(({ day }) => isSameDay(day, selected));
  useEffect(() => {
    if (scrolls) strip.current?.scrollTo({ x: Math.max(0, position - 2) * (WIDE_DAY + GAP) });
  }, [position, scrolls]);

  return (
    <ChoiceStrip ref={strip} label={t('day')} style={tight ? styles.tight : styles.days}>
      {days.map(({ day, count }, index) => {
        const chosen = index === position;
        const ink = chosen ? 'onBrand' : count > 0 ? 'text' : 'secondary';
        return (
          <Touchable
            key={+day}
            role="radio"
            aria-checked={chosen}
            aria-label={`${fullDay(day)}, ${describe(count)}`}
            onPress={() => {
              haptics.tap();
              onSelect(day);
            }}
            style={[
              styles.day,
              scrolls && (desk ? styles.eighth : styles.wide),
              count > 0 && styles.filled,
              isSameDay(day, today) && styles.today,
              chosen && styles.chosen,
            ]}
          >
            <Text variant="micro" color={chosen ? 'onBrand' : 'secondary'}>
              {format(day, 'EEE')}
            </Text>
            <Text variant="h3" color={ink}>
              {format(day, 'd')}
            </Text>
            <View style={[styles.dot, count > 0 && (chosen ? styles.dotOnBrand : styles.dotOn)]} />
          </Touchable>
        );
      })}
    </ChoiceStrip>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  days: { gap: GAP },
  tight: { paddingHorizontal: GAP },
  day: {
    flexGrow: 1,
    minWidth: layout.touch,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.page,
  },
  eighth: { flexGrow: 0, width: '11.5%' },
  wide: { minWidth: WIDE_DAY },
  filled: { backgroundColor: colors.card, borderColor: colors.border },
  today: { borderColor: colors.brand },
  chosen: { backgroundColor: colors.brand, borderColor: colors.brand },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  dotOn: { backgroundColor: colors.brand },
  dotOnBrand: { backgroundColor: colors.onBrand },
}));
