import type { Tokens } from '@respite/core/accounts/auth-api';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from './keychain.types';

const service = 'app.respite.tokens';

/** Spares every request a trip to the keystore. Undefined until it has been read. */
let known: Tokens | null | undefined;

export const keychain: Keychain = {
  async load() {
    if (known !== undefined) return known;
    const item = await getGenericPassword({ service });
    // A save or a sign-out may have overtaken the read.
    if (known === undefined) known = item ? (JSON.parse(item.password) as Tokens) : null;
    return known;
  },
  async save({ accessToken, refreshToken }) {
    known = { accessToken, refreshToken };
    // Readable while locked, since a class can finish in a pocket; never in a backup.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('tokens', JSON.stringify(known), { service, accessible });
  },
  async clear() {
    known = null;
    await resetGenericPassword({ service });
  },
};
