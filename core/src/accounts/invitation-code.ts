import * as z from 'zod';

/** No 0, O, 1, I or L: codes are read from mail and typed by hand. */
export const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const CODE_LENGTH = 8;

/** Ignores letter case, spaces and dashes, including the dashes that phones and mail put in. */
export function tidyCode(typed: string): string {
  return typed.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

/** Any short text is accepted, so that a mistyped code gets the same answer as an unknown one. */
export const typedCode = z
  .string()
  .max(64, 'This code is too long.')
  .regex(/^[^\0]*$/, 'This code has a character that no code has.')
  .overwrite(tidyCode);
