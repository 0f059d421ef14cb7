import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, id, instant, timeOfDay, zoneName } from '../api/fields';

export const WINDOW_KINDS = ['extra', 'time_off'] as const;
export type WindowKind = (typeof WINDOW_KINDS)[number];

export const MAX_RANGES_A_DAY = 12;
const MAX_WINDOW_DAYS = 366;
const ENDS_FIRST = 'The end must be after the start.';

/** As an end, the midnight that closes the day. */
export const MIDNIGHT = '00:00';

const endTime = z
  .string()
  .regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use a time such as 17:30.')
  .overwrite((time) => (time === '24:00' ? MIDNIGHT : time));

export const weeklyRange = z
  .object({ weekday: z.int().min(1).max(7), from: timeOfDay, to: endTime })
  .refine(({ from, to }) => from < to || to === MIDNIGHT, { error: ENDS_FIRST, path: ['to'] });
export type WeeklyRange = Wire<typeof weeklyRange>;

const weeklyHours = z.object({
  timezone: zoneName,
  hours: z.array(weeklyRange).max(7 * MAX_RANGES_A_DAY),
});
export type WeeklyHours = Wire<typeof weeklyHours>;

export const windowInput = z
  .object({ start: instant, end: instant })
  .refine(({ start, end }) => start < end, { error: ENDS_FIRST, path: ['end'] })
  .refine(({ start, end }) => !(+end - +start > MAX_WINDOW_DAYS * millisecondsInDay), {
    error: `This can last at most ${MAX_WINDOW_DAYS} days.`,
    path: ['end'],
  });

const availability = z.object({
  id,
  psychologistId: id,
  start: instant,
  end: instant,
  kind: z.enum(WINDOW_KINDS),
});
export type Availability = Wire<typeof availability>;

const bookings = z.array(z.object({ id, start: instant }));

const schedule = weeklyHours.extend({
  /** Extra windows and time off that have not ended. */
  windows: z.array(availability),
  /** What members are offered now. */
  slots: z.array(instant),
  /** Bookings that these hours do not cover. They stand until someone cancels them. */
  uncovered: bookings,
});
export type Schedule = Wire<typeof schedule>;

const psychologistOnly = ['psychologist'] as const;

export const availabilityApi = {
  get: endpoint({
    method: 'GET',
    path: '/availability',
    summary: 'Weekly hours, extra windows, time off, and what follows from them',
    access: psychologistOnly,
    reply: schedule,
  }),
  saveWeekly: endpoint({
    method: 'PUT',
    path: '/availability/weekly',
    summary: 'Replace the weekly hours; weekday 1 is Monday',
    access: psychologistOnly,
    body: weeklyHours,
    reply: weeklyHours,
  }),
  previewWeekly: endpoint({
    method: 'POST',
    path: '/availability/weekly/preview',
    summary: 'The bookings that these weekly hours would stop covering; stores nothing',
    access: psychologistOnly,
    body: weeklyHours,
    reply: z.object({ uncovered: bookings }),
  }),
  addExtra: endpoint({
    method: 'POST',
    path: '/availability',
    summary: 'Offer a window besides the weekly hours',
    access: psychologistOnly,
    body: windowInput,
    reply: availability,
    status: 201,
  }),
  addTimeOff: endpoint({
    method: 'POST',
    path: '/availability/time-off',
    summary: 'Offer no slot during a window',
    access: psychologistOnly,
    body: windowInput,
    reply: availability,
    status: 201,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/availability/:id',
    summary: 'Remove an extra window or time off',
    access: psychologistOnly,
    params: byId,
  }),
};
