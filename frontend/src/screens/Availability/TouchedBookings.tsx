import { t } from 'i18next';
import type { ReactNode } from 'react';
import { shortMoment } from '../../components/booking/wording';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../hooks/useAnnouncement';

type Booking = { start: string };

const NAMED = 3;

export function touchWarning(bookings: Booking[]): string {
  const named = bookings.slice(0, NAMED).map(({ start }) => shortMoment(start));
  const when = (bookings.length > NAMED ? [...named, '…'] : named).join('; ');
  return t('psychologist:hours.touches', { count: bookings.length, when });
}

/** The bookings that an edit, not yet saved, would leave outside the working hours. */
export function TouchedBookings({ bookings }: { bookings: Booking[] }): ReactNode {
  const warning = bookings.length > 0 ? touchWarning(bookings) : undefined;
  useAnnouncement(warning);
  return warning && <Notice tone="warning" message={warning} />;
}
