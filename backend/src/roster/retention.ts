import { subDays } from 'date-fns';
import { and, eq, isNotNull, lt, notExists, or } from 'drizzle-orm';
import { RESTORE_DAYS } from '@respite/core/roster/limits';
import type { Services } from '../infra/services';
import { mails } from '../infra/tables';
import { roster } from './tables';

const UNSENT_MAIL_DAYS = 14;

/** A day later than the account's purge, so that the row outlasts every chance to restore it. */
export async function forgetRemoved({ db, clock }: Services): Promise<void> {
  await db.delete(roster).where(lt(roster.removedAt, subDays(clock.now(), RESTORE_DAYS + 1)));
}

/** Of mail that never went out, all that stays is that a listed person's first invitation failed. */
export async function forgetUnsentMail({ db, clock }: Services): Promise<void> {
  const old = lt(mails.createdAt, subDays(clock.now(), UNSENT_MAIL_DAYS));
  const listedPerson = db.select().from(roster).where(eq(roster.firstMailId, mails.id));
  await db.delete(mails).where(and(old, notExists(listedPerson)));
  await db
    .update(mails)
    .set({ status: 'failed', recipient: null, content: null, error: null })
    .where(and(old, or(isNotNull(mails.recipient), isNotNull(mails.content))));
}
