import { addDays } from 'date-fns';
import { and, type Column, desc, eq, gt, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Role } from '@respite/core/accounts/user';
import { RESTORE_DAYS } from '@respite/core/roster/limits';
import { afterCommit, type Db, isAnyOf } from '../infra/database/db';
import { rooms } from '../infra/live';
import type { Services } from '../infra/services';
import { type CompanyRow, freeSeats, lockCompany } from './seats';
import { endSignInsOf } from './sign-ins';
import { invitations, mailedTokens, users } from './tables';

/** A role in a company, or on the staff when `companyId` is null. */
export interface Place {
  role: Role;
  companyId: string | null;
}

/** Rows of `users` or `invitations` for these addresses in this place. */
export function inPlace(
  table: Record<'role' | 'companyId' | 'email', Column>,
  { role, companyId }: Place,
  emails: string[],
): SQL | undefined {
  const inCompany = companyId ? eq(table.companyId, companyId) : isNull(table.companyId);
  return and(eq(table.role, role), inCompany, isAnyOf(table.email, emails));
}

async function close(
  tx: Db,
  services: Services,
  which: SQL | undefined,
  restorableUntil: Date | null,
): Promise<void> {
  const closed = await tx
    .update(users)
    .set({ deletedAt: services.clock.now(), restorableUntil })
    .where(and(which, isNull(users.deletedAt)))
    .returning();
  if (closed.length === 0) return;
  const ids = closed.map(({ id }) => id);
  await tx.delete(mailedTokens).where(isAnyOf(mailedTokens.userId, ids));
  for (const subject of services.subjects) await subject.onAccountClosed?.(tx, closed, services);
  afterCommit(tx, () => services.live.disconnect(ids.map(rooms.user)));
}

export async function revokeInvitations(tx: Db, place: Place, emails: string[]): Promise<void> {
  await tx
    .update(invitations)
    .set({ status: 'revoked' })
    .where(and(inPlace(invitations, place, emails), eq(invitations.status, 'pending')));
}

/**
 * Revokes these people's invitations and closes their accounts, and does not say which was which.
 * Their sign-ins are kept, and refused, so that the app can explain what happened.
 */
export async function removeAccounts(
  tx: Db,
  services: Services,
  place: Place,
  emails: string[],
): Promise<void> {
  if (place.companyId) await lockCompany(tx, place.companyId);
  await revokeInvitations(tx, place, emails);
  await close(
    tx,
    services,
    inPlace(users, place, emails),
    addDays(services.clock.now(), RESTORE_DAYS),
  );
}

/** A person's own deletion, which is final, also for any earlier account of theirs that was removed. */
export async function deleteAccount(tx: Db, services: Services, userId: string): Promise<void> {
  await close(tx, services, eq(users.id, userId), null);
  const address = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await tx.update(users).set({ restorableUntil: null }).where(inArray(users.email, address));
  await endSignInsOf(tx, services, [userId]);
}

/** Brings back recently removed accounts while seats last. None of `emails` may have a live one. */
export async function restoreAccounts(
  tx: Db,
  services: Services,
  place: Place,
  emails: string[],
  company?: CompanyRow,
): Promise<string[]> {
  const removed = await tx
    .selectDistinctOn([users.email], { id: users.id, email: users.email })
    .from(users)
    .where(and(inPlace(users, place, emails), gt(users.restorableUntil, services.clock.now())))
    .orderBy(users.email, desc(users.deletedAt));
  if (removed.length === 0) return [];
  const restored = removed.slice(0, await freeSeats(tx, place.role, company));
  const ids = restored.map(({ id }) => id);
  const addresses = restored.map(({ email }) => email);
  await endSignInsOf(tx, services, ids);
  await tx
    .update(users)
    .set({ deletedAt: null, restorableUntil: null })
    .where(isAnyOf(users.id, ids));
  await revokeInvitations(tx, place, addresses);
  return addresses;
}

/** Closes a suspended company's sockets. Its sign-ins are kept, and refused while it lasts. */
export function endAccess(tx: Db, { live }: Services, companyId: string): void {
  afterCommit(tx, () => live.disconnect([rooms.company(companyId)]));
}
