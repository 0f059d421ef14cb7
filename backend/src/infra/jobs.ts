import { sql } from 'drizzle-orm';
import { fromDrizzle, PgBoss } from 'pg-boss';
import { afterCommit, batchesOf, type Database, type Db } from './database/db';
import { type Log, safeError } from './log';

export interface Queue<Data extends object> {
  /** Stored with `tx`, so the jobs exist if and only if it commits. Higher priorities go first. */
  add: (tx: Db, jobs: Data[], priority?: number) => Promise<void>;
}

/** Work that outlives a request. All of it may run twice or late, on any instance. */
export interface Jobs {
  /** A job that throws is tried again, with growing pauses, for about a week. */
  queue: <Data extends object>(
    name: string,
    run: (data: Data) => Promise<void>,
  ) => Promise<Queue<Data>>;
  /** Runs on one instance at the times of a cron line, in UTC. */
  repeat: (name: string, cron: string, run: () => Promise<unknown>) => Promise<void>;
  /** Runs a repeated job in a moment, without waiting for its time. Requests close together share one run. */
  hasten: (name: string) => void;
  stop: () => Promise<void>;
}

const RETRIES = { retryLimit: 5000, retryDelay: 1, retryBackoff: true, retryDelayMax: 120 };
const KEEPING = { deleteAfterSeconds: 3600, heartbeatSeconds: 30 };

export async function startJobs(database: Database, log: Log): Promise<Jobs> {
  const boss = new PgBoss(database.queue);
  boss.on('error', (err) => log.warn({ err }, 'The job queue met a fault'));
  await boss.start();
  const hastenedAt = new Map<string, number>();

  /** pg-boss stores what a job throws, so it gets only what is safe to keep. */
  async function attempt(job: string, run: () => Promise<unknown>, retries = 0): Promise<void> {
    const fault = await run().then(
      () => undefined,
      (err: unknown) => {
        // An error is also a crash report, and one for each job is enough.
        log[retries === 0 ? 'error' : 'warn']({ err, job, retries }, 'A job failed');
        return safeError(err);
      },
    );
    if (fault) throw new Error(fault.message);
  }

  return {
    async queue<Data extends object>(name: string, run: (data: Data) => Promise<void>) {
      await boss.createQueue(name, { ...RETRIES, ...KEEPING });
      const options = { pollingIntervalSeconds: 1 };
      const worker: string = await boss.work<Data>(name, options, async (jobs) => {
        for (const { data, retryCount } of jobs) await attempt(name, () => run(data), retryCount);
        boss.notifyWorker(worker);
      });
      return {
        async add(tx, jobs, priority = 0) {
          for (const batch of batchesOf(jobs)) {
            const inserts = batch.map((data) => ({ data, priority }));
            await boss.insert(name, inserts, { db: fromDrizzle(tx as never, sql) });
          }
          afterCommit(tx, () => boss.notifyWorker(worker));
        },
      } satisfies Queue<Data>;
    },
    async repeat(name, cron, run) {
      await boss.createQueue(name, { ...KEEPING, policy: 'exclusive', retryLimit: 0 });
      await boss.work(name, { pollingIntervalSeconds: 5 }, () => attempt(name, run));
      await boss.schedule(name, cron);
      // Catches up on whatever fell due while no server ran.
      await boss.send(name);
      hastenedAt.set(name, -Infinity);
    },
    hasten(name) {
      const last = hastenedAt.get(name);
      if (last === undefined || performance.now() - last < 1000) return;
      hastenedAt.set(name, performance.now());
      boss
        .send(name, null, { startAfter: 2 })
        .catch((err: unknown) => log.warn({ err }, 'A job could not be hastened'));
    },
    stop: () => boss.stop({ timeout: 10_000 }),
  };
}
