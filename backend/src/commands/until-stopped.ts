import { flushReports } from '../infra/crash-reports';
import type { RunningServer } from '../server';

/** Past the 15 seconds that requests get and the 10 that jobs get. */
const STOP_LIMIT_MS = 28_000;

async function exit(code: number): Promise<never> {
  await flushReports();
  process.exit(code);
}

export function stopOnSignal(server: RunningServer): void {
  const { log } = server.services;
  // Node's own report of a crash would print the error whole, with a query's parameters.
  const crash = (err: unknown): void => {
    log.fatal({ err }, 'Respite is ending on a fault');
    void exit(1);
  };
  let stopping: Promise<unknown> | undefined;
  const stop = (): void => {
    if (stopping) return;
    log.info('Respite is stopping');
    setTimeout(() => crash(new Error('Stopping took too long.')), STOP_LIMIT_MS);
    stopping = server.stop().then(() => exit(0), crash);
  };
  process.on('SIGTERM', stop).on('SIGINT', stop).on('uncaughtException', crash);
}
