import type { Session } from '@respite/core/catalog/entities';
import { t } from 'i18next';
import { useEffect } from 'react';
import { toast } from '../components/toast';
import { navigate } from '../navigation/navigate';
import { startPlayback } from '../services/playback/nowPlaying';
import { warmUp } from '../services/playback/sources';

function play(session: Session): void {
  if (startPlayback(session)) navigate('Player');
  else toast.info(t('player:duringCall'));
}

/**
 * Returns what starts a session and opens the player over the present screen. Name the session
 * that the screen offers first, and it starts sooner.
 */
export function usePlay(likely?: Session): typeof play {
  useEffect(() => likely && warmUp(likely), [likely]);
  return play;
}
