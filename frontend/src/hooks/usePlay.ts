import type { Session } from '@respite/core/catalog/entities';
import { t } from 'i18next';
import { useEffect } from 'react';
import { expanded } from '../components/player/expanded';
import { toast } from '../components/toast';
import { navigate } from '../navigation/navigate';
import { startPlayback } from '../services/playback/nowPlaying';
import { warmUp } from '../services/playback/sources';

function play(session: Session): void {
  if (!startPlayback(session)) return toast.info(t('player:duringCall'));
  // The player covers the screen by itself, so the recording need not wait for the navigator.
  expanded.set(true);
  requestAnimationFrame(() => setTimeout(() => navigate('Player')));
}

/**
 * Returns what starts a session and opens the player over the present screen. Name the session
 * that the screen offers first, and it starts sooner.
 */
export function usePlay(likely?: Session): typeof play {
  useEffect(() => likely && warmUp(likely), [likely]);
  return play;
}
