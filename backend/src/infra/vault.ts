import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { desc, eq } from 'drizzle-orm';
import { type Db, only } from './database/db';
import { secretKeyOf } from './secret-key';
import type { Settings } from './settings';
import { SetupError } from './setup-error';
import { dataKeys } from './tables';

export interface Vault {
  seal: (plain: Uint8Array | string) => Buffer;
  open: (sealed: Buffer) => Buffer;
  /**
   * A key for one purpose, such as signing links. It outlives a change of `SECRET_KEY`, but
   * `rotate-key --leaked` replaces it, so nothing that must last may depend on it.
   */
  keyFor: (purpose: string) => Buffer;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** With `older`, it also opens what that vault sealed. */
function vaultOf(secret: Buffer | string, older?: Vault): Vault {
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
      const plain = cipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
      try {
        return Buffer.concat([plain, cipher.final()]);
      } catch (error) {
        if (older) return older.open(sealed);
        throw error;
      }
    },
  };
}

/** Oldest first. Throws unless `secret` opens them all. */
export async function readDataKeys(db: Db, secret: string): Promise<{ id: number; key: Buffer }[]> {
  const rows = await db.select().from(dataKeys).orderBy(dataKeys.id);
  try {
    return rows.map(({ id, wrapped }) => ({ id, key: vaultOf(secret).open(wrapped) }));
  } catch {
    throw new SetupError('SECRET_KEY is not the key that this database was encrypted with.');
  }
}

const freshKey = (id: number, secret: string) => ({
  id,
  wrapped: vaultOf(secret).seal(randomBytes(32)),
});

export async function rewrapDataKeys(tx: Db, from: string, to: string): Promise<void> {
  await tx.select().from(dataKeys).for('update');
  for (const { id, key } of await readDataKeys(tx, from)) {
    const wrapped = vaultOf(to).seal(key);
    await tx.update(dataKeys).set({ wrapped }).where(eq(dataKeys.id, id));
  }
}

/** Instances that start from now on seal and sign with it. */
export async function addDataKey(tx: Db, secret: string): Promise<void> {
  const newest = only(await tx.select().from(dataKeys).orderBy(desc(dataKeys.id)));
  await tx.insert(dataKeys).values(freshKey(newest.id + 1, secret));
}

export async function openVault(db: Db, settings: Settings): Promise<Vault> {
  const secret = await secretKeyOf(settings);
  await db.insert(dataKeys).values(freshKey(1, secret)).onConflictDoNothing();
  let vault: Vault | undefined;
  for (const { key } of await readDataKeys(db, secret)) vault = vaultOf(key, vault);
  return vault as Vault;
}
