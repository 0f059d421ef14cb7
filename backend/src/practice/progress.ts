import type { practiceApi } from '@respite/core/practice/api';
import { datesInMonth, streakOf } from '@respite/core/practice/streak';
import { and, desc, eq, max, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import { sessions } from '../catalog/tables';
import type { Account } from '../infra/account';
import { type Db, prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { localDateOf } from './local-date';
import { completions, playbackPositions, practiceTotals } from './tables';

type Reply<Name extends 'progress' | 'history' | 'completionsOn'> = z.output<
  (typeof practiceApi)[Name]['reply']
>;

const findTotals = prepared((db) =>
  db
    .select({ runs: practiceTotals.runs, minutes: practiceTotals.minutes })
    .from(practiceTotals)
    .where(eq(practiceTotals.userId, sql.placeholder('userId')))
    .prepare('practice_totals'),
);

export async function progressOf(
  { db, clock }: Services,
  member: Account,
  month: string | undefined,
): Promise<Reply<'progress'>> {
  const [{ runs, minutes } = { runs: [], minutes: 0 }] = await findTotals(db).execute({
    userId: member.id,
  });
  const today = localDateOf(clock.now(), member.timezone);
  return {
    ...streakOf(runs, today),
    totalMinutes: minutes,
    days: datesInMonth(runs, month ?? today.slice(0, 7)),
    runs,
  };
}

/** Oldest first: all of them, or those of one date. */
export function completionsOf(
  db: Db,
  userId: string,
  date?: string,
): Promise<Reply<'completionsOn'>['items']> {
  const { sessionId, completedAt, localDate, minutes } = completions;
  return db
    .select({ sessionId, title: sessions.title, completedAt, localDate, minutes })
    .from(completions)
    .innerJoin(sessions, eq(sessions.id, sessionId))
    .where(and(eq(completions.userId, userId), date ? eq(localDate, date) : undefined))
    .orderBy(completedAt);
}

/** As milliseconds, which become a Date several times faster than PostgreSQL's text does. */
const asDate = (instant: SQLWrapper): SQL<Date> =>
  sql`date_part('epoch', ${instant}) * 1000`.mapWith((ms: number) => new Date(Math.round(ms)));

const findHistory = prepared((db) => {
  const userId = sql.placeholder('userId');
  const done = db
    .select({ sessionId: completions.sessionId, at: max(completions.completedAt).as('at') })
    .from(completions)
    .where(eq(completions.userId, userId))
    .groupBy(completions.sessionId)
    .as('done');
  const begun = db
    .select()
    .from(playbackPositions)
    .where(eq(playbackPositions.userId, userId))
    .as('begun');
  const lastPlayedAt = sql`greatest(${done.at}, ${begun.updatedAt})`;
  return db
    .select({
      sessionId: sql<string>`coalesce(${done.sessionId}, ${begun.sessionId})`,
      lastCompletedAt: asDate(done.at),
      lastPlayedAt: asDate(lastPlayedAt),
      positionSec: sql<number>`coalesce(${begun.positionSec}, 0)`,
    })
    .from(done)
    .fullJoin(begun, eq(begun.sessionId, done.sessionId))
    .orderBy(desc(lastPlayedAt))
    .prepare('practice_history');
});

/** One row for each session begun or completed, most recently played first. */
export function historyOf(db: Db, userId: string): Promise<Reply<'history'>['items']> {
  return findHistory(db).execute({ userId });
}
