import { addHours } from 'date-fns';
import type { User } from '@respite/core/accounts/user';
import { badInput } from '../infra/errors';
import { tooOften } from '../infra/limits';
import type { Services } from '../infra/services';
import {
  createMailedToken,
  MAILED_LINKS,
  spendMailedToken,
  voidMailedTokens,
} from './mailed-tokens';
import { verifyMail } from './mails';
import { confirmPassword } from './passwords';
import { changeUser } from './profile';

const VERIFY_HOURS = 24;

const domainOf = (email: string): string => `.${email.slice(email.lastIndexOf('@') + 1)}`;
const isUnder = (email: string, other: string): boolean =>
  domainOf(email).endsWith(domainOf(other));

export async function offerPrivateEmail(
  services: Services,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<User> {
  const { db, clock, limits, mail, publicUrl } = services;
  const user = await confirmPassword(services, userId, password);
  // An alias reaches the work mailbox too, and a reset sent to it would seal nothing.
  if (isUnder(email, user.email) || isUnder(user.email, email)) {
    throw badInput('email', 'That is a work address. Use one that your employer does not control.');
  }
  if (!(await limits.take(MAILED_LINKS, userId))) throw tooOften();
  const expiresAt = addHours(clock.now(), VERIFY_HOURS);
  return db.transaction(async (tx) => {
    await voidMailedTokens(tx, userId, 'verify');
    const token = await createMailedToken(tx, {
      userId,
      purpose: 'verify',
      sentTo: email,
      expiresAt,
    });
    await mail.send(tx, [verifyMail(publicUrl, email, token, VERIFY_HOURS)]);
    return changeUser(tx, userId, { pendingPrivateEmail: email });
  });
}

export async function verifyPrivateEmail({ db, clock }: Services, token: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { userId, sentTo } = await spendMailedToken(tx, token, 'verify', clock.now());
    await changeUser(tx, userId, { privateEmail: sentTo, pendingPrivateEmail: null });
  });
}
