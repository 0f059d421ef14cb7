import {
  MIDNIGHT,
  type WeeklyHours,
  type WeeklyRange,
} from '@respite/core/booking/availability-api';
import { freeSlots, type Span } from '@respite/core/booking/slots';
import { DURATION, LONGEST_NOTICE, SHORTEST_NOTICE } from '@respite/core/booking/timing';
import { millisecondsInWeek } from 'date-fns/constants';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { prepared, type Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import { appointments, availability, practices } from './tables';
import { weeklyWindows } from './weekly-windows';

/** All that decides one psychologist's slots. */
export interface Schedule extends WeeklyHours {
  extra: Span[];
  timeOff: Span[];
  /** The starts of appointments that hold their slot. */
  held: number[];
}

const millis = (column: unknown): SQL => sql`round(date_part('epoch', ${column}) * 1000)`;

const windowsOfKind = (kind: SQL): SQL<Span[]> => sql`to_json(array(
  select array[${millis(availability.start)}, ${millis(availability.end)}] from ${availability}
  where ${availability.psychologistId} = ${users.id} and ${availability.kind} = ${kind}
    and ${availability.start} <= ${sql.placeholder('until')}))`;

export const workingZone = sql<string>`coalesce(${practices.timezone}, ${users.timezone})`;

/** A Schedule in one row, over `users` left-joined to `practices`. Give it `periodAt(now)`. */
export const scheduleColumns = {
  timezone: workingZone,
  hours: sql<WeeklyRange[]>`coalesce(${practices.hours}, '[]')`,
  // Ended windows are read too: until they are pruned, they may anchor the grid of a later one.
  extra: windowsOfKind(sql`'extra'`),
  timeOff: windowsOfKind(sql`'time_off'`),
  held: sql<number[]>`to_json(array(
    select ${millis(appointments.start)} from ${appointments}
    where ${appointments.psychologistId} = ${users.id}
      and ${appointments.start} > ${sql.placeholder('since')}
      and (${appointments.status} <> 'cancelled' or ${appointments.slotClosed})))`,
};

export function periodAt(now: number): { since: string; until: string } {
  return {
    since: new Date(now + SHORTEST_NOTICE - DURATION).toISOString(),
    until: new Date(now + LONGEST_NOTICE + DURATION).toISOString(),
  };
}

/** Having no company lets the staff index find them among any number of members. */
export const isPractising = and(
  sql`${users.role} = 'psychologist'`,
  isNull(users.companyId),
  isNull(users.deletedAt),
);
export const practiceOfUser = eq(practices.psychologistId, users.id);

const findSchedule = prepared((db) =>
  db
    .select(scheduleColumns)
    .from(users)
    .leftJoin(practices, practiceOfUser)
    .where(and(eq(users.id, sql.placeholder('id')), isPractising))
    .prepare('booking_schedule'),
);

export async function scheduleOf(db: Db, psychologistId: string, now: number): Promise<Schedule> {
  const [schedule] = await findSchedule(db).execute({ id: psychologistId, ...periodAt(now) });
  if (!schedule) throw notFound('That psychologist');
  return schedule;
}

/** Weekly and extra windows, from far enough back that the grid is the same whenever it is asked. */
export function windowsOf(schedule: Schedule, now: number): Span[] {
  const since = schedule.extra.reduce((earliest, [start]) => Math.min(earliest, start), now);
  // Hours that reach midnight may merge with the next day's, and so on through the week.
  const chain = schedule.hours.some(({ to }) => to === MIDNIGHT) ? millisecondsInWeek : 0;
  return weeklyWindows(schedule, [since - chain, now + LONGEST_NOTICE]).concat(schedule.extra);
}

export function slotsOf(schedule: Schedule, now: number, limit?: number): number[] {
  const held = schedule.held.map((start): Span => [start, start + DURATION]);
  return freeSlots(windowsOf(schedule, now), held.concat(schedule.timeOff), now, limit);
}
