import type { Session } from '@respite/core/catalog/entities';
import { t } from 'i18next';
import { useEffect } from 'react';
import { expanded } from '../components/player/expanded';
import { toast } from '../components/toast';
import { startPlayback } from '../services/playback/nowPlaying';
import { warmUp } from '../services/playback/sources';

function play(session: Session): void {
  if (!startPlayback(session)) return toast.info(t('player:duringCall'));
  // The player covers the screen by itself, and opens its route once the recording is under way.
  expanded.set(true);
}

/**
 * Returns what starts a session and opens the player over the present screen. Name the session
 * that the screen offers first, and it starts sooner.
 */
export function usePlay(likely?: Session): typeof play {
  useEffect(() => likely && warmUp(likely), [likely]);
  return play;
}
