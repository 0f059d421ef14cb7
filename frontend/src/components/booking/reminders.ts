import type { Appointment } from '@respite/core/booking/appointment-api';
import { JOIN_OPENS_BEFORE } from '@respite/core/booking/timing';
import { millisecondsInDay } from 'date-fns/constants';
import { t } from 'i18next';
import type { Notice } from '../../device/notifications.types';
import { nearMoment } from './wording';

/**
 * A day and ten minutes before each booking. The phone fires them by its own clock, which is
 * `clockLead` behind the server's. They show on the lock screen, so they name nobody.
 */
export function remindersFor(own: Appointment[], clockLead: number): Notice[] {
  return own
    .filter(({ status }) => status === 'booked')
    .flatMap(({ id, start }) =>
      [millisecondsInDay, JOIN_OPENS_BEFORE].map((before) => {
        const due = Date.parse(start) - before;
        return {
          at: new Date(due - clockLead),
          title: t('booking:reminders.title'),
          body: nearMoment(start, due),
          path: `/appointments/${id}`,
        };
      }),
    );
}
