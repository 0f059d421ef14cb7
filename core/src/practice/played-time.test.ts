import { expect, test } from 'vitest';
import {
  creditMove,
  isComplete,
  MAX_PLAYED_SPANS,
  minutesPlayed,
  playedSeconds,
  type Played,
} from './played-time';

test.each([
  [600, 540, true],
  [600, 539, true],
  [600, 538.9, false],
  [60, 53, true],
  [1, 0, false],
])('of %d seconds, %d played completes: %s', (durationSec, seconds, completes) => {
  expect(isComplete([{ from: 0, to: seconds }], durationSec)).toBe(completes);
});

test.each([
  [600, 540, 9],
  [600, 570, 10],
  [601, 601, 10],
  [20, 20, 0],
  [60, 95, 1],
])('of %d seconds, %d played is %d minutes', (durationSec, seconds, minutes) => {
  expect(minutesPlayed([{ from: 0, to: seconds }], durationSec)).toBe(minutes);
});

test.each([
  ['ordinary play', 30, 30.5, 0.5, 30.5],
  ['a report that came late, in a bunch', 30, 30.5, 0, 30.5],
  ['a locked phone that reported nothing', 30, 600, 570, 600],
  ['a lock-screen skip', 30, 40.5, 0.5, 30.5],
  ['a skip while paused', 30, 590, 0, 30],
  ['a skip during a long silence', 30, 600, 560, 590],
  ['a rewind', 30, 10, 0.5, 30],
  ['seconds heard before', 10, 35, 25, 35],
])('after 30 seconds, %s', (_, from, to, ranSec, total) => {
  expect(playedSeconds(creditMove([{ from: 0, to: 30 }], { from, to }, ranSec))).toBe(total);
});

test('past the limit of spans, the shortest goes and the one being played grows', () => {
  const full: Played = Array.from({ length: MAX_PLAYED_SPANS }, (_, at) => ({
    from: at * 10,
    to: at * 10 + (at === 7 ? 1 : 5),
  }));
  const played = creditMove(full, { from: 5000, to: 5000.5 }, 0.5);

  expect(played).toEqual([...full.filter((_, at) => at !== 7), { from: 5000, to: 5000.5 }]);
});
