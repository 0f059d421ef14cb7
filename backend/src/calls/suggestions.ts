import { ApiError } from '@respite/core/api/error';
import { callEvents } from '@respite/core/calls/signalling';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { portraitColumns } from '../booking/profile';
import { ownAppointment, type Viewer } from '../booking/records';
import { practiceOfUser } from '../booking/schedule';
import { appointments, practices } from '../booking/tables';
import { sessions } from '../catalog/tables';
import type { Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import { rooms } from '../infra/live';
import type { Services } from '../infra/services';
import { classSuggestions } from './tables';

interface Suggestion {
  appointmentId: string;
  sessionId: string;
  psychologistName: string;
  dismissed: boolean;
}

export async function suggest(
  services: Services,
  psychologist: Viewer,
  appointmentId: string,
  sessionId: string,
): Promise<void> {
  const { db, clock, live } = services;
  const { status, memberId } = await ownAppointment(services, psychologist, appointmentId);
  if (status !== 'in_progress' && status !== 'completed') {
    throw new ApiError(409, 'not_met', 'You can suggest a class once you have both joined.');
  }
  const published = and(eq(sessions.id, sessionId), eq(sessions.published, true));
  if ((await db.$count(sessions, published)) === 0) throw notFound('That class');
  const choice = { sessionId, suggestedAt: clock.now(), dismissed: false };
  await db
    .insert(classSuggestions)
    .values({ appointmentId, ...choice })
    .onConflictDoUpdate({ target: classSuggestions.appointmentId, set: choice });
  const unsealed = and(eq(users.id, memberId), eq(users.careSealed, false));
  if (await db.$count(users, unsealed)) live.emit(rooms.user(memberId), callEvents.suggested, {});
}

export async function suggestedAt(
  services: Services,
  psychologist: Viewer,
  appointmentId: string,
): Promise<string | null> {
  await ownAppointment(services, psychologist, appointmentId);
  const [row] = await services.db
    .select()
    .from(classSuggestions)
    .where(eq(classSuggestions.appointmentId, appointmentId));
  return row?.sessionId ?? null;
}

/** Newest first. */
export function suggestionsFor(db: Db, memberId: string): Promise<Suggestion[]> {
  const { appointmentId, sessionId, dismissed, suggestedAt } = classSuggestions;
  return db
    .select({ appointmentId, sessionId, dismissed, psychologistName: portraitColumns.displayName })
    .from(classSuggestions)
    .innerJoin(appointments, eq(appointments.id, appointmentId))
    .innerJoin(users, eq(users.id, appointments.psychologistId))
    .leftJoin(practices, practiceOfUser)
    .where(eq(appointments.memberId, memberId))
    .orderBy(desc(suggestedAt));
}

export async function dismissSuggestions(db: Db, memberId: string): Promise<void> {
  const theirs = db
    .select({ id: appointments.id })
    .from(appointments)
    .where(eq(appointments.memberId, memberId));
  await db
    .update(classSuggestions)
    .set({ dismissed: true })
    .where(inArray(classSuggestions.appointmentId, theirs));
}
