import { millisecondsInHour } from 'date-fns/constants';
import { DURATION, LONGEST_NOTICE, SHORTEST_NOTICE } from './timing';

/** From `start` up to, and not including, `end`, in milliseconds since 1970. */
export type Span = readonly [start: number, end: number];

export const STEP = millisecondsInHour;

/** The same time in order, with spans that overlap or touch joined into one. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: [number, number][] = [];
  for (const [start, end] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = merged[merged.length - 1];
    if (last && start <= last[1]) last[1] = Math.max(last[1], end);
    else merged.push([start, end]);
  }
  return merged;
}

/**
 * The starts that can be booked at `now`, earliest first. The grid hangs from each merged window's
 * own start, and what is `taken` only removes slots from it, so no booking shifts another slot.
 */
export function freeSlots(
  windows: readonly Span[],
  taken: readonly Span[],
  now: number,
  limit = Infinity,
): number[] {
  const earliest = now + SHORTEST_NOTICE;
  const busy = mergeSpans(taken);
  const slots: number[] = [];
  let next = 0;
  for (const [from, to] of mergeSpans(windows)) {
    const first = from + Math.max(0, Math.ceil((earliest - from) / STEP)) * STEP;
    const last = Math.min(to - DURATION, now + LONGEST_NOTICE);
    for (let start = first; start <= last; start += STEP) {
      while ((busy[next]?.[1] ?? Infinity) <= start) next++;
      if ((busy[next]?.[0] ?? Infinity) < start + DURATION) continue;
      if (slots.push(start) === limit) return slots;
    }
  }
  return slots;
}

/** Whether any part of an appointment at `start` lies in the span. */
export function overlaps([from, to]: Span, start: number): boolean {
  return from < start + DURATION && start < to;
}

/** Whether a whole appointment at `start` lies inside the windows and clear of the time off. */
export function isWorking(
  windows: readonly Span[],
  timeOff: readonly Span[],
  start: number,
): boolean {
  return (
    mergeSpans(windows).some(([from, to]) => from <= start && start + DURATION <= to) &&
    !timeOff.some((span) => overlaps(span, start))
  );
}
