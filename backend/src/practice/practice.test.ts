import { meApi } from '@respite/core/accounts/me-api';
import { type NewCompletion, practiceApi } from '@respite/core/practice/api';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { sessions } from '../catalog/tables';
import { addSession } from '../catalog/test/catalog';
import type { TestAccount } from '../test/people';
import { serverForSuite } from '../test/suite';

const server = await serverForSuite({ now: '2027-02-01T12:00:00Z' });
let member: TestAccount;
let sessionId: string;

const newMember = () => server.addAccount('member');
const travelTo = (time: string) => server.clock.set(new Date(time));

beforeEach(async () => {
  travelTo('2027-11-01T12:00:00Z');
  member = await newMember();
  sessionId = (await addSession(server.services, { title: 'Ease your back' })).id;
});

const statusOf = async (body: NewCompletion) =>
  (await server.request('POST', '/completions', { as: member, body })).status;

const complete = (completedAt: string, timezone = 'UTC', changes: Partial<NewCompletion> = {}) =>
  member.call(practiceApi.complete, {
    body: { sessionId, completedAt, timezone, minutes: 9, ...changes },
  });

const progress = (month?: string) => member.call(practiceApi.progress, { query: { month } });

describe('streaks', () => {
  test('one completion on Monday 07:00 is 1 on Tuesday 23:59, and 0 on Wednesday 00:00', async () => {
    await complete('2027-02-01T07:00:00Z');
    travelTo('2027-02-02T23:59:00Z');
    expect(await progress()).toMatchObject({ currentStreak: 1, bestStreak: 1 });
    travelTo('2027-02-03T00:00:00Z');
    expect(await progress()).toMatchObject({ currentStreak: 0, bestStreak: 1 });
  });

  test('2 February 01:30Z in Los Angeles counts for 1 February', async () => {
    const { localDate } = await complete('2027-02-02T01:30:00Z', 'America/Los_Angeles');
    expect(localDate).toBe('2027-02-01');
  });

  test('moving from Paris to New York changes no date', async () => {
    await complete('2027-02-01T12:00:00+01:00', 'Europe/Paris');
    await complete('2027-02-02T00:30:00+01:00', 'Europe/Paris');
    await member.call(meApi.update, { body: { timezone: 'America/New_York' } });
    expect(await progress('2027-02')).toMatchObject({
      days: ['2027-02-01', '2027-02-02'],
      bestStreak: 2,
    });
  });

  test('00:10 and 23:50 on the day that the clocks go back are one day', async () => {
    await complete('2027-10-31T00:10:00+02:00', 'Europe/Paris');
    await complete('2027-10-31T23:50:00+01:00', 'Europe/Paris');
    expect(await progress('2027-10')).toMatchObject({
      days: ['2027-10-31'],
      bestStreak: 1,
      totalMinutes: 18,
    });
  });

  test('the member’s present zone decides today, and a date ahead of it still counts', async () => {
    await member.call(meApi.update, { body: { timezone: 'Pacific/Auckland' } });
    await complete('2027-10-29T09:00:00Z', 'Pacific/Auckland');
    travelTo('2027-10-30T11:00:00Z');
    expect((await progress()).currentStreak).toBe(0);

    await member.call(meApi.update, { body: { timezone: 'America/Los_Angeles' } });
    expect((await progress()).currentStreak).toBe(1);
    await complete('2027-10-30T10:00:00Z', 'Pacific/Auckland');
    await complete('2027-10-30T11:00:00Z', 'Pacific/Auckland');
    expect(await progress()).toMatchObject({
      currentStreak: 3,
      days: ['2027-10-29', '2027-10-30', '2027-10-31'],
    });
  });

  test.each(['2027-13', '2027-2', '2027-02-01', ''])('the month "%s" is refused', async (month) => {
    await expect(progress(month)).rejects.toMatchObject({ status: 400, field: 'month' });
  });

  test('a late upload joins two runs, however old it is', async () => {
    for (const day of ['01-31', '02-02', '02-01']) await complete(`2025-${day}T12:00:00Z`);
    expect(await progress('2025-02')).toEqual({
      currentStreak: 0,
      bestStreak: 3,
      totalMinutes: 27,
      days: ['2025-02-01', '2025-02-02'],
      runs: [{ from: '2025-01-31', to: '2025-02-03' }],
    });
  });
});

describe('completions', () => {
  const monday = '2027-02-01T07:00:00.000Z';

  test('ten uploads at once store one, dated Monday; the first answers 201 and the rest 200', async () => {
    const body = { sessionId, completedAt: monday, timezone: 'UTC', minutes: 9 };
    const statuses = await Promise.all(Array.from({ length: 10 }, () => statusOf(body)));

    expect(statuses.sort()).toEqual([...Array(9).fill(200), 201]);
    expect(await progress('2027-02')).toMatchObject({ days: ['2027-02-01'], totalMinutes: 9 });
    const { items } = await member.call(practiceApi.completionsOn, {
      params: { date: '2027-02-01' },
    });
    expect(items).toEqual([
      { sessionId, title: 'Ease your back', completedAt: monday, minutes: 9 },
    ]);
  });

  test('one instant in another spelling is a repeat, and another member’s is not', async () => {
    const body = { sessionId, completedAt: monday, timezone: 'Asia/Kolkata', minutes: 9 };
    const first = await server.request('POST', '/completions', { as: member, body });
    expect(first.body).toEqual({
      ...{ id: expect.any(String), userId: member.id, sessionId },
      ...{ completedAt: monday, localDate: '2027-02-01', minutes: 9 },
    });
    expect(await statusOf({ ...body, completedAt: '2027-02-01T12:30:00+05:30' })).toBe(200);

    member = await newMember();
    expect(await statusOf(body)).toBe(201);
    expect((await progress()).totalMinutes).toBe(9);
  });

  test('minutes may reach the length rounded up', async () => {
    sessionId = (await addSession(server.services, { durationSec: 61 })).id;
    await expect(complete(monday, 'UTC', { minutes: 3 })).rejects.toMatchObject({ status: 400 });
    expect((await complete(monday, 'UTC', { minutes: 2 })).minutes).toBe(2);
  });

  test('a repeat changes nothing, except that playing on raises the minutes', async () => {
    const first = await complete(monday);
    expect(await complete(monday, 'Pacific/Honolulu', { minutes: 10 })).toEqual(first);
    await complete(monday, 'UTC', { minutes: 10, playedOn: true });

    expect(await complete(monday, 'UTC', { minutes: 9, playedOn: true })).toEqual({
      ...first,
      minutes: 10,
    });
    expect((await progress()).totalMinutes).toBe(10);
  });

  test.each([
    [{ sessionId: '00000000-0000-4000-8000-000000000000' }, { status: 404 }],
    [{ timezone: 'Mars/Olympus' }, { status: 400, field: 'timezone' }],
    [{ minutes: 11 }, { status: 400, field: 'minutes' }],
    [{ minutes: -1 }, { status: 400, field: 'minutes' }],
    [{ minutes: 9.5 }, { status: 400, field: 'minutes' }],
    [{ completedAt: '2027-02-30T07:00:00Z' }, { status: 400, field: 'completedAt' }],
    [{ completedAt: '2027-02-01T07:00:00' }, { status: 400, field: 'completedAt' }],
  ])('%o is refused, and nothing is stored', async (changes, refusal) => {
    await expect(complete(monday, 'UTC', changes)).rejects.toMatchObject(refusal);
    expect(await progress()).toEqual({
      currentStreak: 0,
      bestStreak: 0,
      totalMinutes: 0,
      days: [],
      runs: [],
    });
  });

  test('one more than five minutes ahead is refused until it is due', async () => {
    travelTo('2027-02-01T06:54:59Z');
    await expect(complete(monday)).rejects.toMatchObject({ status: 422, code: 'not_yet_due' });
    travelTo('2027-02-01T06:55:00Z');
    expect((await complete(monday)).localDate).toBe('2027-02-01');
  });

  test('a session that was unpublished since still counts, and a draft does not exist', async () => {
    await server.services.db
      .update(sessions)
      .set({ published: false })
      .where(eq(sessions.id, sessionId));
    expect((await complete(monday)).minutes).toBe(9);

    const draft = await addSession(server.services, { published: false });
    await expect(complete(monday, 'UTC', { sessionId: draft.id })).rejects.toMatchObject({
      status: 404,
    });
  });
});
