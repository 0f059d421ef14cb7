import { ApiError, UnreachableError } from '@respite/core/api/error';
import type { Session } from '@respite/core/catalog/entities';
import { onlineManager } from '@tanstack/react-query';
import type { Recording } from '../../device/video.types';

export type Failure = 'offline' | 'unreachable' | 'interrupted' | 'withdrawn' | 'unplayable';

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

export interface Observer {
  onState: (state: PlaybackState) => void;
  onPosition: (positionSec: number) => void;
}

export function openingState(session: Session): PlaybackState {
  return {
    session,
    first: null,
    status: 'loading',
    failure: null,
    completed: false,
    sleepAt: null,
  };
}

function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.status === 404 ? 'withdrawn' : 'unreachable';
  if (!(error instanceof UnreachableError)) return 'unplayable';
  return onlineManager.isOnline() ? 'unreachable' : 'offline';
}

export function failedWith(error: unknown): Partial<PlaybackState> {
  return { status: 'failed', failure: failureOf(error) };
}
