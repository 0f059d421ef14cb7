import { challengeApi } from '@respite/core/challenges/api';
import type { Metric } from '@respite/core/challenges/rules';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, endOfDay, lightFormat } from 'date-fns';
import { Platform } from 'react-native';
import { updateUser } from '../../services/account';
import { api } from '../../services/api';
import { queryClient } from '../../services/queryClient';
import { healthData } from '../../test/healthData';
import { launchApp, openLink, setAppState } from '../../test/phone';
import { newTeamMember, signInAs } from '../../test/server';
import { press } from '../../test/user';

const STORE = Platform.OS === 'ios' ? 'Apple Health' : 'Health Connect';
const day = (offset: number) => lightFormat(addDays(new Date(), offset), 'yyyy-MM-dd');

const settle = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Leaves the app, comes back, and waits until whatever that set off is done. */
async function reopen() {
  await setAppState('background');
  await setAppState('active');
  await settle();
}

/** A member alone in team Design joins a challenge that began three days ago. */
async function join(metric: Metric) {
  const { member, admin } = await newTeamMember('Design');
  const { id } = await admin.call(challengeApi.create, {
    body: { title: 'Winter walk', metric, startDate: day(-3), endDate: day(10), goal: 200_000 },
  });
  await signInAs(member);
  await launchApp('respite://team');
  await press(/Winter walk/);
  await press('Join');
  await screen.findByText(/teammates may be able to work out your steps/);
  await press('Join the challenge');
  return () => api.call(challengeApi.get, { params: { id } });
}

async function joinAndConnect(metric: Metric) {
  const stored = await join(metric);
  await press(`Connect ${STORE}`);
  return stored;
}

// The phone and the server each read the real clock, so no test begins just before midnight.
beforeEach(async () => {
  healthData.reset();
  const leftOfToday = +endOfDay(new Date()) - Date.now();
  if (leftOfToday < 180_000) await new Promise((done) => setTimeout(done, leftOfToday + 1000));
});

test('acceptance check 10: a walk updates today’s entry and raises the leaderboard', async () => {
  healthData.record('steps', day(-4), 9000);
  healthData.record('steps', day(-2), 1000);
  healthData.record('steps', day(0), 4000);
  const stored = await joinAndConnect('steps');
  await screen.findByLabelText('Place 1, Design, Your team, 5,000 steps');

  // The watch counts 6,000 of a walk of which the phone counted 4,000.
  healthData.record('steps', day(0), 6000);
  await reopen();
  await reopen();
  await screen.findByLabelText('Place 1, Design, Your team, 7,000 steps');
  expect(screen.getByText('Today: 6,000 steps')).toBeOnTheScreen();
  expect(await stored()).toMatchObject({ myToday: 6000, myTotal: 7000 });
});

test('acceptance check 11: a day of 250,000 steps is stored as 100,000', async () => {
  healthData.record('steps', day(0), 250_000);
  const stored = await joinAndConnect('steps');
  await screen.findByText('Today: 100,000 steps');
  expect((await stored()).myTotal).toBe(100_000);
});

test('steps sync every 30 minutes in the foreground, and not in the background', async () => {
  // The network needs real timeouts, so only the app's intervals are moved on by hand.
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const cleared = jest.spyOn(globalThis, 'clearInterval');
  async function halfAnHourPasses() {
    const { calls, results } = intervals.mock;
    const isRunning = (index: number) =>
      !cleared.mock.calls.some(([timer]) => timer === results[index]!.value);
    const due = calls.filter(([, ms], index) => ms === 30 * 60_000 && isRunning(index));
    await act(async () => due.forEach(([run]) => (run as () => void)()));
    await settle();
  }
  healthData.record('steps', day(0), 1000);
  const stored = await joinAndConnect('steps');
  await screen.findByText('Today: 1,000 steps');
  await settle();

  healthData.record('steps', day(0), 2000);
  await halfAnHourPasses();
  await screen.findByText('Today: 2,000 steps');

  await setAppState('background');
  healthData.record('steps', day(0), 3000);
  await halfAnHourPasses();
  expect((await stored()).myTotal).toBe(2000);
  await setAppState('active');
  await screen.findByText('Today: 3,000 steps');
  [intervals, cleared].forEach((spy) => spy.mockRestore());
});

test('revoking access stops the sync, and past entries stay', async () => {
  healthData.record('metres', day(0), 5249.6);
  const stored = await joinAndConnect('distance_m');
  await screen.findByText('Today: 5.2 km');

  healthData.access = 'refused';
  healthData.record('metres', day(0), 9000);
  await reopen();
  await screen.findByText(
    Platform.OS === 'ios' ? /Nothing has come from Apple Health/ : /Connect Health Connect so/,
  );
  expect((await stored()).myTotal).toBe(5250);
});

test('switching the connection off in Profile stops the sync', async () => {
  healthData.record('steps', day(0), 1000);
  const stored = await joinAndConnect('steps');
  await screen.findByText('Today: 1,000 steps');
  await openLink('respite://profile');
  await press(new RegExp(STORE), 'switch');
  await screen.findByText('Syncing has stopped. What you contributed stays.');

  healthData.record('steps', day(0), 9000);
  await reopen();
  expect((await stored()).myTotal).toBe(1000);
});

test('a borrowed phone’s steps are not sent for a member who connected their own', async () => {
  healthData.access = 'allowed';
  healthData.record('steps', day(0), 1000);
  const stored = await join('steps');
  await act(() => updateUser({ healthConnected: true }));
  await screen.findByRole('button', { name: `Connect ${STORE}` });
  await reopen();
  expect((await stored()).myTotal).toBe(0);
});
