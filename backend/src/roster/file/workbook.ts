import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { MAX_ROSTER_BYTES } from '@respite/core/roster/limits';
import { unzipSync } from 'fflate';
import { countAddresses } from './address';
import { addRow, MAX_COLUMNS, tooLarge, TOP_ROWS, unreadable, type Row } from './table';

const TIME_LIMIT_MS = 30_000;
const HEAP_LIMIT_MB = 200;

// The library pads every row out to the farthest cell, so a small file can ask for gigabytes. A
// thread can be given a limit. Its "universal" build unpacks no more than the archive declares.
const READER = `
  const { parentPort, workerData: { library, file, width } } = require('node:worker_threads');
  const texts = (row) => row.slice(0, width).map((cell) => (cell?.toJSON?.() ?? String(cell ?? '')));
  require(library)(file.buffer).then((sheets) => parentPort.postMessage(sheets.map(({ data }) =>
    data.flatMap((row, index) => (row.some((cell) => cell !== null) ? [[index + 1, texts(row)]] : [])),
  )));
`;

type Sheet = [number: number, cells: string[]][];

const damaged = (): Error =>
  unreadable('This is not a readable .xlsx workbook. Save it again as .xlsx or as “CSV UTF-8”.');

const tooBig = (): Error =>
  tooLarge(
    'This workbook is over 10 MB once unpacked. Delete the columns, sheets and stray cells that are not needed, or save it as “CSV UTF-8”.',
  );

function unpackedSize(file: Buffer): number {
  let total = 0;
  try {
    unzipSync(file, {
      filter({ name, originalSize }) {
        if (/\.(xml|rels)$/.test(name)) total += originalSize;
        return false;
      },
    });
  } catch {
    throw damaged();
  }
  return total;
}

async function readSheets(file: Buffer): Promise<Sheet[]> {
  const library = createRequire(import.meta.url).resolve('read-excel-file/universal');
  const worker = new Worker(READER, {
    eval: true,
    execArgv: [],
    workerData: { library, file: new Uint8Array(file), width: MAX_COLUMNS },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  try {
    const [sheets] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return sheets as Sheet[];
  } catch (error) {
    throw (error as { code?: string }).code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooBig() : damaged();
  } finally {
    await worker.terminate();
  }
}

const noop = (): void => undefined;
let turn = Promise.resolve();

/** One workbook at a time, so that the thread's limit is also the server's. */
function readInTurn(file: Buffer): Promise<Sheet[]> {
  const reading = turn.then(() => readSheets(file));
  turn = reading.then(noop, noop);
  return reading;
}

export const isZip = (file: Buffer): boolean => file.toString('latin1', 0, 4) === 'PK\x03\x04';

/**
 * The first sheet that lists people. A cover sheet may name a contact, so it takes two addresses
 * to count; and a later sheet may list leavers, so the largest is not the answer.
 */
export async function readWorkbook(file: Buffer): Promise<Row[]> {
  if (unpackedSize(file) > MAX_ROSTER_BYTES) throw tooBig();
  const sheets = await readInTurn(file);
  const firstWith = (addresses: number): Sheet | undefined =>
    sheets.find(
      (sheet) => countAddresses(sheet.slice(0, TOP_ROWS).map(([, cells]) => cells)) >= addresses,
    );
  const rows: Row[] = [];
  for (const [number, cells] of firstWith(2) ?? firstWith(1) ?? sheets[0] ?? []) {
    addRow(rows, number, cells);
  }
  return rows;
}
