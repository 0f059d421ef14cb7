import { and, eq, isNull } from 'drizzle-orm';
import type { Role } from '@respite/core/accounts/user';
import type { Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import { companies, users } from './tables';

export type CompanyRow = typeof companies.$inferSelect;

/** Whatever changes who belongs to a company takes this lock first. */
export async function lockCompany(tx: Db, id: string): Promise<CompanyRow> {
  const [company] = await tx
    .select()
    .from(companies)
    .where(eq(companies.id, id))
    .for('no key update');
  if (!company) throw notFound('That company');
  return company;
}

/** Only live members take seats: invitations, admins and staff do not. */
export async function freeSeats(db: Db, role: Role, company?: CompanyRow | null): Promise<number> {
  if (!company || role !== 'member') return Infinity;
  const members = and(
    eq(users.companyId, company.id),
    eq(users.role, role),
    isNull(users.deletedAt),
  );
  return Math.max(0, company.seatLimit - (await db.$count(users, members)));
}
