import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import type { ApiError } from '@respite/core/api/error';
import type { Account, Gate } from '../infra/account';
import { type Db, only, prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { accessTokenReader } from './access-tokens';
import { accountRemoved, companyUnavailable, signedOut } from './refusals';
import { companies, signIns, users } from './tables';

const findAccounts = prepared((db) =>
  db
    .select({
      id: users.id,
      signInId: signIns.id,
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
    .where(sql`${signIns.id} = any(${sql.placeholder('signInIds')})`)
    .prepare('accounts_of_sign_ins'),
);

async function accountsOf(db: Db, signInIds: readonly string[]): Promise<(Account | ApiError)[]> {
  const rows = await findAccounts(db).execute({ signInIds });
  const bySignIn = new Map(rows.map((row) => [row.signInId, row]));
  return signInIds.map((signInId) => {
    const found = bySignIn.get(signInId);
    if (!found) return signedOut();
    const { deletedAt, companyStatus, ...account } = found;
    if (deletedAt) return accountRemoved();
    return companyStatus === 'suspended' ? companyUnavailable() : account;
  });
}

export async function accountOf(db: Db, signInId: string): Promise<Account> {
  const found = only(await accountsOf(db, [signInId]));
  if (found instanceof Error) throw found;
  return found;
}

/**
 * Asks the database about every request, after it has arrived, so that removal and suspension
 * bite at once. Requests that arrive in the same turn of the event loop share one query.
 */
export function createGate(services: Services): Gate {
  const signInOf = accessTokenReader(services);
  const accounts = new DataLoader<string, Account>((ids) => accountsOf(services.db, ids), {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: 200,
  });
  return {
    admit: async (token) => accounts.load(await signInOf(token)),
    readmit: (signInId) => accounts.load(signInId),
  };
}
