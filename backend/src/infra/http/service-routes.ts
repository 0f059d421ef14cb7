import { extname } from 'node:path';
import { sql } from 'drizzle-orm';
import { serviceApi } from '@respite/core/api/service-api';
import { PROBE_SECONDS, within } from '../deadline';
import { notFound } from '../errors';
import type { Services } from '../services';
import type { Route } from './route';
import { sendBytes } from './send-bytes';

/** Anything else is served as a download, so that no stored file can act as a page. */
const FILE_TYPES: Record<string, string> = {
  '.mp4': 'video/mp4',
  '.m4a': 'audio/mp4',
  '.vtt': 'text/vtt; charset=utf-8',
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.webp': 'image/webp',
};

export function serviceRoutes(route: Route, { db, files, settings }: Services): void {
  route(serviceApi.health, async () => {
    await within(PROBE_SECONDS, db.execute(sql`select 1`));
    return { ok: true as const };
  });

  route(serviceApi.crashReports, () => ({ dsn: settings.SENTRY_DSN ?? null }));

  let openapi: Buffer | undefined;
  route(serviceApi.openapi, async ({ reply }) => {
    openapi ??= Buffer.from(JSON.stringify(reply.server.swagger()));
    await reply.type('application/json').send(openapi);
  });

  route(serviceApi.file, async ({ params, reply }) => {
    const key = `${params.folder}/${params.name}`;
    const size = await files.size(key);
    if (size === undefined) throw notFound('That file');
    reply.header('cache-control', 'private, max-age=604800, immutable');
    reply.header('access-control-allow-origin', '*');
    const type = FILE_TYPES[extname(key)] ?? 'application/octet-stream';
    await sendBytes(reply, { type, size, read: (range) => files.read(key, range) });
  });
}
