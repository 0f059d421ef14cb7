import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Settings } from './settings';

/** Where a trial keeps its key when `SECRET_KEY` is not set. */
export const keyFileOf = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'secret-key');

/** Makes the file if there is none. Of several processes that do so together, all read the first one's. */
export async function keyIn(file: string): Promise<string> {
  if (!existsSync(file)) {
    const unfinished = `${file}.${randomUUID()}`;
    await writeFile(unfinished, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await link(unfinished, file).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EEXIST') throw error;
    });
    await rm(unfinished);
  }
  return (await readFile(file, 'utf8')).trim();
}

export async function secretKeyOf(settings: Settings): Promise<string> {
  return settings.SECRET_KEY ?? keyIn(keyFileOf(settings));
}
