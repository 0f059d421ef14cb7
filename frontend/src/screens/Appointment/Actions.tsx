import type { Appointment } from '@respite/core/booking/appointment-api';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { SuggestClassButton } from '../../components/call/SuggestClassButton';
import { MenuGroup, MenuRow } from '../../components/Menu';
import { notifications } from '../../device/notifications';
import { navigate } from '../../navigation/navigate';
import { useUser } from '../../services/account';
import { fetchCalendarLink } from '../../services/appointments';
import { CancelRow } from './CancelRow';
import { RemindersRow } from './RemindersRow';

interface Props {
  appointment: Appointment;
  now: number;
}

export function Actions({ appointment, now }: Props): ReactNode {
  const { t } = useTranslation('booking');
  const isMember = useUser().role === 'member';
  const { id, psychologistId, status, start, moved } = appointment;
  const calendar = useMutation({
    mutationFn: async () => Linking.openURL(await fetchCalendarLink(id)),
  });

  if (status === 'cancelled' && !moved && Date.parse(start) > now) {
    return (
      <MenuGroup>
        <MenuRow
          icon="calendar-remove-outline"
          title={t('appointment.removeFromCalendar')}
          onPress={() => calendar.mutate()}
        />
      </MenuGroup>
    );
  }
  if (!isMember && (status === 'in_progress' || status === 'completed')) {
    return <SuggestClassButton appointmentId={id} />;
  }
  if (status !== 'booked') return null;
  return (
    <MenuGroup>
      <MenuRow
        icon="calendar-plus-outline"
        title={t('appointment.addToCalendar')}
        detail={t('appointment.discreet')}
        onPress={() => calendar.mutate()}
      />
      {isMember && notifications.available && <RemindersRow />}
      {isMember && (
        <MenuRow
          icon="calendar-sync-outline"
          title={t('appointment.reschedule')}
          onPress={() => navigate('Slots', { psychologistId, moving: id })}
        />
      )}
      <CancelRow appointment={appointment} now={now} />
    </MenuGroup>
  );
}
