import { existsSync } from 'node:fs';
import { parse } from 'node:path';
import { signIns } from '../accounts/tables';
import { dumpIn, filesIn } from '../backup/folder';
import { databaseUrlOf, runTool } from '../backup/postgres-tools';
import { voiceClips } from '../chat/tables';
import { makeDataDir } from '../infra/data-dir';
import type { Db } from '../infra/database/db';
import { isSetUp, visitPostgres } from '../infra/database/postgres';
import type { Files } from '../infra/files/files';
import { localFiles } from '../infra/files/local';
import { openFiles } from '../infra/files/open';
import { readSettings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';

/** A clip that was uploaded while the backup ran has no row, so no purge would ever find it. */
async function copyFiles(db: Db, from: Files, to: Files): Promise<void> {
  const rows = await db.select({ id: voiceClips.id }).from(voiceClips);
  const clips = new Set(rows.map(({ id }) => id));
  for await (const key of from.keys()) {
    const { dir, name } = parse(key);
    if (dir !== 'voice' || clips.has(name)) await to.put(key, await from.read(key));
  }
}

export async function restore(backup: string): Promise<void> {
  const settings = readSettings(process.env);
  const databaseUrl = databaseUrlOf(settings);
  if (![dumpIn(backup), filesIn(backup)].every(existsSync)) {
    throw new SetupError(
      `${backup} is not a whole backup. Name one folder that "respite backup" made.`,
    );
  }
  await makeDataDir(settings);
  const files = await openFiles(settings);
  await visitPostgres(databaseUrl, async (db) => {
    if (await isSetUp(db)) throw new SetupError('DATABASE_URL is not empty. Use a new database.');
    for await (const key of files.keys())
      throw new SetupError(`The file store is not empty: it holds ${key}. Use a new one.`);
    const options = ['--single-transaction', '--no-owner', '--no-acl', dumpIn(backup)];
    await runTool('pg_restore', databaseUrl, options);
    // Any of them may have been ended since, for a lost phone or a stolen password.
    await db.delete(signIns);
    await copyFiles(db, localFiles(filesIn(backup)), files);
  });
  console.log(
    'Restored, under the SECRET_KEY of that day: repeat any later "rotate-key" before you start. Everyone must sign in again.',
  );
}
