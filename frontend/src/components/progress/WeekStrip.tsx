import { parseISO } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { usePractisedDays } from '../../services/progress';
import { Column, Row } from '../Stack';
import { DayCell } from './DayCell';
import { WeekdayNames } from './WeekdayNames';
import { weekOf } from './weeks';

export function WeekStrip(): ReactNode {
  const { t } = useTranslation('progress');
  const today = useToday();
  const week = weekOf(parseISO(today));
  const practised = usePractisedDays(week[0] ?? today, week[6] ?? today);
  return (
    <Column gap="xs" role="group" aria-label={t('week')}>
      <WeekdayNames />
      <Row gap="none">
        {week.map((date) => (
          <DayCell key={date} date={date} today={today} practised={practised.includes(date)} />
        ))}
      </Row>
    </Column>
  );
}
