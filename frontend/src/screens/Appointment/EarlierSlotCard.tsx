import type { AppointmentDetail } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { consequenceOf } from '../../components/booking/consequence';
import { useBooking } from '../../components/booking/useBooking';
import { nearMoment } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useOwnAppointments } from '../../services/appointments';
import { messageOf } from '../../services/errors';

interface Props {
  appointment: AppointmentDetail;
  now: number;
}

/** The consequence is on the card, so that one tap can be enough. */
export function EarlierSlotCard({ appointment, now }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const { data: own } = useOwnAppointments();
  const swap = useBooking((error) => toast.error(messageOf(error)));
  const { id, psychologistId, status, earlierSlot: start } = appointment;
  if (!start || status !== 'booked') return null;
  return (
    <Card tone="success">
      <Column gap="xs">
        <Text variant="h4" heading={2}>
          {t('appointment.earlier')}
        </Text>
        <Text variant="small" color="secondary">
          {consequenceOf(appointment, own, now).message}
        </Text>
      </Column>
      <Button
        variant="outline"
        label={t('appointment.swap', { when: nearMoment(start, now) })}
        busy={swap.isPending}
        onPress={() => swap.mutate({ psychologistId, start, moving: id })}
      />
    </Card>
  );
}
