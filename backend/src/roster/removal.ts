import { and, inArray } from 'drizzle-orm';
import { needsTypedCount } from '@respite/core/roster/limits';
import { removeAccounts } from '../accounts/closing';
import { lockCompany } from '../accounts/seats';
import { recordAction } from '../audit/log';
import { companyOf } from '../companies/access';
import type { Account } from '../infra/account';
import { batchesOf } from '../infra/database/db';
import { badInput, notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { listedIn } from './list';
import { roster } from './tables';

/** All or nothing. Ids that are no longer listed are passed over, so a repeat is harmless. */
export async function removePeople(
  services: Services,
  account: Account,
  ids: string[],
  confirmCount?: number,
): Promise<number> {
  const companyId = companyOf(account);
  return services.db.transaction(async (tx) => {
    await lockCompany(tx, companyId);
    const listed = await tx.$count(roster, listedIn(companyId));
    if (needsTypedCount(ids.length, listed) && confirmCount !== ids.length) {
      throw badInput(
        'confirmCount',
        `This removes over a tenth of the roster. Confirm the count, ${ids.length}.`,
      );
    }
    const removed: string[] = [];
    for (const batch of batchesOf(ids)) {
      const people = await tx
        .update(roster)
        .set({ removedAt: services.clock.now() })
        .where(and(listedIn(companyId), inArray(roster.id, batch)))
        .returning({ id: roster.id, email: roster.email });
      const emails = people.map(({ email }) => email);
      await removeAccounts(tx, services, { companyId, role: 'member' }, emails);
      removed.push(...people.map(({ id }) => id));
    }
    if (removed.length > 0) {
      const [who, personId] =
        removed.length > 1 ? [`${removed.length} people`] : ['a person', removed[0]];
      await recordAction(tx, services, account, `Removed ${who} from the roster`, { personId });
    }
    return removed.length;
  });
}

export async function removePerson(
  services: Services,
  account: Account,
  id: string,
): Promise<void> {
  if ((await removePeople(services, account, [id], 1)) === 0) throw notFound('That person');
}
