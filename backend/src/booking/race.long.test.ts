import { createClient } from '@respite/core/api/client';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { addDays, addHours, startOfHour } from 'date-fns';
import { expect, onTestFinished, test } from 'vitest';
import { onPostgres } from '../test/database';
import type { TestAccount } from '../test/people';
import { startInstance } from '../test/process';
import { startTestServer } from '../test/server';
import { appointments } from './tables';
import type { Actor } from './test/actions';
import { mix, race } from './test/drills';

const MEMBERS = 200;
const ROUNDS = 50;

function through(serverUrl: string, { id, tokens, accessToken }: TestAccount): Actor {
  const { call } = createClient({
    serverUrl,
    loadTokens: async () => ({ ...tokens, accessToken: await accessToken() }),
    saveTokens: async () => undefined,
  });
  return { id, call };
}

test.runIf(onPostgres)(
  `${MEMBERS} members on two server processes make one booking, in each of ${ROUNDS} rounds`,
  async () => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    async function startOne(): Promise<string> {
      const instance = await startInstance(server.settings);
      onTestFinished(async () => void (await instance.stop()));
      return instance.url;
    }
    const urls = await Promise.all([startOne(), startOne()]);
    const members = await Promise.all(
      Array.from({ length: MEMBERS }, async (_, index) =>
        through(urls[index % urls.length]!, await server.addAccount('member')),
      ),
    );

    // Over 24 hours away, so that the winner's cancellation frees the slot for the next round.
    const slot = startOfHour(addDays(server.clock.now(), 3));
    const start = slot.toISOString();
    const psychologist = await server.addAccount('psychologist');
    await psychologist.call(availabilityApi.addExtra, {
      body: { start, end: addHours(slot, 3).toISOString() },
    });

    for (let round = 0; round < ROUNDS; round++) await race(members, psychologist.id, start);
    const stored = await server.services.db.select().from(appointments);
    expect(stored.map(({ status }) => status)).toEqual(Array(ROUNDS).fill('cancelled'));
  },
);

test.runIf(onPostgres).each([1, 2, 3])('a long mix with seed %i keeps every rule', async (seed) => {
  const server = await startTestServer({ now: '2027-03-01T08:00Z' });
  onTestFinished(server.stop);
  const several = (length: number, role: 'member' | 'psychologist') =>
    Promise.all(Array.from({ length }, () => server.addAccount(role)));
  const answered = await mix({
    members: await several(12, 'member'),
    psychologists: await several(3, 'psychologist'),
    now: +server.clock.now(),
    seed,
    waves: 60,
  });
  const kinds = ['book', 'move', 'cancel', 'withdraw', 'reopen', 'edit'];
  expect(answered).toEqual(expect.arrayContaining(kinds.map((kind) => `${kind} ok`)));
});
