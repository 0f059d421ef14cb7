import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnForeground } from '../../hooks/useOnForeground';
import { useOnline } from '../../hooks/useOnline';
import { tidyDownloads } from '../../services/downloads/transfers';
import { type NowPlaying, stopPlayback } from '../../services/playback/nowPlaying';
import { sendPractice } from '../../services/practiceQueue';
import { useAppSelector } from '../../store';

const RESEND_EVERY_MS = 30_000;
const ASK_POSITION_EVERY_MS = 2000;

/** Later than this, sound that came back by itself would startle. */
const SELF_RESUME_WITHIN_MS = 120_000;

/** Sends what is queued on start, return and reconnection, and keeps trying while any waits. */
export function usePracticeSync(): void {
  const online = useOnline();
  const waiting = useAppSelector((state) => state.player.queue.some(({ refusal }) => !refusal));
  useOnForeground(sendPractice);

  useEffect(() => onlineManager.subscribe(() => void sendPractice()), []);

  useEffect(() => {
    if (!online || !waiting) return;
    const timer = setInterval(sendPractice, RESEND_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, waiting]);

  useEffect(() => {
    void tidyDownloads();
    return stopPlayback;
  }, []);
}

export function usePlaybackUpkeep(playing: NowPlaying): void {
  const { playback, status, failure, first, sleepAt } = playing;
  useEffect(() => {
    const watching = AppState.addEventListener('change', () => void playback.catchUp());
    return () => watching.remove();
  }, [playback]);

  useEffect(() => {
    if (status !== 'playing') return;
    // In the background a phone may stop progress events or timers. Either one is enough.
    const timer = setInterval(() => void playback.reconcile(), ASK_POSITION_EVERY_MS);
    return () => clearInterval(timer);
  }, [playback, status]);

  useEffect(() => {
    if (!first || (failure !== 'offline' && failure !== 'unreachable')) return;
    const until = Math.min(Date.now() + SELF_RESUME_WITHIN_MS, sleepAt ?? Infinity);
    return onlineManager.subscribe((online) => online && Date.now() < until && playback.play());
  }, [playback, failure, first, sleepAt]);
}
