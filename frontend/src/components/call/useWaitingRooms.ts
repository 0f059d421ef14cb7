import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api';
import { useSocketEvent } from '../../services/socket';

/** For a psychologist: the appointments whose member is in the room now. */
export function useWaitingRooms(): string[] {
  const { data, refetch } = useQuery({
    queryKey: ['waiting-rooms'],
    queryFn: () => api.call(callsApi.waiting),
    staleTime: 0,
    // In case an event was lost.
    refetchInterval: 30_000,
  });
  useSocketEvent(callEvents.waiting, () => void refetch());
  return data?.items ?? [];
}
