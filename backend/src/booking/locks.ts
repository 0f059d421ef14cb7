import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { prepared, type Db } from '../infra/database/db';
import { notFound } from '../infra/errors';

const lock = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        or(
          eq(users.id, sql.placeholder('memberId')),
          and(eq(users.id, sql.placeholder('psychologistId')), sql`${users.role} = 'psychologist'`),
        ),
        isNull(users.deletedAt),
      ),
    )
    .orderBy(sql`${users.role} = 'psychologist'`)
    .for('no key update')
    .prepare('booking_lock'),
);

/**
 * Every writer locks in one order: the member, the psychologist, then appointment rows. Racing
 * inserts left to the exclusion constraint alone wait on each other, and deadlock.
 */
export async function lockPeople(
  tx: Db,
  people: { memberId?: string; psychologistId?: string },
): Promise<void> {
  const locked = await lock(tx).execute({ memberId: null, psychologistId: null, ...people });
  if (locked.length < Object.keys(people).length) throw notFound('That person');
}
