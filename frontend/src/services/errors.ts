import { ApiError, UnreachableError } from '@respite/core/api/error';
import { t } from 'i18next';

/** What to tell a person about a failure. The server words its own refusals. */
export function messageOf(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  return t(error instanceof UnreachableError ? 'unreachable' : 'unexpected');
}
