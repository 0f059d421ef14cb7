import { and, eq, sql } from 'drizzle-orm';
import type { User } from '@respite/core/accounts/user';
import { ApiError } from '@respite/core/api/error';
import type { Account } from '../infra/account';
import { only } from '../infra/database/db';
import type { Services } from '../infra/services';
import { limitGuesses } from './guessing';
import { changeUser, profileOf, userRowOf } from './profile';
import { digestOf, randomCode } from './secrets';
import { endSignInsOf } from './sign-ins';
import { users } from './tables';

export async function createRecoveryCode(
  { db }: Services,
  memberId: string,
): Promise<{ code: string; number: number }> {
  const groups = Array.from({ length: 4 }, () => randomCode(4));
  const issued = await db
    .update(users)
    .set({
      recoveryCodeHash: digestOf(groups.join('')),
      recoveryCodeNumber: sql`${users.recoveryCodeNumber} + 1`,
    })
    .where(eq(users.id, memberId))
    .returning({ number: users.recoveryCodeNumber });
  return { code: groups.join('-'), ...only(issued) };
}

export async function unsealCare(
  services: Services,
  account: Account,
  code: string,
): Promise<User> {
  const { email, recoveryCodeHash } = await userRowOf(services.db, account.id);
  const matches = await limitGuesses(
    services,
    { secret: 'recovery-code', email },
    async () => recoveryCodeHash === digestOf(code),
  );
  if (!matches) throw new ApiError(400, 'wrong_code', 'That is not your recovery code.', 'code');
  return services.db.transaction(async (tx) => {
    // Only the device that showed the code has proved whose care this is.
    await endSignInsOf(tx, services, [account.id], account.signInId);
    return changeUser(tx, account.id, { careSealed: false });
  });
}

/** Erases only what is sealed, so a repeat after a lost reply cannot erase the fresh start. */
export function restartCare(services: Services, memberId: string): Promise<User> {
  return services.db.transaction(async (tx) => {
    const [wasSealed] = await tx
      .update(users)
      .set({
        careSealed: false,
        recoveryCodeHash: null,
        recoveryCodeNumber: 0,
        freshStarts: sql`${users.freshStarts} + 1`,
      })
      .where(and(eq(users.id, memberId), eq(users.careSealed, true)))
      .returning({ id: users.id });
    if (wasSealed) {
      for (const subject of services.subjects) await subject.eraseCare?.(tx, memberId, services);
    }
    return profileOf(tx, memberId);
  });
}
