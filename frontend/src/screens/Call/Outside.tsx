import type { Appointment } from '@respite/core/booking/appointment-api';
import { joinState, settledAt } from '@respite/core/booking/status';
import { JOIN_OPENS_BEFORE } from '@respite/core/booking/timing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SuggestClassButton } from '../../components/call/SuggestClassButton';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { formatTime } from '../../device/locale';
import { useServerNow } from '../../hooks/useServerNow';
import { goBack, replace } from '../../navigation/navigate';
import { useUser } from '../../services/account';

export type Exit = 'hungUp' | 'replaced' | 'over';

const ICONS = {
  early: 'clock-outline',
  hungUp: 'hand-heart-outline',
  replaced: 'cellphone-link',
  over: 'calendar-check-outline',
  missed: 'calendar-remove-outline',
  absent: 'calendar-remove-outline',
  cancelled: 'calendar-remove-outline',
} satisfies Record<string, IconName>;

function situationOf(appointment: Appointment, now: number, isMember: boolean, exit?: Exit) {
  const { status, cancelReason } = settledAt(appointment, now);
  if (status === 'no_show') return 'missed';
  if (status === 'cancelled') {
    return isMember && cancelReason === 'psychologist_absent' ? 'absent' : 'cancelled';
  }
  return status === 'completed' ? 'over' : (exit ?? 'early');
}

interface Props {
  appointment: Appointment;
  exit: Exit | undefined;
  onRejoin: () => void;
}

/** Before the room opens, and after leaving it. */
export function Outside({ appointment, exit, onRejoin }: Props): ReactNode {
  const { t } = useTranslation(['call', 'common']);
  const now = useServerNow();
  const isMember = useUser().role === 'member';
  const { status, psychologistId } = settledAt(appointment, now);
  const situation = situationOf(appointment, now, isMember, exit);
  const time = formatTime(Date.parse(appointment.start) - JOIN_OPENS_BEFORE);
  const canRebook = isMember && status !== 'booked' && situation !== 'replaced';
  const tookPlace = status === 'in_progress' || status === 'completed';
  return (
    <Screen
      onBack={null}
      offlineNotice={null}
      footer={
        <>
          {canRebook && (
            <Button
              label={t('outside.bookAgain')}
              onPress={() => replace('Slots', { psychologistId })}
            />
          )}
          {!isMember && tookPlace && <SuggestClassButton appointmentId={appointment.id} />}
          {joinState(appointment, now) === 'open' && (
            <Button variant="outline" label={t('outside.rejoin')} onPress={onRejoin} />
          )}
          <Button variant="text" label={t('common:done')} onPress={goBack} />
        </>
      }
    >
      <EmptyState
        icon={ICONS[situation]}
        title={t(`outside.${situation}.title`)}
        message={t(`outside.${situation}.message`, { time })}
      />
    </Screen>
  );
}
