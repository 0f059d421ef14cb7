import type { TeamTally } from '@respite/core/challenges/rules';
import { and, count, eq, exists, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import { teams, users } from '../accounts/tables';
import { prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { roster } from '../roster/tables';
import { participants, type Challenge } from './tables';

const LARGE_COMPANY = 1000;
const SHARED_MS = 30_000;

const talliesOf = (name: string, whichTeams: SQL) =>
  prepared((db) =>
    db
      .select({
        teamId: teams.id,
        name: teams.name,
        members: count(users.id),
        contributors: count(sql`nullif(${participants.total}, 0)`),
        total: sql`coalesce(sum(${participants.total}), 0)`.mapWith(Number),
      })
      .from(teams)
      .leftJoin(users, and(eq(users.teamId, teams.id), isNull(users.deletedAt)))
      .leftJoin(
        participants,
        and(eq(participants.userId, users.id), eq(participants.challengeId, sql.placeholder('id'))),
      )
      .where(whichTeams)
      .groupBy(teams.id)
      // A team that a later import renamed or did away with is not merely empty.
      .having(
        or(
          gt(count(users.id), 0),
          exists(db.select().from(roster).where(eq(roster.teamId, teams.id))),
        ),
      )
      .prepare(name),
  );

const allTeams = talliesOf('challenge_teams', eq(teams.companyId, sql.placeholder('companyId')));
const oneTeam = talliesOf('challenge_team', eq(teams.id, sql.placeholder('teamId')));

/** By challenge. */
const shared = new Map<string, { until: number; tallies: TeamTally[] }>();

/**
 * Adding up every team reads a row for each member, so a large company's members share one count
 * for a short while. The viewer's own team is always read afresh.
 */
export async function teamTallies(
  { db, clock }: Services,
  { id, companyId }: Challenge,
  teamId: string | null,
): Promise<TeamTally[]> {
  const now = +clock.now();
  for (const [key, { until }] of shared) if (until <= now) shared.delete(key);
  const recent = shared.get(id);
  if (recent) {
    const own = await oneTeam(db).execute({ id, teamId });
    return recent.tallies.filter((team) => team.teamId !== teamId).concat(own);
  }
  const tallies = await allTeams(db).execute({ id, companyId });
  if (tallies.reduce((sum, { members }) => sum + members, 0) >= LARGE_COMPANY) {
    shared.set(id, { until: now + SHARED_MS, tallies });
  }
  return tallies;
}
