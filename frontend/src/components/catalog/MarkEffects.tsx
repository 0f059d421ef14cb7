import { useEffect } from 'react';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useOnline } from '../../hooks/useOnline';
import { sendMarks } from '../../services/marks';

/** Sends the favourites and feedback that were made offline. */
export function MarkEffects(): null {
  const online = useOnline();
  useOnForeground(() => void sendMarks());
  useEffect(() => {
    if (online) void sendMarks();
  }, [online]);
  return null;
}
