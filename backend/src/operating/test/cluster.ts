import { createClient } from '@respite/core/api/client';
import { afterAll } from 'vitest';
import type { Db } from '../../infra/database/db';
import { visitPostgres } from '../../infra/database/postgres';
import type { TestAccount } from '../../test/people';
import { freePort, runRespite } from '../../test/process';
import { startTestServer, type TestServer } from '../../test/server';
import { BUILT } from './command';
import { nginxForSuite } from './nginx';
import {
  folderForSuite,
  postgresForSuite,
  prints,
  redisForSuite,
  serviceForSuite,
  smtpForSuite,
  storeForSuite,
} from './services';

/** The same person, calling another address. */
export function through({ url }: { url: string }, account: TestAccount): TestAccount {
  const { call } = createClient({
    serverUrl: url,
    loadTokens: async () => ({ ...account.tokens, accessToken: await account.accessToken() }),
    saveTokens: async () => undefined,
  });
  return { ...account, call };
}

/**
 * Two built instances behind nginx, which share nothing but real services. `populate` gets a third
 * server, which is stopped before they start.
 */
export async function clusterForSuite<Cast>(populate: (server: TestServer) => Promise<Cast>) {
  const newBucket = await storeForSuite();
  const postgres = await postgresForSuite();
  const [redis, smtp] = [await redisForSuite(), await smtpForSuite()];
  const ports = [await freePort(), await freePort()];
  const nginx = await nginxForSuite(ports);
  const settings = {
    ...(await newBucket()),
    DATABASE_URL: postgres.url,
    REDIS_URL: redis.url,
    SMTP_URL: smtp.url,
    PUBLIC_URL: nginx.url,
    SECRET_KEY: 'k'.repeat(32),
  };
  const founder = await startTestServer({ settings });
  const cast = await populate(founder).finally(founder.stop);

  const programs: { output: () => string }[] = [];
  async function startOne(port: number) {
    const metricsPort = String(await freePort());
    const own = { PORT: String(port), METRICS_PORT: metricsPort, DATA_DIR: folderForSuite() };
    const service = await serviceForSuite(() => {
      const program = runRespite('serve', { ...settings, ...own, LOG_LEVEL: 'debug' }, [BUILT]);
      programs.push(program);
      return program;
    }, prints('is listening'));
    const metrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
    return { ...service, metrics, url: `http://127.0.0.1:${port}` };
  }
  const [first, second] = await Promise.all([startOne(ports[0]!), startOne(ports[1]!)]);
  const logs = () => programs.map(({ output }) => output()).join('') + nginx.logs();
  afterAll(() => new Set(logs().match(/"level":60.*/g)).forEach((fault) => console.error(fault)));
  return {
    ...{ cast, first, second, nginx, postgres, redis, smtp },
    onDatabase: <Result>(work: (db: Db) => Promise<Result>) => visitPostgres(postgres.url, work),
    /** Of every instance that has run, and of nginx. */
    logs,
  };
}
