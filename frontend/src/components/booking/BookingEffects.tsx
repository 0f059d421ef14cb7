import { appointmentChanged, slotsChanged } from '@respite/core/booking/events';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportCrash } from '../../device/crashReports';
import { notifications } from '../../device/notifications';
import type { Notice } from '../../device/notifications.types';
import { audienceOf } from '../../navigation/audience';
import { useUser } from '../../services/account';
import { refreshBooking, useOwnAppointments } from '../../services/appointments';
import { queryClient } from '../../services/queryClient';
import { clockLead } from '../../services/serverClock';
import { useSocketConnected, useSocketEvent } from '../../services/socket';
import { store } from '../../store';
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

  const remind = useEffectEvent((notices: Notice[]) => {
    const channel = { id: 'appointments', name: t('reminders.channel') } as const;
    notifications.schedule(channel, notices).catch(reportCrash);
  });

  // After every fetch, even an unchanged one: the phone's zone or clock may have moved.
  useEffect(() => {
    if (own) remind(remindersFor(own, lead));
  }, [own, dataUpdatedAt, lead]);

  // Removal and suspension cancel a booking, and the app can no longer fetch it to find that out.
  useEffect(
    () => () => {
      if (audienceOf(store.getState()) === 'outsider') remind([]);
    },
    [],
  );

  const cancelledId = noticeOf(own)?.id;
  useEffect(() => {
    if (cancelledId) toast.info(t('notice.toast'));
  }, [cancelledId, t]);
  return null;
}

export function BookingEffects(): ReactNode {
  const { role } = useUser();
  return (
    <>
      <LiveChanges />
      {role === 'member' && <MemberAlerts />}
    </>
  );
}
