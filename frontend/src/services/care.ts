import { meApi } from '@respite/core/accounts/me-api';
import type { User } from '@respite/core/accounts/user';
import { UnreachableError } from '@respite/core/api/error';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { store } from '../store';
import { recoveryCodeIssued } from '../store/account';
import { rememberUser } from './account';
import { api } from './api';
import { queryClient } from './queryClient';

export const lacksRecovery = (user: User): boolean => !user.privateEmail && !user.hasRecoveryCode;

/** Another device may have been given a code, which a new one would void. In doubt, it says no. */
export async function stillLacksRecovery(): Promise<boolean> {
  const user = await api.call(meApi.get).catch(() => undefined);
  if (!user) return false;
  rememberUser(user);
  return lacksRecovery(user);
}

/** The code is shown only once, so it stays on the device until the member has saved it. */
export function useCreateRecoveryCode(): UseMutationResult<{ code: string }, Error, void> {
  return useMutation({
    mutationFn: () => api.call(meApi.createRecoveryCode),
    // After a lost reply the server holds a code that nobody has seen, and offers no other.
    retry: (failures, error) => error instanceof UnreachableError && failures < 3,
    onSuccess: ({ code }) => store.dispatch(recoveryCodeIssued(code)),
  });
}

export function careReopened(user: User): void {
  rememberUser(user);
  // Whatever was asked for while care was sealed was refused.
  void queryClient.invalidateQueries();
}
