import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { freeSlots, isWorking, type Span } from './slots';

const MINUTE = 60_000;
const at = (time: string): number => Date.parse(`2027-03-02T${time}Z`);
const spans = (list: string): Span[] =>
  list
    .split(' ')
    .filter(Boolean)
    .map((span) => span.split('-').map(at) as unknown as Span);
const shown = (slots: number[]): string =>
  slots.map((start) => new Date(start).toISOString().slice(11, 16)).join(' ');

test.each([
  ['hourly from the start', '09:15-12:15', '', '09:15 10:15 11:15'],
  ['exactly 50 minutes fit', '09:00-10:50', '', '09:00 10:00'],
  ['a second short does not', '09:00-10:49:59', '', '09:00'],
  ['touching windows merge', '09:30-11:00 09:00-09:30', '', '09:00 10:00'],
  ['overlapping windows merge', '09:00-12:00 09:30-10:30', '', '09:00 10:00 11:00'],
  ['a gap starts a new grid', '09:00-10:00 10:10-11:00', '', '09:00 10:10'],
  ['a booking takes its slot only', '09:00-12:00', '10:00-10:50', '09:00 11:00'],
  ['a booking off the grid takes both', '09:30-12:30', '10:00-10:50', '11:30'],
  ['touching is not overlapping', '09:00-11:00', '09:50-10:00', '09:00 10:00'],
  ['time off keeps the grid', '09:00-13:00', '09:00-10:30 09:10-09:20', '11:00 12:00'],
])('%s', (_, windows, taken, expected) => {
  expect(shown(freeSlots(spans(windows), spans(taken), at('00:00')))).toBe(expected);
});

test.each([
  ['2027-03-02T07:14:59Z', '09:15 10:15'],
  ['2027-03-02T07:15:00Z', '09:15 10:15'],
  ['2027-03-02T07:15:01Z', '10:15'],
  ['2027-02-16T10:14:59Z', '09:15'],
  ['2027-02-16T10:15:00Z', '09:15 10:15'],
  ['2027-02-16T10:15:01Z', '09:15 10:15'],
])('asked at %s, the slots are %s', (now, expected) => {
  expect(shown(freeSlots(spans('09:15-11:15'), [], Date.parse(now)))).toBe(expected);
});

test('a limit keeps the earliest', () => {
  expect(shown(freeSlots(spans('09:00-12:00'), spans('09:00-09:50'), at('00:00'), 1))).toBe(
    '10:00',
  );
});

test.each([
  ['09:00-10:50', '', true],
  ['09:00-10:20 10:20-11:00', '10:50-12:00', true],
  ['10:01-12:00', '', false],
  ['09:00-10:49', '', false],
  ['09:00-12:00', '10:49-12:00', false],
])('windows %s with time off "%s" cover 10:00: %s', (windows, timeOff, expected) => {
  expect(isWorking(spans(windows), spans(timeOff), at('10:00'))).toBe(expected);
});

test('agrees with a count made minute by minute', () => {
  const minutes = fc.array(
    fc
      .tuple(fc.nat(60), fc.integer({ min: 1, max: 24 }))
      .map(([from, length]): Span => [from * 10, (from + length) * 10]),
    { maxLength: 6 },
  );
  const inMs = (list: Span[]): Span[] => list.map(([from, to]) => [from * MINUTE, to * MINUTE]);
  const has = (list: Span[], minute: number): boolean =>
    list.some(([from, to]) => from <= minute && minute < to);

  fc.assert(
    fc.property(minutes, minutes, fc.integer({ min: -200, max: 400 }), (windows, taken, now) => {
      const expected: number[] = [];
      for (let minute = 0, opened = 0; minute < 900; minute++) {
        if (!has(windows, minute - 1)) opened = minute;
        if ((minute - opened) % 60 !== 0 || minute < now + 120) continue;
        const session = Array.from({ length: 50 }, (_, offset) => minute + offset);
        if (session.every((m) => has(windows, m) && !has(taken, m))) expected.push(minute * MINUTE);
      }
      expect(freeSlots(inMs(windows), inMs(taken), now * MINUTE)).toEqual(expected);
    }),
    { seed: 6, numRuns: 200 },
  );
});
