import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { countAddresses } from './address';
import { addRow, MAX_COLUMNS, TOP_ROWS, unreadable, type Row } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_BYTES = 32 * 1024;
const CHUNK_BYTES = 8 * 1024;
const DIALECT: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  skip_empty_lines: true,
  ignore_last_delimiters: MAX_COLUMNS,
};

const UTF_16_MARKS: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

function decode(file: Buffer): string {
  try {
    return new TextDecoder(UTF_16_MARKS[file.toString('hex', 0, 2)], { fatal: true }).decode(file);
  } catch {
    throw unreadable(
      'This file is not UTF-8 text, so its accents cannot be read safely. Save it as “CSV UTF-8” or as .xlsx, and try again.',
    );
  }
}

/** The separator that leaves the most addresses alone in a cell, and then splits the most rows. */
function separatorOf(start: Buffer): string {
  const scores = SEPARATORS.map((delimiter) => {
    const options = { ...DIALECT, delimiter, to: TOP_ROWS, skip_records_with_error: true };
    const rows: string[][] = parseAtOnce(start, options);
    return countAddresses(rows) * TOP_ROWS + rows.filter((cells) => cells.length > 1).length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function* chunksOf(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await yieldToRequests();
  }
}

const openQuote = (row: number): Error =>
  unreadable(`Row ${row} opens a quotation mark that it does not close. Remove it and try again.`);

/** A stray quote can pair up with a later one, and so hide the people between them in one cell. */
const swallowsRows = (cell: string): boolean =>
  /[\r\n]/.test(cell) &&
  cell.split(/[\r\n]+/).some((line) => /[,;\t|]/.test(line) && line.includes('@'));

export async function readCsv(file: Buffer): Promise<Row[]> {
  // Excel obeys a first line such as "sep=;" and does not show it as a row.
  const bytes = Buffer.from(decode(file).replace(/^"?sep=."?\r?\n/i, ''));
  if (bytes.includes(0)) throw unreadable('This is not a CSV or .xlsx file.');

  const rows: Row[] = [];
  const parser = parse({
    ...DIALECT,
    delimiter: separatorOf(bytes.subarray(0, SAMPLE_BYTES)),
    on_record(cells: string[]) {
      if (cells.some(swallowsRows)) throw openQuote(rowsRead());
      addRow(rows, rowsRead(), cells);
      return null;
    },
  });
  const rowsRead = (): number => parser.info.records + parser.info.empty_lines;
  await pipeline(chunksOf(bytes), parser.resume()).catch((error: unknown) => {
    throw error instanceof CsvError ? openQuote(rowsRead() + 1) : error;
  });
  return rows;
}
