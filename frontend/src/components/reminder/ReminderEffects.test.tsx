import { act, screen, waitFor } from '@testing-library/react-native';
import { rememberUser } from '../../services/account';
import { wipeUserData } from '../../services/userData';
import { renderPart, setAppState } from '../../test/phone';
import { freezeClock, notificationCentre, setOnline } from '../../test/player';
import { practiseOn } from '../../test/practised';
import { sampleMember } from '../../test/sampleMember';
import { ReminderEffects } from './ReminderEffects';

// Jest hands tests a copy of `process.env`, and only the real one sets the zone.
const env: Record<string, string | undefined> = require('node:vm').runInThisContext('process').env;
const homeZone = env.TZ;

const scheduled = () =>
  notificationCentre.scheduled().map(({ timestamp }) => new Date(timestamp).toISOString());
const expectNext = (...times: string[]) =>
  waitFor(() => expect(scheduled().slice(0, times.length)).toEqual(times));

async function openInParis(now: string) {
  env.TZ = 'Europe/Paris';
  freezeClock(new Date(now));
  await setOnline(false);
  await renderPart(<ReminderEffects />, sampleMember({ reminderTime: '08:00' }));
}

afterEach(() => {
  jest.useRealTimers();
  if (homeZone) env.TZ = homeZone;
  else delete env.TZ;
});

test('set for 08:00, it fires at 13:00Z after a flight from Paris to New York', async () => {
  await openInParis('2027-02-01T12:00Z');
  await expectNext('2027-02-02T07:00:00.000Z');

  await setAppState('background');
  env.TZ = 'America/New_York';
  jest.setSystemTime(new Date('2027-02-01T22:00Z'));
  await setAppState('active');
  await expectNext('2027-02-02T13:00:00.000Z', '2027-02-03T13:00:00.000Z');
  await waitFor(() => expect(scheduled()).toHaveLength(29));
});

test('it stays at 08:00 when the clocks go forward', async () => {
  await openInParis('2027-03-27T05:00Z');
  await expectNext('2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z');
});

test('it is skipped once today is done, even offline', async () => {
  await openInParis('2027-02-01T05:00Z');
  await expectNext('2027-02-01T07:00:00.000Z');
  await practiseOn('2027-02-01');
  await expectNext('2027-02-02T07:00:00.000Z');
});

test('it follows a new time, and goes when switched off', async () => {
  await openInParis('2027-02-01T12:00Z');
  await act(async () => rememberUser(sampleMember({ reminderTime: '21:30' })));
  await expectNext('2027-02-01T20:30:00.000Z', '2027-02-02T20:30:00.000Z');
  await act(async () => rememberUser(sampleMember({ reminderTime: null })));
  await waitFor(() => expect(scheduled()).toEqual([]));
});

test('signing out removes it', async () => {
  await openInParis('2027-02-01T12:00Z');
  await expectNext('2027-02-02T07:00:00.000Z');
  await screen.unmount();
  await wipeUserData();
  expect(scheduled()).toEqual([]);
});
