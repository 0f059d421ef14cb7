import { useQuery } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { clockLead } from '../services/serverClock';

const COMPARE_EVERY_MS = 30_000;

/** The server's time in milliseconds, whatever this device's clock says. Renders again each `tickMs`. */
export function useServerNow(tickMs = 1000): number {
  const { data: lead = 0 } = useQuery({
    ...clockLead,
    refetchInterval: COMPARE_EVERY_MS,
    refetchOnWindowFocus: 'always',
  });
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return Date.now() + lead;
}
