import type { User } from '@respite/core/accounts/user';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { notificationCentre } from '../../__mocks__/@notifee/react-native';
import { disk } from '../../__mocks__/react-native-fs';
import { Button } from '../components/Button';
import { useSignOut } from '../components/account/useSignOut';
import { keychain } from '../device/keychain';
import { notifications } from '../device/notifications';
import { store } from '../store';
import { accessLost, recoveryCodeIssued } from '../store/account';
import { drafted, queued } from '../store/chat';
import { preferencesChanged } from '../store/preferences';
import { launchApp, renderPart } from '../test/phone';
import { sampleMember } from '../test/sampleMember';
import { press, sees } from '../test/user';
import { enterAccount, rememberUser } from './account';
import { queryClient } from './queryClient';
import { countUnsent } from './userData';

const tokens = { accessToken: 'access', refreshToken: 'refresh' };
const signInAs = (user: User) => enterAccount({ ...tokens, user });
const holdings = () => [countUnsent(), queryClient.getQueryData(['appointments'])];

async function leaveTraces() {
  await signInAs(sampleMember());
  store.dispatch(queued({ kind: 'text', body: 'Hello', conversationId: 'c', clientId: 'm' }));
  queryClient.setQueryData(['appointments'], 'Tuesday');
}

test.each([
  ['the same person finds everything', {}, [1, 'Tuesday']],
  ['someone else finds nothing', { id: 'another' }, [0, undefined]],
  [
    'whoever reset the password finds no care, sent or unsent',
    { careSealed: true },
    [0, undefined],
  ],
  [
    'nor does someone who then started Support afresh elsewhere',
    { freshStarts: 1 },
    [0, undefined],
  ],
])('after a sign-in expires, %s', async (_, changes, expected) => {
  await leaveTraces();
  store.dispatch(preferencesChanged({ theme: 'dark' }));
  store.dispatch(accessLost('expired'));
  await signInAs(sampleMember(changes));
  expect(holdings()).toEqual(expected);
  expect(store.getState().preferences.theme).toBe('dark');
});

test('a sealed sign-in also removes drafts, voice clips and appointment reminders', async () => {
  await leaveTraces();
  store.dispatch(drafted({ conversationId: 'c', text: 'Half a thought' }));
  disk.folders.set('/documents/voice', undefined);
  disk.files.set('/documents/voice/m.m4a', 'a clip');
  const reminder = { at: addDays(Date.now(), 1), title: 'Appointment', body: '', path: '/' };
  await notifications.schedule({ id: 'appointments', name: 'Appointments' }, [reminder]);
  const left = () => [
    Object.keys(store.getState().chat.drafts).length,
    disk.files.size,
    notificationCentre.scheduled().length,
  ];
  expect(left()).toEqual([1, 1, 1]);
  await signInAs(sampleMember({ careSealed: true }));
  expect(left()).toEqual([0, 0, 0]);
});

test('a recovery code is no longer offered for saving once another device has replaced it', async () => {
  await signInAs(sampleMember());
  store.dispatch(recoveryCodeIssued({ code: 'SECOND', number: 2 }));
  const offered = [1, 2, 3].map((recoveryCodeNumber) => {
    rememberUser(sampleMember({ recoveryCodeNumber }));
    return store.getState().account.unsavedRecoveryCode;
  });
  expect(offered).toEqual(['SECOND', 'SECOND', null]);
});

function SignOut() {
  return <Button label="Leave" onPress={useSignOut('here')} />;
}

test('signing out warns of what is unsent, and cancelling keeps it', async () => {
  await leaveTraces();
  await renderPart(<SignOut />);
  await press('Leave');
  await sees(/^1 item has not been sent yet, and will be lost\./);
  await press('Cancel');
  expect(screen.queryByText(/has not been sent/)).toBeNull();
  expect(holdings()).toEqual([1, 'Tuesday']);
});

test('a fresh install drops the tokens that an earlier one left in the keychain', async () => {
  await keychain.save(tokens);
  await launchApp();
  await sees('I have an invitation');
  expect(await keychain.load()).toBeNull();
});
