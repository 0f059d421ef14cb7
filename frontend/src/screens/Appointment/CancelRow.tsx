import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { consequenceOf } from '../../components/booking/consequence';
import { confirm } from '../../components/confirm';
import { MenuRow } from '../../components/Menu';
import { toast } from '../../components/toast';
import { useUser } from '../../services/account';
import { useAppointmentChange, useOwnAppointments } from '../../services/appointments';

interface Props {
  appointment: Appointment;
  now: number;
}

export function CancelRow({ appointment, now }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const { role } = useUser();
  const { data: own } = useOwnAppointments();
  const cancel = useAppointmentChange('cancel', appointment.id, () =>
    toast.success(t('cancel.done')),
  );

  async function ask() {
    const message =
      role === 'member'
        ? `${consequenceOf(appointment, own, now).message} ${t('cancel.bookAnother')}`
        : t('cancel.byPsychologist', { name: appointment.member.firstName });
    const sure = await confirm({
      icon: 'calendar-remove-outline',
      title: t('cancel.title'),
      message,
      confirmLabel: t('cancel.yes'),
      cancelLabel: t('cancel.no'),
      destructive: true,
    });
    if (sure) cancel.mutate();
  }

  return (
    <MenuRow
      icon="calendar-remove-outline"
      tone="error"
      title={t(cancel.isPending ? 'cancel.busy' : 'cancel.row')}
      onPress={cancel.isPending ? undefined : ask}
    />
  );
}
