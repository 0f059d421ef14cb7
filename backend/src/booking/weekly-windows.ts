import { tzOffset } from '@date-fns/tz';
import type { WeeklyHours } from '@respite/core/booking/availability-api';
import type { Span } from '@respite/core/booking/slots';
import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';

// Intl takes microseconds for each offset, and one list of psychologists needs thousands.
const steadyOffsets = new Map<string, Map<number, number | null>>();

const offsetAt = (zone: string, instant: number): number =>
  tzOffset(zone, new Date(instant)) * MINUTE;

/** The zone's offset throughout a local day, or null when its clocks change on or beside it. */
function steadyOffset(zone: string, day: number): number | null {
  const days = steadyOffsets.get(zone) ?? new Map<number, number | null>();
  let offset = days.get(day);
  if (offset === undefined) {
    const before = offsetAt(zone, (day - 1) * DAY);
    offset = before === offsetAt(zone, (day + 2) * DAY) ? before : null;
    steadyOffsets.set(zone, days.set(day, offset));
  }
  return offset;
}

/**
 * As RFC 5545 reads local times: one that happens twice is its first occurrence, and one that the
 * clocks skip keeps the offset from before the gap, so 02:30 becomes 03:30.
 */
function instantOf(zone: string, wallClock: number, steady: number | null): number {
  if (steady !== null) return wallClock - steady;
  const before = offsetAt(zone, wallClock - DAY);
  const after = offsetAt(zone, wallClock + DAY);
  const fitting = [before, after].find((offset) => offsetAt(zone, wallClock - offset) === offset);
  return wallClock - (fitting ?? before);
}

const sinceMidnight = (time: string): number => (+time.slice(0, 2) * 60 + +time.slice(3)) * MINUTE;

/** Weekly hours as instants: every window that touches the period, whole, and a few beside it. */
export function weeklyWindows({ timezone, hours }: WeeklyHours, [since, until]: Span): Span[] {
  const ranges = hours.map(({ weekday, from, to }) => ({
    weekday,
    from: sinceMidnight(from),
    to: sinceMidnight(to) || DAY,
  }));
  const zone = timezone.toLowerCase();
  const windows: Span[] = [];
  for (let day = Math.floor(since / DAY) - 1; day <= until / DAY + 1; day++) {
    for (const { weekday, from, to } of ranges) {
      // Day 0, 1 January 1970, was a Thursday.
      if (weekday !== ((day + 3) % 7) + 1) continue;
      const offset = steadyOffset(zone, day);
      const start = instantOf(zone, day * DAY + from, offset);
      const end = instantOf(zone, day * DAY + to, offset);
      if (start < end) windows.push([start, end]);
    }
  }
  return windows;
}
