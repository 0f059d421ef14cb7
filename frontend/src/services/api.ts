import { createClient } from '@respite/core/api/client';
import type { ApiError } from '@respite/core/api/error';
import { serverUrl } from '../device/config';
import { keychain } from '../device/keychain';
import { store } from '../store';
import { accessLost } from '../store/account';

function standingAfter({ code }: ApiError) {
  if (code === 'company_unavailable') return 'suspended';
  return code === 'account_removed' ? 'removed' : 'expired';
}

export const api = createClient({
  serverUrl,
  loadTokens: keychain.load,
  saveTokens: keychain.save,
  onAccessLost: (refusal) => store.dispatch(accessLost(standingAfter(refusal))),
});
