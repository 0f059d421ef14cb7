import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { afterAll } from 'vitest';

/** Receives what the Sentry SDK sends, on loopback. */
export async function sentryForSuite(): Promise<{ dsn: string; envelopes: string[] }> {
  const envelopes: string[] = [];
  const receiver = createServer(async (request, response) => {
    const zipped = request.headers['content-encoding'] === 'gzip';
    envelopes.push(await text(zipped ? request.pipe(createGunzip()) : request));
    response.end('{}');
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  afterAll(() => void receiver.close());
  return { dsn: `http://key@127.0.0.1:${(receiver.address() as AddressInfo).port}/1`, envelopes };
}
