import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { createGate } from './accounts/gate';
import { type Clock, systemClock } from './infra/clock';
import { makeDataDir } from './infra/data-dir';
import { openDatabase } from './infra/database/open';
import { openFiles } from './infra/files/open';
import { createApp } from './infra/http/app';
import { listen } from './infra/http/listen';
import { servePages } from './infra/http/pages';
import { createRoute } from './infra/http/route';
import { serviceRoutes } from './infra/http/service-routes';
import { startJobs } from './infra/jobs';
import { createLimits } from './infra/limits';
import { createLinks } from './infra/links';
import { createLive } from './infra/live';
import { createLog } from './infra/log';
import { openOutbox } from './infra/mail/outbox';
import { openTransport } from './infra/mail/transport';
import { connectRedis } from './infra/redis';
import type { Services } from './infra/services';
import { publicUrlOf, type Settings } from './infra/settings';
import { serveSockets } from './infra/socket';
import { openVault } from './infra/vault';
import { subjects } from './subjects';

interface Options {
  clock?: Clock;
  logTo?: DestinationStream;
  /** The last step before requests are answered. */
  prepare?: (services: Services, app: FastifyInstance) => Promise<void>;
}

export interface RunningServer {
  services: Services;
  port: number;
  stop: () => Promise<void>;
}

export async function startServer(
  settings: Settings,
  options: Options = {},
): Promise<RunningServer> {
  const { clock = systemClock, logTo, prepare } = options;
  // The port comes first, so that a busy one leaves all data untouched.
  const listener = await listen(settings.HOST, settings.PORT);
  const closers: (() => unknown)[] = [];
  async function stop(): Promise<void> {
    await listener.drain();
    for (const close of closers.splice(0).reverse()) await close();
  }

  try {
    const publicUrl = publicUrlOf(settings, listener.port);
    const log = await createLog(settings, logTo);
    await makeDataDir(settings);
    const database = await openDatabase(settings, log);
    closers.push(database.close);
    const { db } = database;
    const vault = await openVault(db, settings);
    const redis = settings.REDIS_URL ? connectRedis(settings.REDIS_URL, log) : undefined;
    closers.push(() => redis?.disconnect());
    const transport = openTransport(settings, publicUrl);
    closers.push(transport.close);
    const jobs = await startJobs(database, log);
    closers.push(jobs.stop);
    const live = await createLive(redis);

    const services: Services = {
      ...{ settings, publicUrl, clock, db, jobs, live, log, vault, subjects },
      files: await openFiles(settings),
      limits: createLimits(redis),
      links: createLinks(publicUrl, vault.keyFor('links'), clock),
      mail: await openOutbox({ db, clock, jobs, vault, transport }),
    };

    const gate = createGate(services);
    const app = await createApp(services);
    if (settings.METRICS_PORT) {
      const { serveMetrics } = await import('./infra/metrics');
      closers.push(await serveMetrics(settings.METRICS_PORT, { app, services, redis }));
    }
    const route = createRoute(app, services, gate);
    serviceRoutes(route, services);
    for (const subject of subjects) subject.routes?.(route, services);
    await servePages(app, settings);
    await prepare?.(services, app);
    await app.ready();

    listener.answerWith(app.routing);
    live.io.attach(listener.server);
    closers.push(serveSockets(services, gate), () => live.io.sockets.adapter.close());
    return {
      services,
      port: listener.port,
      stop() {
        // Clients see a lost connection, and so reconnect by themselves.
        live.io.engine.close().on('connection', (late) => late.close());
        return stop();
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
