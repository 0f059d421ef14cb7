import type { MemberChallenge } from '@respite/core/challenges/api';
import { and, asc, desc, eq, type SQL } from 'drizzle-orm';
import { companyOf } from '../companies/access';
import type { Account } from '../infra/account';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { timingFor } from './calendar';
import { type Challenge, challenges, participants } from './tables';

export const LATEST_FIRST = [desc(challenges.endDate), asc(challenges.title)];

type Seen = Challenge & MemberChallenge;

/** The company's challenges, as one of its members sees them. */
export async function listChallenges(
  { db, clock }: Services,
  member: Account,
  which?: SQL,
): Promise<Seen[]> {
  const rows = await db
    .select({ challenge: challenges, total: participants.total })
    .from(challenges)
    .leftJoin(
      participants,
      and(eq(participants.challengeId, challenges.id), eq(participants.userId, member.id)),
    )
    .where(and(eq(challenges.companyId, companyOf(member)), which))
    .orderBy(...LATEST_FIRST);
  const timingOf = timingFor(member.timezone, clock.now());
  return rows.map(({ challenge, total }) => ({
    ...challenge,
    ...timingOf(challenge),
    joined: total !== null,
    myTotal: total ?? 0,
  }));
}

export async function findChallenge(
  services: Services,
  member: Account,
  id: string,
): Promise<Seen> {
  const [challenge] = await listChallenges(services, member, eq(challenges.id, id));
  if (!challenge) throw notFound('That challenge');
  return challenge;
}
