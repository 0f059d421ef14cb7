import { Redis } from 'ioredis';
import type { Log } from './log';

/**
 * Redis only carries what can be lost: live events and counters. Commands wait out an outage
 * instead of failing, since the Socket.IO adapter does not catch every rejection.
 */
export function connectRedis(url: string, log: Log): Redis {
  const redis = new Redis(url, { maxRetriesPerRequest: null });
  return redis.on('error', (err) => log.warn({ err }, 'Redis cannot be reached'));
}
