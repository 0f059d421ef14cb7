export interface Recording {
  /** Keeps the clip on the device, and resolves to its length in seconds. */
  stop: () => Promise<number>;
}

export interface Playback {
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
}

/**
 * Voice messages. A clip stays under its name, across restarts, until it is removed. Clips travel as
 * bytes, since axios takes a React Native Blob for an object and sends it as JSON.
 */
export interface Voice {
  record: (name: string) => Promise<Recording>;
  read: (name: string) => Promise<ArrayBuffer>;
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
  /** Resolves to the way to stop it, which must also be called at its end. */
  play: (clip: ArrayBuffer, playback: Playback) => Promise<() => void>;
}

/** Apple's players choose a decoder by the name or type. A WAV file begins with "RIFF". */
export const formatOf = (clip: ArrayBuffer): 'wav' | 'mp4' =>
  String.fromCharCode(...new Uint8Array(clip, 0, 4)) === 'RIFF' ? 'wav' : 'mp4';
