import { join } from 'node:path';
import type { Environment } from '../../infra/settings';
import { startProgram } from '../../test/process';

export const ROOT = join(import.meta.dirname, '../../../..');

/** What operators run. The system and long suites build it first. */
export const BUILT = join(ROOT, 'bin/respite.js');

/** Runs one `respite` command to its end. */
export async function respite(words: string[], settings: Environment) {
  const env = { PATH: process.env.PATH, ...settings };
  const program = startProgram(process.execPath, [BUILT, ...words], { env });
  return { status: await program.exited, output: program.output().trim() };
}
