import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { ColumnChoice, RosterPreview } from '@respite/core/roster/roster-api';
import { teams } from '../accounts/tables';
import type { Services } from '../infra/services';
import { readRosterFile } from './file/read-file';
import { listedIn } from './list';
import { roster } from './tables';
import { teamKey } from './teams';

export async function previewRoster(
  { db }: Services,
  companyId: string,
  upload: Readable,
  choice: ColumnChoice,
): Promise<RosterPreview> {
  const file = await readRosterFile(await buffer(upload), choice);
  const listed = await db
    .select({ id: roster.id, email: roster.email, team: teams.name })
    .from(roster)
    .leftJoin(teams, eq(teams.id, roster.teamId))
    .where(listedIn(companyId))
    .orderBy(roster.email);

  const unlisted = new Map(listed.map((entry) => [entry.email, entry]));
  const people = file.people.map((person): RosterPreview['people'][number] => {
    const entry = unlisted.get(person.email);
    if (!entry) return { ...person, change: 'new' };
    unlisted.delete(person.email);
    const moves = person.team && teamKey(person.team) !== teamKey(entry.team ?? '');
    return { ...person, change: moves ? 'team' : 'none' };
  });
  return { ...file, people, unlisted: [...unlisted.values()] };
}
