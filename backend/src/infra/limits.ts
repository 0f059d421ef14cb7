import type { Redis } from 'ioredis';
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterRedis,
} from 'rate-limiter-flexible';
import { ApiError } from '@respite/core/api/error';

export interface Limit {
  name: string;
  points: number;
  seconds: number;
}

/** Counts per key in fixed windows, shared between instances through Redis. */
export interface Limits {
  /** Counts one use, and says whether it was within the limit. */
  take: (limit: Limit, key: string) => Promise<boolean>;
  isSpent: (limit: Limit, key: string) => Promise<boolean>;
  forget: (limit: Limit, key: string) => Promise<unknown>;
}

export const tooOften = (): ApiError =>
  new ApiError(429, 'too_often', 'Too many attempts. Wait a few minutes, then try again.');

export function createLimits(redis: Redis | undefined): Limits {
  const counters = new Map<string, RateLimiterAbstract>();

  function counterOf({ name, points, seconds }: Limit): RateLimiterAbstract {
    const known = counters.get(name);
    if (known) return known;
    const options = { keyPrefix: `limit:${name}`, points, duration: seconds };
    const local = new RateLimiterMemory(options);
    // While Redis is away, each instance counts by itself.
    const counter = redis
      ? new RateLimiterRedis({
          ...options,
          storeClient: redis,
          rejectIfRedisNotReady: true,
          insuranceLimiter: local,
        })
      : local;
    counters.set(name, counter);
    return counter;
  }

  return {
    take: async (limit, key) =>
      (await counterOf(limit).penalty(key)).consumedPoints <= limit.points,
    isSpent: async (limit, key) =>
      ((await counterOf(limit).get(key))?.consumedPoints ?? 0) >= limit.points,
    forget: (limit, key) => counterOf(limit).delete(key),
  };
}
