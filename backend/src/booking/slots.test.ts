import { availabilityApi } from '@respite/core/booking/availability-api';
import { psychologistApi } from '@respite/core/booking/psychologist-api';
import { describe, expect, test } from 'vitest';
import { users } from '../accounts/tables';
import { pruneWindows } from './availability';
import { at, book, offer, outcomeOf, slotsOf } from './test/actions';
import { useScene } from './test/scene';

const scene = useScene();

const everyDay = (from: string, to: string) =>
  [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from, to }));

describe('weekly hours', () => {
  test.each([
    ['America/New_York', '09:00', '09:50', '11-01', ['11-05T13:00', '11-08T14:00']],
    ['America/Chicago', '15:00', '15:50', '03-10', ['03-13T21:00', '03-14T20:00']],
    ['America/Detroit', '18:30', '19:20', '02-01', ['02-02T23:30']],
  ])('%s %s–%s is listed and bookable at the right instants', async (...row) => {
    const [timezone, from, to, today, expected] = row;
    scene.setTime(`${today}T00:00`);
    const psychologist = await scene.psychologist();
    const hours = everyDay(from, to);
    await psychologist.call(availabilityApi.saveWeekly, { body: { timezone, hours } });
    for (const start of expected) {
      const member = await scene.member();
      expect(await slotsOf(member, psychologist)).toContain(start);
      expect((await book(member, psychologist, start)).start).toBe(at(start));
    }
  });

  test.each(['24:00', '00:00'])('can end at %s, and merge with the next day’s', async (to) => {
    const [member, psychologist] = await scene.pair();
    const hours = [
      { weekday: 1, from: '22:30', to },
      ...[2, 3, 4].map((weekday) => ({ weekday, from: '00:00', to })),
      { weekday: 5, from: '00:00', to: '02:00' },
      { weekday: 6, from: '23:00', to },
    ];
    await psychologist.call(availabilityApi.saveWeekly, { body: { timezone: 'UTC', hours } });
    scene.setTime('03-04T21:00');
    expect((await slotsOf(member, psychologist)).slice(0, 4)).toEqual([
      '03-04T23:30',
      '03-05T00:30',
      '03-06T23:00',
      '03-08T22:30',
    ]);
  });

  test('that never end leave no spent window behind', async () => {
    const psychologist = await scene.psychologist(['03-01T09:20', '03-01T12:00']);
    const hours = everyDay('00:00', '24:00');
    await psychologist.call(availabilityApi.saveWeekly, { body: { timezone: 'UTC', hours } });
    scene.setTime('03-02T08:10');
    await pruneWindows(scene.services);
    expect(await scene.storedWindows(psychologist)).toBe(0);
    expect((await slotsOf(await scene.member(), psychologist))[0]).toBe('03-02T11:00');
  });

  test('every viewer gets the same instants, whatever their zone or the time of asking', async () => {
    const psychologist = await scene.psychologist(['03-02T08:00', '03-02T10:00']);
    const inKolkata = await scene.member({ timezone: 'Asia/Kolkata' });
    expect(await slotsOf(inKolkata, psychologist)).toEqual(['03-02T08:00', '03-02T09:00']);
    scene.setTime('03-02T06:17:31');
    expect(await slotsOf(await scene.member(), psychologist)).toEqual(['03-02T09:00']);
  });

  test('an extra window merges with them, and time off removes slots without moving the rest', async () => {
    const [member, psychologist] = await scene.pair(['03-02T08:30', '03-02T09:00']);
    const hours = [{ weekday: 2, from: '09:00', to: '13:00' }];
    await psychologist.call(availabilityApi.saveWeekly, { body: { timezone: 'UTC', hours } });
    const body = { start: at('03-02T10:00'), end: at('03-02T10:15') };
    const timeOff = await psychologist.call(availabilityApi.addTimeOff, { body });
    const firstDay = async () => (await slotsOf(member, psychologist)).filter((s) => s < '03-03');
    expect(await firstDay()).toEqual(['03-02T08:30', '03-02T10:30', '03-02T11:30']);
    await psychologist.call(availabilityApi.remove, { params: { id: timeOff.id } });
    expect(await firstDay()).toContain('03-02T09:30');
  });
});

test('the grid keeps its anchor after the window that set it is over, and after pruning', async () => {
  const [member, psychologist] = await scene.pair(['03-01T09:20', '03-02T00:00']);
  await offer(psychologist, '03-02T00:00', '03-04T00:00');
  await offer(psychologist, '03-04T00:00', '03-05T12:00');
  await offer(psychologist, '03-01T08:30', '03-01T09:00');
  scene.setTime('03-05T07:00');
  await pruneWindows(scene.services);
  expect(await slotsOf(member, psychologist)).toEqual(['03-05T09:20', '03-05T10:20']);
  expect(await scene.storedWindows(psychologist)).toBe(3);
  scene.setTime('03-05T12:00:01');
  await pruneWindows(scene.services);
  expect(await scene.storedWindows(psychologist)).toBe(0);
});

test('moving a window under a booking keeps the booking, warns, and offers nothing across it', async () => {
  const [member, psychologist] = await scene.pair();
  const window = await offer(psychologist, '03-03T10:00', '03-03T13:00');
  const { id, start } = await book(member, psychologist, '03-03T10:00');
  await psychologist.call(availabilityApi.remove, { params: { id: window.id } });
  await offer(psychologist, '03-03T10:30', '03-03T13:00');

  const other = await scene.member();
  expect(await slotsOf(other, psychologist)).toEqual(['03-03T11:30']);
  expect(await outcomeOf(book(other, psychologist, '03-03T10:30'))).toBe('409 slot_taken');
  expect((await psychologist.call(availabilityApi.get)).uncovered).toEqual([{ id, start }]);
});

test('a preview names the bookings that new weekly hours would stop covering, and stores nothing', async () => {
  const psychologist = await scene.psychologist();
  const weekly = { timezone: 'Europe/Paris', hours: everyDay('09:00', '12:00') };
  await psychologist.call(availabilityApi.saveWeekly, { body: weekly });
  for (const start of ['03-03T08:00', '03-03T10:00', '03-04T08:00']) {
    await book(await scene.member(), psychologist, start);
  }
  const thursday = { start: at('03-04T00:00'), end: at('03-05T00:00') };
  await psychologist.call(availabilityApi.addTimeOff, { body: thursday });
  async function touchedBy(change: Partial<typeof weekly>) {
    const body = { ...weekly, ...change };
    const { uncovered } = await psychologist.call(availabilityApi.previewWeekly, { body });
    return uncovered.map(({ start }) => start);
  }

  expect(await touchedBy({ hours: everyDay('09:00', '11:50') })).toEqual([]);
  expect(await touchedBy({ hours: everyDay('09:00', '11:49') })).toEqual([at('03-03T10:00')]);
  expect(await touchedBy({ timezone: 'Europe/London' })).toEqual([at('03-03T08:00')]);
  await expect(touchedBy({ timezone: 'Mars/Olympus' })).rejects.toThrow(/not a known time zone/);
  expect(await psychologist.call(availabilityApi.get)).toMatchObject(weekly);
});

test('bad availability is refused by name, and changes nothing', async () => {
  const psychologist = await scene.psychologist(['03-03T10:00', '03-03T11:00']);
  const before = await psychologist.call(availabilityApi.get);
  const weekly = (timezone: string, from: string, to: string) =>
    psychologist.call(availabilityApi.saveWeekly, {
      body: { timezone, hours: everyDay(from, to) },
    });

  await expect(weekly('Mars/Olympus', '09:00', '12:00')).rejects.toThrow(/Mars\/Olympus is not/);
  await expect(weekly('UTC', '12:00', '09:00')).rejects.toThrow(/end must be after the start/);
  await expect(weekly('UTC', '9am', '12:00')).rejects.toThrow(/such as 08:30/);
  await expect(offer(psychologist, '03-04T10:00', '03-04T10:00')).rejects.toThrow(/must be after/);
  await expect(offer(psychologist, '02-01T10:00', '02-01T12:00')).rejects.toThrow(/already over/);
  const body = { start: at('03-04T10:00'), end: '2030-01-01T00:00:00Z' };
  await expect(psychologist.call(availabilityApi.addExtra, { body })).rejects.toThrow(/366 days/);
  const params = { id: before.windows[0]!.id };
  const stranger = await scene.psychologist();
  expect(await outcomeOf(stranger.call(availabilityApi.remove, { params }))).toBe('404 not_found');

  expect(await psychologist.call(availabilityApi.get)).toEqual(before);
});

test('the list shows each profile with its next free slot, and no account details', async () => {
  const [member, psychologist] = await scene.pair(['03-03T10:00', '03-03T12:00']);
  const idle = await scene.psychologist();
  const profile = { displayName: 'Dr <b>Ida</b>', bio: 'Calm.', languages: ['fr' as const] };
  await psychologist.call(psychologistApi.saveProfile, {
    body: { ...profile, specialties: ['grief', 'grief'] },
  });
  await book(member, psychologist, '03-03T10:00');

  const { items } = await member.call(psychologistApi.list);
  expect(items.find(({ id }) => id === psychologist.id)).toEqual({
    ...profile,
    id: psychologist.id,
    specialties: ['grief'],
    photoUrl: null,
    nextSlot: at('03-03T11:00'),
  });
  expect(items.find(({ id }) => id === idle.id)).toMatchObject({ nextSlot: null, languages: [] });
  expect(await outcomeOf(slotsOf(member, member))).toBe('404 not_found');
});

test('the list comes in pages of 50, with everyone once and no empty page', async () => {
  const member = await scene.member();
  const { id, email, ...colleague } = await scene.psychologist();
  const known = (await member.call(psychologistApi.list)).items.length;
  const more = Array.from({ length: 100 - known }, (_, n) => ({ ...colleague, email: n + email }));
  await scene.services.db.insert(users).values(more);

  const first = await member.call(psychologistApi.list);
  const last = await member.call(psychologistApi.list, { query: { cursor: first.nextCursor } });
  expect([first.items.length, last.nextCursor]).toEqual([50, undefined]);
  expect(new Set([...first.items, ...last.items].map((each) => each.id)).size).toBe(100);
});
