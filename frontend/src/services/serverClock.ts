import { appointmentApi } from '@respite/core/booking/appointment-api';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { keptOffline, queryClient } from './queryClient';

/** How many milliseconds the server's clock is ahead of this device's. */
export const clockLead = queryOptions({
  queryKey: ['clock'],
  // The answer's time on the way back is left in, so that nothing opens here before it does there.
  queryFn: async () => Date.parse((await api.call(appointmentApi.clock)).now) - Date.now(),
  ...keptOffline,
});

/** Holds an answer back until the clocks have been compared, so it never shows by the wrong one. */
export async function withClock<Answer>(request: Promise<Answer>): Promise<Answer> {
  const [answer] = await Promise.all([
    request,
    queryClient.fetchQuery({ ...clockLead, staleTime: 0 }),
  ]);
  return answer;
}
