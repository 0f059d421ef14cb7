import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

// Every instant in these rules is in milliseconds since 1970, so no rule depends on a time zone.

export const DURATION_MIN = 50;
export const BOOKING_DAYS = 14;

export const DURATION = DURATION_MIN * millisecondsInMinute;
export const SHORTEST_NOTICE = 2 * millisecondsInHour;
export const LONGEST_NOTICE = BOOKING_DAYS * millisecondsInDay;
export const CANCELLATION_NOTICE = millisecondsInDay;
export const JOIN_OPENS_BEFORE = 10 * millisecondsInMinute;
export const ABSENT_AFTER = 15 * millisecondsInMinute;
export const JOIN_CLOSES_AFTER = millisecondsInHour;

export function inBookingWindow(start: number, now: number): boolean {
  return start - now >= SHORTEST_NOTICE && start - now <= LONGEST_NOTICE;
}

export function isLateCancellation(start: number, now: number): boolean {
  return start - now < CANCELLATION_NOTICE;
}
