import { createHmac } from 'node:crypto';
import { addDays, addSeconds } from 'date-fns';
import { and, eq, gt, isNull, ne, type SQL } from 'drizzle-orm';
import type { Tokens } from '@respite/core/accounts/auth-api';
import { afterCommit, type Db, isAnyOf, only } from '../infra/database/db';
import { rooms } from '../infra/live';
import type { Services } from '../infra/services';
import { issueAccessToken } from './access-tokens';
import { accountOf } from './gate';
import { signedOut } from './refusals';
import { digestOf, randomToken } from './secrets';
import { refreshTokens, signIns } from './tables';

const REFRESH_DAYS = 60;
const GRACE_SECONDS = 30;

async function issue(
  tx: Db,
  services: Services,
  signInId: string,
  refreshToken: string,
): Promise<Tokens> {
  const expiresAt = addDays(services.clock.now(), REFRESH_DAYS);
  await tx
    .insert(refreshTokens)
    .values({ hash: digestOf(refreshToken), signInId, expiresAt })
    .onConflictDoNothing();
  return { accessToken: await issueAccessToken(services, signInId), refreshToken };
}

export async function beginSignIn(tx: Db, services: Services, userId: string): Promise<Tokens> {
  const { id } = only(await tx.insert(signIns).values({ userId }).returning());
  return issue(tx, services, id, randomToken());
}

async function end(tx: Db, { live }: Services, which: SQL | undefined): Promise<void> {
  const ended = await tx.delete(signIns).where(which).returning();
  afterCommit(tx, () => live.disconnect(ended.map(({ id }) => rooms.signIn(id))));
}

export function endSignIn(tx: Db, services: Services, signInId: string): Promise<void> {
  return end(tx, services, eq(signIns.id, signInId));
}

export function endSignInsOf(
  tx: Db,
  services: Services,
  userIds: string[],
  keep?: string,
): Promise<void> {
  return end(
    tx,
    services,
    and(isAnyOf(signIns.userId, userIds), keep ? ne(signIns.id, keep) : undefined),
  );
}

/**
 * A token's successor is derived from it, so a repeat after a lost reply gets the same one. Once
 * that successor has been in use for a while, the old token can only be a stolen copy.
 */
export async function refreshSignIn(services: Services, token: string): Promise<Tokens> {
  const { db, clock, vault } = services;
  const now = clock.now();
  const successor = createHmac('sha256', vault.keyFor('refresh')).update(token).digest('base64url');
  const isToken = eq(refreshTokens.hash, digestOf(token));

  const tokens = await db.transaction(async (tx) => {
    const [signIn] = await tx
      .select({ id: signIns.id })
      .from(refreshTokens)
      .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
      .where(and(isToken, gt(refreshTokens.expiresAt, now)))
      .for('update', { of: signIns });
    if (!signIn) return undefined;
    const [next] = await tx
      .select()
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, digestOf(successor)));
    if (next?.firstUsedAt && now > addSeconds(next.firstUsedAt, GRACE_SECONDS)) {
      await endSignIn(tx, services, signIn.id);
      return undefined;
    }
    await accountOf(tx, signIn.id);
    await tx
      .update(refreshTokens)
      .set({ firstUsedAt: now })
      .where(and(isToken, isNull(refreshTokens.firstUsedAt)));
    return issue(tx, services, signIn.id, successor);
  });
  if (!tokens) throw signedOut();
  return tokens;
}
