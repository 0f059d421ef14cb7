import { challengeApi, type MemberChallenge } from '@respite/core/challenges/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { healthStore } from '../device/health';
import type { HealthStore } from '../device/health.types';
import { localToday } from '../hooks/useToday';
import { useAppSelector } from '../store';
import { api } from './api';
import { fetchChallenges, refreshChallenges } from './challenges';
import { queryClient } from './queryClient';

const SYNC_EVERY_MS = 30 * 60_000;
const QUERY_KEY = ['healthSync'];

/** `noData` is also how a refusal in HealthKit looks. */
type SyncOutcome = 'notAllowed' | 'noData' | 'upToDate';

/** Sends every day so far, which fills in missed days and picks up a watch that synced late. */
async function syncChallenge(store: HealthStore, challenge: MemberChallenge): Promise<number> {
  const { id, metric, startDate, endDate } = challenge;
  const today = localToday();
  const entries = await store.readDays(metric, startDate, today < endDate ? today : endDate);
  if (entries.length > 0) {
    await api.call(challengeApi.putEntries, {
      params: { id },
      body: { source: store.source, entries },
    });
  }
  return entries.length;
}

async function syncHealth(): Promise<SyncOutcome> {
  const store = healthStore;
  if (!store || !(await store.isAllowed())) return 'notAllowed';
  const due = (await fetchChallenges()).filter((each) => each.joined && each.acceptsEntries);
  if (due.length === 0) return 'upToDate';

  const uploads = due.map((challenge) => syncChallenge(store, challenge));
  // What did arrive is shown before any one challenge's failure is reported.
  await Promise.allSettled(uploads);
  await refreshChallenges();
  return (await Promise.all(uploads)).some((days) => days > 0) ? 'upToDate' : 'noData';
}

/** The member has connected this very phone, and has not switched off on any. */
export function useWantsHealthSync(): boolean {
  return useAppSelector(
    ({ account }) => account.readsHealthHere && !!account.user?.healthConnected,
  );
}

/** Syncs on mounting, on each return to the app, and at intervals while it is in the foreground. */
export function useHealthSync(): UseQueryResult<SyncOutcome> {
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: syncHealth,
    enabled: useWantsHealthSync(),
    refetchOnWindowFocus: 'always',
    refetchInterval: SYNC_EVERY_MS,
  });
}

/** Does nothing while the health store is not connected. */
export function syncHealthNow(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}
