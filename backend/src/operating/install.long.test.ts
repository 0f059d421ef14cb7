import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { freePort, startProgram } from '../test/process';
import { until } from '../test/until';
import { ROOT } from './test/command';
import { folderForSuite } from './test/services';

const scratch = folderForSuite();
const clone = join(scratch, 'clone');
// As in a shell of one's own: not under `npm run`, with none of the checkout's programs at hand.
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_)|NODE_ENV$|VITE)/.test(name)),
  ),
  PATH: process.env.PATH.split(':')
    .filter((folder) => !folder.endsWith('.bin'))
    .join(':'),
};
const run = async (cwd: string, command: string, ...words: string[]): Promise<string> =>
  (await promisify(execFile)(command, words, { cwd, env, maxBuffer: 2 ** 26 })).stdout.trim();

// The last commit, and nothing that was built or installed here.
await run(scratch, 'git', 'clone', '--quiet', ROOT, clone);

async function start(command: string, cwd: string, word: string, settings: object, ready: string) {
  const PORT = String(await freePort());
  const program = startProgram(command, [word], {
    cwd,
    env: { PATH: env.PATH, PORT, ...settings },
  });
  onTestFinished(async () => void (await program.stop()));
  await until(() => program.output().includes(ready) || program.child.exitCode !== null, 300_000);
  expect(program.output()).toContain(ready);
  return { ...program, url: `http://127.0.0.1:${PORT}` };
}

async function expectPages(url: string): Promise<void> {
  for (const page of ['/', '/console']) {
    const html = await (await fetch(url + page)).text();
    const script = await fetch(new URL(/<script[^>]* src="([^"]+)"/.exec(html)[1], url));
    expect(script.headers.get('content-type')).toContain('javascript');
  }
}

/** Joins the demo from the printed link, plays a class and earns a streak. Then serves. */
async function expectMainJob(command: string, cwd: string): Promise<void> {
  const demo = await start(command, cwd, 'demo', {}, 'Stop with Ctrl+C');
  await expectPages(demo.url);
  const headers = { 'content-type': 'application/json', authorization: '' };
  async function call(path: string, body?: object) {
    const request = { headers, method: body ? 'POST' : 'GET', body: JSON.stringify(body) };
    return (await fetch(`${demo.url}/api${path}`, request)).json();
  }
  const [, code] = /\/invite\/(\w+)/.exec(demo.output());
  const newcomer = { code, email: 'you@demo.test', password: 'a long password', firstName: 'Ana' };
  headers.authorization = `Bearer ${(await call('/auth/register', newcomer)).accessToken}`;
  const [{ id: sessionId }] = (await call('/sessions?category=yoga')).items;
  const { url } = await call(`/sessions/${sessionId}/media`);
  expect(await (await fetch(url, { headers: { range: 'bytes=4-7' } })).text()).toBe('ftyp');
  await call('/completions', { sessionId, completedAt: new Date(), timezone: 'UTC', minutes: 1 });
  expect(await call('/me/progress')).toMatchObject({ currentStreak: 1, totalMinutes: 1 });
  expect(await demo.stop()).toBe(0);

  const settings = { DATA_DIR: 'served', OPERATOR_EMAIL: 'operator@acme.test' };
  const served = await start(command, cwd, 'serve', settings, 'is listening');
  await expectPages(served.url);
  await until(() => existsSync(join(cwd, 'served/mail')));
}

async function expectInstallOf(source: string, name: string): Promise<void> {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', source);
  const installed = await run(folder, 'npm', 'ls', '--all', '--parseable');
  expect(installed).toContain('node_modules/fastify');
  expect(installed).not.toMatch(/node_modules\/(@?react|vite|typescript)/);
  await expectMainJob(join(folder, 'node_modules/.bin/respite'), folder);
}

test('installed from a git URL, the command runs the main job', async () => {
  await expectInstallOf(`git+file://${clone}`, 'from-git');
});

test('installed from a tarball, the command runs the main job', async () => {
  await run(clone, 'npm', 'ci', '--no-audit');
  expect(existsSync(join(clone, 'backend/dist')), 'npm ci leaves the build to its caller').toBe(
    false,
  );
  const tarball = await run(clone, 'npm', 'pack', '--silent');
  await expectInstallOf(join(clone, tarball), 'from-tarball');
});
