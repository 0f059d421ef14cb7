import { addSpan, type Span } from './spans';

/** Consecutive dates with a completion. `to` is the first date without one. */
export type Run = Span<string>;

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

const DAY_MS = 86_400_000;

// A bare date parses as UTC, where every day has 24 hours, so no zone can bend this arithmetic.
const daysIn = (run: Run): number => (Date.parse(run.to) - Date.parse(run.from)) / DAY_MS;
const dayAfter = (date: string, days = 1): string =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export function addDates(runs: readonly Run[], dates: readonly string[]): readonly Run[] {
  return dates.reduce((all, date) => addSpan(all, { from: date, to: dayAfter(date) }), runs);
}

/** The latest run is current if it reaches yesterday. After a flight west it may reach tomorrow. */
export function streakOf(runs: readonly Run[], today: string): Streak {
  const latest = runs.at(-1);
  return {
    currentStreak: latest && latest.to >= today ? daysIn(latest) : 0,
    bestStreak: runs.reduce((best, run) => Math.max(best, daysIn(run)), 0),
  };
}

/** The dates with a completion from `first` to `last`, both included. */
export function datesBetween(runs: readonly Run[], first: string, last: string): string[] {
  const end = dayAfter(last);
  return runs
    .filter((run) => run.to > first && run.from < end)
    .flatMap((run) => {
      const from = run.from > first ? run.from : first;
      const length = daysIn({ from, to: run.to < end ? run.to : end });
      return Array.from({ length }, (_, index) => dayAfter(from, index));
    });
}

/** `month` is `YYYY-MM`. */
export function datesInMonth(runs: readonly Run[], month: string): string[] {
  const first = `${month}-01`;
  return datesBetween(runs, first, dayAfter(first, 30)).filter((date) => date.startsWith(month));
}
