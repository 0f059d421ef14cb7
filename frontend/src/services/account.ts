import { authApi, type SignedIn } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import type { User } from '@respite/core/accounts/user';
import type { Wire } from '@respite/core/api/endpoint';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { reportCrash } from '../device/crashReports';
import { keychain } from '../device/keychain';
import { deviceZone } from '../device/locale';
import { store, syncState, useAppSelector } from '../store';
import { forfeitsCare, signedIn, userChanged } from '../store/account';
import { api } from './api';
import { queryClient } from './queryClient';
import { wipeCare, wipeUserData } from './userData';

const queryKey = ['me'];
const SIGN_OUT_WAIT_MS = 3000;

/** For screens that only a signed-in person reaches. Saved on the device, so it works offline. */
export function useUser(): User {
  const user = useAppSelector((state) => state.account.user);
  if (!user) throw new Error('Nobody is signed in.');
  return user;
}

export function rememberUser(user: User): void {
  // A read that is still on its way would put the old values back.
  void queryClient.cancelQueries({ queryKey });
  store.dispatch(userChanged(user));
}

/** At each start, return and reconnection: learns of changes, and reports the device's zone. */
export function useUserSync(enabled: boolean): void {
  async function queryFn({ signal }: { signal: AbortSignal }) {
    const timezone = deviceZone();
    const known = await api.call(meApi.get, { signal });
    store.dispatch(userChanged(known));
    if (known.timezone !== timezone)
      store.dispatch(userChanged(await api.call(meApi.update, { body: { timezone }, signal })));
    return null;
  }
  useQuery({ queryKey, queryFn, enabled, staleTime: 0 });
}

export function refreshUser(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey });
}

export type UserChanges = Wire<typeof meApi.update.body>;

export async function updateUser(body: UserChanges): Promise<void> {
  rememberUser(await api.call(meApi.update, { body }));
}

export function useUpdateUser(): UseMutationResult<void, Error, UserChanges> {
  return useMutation({ mutationFn: updateUser });
}

async function forgetAccount(): Promise<void> {
  await wipeUserData();
  await keychain.clear();
}

export async function enterAccount({ user, ...tokens }: SignedIn): Promise<void> {
  const { account } = store.getState();
  // Also after a sign-out, since another tab may have saved something as it closed.
  if (account.user?.id !== user.id) await forgetAccount();
  if (forfeitsCare(user, account.user)) await wipeCare();
  await keychain.save(tokens);
  // Stored before the tabs show, or a reload in between would lose the sign-in.
  await syncState(signedIn(user));
}

/** Ends the sign-in on the server with `end` and, if that works, removes all trace of it here. */
export async function leaveAccount(end: () => Promise<unknown>): Promise<void> {
  await end();
  await forgetAccount();
}

/** The iOS keychain outlives the app, so a fresh install can find an earlier owner's tokens. */
export function dropStrayTokens(): void {
  if (!store.getState().account.user) keychain.clear().catch(reportCrash);
}

/** Works offline too: without its tokens, this device's sign-in is of no use to anyone. */
export function signOut(): Promise<void> {
  const signal = AbortSignal.timeout(SIGN_OUT_WAIT_MS);
  return leaveAccount(() => api.call(authApi.logout, { body: {}, signal }).catch(() => {}));
}
