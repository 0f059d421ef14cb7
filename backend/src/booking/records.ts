import type { appointment, appointmentApi } from '@respite/core/booking/appointment-api';
import { settledAt } from '@respite/core/booking/status';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { pageOf } from '../infra/database/page';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { portraitColumns, withPhotoUrl } from './profile';
import { practiceOfUser, scheduleOf, slotsOf } from './schedule';
import { appointments, practices, type AppointmentRow } from './tables';

export type Viewer = Pick<Account, 'id' | 'role'>;
export type Shown = z.output<typeof appointment>;

interface People {
  psychologist: { displayName: string; photoKey: string | null };
  member: Shown['member'];
}

const PAGE_SIZE = 200;

const members = alias(users, 'members');

const belongsTo = ({ id, role }: Viewer): SQL =>
  eq(role === 'psychologist' ? appointments.psychologistId : appointments.memberId, id);

/**
 * With its status as of now. To anyone but its two people an appointment does not exist. Inside a
 * transaction, `lock` holds the row until the end.
 */
export async function ownAppointment(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  viewer: Viewer,
  id: string,
  options?: { lock: true },
): Promise<AppointmentRow> {
  const query = db
    .select()
    .from(appointments)
    .where(and(eq(appointments.id, id), belongsTo(viewer)));
  const [row] = await (options ? query.for('no key update') : query);
  if (!row) throw notFound('That appointment');
  return settledAt(row, +clock.now());
}

export function present(
  services: Services,
  viewer: Viewer,
  stored: AppointmentRow,
  { psychologist, member }: People,
): Shown {
  const row = settledAt(stored, +services.clock.now());
  const imposed = row.cancelledBy === 'practitioner' || row.cancelReason !== null;
  const forMember = viewer.role === 'member';
  return {
    ...row,
    // What became of a client's job or company is not the psychologist's to know.
    cancelReason: forMember || row.cancelReason !== 'access_paused' ? row.cancelReason : null,
    noticeDue: forMember && imposed && !row.noticeDismissed,
    psychologist: withPhotoUrl(services, psychologist),
    member,
  };
}

async function findShown(
  services: Services,
  viewer: Viewer,
  where: SQL | undefined,
): Promise<Shown[]> {
  const rows = await services.db
    .select({
      row: appointments,
      psychologist: portraitColumns,
      member: { firstName: members.firstName, timezone: members.timezone },
    })
    .from(appointments)
    .innerJoin(members, eq(members.id, appointments.memberId))
    .leftJoin(users, eq(users.id, appointments.psychologistId))
    .leftJoin(practices, practiceOfUser)
    .where(and(belongsTo(viewer), where))
    .orderBy(desc(appointments.start), desc(appointments.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(({ row, ...people }) => present(services, viewer, row, people));
}

export async function showAppointment(
  services: Services,
  viewer: Viewer,
  id: string,
): Promise<Shown> {
  const [shown] = await findShown(services, viewer, eq(appointments.id, id));
  if (!shown) throw notFound('That appointment');
  return shown;
}

export async function listAppointments(
  services: Services,
  viewer: Viewer,
  { from, to, cursor }: z.output<typeof appointmentApi.list.query>,
): Promise<{ items: Shown[]; nextCursor?: string }> {
  const items = await findShown(
    services,
    viewer,
    and(
      from && gte(appointments.start, from),
      to && lt(appointments.start, to),
      cursor
        ? sql`(${appointments.start}, ${appointments.id}) <
            (select start, id from ${appointments} where id = ${cursor} and ${belongsTo(viewer)})`
        : undefined,
    ),
  );
  return pageOf(items, PAGE_SIZE, ({ id }) => id);
}

/** The first slot before the member's own that was not on offer when they chose it. */
export async function earlierSlot(
  services: Services,
  viewer: Viewer,
  { id, status, start, psychologistId }: Shown,
): Promise<Date | null> {
  if (viewer.role !== 'member' || status !== 'booked') return null;
  const now = +services.clock.now();
  const [{ passedOver }, schedule] = await Promise.all([
    ownAppointment(services, viewer, id),
    scheduleOf(services.db, psychologistId, now),
  ]);
  const freed = slotsOf(schedule, now).find((slot) => slot < +start && !passedOver.includes(slot));
  return freed ? new Date(freed) : null;
}

export async function updateAppointment(
  db: Db,
  row: AppointmentRow,
  changes: Partial<AppointmentRow>,
): Promise<AppointmentRow> {
  await db.update(appointments).set(changes).where(eq(appointments.id, row.id));
  return { ...row, ...changes };
}
