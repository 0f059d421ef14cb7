import type { Appointment } from '@respite/core/booking/appointment-api';
import { joinState } from '@respite/core/booking/status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigate } from '../../navigation/navigate';
import { Button } from '../Button';

export function JoinButton({
  appointment,
  now,
}: {
  appointment: Appointment;
  now: number;
}): ReactNode {
  const { t } = useTranslation('booking');
  return (
    <Button
      icon="video-outline"
      label={t('join')}
      disabled={joinState(appointment, now) !== 'open'}
      onPress={() => navigate('Call', { appointmentId: appointment.id })}
    />
  );
}
