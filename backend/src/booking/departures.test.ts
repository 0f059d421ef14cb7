import { meApi } from '@respite/core/accounts/me-api';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { psychologistApi } from '@respite/core/booking/psychologist-api';
import { expect, test } from 'vitest';
import { purgeAccounts } from '../accounts/purge';
import { cancelForSuspensions } from './departures';
import { book, cancel, outcomeOf, read, slotsOf } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();
const MORNING = ['03-03T09:00', '03-03T12:00'] as const;

test('a departing member’s slots reopen, and the psychologist is told without the reason', async () => {
  scene.setTime('03-02T20:00');
  const [member, psychologist] = await scene.pair(MORNING);
  await cancel(member, await book(member, psychologist, '03-03T09:00'));
  const booked = await book(member, psychologist, '03-03T10:00');
  await member.call(meApi.delete, { body: { password: member.password } });

  expect(await read(psychologist, booked)).toMatchObject({
    status: 'cancelled',
    cancelReason: null,
    lateCancel: false,
  });
  expect(await slotsOf(await scene.member(), psychologist)).toHaveLength(3);
  expect(await scene.mailTo(psychologist.email, /10:00/)).toMatch(/No longer booked/);
});

test('a departing psychologist leaves the list, and their members are told', async () => {
  const member = await scene.member({ privateEmail: 'left@home.test' });
  const psychologist = await scene.psychologist(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  await psychologist.call(meApi.delete, { body: { password: psychologist.password } });

  expect(await read(member, booked)).toMatchObject({
    cancelledBy: 'practitioner',
    cancelReason: 'psychologist_left',
    noticeDue: true,
  });
  const { items } = await member.call(psychologistApi.list);
  expect(items.map(({ id }) => id)).not.toContain(psychologist.id);
  expect(await outcomeOf(book(member, psychologist, '03-03T11:00'))).toBe('404 not_found');
  expect(await scene.mailTo('left@home.test', /had to be cancelled/)).toMatch(/3 March at 10:00/);
});

test('the member keeps the appointment, and the news of it, after its psychologist is purged', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const { id } = await book(member, psychologist, '03-03T10:00');
  await psychologist.call(meApi.delete, { body: { password: psychologist.password } });
  await purgeAccounts(scene.services);

  expect((await member.call(appointmentApi.list)).items).toMatchObject([
    { id, noticeDue: true, psychologist: { displayName: 'Former psychologist', photoUrl: null } },
  ]);
  const { url } = await member.call(meApi.exportLink);
  expect(await (await fetch(url)).json()).toMatchObject({ appointments: [{ id }] });
});

test('a suspended company’s booking stands until it is 24 hours away', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  const bystanders = await book(await scene.member(), psychologist, '03-03T09:00');
  await scene.setCompanyStatus(member, 'suspended');
  async function sweptAt(time: string) {
    scene.setTime(time);
    await cancelForSuspensions(scene.services);
    return read(psychologist, booked);
  }

  expect(await sweptAt('03-02T09:59:59')).toMatchObject({ status: 'booked' });
  const cancelled = await sweptAt('03-02T10:00:00');
  expect(cancelled).toMatchObject({ status: 'cancelled', cancelReason: null, slotClosed: false });
  expect(await sweptAt('03-02T10:00:01')).toEqual(cancelled);
  expect((await read(psychologist, bystanders)).status).toBe('booked');

  await scene.setCompanyStatus(member, 'active');
  expect(await read(member, booked)).toMatchObject({
    cancelReason: 'access_paused',
    noticeDue: true,
  });
});

test('sealed care hides appointments, and starting afresh erases them and frees the slot', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  await scene.seal(member);
  expect(await outcomeOf(read(member, booked))).toBe('403 care_sealed');
  expect(await outcomeOf(member.call(appointmentApi.list))).toBe('403 care_sealed');

  await member.call(meApi.restartCare);
  expect((await member.call(appointmentApi.list)).items).toEqual([]);
  expect((await psychologist.call(appointmentApi.list)).items).toEqual([]);
  expect(await slotsOf(member, psychologist)).toContain('03-03T10:00');
});

test('a member’s export lists their appointments', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const { id, start, psychologist: shown } = await book(member, psychologist, '03-03T10:00');
  const { url } = await member.call(meApi.exportLink);
  expect(await (await fetch(url)).json()).toMatchObject({
    appointments: [{ id, start, status: 'booked', psychologist: shown.displayName }],
  });
});
