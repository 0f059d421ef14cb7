import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { PgBoss } from 'pg-boss';
import { pino } from 'pino';
import { openEmbedded } from '../infra/database/embedded';
import { paths } from '../infra/paths';
import type { Environment } from '../infra/settings';

export interface TestDatabase {
  settings: Environment;
  drop: () => Promise<void>;
}

/** Tests that need real concurrency or a second process run only when this is set. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

/** Setting up PGlite takes seconds, so tests copy one that is made once for each set of migrations. */
async function embeddedTemplate(): Promise<string> {
  const version = createHash('sha256');
  for (const name of readdirSync(paths.migrations).filter((file) => file.endsWith('.sql'))) {
    version.update(readFileSync(join(paths.migrations, name)));
  }
  const template = join(
    paths.migrations,
    '../../.cache/pglite',
    version.digest('hex').slice(0, 12),
  );
  if (existsSync(template)) return template;
  const unfinished = `${template}.${randomUUID()}`;
  await mkdir(unfinished, { recursive: true });
  const database = await openEmbedded(unfinished, pino());
  await (await new PgBoss(database.queue).start()).stop();
  await database.close();
  // Another test process may have finished first.
  await rename(unfinished, template).catch(() => rm(unfinished, { recursive: true }));
  return template;
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function postgresDatabase(serverUrl: string): Promise<TestDatabase> {
  async function run(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `respite_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  return {
    settings: { DATABASE_URL: new URL(name, serverUrl).href },
    drop: () => run(`drop database ${name} with (force)`),
  };
}

export async function testDatabase(dataDir: string): Promise<TestDatabase> {
  if (process.env.TEST_DATABASE_URL) return postgresDatabase(process.env.TEST_DATABASE_URL);
  await cp(await embeddedTemplate(), dataDir, { recursive: true });
  return { settings: {}, drop: async () => undefined };
}
