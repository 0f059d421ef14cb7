import { expect, test, vi } from 'vitest';
import { announceBookings } from './mails';
import { book, cancel } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();
const MORNING = ['03-03T09:00', '03-03T12:00'] as const;

test('a new booking is mailed in the psychologist’s zone, without the member’s name', async () => {
  const member = await scene.member({ firstName: 'Zebulon' });
  const psychologist = await scene.psychologist(MORNING, { timezone: 'Europe/Paris' });
  await book(member, psychologist, '03-03T10:00');
  await announceBookings(scene.services);
  const mail = await scene.mailTo(psychologist.email, /Booked with you/);
  expect(mail).toContain('Wednesday 3 March at 11:00 (Europe/Paris)');
  expect(mail).not.toContain('Zebulon');
});

test('a psychologist’s cancellation is mailed to a private address, and never to a work one', async () => {
  const [atWorkOnly, psychologist] = await scene.pair(MORNING);
  const member = await scene.member({ privateEmail: 'own@home.test' });
  await cancel(psychologist, await book(atWorkOnly, psychologist, '03-03T09:00'));
  await cancel(psychologist, await book(member, psychologist, '03-03T10:00'));
  expect(await scene.mailTo('own@home.test', /cancelled/)).toContain('3 March at 10:00');
  for (const { email } of [atWorkOnly, member]) {
    expect((await scene.mailsTo(email)).join()).not.toMatch(/appointment/i);
  }
});

test('other members, and one whose care is sealed, hear only whose slots changed', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  await scene.seal(member);
  const [sealed, bystander, agenda] = await Promise.all([
    scene.listen(member),
    scene.listen(await scene.member()),
    scene.listen(psychologist),
  ]);
  await cancel(psychologist, booked);
  await vi.waitFor(() => expect(agenda).toContainEqual(['appointment:changed', { id: booked.id }]));

  const slotsChanged = ['slots:changed', { psychologistIds: expect.any(Array) }];
  for (const heard of [sealed, bystander]) {
    await vi.waitFor(() => expect(JSON.stringify(heard)).toContain(psychologist.id), 5000);
    expect(heard).toEqual(heard.map(() => slotsChanged));
  }
});
