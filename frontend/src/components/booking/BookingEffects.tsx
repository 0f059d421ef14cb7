import { appointmentChanged, slotsChanged } from '@respite/core/booking/events';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { notifications } from '../../device/notifications';
import { useUser } from '../../services/account';
import { refreshBooking, useOwnAppointments } from '../../services/appointments';
import { queryClient } from '../../services/queryClient';
import { clockLead } from '../../services/serverClock';
import { useSocketConnected, useSocketEvent } from '../../services/socket';
import { toast } from '../toast';
import { noticeOf } from './choices';
import { remindersFor } from './reminders';

const refresh = (...queryKey: string[]): void => void queryClient.invalidateQueries({ queryKey });

function LiveChanges(): ReactNode {
  useSocketEvent(appointmentChanged, () => refresh('appointments'));
  useSocketEvent(slotsChanged, ({ psychologistIds }) => {
    for (const id of psychologistIds) refresh('slots', id);
    refresh('psychologists');
    refresh('schedule');
    // It may now have an earlier slot to offer.
    refresh('appointments', 'detail');
  });
  // Events sent while the socket was down are gone.
  const connected = useSocketConnected();
  useEffect(() => {
    if (connected) void refreshBooking();
  }, [connected]);
  return null;
}

function MemberAlerts(): ReactNode {
  const { t } = useTranslation('booking');
  const { data: own, dataUpdatedAt } = useOwnAppointments();
  const lead = queryClient.getQueryData(clockLead.queryKey) ?? 0;

  // After every fetch, even an unchanged one: the phone's zone or clock may have moved.
  useEffect(() => {
    if (!own) return;
    const channel = { id: 'appointments', name: t('reminders.channel') } as const;
    void notifications.schedule(channel, remindersFor(own, lead));
  }, [own, dataUpdatedAt, lead, t]);

  const cancelledId = noticeOf(own, dataUpdatedAt + lead)?.id;
  useEffect(() => {
    if (cancelledId) toast.info(t('notice.toast'));
  }, [cancelledId, t]);
  return null;
}

export function BookingEffects(): ReactNode {
  const { role } = useUser();
  return (
    <>
      {role !== 'therapist' && <LiveChanges />}
      {role === 'member' && <MemberAlerts />}
    </>
  );
}
