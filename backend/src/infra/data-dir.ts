import { mkdir } from 'node:fs/promises';
import type { Settings } from './settings';
import { SetupError } from './setup-error';

/** It holds mail, files and perhaps the secret key, so only its owner may look inside. */
export async function makeDataDir({ DATA_DIR }: Settings): Promise<void> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 }).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(`Cannot use ${DATA_DIR} as DATA_DIR (${code}).`);
    },
  );
}
