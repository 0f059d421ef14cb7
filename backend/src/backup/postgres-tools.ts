import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Settings } from '../infra/settings';
import { SetupError } from '../infra/setup-error';

export function databaseUrlOf({ DATABASE_URL, DATA_DIR }: Settings): string {
  if (DATABASE_URL) return DATABASE_URL;
  throw new SetupError(`This needs DATABASE_URL. To keep a trial, stop it and copy ${DATA_DIR}.`);
}

export async function runTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  options: string[],
): Promise<void> {
  // Every user of the machine can read a command line, so the password goes beside it.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(tool, ['--no-password', `--dbname=${url}`, ...options], { env }).catch(
    ({ code, stderr }: { code: unknown; stderr: string }) => {
      throw new SetupError(
        code === 'ENOENT'
          ? `${tool} is not on the PATH. Install the PostgreSQL client.`
          : (stderr.split('\n')[0] ?? ''),
      );
    },
  );
}
