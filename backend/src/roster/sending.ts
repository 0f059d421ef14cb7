import { and, eq, exists, gt, inArray } from 'drizzle-orm';
import { subDays } from 'date-fns';
import { ApiError } from '@respite/core/api/error';
import { invite, type Invitee } from '../accounts/invite';
import { lockCompany } from '../accounts/seats';
import { invitations } from '../accounts/tables';
import { recordAction } from '../audit/log';
import { auditEntries } from '../audit/tables';
import { companyOf } from '../companies/access';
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
  /** A reminder passes over anyone who holds no invitation, as after deleting their account. */
  isReminder: boolean;
}

const queues = new WeakMap<Services, Promise<Queue<Resend>>>();

/** Returns each address's mail. An HR export lists the admins too, whose invitations must stand. */
export async function inviteMembers(
  tx: Db,
  services: Services,
  companyId: string,
  people: Invitee[],
  options: { listed: boolean },
): Promise<Map<string, string>> {
  const admins = await tx
    .select()
    .from(companyAdmins)
    .where(eq(companyAdmins.companyId, companyId));
  const members = people.filter(({ email }) => !admins.some((admin) => admin.email === email));
  return invite(tx, services, { role: 'member', companyId }, members, options);
}

function inviteAgain(services: Services, { companyId, ids, isReminder }: Resend): Promise<void> {
  return services.db.transaction(async (tx) => {
    await lockCompany(tx, companyId);
    const unused = and(
      eq(invitations.companyId, companyId),
      eq(invitations.email, roster.email),
      eq(invitations.status, 'pending'),
    );
    const waiting = isReminder ? exists(tx.select().from(invitations).where(unused)) : undefined;
    const people = await tx
      .select()
      .from(roster)
      .where(and(listedIn(companyId), inArray(roster.id, ids), waiting));
    await inviteMembers(tx, services, companyId, people, { listed: false });
  });
}

/** Resends are jobs, so that not even the time an answer takes shows who has joined. */
export function resendQueue(services: Services): Promise<Queue<Resend>> {
  const queue =
    queues.get(services) ??
    services.jobs.queue<Resend>('roster-resend', (job) => inviteAgain(services, job));
  queues.set(services, queue);
  return queue;
}

export async function resend(services: Services, account: Account, id: string): Promise<void> {
  const companyId = companyOf(account);
  const queue = await resendQueue(services);
  await services.db.transaction(async (tx) => {
    const [person] = await tx
      .select()
      .from(roster)
      .where(and(listedIn(companyId), eq(roster.id, id)));
    if (!person) throw notFound('That person');
    await queue.add(tx, [{ companyId, ids: [id], isReminder: false }]);
    await recordAction(tx, services, account, 'Resent an invitation', { personId: id });
  });
}

export async function remind(services: Services, account: Account): Promise<void> {
  const companyId = companyOf(account);
  const queue = await resendQueue(services);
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
    const people = await tx.select({ id: roster.id }).from(roster).where(listedIn(companyId));
    const batches = batchesOf(
      people.map(({ id }) => id),
      PEOPLE_PER_JOB,
    );
    await queue.add(
      tx,
      batches.map((ids) => ({ companyId, ids, isReminder: true })),
    );
    await recordAction(tx, services, account, REMINDED);
  });
}
