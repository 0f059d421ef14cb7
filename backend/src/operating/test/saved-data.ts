// A database and its files as one small JSON document, in the shape of the version that wrote them.
import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { rowsOf } from '../../infra/database/db';
import { visitPostgres } from '../../infra/database/postgres';
import { localFiles } from '../../infra/files/local';
import { paths } from '../../infra/paths';
import type { Services } from '../../infra/services';

export interface SavedData {
  /** How many had run. */
  migrations: number;
  tables: Record<string, object[]>;
  /** In base64. */
  files: Record<string, string>;
}

export async function saveData({ db, files }: Services): Promise<SavedData> {
  const migrations = await db.$count(sql`drizzle.__drizzle_migrations`);
  const saved: SavedData = { migrations, tables: {}, files: {} };
  const names = sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`;
  for (const { name } of await rowsOf<{ name: string }>(db, names)) {
    const all = sql`select to_json(each) as row from ${sql.identifier(name)} each`;
    const rows = await rowsOf<{ row: object }>(db, all);
    if (rows.length > 0) saved.tables[name] = rows.map(({ row }) => row);
  }
  for await (const key of files.keys())
    saved.files[key] = (await buffer(await files.read(key))).toString('base64');
  return saved;
}

/** Into an empty database and folder, with no migration later than the data's own. */
export async function loadData(saved: SavedData, databaseUrl: string, dataDir: string) {
  const migrationsFolder = join(dataDir, 'migrations');
  await cp(paths.migrations, migrationsFolder, { recursive: true });
  const journal = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(await readFile(journal, 'utf8'));
  await writeFile(journal, JSON.stringify({ entries: entries.slice(0, saved.migrations) }));

  await visitPostgres(databaseUrl, async (db) => {
    await migrate(db as NodePgDatabase, { migrationsFolder });
    await db.transaction(async (tx) => {
      // Foreign keys are not checked, so the tables can come in any order.
      await tx.execute(sql`set local session_replication_role = replica`);
      for (const [name, rows] of Object.entries(saved.tables)) {
        const table = sql.identifier(name);
        await tx.execute(sql`delete from ${table}`);
        await tx.execute(sql`insert into ${table} overriding system value
          select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`);
      }
      await tx.execute(sql`select setval(oid, 1000) from pg_class
        where relkind = 'S' and relnamespace = 'public'::regnamespace`);
    });
  });
  const files = localFiles(join(dataDir, 'files'));
  for (const [key, content] of Object.entries(saved.files))
    await files.put(key, Buffer.from(content, 'base64'));
}
