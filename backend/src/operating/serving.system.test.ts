import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { json } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { Redis } from 'ioredis';
import { expect, onTestFinished, test } from 'vitest';
import { sentryForSuite } from '../chat/test/sentry';
import { freePort, startInstance } from '../test/process';
import { connectSocket, nextEvent } from '../test/socket';
import { serverForSuite } from '../test/suite';
import { until } from '../test/until';
import { BUILT } from './test/command';
import { redisForSuite } from './test/services';

const [sentry, redis] = [await sentryForSuite(), await redisForSuite()];
const SECRET_KEY = 'k'.repeat(32);
const server = await serverForSuite({ settings: { REDIS_URL: redis.url, SECRET_KEY } });
const member = await server.addAccount('member');

async function instanceWith(settings, nodeOptions = []) {
  const instance = await startInstance({ ...server.settings, ...settings }, [
    ...nodeOptions,
    BUILT,
  ]);
  onTestFinished(async () => void (await instance.stop()));
  return instance;
}

test('on SIGTERM a request under way is answered, sockets are told to reconnect, and no more come in', async () => {
  const instance = await instanceWith({});
  const socket = await connectSocket(instance.url, await member.accessToken());
  const lost = nextEvent(socket, 'disconnect');
  const signingIn = request(`${instance.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signingIn, 'continue');

  const exited = instance.stop('SIGTERM');
  expect(await lost).toBe('transport close');
  await expect(fetch(`${instance.url}/api/health`)).rejects.toThrow('fetch failed');
  signingIn.end(JSON.stringify({ email: member.email, password: member.password }));
  const [answer] = await once(signingIn, 'response');
  expect(await json(answer)).toMatchObject({ user: { id: member.id } });
  expect(await exited).toBe(0);
});

test('a public server sends security headers with pages, answers and refusals', async () => {
  const { url } = await instanceWith({
    PUBLIC_URL: 'https://respite.test',
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    ...{ TURN_URL: 'turn:127.0.0.1', TURN_SECRET: 'unused' },
  });
  for (const path of ['/', '/console', '/invite/ABCD2345', '/api/health', '/api/me']) {
    expect(Object.fromEntries((await fetch(url + path)).headers), path).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /frame-ancestors 'self'.*script-src 'self';/,
      ),
      'strict-transport-security': expect.stringContaining('max-age=31536000'),
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  }
});

test('a crash is logged and reported before the process ends, with nothing personal', async () => {
  const fault = `new Error('No mailbox ana@acme.test at https://acme.test/reset/SECRET')`;
  const crashing = `data:text/javascript,process.on('SIGUSR2', () => Promise.reject(${fault}))`;
  const instance = await instanceWith({ SENTRY_DSN: sentry.dsn }, ['--import', crashing]);
  expect(await instance.stop('SIGUSR2')).toBe(1);
  const lines = instance.output().trim().split('\n');
  const message = 'No mailbox …@… at …://…';
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ level: 60, err: expect.objectContaining({ message }) }),
  );
  const events = sentry.envelopes.map((sent) => JSON.parse(sent.split('\n')[2]));
  expect(events.flatMap(({ exception }) => exception?.values ?? [])).toMatchObject([
    { value: message },
  ]);
});

test('a transaction whose connection is lost before it begins gives that connection back', async () => {
  const { db } = server.services;
  const pool = db.$client;
  // More often than the pool has connections.
  for (let loss = 0; loss < 20; loss += 1) {
    const { connect } = pool;
    pool.connect = async (...callback) => {
      if (callback.length > 0) return connect.apply(pool, callback);
      pool.connect = connect;
      const client = await pool.connect();
      client.connection.stream.destroy();
      return client;
    };
    await expect(db.transaction(async () => undefined)).rejects.toThrow('begin');
  }
  expect((await db.transaction((tx) => tx.execute(sql`select 1 as one`))).rows).toEqual([
    { one: 1 },
  ]);
});

test('a database that goes silent fails readiness and shows in the metrics', async () => {
  const database = new URL(server.settings.DATABASE_URL);
  const { hostname, port } = database;
  const links = [];
  let silent = false;
  database.host = `127.0.0.1:${await freePort()}`;
  const between = createServer((link) => {
    links.push(link.on('error', () => undefined));
    if (!silent) pipeline(link, connect(Number(port), hostname), link, () => undefined);
  }).listen(Number(database.port), database.hostname);
  const METRICS_PORT = String(await freePort());
  const { url } = await instanceWith({ DATABASE_URL: database.href, METRICS_PORT });
  onTestFinished(() => {
    between.close();
    for (const link of links) link.destroy();
  });

  silent = true;
  for (const link of links) link.unpipe();
  expect((await fetch(`${url}/api/health`)).status).toBe(503);
  const metrics = await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`);
  expect(await metrics.text()).toContain('respite_service_up{service="database"} 0');
});

test('an event leaves Redis after a minute', async () => {
  const client = new Redis(redis.url);
  onTestFinished(() => client.disconnect());
  await client
    .multi()
    .del('socket.io')
    .xadd('socket.io', Date.now() - 61_000, 'old', '')
    .exec();
  const recent = await client.xadd('socket.io', '*', 'recent', '');
  const fields = async () => (await client.xrange('socket.io', '-', recent)).flat(2);
  await until(async () => !(await fields()).includes('old'));
  expect(await fields()).toContain('recent');
});

test('metrics are on their own port, and requests go on while Redis is away', async () => {
  const METRICS_PORT = String(await freePort());
  const instance = await instanceWith({ METRICS_PORT });
  const metrics = async () => (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  await until(async () => (await metrics()).includes('respite_service_up{service="redis"} 1'));
  const token = await member.accessToken();
  const socket = await connectSocket(instance.url, token);
  const sentToCatchUp = nextEvent(socket, 'disconnect');

  await redis.stop();
  const headers = { authorization: `Bearer ${token}` };
  expect((await fetch(`${instance.url}/api/sessions/${member.id}`, { headers })).status).toBe(404);
  expect((await metrics()).split('\n')).toEqual(
    expect.arrayContaining([
      'respite_http_request_seconds_count{method="GET",route="/api/sessions/:id",status="404"} 1',
      'respite_service_up{service="database"} 1',
      'respite_service_up{service="redis"} 0',
      'respite_sockets 1',
    ]),
  );
  expect((await metrics()) + instance.output()).not.toContain(member.id);
  expect(await (await fetch(`${instance.url}/metrics`)).text()).not.toContain('respite_sockets');

  await redis.start();
  expect(await sentToCatchUp).toBe('transport close');
});
