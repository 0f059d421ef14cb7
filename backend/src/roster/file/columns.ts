import { addressIn } from './address';
import { TOP_ROWS, unreadable, type Row } from './table';
import * as words from './words';

const { wordsOf } = words;

export interface Column {
  index: number;
  letter: string;
  heading: string;
  /** From the first rows of people, empty cells included. */
  values: string[];
}

const SAMPLE_ROWS = 300;

/** The first of the items that score highest, if any scores above zero. */
function best<Item>(items: Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  const highest = Math.max(0, ...scores);
  return highest > 0 ? items[scores.indexOf(highest)] : undefined;
}

const isWord = (cell: string): boolean =>
  /^[^@]*\p{L}[^@]*$/u.test(cell.slice(0, 100)) && !/^\d+[-/.]\w+[-/.]\d/.test(cell);

export const namesMail = (cell: string): boolean =>
  words.MAIL.test(wordsOf(cell)) && !words.NO_ADDRESS.test(wordsOf(cell)) && !/\w\.\w/.test(cell);

function teamRank(heading: string): number {
  const text = wordsOf(heading);
  const place = words.TEAM_HEADINGS.findIndex((pattern) => pattern.test(text));
  const other = [words.NOT_A_NAME, words.SOMEONE_ELSE, words.MAIL].some((not) => not.test(text));
  return place < 0 || other ? 0 : words.TEAM_HEADINGS.length - place;
}

/** A row that names an e-mail column or, failing that, a row of labels above every address. */
export function findHeader(rows: Row[]): Row | undefined {
  const top = rows.slice(0, TOP_ROWS);
  const first = top.find(({ cells }) => cells.some(addressIn));
  return best(top, ({ number, cells }) => {
    if (cells.some((cell) => cell.includes('@'))) return 0;
    const labels = cells.filter(isWord).length;
    const above = first === undefined || number < first.number;
    const overAddresses = (index: number): boolean =>
      top.some((row) => row.number > number && row.cells[index]?.includes('@'));
    const mail = cells.some((cell, index) => namesMail(cell) && (above || overAddresses(index)));
    const team = cells.some(teamRank);
    if (mail) return 1000 + labels + Number(team);
    const onlyLabels = cells.every((cell) => !cell || (isWord(cell) && !/\w\.\w/.test(cell)));
    const covers = cells.some((cell, index) => cell && overAddresses(index));
    return above && onlyLabels && covers && !words.NO_ADDRESS.test(wordsOf(cells.join(' ')))
      ? labels + Number(team)
      : 0;
  });
}

function letterOf(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : letterOf(Math.floor(index / 26) - 1) + last;
}

export function columnsOf(header: Row | undefined, body: Row[]): Column[] {
  const sample = body.slice(0, SAMPLE_ROWS);
  const width = Math.max(header?.cells.length ?? 0, ...sample.map(({ cells }) => cells.length));
  return Array.from({ length: width }, (_, index) => ({
    index,
    letter: letterOf(index),
    heading: header?.cells[index] ?? '',
    values: sample.map(({ cells }) => cells[index] ?? ''),
  }));
}

/** Managers' addresses repeat, and private ones are spread over many domains. */
function ownAddressShare({ values }: Column): number {
  const addresses = new Set(values.flatMap((value) => addressIn(value) ?? []));
  const domains = new Set([...addresses].map((address) => address.split('@')[1]));
  return addresses.size && (addresses.size - (domains.size - 1) / 4) / values.length;
}

export function findEmailColumn(columns: Column[]): Column | undefined {
  return best(columns, (column) => {
    const heading = wordsOf(column.heading);
    const share = ownAddressShare(column);
    const named = words.MAIL.test(heading);
    if (!share) return named ? 0.001 : 0;
    if (words.SOMEONE_ELSE.test(heading)) return share / 100;
    if (words.AT_HOME.test(heading)) return share / 10;
    const mailbox = named && !words.SIGN_IN_NAME.test(heading);
    return share + (mailbox ? 0.5 : 0.1) + (words.AT_WORK.test(heading) ? 0.25 : 0);
  });
}

function teamLikeness({ index, values }: Column, emails: Column): number {
  const filled = values.filter(Boolean);
  const share = (test: (value: string, row: number) => boolean): number =>
    values.filter((value, row) => value && test(value, row)).length / filled.length;
  const inAddress = (value: string, row: number): boolean =>
    wordsOf(value)
      .split(' ')
      .some((word) => word.length > 2 && wordsOf(emails.values[row]?.split('@')[0]).includes(word));
  if (!(share(isWord) > 0.8) || share(inAddress) > 0.5) return 0;

  const usual = share((value) => words.USUAL_TEAMS.test(wordsOf(value)));
  const distinct = new Set(filled).size;
  const repeats = distinct > 1 ? 1 - distinct / filled.length : 0;
  return 2 * usual + repeats / 2 + (index === emails.index + 1 ? 0.25 : 0);
}

/** Contents decide only without a heading: under "Job title", team-like words are not teams. */
export function findTeamColumn(columns: Column[], emails: Column): Column | undefined {
  const others = columns.filter((column) => column !== emails);
  return (
    best(others, ({ heading, values }) => teamRank(heading) / (values.some(Boolean) ? 1 : 10)) ??
    best(
      others.filter(({ heading }) => !heading),
      (column) => teamLikeness(column, emails),
    )
  );
}

/** The column that an admin asked for: by number from 1, by heading, or by letter. */
export function chosenColumn(columns: Column[], choice: string, field: string): Column {
  const column =
    columns[Number(choice) - 1] ??
    columns.find(({ heading }) => heading && wordsOf(heading) === wordsOf(choice)) ??
    columns.find(({ letter }) => letter === choice.toUpperCase());
  if (column) return column;
  throw unreadable(
    `This file has no column “${choice}”. Give a heading, a letter, or a number from 1 to ${columns.length}.`,
    field,
  );
}
