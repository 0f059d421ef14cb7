import { useEffect, useState } from 'react';
import type { NowPlaying } from '../../services/playback/nowPlaying';

const HEAD_START_MS = 300;

/**
 * True while a video has the thread to itself. Drawing the controls and opening the route take
 * longer than its first frame does, and would hold that up.
 */
export function useOpening({ session, status }: NowPlaying): boolean {
  const [opening, setOpening] = useState(session.mediaType === 'video');
  if (opening && status !== 'loading') setOpening(false);
  useEffect(() => {
    const timer = setTimeout(() => setOpening(false), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return opening;
}
