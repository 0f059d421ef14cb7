import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const LIBRARY = fileURLToPath(new URL('../../library', import.meta.url));
export const CACHE = fileURLToPath(new URL('../../.cache', import.meta.url));

export const run = promisify(execFile);

/** Leaves out version strings, so that the same source gives the same bytes. */
export const MP4 = '-bitexact -map_metadata -1 -movflags +faststart'.split(' ');

export function ffmpeg(...options: (string | string[])[]): ReturnType<typeof run> {
  return run('ffmpeg', ['-y', '-hide_banner', '-nostats', ...options.flat()]);
}

export const fingerprint = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 20);
