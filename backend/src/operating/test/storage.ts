// What a folder and a bucket must both do.
import { statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { filesIn } from '../../backup/folder';
import { openFiles } from '../../infra/files/open';
import { type Environment, readSettings } from '../../infra/settings';
import { postgresDatabase } from '../../test/database';
import { startTestServer } from '../../test/server';
import { respite } from './command';
import { leaveTraces, readTraces } from './traces';

const SECRET_KEY = 'k'.repeat(32);
const now = '2027-03-01T08:00Z';

export async function expectWholeFiles(store: Environment): Promise<void> {
  const files = await openFiles(readSettings(store));
  const large = Buffer.alloc(9 * 1024 * 1024, 'more than one part');
  await files.put('media/large.mp4', Readable.from([large]));
  await files.put('media/empty.mp4', Readable.from([]));
  async function* cutOff() {
    yield large;
    throw new Error('The upload was cut off.');
  }
  await expect(files.put('media/cut.mp4', Readable.from(cutOff()))).rejects.toThrow('cut off');

  const sizes = ['large', 'empty', 'cut'].map((name) => files.size(`media/${name}.mp4`));
  expect(await Promise.all(sizes)).toEqual([large.length, 0, undefined]);
  expect(large.equals(await buffer(await files.read('media/large.mp4')))).toBe(true);
  expect(String(await buffer(await files.read('media/large.mp4', { start: 0, end: 3 })))).toBe(
    'more',
  );
  await files.remove('media/empty.mp4');
  await files.remove('media/cut.mp4');
  expect(await Readable.from(files.keys()).toArray()).toEqual(['media/large.mp4']);
}

/** Backs a running server up into `folder`, and restores it to a new database and store. */
export async function expectRestored(
  folder: string,
  newStore: () => Promise<Environment>,
): Promise<void> {
  const first = await startTestServer({ now, settings: { SECRET_KEY, ...(await newStore()) } });
  onTestFinished(first.stop);
  const { traces, member } = await leaveTraces(first);
  await first.services.files.put('voice/uploaded-after-the-dump.bin', Buffer.from('a voice'));
  const { status, output: backup } = await respite(['backup', folder], first.settings);
  expect(status, backup).toBe(0);
  expect(statSync(backup).mode & 0o777).toBe(0o700);

  const database = await postgresDatabase(process.env.TEST_DATABASE_URL!);
  onTestFinished(database.drop);
  const fresh = { SECRET_KEY, ...database.settings, ...(await newStore()) };
  const restore = async (changes = {}) =>
    (await respite(['restore', backup], { ...fresh, ...changes })).output;
  expect(await restore(first.settings)).toContain('DATABASE_URL is not empty');
  expect(await restore({ ...first.settings, ...database.settings })).toContain(
    'store is not empty',
  );
  await rename(filesIn(backup), `${backup}.files`);
  expect(await restore()).toContain('is not a whole backup');
  await rename(`${backup}.files`, filesIn(backup));
  expect(await restore()).toMatch(/^Restored/);

  const second = await startTestServer({ now, settings: fresh });
  onTestFinished(second.stop);
  expect(await readTraces(second, traces)).toEqual(await readTraces(first, traces));
  expect((await second.request('GET', '/me', { as: member })).status).toBe(401);
  expect(await second.services.files.size('voice/uploaded-after-the-dump.bin')).toBeUndefined();
  await second.addInvitation({ email: 'dan@acme.test' });
  expect(await second.mailTo('dan@acme.test')).toHaveLength(1);
}
