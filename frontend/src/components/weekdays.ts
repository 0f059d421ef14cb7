import { format } from 'date-fns/format';
import { setISODay } from 'date-fns/setISODay';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const namer =
  (pattern: string) =>
  (weekday: number): string =>
    format(setISODay(0, weekday), pattern);
export const weekdayName = namer('EEEE');
export const shortWeekdayName = namer('EEE');

/** "Mon–Fri" for a run of three or more, and otherwise "Mon, Thu". 1 is Monday. */
export function formatWeekdays(weekdays: number[]): string {
  const chosen = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const names = chosen.map(shortWeekdayName);
  const isRun = chosen.length > 2 && Math.max(...chosen) - Math.min(...chosen) < chosen.length;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}
