import type { Clock } from '../infra/clock';

export interface TestClock extends Clock {
  set: (time: Date | string) => void;
  advance: (milliseconds: number) => void;
}

/** Stands still at `frozenAt` until it is moved. Without that it ticks, also after being moved. */
export function testClock(frozenAt?: Date | string): TestClock {
  const base = (): number => (frozenAt ? +new Date(frozenAt) : Date.now());
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    set: (time) => void (offset = +new Date(time) - base()),
    advance: (milliseconds) => void (offset += milliseconds),
  };
}
