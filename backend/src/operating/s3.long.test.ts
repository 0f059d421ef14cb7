import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openFiles } from '../infra/files/open';
import { readSettings } from '../infra/settings';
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
