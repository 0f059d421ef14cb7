import { subtle, type webcrypto } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { jwtVerify, SignJWT } from 'jose';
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

/** The sign-in that the token was issued for. Whether that still stands is for the database to say. */
export async function signInOf({ vault, clock }: Services, token = ''): Promise<string> {
  const options = { algorithms: ['HS256'], currentDate: clock.now() };
  const { payload } = await jwtVerify<{ sid: string }>(token, await keyOf(vault), options).catch(
    () => {
      throw signedOut();
    },
  );
  return payload.sid;
}
