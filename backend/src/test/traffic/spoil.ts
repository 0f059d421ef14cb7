import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import * as z from 'zod';
import type { Endpoint } from '@respite/core/api/endpoint';
import { sampleOf, type Schema } from '../openapi';
import type { Sending, Target } from './exchange';

// Many of these pass a schema, and are there to trouble what lies behind it.
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud800', '\r\nBcc: other@new.test', '%', '_', '\\', "'", '{"}', '..', '<b>', '=1+1', '\u202e', 'ß'.repeat(60), '__proto__', 'constructor',
  '0', '-1', '999999999', '99999999999999999999', 'NaN', '00:00', '23:59', '24:00',
  '00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF', 'a@b.test', "o'neil+1@b.test",
  '0000-01-01', '2000-01-01', '2027-02-29', '2028-02-29', '2199-12-31', '9999-12-31', '2000-01', '2199-12',
  '0000-01-01T00:00:00Z', '2000-01-01T00:00:00Z', '2027-03-28T02:30:00+01:00', '2027-02-03T10:00:00.123456789Z', '2027-02-01T12:00:00+23:59', '2199-12-31T23:59:59Z',
  'UTC', 'utc', 'Pacific/Kiritimati', 'Etc/GMT+12', 'Mars/Olympus', 'EST', 'Factory',
];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 15, 2 ** 31, 2 ** 53, 1e308];
const WRONG_KINDS = [undefined, null, true, 7, 'seven', [], {}, [[]], [null], { length: 1e9 }];

type Draw = fc.GeneratorValue;
const oneOf = <Item>(draw: Draw, items: Item[]): Item => items[draw(fc.nat, items.length - 1)]!;
const around = (limit?: number) => (limit === undefined ? [] : [limit - 1, limit, limit + 1]);
const sample = (schema: Schema) => sampleOf(schema, randomUUID(), new Date('2027-02-01T12:00Z'));

function edgesOf(schema: Schema, value: unknown): unknown[] {
  if (schema.enum) return schema.enum;
  if (schema.type === 'string') {
    const long = around(schema.maxLength).flatMap((length) => [
      'a'.repeat(length),
      '😀'.repeat(length / 2),
    ]);
    return [...TEXTS, ...long, randomUUID(), String(value).toUpperCase()];
  }
  if (schema.items) {
    const item = (value as unknown[] | undefined)?.[0] ?? sample(schema.items);
    return [0, 2, ...around(schema.maxItems)].map((length) => Array(length).fill(item));
  }
  if (schema.type === 'boolean') return [true, false];
  return [...NUMBERS, ...around(schema.minimum), ...around(schema.maximum)];
}

/** Changes one place in `value`, chosen and filled by what its schema says. */
function spoilValue(draw: Draw, schema: Schema, value: unknown = sample(schema)): unknown {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return spoilValue(draw, oneOf(draw, alternatives), value);
  const roll = draw(fc.nat, 19);
  if (roll === 0) return draw(fc.jsonValue, { maxDepth: 3 });
  if (roll === 1) return oneOf(draw, WRONG_KINDS);
  const fields = Object.entries(schema.properties ?? {});
  if (fields.length > 0) {
    const [name, field] = oneOf(draw, fields);
    return { ...(value as object), [name]: spoilValue(draw, field, (value as never)?.[name]) };
  }
  if (schema.items && Array.isArray(value) && roll < 14)
    return [...value, spoilValue(draw, schema.items, value[0])];
  return oneOf(draw, edgesOf(schema, value));
}

function spoilFile(draw: Draw, file: ArrayBuffer): ArrayBuffer {
  const bytes = new Uint8Array(file.slice(0));
  // Headers are at the start, and it is they that are parsed.
  const at = draw(fc.nat, Math.min(bytes.length - 1, 700));
  if (draw(fc.boolean)) return file.slice(0, at);
  return bytes.fill(oneOf(draw, [0, 34, 127, 255]), at, at + draw(fc.nat, 8) + 1).buffer;
}

/** What can travel in a URL or a header. */
const asText = (value: unknown): string =>
  Buffer.from(typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toString();
const asTexts = (fields: unknown) =>
  Object.fromEntries(
    Object.entries(fields ?? {}).map(([name, value]) => [asText(name), asText(value)]),
  );

const described = (schema: z.ZodType) => z.toJSONSchema(schema, { io: 'input' }) as Schema;
const partsOf = (target: Target): Pick<Endpoint, 'body' | 'params' | 'query'> =>
  'name' in target ? { body: target.payload } : target;

/** Roughly, in how many places a request can be wrong. */
export function breadthOf(target: Target): number {
  const { body, params, query } = partsOf(target);
  const schemas = JSON.stringify([body, params, query].map((part) => part && described(part)));
  return schemas.split('"type"').length + ('uploadLimit' in target ? 10 : 0);
}

/** The request with one thing wrong, or at least unusual. */
export function spoil(draw: Draw, target: Target, sending: Sending): Sending {
  const { body, params, query } = partsOf(target);
  const spoilt = (schema: z.ZodType, value: unknown) => spoilValue(draw, described(schema), value);
  const oddText = () => encodeURIComponent(asText(oneOf(draw, TEXTS)));
  const { link, file } = sending;
  const ways: (false | undefined | (() => Sending))[] = [
    body && (() => ({ body: spoilt(body, sending.body) })),
    params && !link && (() => ({ params: asTexts(spoilt(params, sending.params)) })),
    query && (() => ({ query: asTexts(spoilt(query, sending.query)) })),
    file && (() => ({ file: spoilFile(draw, file as ArrayBuffer) })),
    !!link &&
      (() => ({
        link: link.replace(oneOf(draw, [/[^/]+(?=\?)/, /(?<=expires=)\d+/, /$/]), oddText()),
      })),
  ];
  const unasked = (): Sending => ({
    ...oneOf(draw, [
      { body: draw(fc.jsonValue) },
      { query: link ? undefined : { cursor: oddText() } },
    ]),
    headers: {
      [oneOf(draw, ['range', 'idempotency-key', 'content-type', 'authorization'])]: oneOf(draw, [
        oddText(),
        'bytes=-0',
        'bytes=9-1',
        'bytes=0-1,5-6',
      ]),
    },
  });
  const fitting = ways.filter((way) => !!way);
  return { ...sending, ...oneOf(draw, [...fitting, ...fitting, ...fitting, unasked])() };
}
