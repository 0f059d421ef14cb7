import type { Role } from '@respite/core/accounts/user';
import type { Appointment } from '@respite/core/booking/appointment-api';
import type { Profile } from '@respite/core/booking/psychologist-api';
import { DURATION } from '@respite/core/booking/timing';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { getFixedT } from 'i18next';
import { deviceZone, formatTime } from '../../device/locale';

type Moment = Date | string | number;

const t = getFixedT(null, 'booking');

/** "Tuesday 2 February". Like every time here, in the device's zone. */
export const fullDay = (moment: Moment): string => format(moment, t('formats.fullDay'));

export const shortDay = (moment: Moment): string => format(moment, t('formats.shortDay'));

/** "Today", "Tomorrow" or "Tue 2 Feb". */
function nearDay(moment: Moment, now: number): string {
  const days = differenceInCalendarDays(moment, now);
  if (days === 0) return t('today');
  return days === 1 ? t('tomorrow') : shortDay(moment);
}

export const nearMoment = (moment: Moment, now: number): string =>
  t('dayAndTime', { day: nearDay(moment, now), time: formatTime(moment) });

export const shortMoment = (moment: Moment): string =>
  t('dayAndTime', { day: shortDay(moment), time: formatTime(moment) });

export const datedMoment = (moment: Moment): string =>
  t('dayAndTime', { day: format(moment, t('formats.datedDay')), time: formatTime(moment) });

export const sessionTimes = (start: string): string =>
  t('range', { from: formatTime(start), to: formatTime(Date.parse(start) + DURATION) });

/** "New York time" for America/New_York. A zone that is no place, such as UTC, keeps its name. */
export function zoneLabel(zone = deviceZone()): string {
  if (!zone.includes('/') || zone.startsWith('Etc/')) return zone;
  return t('zone', { place: zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ') });
}

export function countdown(start: string, now: number): string {
  const minutes = Math.ceil((Date.parse(start) - now) / 60_000);
  if (minutes < 0) return t('countdown.started', { minutes: -minutes });
  if (minutes === 0) return t('countdown.now');
  if (minutes < 60) return t('countdown.minutes', { minutes });
  if (minutes >= 24 * 60) {
    return t('countdown.days', { count: differenceInCalendarDays(start, now) });
  }
  const hours = Math.floor(minutes / 60);
  return t(minutes % 60 ? 'countdown.hoursMinutes' : 'countdown.hours', {
    hours,
    minutes: minutes % 60,
  });
}

export const spokenLanguages = ({ languages }: Pick<Profile, 'languages'>): string =>
  languages.map((code) => t(`languages.${code}`)).join(', ');

export function otherPerson(
  { psychologist, member }: Appointment,
  role: Role,
): { name: string; uri: string | null } {
  return role === 'member'
    ? { name: psychologist.displayName, uri: psychologist.photoUrl }
    : { name: member.firstName, uri: null };
}
