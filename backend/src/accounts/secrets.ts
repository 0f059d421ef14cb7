import { createHash, randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { CODE_ALPHABET } from '@respite/core/accounts/invitation-code';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const randomCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Enough for a random secret, which cannot be guessed from its hash. */
export const digestOf = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

// Keyboards differ in how they compose accented letters.
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

/** With no stored hash it still does the work, so that its duration tells nothing. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, password.normalize());
  await hashPassword(password);
  return false;
}
