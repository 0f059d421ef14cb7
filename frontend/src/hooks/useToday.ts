import { lightFormat, startOfTomorrow } from 'date-fns';
import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

/** By this device's clock and zone. */
export const localToday = (): string => lightFormat(new Date(), 'yyyy-MM-dd');

/** Follows midnight, and whatever changed while the app was away. */
export function useToday(): string {
  const [today, setToday] = useState(localToday);
  useOnForeground(() => setToday(localToday()));
  useEffect(() => {
    // A second late, since a timer may fire a little early.
    const timer = setTimeout(() => setToday(localToday()), +startOfTomorrow() - Date.now() + 1000);
    return () => clearTimeout(timer);
  }, [today]);
  return today;
}
