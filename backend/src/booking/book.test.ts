import { appointmentApi } from '@respite/core/booking/appointment-api';
import { describe, expect, test } from 'vitest';
import { appointments } from './tables';
import { at, book, cancel, move, offer, outcomeOf, read, slotsOf } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();
const MORNING = ['03-03T09:00', '03-03T13:00'] as const;

test('a booking takes its slot, and exists for its two people only', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const booked = await book(member, psychologist, '03-03T10:00');
  expect(booked).toMatchObject({
    memberId: member.id,
    psychologistId: psychologist.id,
    start: at('03-03T10:00'),
    durationMin: 50,
    status: 'booked',
    cancelledBy: null,
    lateCancel: false,
  });
  expect(await slotsOf(member, psychologist)).toEqual([
    '03-03T09:00',
    '03-03T11:00',
    '03-03T12:00',
  ]);
  expect((await psychologist.call(appointmentApi.list)).items).toEqual([booked]);
  expect(Object.keys(booked.member)).toEqual(['firstName', 'timezone']);

  for (const stranger of await scene.pair()) {
    expect((await stranger.call(appointmentApi.list)).items).toEqual([]);
    expect(await outcomeOf(read(stranger, booked))).toBe('404 not_found');
    expect(await outcomeOf(cancel(stranger, booked))).toBe('404 not_found');
  }
});

test.each([
  ['03-20T07:59:59', 'ok'],
  ['03-20T08:00:00', 'ok'],
  ['03-20T08:00:01', '422 outside_booking_window'],
  ['03-06T09:59:59', '422 outside_booking_window'],
  ['03-06T10:00:00', 'ok'],
  ['03-06T10:00:01', 'ok'],
])('at %s, booking 03-20T10:00 is %s, and the list agrees', async (now, outcome) => {
  scene.setTime(now);
  const [member, psychologist] = await scene.pair(['03-20T10:00', '03-20T11:00']);
  expect(await slotsOf(member, psychologist)).toHaveLength(outcome === 'ok' ? 1 : 0);
  expect(await outcomeOf(book(member, psychologist, '03-20T10:00'))).toBe(outcome);
});

test('refusals come in order: the window, the slot, then a second booking', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  await book(member, psychologist, '03-03T10:00');
  const tried = (start: string) => outcomeOf(book(member, psychologist, start));
  expect(await tried('03-01T09:00')).toBe('422 outside_booking_window');
  for (const notFree of ['03-03T10:00', '03-03T11:30', '03-03T11:00:00.001', '03-04T10:00']) {
    expect(await tried(notFree)).toBe('409 slot_taken');
  }
  expect(await tried('03-03T11:00')).toBe('409 already_booked');
  await expect(book(member, psychologist, '03-03T10:00')).rejects.toThrow(/^Slot just taken$/);
  expect(await outcomeOf(book(member, member, '03-03T11:00'))).toBe('404 not_found');
});

test.each([
  ['03-03T08:59:59', '409 already_booked'],
  ['03-03T09:00:00', 'ok'],
  ['03-03T09:00:01', 'ok'],
])('holding 09:00, a second booking at %s is %s', async (now, outcome) => {
  const [member, psychologist] = await scene.pair(MORNING);
  await book(member, psychologist, '03-03T09:00');
  scene.setTime(now);
  expect(await outcomeOf(book(member, psychologist, '03-03T12:00'))).toBe(outcome);
});

test('a repeat with the same key returns the first result, to that account only', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const again = (who = member, start = '03-03T10:00') => book(who, psychologist, start, 'key');
  const [first, second] = await Promise.all([again(), again()]);
  expect(second).toEqual(first);
  expect(await outcomeOf(again(await scene.member()))).toBe('409 slot_taken');
  expect(await outcomeOf(again(member, '03-03T11:00'))).toBe('422 key_reused');
  scene.setTime('03-03T09:30');
  expect(await again()).toEqual(first);
});

test('the database itself refuses an overlap', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  await book(member, psychologist, '03-03T10:00');
  const insert = (start: string) =>
    scene.services.db.insert(appointments).values({
      memberId: member.id,
      psychologistId: psychologist.id,
      start: new Date(at(start)),
      createdAt: new Date(at(start)),
    });
  await expect(insert('03-03T10:49:59')).rejects.toMatchObject({ cause: { code: '23P01' } });
  await insert('03-03T10:50');
});

describe('rescheduling', () => {
  test('is one swap, which a repeat does not make twice', async () => {
    const [member, psychologist] = await scene.pair(MORNING);
    const old = await book(member, psychologist, '03-03T09:00');
    const colleague = await scene.psychologist(MORNING);
    const swap = () =>
      member.call(appointmentApi.reschedule, {
        params: old,
        body: { start: at('03-03T12:00'), psychologistId: colleague.id },
        headers: { 'idempotency-key': 'swap' },
      });
    const moved = await swap();
    expect(moved).toMatchObject({ status: 'booked', psychologistId: colleague.id });
    expect(await swap()).toEqual(moved);
    expect(await read(member, old)).toMatchObject({ status: 'cancelled', moved: true });
    expect(await slotsOf(member, psychologist)).toContain('03-03T09:00');
    expect(await outcomeOf(move(member, old, '03-03T10:00'))).toBe('409 not_booked');
  });

  test('leaves the old booking standing when the new slot is refused', async () => {
    const [member, psychologist] = await scene.pair(MORNING);
    const old = await book(member, psychologist, '03-03T09:00');
    await book(await scene.member(), psychologist, '03-03T10:00');
    expect(await outcomeOf(move(member, old, '03-03T10:00'))).toBe('409 slot_taken');
    expect(await outcomeOf(move(member, old, '04-03T10:00'))).toBe('422 outside_booking_window');
    expect(await read(member, old)).toMatchObject(old);
  });

  test('within 24 hours is a late cancellation of the old slot', async () => {
    const [member, psychologist] = await scene.pair(MORNING);
    const old = await book(member, psychologist, '03-03T09:00');
    scene.setTime('03-02T09:00:01');
    await move(member, old, '03-03T12:00');
    expect(await read(psychologist, old)).toMatchObject({ lateCancel: true, slotClosed: true });
    expect(await slotsOf(member, psychologist)).toEqual(['03-03T10:00', '03-03T11:00']);
  });
});

test('an earlier slot is suggested once it comes free, but not one that the member passed over', async () => {
  const [member, psychologist] = await scene.pair(MORNING);
  const other = await scene.member();
  const theirs = await book(other, psychologist, '03-03T10:00');
  const mine = await book(member, psychologist, '03-03T11:00');
  expect((await read(member, mine)).earlierSlot).toBeNull();

  await cancel(other, theirs);
  expect((await read(member, mine)).earlierSlot).toBe(at('03-03T10:00'));
  expect((await read(psychologist, mine)).earlierSlot).toBeNull();

  const later = await move(member, mine, '03-03T12:00');
  expect((await read(member, later)).earlierSlot).toBeNull();
  await offer(psychologist, '03-02T15:00', '03-02T16:00');
  expect((await read(member, later)).earlierSlot).toBe(at('03-02T15:00'));
});

test('a long history is read in pages, latest first, each appointment once', async () => {
  const [member, psychologist] = await scene.pair();
  const start = new Date(at('02-01T10:00'));
  const row = { memberId: member.id, psychologistId: psychologist.id, start, createdAt: start };
  const rows = Array.from({ length: 201 }, () => ({ ...row, status: 'cancelled' as const }));
  await scene.services.db.insert(appointments).values(rows);
  const first = await member.call(appointmentApi.list);
  const rest = await member.call(appointmentApi.list, { query: { cursor: first.nextCursor } });
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(201);
  expect(rest).toEqual({ items: [expect.anything()] });
  const none = await member.call(appointmentApi.list, { query: { to: start.toISOString() } });
  expect(none.items).toEqual([]);
});
