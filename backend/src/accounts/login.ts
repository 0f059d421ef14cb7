import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { SignedIn } from '@respite/core/accounts/auth-api';
import { ApiError } from '@respite/core/api/error';
import type { Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { limitGuesses } from './guessing';
import { profileOf } from './profile';
import { accountRemoved, companyUnavailable } from './refusals';
import { passwordMatches } from './secrets';
import { beginSignIn } from './sign-ins';
import { companies, type UserRow, users } from './tables';

const wrongCredentials = (): ApiError =>
  new ApiError(401, 'wrong_credentials', 'That e-mail address and password do not match.');

export async function liveUser(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deletedAt)));
  return user;
}

/** The live account, or else the latest removed one, in one query whether or not there is any. */
async function claimedUser(db: Db, email: string): Promise<UserRow | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(
      and(eq(users.email, email), or(isNull(users.deletedAt), isNotNull(users.restorableUntil))),
    )
    .orderBy(sql`${users.deletedAt} desc nulls first`)
    .limit(1);
  return user;
}

export async function login(
  services: Services,
  { email, password }: { email: string; password: string },
  address: string,
): Promise<SignedIn> {
  const { db } = services;
  const user = await limitGuesses(services, { secret: 'password', email, address }, async () => {
    const found = await claimedUser(db, email);
    return (await passwordMatches(found?.passwordHash, password)) && found;
  });
  if (!user) throw wrongCredentials();
  if (user.deletedAt) throw accountRemoved();

  return db.transaction(async (tx) => {
    // The lock makes a reset either come first, and refuse this, or come after, and end this sign-in.
    const [current] = await tx
      .select({ companyStatus: companies.status })
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share', { of: users });
    if (!current) throw wrongCredentials();
    if (current.companyStatus === 'suspended') throw companyUnavailable();
    return { ...(await beginSignIn(tx, services, user.id)), user: await profileOf(tx, user.id) };
  });
}
