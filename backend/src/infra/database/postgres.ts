import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { pino } from 'pino';
import { type Log, reasonOf } from '../log';
import { paths } from '../paths';
import { SetupError } from '../setup-error';
import type { Database, Db } from './db';

const MIGRATION_LOCK = 7_377_483;
/** How a running server shows in `pg_stat_activity`. */
export const SERVER_NAME = 'respite';

/** Its first connection is already made, so a wrong address has been reported. */
async function connectPool(connectionString: string, name: string, log: Log): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString,
    application_name: name,
    max: 16,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // The locks of an instance that lost its power or network must not outlive it for long.
    idle_in_transaction_session_timeout: 60_000,
    options: '-c TimeZone=UTC -c jit=off',
  });
  // An 'error' event with no listener ends the process. The pool only listens to idle clients.
  const noteLoss = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', noteLoss));
  await pool.query('select 1').catch((error: unknown) => {
    throw new SetupError(`Cannot connect to DATABASE_URL: ${reasonOf(error)}`);
  });
  return pool;
}

function drizzleOn(pool: pg.Pool): NodePgDatabase {
  const config = { casing: 'snake_case' } as const;
  const db = drizzle(pool, config);
  const onClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  // When BEGIN fails, Drizzle never gives the connection back, and a few outages empty the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    const own = onClient.get(client) ?? drizzle(client, config);
    onClient.set(client, own);
    return own.transaction(work, options).finally(() => client.release());
  };
  return db;
}

async function migrateAlone(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: paths.migrations });
  } catch (error) {
    throw new SetupError(`Cannot set up the tables in DATABASE_URL: ${reasonOf(error)}`);
  } finally {
    // Ending the connection releases the lock.
    client.release(true);
  }
}

export async function openPostgres(connectionString: string, log: Log): Promise<Database> {
  const pool = await connectPool(connectionString, SERVER_NAME, log);
  await migrateAlone(pool);
  return {
    db: drizzleOn(pool),
    queue: { db: { executeSql: (text, values) => pool.query(text, values) } },
    close: () => pool.end(),
  };
}

/** For a command that works on the database as it finds it, with no migration. */
export async function visitPostgres<Result>(
  connectionString: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  const pool = await connectPool(connectionString, 'respite command', pino({ enabled: false }));
  return work(drizzleOn(pool)).finally(() => pool.end());
}

/** Whether a server has ever started on this database. */
export async function isSetUp(db: Db): Promise<boolean> {
  return (await db.$count(sql`pg_tables`, sql`tablename = 'data_keys'`)) > 0;
}
