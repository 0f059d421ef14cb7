import type { Session } from '@respite/core/catalog/entities';
import { t } from 'i18next';
import { toast } from '../components/toast';
import { navigate } from '../navigation/navigate';
import { startPlayback } from '../services/playback/nowPlaying';

function play(session: Session): void {
  if (startPlayback(session)) navigate('Player');
  else toast.info(t('player:duringCall'));
}

/** Returns what starts a session and opens the player over the present screen. */
export function usePlay(): typeof play {
  return play;
}
