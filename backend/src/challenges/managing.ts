import type { CompanyChallenge, NewChallenge } from '@respite/core/challenges/api';
import { ApiError } from '@respite/core/api/error';
import { and, eq } from 'drizzle-orm';
import { recordAction } from '../audit/log';
import { companyOf } from '../companies/access';
import type { Account } from '../infra/account';
import { only } from '../infra/database/db';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { dateIn, timingFor } from './calendar';
import { publishTotals } from './company-total';
import { LATEST_FIRST } from './records';
import { challenges } from './tables';

/** Years of weekly challenges. It lets the lists go without pages. */
const MAX_CHALLENGES = 200;

export async function createChallenge(
  services: Services,
  admin: Account,
  draft: NewChallenge,
): Promise<Omit<CompanyChallenge, 'total'>> {
  const now = services.clock.now();
  const companyId = companyOf(admin);
  return services.db.transaction(async (tx) => {
    if ((await tx.$count(challenges, eq(challenges.companyId, companyId))) >= MAX_CHALLENGES) {
      const message = `A company can keep ${MAX_CHALLENGES} challenges. Delete an old one first.`;
      throw new ApiError(409, 'too_many_challenges', message);
    }
    const challenge = only(
      await tx
        .insert(challenges)
        .values({ ...draft, companyId, publishedOn: dateIn('UTC', now) })
        .returning(),
    );
    await recordAction(tx, services, admin, `Created the challenge “${draft.title}”`);
    return { ...challenge, ...timingFor(admin.timezone, now)(challenge) };
  });
}

export async function deleteChallenge(
  services: Services,
  admin: Account,
  id: string,
): Promise<void> {
  await services.db.transaction(async (tx) => {
    const [deleted] = await tx
      .delete(challenges)
      .where(and(eq(challenges.id, id), eq(challenges.companyId, companyOf(admin))))
      .returning();
    if (!deleted) throw notFound('That challenge');
    await recordAction(tx, services, admin, `Deleted the challenge “${deleted.title}”`);
  });
}

export async function listTotals(
  { db, clock }: Services,
  admin: Account,
): Promise<CompanyChallenge[]> {
  const now = clock.now();
  const ofCompany = eq(challenges.companyId, companyOf(admin));
  await publishTotals(db, ofCompany, now);
  const timingOf = timingFor(admin.timezone, now);
  const rows = await db
    .select()
    .from(challenges)
    .where(ofCompany)
    .orderBy(...LATEST_FIRST);
  return rows.map((row) => ({ ...row, ...timingOf(row), total: row.publishedTotal }));
}
