import { ApiError } from '@respite/core/api/error';
import { CLOCK_LEEWAY_MS, type practiceApi } from '@respite/core/practice/api';
import { maxMinutes } from '@respite/core/practice/played-time';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { type Db, only, prepared } from '../infra/database/db';
import { badInput } from '../infra/errors';
import type { Services } from '../infra/services';
import { knownZone } from '../infra/zones';
import { localDateOf } from './local-date';
import { durationOf } from './practised-session';
import { completions, practiceTotals } from './tables';

type Report = z.output<typeof practiceApi.complete.body>;
type Completion = typeof completions.$inferSelect;

const insertWithTotals = prepared((db) => {
  const added = db.$with('added').as(
    db
      .insert(completions)
      .values({
        userId: sql.placeholder('userId'),
        sessionId: sql.placeholder('sessionId'),
        completedAt: sql.placeholder('completedAt'),
        localDate: sql.placeholder('localDate'),
        minutes: sql.placeholder('minutes'),
      })
      .onConflictDoNothing()
      .returning(),
  );
  const totalled = db.$with('totalled').as(
    db
      .insert(practiceTotals)
      .select(
        sql`select user_id, datemultirange(daterange(local_date, local_date + 1)), minutes from added`,
      )
      .onConflictDoUpdate({
        target: practiceTotals.userId,
        set: {
          runs: sql`${practiceTotals.runs} + excluded.runs`,
          minutes: sql`${practiceTotals.minutes} + excluded.minutes`,
        },
      }),
  );
  return db.with(added, totalled).select().from(added).prepare('insert_completion');
});

/** The first report stands, except that playing on may raise its minutes. */
function repeat(db: Db, userId: string, report: Report): Promise<Completion> {
  return db.transaction(async (tx) => {
    const same = and(
      eq(completions.userId, userId),
      eq(completions.sessionId, report.sessionId),
      eq(completions.completedAt, report.completedAt),
    );
    const first = only(await tx.select().from(completions).where(same).for('update'));
    const { minutes, playedOn } = report;
    if (!playedOn || minutes <= first.minutes) return first;
    await tx.update(completions).set({ minutes }).where(same);
    await tx
      .update(practiceTotals)
      .set({ minutes: sql`${practiceTotals.minutes} + ${minutes - first.minutes}` })
      .where(eq(practiceTotals.userId, userId));
    return { ...first, minutes };
  });
}

export async function recordCompletion(
  { db, clock }: Services,
  userId: string,
  report: Report,
): Promise<{ completion: Completion; isNew: boolean }> {
  const localDate = localDateOf(report.completedAt, knownZone(report.timezone));
  const most = maxMinutes(await durationOf(db, report.sessionId));
  if (report.minutes > most) {
    throw badInput('minutes', `minutes: This session cannot count for more than ${most}.`);
  }
  if (+report.completedAt - +clock.now() > CLOCK_LEEWAY_MS) {
    const message = 'This completion is dated in the future. Send it again when it is due.';
    throw new ApiError(422, 'not_yet_due', message, 'completedAt');
  }
  const [added] = await insertWithTotals(db).execute({ ...report, userId, localDate });
  return { completion: added ?? (await repeat(db, userId, report)), isNew: added !== undefined };
}
