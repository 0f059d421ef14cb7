import { expect, test } from 'vitest';
import { type Filters, passes } from './filters';
import { sampleSession } from './test/sample';

const sessions = [
  sampleSession('back', { durationSec: 629 }),
  sampleSession('squats', { category: 'fitness', objective: 'Build strength', durationSec: 329 }),
  sampleSession('rain', { category: 'sleep', topic: 'Rain', level: null, durationSec: 630 }),
];

test.each<[Filters, string[]]>([
  [{}, ['back', 'squats', 'rain']],
  [{ category: 'yoga', topic: 'back-tension' }, ['back']],
  [{ level: 'beginner' }, ['back', 'squats']],
  [{ objective: 'build strength' }, ['squats']],
  [{ length: 'short' }, ['squats']],
  [{ length: 'medium' }, ['back']],
  [{ length: 'long' }, ['rain']],
  [{ category: 'sleep', level: 'advanced' }, []],
])('%j keeps %j', (filters, ids) => {
  expect(sessions.filter((each) => passes(each, filters)).map(({ id }) => id)).toEqual(ids);
});
