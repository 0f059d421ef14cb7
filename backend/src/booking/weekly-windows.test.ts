import { expect, test } from 'vitest';
import { weeklyWindows } from './weekly-windows';

const DAY = 86_400_000;

// prettier-ignore
test.each([
  ['New York before its clocks go back', 'America/New_York', '11-05', 5, '09:00', '10:00', '11-05T13:00 11-05T14:00'],
  ['New York after', 'America/New_York', '11-08', 1, '09:00', '10:00', '11-08T14:00 11-08T15:00'],
  ['Chicago on the day they go forward', 'America/Chicago', '03-14', 7, '15:00', '16:00', '03-14T20:00 03-14T21:00'],
  ['Detroit, across UTC midnight', 'America/Detroit', '02-02', 2, '18:30', '19:20', '02-02T23:30 02-03T00:20'],
  ['Kathmandu, at a quarter hour', 'Asia/Kathmandu', '02-02', 2, '09:00', '10:00', '02-02T03:15 02-02T04:15'],
  ['Kiritimati, a day ahead', 'Pacific/Kiritimati', '02-01', 1, '00:00', '01:00', '01-31T10:00 01-31T11:00'],
  ['Pago Pago, a day behind', 'Pacific/Pago_Pago', '02-01', 1, '23:00', '23:59', '02-02T10:00 02-02T10:59'],
  ['a skipped start moves past the gap', 'Europe/Paris', '03-28', 7, '02:30', '06:00', '03-28T01:30 03-28T04:00'],
  ['a window across the gap is shorter', 'Europe/Paris', '03-28', 7, '01:00', '04:00', '03-28T00:00 03-28T02:00'],
  ['a window inside the gap is none', 'Europe/Paris', '03-28', 7, '02:00', '03:00', ''],
  ['a repeated start is the first', 'Europe/Paris', '10-31', 7, '02:30', '04:00', '10-31T00:30 10-31T03:00'],
  ['Lord Howe, changing by half an hour', 'Australia/Lord_Howe', '10-03', 7, '01:00', '04:00', '10-02T14:30 10-02T17:00'],
  ['Santiago, skipping midnight', 'America/Santiago', '09-05', 7, '00:00', '03:00', '09-05T04:00 09-05T06:00'],
])('%s', (_, timezone, date, weekday, from, to, expected) => {
  const midnight = Date.parse(`2027-${date}T00:00:00Z`);
  const windows = weeklyWindows({ timezone, hours: [{ weekday, from, to }] }, [midnight, midnight + DAY]);
  expect(windows.flat().map((at) => new Date(at).toISOString().slice(5, 16)).join(' ')).toBe(expected);
});
