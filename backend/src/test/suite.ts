import { afterAll } from 'vitest';
import { startTestServer, type TestOptions, type TestServer } from './server';

/** One server for a Vitest file: `const server = await serverForSuite({ now: '2027-02-01T12:00Z' })`. */
export async function serverForSuite(options?: TestOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.stop);
  return server;
}
