import { meApi } from '@respite/core/accounts/me-api';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { permissionPrompts } from '../../../__mocks__/react-native-permissions';
import { api } from '../../services/api';
import { healthData } from '../../test/healthData';
import { launchApp, openLink } from '../../test/phone';
import { inviteEmployee, PASSWORD, serverUrl } from '../../test/server';
import { fill, press, sees } from '../../test/user';

beforeEach(healthData.reset);

async function createAccount(email: string) {
  await fill('Work e-mail', email);
  await press('Continue');
  await fill('First name', 'Ana');
  await press('Continue');
  await fill('Password', PASSWORD);
  await press('Continue');
  await press('Agree and create account');
  await sees('What brings you here, Ana?');
}

test('a link on a cold start leads through onboarding, where a refusal blocks nothing', async () => {
  const { code, email } = await inviteEmployee();
  await launchApp(`respite://invite/${code}`);
  await createAccount(email);
  expect(await getGenericPassword({ service: 'app.respite.tokens' })).toMatchObject({
    password: expect.stringContaining('refreshToken'),
  });

  await press(/Sleep better/, 'checkbox');
  await press('Continue');
  await press(/Evening/, 'radio');
  permissionPrompts.willAnswer('notifications', 'blocked');
  await press('Remind me');
  await sees('Walk with your team');
  await press('Skip for now');
  await sees('Explore');
  expect(await api.call(meApi.get)).toMatchObject({
    goals: ['sleep'],
    reminderTime: '21:00',
    healthConnected: false,
    onboarded: true,
  });
});

test.each([
  ['allowed', true],
  ['refused', Platform.OS === 'ios'],
] as const)(
  'the health store is explained before it is asked for; when %s, onboarding ends',
  async (answer, healthConnected) => {
    const { code, email } = await inviteEmployee();
    await launchApp();
    await press('I have an invitation');
    await fill('Invitation code', code);
    await createAccount(email);
    await press('Skip for now');
    await sees('When is a good moment?');
    await press('Skip for now');
    await sees('Only steps and distance');
    expect(healthData.access).toBe('notAsked');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Walk with your team',
    );

    // HealthKit never tells an app that reading was refused.
    healthData.answer = answer;
    await press('Connect health store');
    await sees('Explore');
    expect(healthData.access).toBe(answer);
    expect(await api.call(meApi.get)).toMatchObject({
      reminderTime: null,
      healthConnected,
      onboarded: true,
    });
  },
);

test('a web link opens the running app, and a second link replaces its code', async () => {
  await launchApp();
  await sees('I have an invitation');
  await openLink(`${serverUrl}/invite/abcd-2345`);
  expect(await screen.findByLabelText('Invitation code')).toHaveDisplayValue('ABCD2345');
  await openLink('respite://invite/WXYZ6789');
  expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('WXYZ6789');
});

test('a code is read however it is pasted, and a short one is sent nowhere', async () => {
  await launchApp();
  await press('I have an invitation');
  for (const pasted of [
    ' abcd – 2345\n',
    'https://respite.test/invite/ABCD2345?utm=mail',
    'WXYabcd-2345',
  ]) {
    await fill('Invitation code', 'WXY');
    await fill('Invitation code', pasted);
    expect(screen.getByLabelText('Invitation code')).toHaveDisplayValue('ABCD2345');
  }
  await fill('Invitation code', 'ABC');
  await fill('Work e-mail', 'ana@acme.test');
  await press('Continue');
  await sees('Enter all 8 characters of your code.');
});
