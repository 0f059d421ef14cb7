import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { addBackup } from '../backup/folder';
import { localFiles } from '../infra/files/local';
import { openFiles } from '../infra/files/open';
import { readSettings } from '../infra/settings';
import { postgresDatabase } from '../test/database';
import { startTestServer } from '../test/server';
import { respite } from './test/command';
import { folderForSuite, storeForSuite } from './test/services';
import { leaveTraces, readTraces } from './test/traces';

const SECRET_KEY = 'k'.repeat(32);
const now = '2027-03-01T08:00Z';
const scratch = folderForSuite();
const newBucket = await storeForSuite();

test.each([
  ['a bucket', newBucket],
  ['a folder', async () => ({})],
])('%s keeps files whole or not at all', async (_, store) => {
  const files = await openFiles(readSettings({ DATA_DIR: scratch, ...(await store()) }));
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
});

test('a missing bucket and a wrong key each get one line', async () => {
  const settings = await newBucket();
  const open = (changes) => openFiles(readSettings({ ...settings, ...changes }));
  await expect(open({ S3_BUCKET: 'misspelt' })).rejects.toThrow('There is no bucket misspelt');
  await expect(open({ S3_SECRET_KEY: 'wrong' })).rejects.toThrow(
    /^Cannot use S3_BUCKET.*signature/,
  );
});

test('a backup of a running server comes back whole in a new database and bucket', async () => {
  const first = await startTestServer({ now, settings: { SECRET_KEY, ...(await newBucket()) } });
  onTestFinished(first.stop);
  const { traces, member } = await leaveTraces(first);
  await first.services.files.put('voice/uploaded-after-the-dump.bin', Buffer.from('a voice'));
  const { status, output: backup } = await respite(['backup', `${scratch}/all`], first.settings);
  expect(status, backup).toBe(0);
  expect(statSync(backup).mode & 0o777).toBe(0o700);

  const database = await postgresDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.drop);
  const fresh = { SECRET_KEY, DATA_DIR: scratch, ...database.settings, ...(await newBucket()) };
  const restore = async (changes = {}) =>
    (await respite(['restore', backup], { ...fresh, ...changes })).output;
  expect(await restore(first.settings)).toContain('DATABASE_URL is not empty');
  expect(await restore({ S3_BUCKET: first.settings.S3_BUCKET })).toContain('store is not empty');
  expect(await restore()).toMatch(/^Restored/);

  const second = await startTestServer({ now, settings: { ...fresh, DATA_DIR: `${scratch}/2` } });
  onTestFinished(second.stop);
  expect(await readTraces(second, traces)).toEqual(await readTraces(first, traces));
  expect((await second.request('GET', '/me', { as: member })).status).toBe(401);
  expect(await second.services.files.size('voice/uploaded-after-the-dump.bin')).toBeUndefined();
  await second.addInvitation({ email: 'dan@acme.test' });
  expect(await second.mailTo('dan@acme.test')).toHaveLength(1);
});

test('daily backups share their files, and let a deleted one go within 14 days', async () => {
  const [folder, files] = [join(scratch, 'daily'), localFiles(join(scratch, 'store'))];
  const onDay = (day: number, dumpTo = async () => undefined) =>
    addBackup(folder, { now: new Date(Date.UTC(2027, 2, day, 3)), files, dumpTo });
  const copiesOf = (name: string) =>
    readdirSync(folder, { recursive: true }).filter((path) => basename(path) === name).length;
  await files.put('media/class.mp4', Buffer.from('a class'));
  await files.put('voice/clip.bin', Buffer.from('a voice'));
  mkdirSync(join(folder, 'respite-notes'), { recursive: true });
  await onDay(1);
  await files.remove('voice/clip.bin');
  for (let day = 2; day < 14; day += 1) await onDay(day);
  expect(statSync(join(await onDay(14), 'files/media/class.mp4')).nlink).toBe(14);
  expect(copiesOf('clip.bin')).toBe(1);

  await expect(onDay(15, () => Promise.reject(new Error('Away')))).rejects.toThrow('Away');
  expect(['clip.bin', 'class.mp4', 'respite-notes'].map(copiesOf)).toEqual([0, 13, 1]);
  expect(readdirSync(folder)).toHaveLength(14);
});
