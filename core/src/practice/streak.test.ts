import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDates, datesBetween, datesInMonth, streakOf } from './streak';

const runsOf = (dates: string[]) => addDates([], dates);

describe('streakOf', () => {
  test.each([
    ['no practice', [], '2027-02-01', 0, 0],
    ['today', ['2027-02-01'], '2027-02-01', 1, 1],
    ['Monday, seen on Tuesday', ['2027-02-01'], '2027-02-02', 1, 1],
    ['Monday, seen on Wednesday', ['2027-02-01'], '2027-02-03', 0, 1],
    ['twice in a day', ['2027-02-01', '2027-02-01'], '2027-02-01', 1, 1],
    ['across the new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2, 2],
    ['across a leap day', ['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01', 3, 3],
    ['a missed leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1, 1],
    ['a longer run before', ['2027-01-01', '2027-01-02', '2027-01-09'], '2027-01-09', 1, 2],
    ['a late upload joining runs', ['2027-01-01', '2027-01-03', '2027-01-02'], '2027-01-03', 3, 3],
    ['tomorrow, after flying west', ['2027-02-01', '2027-02-02'], '2027-02-01', 2, 2],
  ])('%s', (_, dates, today, currentStreak, bestStreak) => {
    expect(streakOf(runsOf(dates), today)).toEqual({ currentStreak, bestStreak });
  });

  test('equals a naive count for any dates in any order', () => {
    const dateOf = (day: number) => new Date(Date.UTC(2028, 1, day)).toISOString().slice(0, 10);
    const anyDay = fc.integer({ min: -10, max: 40 });
    fc.assert(
      fc.property(fc.array(anyDay, { maxLength: 70, size: 'max' }), anyDay, (days, today) => {
        const countBack = (day: number): number =>
          days.includes(day) ? 1 + countBack(day - 1) : 0;
        const latest = Math.max(...days);
        const runs = runsOf(days.map(dateOf));

        expect(streakOf(runs, dateOf(today))).toEqual({
          currentStreak: latest >= today - 1 ? countBack(latest) : 0,
          bestStreak: Math.max(0, ...days.map(countBack)),
        });
        expect(datesInMonth(runs, '2028-02')).toEqual(
          [...new Set(days.filter((day) => day >= 1 && day <= 29).map(dateOf))].sort(),
        );
      }),
      { seed: 4, numRuns: 500 },
    );
  });
});

test('datesBetween cuts runs at both ends', () => {
  const runs = [
    { from: '2027-01-20', to: '2027-02-02' },
    { from: '2027-02-06', to: '2027-03-01' },
  ];
  expect(datesBetween(runs, '2027-01-31', '2027-02-06')).toEqual([
    '2027-01-31',
    '2027-02-01',
    '2027-02-06',
  ]);
});
