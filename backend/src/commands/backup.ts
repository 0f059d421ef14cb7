import { resolve } from 'node:path';
import { addBackup } from '../backup/folder';
import { databaseUrlOf, runTool } from '../backup/postgres-tools';
import { systemClock } from '../infra/clock';
import { openFiles } from '../infra/files/open';
import { readSettings } from '../infra/settings';

export async function backup(folder: string): Promise<void> {
  const settings = readSettings(process.env);
  const databaseUrl = databaseUrlOf(settings);
  const made = await addBackup(resolve(folder), {
    now: systemClock.now(),
    openFiles: () => openFiles(settings),
    dumpTo: (file) => runTool('pg_dump', databaseUrl, ['--format=custom', `--file=${file}`]),
  });
  console.log(made);
}
