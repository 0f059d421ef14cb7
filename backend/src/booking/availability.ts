import { ApiError } from '@respite/core/api/error';
import type { availabilityApi, WeeklyHours } from '@respite/core/booking/availability-api';
import { isWorking, mergeSpans, STEP, type Span } from '@respite/core/booking/slots';
import { and, eq, gt, lt, or } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { only, type Db } from '../infra/database/db';
import { badInput, notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { knownZone } from '../infra/zones';
import { tellSlotsChanged } from './live';
import { lockPeople } from './locks';
import { savePractice } from './profile';
import { isPractising, scheduleOf, slotsOf, windowsOf, type Schedule } from './schedule';
import { appointments, availability, type AppointmentRow } from './tables';

type Window = typeof availability.$inferSelect;
type Booking = Pick<AppointmentRow, 'id' | 'start'>;

const MAX_WINDOWS = 1000;

/** Under the psychologist's lock, so that no booking is granted from hours already withdrawn. */
async function edit<Result>(
  services: Services,
  psychologistId: string,
  change: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const result = await services.db.transaction(async (tx) => {
    await lockPeople(tx, { psychologistId });
    return change(tx);
  });
  tellSlotsChanged(services, psychologistId);
  return result;
}

export async function saveWeeklyHours(
  services: Services,
  psychologistId: string,
  weekly: WeeklyHours,
): Promise<WeeklyHours> {
  knownZone(weekly.timezone);
  await edit(services, psychologistId, (tx) => savePractice(tx, psychologistId, weekly));
  return weekly;
}

export function addWindow(services: Services, window: Omit<Window, 'id'>): Promise<Window> {
  const { psychologistId, end } = window;
  if (end <= services.clock.now()) throw badInput('end', 'end: This time is already over.');
  return edit(services, psychologistId, async (tx) => {
    const count = await tx.$count(availability, eq(availability.psychologistId, psychologistId));
    if (count >= MAX_WINDOWS) {
      const message = `You can keep ${MAX_WINDOWS} windows. Remove some, or use weekly hours.`;
      throw new ApiError(422, 'too_many_windows', message);
    }
    return only(await tx.insert(availability).values(window).returning());
  });
}

export function removeWindow(
  services: Services,
  psychologistId: string,
  id: string,
): Promise<void> {
  return edit(services, psychologistId, async (tx) => {
    const removed = await tx
      .delete(availability)
      .where(and(eq(availability.id, id), eq(availability.psychologistId, psychologistId)))
      .returning();
    if (removed.length === 0) throw notFound('That window');
  });
}

function bookingsAhead(db: Db, psychologistId: string, now: Date): Promise<Booking[]> {
  return db
    .select({ id: appointments.id, start: appointments.start })
    .from(appointments)
    .where(
      and(
        eq(appointments.psychologistId, psychologistId),
        eq(appointments.status, 'booked'),
        gt(appointments.start, now),
      ),
    )
    .orderBy(appointments.start);
}

function uncoveredBy(schedule: Schedule, booked: Booking[], now: Date): Booking[] {
  const working = windowsOf(schedule, +now);
  return booked.filter(({ start }) => !isWorking(working, schedule.timeOff, +start));
}

export async function ownSchedule(
  { db, clock }: Services,
  psychologistId: string,
): Promise<z.output<typeof availabilityApi.get.reply>> {
  const now = clock.now();
  const [schedule, booked, windows] = await Promise.all([
    scheduleOf(db, psychologistId, +now),
    bookingsAhead(db, psychologistId, now),
    db
      .select()
      .from(availability)
      .where(and(eq(availability.psychologistId, psychologistId), gt(availability.end, now)))
      .orderBy(availability.start),
  ]);
  return {
    ...schedule,
    windows,
    slots: slotsOf(schedule, +now).map((start) => new Date(start)),
    uncovered: uncoveredBy(schedule, booked, now),
  };
}

/** For a warning before saving. The app cannot work it out, since Hermes lacks named zones. */
export async function previewWeeklyHours(
  { db, clock }: Services,
  psychologistId: string,
  weekly: WeeklyHours,
): Promise<{ uncovered: Booking[] }> {
  knownZone(weekly.timezone);
  const now = clock.now();
  const [schedule, booked] = await Promise.all([
    scheduleOf(db, psychologistId, +now),
    bookingsAhead(db, psychologistId, now),
  ]);
  const already = uncoveredBy(schedule, booked, now);
  const after = uncoveredBy({ ...schedule, ...weekly }, booked, now);
  return { uncovered: after.filter((booking) => !already.includes(booking)) };
}

/** The start of the merged window that is open now, if its ended parts decide its grid. */
function keepSince(schedule: Schedule, now: number): number {
  const anchorWith = (extra: Span[]): number => {
    const windows = mergeSpans(windowsOf({ ...schedule, extra }, now));
    return Math.min(now, windows.find(([, end]) => end >= now)?.[0] ?? Infinity);
  };
  const anchor = anchorWith(schedule.extra);
  const shift = anchor - anchorWith(schedule.extra.filter(([, end]) => end >= now));
  return shift % STEP === 0 ? now : anchor;
}

/** Deletes windows that are over, except those that still anchor the grid of one that is not. */
export async function pruneWindows({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  const owners = await db
    .selectDistinct({ id: users.id })
    .from(availability)
    .innerJoin(users, and(eq(users.id, availability.psychologistId), isPractising))
    .where(lt(availability.end, now));
  for (const { id } of owners) {
    const anchor = keepSince(await scheduleOf(db, id, +now), +now);
    const spent = or(
      lt(availability.end, new Date(anchor)),
      and(eq(availability.kind, 'time_off'), lt(availability.end, now)),
    );
    await db.delete(availability).where(and(eq(availability.psychologistId, id), spent));
  }
}
