import { count, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Redis } from 'ioredis';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { type Db, rowsOf } from './database/db';
import { PROBE_SECONDS, within } from './deadline';
import { listen } from './http/listen';
import type { Services } from './services';
import { mails } from './tables';

const SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10];

function timeRequests(app: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'respite_http_request_seconds',
    help: 'Answered requests, by the pattern of their route.',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'other', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

async function readQueues(db: Db) {
  const mail = await db
    .select({ status: mails.status, value: count() })
    .from(mails)
    .groupBy(mails.status);
  const jobs = await rowsOf<{ name: string; state: string; value: number }>(
    db,
    sql`select name, state::text, count(*)::int as value from pgboss.job group by name, state`,
  );
  return { mail, jobs };
}

/** Returns the function that reads every gauge afresh. */
function watchState({ db, live }: Services, redis: Redis | undefined, registry: Registry) {
  const gauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
    new Gauge({ name: `respite_${name}`, help, labelNames, registers: [registry] });
  const sockets = gauge('sockets', 'Sockets open on this instance.');
  const up = gauge('service_up', 'Whether this instance reaches a service.', 'service');
  const mail = gauge('mails', 'Mail that has not gone out, on all instances.', 'status');
  const jobs = gauge(
    'jobs',
    'Jobs that wait, run or lately ended, on all instances.',
    'name',
    'state',
  );

  return async (): Promise<void> => {
    // A scrape matters most while the database is away.
    const queues = await within(PROBE_SECONDS, readQueues(db)).catch(() => undefined);
    sockets.set(live.io.sockets.sockets.size);
    up.set({ service: 'database' }, queues ? 1 : 0);
    if (redis) up.set({ service: 'redis' }, redis.status === 'ready' ? 1 : 0);
    mail.reset();
    jobs.reset();
    for (const { value, ...labels } of queues?.mail ?? []) mail.set(labels, value);
    for (const { value, ...labels } of queues?.jobs ?? []) jobs.set(labels, value);
  };
}

/** On a port of its own, which no proxy rule can expose by mistake. Returns the function that closes it. */
export async function serveMetrics(
  port: number,
  { app, services, redis }: { app: FastifyInstance; services: Services; redis?: Redis },
): Promise<() => Promise<void>> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  timeRequests(app, registry);
  const refresh = watchState(services, redis, registry);
  const listener = await listen(services.settings.METRICS_HOST, port);
  listener.answerWith(async ({ url }, response) => {
    if (url !== '/metrics') return void response.writeHead(404).end();
    await refresh();
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  return listener.drain;
}
