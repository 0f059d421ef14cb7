import { authApi } from '@respite/core/accounts/auth-api';
import type { User } from '@respite/core/accounts/user';
import { createContext, use } from 'react';
import { api } from '../api/client';
import { storeTokens } from '../api/session';

export const AccountContext = createContext<User | null>(null);

export function useAccount(): User {
  const account = use(AccountContext);
  if (!account) throw new Error('This page needs a signed-in account.');
  return account;
}

export async function signOut(): Promise<void> {
  // This browser forgets the sign-in even when the server cannot be told.
  await api.call(authApi.logout, { body: {} }).catch(() => undefined);
  storeTokens(null);
}
