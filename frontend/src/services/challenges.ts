import {
  challengeApi,
  type ChallengeDetail,
  type MemberChallenge,
} from '@respite/core/challenges/api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

// No event announces steps that a teammate, or the member's other device, has sent.
const alwaysRenewed = { ...keptOffline, staleTime: 0 };

export async function fetchChallenges(): Promise<MemberChallenge[]> {
  return (await api.call(challengeApi.list)).items;
}

export function useChallenges(): UseQueryResult<MemberChallenge[]> {
  return useQuery({ queryKey: ['challenges'], queryFn: fetchChallenges, ...alwaysRenewed });
}

export function useChallenge(id: string): UseQueryResult<ChallengeDetail> {
  return useQuery({
    queryKey: ['challenges', id],
    queryFn: () => api.call(challengeApi.get, { params: { id } }),
    ...alwaysRenewed,
  });
}

export function refreshChallenges(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['challenges'] });
}

export function useJoinChallenge(id: string): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.call(challengeApi.join, { params: { id } }),
    // Not awaited: the answer removes the Join button, and its own callbacks with it.
    onSuccess: () => void refreshChallenges(),
  });
}
