import { authApi, type SignedIn } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import type { User } from '@respite/core/accounts/user';
import type { Wire } from '@respite/core/api/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { keychain } from '../device/keychain';
import { persistor, store, useAppSelector } from '../store';
import { signedIn, userChanged } from '../store/account';
import { api } from './api';
import { wipeUserData } from './userData';

/** For screens that only a signed-in person reaches. Saved on the device, so it works offline. */
export function useUser(): User {
  const user = useAppSelector((state) => state.account.user);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

export function rememberUser(user: User): void {
  store.dispatch(userChanged(user));
}

type UserChanges = Wire<typeof meApi.update.body>;

export function useUpdateUser(): UseMutationResult<User, Error, UserChanges> {
  return useMutation({
    mutationFn: (body: UserChanges) => api.call(meApi.update, { body }),
    onSuccess: rememberUser,
  });
}

export async function enterAccount({ user, ...tokens }: SignedIn): Promise<void> {
  if (store.getState().account.user?.id !== user.id) await wipeUserData();
  await keychain.save(tokens);
  store.dispatch(signedIn(user));
  await persistor.flush();
}

export async function forgetAccount(): Promise<void> {
  await wipeUserData();
  await keychain.clear();
}

/** Works offline too: without its tokens, this device's sign-in is of no use to anyone. */
export async function signOut(): Promise<void> {
  await api.call(authApi.logout, { body: {}, signal: AbortSignal.timeout(3000) }).catch(() => {});
  await forgetAccount();
}
