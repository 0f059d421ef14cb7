import { eq } from 'drizzle-orm';
import { teams } from '../accounts/tables';
import { lockCompany } from '../accounts/seats';
import { recordAction } from '../audit/log';
import { companyOf } from '../companies/access';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { badInput, notFound } from '../infra/errors';
import type { Services } from '../infra/services';

const MAX_TEAMS = 5000;

/** "Design" and "DESIGN" are one team, spelled as it first came. */
export const teamKey = (name: string): string => name.toLowerCase();

const teamsOf = (tx: Db, companyId: string): Promise<(typeof teams.$inferSelect)[]> =>
  tx.select().from(teams).where(eq(teams.companyId, companyId));

/** Team ids by `teamKey`, creating those of `names` that are new. The company must be locked. */
export async function ensureTeams(
  tx: Db,
  companyId: string,
  names: string[],
): Promise<Map<string, string>> {
  const ids = new Map((await teamsOf(tx, companyId)).map(({ id, name }) => [teamKey(name), id]));
  const missing = new Map(names.toReversed().map((name) => [teamKey(name), { companyId, name }]));
  for (const key of ids.keys()) missing.delete(key);
  if (ids.size + missing.size > MAX_TEAMS) {
    throw badInput(
      'people',
      'A company has at most 5,000 teams. Check that the team column is the right one.',
    );
  }
  if (missing.size > 0) {
    const created = await tx
      .insert(teams)
      .values([...missing.values()])
      .returning();
    for (const { id, name } of created) ids.set(teamKey(name), id);
  }
  return ids;
}

export async function renameTeam(
  services: Services,
  account: Account,
  id: string,
  name: string,
): Promise<void> {
  await services.db.transaction(async (tx) => {
    const company = await lockCompany(tx, companyOf(account));
    const all = await teamsOf(tx, company.id);
    const team = all.find((candidate) => candidate.id === id);
    if (!team) throw notFound('That team');
    if (all.some((other) => other !== team && teamKey(other.name) === teamKey(name))) {
      throw badInput('name', 'Another team has, or once had, this name.');
    }
    await tx.update(teams).set({ name }).where(eq(teams.id, id));
    await recordAction(tx, services, account, `Renamed the team ${team.name} to ${name}`);
  });
}
