import { and, type Column, desc, eq, gt, isNotNull, isNull, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import { ApiError } from '@respite/core/api/error';
import type { staffApi, StaffMember } from '@respite/core/companies/staff-api';
import { removeAccounts, revokeInvitations } from '../accounts/closing';
import { invite } from '../accounts/invite';
import { invitations, users } from '../accounts/tables';
import { recordAction } from '../audit/log';
import type { Account } from '../infra/account';
import { pageOf } from '../infra/database/page';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { mails } from '../infra/tables';

const PAGE_SIZE = 50;
const FAILED_MAIL_SHOWN = 200;

/** Accounts and open invitations, in order of address. An address has one or the other. */
async function findStaff(
  { db, clock }: Services,
  which: (table: Record<'id' | 'email', Column>) => SQL | undefined,
): Promise<StaffMember[]> {
  const { id, email, role, expiresAt } = invitations;
  const status = sql<
    StaffMember['status']
  >`case when ${gt(expiresAt, clock.now())} then 'invited' else 'expired' end`;
  const invited = db
    .select({ id, email, role, firstName: sql<string | null>`null`, status })
    .from(invitations)
    .where(
      and(isNull(invitations.companyId), eq(invitations.status, 'pending'), which(invitations)),
    )
    .orderBy(email)
    .limit(PAGE_SIZE + 1);
  const joined = db
    .select({
      id: users.id,
      email: users.email,
      role: users.role,
      firstName: users.firstName,
      status: sql<'active'>`'active'`,
    })
    .from(users)
    .where(and(isNull(users.companyId), isNull(users.deletedAt), which(users)))
    .orderBy(users.email)
    .limit(PAGE_SIZE + 1);
  return (await unionAll(invited, joined).orderBy(sql`email`)) as StaffMember[];
}

export async function listStaff(
  services: Services,
  cursor = '',
): Promise<z.output<typeof staffApi.list.reply>> {
  const staff = await findStaff(services, ({ email }) => gt(email, cursor));
  return pageOf(staff, PAGE_SIZE, ({ email }) => email);
}

export async function inviteStaff(
  services: Services,
  account: Account,
  { email, role }: z.output<typeof staffApi.invite.body>,
): Promise<void> {
  const [listed] = await findStaff(services, (table) => eq(table.email, email));
  const earlier = listed?.role === role ? undefined : listed;
  if (earlier?.status === 'active') {
    const message = `This person is on the staff as ${earlier.role}. Remove them first.`;
    throw new ApiError(409, 'on_staff', message, 'email');
  }
  await services.db.transaction(async (tx) => {
    // The list shows one role for each address, so a code for another must not stay usable.
    if (earlier) await revokeInvitations(tx, { role: earlier.role, companyId: null }, [email]);
    await invite(tx, services, { role, companyId: null }, [{ email }]);
    await recordAction(tx, services, account, `Invited ${email} as ${role}`);
  });
}

export async function removeStaff(services: Services, account: Account, id: string): Promise<void> {
  if (id === account.id)
    throw new ApiError(409, 'own_account', 'Another operator has to remove you.');
  const [person] = await findStaff(services, (table) => eq(table.id, id));
  if (!person) throw notFound('That person');
  const { email, role } = person;
  await services.db.transaction(async (tx) => {
    await removeAccounts(tx, services, { companyId: null, role }, [email]);
    await recordAction(tx, services, account, `Removed the ${role} ${email}`);
  });
}

export async function listFailedMail({
  db,
}: Services): Promise<z.output<typeof staffApi.failedMail.reply>> {
  const { id, recipient, error, status, createdAt } = mails;
  const rows = await db
    .select({ id, to: sql<string>`${recipient}`, error, status, createdAt })
    .from(mails)
    .where(and(isNotNull(error), isNotNull(recipient)))
    .orderBy(desc(createdAt))
    .limit(FAILED_MAIL_SHOWN);
  const others = await db
    .selectDistinct({ reason: sql<string>`${error}` })
    .from(mails)
    .where(and(isNotNull(error), isNull(recipient)))
    .orderBy(error)
    .limit(FAILED_MAIL_SHOWN);
  return {
    items: rows.map((row) => ({ ...row, retrying: row.status === 'queued' })),
    otherReasons: others.map(({ reason }) => reason),
  };
}
