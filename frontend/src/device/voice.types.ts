export interface Recording {
  /** Keeps the clip on the device, and resolves to its length in seconds. */
  stop: () => Promise<number>;
}

export interface Playback {
  onProgress: (positionSec: number) => void;
  onEnd: () => void;
}

/** Voice messages. A clip stays under its name, across restarts, until it is removed. */
export interface Voice {
  record: (name: string) => Promise<Recording>;
  read: (name: string) => Promise<Blob>;
  remove: (name: string) => Promise<void>;
  removeAll: () => Promise<void>;
  /** One clip at a time. Resolves to the way to stop it, which must also be called at its end. */
  play: (clip: Blob, playback: Playback) => Promise<() => void>;
}
