import { Platform } from 'react-native';
import { notifications } from './notifications';

const { notificationCentre } =
  require('@notifee/react-native') as typeof import('../../__mocks__/@notifee/react-native');

const PRACTICE = { id: 'practice', name: 'Daily reminder' } as const;
const APPOINTMENTS = { id: 'appointments', name: 'Appointments' } as const;

const notice = (path: string, hoursAhead: number) => ({
  at: new Date(Date.now() + hoursAhead * 3_600_000),
  title: 'Title',
  body: 'Body',
  path,
});
const scheduledPaths = () =>
  notificationCentre.scheduled().map((each) => each.notification.data?.path);

beforeEach(() => notifications.cancelAll());

test('scheduling replaces its own channel only, and leaves out what is past', async () => {
  await notifications.schedule(APPOINTMENTS, [notice('/appointment', 5)]);
  await notifications.schedule(PRACTICE, [notice('/old', 1), notice('/older', 2)]);
  await notifications.schedule(PRACTICE, [
    notice('/past', -1),
    notice('/now', 0),
    notice('/new', 3),
  ]);
  expect(scheduledPaths()).toEqual(['/new', '/appointment']);
});

test('signing out while reminders are being scheduled leaves none', async () => {
  const many = [1, 2, 3, 4].map((hours) => notice('/today', hours));
  await Promise.all([notifications.schedule(PRACTICE, many), notifications.cancelAll()]);
  expect(scheduledPaths()).toEqual([]);
});

test.each(['foreground', 'background', 'closed'] as const)(
  'a tap while the app is %s is reported once',
  async (state) => {
    await notifications.schedule(PRACTICE, [notice('/today', 1)]);
    await notificationCentre.tap(notificationCentre.scheduled()[0]!.notification, state);
    const opened: string[] = [];
    for (const listen of [1, 2]) {
      const stop = notifications.onOpen((path) => opened.push(`${listen} ${path}`));
      await notifications.cancelAll();
      stop();
    }
    expect(opened).toEqual(['1 /today']);
  },
);

test('Android holds the microphone with a foreground service until it is let go', async () => {
  const release = await notifications.holdMicrophone(
    { id: 'call', name: 'Calls' },
    notice('/call', 0),
  );
  expect(notificationCentre.foregroundService()?.android?.foregroundServiceTypes).toEqual(
    Platform.OS === 'android' ? [128] : undefined,
  );
  await release();
  expect(notificationCentre.foregroundService()).toBeUndefined();
});
