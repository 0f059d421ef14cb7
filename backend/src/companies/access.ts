import type { Account } from '../infra/account';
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
