import { wipeDownloads } from '../downloads/transfers';
import { stopPlayback } from '../playback/nowPlaying';
import type { UserData } from './types';

export const playerData: UserData = {
  countUnsent: (state) => state.player.queue.length,
  wipe() {
    stopPlayback();
    return wipeDownloads();
  },
};
