import { expect, test } from 'vitest';
import { matchNeed, type Need } from './need';
import { sampleLibrary, samplePractice, sampleSession } from './test/sample';

const library = sampleLibrary([
  sampleSession('whole', { areas: ['neck', 'lower-back', 'hips'] }),
  sampleSession('back', { areas: ['lower-back'] }),
  sampleSession('back2', { areas: ['lower-back'], level: 'intermediate' }),
  sampleSession('desk', { areas: ['neck'], durationSec: 310, traits: ['no-mat', 'chair'] }),
  sampleSession('wall', { areas: ['legs'], level: 'advanced', traits: ['no-mat', 'no-kneeling'] }),
  sampleSession('jog', { category: 'fitness', areas: ['wrists'], traits: ['no-wrists'] }),
]);
const anything: Need = { areas: [], minutes: Infinity, level: 'beginner', traits: [] };

test.each<[Partial<Need>, string, string[]]>([
  [{ areas: ['lower-back'] }, 'back', []],
  [{ areas: ['lower-back', 'hips'] }, 'whole', []],
  [{ areas: ['lower-back'], level: 'intermediate' }, 'back2', []],
  [{ areas: ['lower-back'], level: 'advanced' }, 'back2', ['gentler']],
  [{ areas: ['hips', 'wrists'] }, 'whole', ['partly']],
  [{ minutes: 5 }, 'desk', []],
  [{ areas: ['hips'], minutes: 5 }, 'whole', ['longer']],
  [{ areas: ['hips'], traits: ['chair'] }, 'desk', ['elsewhere']],
  [{ areas: ['legs'], traits: ['no-mat'] }, 'desk', ['elsewhere']],
  [{ traits: ['no-kneeling'] }, 'wall', ['harder']],
])('%j is met by %s, short by %j', (need, id, shortfalls) => {
  expect(matchNeed(library, { ...anything, ...need }, samplePractice([]))).toMatchObject({
    session: { id },
    shortfalls,
  });
});

test('prefers the class that is mainly about the tight spot', () => {
  const two = sampleLibrary([
    sampleSession('core', { areas: ['upper-back', 'lower-back'] }),
    sampleSession('back', { areas: ['lower-back', 'hips', 'upper-back'] }),
  ]);
  const need: Need = { ...anything, areas: ['lower-back'] };
  expect(matchNeed(two, need, samplePractice([]))?.session.id).toBe('back');
});

test('prefers a class not yet done', () => {
  const need: Need = { ...anything, areas: ['lower-back'] };
  expect(matchNeed(library, need, samplePractice(['back']))?.session.id).toBe('whole');
});

test('offers nothing rather than a class that the body cannot do', () => {
  const need: Need = { ...anything, traits: ['no-wrists'] };
  expect(matchNeed(library, need, samplePractice([]))).toBeUndefined();
});
