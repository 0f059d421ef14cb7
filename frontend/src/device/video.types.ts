import type { Ref } from 'react';

export interface Recording {
  uri: string;
  startSec: number;
  /** For the lock screen. */
  title: string;
  artist?: string;
  artworkUri?: string;
}

/** Commands rather than props, because a locked Android phone applies no prop updates. */
export interface VideoControls {
  play: () => void;
  pause: () => void;
  seek: (positionSec: number) => void;
  /** From 0 to 1. */
  setVolume: (volume: number) => void;
  /** Replaces the recording in the same player, which keeps Android's playback service alive. */
  load: (recording: Recording) => void;
  /** Asks the player itself. `null` when it has nothing loaded. */
  position: () => Promise<number | null>;
}

export interface VideoListener {
  onPosition: (positionSec: number) => void;
  /** Seconds of media per second, or 0 once stopped: by us, the lock screen or a phone call. */
  onSpeed: (speed: number) => void;
  onBuffering: (buffering: boolean) => void;
  onEnd: () => void;
  onError: () => void;
}

/** The player fills its parent, and starts `first` by itself. Later ones come through `load`. */
export interface VideoProps {
  first: Recording;
  /** Starts again at each end. */
  repeat: boolean;
  listener: VideoListener;
  ref: Ref<VideoControls>;
}
