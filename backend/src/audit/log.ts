import { subYears } from 'date-fns';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { auditApi } from '@respite/core/audit/audit-api';
import { companies, users } from '../accounts/tables';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { pageOf } from '../infra/database/page';
import type { Services } from '../infra/services';
import { roster } from '../roster/tables';
import { auditEntries } from './tables';

const PAGE_SIZE = 100;
const KEPT_YEARS = 2;

/**
 * Records a change in the transaction that makes it. A company's admins read `action`, so it must
 * not depend on who has an account. It names no employee: `personId` does that.
 */
export async function recordAction(
  tx: Db,
  { clock }: Services,
  account: Account,
  action: string,
  about: { companyId?: string; personId?: string } = {},
): Promise<void> {
  const actor = sql`(select ${users.email} from ${users} where ${users.id} = ${account.id})`;
  await tx
    .insert(auditEntries)
    .values({ at: clock.now(), actor, companyId: account.companyId, action, ...about });
}

export async function listActions(
  { db }: Services,
  { companyId }: Account,
  cursor: string | undefined,
): Promise<z.output<typeof auditApi.list.reply>> {
  const { id, at, actor, action } = auditEntries;
  const rows = await db
    .select({ id, at, actor, action, companyName: companies.name, person: roster.email })
    .from(auditEntries)
    .leftJoin(companies, eq(companies.id, auditEntries.companyId))
    .leftJoin(roster, companyId ? eq(roster.id, auditEntries.personId) : sql`false`)
    .where(
      and(
        companyId ? eq(auditEntries.companyId, companyId) : undefined,
        cursor ? lt(id, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(id))
    .limit(PAGE_SIZE + 1);
  const entries = rows.map((row) => ({ ...row, id: String(row.id) }));
  return pageOf(entries, PAGE_SIZE, (last) => last.id);
}

export async function forgetOldActions({ db, clock }: Services): Promise<void> {
  await db.delete(auditEntries).where(lt(auditEntries.at, subYears(clock.now(), KEPT_YEARS)));
}
