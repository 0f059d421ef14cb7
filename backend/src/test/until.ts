import { setTimeout } from 'node:timers/promises';

/** Asks again until `read` gives something truthy. A throw counts as "not yet". */
export async function until<Value>(
  read: () => Promise<Value> | Value,
  timeoutMs = 60_000,
): Promise<NonNullable<Value>> {
  const deadline = performance.now() + timeoutMs;
  let cause: unknown;
  while (performance.now() < deadline) {
    try {
      const value = await read();
      if (value) return value;
    } catch (error) {
      cause = error;
    }
    await setTimeout(25);
  }
  throw new Error(`Gave up waiting for ${String(read)}`, { cause });
}
