import type { User } from '@respite/core/accounts/user';
import { ApiError, UnreachableError } from '@respite/core/api/error';
import { sampleSession } from '@respite/core/catalog/test/sample';
import { type NewCompletion, practiceApi } from '@respite/core/practice/api';
import fc from 'fast-check';
import { REHYDRATE } from 'redux-persist';
import { persistor, store } from '../store';
import { signedIn, userDataWiped } from '../store/account';
import { freezeClock, savedPlayerState } from '../test/player';
import { api } from './api';
import { startOf } from './playback/sources';
import { Tracker } from './playback/Tracker';
import { completionOf, queueCompletion, sendPractice } from './practiceQueue';
import { queryClient } from './queryClient';

const ana = { id: 'ana', role: 'member' } as User;
const session = sampleSession('yoga');
const queue = () => store.getState().player.queue;

/** Stands in for the network. The server's own tests show that it stores one of each key. */
let network: 'up' | 'down' | 'losing replies';
let received: NewCompletion[];

beforeEach(() => {
  freezeClock(new Date(2027, 1, 1, 7));
  [network, received] = ['up', []];
  store.dispatch(signedIn(ana));
  jest.spyOn(api, 'call').mockImplementation((async (
    target: unknown,
    input: { body: NewCompletion },
  ) => {
    if (network === 'down') throw new UnreachableError();
    if (target === practiceApi.complete) {
      if (input.body.sessionId === 'unknown') throw new ApiError(404, 'not_found', 'Not found.');
      received.push(input.body);
    }
    if (network === 'losing replies') throw new UnreachableError();
    return { runs: [], totalMinutes: 0, items: [], playthrough: null };
  }) as never);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** All that was in memory is gone, and the store starts again from the disk. */
async function kill(): Promise<void> {
  const player = await savedPlayerState();
  queryClient.clear();
  store.dispatch(userDataWiped());
  store.dispatch({ type: REHYDRATE, key: 'state', payload: { player } });
  store.dispatch(signedIn(ana));
}

test('finished on Monday offline, restarted, sent twice on Wednesday: the same Monday completion', async () => {
  const monday = new Date();
  await queueCompletion(completionOf(session, monday, 9));
  await kill();
  jest.setSystemTime(new Date(2027, 1, 3, 9));
  network = 'losing replies';
  await sendPractice();
  network = 'up';
  await sendPractice();
  await sendPractice();

  expect(received.map(({ completedAt }) => completedAt)).toEqual([
    monday.toISOString(),
    monday.toISOString(),
  ]);
  expect(queue()).toEqual([]);
});

test('a refused completion is kept, and does not hold up the rest', async () => {
  await queueCompletion(completionOf(sampleSession('unknown'), new Date(), 9));
  await queueCompletion(completionOf(session, new Date(), 9));
  for (let round = 0; round < 20; round++) await sendPractice();

  expect(received).toMatchObject([{ sessionId: 'yoga' }]);
  expect(queue()).toMatchObject([{ sessionId: 'unknown' }]);
});

test('any order of kills, lost replies and retries leaves exactly one completion', async () => {
  const step = fc.constantFrom(
    'play',
    'play',
    'play',
    'kill',
    'retry',
    'up',
    'down',
    'losing replies',
  );
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 25, size: 'max' }),
    async (steps) => {
      store.dispatch(userDataWiped());
      store.dispatch(signedIn(ana));
      await persistor.flush();
      [network, received] = ['down', []];
      let playing: { tracker: Tracker; positionSec: number } | undefined;
      let wasShown = false;

      async function play(): Promise<void> {
        // Once it was shown as complete, opening it again would be a second playthrough.
        if (!playing && wasShown) return;
        if (!playing) {
          const start = await startOf(session);
          playing = { tracker: new Tracker(session, start, () => (wasShown = true)), ...start };
          playing.tracker.setSpeed(1);
        }
        jest.setSystemTime(Date.now() + 137_000);
        playing.tracker.report((playing.positionSec = Math.min(600, playing.positionSec + 137)));
        await new Promise((settled) => setImmediate(settled));
      }

      for (const next of steps) {
        if (next === 'play') await play();
        else if (next === 'retry') await sendPractice();
        else if (next === 'kill') playing = void (await kill());
        else network = next;
      }
      for (let plays = 0; plays < 5; plays++) await play();
      network = 'up';
      await sendPractice();

      expect(new Set(received.map(({ completedAt }) => completedAt)).size).toBe(1);
      expect(queue()).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 60 });
});
