import type { Appointment } from '@respite/core/booking/appointment-api';
import { joinState, settledAt } from '@respite/core/booking/status';
import { JOIN_OPENS_BEFORE } from '@respite/core/booking/timing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { bookAgain, endingOf } from '../../components/booking/ending';
import { shortMoment } from '../../components/booking/wording';
import { Button } from '../../components/Button';
import { SuggestClassButton } from '../../components/call/SuggestClassButton';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServerNow } from '../../hooks/useServerNow';
import { goBack } from '../../navigation/navigate';
import { useUser } from '../../services/account';

export type Exit = 'hungUp' | 'replaced' | 'over';

const ICONS = {
  early: 'clock-outline',
  hungUp: 'hand-heart-outline',
  replaced: 'cellphone-link',
  over: 'calendar-check-outline',
  ended: 'calendar-remove-outline',
} satisfies Record<string, IconName>;

interface Props {
  appointment: Appointment;
  exit: Exit | undefined;
  onRejoin: () => void;
}

/** Before the room opens, and after leaving it. */
export function Outside({ appointment: stored, exit, onRejoin }: Props): ReactNode {
  const { t } = useTranslation(['call', 'common']);
  const now = useServerNow();
  const { role } = useUser();
  const appointment = settledAt(stored, now);
  const { id, status, start } = appointment;
  const situation = status === 'completed' ? 'over' : (exit ?? 'early');
  const fellThrough = status === 'cancelled' || status === 'no_show';
  const moment = shortMoment(Date.parse(start) - JOIN_OPENS_BEFORE);
  const outcome = fellThrough
    ? { icon: ICONS.ended, title: t('outside.ended'), message: endingOf(appointment, role) }
    : {
        icon: ICONS[situation],
        title: t(`outside.${situation}.title`),
        message: t(`outside.${situation}.message`, { moment }),
      };
  useAnnouncement(outcome.title);
  const footer = (
    <>
      {status !== 'booked' && situation !== 'replaced' && role === 'member' && (
        <Button label={t('outside.bookAgain')} onPress={() => bookAgain(appointment)} />
      )}
      {status !== 'booked' && !fellThrough && role === 'psychologist' && (
        <SuggestClassButton appointmentId={id} />
      )}
      {joinState(appointment, now) === 'open' && (
        <Button variant="outline" label={t('outside.rejoin')} onPress={onRejoin} />
      )}
      <Button
        variant={situation === 'early' && !fellThrough ? 'outline' : 'text'}
        label={t('common:done')}
        onPress={goBack}
      />
    </>
  );
  return (
    <Screen onBack={null} offlineNotice={null} footer={footer}>
      <EmptyState {...outcome} />
    </Screen>
  );
}
