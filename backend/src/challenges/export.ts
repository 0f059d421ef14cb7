import { and, eq } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { challenges, entries, participants } from './tables';

export async function exportChallenges(
  { db }: Services,
  memberId: string,
): Promise<Record<string, unknown>> {
  const { id, title, metric, startDate, endDate } = challenges;
  const { challengeId, teamId, date, value, source, syncedAt } = entries;
  const own = eq(participants.userId, memberId);
  return {
    challenges: await db
      .select({ id, title, metric, startDate, endDate, total: participants.total })
      .from(participants)
      .innerJoin(challenges, eq(id, participants.challengeId))
      .where(own)
      .orderBy(startDate),
    challengeEntries: await db
      .select({ challengeId, teamId, date, value, source, syncedAt })
      .from(participants)
      .innerJoin(
        entries,
        and(eq(challengeId, participants.challengeId), eq(entries.userId, memberId)),
      )
      .where(own)
      .orderBy(date),
  };
}
