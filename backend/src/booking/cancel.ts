import { ApiError } from '@respite/core/api/error';
import { DURATION, isLateCancellation } from '@respite/core/booking/timing';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { tellAfterCommit } from './live';
import { lockPeople } from './locks';
import { mailMembersOfCancellation, mailPsychologistsOfCancellation } from './mails';
import { ownAppointment, updateAppointment, type Viewer } from './records';
import { appointments, availability, type AppointmentRow } from './tables';

export async function lockBooked(
  tx: Db,
  { clock }: Services,
  viewer: Viewer,
  id: string,
): Promise<AppointmentRow> {
  const row = await ownAppointment({ db: tx, clock }, viewer, id, { lock: true });
  if (row.status !== 'booked') {
    throw new ApiError(409, 'not_booked', 'This appointment can no longer be moved or cancelled.');
  }
  return row;
}

export async function reopenSlotsOf(
  tx: Db,
  services: Services,
  memberIds: string[],
): Promise<void> {
  const reopened = await tx
    .update(appointments)
    .set({ slotClosed: false })
    .where(and(inArray(appointments.memberId, memberIds), eq(appointments.slotClosed, true)))
    .returning();
  tellAfterCommit(tx, services, reopened);
}

/** The member's cancellation, alone or as half of a move. The caller holds the member's lock. */
export async function giveUp(
  tx: Db,
  services: Services,
  booked: AppointmentRow,
  { moved }: { moved: boolean },
): Promise<void> {
  const late = isLateCancellation(+booked.start, +services.clock.now());
  // One member keeps at most one slot closed, or booking and cancelling could empty an agenda.
  if (late) await reopenSlotsOf(tx, services, [booked.memberId]);
  const cancelled = await updateAppointment(tx, booked, {
    status: 'cancelled',
    cancelledBy: 'member',
    lateCancel: late,
    slotClosed: late,
    moved,
  });
  await mailPsychologistsOfCancellation(tx, services, [cancelled]);
  tellAfterCommit(tx, services, [cancelled]);
}

/** The slot becomes time off, which the psychologist can remove like any other. */
async function withdraw(tx: Db, services: Services, booked: AppointmentRow): Promise<void> {
  const { psychologistId, start } = booked;
  const end = new Date(+start + DURATION);
  await tx.insert(availability).values({ psychologistId, kind: 'time_off', start, end });
  const cancelled = await updateAppointment(tx, booked, {
    status: 'cancelled',
    cancelledBy: 'practitioner',
  });
  await mailMembersOfCancellation(tx, services, [cancelled]);
  tellAfterCommit(tx, services, [cancelled]);
}

export function cancel(services: Services, viewer: Viewer, id: string): Promise<void> {
  const byMember = viewer.role === 'member';
  return services.db.transaction(async (tx) => {
    await lockPeople(tx, byMember ? { memberId: viewer.id } : { psychologistId: viewer.id });
    const booked = await lockBooked(tx, services, viewer, id);
    if (byMember) await giveUp(tx, services, booked, { moved: false });
    else await withdraw(tx, services, booked);
  });
}

export function reopen(services: Services, psychologist: Viewer, id: string): Promise<void> {
  return services.db.transaction(async (tx) => {
    const row = await ownAppointment({ ...services, db: tx }, psychologist, id, { lock: true });
    if (!row.lateCancel) {
      throw new ApiError(409, 'not_closed', 'Only a late cancellation closes a slot.');
    }
    tellAfterCommit(tx, services, [await updateAppointment(tx, row, { slotClosed: false })]);
  });
}

export async function dismissNotice(services: Services, member: Viewer, id: string): Promise<void> {
  const row = await ownAppointment(services, member, id);
  if (row.status === 'cancelled') {
    await updateAppointment(services.db, row, { noticeDismissed: true });
  }
}
