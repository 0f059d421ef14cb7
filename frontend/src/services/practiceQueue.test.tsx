import { authApi } from '@respite/core/accounts/auth-api';
import type { Session } from '@respite/core/catalog/entities';
import { practiceApi } from '@respite/core/practice/api';
import { act, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { StreakCard } from '../components/progress/StreakCard';
import { keychain } from '../device/keychain';
import { RefusedCompletions } from '../screens/Profile/RefusedCompletions';
import { persistor, store } from '../store';
import type { QueuedCompletion } from '../store/player';
import { stateAdopted } from '../store/reducer';
import { faultyNetwork } from '../test/network';
import { renderPart } from '../test/phone';
import { freezeClock, savedState } from '../test/player';
import { newMember, newSession, signInAs } from '../test/server';
import { press, sees } from '../test/user';
import { api } from './api';
import { startOf } from './playback/sources';
import { Tracker } from './playback/Tracker';
import { completionOf, queueCompletion, sendPractice } from './practiceQueue';
import { queryClient } from './queryClient';

const network = faultyNetwork();
const MONDAY = new Date(2024, 1, 5, 7);
let session: Session;

const queue = () => store.getState().player.queue;
const finish = (changes: Partial<QueuedCompletion> = {}) =>
  queueCompletion({ ...completionOf(session, new Date(), 9), ...changes });
const onServer = async (date: string) =>
  (await api.call(practiceApi.completionsOn, { params: { date } })).items;

/** All that was in memory is gone, and the store starts again from the disk. */
async function kill(): Promise<void> {
  store.dispatch(stateAdopted(await savedState()));
  queryClient.clear();
}

beforeAll(async () => void (session = await newSession({ title: 'Ease your back' })));
beforeEach(async () => {
  freezeClock(MONDAY);
  await signInAs(await newMember());
});
afterEach(() => jest.useRealTimers());

test('finished on Monday offline, restarted, uploaded twice on Wednesday: one, dated Monday', async () => {
  await finish();
  await kill();
  jest.setSystemTime(new Date(2024, 1, 7, 9));
  network.condition = 'losing replies';
  await sendPractice();
  network.condition = 'up';
  await sendPractice();

  expect(network.statuses('/api/completions')).toEqual([201, 200]);
  expect(await onServer('2024-02-05')).toMatchObject([{ completedAt: MONDAY.toISOString() }]);
  expect(queue()).toEqual([]);
});

test('a kill just after sending, before the progress is saved, costs no streak', async () => {
  await finish();
  await sendPractice();
  await persistor.flush();
  await kill();
  queryClient.setQueryData(['progress'], { runs: [], totalMinutes: 0, history: [] });

  await renderPart(<StreakCard />);
  expect(queue()).toEqual([]);
  expect(screen.getByLabelText(/^Current streak: 1 day/)).toBeOnTheScreen();
});

test('one from a clock that runs ahead waits, with nothing said', async () => {
  await finish({ completedAt: '2199-01-01T12:00:00.000Z' });
  await sendPractice();

  expect(network.statuses('/api/completions')).toEqual([422]);
  expect(queue().map(({ refusal }) => refusal)).toEqual([undefined]);
});

test.each([
  ['2024-02-05T23:30:00.000Z', '2024-02-06'],
  ['2024-02-05T10:00:00.000Z', '2024-02-06'],
  ['2024-02-05T12:00:00.000Z', '2024-02-05'],
  ['2024-02-05T02:30:00.000Z', '2024-02-04'],
])('at %s in a zone that the server lacks, it counts for %s', async (completedAt, localDate) => {
  await finish({ timezone: 'GMT+05:30', completedAt, localDate });
  await sendPractice();
  expect(await onServer(localDate)).toMatchObject([{ completedAt }]);
});

test('a download that is longer than the recording that replaced it still counts', async () => {
  await finish({ minutes: 25 });
  await sendPractice();
  expect(await onServer('2024-02-05')).toMatchObject([{ minutes: 10 }]);
});

test('a refused one holds up nothing, is explained, and stays until the member removes it', async () => {
  await renderPart(<RefusedCompletions />);
  await act(async () => {
    await finish({ sessionId: '00000000-0000-4000-8000-000000000000', title: 'Lost class' });
    await finish();
    for (let round = 0; round < 5; round++) await sendPractice();
  });
  expect(await onServer('2024-02-05')).toMatchObject([{ title: 'Ease your back' }]);
  await sees(/^A class couldn’t be added to your account/);
  await sees(/^“Lost class” on 5 February counts on this device.*session could not be found\.$/);

  await press('Try again');
  await sees('It still can’t be added. It stays on this device.');
  expect((await savedState()).player.queue).toMatchObject([{ title: 'Lost class' }]);

  await press('Remove');
  await press('Remove class');
  expect(screen.queryByText(/Lost class/)).toBeNull();
  expect(queue()).toEqual([]);
});

test('a sign-in that has ended keeps the queue', async () => {
  const tokens = await keychain.load();
  await api.call(authApi.logout, { body: {} });
  await finish();
  await sendPractice();

  expect(await keychain.load()).toEqual(tokens);
  expect(store.getState().account.standing).toBe('expired');
  expect(queue().map(({ refusal }) => refusal)).toEqual([undefined]);
});

test('any order of kills, lost replies and retries leaves exactly one completion', async () => {
  const step = fc.constantFrom(
    ...(['play', 'play', 'play', 'kill', 'retry', 'up', 'down', 'losing replies'] as const),
  );
  let day = 0;

  async function perform(steps: (typeof step extends fc.Arbitrary<infer S> ? S : never)[]) {
    jest.setSystemTime(new Date(2024, 2, ++day, 7));
    const { localDate } = completionOf(session, new Date(), 0);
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
      else network.condition = next;
    }
    for (let plays = 0; plays < 5; plays++) await play();
    network.condition = 'up';
    await sendPractice();
    await sendPractice();

    expect(await onServer(localDate)).toHaveLength(1);
    expect(queue()).toEqual([]);
  }

  const steps = fc.array(step, { minLength: 8, maxLength: 25, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, perform), { seed: 4, numRuns: 20 });
  expect(network.statuses('/api/completions')).toContain(200);
});
