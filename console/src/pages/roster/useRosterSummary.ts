import { rosterApi, type RosterSummary } from '@respite/core/roster/roster-api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../api/hooks';

/** Follows first invitations for as long as some are going out. */
export function useRosterSummary(): UseQueryResult<RosterSummary> {
  return useApi(rosterApi.summary, undefined, {
    refetchInterval: ({ state }) => (state.data?.sending ? 2000 : false),
  });
}
