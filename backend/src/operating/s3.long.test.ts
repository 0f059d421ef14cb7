import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openFiles } from '../infra/files/open';
import { readSettings } from '../infra/settings';
import { freePort } from '../test/process';
import { folderForSuite, storeForSuite } from './test/services';
import { expectRestored, expectWholeFiles } from './test/storage';

const DATA_DIR = folderForSuite();
const newBucket = await storeForSuite();

test('a bucket keeps a file whole or not at all', async () => {
  await expectWholeFiles(await newBucket());
});

test('a backup of one bucket comes back whole in another', async () => {
  await expectRestored(join(DATA_DIR, 'backups'), async () => ({
    DATA_DIR,
    ...(await newBucket()),
  }));
});

test('a missing bucket and a wrong key each get one line', async () => {
  const settings = await newBucket();
  const open = (changes) => openFiles(readSettings({ ...settings, ...changes }));
  await expect(open({ S3_BUCKET: 'misspelt' })).rejects.toThrow('There is no bucket misspelt');
  await expect(open({ S3_SECRET_KEY: 'wrong' })).rejects.toThrow(
    /^Cannot use S3_BUCKET.*signature/,
  );
});

test('a store that never answers is given up on', async () => {
  const port = await freePort();
  const silent = createServer().listen(port, '127.0.0.1');
  onTestFinished(() => void silent.close());
  const settings = { ...(await newBucket()), S3_ENDPOINT: `http://127.0.0.1:${port}` };
  await expect(openFiles(readSettings(settings))).rejects.toThrow('No answer in 30 seconds.');
});
