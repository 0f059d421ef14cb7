import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { grantJoin, recordOutcomes } from './attendance';
import { appointments } from './tables';
import { book, cancel, move, outcomeOf, read } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();

async function bookedForTen() {
  const [member, psychologist] = await scene.pair(['03-03T10:00', '03-03T18:00']);
  const booked = await book(member, psychologist, '03-03T10:00');
  const people = { member, psychologist };
  const join = (role: keyof typeof people) =>
    grantJoin(scene.services, { id: people[role].id, role }, booked.id);
  return { ...people, booked, join };
}

test.each([
  ['09:49:59', '403 join_early'],
  ['09:50:00', 'ok'],
  ['09:50:01', 'ok'],
  ['10:14:59', 'ok'],
  ['10:15:00', '403 join_over'],
  ['10:15:01', '403 join_over'],
])('a first join at %s is %s', async (time, outcome) => {
  const { join } = await bookedForTen();
  scene.setTime(`03-03T${time}`);
  expect(await outcomeOf(join('member'))).toBe(outcome);
});

test('once both have joined they can rejoin until 60 minutes, and neither can cancel', async () => {
  const { member, booked, join } = await bookedForTen();
  scene.setTime('03-03T09:55');
  await Promise.all([join('member'), join('psychologist')]);
  expect((await read(member, booked)).status).toBe('in_progress');
  expect(await outcomeOf(cancel(member, booked))).toBe('409 not_booked');
  expect(await outcomeOf(move(member, booked, '03-03T15:00'))).toBe('409 not_booked');
  scene.setTime('03-03T10:59:59');
  expect(await join('member')).toMatchObject({ status: 'in_progress', roomId: booked.roomId });
  scene.setTime('03-03T11:00:00');
  expect(await outcomeOf(join('member'))).toBe('403 join_over');
});

test('a stranger cannot join, and nobody can join what was cancelled', async () => {
  const { member, booked, join } = await bookedForTen();
  const { id } = await scene.member();
  scene.setTime('03-03T09:55');
  const intrusion = grantJoin(scene.services, { id, role: 'member' }, booked.id);
  expect(await outcomeOf(intrusion)).toBe('404 not_found');
  await cancel(member, booked);
  expect(await outcomeOf(join('psychologist'))).toBe('403 join_over');
});

const apology = {
  status: 'cancelled',
  cancelledBy: 'practitioner',
  cancelReason: 'psychologist_absent',
};

test.each([
  [[], '10:14:59', { status: 'booked' }],
  [[], '10:15:00', { status: 'no_show' }],
  [['psychologist'], '10:15:01', { status: 'no_show' }],
  [['member'], '10:14:59', { status: 'booked' }],
  [['member'], '10:15:00', apology],
  [['member'], '23:00:00', apology],
  [['member', 'psychologist'], '10:59:59', { status: 'in_progress' }],
  [['member', 'psychologist'], '11:00:00', { status: 'completed' }],
  [['psychologist', 'member'], '11:00:01', { status: 'completed' }],
] as const)('joined by %j, at %s it is %j, before the job and after it', async (...row) => {
  const [joiners, time, expected] = row;
  const { member, booked, join } = await bookedForTen();
  scene.setTime('03-03T09:55');
  for (const role of joiners) await join(role);
  scene.setTime(`03-03T${time}`);
  expect(await read(member, booked)).toMatchObject({ ...expected, lateCancel: false });

  await recordOutcomes(scene.services);
  await recordOutcomes(scene.services);
  const { db } = scene.services;
  expect(await db.select().from(appointments).where(eq(appointments.id, booked.id))).toMatchObject([
    expected,
  ]);
});
