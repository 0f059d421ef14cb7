import { mkdirSync, mkdtempSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { addBackup } from '../backup/folder';
import { localFiles } from '../infra/files/local';
import { folderForSuite } from './test/services';
import { expectRestored, expectWholeFiles } from './test/storage';

const scratch = folderForSuite();
const newFolder = async () => ({ DATA_DIR: mkdtempSync(join(scratch, 'data-')) });

test('a folder keeps a file whole or not at all', async () => {
  await expectWholeFiles(await newFolder());
});

test('a backup of a running server comes back whole', async () => {
  await expectRestored(join(scratch, 'backups'), newFolder);
});

test('daily backups share their files, and let a deleted one go within 14 days', async () => {
  const [folder, files] = [join(scratch, 'daily'), localFiles(join(scratch, 'store'))];
  const onDay = (day: number, openFiles = async () => files) =>
    addBackup(folder, {
      now: new Date(Date.UTC(2027, 2, day, 3)),
      openFiles,
      dumpTo: async () => undefined,
    });
  const copiesOf = (name: string) =>
    readdirSync(folder, { recursive: true }).filter((path) => basename(path) === name).length;
  await files.put('media/class.mp4', Buffer.from('a class'));
  await files.put('voice/clip.bin', Buffer.from('a voice'));
  mkdirSync(join(folder, 'respite-notes'), { recursive: true });
  await files.put('.DS_Store', Buffer.from('a stray'));
  await onDay(1);
  await files.remove('voice/clip.bin');
  for (let day = 2; day < 14; day += 1) await onDay(day);
  expect(statSync(join(await onDay(14), 'files/media/class.mp4')).nlink).toBe(14);
  expect(copiesOf('clip.bin')).toBe(1);

  await expect(onDay(15, () => Promise.reject(new Error('Away')))).rejects.toThrow('Away');
  expect(['clip.bin', 'class.mp4', 'respite-notes'].map(copiesOf)).toEqual([0, 13, 1]);
  expect(readdirSync(folder)).toHaveLength(14);
});
