import { addDays } from 'date-fns';
import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import { CODE_LENGTH } from '@respite/core/accounts/invitation-code';
import { batchesOf, type Db, isAnyOf } from '../infra/database/db';
import type { Services } from '../infra/services';
import { inPlace, type Place, restoreAccounts } from './closing';
import { invitationMail, restoredMail } from './mails';
import { lockCompany } from './seats';
import { randomCode } from './secrets';
import { invitations, users } from './tables';

const VALID_DAYS = 14;

export interface Invitee {
  /** In lower case, each address once. */
  email: string;
  teamId?: string | null;
}

const emailsOf = (people: Invitee[]): string[] => people.map(({ email }) => email);

/** Puts these people in their teams, whether they hold an invitation or an account. */
export async function assignTeams(tx: Db, place: Place, people: Invitee[]): Promise<void> {
  if (people.length === 0) return;
  const emails = emailsOf(people);
  const teamIds = people.map(({ teamId }) => teamId ?? null);
  const listed = sql`unnest(${sql.param(emails)}::text[], ${sql.param(teamIds)}::uuid[]) as listed (email, team_id)`;
  for (const table of [invitations, users]) {
    await tx
      .update(table)
      .set({ teamId: sql`listed.team_id` })
      .from(listed)
      .where(and(inPlace(table, place, emails), sql`${table.email} = listed.email`));
  }
}

/** Each person's code: a pending one, extended, or a new one in place of any that expired. */
async function codesFor(
  tx: Db,
  now: Date,
  place: Place,
  people: Invitee[],
): Promise<Map<string, string>> {
  const expiresAt = addDays(now, VALID_DAYS);
  const pending = and(
    inPlace(invitations, place, emailsOf(people)),
    eq(invitations.status, 'pending'),
  );
  await tx.delete(invitations).where(and(pending, lte(invitations.expiresAt, now)));
  const issued = { email: invitations.email, code: invitations.code };
  const extended = await tx.update(invitations).set({ expiresAt }).where(pending).returning(issued);
  const codes = new Map(extended.map(({ email, code }) => [email, code]));
  // Goes round again only for a random code that already exists.
  while (codes.size < people.length) {
    const rows = people
      .filter(({ email }) => !codes.has(email))
      .map(({ email, teamId }) => ({
        ...place,
        email,
        teamId,
        expiresAt,
        code: randomCode(CODE_LENGTH),
        status: 'pending' as const,
      }));
    const added = await tx.insert(invitations).values(rows).onConflictDoNothing().returning(issued);
    for (const { email, code } of added) codes.set(email, code);
  }
  return codes;
}

/** Those of `people` with no account here, each with whether they have one somewhere else. */
async function newTo(
  tx: Db,
  { role, companyId }: Place,
  people: Invitee[],
): Promise<(Invitee & { taken: boolean })[]> {
  const live = await tx
    .select({ email: users.email, role: users.role, companyId: users.companyId })
    .from(users)
    .where(and(isAnyOf(users.email, emailsOf(people)), isNull(users.deletedAt)));
  const isHere = new Map(
    live.map((user) => [user.email, user.role === role && user.companyId === companyId]),
  );
  return people
    .filter(({ email }) => !isHere.get(email))
    .map((person) => ({ ...person, taken: isHere.has(person.email) }));
}

/**
 * Invites people, or invites them again. Someone who has joined this place gets no mail, and someone
 * removed from it in the last 14 days gets their account back if a seat is free. An account anywhere
 * else changes only the mail's words, so that whoever invites cannot learn of it.
 *
 * Returns each mailed address's row in `mails`. Unless these are first invitations, that shows who
 * has joined: it must not reach an employer, and the mail must not be `listed` for the operator.
 */
export async function invite(
  tx: Db,
  services: Services,
  place: Place,
  people: Invitee[],
  { listed } = { listed: true },
): Promise<Map<string, string>> {
  const mailIds = new Map<string, string>();
  if (people.length === 0) return mailIds;
  const { publicUrl, clock, mail } = services;
  const company = place.companyId ? await lockCompany(tx, place.companyId) : undefined;
  const outside = await newTo(tx, place, people);
  // Anyone else may have been removed because their password leaked.
  const restorable = emailsOf(outside.filter(({ taken }) => !taken && place.role === 'member'));
  const restored = new Set(await restoreAccounts(tx, services, place, restorable, company));

  const offer = { role: place.role, company: company?.name, days: VALID_DAYS };
  for (const batch of batchesOf(outside)) {
    const invited = batch.filter(({ email }) => !restored.has(email));
    const codes = await codesFor(tx, clock.now(), place, invited);
    const mails = batch.map(({ email: to, taken }) => {
      const code = codes.get(to);
      return code
        ? invitationMail(publicUrl, { ...offer, to, code, taken })
        : restoredMail(publicUrl, to);
    });
    const ids = await mail.send(tx, mails, { listed });
    batch.forEach(({ email }, index) => mailIds.set(email, ids[index] ?? ''));
  }
  return mailIds;
}
