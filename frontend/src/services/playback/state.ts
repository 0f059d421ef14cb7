import type { Session } from '@respite/core/catalog/entities';
import type { Recording } from '../../device/video.types';

/** `offline` and `unreachable` can mend themselves; `withdrawn` and `unplayable` cannot. */
export type Failure = 'offline' | 'unreachable' | 'withdrawn' | 'unplayable';

export interface PlaybackState {
  session: Session;
  /** What the player is mounted with, once known. */
  first: Recording | null;
  status: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  failure: Failure | null;
  /** True once the completion is on disk. */
  completed: boolean;
  /** When the sleep timer runs out, in ms. */
  sleepAt: number | null;
}

export const isRunning = ({ status }: PlaybackState): boolean =>
  status === 'playing' || status === 'loading';
