import { eq, sql } from 'drizzle-orm';
import type { User } from '@respite/core/accounts/user';
import { type Db, only, prepared } from '../infra/database/db';
import { knownZone } from '../infra/zones';
import { companies, type UserRow, users } from './tables';

export async function userRowOf(db: Db, userId: string): Promise<UserRow> {
  return only(await db.select().from(users).where(eq(users.id, userId)));
}

const findProfile = prepared((db) =>
  db
    .select({ user: users, companyName: companies.name })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('profile_of_user'),
);

export async function profileOf(db: Db, userId: string): Promise<User> {
  const { user, companyName } = only(await findProfile(db).execute({ userId }));
  // Having a code shows that Support was used, which is part of what a seal hides.
  return {
    ...user,
    companyName,
    hasRecoveryCode: user.careSealed || user.recoveryCodeHash !== null,
    recoveryCodeNumber: user.careSealed ? 0 : user.recoveryCodeNumber,
  };
}

export async function changeUser(db: Db, userId: string, changes: Partial<UserRow>): Promise<User> {
  if (changes.timezone) knownZone(changes.timezone);
  if (Object.keys(changes).length > 0)
    await db.update(users).set(changes).where(eq(users.id, userId));
  return profileOf(db, userId);
}
