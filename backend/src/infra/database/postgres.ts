import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { type Log, safeError } from '../log';
import { paths } from '../paths';
import { SetupError } from '../setup-error';
import type { Database } from './db';

const MIGRATION_LOCK = 7_377_483;

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    const { message, code } = safeError(error);
    throw new SetupError(`Cannot connect to DATABASE_URL: ${message || code}`);
  });
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: paths.migrations });
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = new pg.Pool({
    connectionString,
    max: 16,
    connectionTimeoutMillis: 15_000,
    options: '-c TimeZone=UTC -c jit=off',
  });
  // An 'error' event with no listener ends the process. The pool only listens to idle clients.
  const noteLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));
  await migrateAlone(pool);
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    queue: { db: { executeSql: (text, values) => pool.query(text, values) } },
    close: () => pool.end(),
  };
}
