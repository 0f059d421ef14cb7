import { merge } from './merge';

test.each([
  ['both add', ['a'], ['a', 'b'], ['a', 'c'], ['a', 'c', 'b']],
  ['one sends while the other adds', ['a'], ['a', 'b'], [], ['b']],
  ['each sends another', ['a', 'b', 'c'], ['b', 'c'], ['a', 'c'], ['c']],
  ['both add the same', [], ['a', 'b'], ['a'], ['a', 'b']],
  [
    'a choice is made again after the first was sent',
    ['on'],
    ['on', 'off', 'on'],
    [],
    ['off', 'on'],
  ],
])('a queue where %s', (_, base, ours, theirs, merged) => {
  expect(merge({ queue: base }, { queue: ours }, { queue: theirs })).toEqual({ queue: merged });
});

test('a record keeps each side’s entries, and an entry that both changed is ours, whole', () => {
  const state = (entries: object) => ({ player: { playthroughs: entries } });
  const [start, half, late] = [{ played: [] }, { played: [[0, 300]] }, { played: [[200, 400]] }];
  expect(
    merge(
      state({ both: start, removed: start }),
      state({ both: half, ours: half }),
      state({ both: late, removed: start, theirs: late }),
    ),
  ).toEqual(state({ both: half, ours: half, theirs: late }));
});
