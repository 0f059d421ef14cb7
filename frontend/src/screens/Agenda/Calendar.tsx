import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStrip } from '../../components/booking/DayStrip';
import { Button, IconButton } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Segments } from '../../components/Segments';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServerNow } from '../../hooks/useServerNow';
import { DayList } from './DayList';
import { useWeek } from './useWeek';

const VIEWS = ['day', 'week'] as const;

export function Calendar(): ReactNode {
  const { t } = useTranslation(['psychologist', 'booking']);
  const now = useServerNow(15_000);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [picked, setPicked] = useState<Date>();
  const selected = picked ?? new Date(now);
  const { monday, days, query } = useWeek(selected, now);
  const dayOfWeek = (offset: number) => format(addDays(monday, offset), t('agenda.dayFormat'));
  return (
    <>
      <Segments
        label={t('agenda.view')}
        options={VIEWS.map((value) => ({ value, label: t(`agenda.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <Row gap="none">
        <Text variant="h3" heading={2} style={{ flex: 1 }}>
          {t('booking:range', { from: dayOfWeek(0), to: dayOfWeek(6) })}
        </Text>
        {!isSameDay(selected, now) && (
          <Button variant="text" label={t('booking:today')} onPress={() => setPicked(undefined)} />
        )}
        <IconButton
          icon="chevron-left"
          label={t('agenda.previousWeek')}
          onPress={() => setPicked(addDays(selected, -7))}
        />
        <IconButton
          icon="chevron-right"
          label={t('agenda.nextWeek')}
          onPress={() => setPicked(addDays(selected, 7))}
        />
      </Row>
      {view === 'day' && (
        <DayStrip
          days={days.map(({ day, appointments }) => ({ day, count: appointments.length }))}
          describe={(count) => t('agenda.appointments', { count })}
          selected={selected}
          today={now}
          onSelect={setPicked}
        />
      )}
      <QueryView query={query}>
        {() =>
          days
            .filter(({ day }) => view === 'week' || isSameDay(day, selected))
            .map((entry) => <DayList key={+entry.day} {...entry} brief={view === 'week'} />)
        }
      </QueryView>
    </>
  );
}
