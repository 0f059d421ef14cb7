import { eq } from 'drizzle-orm';
import { companies } from '../accounts/tables';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { notFound } from '../infra/errors';

export function companyOf({ companyId }: Account): string {
  if (!companyId) throw notFound('That company');
  return companyId;
}

/** An operator may name any company. To an admin, no other exists. */
export function visibleId(account: Account, id: string): string {
  if (account.role !== 'operator' && account.companyId !== id) throw notFound('That company');
  return id;
}

/** The lock that registration takes too, so nobody joins halfway through a change to the roster. */
export async function lockCompany(tx: Db, id: string): Promise<typeof companies.$inferSelect> {
  const [company] = await tx
    .select()
    .from(companies)
    .where(eq(companies.id, id))
    .for('no key update');
  if (!company) throw notFound('That company');
  return company;
}
