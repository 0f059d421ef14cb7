import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { signIns } from '../accounts/tables';
import type { Db } from '../infra/database/db';
import { openDatabase } from '../infra/database/open';
import { isSetUp, SERVER_NAME, visitPostgres } from '../infra/database/postgres';
import { createLog } from '../infra/log';
import { keyFileOf, keyIn, secretKeyOf } from '../infra/secret-key';
import { readSettings, type Settings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';
import { addDataKey, readDataKeys, rewrapDataKeys } from '../infra/vault';

async function onDatabase(settings: Settings, work: (db: Db) => Promise<void>): Promise<void> {
  const unused = new SetupError('No server has used this database, so it has no key to change.');
  if (settings.DATABASE_URL) {
    return visitPostgres(settings.DATABASE_URL, async (db) =>
      (await isSetUp(db)) ? work(db) : Promise.reject(unused),
    );
  }
  if (!existsSync(join(settings.DATA_DIR, 'database'))) throw unused;
  const { db, close } = await openDatabase(settings, await createLog(settings));
  await work(db).finally(close);
}

/**
 * The old key and any backup give away the data key, and with it every token's signature. A
 * refresh token's successor is derived from that key too, so no sign-in can be carried over.
 */
async function replaceGuardedKeys(tx: Db, secret: string): Promise<void> {
  const isServer = sql`application_name = ${SERVER_NAME} and datname = current_database()`;
  if ((await tx.$count(sql`pg_stat_activity`, isServer)) > 0) {
    throw new SetupError('Stop every instance first: a running one would keep the leaked keys.');
  }
  await addDataKey(tx, secret);
  await tx.delete(signIns);
}

export async function rotateKey({ leaked }: { leaked?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  const { SECRET_KEY, NEW_SECRET_KEY } = settings;
  if (SECRET_KEY && !NEW_SECRET_KEY) {
    throw new SetupError('Set NEW_SECRET_KEY, for example to the output of: openssl rand -hex 32');
  }
  const keyFile = keyFileOf(settings);
  if (!SECRET_KEY && !existsSync(keyFile)) {
    throw new SetupError(`Set SECRET_KEY to the key in use. There is none in ${keyFile}.`);
  }

  await onDatabase(settings, async (db) => {
    const from = await secretKeyOf(settings);
    if (from === NEW_SECRET_KEY) throw new SetupError('NEW_SECRET_KEY is the key in use.');
    // A generated key is on disk before the database depends on it, so a repeat finishes the job.
    const to = NEW_SECRET_KEY ?? (await keyIn(`${keyFile}.next`));
    const isDone = await readDataKeys(db, to).then(Boolean, () => false);
    await db.transaction(async (tx) => {
      if (!isDone) await rewrapDataKeys(tx, from, to);
      if (leaked) await replaceGuardedKeys(tx, to);
    });
    if (!NEW_SECRET_KEY) await rename(`${keyFile}.next`, keyFile);
  });

  const next = NEW_SECRET_KEY
    ? 'Set SECRET_KEY to it on every instance. Backups made so far still need the old key.'
    : `It is in ${keyFile}.`;
  console.log(`The new key is in use${leaked ? ', and everyone is signed out' : ''}. ${next}`);
}
