import { ABSENT_AFTER, CANCELLATION_NOTICE } from '@respite/core/booking/timing';
import { and, eq, exists, gt, inArray, lte, type SQL } from 'drizzle-orm';
import { companies, users } from '../accounts/tables';
import { batchesOf, type Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import type { Person } from '../infra/subject';
import { reopenSlotsOf } from './cancel';
import { tellAfterCommit } from './live';
import { mailMembersOfCancellation, mailPsychologistsOfCancellation } from './mails';
import { appointments, type AppointmentRow } from './tables';

type Cause = Pick<AppointmentRow, 'cancelledBy' | 'cancelReason'>;

const ACCESS_PAUSED: Cause = { cancelledBy: 'member', cancelReason: 'access_paused' };
const PSYCHOLOGIST_LEFT: Cause = { cancelledBy: 'practitioner', cancelReason: 'psychologist_left' };

/** Nobody chose this, so it is never marked late, and the slots reopen. */
async function cancelAll(
  tx: Db,
  services: Services,
  which: SQL | undefined,
  cause: Cause,
): Promise<AppointmentRow[]> {
  const stillBooked = and(
    eq(appointments.status, 'booked'),
    gt(appointments.start, new Date(+services.clock.now() - ABSENT_AFTER)),
  );
  const locked = tx
    .select({ id: appointments.id })
    .from(appointments)
    .where(and(which, stillBooked))
    .orderBy(appointments.id)
    .for('no key update');
  const cancelled = await tx
    .update(appointments)
    .set({ status: 'cancelled', ...cause })
    .where(inArray(appointments.id, locked))
    .returning();
  tellAfterCommit(tx, services, cancelled);
  return cancelled;
}

async function releaseMembers(tx: Db, services: Services, memberIds: string[]): Promise<void> {
  const theirs = inArray(appointments.memberId, memberIds);
  const cancelled = await cancelAll(tx, services, theirs, ACCESS_PAUSED);
  await mailPsychologistsOfCancellation(tx, services, cancelled);
  await reopenSlotsOf(tx, services, memberIds);
}

export async function cancelForClosedAccounts(
  tx: Db,
  people: Person[],
  services: Services,
): Promise<void> {
  const idsOf = (role: Person['role']): string[][] =>
    batchesOf(people.filter((person) => person.role === role).map(({ id }) => id));
  for (const ids of idsOf('member')) await releaseMembers(tx, services, ids);
  for (const ids of idsOf('psychologist')) {
    const theirs = inArray(appointments.psychologistId, ids);
    const cancelled = await cancelAll(tx, services, theirs, PSYCHOLOGIST_LEFT);
    await mailMembersOfCancellation(tx, services, cancelled);
  }
}

export async function eraseAppointments(
  tx: Db,
  memberId: string,
  services: Services,
): Promise<void> {
  await releaseMembers(tx, services, [memberId]);
  await tx.delete(appointments).where(eq(appointments.memberId, memberId));
}

/** A suspension may be lifted, so a booking is kept until it is 24 hours away. */
export function cancelForSuspensions(services: Services): Promise<void> {
  const soon = new Date(+services.clock.now() + CANCELLATION_NOTICE);
  return services.db.transaction(async (tx) => {
    const suspended = tx
      .select({ id: users.id })
      .from(users)
      .innerJoin(companies, eq(companies.id, users.companyId))
      .where(and(eq(users.id, appointments.memberId), eq(companies.status, 'suspended')));
    const due = and(lte(appointments.start, soon), exists(suspended));
    const cancelled = await cancelAll(tx, services, due, ACCESS_PAUSED);
    await mailPsychologistsOfCancellation(tx, services, cancelled);
    await mailMembersOfCancellation(tx, services, cancelled);
  });
}
