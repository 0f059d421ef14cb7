import type { Session } from '@respite/core/catalog/entities';
import { createSignal } from '../../components/signal';
import { claimAudio } from '../audioOwner';
import { Playback } from './Playback';
import type { PlaybackState } from './state';

export type NowPlaying = PlaybackState & { playback: Playback; serial: number };

const shown = createSignal<NowPlaying>();

/** Apart from the rest, so that only what shows the time renders four times a second. */
const position = createSignal<number>();

let current: { playback: Playback; release: () => void } | undefined;
let opened = 0;

export const useNowPlaying = shown.useValue;
export const usePosition = (): number => position.useValue() ?? 0;

export function stopPlayback(): void {
  current?.playback.close();
  current?.release();
  current = undefined;
  shown.set(null);
}

/** Goes on with the session if it is the one in the player. False during a call. */
export function startPlayback(session: Session): boolean {
  if (current?.playback.canGoOn(session)) {
    current.playback.play();
    return true;
  }
  const release = claimAudio('player', stopPlayback);
  if (!release) return false;
  const serial = ++opened;
  const playback: Playback = new Playback(session, {
    onState: (state) => shown.set({ ...state, playback, serial }),
    onPosition: position.set,
  });
  current = { playback, release };
  void playback.open();
  return true;
}
