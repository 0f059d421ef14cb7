import type { Services } from './infra/services';

/** What `serve` and `demo` both do before they answer: load what ships with us, and start the sweeps. */
export async function startSubjects(services: Services): Promise<void> {
  for (const { start, jobs = [] } of services.subjects) {
    await start?.(services);
    for (const { name, cron, run } of jobs)
      await services.jobs.repeat(name, cron, () => run(services));
  }
}
