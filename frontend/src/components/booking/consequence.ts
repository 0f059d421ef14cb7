import type { Appointment } from '@respite/core/booking/appointment-api';
import { isLateCancellation } from '@respite/core/booking/timing';
import { t } from 'i18next';
import { shortMoment } from './wording';

/** What giving up an appointment now would do, to be read before the member confirms. */
export function consequenceOf(
  { start }: Appointment,
  own: Appointment[] | undefined,
  now: number,
): { late: boolean; message: string } {
  const late = isLateCancellation(Date.parse(start), now);
  const when = shortMoment(start);
  if (!late) return { late, message: t('booking:consequence.early', { when }) };
  const closed = own?.find((other) => other.slotClosed && Date.parse(other.start) > now);
  const sentences = [
    t('booking:consequence.late', { when }),
    closed && t('booking:consequence.reopens', { when: shortMoment(closed.start) }),
  ];
  return { late, message: sentences.filter(Boolean).join(' ') };
}
