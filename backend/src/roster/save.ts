import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Person } from '@respite/core/roster/roster-api';
import { assignTeams } from '../accounts/invite';
import { lockCompany } from '../accounts/seats';
import { recordAction } from '../audit/log';
import { companyOf } from '../companies/access';
import type { Account } from '../infra/account';
import { batchesOf, type Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { inviteMembers } from './sending';
import { roster } from './tables';
import { ensureTeams, teamKey } from './teams';

const PEOPLE_PER_COMMIT = 500;

interface Changes {
  added: number;
  moved: number;
}

async function saveBatch(
  tx: Db,
  services: Services,
  companyId: string,
  people: Person[],
  teamIds: Map<string, string>,
): Promise<Changes> {
  await lockCompany(tx, companyId);
  const emails = people.map(({ email }) => email);
  const known = await tx
    .select()
    .from(roster)
    .where(and(eq(roster.companyId, companyId), inArray(roster.email, emails)));
  const knownByEmail = new Map(known.map((entry) => [entry.email, entry]));

  const changed = people.flatMap(({ email, team }) => {
    const before = knownByEmail.get(email);
    const kept = team === null ? null : (before?.teamId ?? null);
    const teamId = team ? (teamIds.get(teamKey(team)) ?? null) : kept;
    const added = !before || before.removedAt !== null;
    return added || teamId !== before.teamId ? [{ email, teamId, added, isFirst: !before }] : [];
  });
  if (changed.length === 0) return { added: 0, moved: 0 };

  const added = changed.filter((person) => person.added);
  const firsts = added.filter(({ isFirst }) => isFirst);
  const returning = added.filter(({ isFirst }) => !isFirst);
  const mailIds = await inviteMembers(tx, services, companyId, firsts, { listed: true });
  await inviteMembers(tx, services, companyId, returning, { listed: false });

  const invitedAt = services.clock.now();
  await tx
    .insert(roster)
    .values(
      changed.map(({ email, teamId }) => ({
        companyId,
        email,
        teamId,
        invitedAt,
        firstMailId: mailIds.get(email),
      })),
    )
    .onConflictDoUpdate({
      target: [roster.companyId, roster.email],
      set: { teamId: sql`excluded.team_id`, removedAt: null },
    });
  const settled = changed.filter(({ isFirst }) => !isFirst);
  await assignTeams(tx, { role: 'member', companyId }, settled);
  return { added: added.length, moved: changed.length - added.length };
}

/**
 * Commits in batches, so that people can keep joining during a large import. Saving again is
 * harmless, which is also how an interrupted import is finished.
 */
export async function saveRoster(
  services: Services,
  account: Account,
  given: Person[],
): Promise<Changes> {
  const { db } = services;
  const companyId = companyOf(account);
  const people = new Map<string, Person>();
  for (const person of given) if (!people.has(person.email)) people.set(person.email, person);

  const teamIds = await db.transaction(async (tx) => {
    await lockCompany(tx, companyId);
    return ensureTeams(
      tx,
      companyId,
      [...people.values()].flatMap(({ team }) => team || []),
    );
  });

  const total = { added: 0, moved: 0 };
  try {
    for (const batch of batchesOf([...people.values()], PEOPLE_PER_COMMIT)) {
      const { added, moved } = await db.transaction((tx) =>
        saveBatch(tx, services, companyId, batch, teamIds),
      );
      total.added += added;
      total.moved += moved;
      await yieldToRequests();
    }
  } finally {
    if (total.added + total.moved > 0) {
      await recordAction(
        db,
        services,
        account,
        `Updated the roster: ${total.added} added, ${total.moved} changed team`,
      );
    }
  }
  return total;
}
