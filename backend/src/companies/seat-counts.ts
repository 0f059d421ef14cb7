import { tz } from '@date-fns/tz';
import { format, startOfISOWeek } from 'date-fns';
import { and, eq, gte, isNull, lt, notExists, or, type SQL, sql } from 'drizzle-orm';
import { companies, users } from '../accounts/tables';
import type { Services } from '../infra/services';
import { seatCounts } from './tables';

const SEAT_STEP = 5;

/**
 * Fixes the week's figure, as it stood when Monday began in UTC, for the companies that lack it.
 * Left until the first read, it would miss whoever had been purged since.
 */
export async function countSeats({ db, clock }: Services, chosen?: SQL): Promise<void> {
  const weekStart = new Date(+startOfISOWeek(clock.now(), { in: tz('UTC') }));
  const monday = format(weekStart, 'yyyy-MM-dd', { in: tz('UTC') });
  const thisWeeks = and(eq(seatCounts.companyId, companies.id), gte(seatCounts.monday, monday));
  const members = db.$count(
    users,
    and(
      eq(users.companyId, companies.id),
      eq(users.role, 'member'),
      lt(users.createdAt, weekStart),
      or(isNull(users.deletedAt), gte(users.deletedAt, weekStart)),
    ),
  );
  await db
    .insert(seatCounts)
    .select(
      sql`select ${companies.id}, ${monday}::date, ${members} / ${SEAT_STEP}::int * ${SEAT_STEP}::int from ${companies}
        where ${and(chosen, notExists(db.select().from(seatCounts).where(thisWeeks)))} order by 1`,
    )
    .onConflictDoUpdate({
      target: seatCounts.companyId,
      set: { monday, used: sql`excluded.used` },
      setWhere: lt(seatCounts.monday, monday),
    });
}
