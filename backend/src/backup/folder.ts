import { existsSync } from 'node:fs';
import { link, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { subDays } from 'date-fns';
import type { Files } from '../infra/files/files';
import { localFiles } from '../infra/files/local';

/**
 * A removed account is purged after 14 days, and the promise is 30. Run daily, this limit lets no
 * backup pass 14 days of age.
 */
const KEEP_DAYS = 13;
const UNFINISHED = '.unfinished';
const OURS = /^respite-\d{8}T\d{6}Z(\.unfinished)?$/;

const nameAt = (time: Date): string => `respite-${time.toISOString().replace(/[-:]|\.\d+/g, '')}`;

export const dumpIn = (backup: string): string => join(backup, 'database.dump');
export const filesIn = (backup: string): string => join(backup, 'files');

/** Returns the names of the finished backups that are left, oldest first. */
async function deleteOld(folder: string, now: Date): Promise<string[]> {
  const kept: string[] = [];
  for (const name of (await readdir(folder)).filter((each) => OURS.test(each)).sort()) {
    const isUnfinished = name.endsWith(UNFINISHED);
    if (name < nameAt(subDays(now, isUnfinished ? 1 : KEEP_DAYS)))
      await rm(join(folder, name), { recursive: true });
    else if (!isUnfinished) kept.push(name);
  }
  return kept;
}

/** A stored file never changes, so one that the last backup has costs only a hard link. */
async function copyFiles(files: Files, backup: string, last?: string): Promise<void> {
  const copies = localFiles(filesIn(backup));
  for await (const key of files.keys()) {
    const [earlier, copy] = [last && join(filesIn(last), key), join(filesIn(backup), key)];
    if (earlier && existsSync(earlier)) {
      await mkdir(dirname(copy), { recursive: true });
      await link(earlier, copy);
    } else {
      await files
        .read(key)
        .then((content) => copies.put(key, content))
        .catch(async (error: unknown) => {
          const wasDeletedMeanwhile = (await files.size(key)) === undefined;
          if (!wasDeletedMeanwhile) throw error;
        });
    }
  }
}

interface Sources {
  now: Date;
  openFiles: () => Promise<Files>;
  dumpTo: (file: string) => Promise<void>;
}

/** Returns the new backup's path. It has that name only once it is whole. */
export async function addBackup(
  folder: string,
  { now, openFiles, dumpTo }: Sources,
): Promise<string> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // First, so that the deletion promise holds even while backups fail.
  const last = (await deleteOld(folder, now)).at(-1);
  const backup = join(folder, nameAt(now));
  const unfinished = backup + UNFINISHED;
  await mkdir(filesIn(unfinished), { recursive: true, mode: 0o700 });
  try {
    // A file is stored before anything refers to it, so this order finds all that the dump needs.
    await dumpTo(dumpIn(unfinished));
    await copyFiles(await openFiles(), unfinished, last && join(folder, last));
    await rename(unfinished, backup);
  } finally {
    await rm(unfinished, { recursive: true, force: true });
  }
  return backup;
}
