import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { assets } from '../../catalog/tables';
import type { Services } from '../../infra/services';

/** Everything that uploads have left, on disk and in the database. */
export async function storedFiles({ settings, db }: Services): Promise<object> {
  const entries = await readdir(join(settings.DATA_DIR, 'files'), {
    recursive: true,
    withFileTypes: true,
  });
  return {
    files: entries.filter((entry) => entry.isFile()).map(({ name }) => name),
    rows: await db.$count(assets),
  };
}
