import { practiceApi } from '@respite/core/practice/api';
import { beforeEach, expect, test } from 'vitest';
import { addSession } from '../catalog/test/catalog';
import type { TestAccount } from '../test/people';
import { serverForSuite } from '../test/suite';

const server = await serverForSuite({ now: '2027-02-01T12:00:00Z' });
const { id: sessionId } = await addSession(server.services);
let member: TestAccount;

beforeEach(async () => {
  server.clock.set('2027-11-01T12:00:00Z');
  member = await server.addAccount('member');
});

const at = (time: string) => `2027-02-01T${time}:00.000Z`;
const save = (positionSec: number, updatedAt: string, played = [{ from: 0, to: 60 }]) =>
  member.call(practiceApi.savePosition, {
    params: { id: sessionId },
    body: { positionSec, played, updatedAt },
  });
const stored = async (who = member) =>
  (await who.call(practiceApi.position, { params: { id: sessionId } })).playthrough;

test('the newest wins, even when it is a rewind or arrives first', async () => {
  await save(120, at('10:00'));
  await save(400, at('10:20'));
  await save(130, at('10:01'));
  expect(await stored()).toEqual({
    positionSec: 400,
    played: [{ from: 0, to: 60 }],
    updatedAt: at('10:20'),
  });
  await save(60, at('10:30'));
  expect((await stored())?.positionSec).toBe(60);
});

test('a device whose clock runs ahead does not outrank later saves', async () => {
  server.clock.set(at('10:00'));
  await save(400, at('18:00'));
  server.clock.set(at('10:05'));
  await save(60, at('10:05'));
  expect((await stored())?.positionSec).toBe(60);
});

test('overlapping played spans are refused', async () => {
  const twice = [0, 0].map((from) => ({ from, to: 300 }));
  await expect(save(300, at('10:00'), twice)).rejects.toMatchObject({
    status: 400,
    field: 'played',
  });
});

test('history lists what was begun or completed, for its own member only', async () => {
  const done = await addSession(server.services, {});
  await member.call(practiceApi.complete, {
    body: { sessionId: done.id, completedAt: at('09:00'), timezone: 'UTC', minutes: 9 },
  });
  await save(120, at('10:00'));
  expect((await member.call(practiceApi.history)).items).toEqual([
    { sessionId, lastCompletedAt: null, lastPlayedAt: at('10:00'), positionSec: 120 },
    {
      sessionId: done.id,
      lastCompletedAt: at('09:00'),
      lastPlayedAt: at('09:00'),
      positionSec: 0,
    },
  ]);

  const colleague = await server.addAccount('member');
  expect((await colleague.call(practiceApi.history)).items).toEqual([]);
  expect(await stored(colleague)).toBeNull();
});
