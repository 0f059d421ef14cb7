import type { ChallengeDetail } from '@respite/core/challenges/api';
import { leaderboardOf } from '@respite/core/challenges/rules';
import { and, eq } from 'drizzle-orm';
import type { Account } from '../infra/account';
import type { Services } from '../infra/services';
import { dateIn } from './calendar';
import { findChallenge } from './records';
import { entries } from './tables';
import { teamTallies } from './tallies';

export async function challengeDetail(
  services: Services,
  member: Account,
  id: string,
): Promise<ChallengeDetail> {
  const { db, clock } = services;
  const challenge = await findChallenge(services, member, id);
  const today = dateIn(member.timezone, clock.now());
  const [tallies, [todays]] = await Promise.all([
    teamTallies(services, challenge, member.teamId),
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
