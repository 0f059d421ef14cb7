import { and, eq, isNotNull, isNull, lte, notExists, or } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { invitations, mailedTokens, refreshTokens, signIns, users } from './tables';

/** Deletes every account that was deleted by its owner, or removed and not restored in time. */
export async function purgeAccounts(services: Services): Promise<void> {
  const { db, clock, log, subjects } = services;
  const due = and(
    isNotNull(users.deletedAt),
    or(isNull(users.restorableUntil), lte(users.restorableUntil, clock.now())),
  );
  let failures = 0;
  for (const { id } of await db.select({ id: users.id }).from(users).where(due)) {
    await db
      .transaction(async (tx) => {
        const [stillDue] = await tx
          .select()
          .from(users)
          .where(and(eq(users.id, id), due))
          .for('update');
        if (!stillDue) return;
        for (const subject of subjects) await subject.purge?.(tx, id, services);
        await tx.delete(users).where(eq(users.id, id));
      })
      // One account's trouble must not keep the others' data. The next run tries it again.
      .catch((err: unknown) => {
        failures += 1;
        log.error({ err }, 'An account could not be purged');
      });
  }
  if (failures > 0) throw new Error(`Accounts left unpurged: ${failures}`);
}

/** Forgets the tokens and invitations that nobody can use any more. */
export async function purgeExpired({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  await db.delete(mailedTokens).where(lte(mailedTokens.expiresAt, now));
  await db.delete(refreshTokens).where(lte(refreshTokens.expiresAt, now));
  await db
    .delete(signIns)
    .where(
      notExists(db.select().from(refreshTokens).where(eq(refreshTokens.signInId, signIns.id))),
    );
  await db.delete(invitations).where(eq(invitations.status, 'revoked'));
}
