import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { Redis } from 'ioredis';
import { makeDataDir } from '../infra/data-dir';
import { only, rowsOf } from '../infra/database/db';
import { isSetUp, visitPostgres } from '../infra/database/postgres';
import { openFiles } from '../infra/files/open';
import { mailFolderOf, openTransport } from '../infra/mail/transport';
import { secretKeyOf } from '../infra/secret-key';
import { publicUrlOf, type Settings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';
import { readDataKeys } from '../infra/vault';
import { tryRelay } from './relay';

interface Check {
  name: string;
  /** Resolves to what it found, or throws what is wrong. */
  run: () => Promise<string>;
}

const OLDEST_POSTGRES = 15;

async function tryDatabase(settings: Settings): Promise<string> {
  if (!settings.DATABASE_URL) return 'No DATABASE_URL: the embedded database, for trials only.';
  return visitPostgres(settings.DATABASE_URL, async (db) => {
    const { version, writable } = only(
      await rowsOf<{ version: number; writable: boolean }>(
        db,
        sql`select current_setting('server_version_num')::int / 10000 as version,
          has_database_privilege(current_database(), 'create') and not pg_is_in_recovery() as writable`,
      ),
    );
    const server = `PostgreSQL ${version}`;
    if (version < OLDEST_POSTGRES) throw new SetupError(`${server}; ${OLDEST_POSTGRES} is needed.`);
    if (!writable) throw new SetupError('The user in DATABASE_URL cannot create tables there.');
    if (!(await isSetUp(db))) return `${server}, empty. The first start sets it up.`;
    await readDataKeys(db, await secretKeyOf(settings));
    return `${server}, and SECRET_KEY opens its data.`;
  });
}

async function tryRedis({ REDIS_URL }: Settings): Promise<string> {
  if (!REDIS_URL) return 'No REDIS_URL: run one instance only.';
  const redis = new Redis(REDIS_URL, { retryStrategy: null }).on('error', () => undefined);
  await once(redis, 'ready');
  await redis.set('respite:doctor', '', 'EX', 1);
  return 'Connected, and wrote a key.';
}

async function tryMail(settings: Settings): Promise<string> {
  if (!settings.SMTP_URL) return `No SMTP_URL: mail is saved in ${mailFolderOf(settings)}.`;
  await openTransport(settings, publicUrlOf(settings, settings.PORT)).verify?.();
  return 'The mail server accepts us. No mail was sent.';
}

async function tryStorage(settings: Settings): Promise<string> {
  await makeDataDir(settings);
  const files = await openFiles(settings);
  const key = `doctor/${randomUUID()}.txt`;
  await files.put(key, Buffer.from('Respite'));
  const part = await files
    .read(key, { start: 2, end: 4 })
    .then(text)
    .finally(() => files.remove(key));
  if (part !== 'spi') throw new SetupError('The store does not answer a byte range rightly.');
  return `Wrote, read and deleted a file in ${settings.S3_BUCKET ?? settings.DATA_DIR}.`;
}

export function checksFor(settings: Settings): Check[] {
  const relays = settings.TURN_URL?.map((url) => () => tryRelay(url, settings)) ?? [
    async () => 'No TURN_URL: calls work only where devices reach each other directly.',
  ];
  return [
    { name: 'Database', run: () => tryDatabase(settings) },
    { name: 'Redis', run: () => tryRedis(settings) },
    { name: 'Mail', run: () => tryMail(settings) },
    { name: 'Storage', run: () => tryStorage(settings) },
    ...relays.map((run) => ({ name: 'Relay', run })),
  ];
}
