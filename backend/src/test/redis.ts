import { afterAll } from 'vitest';
import { freePort, startProgram } from './process';
import { until } from './until';

/** One real Redis on loopback for a Vitest file. Resolves to its address. */
export async function redisForSuite(): Promise<string> {
  const port = String(await freePort());
  const redis = startProgram('redis-server', ['--bind', '127.0.0.1', '--port', port, '--save', '']);
  afterAll(() => redis.stop());
  await until(() => redis.output().includes('Ready to accept connections'));
  return `redis://127.0.0.1:${port}`;
}
