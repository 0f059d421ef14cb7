import { authApi } from '@respite/core/accounts/auth-api';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { keychain } from '../../device/keychain';
import { api } from '../../services/api';
import { store } from '../../store';
import { launchApp, openLink } from '../../test/phone';
import { newMember, PASSWORD, signInAs } from '../../test/server';
import { fill, press, sees } from '../../test/user';

test('the data opens in the browser; deleting needs the password, and leaves nothing on the phone', async () => {
  const member = await newMember();
  await signInAs(member);
  await launchApp('respite://settings');
  await press(/Download my data/);
  const exportLink = expect.stringMatching(/\/api\/exports\/.*signature=/);
  await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith(exportLink));

  await openLink('respite://settings/delete');
  await press('Continue to delete');
  await fill('Enter your password to confirm', 'not the password');
  await press('Delete my account');
  await sees('That is not your password.');
  await fill('Enter your password to confirm', PASSWORD);
  await press('Delete my account');
  await sees(/^Your account has been deleted/);

  expect([store.getState().account.user, await keychain.load()]).toEqual([null, null]);
  const body = { email: member.user.email, password: PASSWORD };
  await expect(api.call(authApi.login, { body })).rejects.toMatchObject({ status: 401 });
});
