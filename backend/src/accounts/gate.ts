import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Account, Gate } from '../infra/account';
import { isAnyOf, type Db, prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { signInOf } from './access-tokens';
import { accountRemoved, companyUnavailable, signedOut } from './refusals';
import { companies, signIns, users } from './tables';

const findAccount = prepared((db) =>
  db
    .select({
      id: users.id,
      role: users.role,
      firstName: users.firstName,
      companyId: users.companyId,
      teamId: users.teamId,
      timezone: users.timezone,
      careSealed: users.careSealed,
      deletedAt: users.deletedAt,
      companyStatus: companies.status,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(signIns.id, sql.placeholder('signInId')))
    .prepare('account_of_sign_in'),
);

/** Asked on every request and never cached, so that removal and suspension bite at once. */
export async function accountOf(db: Db, signInId: string): Promise<Account> {
  const [found] = await findAccount(db).execute({ signInId });
  if (!found) throw signedOut();
  const { deletedAt, companyStatus, ...account } = found;
  if (deletedAt) throw accountRemoved();
  if (companyStatus === 'suspended') throw companyUnavailable();
  return { ...account, signInId };
}

export function createGate(services: Services): Gate {
  const { db } = services;
  return {
    admit: async (token) => accountOf(db, await signInOf(services, token)),
    readmit: (signInId) => accountOf(db, signInId),
    async standing(signInIds) {
      const rows = await db
        .select({ id: signIns.id })
        .from(signIns)
        .innerJoin(users, and(eq(users.id, signIns.userId), isNull(users.deletedAt)))
        .leftJoin(companies, eq(companies.id, users.companyId))
        .where(
          and(
            isAnyOf(signIns.id, signInIds),
            sql`${companies.status} is distinct from 'suspended'`,
          ),
        );
      return new Set(rows.map(({ id }) => id));
    },
  };
}
