import pTimeout from 'p-timeout';

/** It has a connection's own code for this, so that it counts as an outage. */
export const timedOut = (seconds: number): Error =>
  Object.assign(new Error(`No answer in ${seconds} seconds.`), { code: 'ETIMEDOUT' });

/** For a service that may have gone silent without closing its connections. */
export function within<Result>(seconds: number, work: PromiseLike<Result>): Promise<Result> {
  return pTimeout(work, {
    milliseconds: seconds * 1000,
    fallback: () => Promise.reject(timedOut(seconds)),
  });
}

/** Below the time that a load balancer or Prometheus waits. */
export const PROBE_SECONDS = 3;
