import {
  psychologistApi,
  type Profile,
  type ProfileInput,
  type Psychologist,
} from '@respite/core/booking/psychologist-api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { allPages } from './allPages';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

const PROFILE = ['practiceProfile'];

// Slots also leave and enter the booking window as time passes, which no event announces.
const fresh = { staleTime: 0, refetchInterval: 60_000 };

export function usePsychologists(): UseQueryResult<Psychologist[]> {
  return useQuery({
    queryKey: ['psychologists'],
    queryFn: () => allPages((cursor) => api.call(psychologistApi.list, { query: { cursor } })),
    ...fresh,
  });
}

/** Starts, earliest first. */
export function useSlots(id: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: ['slots', id],
    queryFn: async () => {
      const { items } = await api.call(psychologistApi.slots, { params: { id } });
      return items.map(({ start }) => start);
    },
    ...fresh,
  });
}

export function usePracticeProfile(): UseQueryResult<Profile> {
  return useQuery({
    queryKey: PROFILE,
    queryFn: () => api.call(psychologistApi.ownProfile),
    ...keptOffline,
  });
}

export async function saveProfile(body: ProfileInput): Promise<void> {
  queryClient.setQueryData(PROFILE, await api.call(psychologistApi.saveProfile, { body }));
}

export async function savePhoto(file: Blob): Promise<void> {
  queryClient.setQueryData(PROFILE, await api.call(psychologistApi.savePhoto, { file }));
}
