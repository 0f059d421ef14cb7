import { addDays, set } from 'date-fns';

/** iOS keeps 64 pending notifications, and appointments need some too. */
const DAYS_AHEAD = 30;

/**
 * One instant for each day, at `time` on this device's clock. A repeating trigger cannot skip
 * today on iOS, so the days are scheduled one by one.
 */
export function reminderTimes(time: string, now: Date, practisedToday: boolean): Date[] {
  const [hours, minutes] = time.split(':').map(Number);
  return Array.from({ length: DAYS_AHEAD }, (_, day) =>
    set(addDays(now, day), { hours, minutes, seconds: 0, milliseconds: 0 }),
  ).slice(practisedToday ? 1 : 0);
}
