import {
  addDays,
  eachWeekOfInterval,
  endOfMonth,
  lightFormat,
  parseISO,
  startOfISOWeek,
} from 'date-fns';

/** Monday to Sunday. */
export function weekOf(day: Date): string[] {
  const monday = startOfISOWeek(day);
  return Array.from({ length: 7 }, (_, index) => lightFormat(addDays(monday, index), 'yyyy-MM-dd'));
}

/** Whole weeks, so the first and last may reach into the months around. */
export function weeksOf(month: string): string[][] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map(weekOf);
}
