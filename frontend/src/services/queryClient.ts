import { ApiError } from '@respite/core/api/error';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { toast } from '../components/toast';
import { watchNetwork } from '../device/network';
import { store } from '../store';
import { storage } from '../store/storage';
import { messageOf } from './errors';

onlineManager.setEventListener(watchNetwork);
focusManager.setEventListener((setFocused) => {
  const watching = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => watching.remove();
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failures, error) =>
        failures < 1 && !(error instanceof ApiError && error.status < 500),
    },
    // Offline, a save fails at once and says so. A mutation's own `onError` replaces the toast.
    mutations: { networkMode: 'always', onError: (error) => toast.error(messageOf(error)) },
    hydrate: { queries: { gcTime: Infinity } },
  },
});

/** Spread into a query's options to keep its answer on the device until sign-out. */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity };

const saved = createAsyncStoragePersister({ storage, key: 'queries', throttleTime: 250 });
const owner = (): string => store.getState().account.user?.id ?? '';

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  // A throttled write can land after sign-out's wipe, so what is saved names whose it is.
  persister: {
    persistClient: (client) => saved.persistClient({ ...client, buster: owner() }),
    async restoreClient() {
      const client = await saved.restoreClient();
      return client?.buster === owner() ? { ...client, buster: '' } : undefined;
    },
    removeClient: saved.removeClient,
  },
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      Boolean(meta?.keptOffline) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
