import { settledAt } from '@respite/core/booking/status';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Services } from '../infra/services';
import { portraitColumns } from './profile';
import { practiceOfUser } from './schedule';
import { appointments, practices } from './tables';

export async function exportAppointments(
  { db, clock }: Services,
  memberId: string,
): Promise<Record<string, unknown>> {
  const rows = await db
    .select({ row: appointments, psychologist: portraitColumns.displayName })
    .from(appointments)
    .leftJoin(users, eq(users.id, appointments.psychologistId))
    .leftJoin(practices, practiceOfUser)
    .where(eq(appointments.memberId, memberId))
    .orderBy(appointments.start);
  return {
    appointments: rows.map(({ row, psychologist }) => {
      const { id, start, durationMin, memberJoined, lateCancel, createdAt } = row;
      const { status, cancelledBy } = settledAt(row, +clock.now());
      const outcome = { status, cancelledBy, lateCancel, joined: memberJoined };
      return { id, psychologist, start, durationMin, ...outcome, bookedAt: createdAt };
    }),
  };
}
