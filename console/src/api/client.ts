import { createClient } from '@respite/core/api/client';
import { UnreachableError } from '@respite/core/api/error';
import { QueryClient } from '@tanstack/react-query';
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
      refetchOnReconnect: true,
      retry: (failures, error) => error instanceof UnreachableError && failures < 1,
    },
    mutations: { networkMode: 'always' },
  },
});

onSessionChange(() => {
  if (!storedTokens()) queryClient.clear();
});
