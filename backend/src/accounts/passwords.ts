import { setTimeout } from 'node:timers/promises';
import { addMinutes } from 'date-fns';
import { ApiError } from '@respite/core/api/error';
import type { Account } from '../infra/account';
import type { Services } from '../infra/services';
import { forgiveGuesses, limitGuesses } from './guessing';
import { liveUser } from './login';
import {
  createMailedToken,
  MAILED_LINKS,
  spendMailedToken,
  voidMailedTokens,
} from './mailed-tokens';
import { resetMail } from './mails';
import { changeUser, userRowOf } from './profile';
import { hashPassword, passwordMatches } from './secrets';
import { endSignInsOf } from './sign-ins';
import type { UserRow } from './tables';

const RESET_MINUTES = 30;
/** Well above the time that queueing the mail takes. */
const RESET_ANSWER_MS = 200;

/** A wrong password here is bad input, not a 401, which would sign the app out. */
export async function confirmPassword(
  services: Services,
  userId: string,
  password: string,
): Promise<UserRow> {
  const user = await userRowOf(services.db, userId);
  const matches = await limitGuesses(services, { secret: 'password', email: user.email }, () =>
    passwordMatches(user.passwordHash, password),
  );
  if (!matches) throw new ApiError(400, 'wrong_password', 'That is not your password.', 'password');
  return user;
}

export async function changePassword(
  services: Services,
  account: Account,
  { password, newPassword }: { password: string; newPassword: string },
): Promise<void> {
  await confirmPassword(services, account.id, password);
  const passwordHash = await hashPassword(newPassword);
  await services.db.transaction(async (tx) => {
    await voidMailedTokens(tx, account.id, 'reset');
    await changeUser(tx, account.id, { passwordHash });
    await endSignInsOf(tx, services, [account.id], account.signInId);
  });
}

/** Whether or not there is any care, or the seal itself would tell the mailbox's holder. */
const seals = (user: UserRow, sentTo: string): boolean =>
  user.role === 'member' && sentTo === user.email;

async function mailResetLink(services: Services, email: string): Promise<void> {
  const { db, clock, limits, mail, publicUrl } = services;
  const user = await liveUser(db, email);
  if (!user || !(await limits.take(MAILED_LINKS, user.id))) return;
  const sentTo = user.privateEmail ?? user.email;
  const expiresAt = addMinutes(clock.now(), RESET_MINUTES);
  await db.transaction(async (tx) => {
    const token = await createMailedToken(tx, {
      userId: user.id,
      purpose: 'reset',
      sentTo,
      expiresAt,
    });
    const link = { to: sentTo, token, minutes: RESET_MINUTES, seals: seals(user, sentTo) };
    await mail.send(tx, [resetMail(publicUrl, link)]);
  });
}

/** Answers alike, and no sooner, whether or not the address has an account. */
export async function requestReset(services: Services, email: string): Promise<void> {
  await Promise.all([setTimeout(RESET_ANSWER_MS), mailResetLink(services, email)]);
}

export async function confirmReset(
  services: Services,
  { token, password }: { token: string; password: string },
): Promise<void> {
  const { email } = await services.db.transaction(async (tx) => {
    const { userId, sentTo } = await spendMailedToken(tx, token, 'reset', services.clock.now());
    const user = await userRowOf(tx, userId);
    const careSealed = user.careSealed || seals(user, sentTo);
    await changeUser(tx, userId, {
      passwordHash: await hashPassword(password),
      careSealed,
      pendingPrivateEmail: null,
    });
    await endSignInsOf(tx, services, [userId]);
    return user;
  });
  await forgiveGuesses(services, { secret: 'password', email });
}
