import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { invite } from './invite';
import { users } from './tables';

const LOCK = 7_377_484;

/** Every account starts from an invitation. The very first one comes from a setting. */
export async function inviteFirstOperator(services: Services): Promise<void> {
  const { db, log, settings } = services;
  const isOperator = and(
    eq(users.role, 'operator'),
    isNull(users.companyId),
    isNull(users.deletedAt),
  );
  if ((await db.$count(users, isOperator)) > 0) return;
  const email = settings.OPERATOR_EMAIL;
  if (!email)
    return log.warn('There is no operator. Set OPERATOR_EMAIL and restart to invite one.');
  await db.transaction(async (tx) => {
    // Instances that start together then mail the same code.
    await tx.execute(sql`select pg_advisory_xact_lock(${LOCK})`);
    await invite(tx, services, { role: 'operator', companyId: null }, [{ email }]);
  });
}
