import { ApiError } from '@respite/core/api/error';
import type { Entries, MemberChallenge } from '@respite/core/challenges/api';
import { DAILY_CAP } from '@respite/core/challenges/rules';
import { and, eq, sql } from 'drizzle-orm';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { badInput } from '../infra/errors';
import type { Services } from '../infra/services';
import { dateIn } from './calendar';
import { publishTotals } from './company-total';
import { findChallenge } from './records';
import { challenges, entries, participants } from './tables';

/** The first zone to reach each date. A phone may be in another than its account says. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

function refuseIfClosed({ phase, acceptsEntries }: MemberChallenge): void {
  if (phase === 'ended' && !acceptsEntries) {
    throw new ApiError(409, 'challenge_ended', 'This challenge has ended.');
  }
}

export async function joinChallenge(
  services: Services,
  member: Account,
  id: string,
): Promise<void> {
  refuseIfClosed(await findChallenge(services, member, id));
  if (!member.teamId) {
    const message = 'You are not in a team yet. Ask your company admin to add you to one.';
    throw new ApiError(409, 'no_team', message);
  }
  await services.db
    .insert(participants)
    .values({ challengeId: id, userId: member.id })
    .onConflictDoNothing();
}

/** Replaces these days' values, and brings the person's total in step with them. */
export async function storeEntries(
  db: Db,
  person: { challengeId: string; userId: string; teamId: string | null },
  { source, entries: days }: Entries,
  syncedAt: Date,
): Promise<void> {
  const { challengeId, userId, teamId } = person;
  const participant = and(
    eq(participants.challengeId, challengeId),
    eq(participants.userId, userId),
  );
  await db.transaction(async (tx) => {
    // Two phones syncing at once would otherwise each sum without the other's days.
    await tx.select().from(participants).where(participant).for('no key update');
    await tx
      .insert(entries)
      .values(
        days.map(({ date, value }) => ({
          ...person,
          date,
          value: Math.min(value, DAILY_CAP),
          source,
          syncedAt,
        })),
      )
      .onConflictDoUpdate({
        target: [entries.challengeId, entries.userId, entries.date],
        set: { value: sql`excluded.value`, teamId, source, syncedAt },
        // Each sync sends every day again, and most have not changed.
        setWhere: sql`${entries.value} <> excluded.value`,
      });
    const total = sql`(
      select sum(${entries.value}) from ${entries}
      where ${entries.challengeId} = ${challengeId} and ${entries.userId} = ${userId}
    )`;
    await tx.update(participants).set({ total }).where(participant);
  });
}

export async function putEntries(
  services: Services,
  member: Account,
  id: string,
  body: Entries,
): Promise<void> {
  const { db, clock } = services;
  const now = clock.now();
  const challenge = await findChallenge(services, member, id);
  const { joined, startDate, endDate, publishedOn } = challenge;
  if (!joined) throw new ApiError(409, 'not_joined', 'Join this challenge first.');
  refuseIfClosed(challenge);

  const latest = dateIn(EARLIEST_ZONE, now);
  for (const [index, { date }] of body.entries.entries()) {
    const field = `entries.${index}.date`;
    if (date < startDate || date > endDate) {
      throw badInput(
        field,
        `${date} is outside this challenge, which runs from ${startDate} to ${endDate}.`,
      );
    }
    if (date > latest) throw badInput(field, `${date} has not begun yet.`);
  }
  if (body.entries.length === 0) return;

  if (publishedOn < dateIn('UTC', now)) await publishTotals(db, eq(challenges.id, id), now);
  await storeEntries(db, { challengeId: id, userId: member.id, teamId: member.teamId }, body, now);
}
