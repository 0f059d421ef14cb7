import type { ChallengeDetail } from '@respite/core/challenges/api';
import { leaderboardOf } from '@respite/core/challenges/rules';
import { and, count, eq, isNull, sql } from 'drizzle-orm';
import { teams, users } from '../accounts/tables';
import type { Account } from '../infra/account';
import { prepared } from '../infra/database/db';
import type { Services } from '../infra/services';
import { dateIn } from './calendar';
import { findChallenge } from './records';
import { entries, participants } from './tables';

const teamTallies = prepared((db) =>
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
    .where(eq(teams.companyId, sql.placeholder('companyId')))
    .groupBy(teams.id)
    .prepare('challenge_team_tallies'),
);

export async function challengeDetail(
  services: Services,
  member: Account,
  id: string,
): Promise<ChallengeDetail> {
  const { db, clock } = services;
  const challenge = await findChallenge(services, member, id);
  const today = dateIn(member.timezone, clock.now());
  const [tallies, [todays]] = await Promise.all([
    teamTallies(db).execute({ id, companyId: challenge.companyId }),
    db
      .select({ value: entries.value })
      .from(entries)
      .where(
        and(eq(entries.challengeId, id), eq(entries.userId, member.id), eq(entries.date, today)),
      ),
  ]);
  const own = tallies.find(({ teamId }) => teamId === member.teamId);
  return {
    ...challenge,
    myToday: todays?.value ?? 0,
    myTeam: own ? { id: own.teamId, name: own.name, members: own.members } : null,
    leaderboard: leaderboardOf(tallies, member.teamId),
  };
}
