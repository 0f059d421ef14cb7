import { meApi } from '@respite/core/accounts/me-api';
import { screen, waitFor } from '@testing-library/react-native';
import { getTimeZone } from 'react-native-localize';
import { keychain } from '../../device/keychain';
import { api } from '../../services/api';
import { store } from '../../store';
import { queued } from '../../store/chat';
import { launchApp, setAppState } from '../../test/phone';
import { newMember, PASSWORD, signInAs } from '../../test/server';
import { fill, press, sees } from '../../test/user';

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
}

test('a wrong password is explained; the right one signs in; signing out leaves nothing', async () => {
  const { user } = await newMember();
  await launchApp();
  await press('I already have an account');
  await fill('Work e-mail', ` ${user.email.toUpperCase()} `);
  await fill('Password', 'not the password');
  await press('Sign in');
  await screen.findByRole('alert');
  expect(await keychain.load()).toBeNull();

  await fill('Password', PASSWORD);
  await press('Sign in');
  await press(/Profile/, /button|tab/);
  await press(/Sign out/);
  await sees('Sign out of this device?');
  await press('Sign out');
  await sees('I have an invitation');
  await waitFor(async () => expect(await keychain.load()).toBeNull());
  expect(store.getState().account.user).toBeNull();
});

test('the account’s zone follows the phone, and an ended sign-in returns to Sign in', async () => {
  const member = await newMember();
  await signInAs(member);
  await launchApp();
  await sees('Explore');
  jest.mocked(getTimeZone).mockReturnValue('Asia/Tokyo');
  await waitFor(async () => {
    await returnToApp();
    expect((await api.call(meApi.get)).timezone).toBe('Asia/Tokyo');
  });

  await keychain.save({ accessToken: 'ended', refreshToken: 'ended' });
  await returnToApp();
  await sees(/^Please sign in again/);
  expect(screen.getByLabelText('Work e-mail')).toHaveDisplayValue(member.user.email);

  await press('Remove my data from this device');
  await press('Sign out');
  await sees('I have an invitation');
  await waitFor(() => expect(store.getState().account.user).toBeNull());
});

test('lost tokens lead to Sign in, where the next person is warned of what is unsent', async () => {
  const [first, next] = [await newMember(), await newMember()];
  await signInAs(first);
  store.dispatch(queued({ kind: 'text', body: 'Hello', conversationId: 'c', clientId: 'm' }));
  await keychain.clear();
  await launchApp();
  await fill('Work e-mail', next.user.email);
  await fill('Password', PASSWORD);
  await press('Sign in');
  await sees(/^They have 1 item that has not been sent/);
  await press('Cancel');
  expect(store.getState().chat.outbox).toHaveLength(1);

  await press('Sign in');
  await press('Go on anyway');
  await sees('Explore');
  expect(store.getState().chat.outbox).toEqual([]);
});
