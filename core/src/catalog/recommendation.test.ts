import { expect, test } from 'vitest';
import type { Goal } from '../accounts/user';
import { recommend, sessionFor } from './recommendation';
import { sampleLibrary, samplePractice, sampleSession } from './test/sample';
import type { Feel, Trait } from './vocabulary';

const library = sampleLibrary([
  sampleSession('mat', { durationSec: 300 }),
  sampleSession('desk', { traits: ['no-mat'], topic: 'Hips' }),
  sampleSession('back2', { level: 'intermediate' }),
  sampleSession('rain', { category: 'sleep', topic: 'Soundscapes', level: null }),
  sampleSession('squats', { category: 'fitness', topic: 'Legs' }),
  sampleSession('memory', { category: 'development', topic: 'Memory', level: null }),
]);
const day = '2027-02-01';

test.each<[string, Goal[], number, string[], Record<string, Feel>, string, string]>([
  ['a newcomer', ['sleep'], 9, [], {}, 'desk', 'first'],
  ['a newcomer at bedtime', ['sleep'], 22, [], {}, 'rain', 'first'],
  ['a newcomer’s goal', ['focus'], 9, [], {}, 'memory', 'first'],
  ['a goal', ['fitness'], 9, ['desk'], {}, 'squats', 'fitness'],
  ['a goal met by a topic', ['focus'], 14, ['desk'], {}, 'memory', 'focus'],
  ['sleep in the evening', ['fitness', 'sleep'], 21, ['desk'], {}, 'rain', 'sleep'],
  ['sleep after midnight', ['fitness', 'sleep'], 1, ['desk'], {}, 'rain', 'sleep'],
  ['no sleep at nine', ['sleep'], 9, ['desk', 'mat', 'squats'], {}, 'memory', 'morning'],
  ['the unplayed', ['fitness'], 14, ['desk', 'mat', 'squats'], {}, 'memory', 'afternoon'],
  ['their level', ['stress'], 9, ['desk'], { desk: 'right' }, 'mat', 'stress'],
  ['a step up', ['stress'], 9, ['desk'], { desk: 'easy' }, 'back2', 'stress'],
])('recommends for %s', (_, goals, hour, completed, feels, sessionId, reason) => {
  expect(recommend(library, samplePractice(completed, feels), { day, hour, goals })).toEqual({
    sessionId,
    reason,
  });
});

test('varies from day to day, and never goes above the member’s level', () => {
  const picks = Array.from({ length: 28 }, (_, at) => {
    const occasion = { day: `2027-02-${String(at + 1).padStart(2, '0')}`, hour: 9, goals: [] };
    return recommend(library, samplePractice(['desk']), occasion)?.sessionId;
  });
  expect(new Set(picks)).toEqual(new Set(['mat', 'squats', 'memory']));
});

test('recommends nothing from an empty catalog', () => {
  const occasion = { day, hour: 9, goals: [] };
  expect(recommend(sampleLibrary([]), samplePractice([]), occasion)).toBeUndefined();
});

test('spares a sore joint, but does not remember a missing mat', () => {
  const occasion = { day, hour: 9, goals: ['fitness' as const] };
  const pick = (trait: Trait) =>
    recommend(library, { ...samplePractice(['desk']), traits: [trait] }, occasion)?.sessionId;
  expect([pick('no-kneeling'), pick('no-mat')]).toEqual(['memory', 'squats']);
});

test.each([
  ['stressed', 'mat'],
  ['scattered', 'memory'],
  ['sluggish', 'squats'],
  ['sleepless', 'rain'],
] as const)('somebody %s is offered %s', (mood, id) => {
  expect(sessionFor(library, samplePractice([]), mood)?.id).toBe(id);
  expect(sessionFor(sampleLibrary([]), samplePractice([]), mood)).toBeUndefined();
});
