import type { Appointment } from '@respite/core/booking/appointment-api';
import { joinState } from '@respite/core/booking/status';
import { JOIN_OPENS_BEFORE, SHORTEST_NOTICE } from '@respite/core/booking/timing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bookAgain } from '../../components/booking/ending';
import { JoinButton } from '../../components/booking/JoinButton';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { formatTime } from '../../device/locale';
import { useUser } from '../../services/account';
import { useAppointmentChange } from '../../services/appointments';

interface Props {
  appointment: Appointment;
  now: number;
}

export function MainAction({ appointment, now }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const { role } = useUser();
  const reopen = useAppointmentChange('reopen', appointment.id, () =>
    toast.success(t('appointment.reopened')),
  );
  const start = Date.parse(appointment.start);
  const state = joinState(appointment, now);
  if (state !== 'over') {
    return (
      <>
        {state === 'early' && (
          <Text variant="caption" color="secondary" center>
            {t('appointment.joinOpens', { time: formatTime(start - JOIN_OPENS_BEFORE) })}
          </Text>
        )}
        <JoinButton appointment={appointment} now={now} />
      </>
    );
  }
  if (role === 'member') {
    return <Button label={t('appointment.bookAgain')} onPress={() => bookAgain(appointment)} />;
  }
  if (!appointment.slotClosed || start - now < SHORTEST_NOTICE) return null;
  return (
    <>
      <Text variant="caption" color="secondary" center>
        {t('appointment.closed')}
      </Text>
      <Button
        label={t('appointment.reopen')}
        busy={reopen.isPending}
        onPress={() => reopen.mutate()}
      />
    </>
  );
}
