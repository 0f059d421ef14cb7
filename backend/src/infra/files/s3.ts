import { Client, S3Error } from 'minio';
import type { Settings } from '../settings';
import type { Files } from './files';

const PART_BYTES = 8 * 1024 * 1024;

export function s3Files(endpoint: string, settings: Settings): Files {
  const { hostname, port, protocol } = new URL(endpoint);
  const bucket = settings.S3_BUCKET ?? '';
  const client = new Client({
    endPoint: hostname,
    port: Number(port) || undefined,
    useSSL: protocol === 'https:',
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
    partSize: PART_BYTES,
  });
  return {
    async put(key, source) {
      await client.putObject(bucket, key, source);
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
  };
}
