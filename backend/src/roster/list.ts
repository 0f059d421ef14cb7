import { and, count, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { rosterApi, RosterFilter, RosterSummary } from '@respite/core/roster/roster-api';
import { teams } from '../accounts/tables';
import { only } from '../infra/database/db';
import { pageOf } from '../infra/database/page';
import type { Services } from '../infra/services';
import { mails } from '../infra/tables';
import { roster } from './tables';

// An admin reads what is built here, so none of it may touch users or invitations.

const PAGE_SIZE = 100;

export const listedIn = (companyId: string): SQL | undefined =>
  and(eq(roster.companyId, companyId), isNull(roster.removedAt));

export async function listRoster(
  { db }: Services,
  companyId: string,
  { search, teamId, mail, cursor }: RosterFilter,
): Promise<z.output<typeof rosterApi.list.reply>> {
  const { id, email, invitedAt } = roster;
  const contains = (column: typeof email | typeof teams.name): SQL =>
    sql`strpos(lower(${column}), lower(${search})) > 0`;
  const rows = await db
    .select({ id, email, invitedAt, team: teams.name, mail: mails.status })
    .from(roster)
    .leftJoin(teams, eq(teams.id, roster.teamId))
    .leftJoin(mails, eq(mails.id, roster.firstMailId))
    .where(
      and(
        listedIn(companyId),
        search ? or(contains(email), contains(teams.name)) : undefined,
        teamId ? eq(roster.teamId, teamId) : undefined,
        mail && eq(mails.status, mail),
        cursor ? gt(email, cursor) : undefined,
      ),
    )
    .orderBy(email)
    .limit(PAGE_SIZE + 1);
  const entries = rows.map((row) => ({
    ...row,
    team: row.team ?? undefined,
    mailFailed: row.mail === 'failed',
  }));
  return pageOf(entries, PAGE_SIZE, (last) => last.email);
}

export async function summariseRoster({ db }: Services, companyId: string): Promise<RosterSummary> {
  const withMail = (status: string): SQL<number> =>
    count(sql`case when ${mails.status} = ${status} then 1 end`);
  const totals = await db
    .select({ listed: count(), sending: withMail('queued'), failed: withMail('failed') })
    .from(roster)
    .leftJoin(mails, eq(mails.id, roster.firstMailId))
    .where(listedIn(companyId));
  const byTeam = await db
    .select({ id: teams.id, name: teams.name, listed: count() })
    .from(roster)
    .innerJoin(teams, eq(teams.id, roster.teamId))
    .where(listedIn(companyId))
    .groupBy(teams.id)
    .orderBy(sql`lower(${teams.name})`);
  return { ...only(totals), teams: byTeam };
}
