export const SLEEP_TIMER_MINUTES = [5, 10, 15, 30, 45, 60] as const;

const FADE_MS = 30_000;

/** Falls along a curve, because the ear hears a straight fade as a sudden drop at its end. */
export function volumeBefore(deadline: number, now: number): number {
  return Math.max(0, Math.min(1, (deadline - now) / FADE_MS)) ** 2;
}
