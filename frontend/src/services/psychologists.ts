import { psychologistApi, type Psychologist } from '@respite/core/booking/psychologist-api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { allPages } from './allPages';
import { api } from './api';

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
