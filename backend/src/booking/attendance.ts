import { ApiError } from '@respite/core/api/error';
import { joinState, outcomeAt } from '@respite/core/booking/status';
import { ABSENT_AFTER } from '@respite/core/booking/timing';
import { and, lte, sql } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { tellItsPeople } from './live';
import { ownAppointment, updateAppointment, type Viewer } from './records';
import { appointments, type AppointmentRow } from './tables';

/** Lets one of its two people into an appointment, which counts as their having joined. */
export function grantJoin(services: Services, viewer: Viewer, id: string): Promise<AppointmentRow> {
  return services.db.transaction(async (tx) => {
    const row = await ownAppointment({ ...services, db: tx }, viewer, id, { lock: true });
    const state = joinState(row, +services.clock.now());
    if (state === 'early') {
      throw new ApiError(403, 'join_early', 'You can join from 10 minutes before the start.');
    }
    if (state === 'over') throw new ApiError(403, 'join_over', 'This appointment is over.');

    const memberJoined = row.memberJoined || viewer.role === 'member';
    const psychologistJoined = row.psychologistJoined || viewer.role === 'psychologist';
    const status = memberJoined && psychologistJoined ? 'in_progress' : 'booked';
    tellItsPeople(tx, services, [row]);
    return updateAppointment(tx, row, { memberJoined, psychologistJoined, status });
  });
}

/** Stores the outcomes that readers already see by the clock, and tells open screens. */
export function recordOutcomes(services: Services): Promise<void> {
  const now = +services.clock.now();
  return services.db.transaction(async (tx) => {
    const started = await tx
      .select()
      .from(appointments)
      .where(
        and(
          sql`${appointments.status} in ('booked', 'in_progress')`,
          lte(appointments.start, new Date(now - ABSENT_AFTER)),
        ),
      )
      .for('no key update', { skipLocked: true });
    for (const row of started) {
      const outcome = outcomeAt(row, now);
      if (!outcome) continue;
      await updateAppointment(tx, row, outcome);
      tellItsPeople(tx, services, [row]);
    }
  });
}
