import type { Appointment } from '@respite/core/booking/appointment-api';
import { millisecondsInMinute } from 'date-fns/constants';
import { useServerNow } from '../../hooks/useServerNow';

/** Rounded up, so more than the appointment's length before it starts, and 0 or less after it. */
export function useMinutesLeft({ start, durationMin }: Appointment): number {
  return Math.ceil(durationMin + (Date.parse(start) - useServerNow()) / millisecondsInMinute);
}
