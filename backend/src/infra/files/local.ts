import { randomUUID } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { mkdir, open, opendir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Files } from './files';

const UNFINISHED = '.unfinished';

export function localFiles(root: string): Files {
  return {
    async put(key, source) {
      const path = join(root, key);
      const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
      await mkdir(dirname(path), { recursive: true });
      try {
        await writeFile(unfinished, source, { flush: true });
        await rename(unfinished, path);
      } finally {
        await rm(unfinished, { force: true });
      }
    },
    size: async (key) => statSync(join(root, key), { throwIfNoEntry: false })?.size,
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    remove: (key) => rm(join(root, key), { force: true }),
    async *keys() {
      const entries = existsSync(root) ? await readdir(root, { withFileTypes: true }) : [];
      for (const { name: folder } of entries.filter((entry) => !entry.isFile())) {
        for await (const { name } of await opendir(join(root, folder)))
          if (!name.endsWith(UNFINISHED)) yield `${folder}/${name}`;
      }
    },
  };
}
