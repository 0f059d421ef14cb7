import { expect, test } from 'vitest';
import { timelineOf } from './timeline';

const numbered = (seqs: number[]) => seqs.map((seq) => ({ seq }));

test.each([
  { history: [], arrived: [], messages: [], hasGap: false },
  { history: [], arrived: [1], messages: [1], hasGap: false },
  { history: [2, 1], arrived: [4, 3, 4, 2], messages: [4, 3, 2, 1], hasGap: false },
  { history: [60, 59], arrived: [3], messages: [60, 59], hasGap: false },
  { history: [2, 1], arrived: [4], messages: [4, 2, 1], hasGap: true },
  { history: [1], arrived: [2, 4], messages: [4, 2, 1], hasGap: true },
])('$history with $arrived', ({ history, arrived, messages, hasGap }) => {
  expect(timelineOf(numbered(history), numbered(arrived))).toEqual({
    messages: numbered(messages),
    hasGap,
  });
});
