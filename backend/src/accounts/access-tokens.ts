import { subtle, type webcrypto } from 'node:crypto';
import { addMinutes, fromUnixTime } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Services } from '../infra/services';
import type { Vault } from '../infra/vault';
import { signedOut } from './refusals';

const LIFETIME_MINUTES = 15;
const keys = new WeakMap<Vault, Promise<webcrypto.CryptoKey>>();

function keyOf(vault: Vault): Promise<webcrypto.CryptoKey> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key =
    keys.get(vault) ??
    subtle.importKey('raw', new Uint8Array(vault.keyFor('access')), algorithm, false, [
      'sign',
      'verify',
    ]);
  keys.set(vault, key);
  return key;
}

export async function issueAccessToken(
  { vault, clock }: Services,
  signInId: string,
): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMinutes(clock.now(), LIFETIME_MINUTES))
    .sign(await keyOf(vault));
}

interface Claims {
  sid: string;
  exp: number;
}

/** Reads which sign-in a token was issued for. Whether that still stands is for the database to say. */
export function accessTokenReader({ vault, clock }: Services): (token?: string) => Promise<string> {
  // Checking a signature costs as much as a query, and a token comes back for 15 minutes.
  const genuine = new LRUCache<string, Claims>({ max: 20_000 });

  async function verify(token: string): Promise<Claims> {
    const options = { algorithms: ['HS256'], currentDate: clock.now() };
    const { payload } = await jwtVerify<Claims>(token, await keyOf(vault), options).catch(() => {
      throw signedOut();
    });
    genuine.set(token, payload);
    return payload;
  }

  return async (token = '') => {
    const { sid, exp } = genuine.get(token) ?? (await verify(token));
    if (clock.now() >= fromUnixTime(exp)) throw signedOut();
    return sid;
  };
}
