import { describe, expect, test } from 'vitest';
import { levelOf, nextAfter, nextInProgram, nextInTheme, sessionToContinue } from './next-class';
import { sampleLibrary, samplePractice, sampleSession } from './test/sample';
import type { Feel } from './vocabulary';

const calm = { category: 'meditation', level: null, programId: 'calm' } as const;
const library = sampleLibrary([
  sampleSession('back3', { level: 'advanced' }),
  sampleSession('back1'),
  sampleSession('back1b'),
  sampleSession('back2', { level: 'intermediate' }),
  sampleSession('core1', { topic: 'Core' }),
  sampleSession('core2', { topic: 'Core', level: 'intermediate' }),
  sampleSession('calm1', calm),
  sampleSession('calm2', calm),
  sampleSession('calm3', calm),
  sampleSession('rain', { category: 'sleep', level: null }),
]);
const back = library.classesByTopic.get('Back tension')!;
const ALL_BACK = ['back1', 'back1b', 'back2', 'back3'];
type Feels = Record<string, Feel>;

test('a theme leads from beginner to advanced', () => {
  expect(back.map(({ id }) => id)).toEqual(ALL_BACK);
});

describe('the next class of a theme', () => {
  test.each<[string[], Feels, string, string]>([
    [[], {}, 'back1', 'start'],
    [['back1'], {}, 'back1b', 'next'],
    [['back1'], { back1: 'right' }, 'back1b', 'next'],
    [['back1'], { back1: 'easy' }, 'back2', 'harder'],
    [['back1', 'back1b'], { back1b: 'right' }, 'back2', 'next'],
    [['back1', 'back1b'], { back1b: 'hard' }, 'back1', 'again'],
    [['back1', 'back2'], { back2: 'hard', back1: 'easy' }, 'back1b', 'gentler'],
    [['back2'], { back2: 'right' }, 'back3', 'next'],
    [['back3'], { back3: 'right' }, 'back2', 'next'],
    [['back1', 'core2'], { core2: 'easy' }, 'back1b', 'next'],
    [ALL_BACK, { back3: 'easy' }, 'back3', 'again'],
  ])('ticked %j, felt %j: %s (%s)', (completed, feels, id, reason) => {
    expect(nextInTheme(back, samplePractice(completed, feels))).toMatchObject({
      session: { id },
      reason,
    });
  });
});

test.each([
  [[], 'back1', 'start'],
  [['back1', 'back2'], 'back1b', 'next'],
  [ALL_BACK, 'back1', 'again'],
])('a program with %j ticked goes on with %s (%s)', (completed, id, reason) => {
  expect(nextInProgram(back, samplePractice(completed))).toMatchObject({ session: { id }, reason });
});

describe('what follows a class', () => {
  test.each<[string, string[], Feels, string, string]>([
    ['back1', [], {}, 'back1b', 'next'],
    ['back1b', ['back1'], {}, 'back2', 'next'],
    ['back1', [], { back1: 'easy' }, 'back2', 'harder'],
    ['back1b', ['back1'], { back1b: 'right' }, 'core1', 'next'],
    ['back1b', ['back1'], { back1b: 'hard' }, 'core1', 'next'],
    ['back2', [], { back2: 'hard' }, 'back1', 'gentler'],
    ['back3', [], { back3: 'easy' }, 'back2', 'next'],
    ['calm1', ['calm2'], {}, 'calm3', 'next'],
    ['calm3', ['calm1', 'calm2'], {}, 'calm1', 'again'],
  ])('%s, ticked %j, felt %j: %s (%s)', (finished, completed, feels, id, reason) => {
    const practice = samplePractice([finished, ...completed], feels);
    expect(nextAfter(library, library.sessionById.get(finished)!, practice)).toMatchObject({
      session: { id },
      reason,
    });
  });

  test('is nothing when the category has no other session', () => {
    expect(
      nextAfter(library, library.sessionById.get('rain')!, samplePractice([])),
    ).toBeUndefined();
  });
});

test.each<[string[], Feels, string]>([
  [[], {}, 'beginner'],
  [['back1', 'core2'], {}, 'intermediate'],
  [['back1'], { back1: 'easy' }, 'intermediate'],
  [['back3', 'core2'], { core2: 'hard', back3: 'right' }, 'beginner'],
  [['back1'], { back1: 'hard' }, 'beginner'],
  [['back3'], { back3: 'easy' }, 'advanced'],
  [['back2'], { withdrawn: 'hard', calm1: 'hard' }, 'intermediate'],
])('ticked %j and felt %j is %s at yoga', (completed, feels, level) => {
  expect(levelOf(library, samplePractice(completed, feels), 'yoga')).toBe(level);
});

test.each<[string[], string[], string | undefined]>([
  [[], [], undefined],
  [['calm1'], [], 'calm1'],
  [['calm2', 'back1'], ['calm2', 'back1'], 'calm1'],
  [['rain', 'withdrawn', 'back1'], ['back1'], 'back1b'],
  [['calm3'], ['calm1', 'calm2', 'calm3'], undefined],
])('played %j and ticked %j continues with %s', (played, completed, id) => {
  expect(sessionToContinue(library, played, samplePractice(completed))?.id).toBe(id);
});
