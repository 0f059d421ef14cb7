import { addMonths, format, lightFormat, parseISO } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useProgress } from '../../services/progress';
import { layout, space } from '../../theme';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { QueryView } from '../QueryView';
import { Skeleton } from '../Skeleton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { DayCell } from './DayCell';
import { DaySheet } from './DaySheet';
import { WeekdayNames } from './WeekdayNames';
import { weeksOf } from './weeks';

const CARD = { padding: space.sm, gap: space.sm };
/** On a narrower phone the card gives up its margins, so that a day is still wide enough to tap. */
const NEEDS_WIDTH = 7 * layout.touch + 2 * (CARD.padding + space.lg);
const EDGE_TO_EDGE = { marginHorizontal: -space.lg, paddingHorizontal: space.xs, borderRadius: 0 };

function MonthGrid({ month, days }: { month: string; days: string[] }): ReactNode {
  const today = useToday();
  const [openDay, setOpenDay] = useState<string>();
  return (
    <Column gap="none">
      {weeksOf(month).map((week) => (
        <Row key={week[0]} gap="none">
          {week.map((date) => (
            <View key={date} style={{ flex: 1, flexDirection: 'row' }}>
              {date.startsWith(month) && (
                <DayCell
                  date={date}
                  today={today}
                  practised={days.includes(date)}
                  onPress={days.includes(date) ? () => setOpenDay(date) : undefined}
                />
              )}
            </View>
          ))}
        </Row>
      ))}
      {openDay && <DaySheet date={openDay} onClose={() => setOpenDay(undefined)} />}
    </Column>
  );
}

export function MonthCalendar(): ReactNode {
  const { t } = useTranslation('progress');
  const [monthsBack, setMonthsBack] = useState(0);
  const shown = addMonths(parseISO(useToday()), -monthsBack);
  const month = lightFormat(shown, 'yyyy-MM');
  const progress = useProgress(month);
  const { data } = progress;
  const narrow = useWindowDimensions().width < NEEDS_WIDTH;
  return (
    <Card style={[CARD, narrow && EDGE_TO_EDGE]}>
      <Row gap="none" style={{ marginVertical: space.xs }}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Column gap="none" grow aria-live="polite">
          <Text variant="h4" heading={2} center>
            {format(shown, 'MMMM yyyy')}
          </Text>
          {data && (
            <Text variant="caption" color="secondary" center>
              {data.bestStreak === 0
                ? t('calendar.empty')
                : t('calendar.days', { count: data.days.length })}
            </Text>
          )}
        </Column>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next')}
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <QueryView query={progress} skeleton={<Skeleton height={256} />}>
        {({ days }) => (
          <>
            <WeekdayNames />
            <MonthGrid month={month} days={days} />
          </>
        )}
      </QueryView>
    </Card>
  );
}
