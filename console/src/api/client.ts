import { createClient } from '@respite/core/api/client';
import { UnreachableError } from '@respite/core/api/error';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import { onSessionChange, storedTokens, storeTokens } from './session';

export const api = createClient({
  serverUrl: location.origin,
  loadTokens: async () => storedTokens(),
  saveTokens: async (tokens) => storeTokens(tokens),
  onAccessLost(refusal) {
    if (refusal.status === 401) storeTokens(null);
  },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: (failures, error) => error instanceof UnreachableError && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
});

// Unlike `refetchOnReconnect`, this does not settle for an attempt that began while offline.
onlineManager.subscribe((online) => {
  if (online) void queryClient.cancelQueries().then(() => queryClient.invalidateQueries());
});

onSessionChange(() => {
  if (!storedTokens()) queryClient.clear();
});
