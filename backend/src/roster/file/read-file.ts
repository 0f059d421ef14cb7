import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { MAX_ROSTER_ROWS } from '@respite/core/roster/limits';
import { teamName, type ColumnChoice, type RosterPreview } from '@respite/core/roster/roster-api';
import { addressIn } from './address';
import {
  chosenColumn,
  columnsOf,
  findEmailColumn,
  findHeader,
  findTeamColumn,
  namesMail,
} from './columns';
import { readCsv } from './csv';
import { tooManyRows, unreadable, type Row } from './table';
import { NO_TEAM, NOT_A_PERSON, wordsOf } from './words';
import { isZip, readWorkbook } from './workbook';

export interface RosterFile extends Omit<RosterPreview, 'people' | 'unlisted'> {
  people: { email: string; team?: string; row: number }[];
}

const ROWS_PER_TURN = 2000;
const OLD_EXCEL = 'd0cf11e0';

const shortened = (cell: string): string => (cell.length > 60 ? `${cell.slice(0, 60)}…` : cell);

function readRows(file: Buffer): Promise<Row[]> {
  if (file.toString('hex', 0, 4) === OLD_EXCEL) {
    throw unreadable(
      'This is an old .xls workbook, or one locked with a password. Save it as .xlsx without a password, or as “CSV UTF-8”.',
    );
  }
  return isZip(file) ? readWorkbook(file) : readCsv(file);
}

/** Totals, footers, comments, and the header repeated on each printed page or in plainer words. */
function isFurniture({ cells }: Row, header: Row | undefined): boolean {
  const first = cells.find(Boolean) ?? '';
  if (/^#\s/.test(first) || cells.every((cell) => /^[-=_`]*$/.test(cell))) return true;
  if (cells.some((cell) => cell.includes('@'))) return false;
  const repeatsHeading = (cell: string, index: number): boolean =>
    namesMail(cell) && wordsOf(cell) === wordsOf(header?.cells[index]);
  return (
    NOT_A_PERSON.test(wordsOf(first)) ||
    cells.join() === header?.cells.join() ||
    cells.some(repeatsHeading)
  );
}

async function readPeople(
  body: Row[],
  emailIndex: number,
  teamIndex = -1,
): Promise<Pick<RosterFile, 'people' | 'problems'>> {
  const people = new Map<string, RosterFile['people'][number]>();
  const problems: RosterFile['problems'] = [];
  for (const [count, { number: row, cells }] of body.entries()) {
    if (count % ROWS_PER_TURN === 0) await yieldToRequests();
    const cell = cells[emailIndex];
    const email = addressIn(cell);
    const team = teamName.safeParse(cells[teamIndex] ?? '');
    const earlier = email && people.get(email);
    if (!email) {
      const message = cell
        ? `“${shortened(cell)}” is not an e-mail address.`
        : 'This row has no e-mail address.';
      problems.push({ row, kind: 'faulty', message });
    } else if (earlier) {
      const message = `${email} is already on row ${earlier.row}.`;
      problems.push({ row, kind: 'duplicate', message });
    } else if (team.error) {
      const message = `The team of ${email} cannot be saved. ${team.error.issues[0]?.message}`;
      problems.push({ row, kind: 'faulty', message });
    } else {
      people.set(email, { email, team: NO_TEAM.test(team.data) ? undefined : team.data, row });
    }
  }
  return { people: [...people.values()], problems };
}

export async function readRosterFile(file: Buffer, choice: ColumnChoice): Promise<RosterFile> {
  const rows = await readRows(file);
  if (rows.length === 0) throw unreadable('This file is empty.');

  const header = findHeader(rows);
  const body = rows.filter(
    (row) => row.number > (header?.number ?? 0) && !isFurniture(row, header),
  );
  if (body.length === 0) throw unreadable('This file has headings, but nobody below them.');
  if (body.length > MAX_ROSTER_ROWS) throw tooManyRows();

  const columns = columnsOf(header, body);
  const emails = choice.emailColumn
    ? chosenColumn(columns, choice.emailColumn, 'emailColumn')
    : findEmailColumn(columns);
  if (!emails) throw unreadable('No column of this file holds e-mail addresses.');

  let teams;
  if (choice.teamColumn === undefined) teams = findTeamColumn(columns, emails);
  else if (!['', 'none'].includes(choice.teamColumn)) {
    teams = chosenColumn(columns, choice.teamColumn, 'teamColumn');
  }

  return {
    ...(await readPeople(body, emails.index, teams?.index)),
    columns: columns.map(({ letter, heading, values }) => ({
      letter,
      heading: shortened(heading),
      example: shortened(values.find(Boolean) ?? ''),
    })),
    emailColumn: emails.index + 1,
    teamColumn: teams && teams.index + 1,
  };
}
