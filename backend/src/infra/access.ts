import type { Endpoint } from '@respite/core/api/endpoint';
import { ApiError } from '@respite/core/api/error';
import type { Role } from '@respite/core/accounts/user';
import type { Account } from './account';
import type { Limits } from './limits';
import type { Settings } from './settings';

export interface Access extends Pick<Endpoint, 'care'> {
  access: readonly Role[];
}

/** The checks that every request and socket event passes once its account is known. */
export async function checkAccess(
  { limits, settings }: { limits: Limits; settings: Settings },
  account: Account,
  { access, care }: Access,
): Promise<void> {
  const limit = { name: 'requests', points: settings.REQUESTS_PER_MINUTE, seconds: 60 };
  if (!(await limits.take(limit, account.id))) {
    throw new ApiError(429, 'too_often', 'Too many requests. Wait a minute, then try again.');
  }
  if (!access.includes(account.role)) {
    throw new ApiError(403, 'forbidden', 'Your account cannot do this.');
  }
  if (care && account.careSealed) {
    throw new ApiError(403, 'care_sealed', 'Enter your recovery code to open this.');
  }
}
