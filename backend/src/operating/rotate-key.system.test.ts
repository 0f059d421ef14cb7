import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dataKeys } from '../infra/tables';
import { postgresDatabase } from '../test/database';
import { startTestServer } from '../test/server';
import { respite } from './test/command';
import { leaveTraces, readTraces } from './test/traces';

const [OLD, NEW] = ['o'.repeat(32), 'n'.repeat(32)];
const now = '2027-03-01T08:00Z';

async function inUse(settings) {
  const server = await startTestServer({ now, settings });
  onTestFinished(server.stop);
  const { traces, member } = await leaveTraces(server);
  const before = await readTraces(server, traces);
  const { url: link } = (
    await server.request('GET', `/sessions/${before.program.sessionIds[0]}/media`, { as: member })
  ).body;
  const { accessToken, refreshToken } = member.tokens;
  const headers = { authorization: `Bearer ${accessToken}` };
  /** How the access token, refresh token and signed link from before are answered. */
  const oldSecrets = async () => [
    (await server.request('GET', '/me', { headers })).status,
    (await server.request('POST', '/auth/refresh', { body: { refreshToken } })).status,
    (await fetch(link)).status,
  ];
  return { server, traces, before, oldSecrets };
}

test('the key changes under a running server, and nothing is lost or ended', async () => {
  const { server, traces, before, oldSecrets } = await inUse({ SECRET_KEY: OLD });
  const settings = { ...server.settings, NEW_SECRET_KEY: NEW };
  expect(await respite(['rotate-key'], { ...settings, SECRET_KEY: 'x'.repeat(32) })).toEqual({
    status: 1,
    output: 'respite: SECRET_KEY is not the key that this database was encrypted with.',
  });
  expect(await respite(['rotate-key'], settings)).toMatchObject({ status: 0 });
  expect(await respite(['rotate-key'], settings), 'a repeat').toMatchObject({ status: 0 });
  expect(await oldSecrets()).toEqual([200, 200, 200]);

  await expect(server.restart()).rejects.toThrow('SECRET_KEY is not the key');
  await server.restart(() => (server.settings.SECRET_KEY = NEW));
  expect(await oldSecrets()).toEqual([200, 200, 200]);
  expect(await readTraces(server, traces)).toEqual(before);
});

test('after a leak, old tokens and links are worthless, and old messages still open', async () => {
  const { server, traces, before, oldSecrets } = await inUse({});
  const keyOnDisk = () => readFileSync(join(server.settings.DATA_DIR, 'secret-key'), 'utf8');
  const [oldKey, oldVault] = [keyOnDisk(), server.services.vault];
  const rotate = () => respite(['rotate-key', '--leaked'], server.settings);
  expect((await rotate()).output).toContain('Stop every instance first');
  expect(keyOnDisk()).toBe(oldKey);

  await server.restart(async () => expect(await rotate()).toMatchObject({ status: 0 }));
  expect(keyOnDisk()).not.toBe(oldKey);
  expect(await server.services.db.$count(dataKeys)).toBe(2);
  expect(await oldSecrets()).toEqual([401, 401, 403]);
  expect(await readTraces(server, traces)).toEqual(before);
  expect(() => oldVault.open(server.services.vault.seal('written since'))).toThrow();
});

test('a missing new key and an unused database each get one line', async () => {
  const database = await postgresDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.drop);
  const settings = { ...database.settings, SECRET_KEY: OLD };
  expect((await respite(['rotate-key'], settings)).output).toMatch(/^respite: Set NEW_SECRET_KEY/);
  expect((await respite(['rotate-key'], { ...settings, NEW_SECRET_KEY: NEW })).output).toBe(
    'respite: No server has used this database, so it has no key to change.',
  );
});
