import type { Tokens } from '@respite/core/accounts/auth-api';
import { useSyncExternalStore } from 'react';

const KEY = 'respite.console.tokens';
const CHANGE = 'storage';

export function storedTokens(): Tokens | null {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null') as Tokens | null;
}

export function storeTokens(tokens: Tokens | null): void {
  if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
  else localStorage.removeItem(KEY);
  // The browser tells only the other tabs.
  dispatchEvent(new Event(CHANGE));
}

export function onSessionChange(listener: () => void): () => void {
  addEventListener(CHANGE, listener);
  return () => removeEventListener(CHANGE, listener);
}

export function useSignedIn(): boolean {
  return useSyncExternalStore(onSessionChange, () => storedTokens() !== null);
}
