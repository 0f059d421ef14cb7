import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fullDay } from '../../components/booking/wording';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { AgendaEntry } from './AgendaEntry';
import type { AgendaDay } from './useWeek';

export function DayList(props: AgendaDay & { brief: boolean }): ReactNode {
  const { day, appointments, freeSlots, brief } = props;
  const { t } = useTranslation(['psychologist', 'booking']);
  const empty = appointments.length === 0;
  const free = freeSlots > 0 ? t('booking:freeSlots', { count: freeSlots }) : undefined;
  if (empty && !brief) {
    return <EmptyState icon="calendar-blank-outline" title={t('agenda.nothing')} message={free} />;
  }
  return (
    <Column gap="sm" style={{ marginTop: space.xs }}>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="label" color={empty ? 'secondary' : 'text'} heading={3}>
          {fullDay(day)}
        </Text>
        <Text variant="caption" color="secondary">
          {free ?? (empty ? t('agenda.nothing') : '')}
        </Text>
      </Row>
      {appointments.map((appointment) => (
        <AgendaEntry key={appointment.id} appointment={appointment} />
      ))}
    </Column>
  );
}
