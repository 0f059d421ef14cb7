import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { onPostgres } from '../test/database';
import { freePort, runRespite } from '../test/process';
import { serverForSuite } from '../test/suite';

const server = await serverForSuite();
const unused = join(server.settings.DATA_DIR, 'unused');

async function refusalOf(settings) {
  const program = runRespite('serve', { DATA_DIR: unused, ...settings });
  expect(await program.exited).toBe(1);
  expect(existsSync(unused)).toBe(false);
  const lines = program.output().trim().split('\n');
  expect(lines).toHaveLength(1);
  return lines[0];
}

test('a busy port gets one line, and no data is touched', async () => {
  expect(await refusalOf({ PORT: new URL(server.url).port })).toContain('already in use');
});

test('a bad setting gets one line that names it', async () => {
  expect(await refusalOf({ PORT: 'eighty' })).toContain('PORT: must be a whole number');
});

test('a public address without real services names what is missing', async () => {
  expect(await refusalOf({ PUBLIC_URL: 'https://respite.test' })).toContain(
    'DATABASE_URL, SMTP_URL, SECRET_KEY, TURN_URL, TURN_SECRET',
  );
});

test('a data folder in use, or on PostgreSQL a wrong key, stops start-up', async () => {
  const settings = {
    ...server.settings,
    PORT: String(await freePort()),
    SECRET_KEY: 'x'.repeat(32),
  };
  expect(await refusalOf(settings)).toContain(
    onPostgres ? 'SECRET_KEY is not the key' : 'in use by another process',
  );
});

test.each(['{"email":', '[]', '', 'null'])('the malformed body %j gets 400', async (body) => {
  const answer = await server.request('POST', '/auth/login', { body });
  expect(answer).toMatchObject({ status: 400, body: { code: 'bad_input', field: 'body' } });
});
