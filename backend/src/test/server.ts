import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Socket } from 'socket.io-client';
import { type Client, createClient } from '@respite/core/api/client';
import { type SavedMail, savedMails } from '../infra/mail/folder';
import type { Services } from '../infra/services';
import { type Environment, readSettings } from '../infra/settings';
import { mails } from '../infra/tables';
import { type RunningServer, startServer } from '../server';
import { type TestClock, testClock } from './clock';
import { testDatabase } from './database';
import { type People, peopleOf, type TestAccount } from './people';
import { freePort } from './process';
import { connectSocket } from './socket';
import { until } from './until';

process.env.TZ = 'UTC';

export interface TestOptions {
  /** The clock stands still here until it is moved. By default it ticks from the real time. */
  now?: Date | string;
  settings?: Environment;
  /** Runs each subject's `start`, which loads the starter library. */
  starterLibrary?: boolean;
}

export interface RawRequest {
  as?: TestAccount;
  /** Sent as JSON, or as it is when it is a string or bytes. */
  body?: unknown;
  headers?: Record<string, string>;
}

export interface RawAnswer {
  status: number;
  headers: Headers;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- whatever JSON or text came back
  body: any;
}

export interface TestServer extends People {
  url: string;
  clock: TestClock;
  readonly services: Services;
  /** What `startInstance` needs to run another process on the same PostgreSQL database. */
  settings: Environment;
  /** For open routes. An account has its own `call`. */
  call: Client['call'];
  /** Any request under /api, for statuses and malformed input. */
  request: (method: string, path: string, options?: RawRequest) => Promise<RawAnswer>;
  connect: (account: TestAccount) => Promise<Socket>;
  /** Waits for the mail queue to empty. */
  mailSent: () => Promise<unknown>;
  /** Waits likewise, and returns that address's mail, newest first. */
  mailTo: (email: string) => Promise<SavedMail[]>;
  /** Runs every subject's scheduled jobs once. In tests they never run by themselves. */
  runJobs: () => Promise<void>;
  /** Everything logged so far. */
  logs: () => string;
  /** On the same port and data. `whileDown` runs between the stop and the start. */
  restart: (whileDown?: () => unknown) => Promise<void>;
  stop: () => Promise<void>;
}

async function request(
  url: string,
  method: string,
  { as, body, headers }: RawRequest = {},
): Promise<RawAnswer> {
  const isBytes = body instanceof Uint8Array;
  const response = await fetch(url, {
    method,
    body: isBytes ? new Uint8Array(body) : typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      ...(body !== undefined && {
        'content-type': isBytes ? 'application/octet-stream' : 'application/json',
      }),
      ...(as && { authorization: `Bearer ${await as.accessToken()}` }),
      ...headers,
    },
  });
  const text = await response.text();
  const isJson = text && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** The real server on a database of its own: PostgreSQL when TEST_DATABASE_URL is set, else the embedded one. */
export async function startTestServer(options: TestOptions = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'respite-'));
  const database = options.settings?.DATABASE_URL ? undefined : await testDatabase(dataDir);
  const settings = {
    DATA_DIR: dataDir,
    REQUESTS_PER_MINUTE: '1000000',
    ...database?.settings,
    ...options.settings,
  };
  const port = String(await freePort());
  const url = `http://127.0.0.1:${port}`;
  const clock = testClock(options.now);
  let logs = '';

  const start = (): Promise<RunningServer> =>
    startServer(readSettings({ LOG_LEVEL: 'debug', PORT: port, ...settings }), {
      clock,
      logTo: {
        write(line) {
          logs += line;
          if (line.startsWith('{"level":50')) console.error(line);
        },
      },
      async prepare(services) {
        if (options.starterLibrary)
          for (const subject of services.subjects) await subject.start?.(services);
      },
    });
  let running = await start();
  const mailSent = () =>
    until(async () => (await running.services.db.$count(mails, eq(mails.status, 'queued'))) === 0);

  return {
    ...peopleOf(() => running.services, url),
    url,
    clock,
    settings,
    get services() {
      return running.services;
    },
    call: createClient({
      serverUrl: url,
      loadTokens: async () => null,
      saveTokens: async () => undefined,
    }).call,
    request: (method, path, raw) => request(`${url}/api${path}`, method, raw),
    connect: async (account) => connectSocket(url, await account.accessToken()),
    mailSent,
    async mailTo(email) {
      await mailSent();
      return (await savedMails(running.services.settings)).filter(({ to }) => to === email);
    },
    async runJobs() {
      const { services } = running;
      for (const job of services.subjects.flatMap(({ jobs = [] }) => jobs)) await job.run(services);
    },
    logs: () => logs,
    async restart(whileDown) {
      await running.stop();
      await whileDown?.();
      running = await start();
    },
    async stop() {
      await running.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
