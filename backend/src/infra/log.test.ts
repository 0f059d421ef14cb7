import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createLog } from './log';
import { readSettings } from './settings';

function parseFault(text: string): unknown {
  try {
    JSON.parse(text);
  } catch (error) {
    return error;
  }
}

test.each([
  [
    new DrizzleQueryError('insert', ['secret\n    at secret'], new Error('bad uuid: "secret"')),
    'bad uuid: "…"',
  ],
  [new Error('550 <secret@acme.test> is unknown'), '550 <…@…> is unknown'],
  [new Error('GET https://acme.test/a?signature=secret failed'), 'GET …://… failed'],
  [new Error('No route to postgres://respite:secret@host/respite'), 'No route to …://…'],
  [parseFault('secret words'), 'Not valid JSON'],
  ['a secret', 'A value that is not an Error'],
])('a logged fault keeps its cause and loses what is private: %#', async (err, message) => {
  let line = '';
  const log = await createLog(readSettings({}), { write: (text) => (line += text) });
  log.error({ err });
  expect(JSON.parse(line).err).toMatchObject({ message, stack: expect.stringContaining(' at ') });
  expect(line).not.toContain('secret');
});
