import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { expect, test } from 'vitest';
import { at, book, cancel, move, outcomeOf, read, slotsOf } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();
const MORNING = ['03-03T09:00', '03-03T12:00'] as const;

test.each([
  ['03-02T09:59:59', false],
  ['03-02T10:00:00', false],
  ['03-02T10:00:01', true],
])('cancelling 03-03T10:00 at %s is late, and keeps the slot closed: %s', async (now, late) => {
  const [member, psychologist] = await scene.pair(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  scene.setTime(now);
  expect(await cancel(member, booked)).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'member',
    lateCancel: late,
    noticeDue: false,
  });
  expect((await slotsOf(member, psychologist)).includes('03-03T10:00')).toBe(!late);
  expect(await outcomeOf(cancel(member, booked))).toBe('409 not_booked');
  expect(await outcomeOf(book(member, psychologist, '03-03T11:00'))).toBe('ok');
});

test('a second late cancellation reopens the first, and the psychologist can reopen the other', async () => {
  scene.setTime('03-02T20:00');
  const [member, psychologist] = await scene.pair(MORNING);
  await cancel(member, await book(member, psychologist, '03-03T09:00'));
  const second = await book(member, psychologist, '03-03T10:00');
  const reopen = () => psychologist.call(appointmentApi.reopen, { params: second });
  expect(await outcomeOf(reopen())).toBe('409 not_closed');
  await cancel(member, second);
  expect(await slotsOf(member, psychologist)).toEqual(['03-03T09:00', '03-03T11:00']);

  expect(await reopen()).toMatchObject({ lateCancel: true, slotClosed: false });
  expect(await outcomeOf(book(await scene.member(), psychologist, '03-03T10:00'))).toBe('ok');
});

test('a psychologist’s cancellation withdraws the slot, and is news until it is dismissed', async () => {
  scene.setTime('03-02T20:00');
  const [member, psychologist] = await scene.pair(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  await cancel(psychologist, booked);
  expect(await read(member, booked)).toMatchObject({
    cancelledBy: 'practitioner',
    lateCancel: false,
    noticeDue: true,
  });
  expect(await slotsOf(member, psychologist)).toEqual(['03-03T09:00', '03-03T11:00']);
  expect((await psychologist.call(availabilityApi.get)).windows).toContainEqual(
    expect.objectContaining({ kind: 'time_off', start: booked.start, end: at('03-03T10:50') }),
  );

  await member.call(appointmentApi.dismissNotice, { params: booked });
  expect((await read(member, booked)).noticeDue).toBe(false);
});

test('the calendar entry is discreet, in UTC, and keeps its UID through a move and a cancellation', async () => {
  scene.setTime('01-15T00:00');
  const member = await scene.member({ timezone: 'Australia/Melbourne' });
  const psychologist = await scene.psychologist(['01-19T23:00', '01-20T01:00']);
  const linkTo = async (params: { id: string }) =>
    (await member.call(appointmentApi.calendarLink, { params })).url;
  async function entryOf(appointment: { id: string }) {
    const response = await fetch(await linkTo(appointment));
    expect(response.headers.get('content-type')).toMatch(/^text\/calendar/);
    const lines = (await response.text()).trim().split('\r\n');
    return Object.fromEntries(lines.map((line) => line.split(/[:;](.*)/)));
  }

  const booked = await book(member, psychologist, '01-19T23:00');
  const entry = await entryOf(booked);
  expect(entry).toMatchObject({
    METHOD: 'PUBLISH',
    DTSTART: '20270119T230000Z',
    DTEND: '20270119T235000Z',
    SUMMARY: 'Appointment',
    SEQUENCE: '0',
    ORGANIZER: 'CN="Appointment":mailto:no-reply@appointment.invalid',
  });
  expect(JSON.stringify(entry)).not.toMatch(/respite|psycholog|DESCRIPTION|URL|ATTENDEE/i);

  const moved = await move(member, booked, '01-20T00:00');
  const { UID, ORGANIZER } = entry;
  expect(await entryOf(moved)).toMatchObject({ UID, SEQUENCE: '2', DTSTART: '20270120T000000Z' });
  await cancel(member, moved);
  expect(await entryOf(moved)).toMatchObject({ UID, ORGANIZER, SEQUENCE: '3', METHOD: 'CANCEL' });

  const url = await linkTo(moved);
  expect((await fetch(url.replace(moved.id, booked.id))).status).toBe(403);
  scene.setTime('01-15T00:10:01');
  expect((await fetch(url)).status).toBe(403);
});
