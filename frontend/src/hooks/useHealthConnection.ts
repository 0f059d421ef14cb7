import { useMutation } from '@tanstack/react-query';
import type { HealthAccess, HealthStore } from '../device/health.types';
import { useUpdateUser } from '../services/account';
import { syncHealthNow, useHealthSync, useWantsHealthSync } from '../services/healthSync';
import { syncState } from '../store';
import { healthChosenHere } from '../store/account';

interface HealthConnection {
  /** The member wants to sync, and this phone has not been found to refuse it. */
  connected: boolean;
  connecting: boolean;
  /** Why the last attempt to connect failed. */
  refusal: Exclude<HealthAccess, 'granted'> | undefined;
  connect: () => void;
  disconnect: (onDone: () => void) => void;
}

export async function connectHealth(store: HealthStore): Promise<HealthAccess> {
  const access = await store.connect();
  await syncState(healthChosenHere(access === 'granted'));
  return access;
}

export function useHealthConnection(store: HealthStore): HealthConnection {
  const wanted = useWantsHealthSync();
  const sync = useHealthSync();
  const update = useUpdateUser();
  const asking = useMutation({
    mutationFn: () => connectHealth(store),
    onSuccess(access) {
      if (access !== 'granted') return;
      update.mutate({ healthConnected: true }, { onSuccess: () => void syncHealthNow() });
    },
  });
  const connected = wanted && sync.data !== 'notAllowed';
  return {
    connected,
    connecting: asking.isPending || update.isPending,
    refusal: connected || asking.data === 'granted' ? undefined : asking.data,
    connect: () => asking.mutate(),
    // The flag is ours because Android's own revocation only bites after a restart.
    disconnect: (onDone) =>
      update.mutate(
        { healthConnected: false },
        { onSuccess: () => syncState(healthChosenHere(false)).then(onDone) },
      ),
  };
}
