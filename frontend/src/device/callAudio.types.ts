import type { Track } from './webrtc.types';

/** Each function that starts something returns the way to stop it. */
export interface CallAudio {
  /** Puts the device's sound in call mode, and reports whether it goes to the loudspeaker. */
  start: (onSpeaker: (on: boolean) => void) => () => void;
  /** Off means the headset or, without one, the earpiece. `null` where the system chooses. */
  setSpeaker: ((on: boolean) => void) | null;
  /** Makes the other person heard. */
  play: (track: Track) => () => void;
  /** Reports the microphone's peak, from 0 to 1, several times a second. */
  watchLevel: (microphone: Track, onLevel: (level: number) => void) => () => void;
}

export const LEVEL_EVERY_MS = 120;
