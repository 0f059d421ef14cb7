import { and, eq, gt, inArray } from 'drizzle-orm';
import { subDays } from 'date-fns';
import { ApiError } from '@respite/core/api/error';
import { invite } from '../accounts/invite';
import { recordAction } from '../audit/log';
import { auditEntries } from '../audit/tables';
import { companyOf, lockCompany } from '../companies/access';
import { companyAdmins } from '../companies/tables';
import type { Account } from '../infra/account';
import { batchesOf, type Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import type { Queue } from '../infra/jobs';
import type { Services } from '../infra/services';
import { listedIn } from './list';
import { roster } from './tables';

const REMINDED = 'Reminded everyone who has not joined';
const PEOPLE_PER_JOB = 500;

interface Resend {
  companyId: string;
  ids: string[];
}

const queues = new WeakMap<Services, Queue<Resend>>();

/** Returns each address's mail. An HR export lists the admins too, whose invitations must stand. */
export async function inviteMembers(
  tx: Db,
  services: Services,
  companyId: string,
  people: { email: string; teamId: string | null }[],
): Promise<Map<string, string>> {
  const admins = await tx
    .select()
    .from(companyAdmins)
    .where(eq(companyAdmins.companyId, companyId));
  const members = people.filter(({ email }) => !admins.some((admin) => admin.email === email));
  return invite(tx, services, { role: 'member', companyId }, members);
}

/** Resends are jobs, so that not even the time an answer takes shows who has joined. */
export async function startResending(services: Services): Promise<void> {
  const queue = await services.jobs.queue<Resend>('roster-resend', ({ companyId, ids }) =>
    services.db.transaction(async (tx) => {
      await lockCompany(tx, companyId);
      const people = await tx
        .select()
        .from(roster)
        .where(and(listedIn(companyId), inArray(roster.id, ids)));
      await inviteMembers(tx, services, companyId, people);
    }),
  );
  queues.set(services, queue);
}

async function queueResends(
  tx: Db,
  services: Services,
  companyId: string,
  people: { id: string }[],
): Promise<void> {
  const jobs = batchesOf(people, PEOPLE_PER_JOB).map((batch) => ({
    companyId,
    ids: batch.map(({ id }) => id),
  }));
  await queues.get(services)?.add(tx, jobs);
}

export async function resend(services: Services, account: Account, id: string): Promise<void> {
  const companyId = companyOf(account);
  await services.db.transaction(async (tx) => {
    const [person] = await tx
      .select()
      .from(roster)
      .where(and(listedIn(companyId), eq(roster.id, id)));
    if (!person) throw notFound('That person');
    await queueResends(tx, services, companyId, [person]);
    await recordAction(tx, services, account, `Resent the invitation of ${person.email}`);
  });
}

export async function remind(services: Services, account: Account): Promise<void> {
  const companyId = companyOf(account);
  await services.db.transaction(async (tx) => {
    await lockCompany(tx, companyId);
    const today = and(
      eq(auditEntries.companyId, companyId),
      eq(auditEntries.action, REMINDED),
      gt(auditEntries.at, subDays(services.clock.now(), 1)),
    );
    if (await tx.$count(auditEntries, today)) {
      throw new ApiError(
        429,
        'too_often',
        'A reminder went out in the last 24 hours. Try again tomorrow.',
      );
    }
    await queueResends(
      tx,
      services,
      companyId,
      await tx.select({ id: roster.id }).from(roster).where(listedIn(companyId)),
    );
    await recordAction(tx, services, account, REMINDED);
  });
}
