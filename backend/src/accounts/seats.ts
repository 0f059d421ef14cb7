import { and, eq, isNull } from 'drizzle-orm';
import { type Db, only } from '../infra/database/db';
import { companies, users } from './tables';

export type CompanyRow = typeof companies.$inferSelect;

/** Whatever changes who belongs to a company takes this lock first. */
export async function lockCompany(tx: Db, companyId: string): Promise<CompanyRow> {
  return only(
    await tx.select().from(companies).where(eq(companies.id, companyId)).for('no key update'),
  );
}

/** Only live members take seats: invitations and admins do not. */
export function seatsUsed(db: Db, companyId: string): Promise<number> {
  return db.$count(
    users,
    and(eq(users.companyId, companyId), eq(users.role, 'member'), isNull(users.deletedAt)),
  );
}
