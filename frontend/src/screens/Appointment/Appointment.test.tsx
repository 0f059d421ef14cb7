import { appointmentApi } from '@respite/core/booking/appointment-api';
import { availabilityApi } from '@respite/core/booking/availability-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays, set, startOfDay, subMinutes } from 'date-fns';
import { millisecondsInDay as DAY } from 'date-fns/constants';
import { AccessibilityInfo, Linking } from 'react-native';
import { notificationCentre } from '../../../__mocks__/@notifee/react-native';
import { signOut } from '../../services/account';
import { launchApp, openLink } from '../../test/phone';
import { clientOf, newCare, newTeamMember, signInAs } from '../../test/server';
import { press, sees } from '../../test/user';

const day = startOfDay(addDays(new Date(), 4));
const at = (hours: number): Date => set(day, { hours });

const reminders = () =>
  notificationCentre.scheduled().filter(({ notification }) => notification.title === 'Appointment');

/** To the nearest ten minutes: the app allows for what it measures between the two clocks. */
const reminderTimes = (): number[] =>
  reminders().map(({ timestamp }) => Math.round(timestamp / 600_000) * 600_000);

const expectRemindersFor = (start: Date) =>
  waitFor(() => expect(reminderTimes()).toEqual([+start - DAY, +subMinutes(start, 10)]));
const expectNoReminders = () => waitFor(() => expect(reminders()).toEqual([]));

/** A member books 10:00 on the phone, from a psychologist who offers 10:00, 11:00 and 12:00. */
async function bookTen() {
  const { psychologist: account } = await newCare();
  const psychologist = clientOf(account);
  const body = { start: at(10).toISOString(), end: at(13).toISOString() };
  await psychologist.call(availabilityApi.addExtra, { body });
  const { member, admin } = await newTeamMember('Design');
  await admin.call(rosterApi.save, { body: { people: [{ email: member.user.email }] } });
  await signInAs(member);
  await launchApp();
  await sees(/, Ana$/);
  await openLink(`respite://book/${account.user.id}`);
  await press('10:00');
  await press('Confirm booking');
  await expectRemindersFor(at(10));
  async function withdraw() {
    const params = (await psychologist.call(appointmentApi.list)).items[0]!;
    await psychologist.call(appointmentApi.cancel, { params });
  }
  return { admin, withdraw };
}

test('reminders follow a booking that is made, moved and cancelled', async () => {
  await bookTen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Your appointment is booked',
  );
  await press(/Reschedule/);
  await press('12:00');
  await press('Move my appointment');
  await expectRemindersFor(at(12));

  await openLink('respite://profile');
  await act(() => notificationCentre.tap(reminders()[0]!.notification, 'foreground'));
  await sees('12:00 – 12:50');
  await press(/Add to calendar/);
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('/appointment.ics?')),
  );
  await press(/Cancel appointment/);
  await press('Yes, cancel it');
  await expectNoReminders();
});

test('a psychologist’s cancellation clears them, and turns a move under way into a booking', async () => {
  const { withdraw } = await bookTen();
  await press(/Reschedule/);
  await press('11:00');
  await screen.findByRole('button', { name: 'Move my appointment' });
  await withdraw();
  await expectNoReminders();
  await press('Confirm booking');
  await expectRemindersFor(at(11));

  await act(signOut);
  expect(reminders()).toEqual([]);
});

test('a member who is removed is not reminded of the booking that went with it', async () => {
  const { admin } = await bookTen();
  const params = (await admin.call(rosterApi.list, { query: {} })).items[0]!;
  await admin.call(rosterApi.remove, { params });
  await expectNoReminders();
});
