import type { Role } from '@respite/core/accounts/user';
import type { Appointment } from '@respite/core/booking/appointment-api';
import { isLive } from '@respite/core/booking/status';
import { t } from 'i18next';
import { navigate } from '../../navigation/navigate';
import { otherPerson } from './wording';

/** Why an appointment did not take place, in words for one of its two people. */
export function endingOf(appointment: Appointment, role: Role): string | undefined {
  const { status, cancelReason, cancelledBy, moved, lateCancel } = appointment;
  if (isLive(status) || status === 'completed') return undefined;
  const byMember = moved ? 'moved' : lateCancel ? 'late' : 'member';
  const cause =
    status === 'no_show'
      ? status
      : (cancelReason ?? (cancelledBy === 'member' ? byMember : 'practitioner'));
  const { name } = otherPerson(appointment, role);
  if (role === 'member') return t(`booking:ending.member.${cause}`, { name });
  // The server shows a psychologist neither of these.
  if (cause === 'access_paused' || cause === 'psychologist_left') return undefined;
  return t(`booking:ending.psychologist.${cause}`, { name });
}

export function bookAgain({ psychologistId, cancelReason }: Appointment): void {
  if (cancelReason === 'psychologist_left') navigate('Psychologists');
  else navigate('Slots', { psychologistId });
}
