import type * as Native from 'react-native-keychain';
import type { Keychain } from './keychain.types';

const tokens = { accessToken: 'access', refreshToken: 'refresh' };

function startApp() {
  jest.resetModules();
  const native = jest.mocked<typeof Native>(require('react-native-keychain'));
  return { native, keychain: require('./keychain').keychain as Keychain };
}

test('tokens are readable while locked, stay out of backups, and are gone once cleared', async () => {
  const { native, keychain } = startApp();
  const service = { service: 'app.respite.tokens' };
  await keychain.save(tokens);
  expect(native.setGenericPassword).toHaveBeenCalledWith('tokens', JSON.stringify(tokens), {
    ...service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
  await keychain.clear();
  expect(await native.getGenericPassword(service)).toBe(false);
  expect(await keychain.load()).toBeNull();
});

test('a keystore that cannot be read is not taken for an empty one', async () => {
  const { native, keychain } = startApp();
  await native.setGenericPassword('tokens', JSON.stringify(tokens), {
    service: 'app.respite.tokens',
  });
  native.getGenericPassword.mockRejectedValueOnce(new Error('Keystore is busy'));
  await expect(keychain.load()).rejects.toThrow('Keystore is busy');
  expect(await keychain.load()).toEqual(tokens);
});

test('a slow read does not undo the sign-out that overtook it', async () => {
  const { native, keychain } = startApp();
  await native.setGenericPassword('tokens', JSON.stringify(tokens), {
    service: 'app.respite.tokens',
  });
  const [loaded] = await Promise.all([keychain.load(), keychain.clear()]);
  expect(loaded).toBeNull();
});
