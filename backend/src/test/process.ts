import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import type { Environment } from '../infra/settings';
import { until } from './until';

export interface Program {
  child: ChildProcess;
  output: () => string;
  exited: Promise<number | null>;
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export function startProgram(
  command: string,
  input: string[],
  options: SpawnOptions = {},
): Program {
  const child = spawn(command, input, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(() => child.exitCode);
  return {
    child,
    exited,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}

const FROM_SOURCES = ['--import', 'tsx', join(import.meta.dirname, '../cli.ts')];

/** Runs the `respite` command with no setting but those given. `entry` is what Node is to run. */
export function runRespite(command: string, settings: Environment, entry = FROM_SOURCES): Program {
  const env = { PATH: process.env.PATH, ...settings };
  return startProgram(process.execPath, [...entry, command], { env });
}

/** `respite serve` in a process of its own, on the real clock. */
export async function startInstance(
  settings: Environment,
  entry?: string[],
): Promise<Program & { url: string }> {
  const port = settings.PORT ?? String(await freePort());
  const program = runRespite('serve', { ...settings, PORT: port, LOG_LEVEL: 'info' }, entry);
  await until(
    () => program.output().includes('is listening') || program.child.exitCode !== null,
    180_000,
  );
  if (program.child.exitCode !== null) throw new Error(program.output());
  return { ...program, url: `http://127.0.0.1:${port}` };
}

/** From below the range that the system hands out, where no other connection can take it meanwhile. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(10_000 + Math.floor(Math.random() * 20_000), '127.0.0.1');
  const taken = await once(probe, 'listening').then(
    () => false,
    () => true,
  );
  if (taken) return freePort();
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
