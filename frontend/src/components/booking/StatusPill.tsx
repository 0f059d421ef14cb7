import type { Appointment } from '@respite/core/booking/appointment-api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../services/account';
import type { Tone } from '../../theme';
import type { IconName } from '../Icon';
import { Pill } from '../Pill';

const LOOKS = {
  booked: ['brand', 'calendar-check'],
  in_progress: ['success', 'video'],
  completed: ['success', 'check'],
  cancelled: ['secondary', 'close'],
  moved: ['secondary', 'swap-horizontal'],
  late: ['warning', 'clock-alert-outline'],
  no_show: ['secondary', 'minus-circle-outline'],
  clientAbsent: ['warning', 'account-off-outline'],
  selfAbsent: ['warning', 'account-off-outline'],
} satisfies Record<string, [Tone, IconName]>;

/** A member is never shown a warning about themselves. */
function lookOf(appointment: Appointment, forMember: boolean): keyof typeof LOOKS {
  const { status, lateCancel, moved, cancelReason } = appointment;
  if (!forMember) {
    if (lateCancel) return 'late';
    if (status === 'no_show') return 'clientAbsent';
    if (cancelReason === 'psychologist_absent') return 'selfAbsent';
  }
  return moved ? 'moved' : status;
}

export function StatusPill({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation('booking');
  const look = lookOf(appointment, useUser().role === 'member');
  const [tone, icon] = LOOKS[look];
  return <Pill label={t(`status.${look}`)} tone={tone} icon={icon} />;
}
