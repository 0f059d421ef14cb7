import type { Appointment } from '@respite/core/booking/appointment-api';
import type { Psychologist } from '@respite/core/booking/psychologist-api';
import { lastSeenId, matching, nearestSlots, noticeOf, partOfDay, slotsByDay } from './choices';
import { consequenceOf } from './consequence';
import { remindersFor } from './reminders';
import { countdown, zoneLabel } from './wording';

/** February 2027, in whichever zone the tests run. */
const at = (dayAndTime: string): number => +new Date(`2027-02-${dayAndTime}`);
const iso = (dayAndTime: string): string => new Date(at(dayAndTime)).toISOString();

const appointment = (dayAndTime: string, rest?: Partial<Appointment>): Appointment =>
  ({ id: dayAndTime, start: iso(dayAndTime), status: 'booked', ...rest }) as Appointment;

test.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:00', 'evening'],
])('%s is in the %s', (time, part) => {
  expect(partOfDay(iso(`02T${time}`))).toBe(part);
});

test('the strip reaches the day on which the 14 days end', () => {
  const days = slotsByDay([iso('02T23:30'), iso('03T00:30'), iso('16T09:00')], at('02T10:00'));
  expect(days.map(({ slots }) => slots.length).join('')).toBe('110000000000001');
});

test('the nearest times lie on both sides of the lost one, and never include it', () => {
  const slots = ['02T08:00', '02T10:00', '02T11:00', '02T12:00', '02T13:00', '03T11:00'].map(iso);
  expect(nearestSlots(slots, iso('02T11:00'))).toEqual(
    ['02T10:00', '02T12:00', '02T13:00'].map(iso),
  );
});

test('psychologists are filtered, and ordered by their next slot with the fully booked last', () => {
  const all = [
    { displayName: 'Full', nextSlot: null, specialties: ['grief'], languages: ['en'] },
    { displayName: 'Late', nextSlot: iso('05T09:00'), specialties: ['grief'], languages: ['fr'] },
    { displayName: 'Soon', nextSlot: iso('03T09:00'), specialties: ['sleep'], languages: ['fr'] },
  ] as Psychologist[];
  const names = (found: Psychologist[]) => found.map(({ displayName }) => displayName);
  expect(names(matching(all, {}))).toEqual(['Soon', 'Late', 'Full']);
  expect(names(matching(all, { specialty: 'grief', language: 'fr' }))).toEqual(['Late']);
});

test('only a completed appointment counts as having met', () => {
  const own = [
    appointment('01T09:00', { status: 'completed', psychologistId: 'met' }),
    appointment('02T09:00', { status: 'no_show', psychologistId: 'missed' }),
  ];
  expect(lastSeenId(own)).toBe('met');
});

test.each(['booked', 'in_progress', 'completed', 'cancelled'] as const)(
  'news of a cancellation gives way to a later booking that is now %s',
  (status) => {
    const cancelled = appointment('05T09:00', {
      status: 'cancelled',
      noticeDue: true,
      createdAt: iso('01T09:00'),
    });
    const instead = appointment('04T09:00', { status, createdAt: iso('02T09:00') });
    expect(noticeOf([cancelled])).toBe(cancelled);
    expect(noticeOf([instead, cancelled])).toBeUndefined();
  },
);

test.each([
  ['02T23:00', 'Starts in 3 days'],
  ['04T09:00', 'Starts tomorrow'],
  ['05T07:00', 'Starts in 3 h'],
  ['05T08:35', 'Starts in 1 h 25 min'],
  ['05T09:49:59', 'Starts in 11 min'],
  ['05T09:50', 'Starts in 10 min'],
  ['05T10:00:30', 'Starting now'],
  ['05T10:07', 'Started 7 min ago'],
])('at %s, the countdown to 05T10:00 reads "%s"', (now, words) => {
  expect(countdown(iso('05T10:00'), at(now))).toBe(words);
});

test('a zone is named after its place', () => {
  expect(zoneLabel('America/Argentina/Buenos_Aires')).toBe('Buenos Aires time');
  expect(zoneLabel('UTC')).toBe('UTC');
});

test('a second late cancellation says that it reopens the first', () => {
  const booked = appointment('05T10:00');
  const own = [appointment('05T08:00', { status: 'cancelled', slotClosed: true }), booked];
  expect(consequenceOf(booked, own, at('04T10:00'))).toEqual({
    late: false,
    message: 'Your time on Fri 5 Feb, 10:00 will be freed for someone else.',
  });
  expect(consequenceOf(booked, own, at('04T10:00:01')).message).toMatch(
    /noted as a late cancellation.*Fri 5 Feb, 08:00, will reopen\.$/,
  );
});

test('reminders name nobody, skip what was cancelled, and allow for a slow phone clock', () => {
  const own = [appointment('04T09:00', { status: 'cancelled' }), appointment('05T10:00')];
  const common = { title: 'Appointment', path: '/appointments/05T10:00' };
  expect(remindersFor(own, 5 * 60_000)).toEqual([
    { ...common, at: new Date(at('04T09:55')), body: 'Tomorrow, 10:00' },
    { ...common, at: new Date(at('05T09:45')), body: 'Today, 10:00' },
  ]);
});
