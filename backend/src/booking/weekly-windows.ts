import { tzOffset } from '@date-fns/tz';
import type { WeeklyHours } from '@respite/core/booking/availability-api';
import type { Span } from '@respite/core/booking/slots';
import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';

const MAX_REMEMBERED_DAYS = 20_000;

// Intl takes microseconds for each offset, and one list of psychologists needs thousands.
const steadyOffsets = new Map<string, number | null>();

const offsetAt = (zone: string, instant: number): number =>
  tzOffset(zone, new Date(instant)) * MINUTE;

/** The zone's offset throughout a local day, or null when its clocks change on or beside it. */
function steadyOffset(zone: string, day: number): number | null {
  const key = `${zone}${day}`;
  let offset = steadyOffsets.get(key);
  if (offset === undefined) {
    const before = offsetAt(zone, (day - 1) * DAY);
    offset = before === offsetAt(zone, (day + 2) * DAY) ? before : null;
    if (steadyOffsets.size >= MAX_REMEMBERED_DAYS) steadyOffsets.clear();
    steadyOffsets.set(key, offset);
  }
  return offset;
}

/**
 * As RFC 5545 reads local times: one that happens twice is its first occurrence, and one that the
 * clocks skip keeps the offset from before the gap, so 02:30 becomes 03:30.
 */
function instantNearChange(zone: string, wallClock: number): number {
  const before = offsetAt(zone, wallClock - DAY);
  const after = offsetAt(zone, wallClock + DAY);
  const happens = (offset: number): boolean => offsetAt(zone, wallClock - offset) === offset;
  return wallClock - (happens(before) || !happens(after) ? before : after);
}

const sinceMidnight = (time: string): number => (+time.slice(0, 2) * 60 + +time.slice(3)) * MINUTE;

/** Weekly hours as instants: every window that touches the period, whole, and a few beside it. */
export function weeklyWindows({ timezone, hours }: WeeklyHours, [since, until]: Span): Span[] {
  const windows: Span[] = [];
  if (hours.length === 0) return windows;
  for (let day = Math.floor(since / DAY) - 1; day <= until / DAY + 1; day++) {
    // Day 0, 1 January 1970, was a Thursday.
    const weekday = ((day + 3) % 7) + 1;
    const offset = steadyOffset(timezone, day);
    const instantOf = (time: string): number => {
      const wallClock = day * DAY + sinceMidnight(time);
      return offset === null ? instantNearChange(timezone, wallClock) : wallClock - offset;
    };
    for (const range of hours) {
      if (range.weekday !== weekday) continue;
      const window: Span = [instantOf(range.from), instantOf(range.to)];
      if (window[0] < window[1]) windows.push(window);
    }
  }
  return windows;
}
