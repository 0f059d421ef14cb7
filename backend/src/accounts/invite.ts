import { addDays } from 'date-fns';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { CODE_LENGTH } from '@respite/core/accounts/invitation-code';
import { batchesOf, type Db, isAnyOf } from '../infra/database/db';
import type { Services } from '../infra/services';
import { inPlace, type Place, restoreAccounts } from './closing';
import { invitationMail, restoredMail } from './mails';
import { type CompanyRow, lockCompany, seatsUsed } from './seats';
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

/** Each person's code: a pending one, extended, or else a new one. */
async function codesFor(
  tx: Db,
  now: Date,
  place: Place,
  people: Invitee[],
): Promise<Map<string, string>> {
  const expiresAt = addDays(now, VALID_DAYS);
  const stillGood = and(eq(invitations.status, 'pending'), gt(invitations.expiresAt, now));
  const issued = { email: invitations.email, code: invitations.code };
  const extended = await tx
    .update(invitations)
    .set({ expiresAt })
    .where(and(inPlace(invitations, place, emailsOf(people)), stillGood))
    .returning(issued);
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

async function withoutAccount(tx: Db, people: Invitee[]): Promise<Invitee[]> {
  const live = await tx
    .select({ email: users.email })
    .from(users)
    .where(and(isAnyOf(users.email, emailsOf(people)), isNull(users.deletedAt)));
  const taken = new Set(emailsOf(live));
  return people.filter(({ email }) => !taken.has(email));
}

async function freeSeats(tx: Db, role: Place['role'], company?: CompanyRow): Promise<number> {
  if (!company || role !== 'member') return Number.MAX_SAFE_INTEGER;
  return Math.max(0, company.seatLimit - (await seatsUsed(tx, company.id)));
}

/**
 * Invites people, or invites them again. Someone with a live account gets no mail. Someone removed
 * in the last 14 days gets their account back if a seat is free. Returns each mailed address's row
 * in `mails`, which therefore shows who has an account and must not reach an employer as it is.
 */
export async function invite(
  tx: Db,
  services: Services,
  place: Place,
  people: Invitee[],
): Promise<Map<string, string>> {
  const { publicUrl, clock, mail } = services;
  const company = place.companyId ? await lockCompany(tx, place.companyId) : undefined;
  const outside = await withoutAccount(tx, people);
  const seats = await freeSeats(tx, place.role, company);
  const restored = new Set(
    emailsOf(await restoreAccounts(tx, services, place, emailsOf(outside), seats)),
  );
  await assignTeams(
    tx,
    place,
    outside.filter(({ email }) => restored.has(email)),
  );

  const mailIds = new Map<string, string>();
  for (const batch of batchesOf(outside)) {
    const codes = await codesFor(
      tx,
      clock.now(),
      place,
      batch.filter(({ email }) => !restored.has(email)),
    );
    const mails = batch.map(({ email: to }) => {
      const code = codes.get(to);
      return code
        ? invitationMail(publicUrl, {
            to,
            code,
            role: place.role,
            company: company?.name,
            days: VALID_DAYS,
          })
        : restoredMail(publicUrl, to);
    });
    const ids = await mail.send(tx, mails, { listed: true });
    batch.forEach(({ email }, index) => mailIds.set(email, ids[index] ?? ''));
  }
  return mailIds;
}
