import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Db, only } from './database/db';
import type { Settings } from './settings';
import { SetupError } from './setup-error';
import { dataKeys } from './tables';

export interface Vault {
  seal: (plain: Uint8Array | string) => Buffer;
  open: (sealed: Buffer) => Buffer;
  /** A key for one purpose, such as signing links. It outlives a change of `SECRET_KEY`. */
  keyFor: (purpose: string) => Buffer;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function vaultOf(secret: Buffer | string): Vault {
  const keys = new Map<string, Buffer>();
  const keyFor = (purpose: string): Buffer => {
    const key = keys.get(purpose) ?? Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
    keys.set(purpose, key);
    return key;
  };
  return {
    keyFor,
    seal(plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', keyFor('encryption'), nonce);
      return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    open(sealed) {
      const nonce = sealed.subarray(0, NONCE_BYTES);
      const cipher = createDecipheriv('aes-256-gcm', keyFor('encryption'), nonce);
      cipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)),
        cipher.final(),
      ]);
    },
  };
}

async function secretOf({ SECRET_KEY, DATA_DIR }: Settings): Promise<string> {
  if (SECRET_KEY) return SECRET_KEY;
  const file = join(DATA_DIR, 'secret-key');
  if (!existsSync(file)) {
    await writeFile(`${file}.new`, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    await rename(`${file}.new`, file);
  }
  return (await readFile(file, 'utf8')).trim();
}

async function dataKeyOf(db: Db, settings: Settings): Promise<Buffer> {
  const wrapper = vaultOf(await secretOf(settings));
  await db
    .insert(dataKeys)
    .values({ id: 1, wrapped: wrapper.seal(randomBytes(32)) })
    .onConflictDoNothing();
  const { wrapped } = only(await db.select().from(dataKeys));
  try {
    return wrapper.open(wrapped);
  } catch {
    throw new SetupError('SECRET_KEY is not the key that this database was encrypted with.');
  }
}

export async function openVault(db: Db, settings: Settings): Promise<Vault> {
  return vaultOf(await dataKeyOf(db, settings));
}
