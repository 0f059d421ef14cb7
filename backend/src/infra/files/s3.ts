import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client, S3Error } from 'minio';
import { timedOut } from '../deadline';
import { reasonOf } from '../log';
import type { Settings } from '../settings';
import { SetupError } from '../setup-error';
import type { Files } from './files';

const PART_BYTES = 8 * 1024 * 1024;
const SILENCE_SECONDS = 30;

/** The client would wait for ever. Once a reply has begun, the pause may be a player's own. */
function impatient({ request }: Pick<typeof http, 'request'>): typeof http.request {
  return (...given: unknown[]) => {
    const sent = request(...(given as Parameters<typeof request>));
    return sent
      .setTimeout(SILENCE_SECONDS * 1000, () => sent.destroy(timedOut(SILENCE_SECONDS)))
      .on('response', () => sent.setTimeout(0));
  };
}

export async function s3Files(endpoint: string, settings: Settings): Promise<Files> {
  const { hostname, port, protocol } = new URL(endpoint);
  const bucket = settings.S3_BUCKET ?? '';
  const useSSL = protocol === 'https:';
  const client = new Client({
    endPoint: hostname,
    port: Number(port) || undefined,
    useSSL,
    transport: { request: impatient(useSSL ? https : http) },
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
    partSize: PART_BYTES,
    // A store may answer 500 in passing. SeaweedFS does while it makes room for a new bucket.
    retryOptions: { maximumRetryCount: 6, maximumDelayMs: 3000 },
  });
  const exists = await client.bucketExists(bucket).catch((error: unknown) => {
    throw new SetupError(`Cannot use S3_BUCKET at S3_ENDPOINT: ${reasonOf(error)}`);
  });
  if (!exists)
    throw new SetupError(`There is no bucket ${bucket} at S3_ENDPOINT. Create it first.`);
  return {
    async put(key, source) {
      if (Buffer.isBuffer(source)) return void (await client.putObject(bucket, key, source));
      // The client never notices that a stream has failed: it would hang, and leave parts behind.
      const folder = await mkdtemp(join(tmpdir(), 'respite-upload-'));
      try {
        await writeFile(join(folder, 'upload'), source);
        await client.fPutObject(bucket, key, join(folder, 'upload'));
      } finally {
        await rm(folder, { recursive: true });
      }
    },
    size: (key) =>
      client.statObject(bucket, key).then(
        ({ size }) => size,
        (error: unknown) => {
          if (error instanceof S3Error && error.code === 'NotFound') return undefined;
          throw error;
        },
      ),
    read: (key, range) =>
      range
        ? client.getPartialObject(bucket, key, range.start, range.end - range.start + 1)
        : client.getObject(bucket, key),
    remove: (key) => client.removeObject(bucket, key),
    async *keys() {
      for await (const { name } of client.listObjectsV2(bucket, '', true)) yield name as string;
    },
  };
}
