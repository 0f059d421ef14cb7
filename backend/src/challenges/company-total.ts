import { MIN_GROUP_SIZE } from '@respite/core/challenges/rules';
import { and, eq, gt, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../infra/database/db';
import { dateIn } from './calendar';
import { challenges, participants } from './tables';

/**
 * Fixes the admin's figure for the day. It runs before the first write or read after midnight UTC,
 * so the figure is midnight's even if the server was down then.
 */
export async function publishTotals(db: Db, which: SQL, now: Date): Promise<void> {
  const today = dateIn('UTC', now);
  await db.transaction(async (tx) => {
    // Locked first, so that the sum below sees either all of a purge or none of it.
    const due = await tx
      .select({ id: challenges.id })
      .from(challenges)
      .where(and(which, lt(challenges.publishedOn, today)))
      .orderBy(challenges.id)
      .for('no key update');
    if (due.length === 0) return;

    const publishedTotal = sql`(
      select coalesce(sum(${participants.total}), 0) + ${challenges.purgedTotal}
      from ${participants}
      where ${participants.challengeId} = ${challenges.id} and ${participants.total} > 0
      having count(*) + ${challenges.purgedContributors} >= ${MIN_GROUP_SIZE}
    )`;
    await tx
      .update(challenges)
      .set({ publishedTotal, publishedOn: today })
      .where(
        inArray(
          challenges.id,
          due.map(({ id }) => id),
        ),
      );
  });
}

/** Before a person's entries are deleted, adds them to a sum that names nobody. */
export async function keepInCompanyTotals(tx: Db, userId: string): Promise<void> {
  await tx
    .update(challenges)
    .set({
      purgedTotal: sql`${challenges.purgedTotal} + ${participants.total}`,
      purgedContributors: sql`${challenges.purgedContributors} + 1`,
    })
    .from(participants)
    .where(
      and(
        eq(participants.challengeId, challenges.id),
        eq(participants.userId, userId),
        gt(participants.total, 0),
      ),
    );
}
