import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import manifest from '../../../package.json' with { type: 'json' };
import { postgresDatabase } from '../test/database';
import { startTestServer } from '../test/server';
import { loadData, saveData } from './test/saved-data';
import { folderForSuite } from './test/services';
import { leaveTraces, readTraces } from './test/traces';

/** One file for each release. None is ever edited. */
const RELEASES = join(import.meta.dirname, 'test/releases');
const SECRET_KEY = 'the key of the upgrade fixtures, and of nothing else';
const now = '2027-03-01T08:00Z';
const scratch = folderForSuite();

test('this version has its data saved for later ones', async () => {
  const file = join(RELEASES, `${manifest.version}.json`);
  const wasSaved = existsSync(file);
  if (!wasSaved) {
    const server = await startTestServer({ now, settings: { SECRET_KEY } });
    onTestFinished(server.stop);
    const { traces, member } = await leaveTraces(server);
    const answers = await readTraces(server, traces);
    const data = await saveData(server.services);
    writeFileSync(file, JSON.stringify({ traces, tokens: member.tokens, answers, data }));
  }
  expect(wasSaved, `${file} has just been written. Commit it.`).toBe(true);
});

test.each(readdirSync(RELEASES))('the data of %s opens whole', async (name) => {
  const { traces, tokens, answers, data } = JSON.parse(readFileSync(join(RELEASES, name), 'utf8'));
  const database = await postgresDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.drop);
  const settings = { ...database.settings, SECRET_KEY, DATA_DIR: join(scratch, name) };
  await loadData(data, settings.DATABASE_URL, settings.DATA_DIR);

  const server = await startTestServer({ now, settings });
  onTestFinished(server.stop);
  await server.runJobs();
  expect(await readTraces(server, traces)).toEqual(answers);
  expect((await server.request('POST', '/auth/refresh', { body: tokens })).status).toBe(200);
});
