import { expect, test } from 'vitest';
import { mix, race, tally } from './test/drills';
import { at, book, outcomeOf } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();
const MORNING = ['03-03T09:00', '03-03T12:00'] as const;

const several = <Made>(length: number, make: () => Promise<Made>): Promise<Made[]> =>
  Promise.all(Array.from({ length }, make));

test('ten members confirming one slot together make one booking', async () => {
  const psychologist = await scene.psychologist(MORNING);
  const members = await several(10, () => scene.member());
  for (let round = 0; round < 3; round++) await race(members, psychologist.id, at('03-03T10:00'));
});

test('one member confirming several psychologists together gets one booking', async () => {
  const member = await scene.member();
  const psychologists = await several(4, () => scene.psychologist(MORNING));
  const attempts = psychologists.map((one) => outcomeOf(book(member, one, '03-03T10:00')));
  expect(tally(await Promise.all(attempts))).toEqual({ ok: 1, '409 already_booked': 3 });
});

test('a seeded mix of simultaneous changes never yields an overlap or a second booking', async () => {
  const answered = await mix({
    members: await several(10, () => scene.member()),
    psychologists: await several(2, () => scene.psychologist()),
    now: +scene.services.clock.now(),
    seed: 6,
    waves: 8,
  });
  expect(answered).toEqual(expect.arrayContaining(['book ok', 'book 409 slot_taken', 'edit ok']));
});
