import { MIDNIGHT, windowInput, type WeeklyRange } from '@respite/core/booking/availability-api';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { formatTime, momentOfTime } from '../../device/locale';

export type Range = Omit<WeeklyRange, 'weekday'>;

export function rangeLabel({ from, to }: Range): string {
  const shown = (time: string): string => formatTime(momentOfTime(time));
  return t('booking:range', { from: shown(from), to: shown(to) });
}

export const rangesOn = (hours: WeeklyRange[], weekday: number): Range[] =>
  hours.filter((range) => range.weekday === weekday).sort((a, b) => (a.from < b.from ? -1 : 1));

export const withRanges = (
  hours: WeeklyRange[],
  weekdays: number[],
  ranges: Range[],
): WeeklyRange[] =>
  hours
    .filter(({ weekday }) => !weekdays.includes(weekday))
    .concat(weekdays.flatMap((weekday) => ranges.map(({ from, to }) => ({ weekday, from, to }))));

/** Three hours, an hour after the last range where the day has room for that. */
export function nextRange(ranges: Range[]): Range {
  const last = ranges[ranges.length - 1];
  const hour = last ? Math.min(Number(last.to.slice(0, 2)) + 1, 20) : 9;
  const onTheHour = (value: number): string => `${String(value).padStart(2, '0')}:00`;
  return { from: onTheHour(hour), to: onTheHour(hour + 3) };
}

export interface WindowDraft extends Range {
  wholeDays: boolean;
  day: string;
  lastDay: string;
}

/** The draft as instants in the device's zone, or what is wrong with it. */
export function readWindow(draft: WindowDraft): { start: string; end: string } | { fault: string } {
  const { wholeDays, day, lastDay, from, to } = draft;
  const at = (time: string): Date => parseISO(`${day}T${time}`);
  const endOf = (date: string): Date => addDays(parseISO(date), 1);
  const [start, end] = wholeDays
    ? [parseISO(day), endOf(lastDay)]
    : [at(from), to === MIDNIGHT ? endOf(day) : at(to)];
  if (Number.isNaN(+start + +end)) return { fault: t('psychologist:window.incomplete') };
  const skipped = !wholeDays && [from, to].find((time) => format(at(time), 'HH:mm') !== time);
  if (skipped) return { fault: t('psychologist:window.skipped', { time: skipped }) };
  const window = { start: start.toISOString(), end: end.toISOString() };
  const fault = windowInput.safeParse(window).error?.issues[0]?.message;
  return fault ? { fault } : window;
}
