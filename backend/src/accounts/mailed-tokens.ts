import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '@respite/core/api/error';
import type { Db } from '../infra/database/db';
import type { Limit } from '../infra/limits';
import { digestOf, randomToken } from './secrets';
import { mailedTokens } from './tables';

type MailedToken = typeof mailedTokens.$inferSelect;

/** Keeps anyone from flooding a mailbox through us. */
export const MAILED_LINKS: Limit = { name: 'mailed-links', points: 5, seconds: 15 * 60 };

export async function createMailedToken(tx: Db, link: Omit<MailedToken, 'hash'>): Promise<string> {
  const token = randomToken();
  await tx.insert(mailedTokens).values({ ...link, hash: digestOf(token) });
  return token;
}

export async function voidMailedTokens(
  tx: Db,
  userId: string,
  purpose?: MailedToken['purpose'],
): Promise<void> {
  await tx
    .delete(mailedTokens)
    .where(and(eq(mailedTokens.userId, userId), purpose && eq(mailedTokens.purpose, purpose)));
}

/** Uses a token up, and with it every other link that its account has outstanding. */
export async function spendMailedToken(
  tx: Db,
  token: string,
  purpose: MailedToken['purpose'],
  now: Date,
): Promise<MailedToken> {
  const [link] = await tx
    .delete(mailedTokens)
    .where(
      and(
        eq(mailedTokens.hash, digestOf(token)),
        eq(mailedTokens.purpose, purpose),
        gt(mailedTokens.expiresAt, now),
      ),
    )
    .returning();
  if (!link) {
    throw new ApiError(
      400,
      'link_invalid',
      'This link has expired or was already used. Ask for a new one.',
    );
  }
  await voidMailedTokens(tx, link.userId);
  return link;
}
