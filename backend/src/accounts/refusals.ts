import { COMPANY_UNAVAILABLE } from '@respite/core/accounts/auth-api';
import { ApiError } from '@respite/core/api/error';

export const signedOut = (): ApiError => new ApiError(401, 'signed_out', 'Please sign in.');

export const accountRemoved = (): ApiError =>
  new ApiError(
    401,
    'account_removed',
    'Your access has ended. If that is a mistake, ask your company admin.',
  );

export const companyUnavailable = (): ApiError =>
  new ApiError(403, 'company_unavailable', COMPANY_UNAVAILABLE);
