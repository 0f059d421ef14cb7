import type { Log } from '../log';
import type { Settings } from '../settings';
import { type Database, withCommitEffects } from './db';

/** Opens PostgreSQL or the embedded database, migrated to this version. */
export async function openDatabase(settings: Settings, log: Log): Promise<Database> {
  const database = settings.DATABASE_URL
    ? await (await import('./postgres')).openPostgres(settings.DATABASE_URL, log)
    : await (await import('./embedded')).openEmbedded(settings.DATA_DIR, log);
  return { ...database, db: withCommitEffects(database.db, log) };
}
