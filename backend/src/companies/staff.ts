import { and, desc, eq, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { ApiError } from '@respite/core/api/error';
import {
  STAFF_ROLES,
  type staffApi,
  type StaffMember,
  type StaffRole,
} from '@respite/core/companies/staff-api';
import { removeAccounts, revokeInvitations } from '../accounts/closing';
import { invite } from '../accounts/invite';
import { invitations, users } from '../accounts/tables';
import { recordAction } from '../audit/log';
import type { Account } from '../infra/account';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { mails } from '../infra/tables';

const FAILED_MAIL_SHOWN = 200;

export async function listStaff({ db, clock }: Services): Promise<StaffMember[]> {
  const accounts = await db
    .select()
    .from(users)
    .where(and(isNull(users.companyId), isNull(users.deletedAt)));
  const invited = await db
    .select()
    .from(invitations)
    .where(and(inArray(invitations.role, STAFF_ROLES), eq(invitations.status, 'pending')));
  const byAddress = new Map<string, StaffMember>();
  for (const { id, email, role, expiresAt } of invited) {
    const status = expiresAt > clock.now() ? 'invited' : 'expired';
    byAddress.set(email, { id, email, role: role as StaffRole, firstName: null, status });
  }
  for (const { id, email, role, firstName } of accounts) {
    byAddress.set(email, { id, email, role: role as StaffRole, firstName, status: 'active' });
  }
  return [...byAddress.values()].sort((a, b) => a.email.localeCompare(b.email));
}

export async function inviteStaff(
  services: Services,
  account: Account,
  { email, role }: z.output<typeof staffApi.invite.body>,
): Promise<void> {
  const listed = (await listStaff(services)).find((person) => person.email === email);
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
  const person = (await listStaff(services)).find((candidate) => candidate.id === id);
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
