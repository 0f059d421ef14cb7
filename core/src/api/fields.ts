import * as z from 'zod';

export const id = z.uuid('This is not a valid id.');

export const byId = z.object({ id });

const EARLIEST = Date.UTC(2000, 0, 1);
const LATEST = Date.UTC(2200, 0, 1);
const withinEra = (value: Date): boolean => +value >= EARLIEST && +value < LATEST;
const OUTSIDE_ERA = 'Use a date between the years 2000 and 2199.';

/** An ISO 8601 string on the wire and a Date on the server. */
export const instant = z.codec(
  z.iso.datetime({ offset: true, error: 'Use a time such as 2027-01-31T09:00:00Z.' }),
  z.date().refine(withinEra, OUTSIDE_ERA),
  { decode: (iso) => new Date(iso), encode: (date) => date.toISOString() },
);

export const day = z.iso
  .date('Use a date such as 2027-01-31.')
  .refine((value) => withinEra(new Date(value)), OUTSIDE_ERA);

export const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use a time such as 08:30.');

/** Only its shape: Hermes cannot be trusted with named zones, so the server checks that it exists. */
export const zoneName = z
  .string()
  .regex(/^[A-Za-z][\w+\-/]{0,63}$/, 'Use a time zone such as Europe/Paris.');

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long.')
  .regex(z.regexes.email, 'Enter an e-mail address such as name@company.com.');

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Text that a person typed. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This contains a character that cannot be saved.');
}

export function requiredText(maxLength: number): z.ZodString {
  return text(maxLength).min(1, 'This cannot be empty.');
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
