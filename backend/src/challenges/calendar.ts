import { TZDate } from '@date-fns/tz';
import { type Phase, phaseOf } from '@respite/core/challenges/rules';
import { lightFormat, subHours } from 'date-fns';
import type { Challenge } from './tables';

/** For a phone that was not opened on the last evening. */
const LATE_ENTRY_HOURS = 48;

export function dateIn(zone: string, moment: Date): string {
  return lightFormat(new TZDate(moment, zone), 'yyyy-MM-dd');
}

/** A challenge's dates are days on each person's own calendar. */
export function timingFor(
  zone: string,
  now: Date,
): (challenge: Challenge) => { phase: Phase; acceptsEntries: boolean } {
  const today = dateIn(zone, now);
  const lastOpenDate = dateIn(zone, subHours(now, LATE_ENTRY_HOURS));
  return (challenge) => ({
    phase: phaseOf(challenge, today),
    acceptsEntries: challenge.startDate <= today && challenge.endDate >= lastOpenDate,
  });
}
