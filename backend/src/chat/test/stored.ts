import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../../infra/database/db';
import type { TestServer } from '../../test/server';

/** Every row of every table, the job queue's included, as PostgreSQL prints it: bytes in hex. */
export async function rawRows({ services: { db } }: TestServer): Promise<string> {
  const tables = await rowsOf<{ name: string }>(
    db,
    sql`select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables`,
  );
  const dumps = tables.map(({ name }) => rowsOf(db, sql`select t::text from ${sql.raw(name)} t`));
  return JSON.stringify(await Promise.all(dumps));
}

export async function storedClips({ services }: TestServer): Promise<string[]> {
  const folder = join(services.settings.DATA_DIR, 'files/voice');
  const names = await readdir(folder);
  return Promise.all(names.map((name) => readFile(join(folder, name), 'latin1')));
}
