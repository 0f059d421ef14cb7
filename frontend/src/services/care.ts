import { meApi } from '@respite/core/accounts/me-api';
import type { User } from '@respite/core/accounts/user';
import { UnreachableError } from '@respite/core/api/error';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { store } from '../store';
import { recoveryCodeIssued } from '../store/account';
import { rememberUser, useUser } from './account';
import { api } from './api';
import { queryClient } from './queryClient';

const lacksRecovery = (user: User): boolean => !user.privateEmail && !user.hasRecoveryCode;

/** The code is shown only once, so it stays on the device until the member has saved it. */
export function useCreateRecoveryCode(): UseMutationResult<{ code: string }, Error, void> {
  return useMutation({
    mutationFn: () => api.call(meApi.createRecoveryCode),
    // After a lost reply the server holds a code that nobody has seen, and offers no other.
    retry: (failures, error) => error instanceof UnreachableError && failures < 3,
    onSuccess: (issued) => store.dispatch(recoveryCodeIssued(issued)),
  });
}

/** A query, so that after a failure it is tried again at each return and reconnection. */
export function useFirstRecoveryCode(): void {
  const { mutateAsync } = useCreateRecoveryCode();
  async function queryFn() {
    // Another device may have been given a code, which a new one would void.
    const user = await api.call(meApi.get);
    rememberUser(user);
    if (lacksRecovery(user)) await mutateAsync();
    return null;
  }
  const enabled = lacksRecovery(useUser());
  useQuery({ queryKey: ['first-recovery-code'], queryFn, enabled, staleTime: 0 });
}

export function careReopened(user: User): void {
  rememberUser(user);
  // Whatever was asked for while care was sealed was refused.
  void queryClient.invalidateQueries();
}
