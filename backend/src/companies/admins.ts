import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { ApiError } from '@respite/core/api/error';
import type { companyApi } from '@respite/core/companies/company-api';
import { removeAccounts } from '../accounts/closing';
import { invite } from '../accounts/invite';
import { lockCompany } from '../accounts/seats';
import { users } from '../accounts/tables';
import { recordAction } from '../audit/log';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { listedIn } from '../roster/list';
import { roster } from '../roster/tables';
import { visibleId } from './access';
import { companyAdmins } from './tables';

type Admin = z.output<typeof companyApi.admins.reply>['items'][number];

async function adminsOf(
  db: Db,
  companyId: string,
  which?: SQL,
): Promise<(Admin & { userId: string | null })[]> {
  const { id, email, invitedAt } = companyAdmins;
  const rows = await db
    .select({ id, email, invitedAt, userId: users.id })
    .from(companyAdmins)
    .leftJoin(
      users,
      and(
        eq(users.email, email),
        eq(users.companyId, companyId),
        eq(users.role, 'admin'),
        isNull(users.deletedAt),
      ),
    )
    .where(and(eq(companyAdmins.companyId, companyId), which))
    .orderBy(email);
  return rows.map((row) => ({ ...row, joined: row.userId !== null }));
}

export async function listAdmins(
  { db }: Services,
  account: Account,
  id: string,
): Promise<{ items: Admin[] }> {
  return { items: await adminsOf(db, visibleId(account, id)) };
}

export async function nameAdmin(
  tx: Db,
  services: Services,
  account: Account,
  companyId: string,
  email: string,
): Promise<void> {
  await tx
    .insert(companyAdmins)
    .values({ companyId, email, invitedAt: services.clock.now() })
    .onConflictDoNothing();
  await invite(tx, services, { role: 'admin', companyId }, [{ email }]);
  await recordAction(tx, services, account, `Invited ${email} as an admin`, { companyId });
}

export async function inviteAdmin(
  services: Services,
  account: Account,
  companyId: string,
  email: string,
): Promise<void> {
  await services.db.transaction(async (tx) => {
    await lockCompany(tx, visibleId(account, companyId));
    const [named] = await adminsOf(tx, companyId, eq(companyAdmins.email, email));
    // Refused for being listed, never for having an account, which an admin must not learn.
    if (!named && (await tx.$count(roster, and(listedIn(companyId), eq(roster.email, email))))) {
      const message =
        'This address is on the roster. Use another, or remove it from the roster first.';
      throw new ApiError(409, 'on_roster', message, 'email');
    }
    await nameAdmin(tx, services, account, companyId, email);
  });
}

export async function removeAdmin(
  services: Services,
  account: Account,
  { id, adminId }: { id: string; adminId: string },
): Promise<void> {
  await services.db.transaction(async (tx) => {
    await lockCompany(tx, visibleId(account, id));
    const [admin] = await adminsOf(tx, id, eq(companyAdmins.id, adminId));
    if (!admin) throw notFound('That admin');
    if (admin.userId === account.id)
      throw new ApiError(409, 'own_account', 'Another admin has to remove you.');
    await tx.delete(companyAdmins).where(eq(companyAdmins.id, adminId));
    await removeAccounts(tx, services, { companyId: id, role: 'admin' }, [admin.email]);
    await recordAction(tx, services, account, `Removed the admin ${admin.email}`, {
      companyId: id,
    });
  });
}
