import { Redis, type RedisOptions } from 'ioredis';
import type { Log } from './log';

const RETRY_MS = 500;
const retrying = { retryStrategy: () => RETRY_MS, keepAlive: 5000 } satisfies RedisOptions;

/** Redis only carries what can be lost, live events and counters, so no request waits for it. */
export function connectRedis(url: string, log: Log): Redis {
  const redis = new Redis(url, {
    ...retrying,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    // A Redis that has gone silent counts as away.
    socketTimeout: 2000,
  });
  // The Socket.IO adapter listens on duplicates. They must wait: it repeats a failed read with no
  // pause, and does not catch a failed subscription.
  redis.duplicate = (() => new Redis(url, { ...retrying, maxRetriesPerRequest: null })) as never;
  // It also drops the promise of what it publishes, where a rejection would end the process.
  const publish = redis.publish.bind(redis);
  redis.publish = (channel, message) => publish(channel, message).catch(() => 0);

  let reported = false;
  return redis
    .on('error', (err) => {
      if (!reported) log.warn({ err }, 'Redis cannot be reached');
      reported = true;
    })
    .on('ready', () => {
      if (reported) log.info('Redis is back');
      reported = false;
    });
}

/** Calls `recover` once Redis has been back long enough for every instance to have reconnected. */
export function afterEachOutage(redis: Redis, recover: () => void): void {
  let wasAway = false;
  let pending: NodeJS.Timeout | undefined;
  redis
    .on('close', () => {
      wasAway = true;
      clearTimeout(pending);
    })
    .on('ready', () => {
      if (wasAway) pending = setTimeout(recover, 4 * RETRY_MS).unref();
    });
}
