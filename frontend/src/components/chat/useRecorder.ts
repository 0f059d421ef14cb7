import { nanoid } from '@reduxjs/toolkit';
import { MAX_VOICE_SEC, MIN_VOICE_SEC } from '@respite/core/chat/message';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { haptics } from '../../device/haptics';
import { permissions } from '../../device/permissions';
import { voice } from '../../device/voice';
import type { Recording } from '../../device/voice.types';
import { claimAudio } from '../../services/audioOwner';
import { enqueue } from '../../services/chat/outbox';
import { store } from '../../store';

type Problem = 'denied' | 'unavailable' | 'pressAgain' | 'tooShort';

export interface Recorder {
  /** `stopped` holds a clip that reached the limit or was interrupted, to be sent or discarded. */
  status: 'idle' | 'recording' | 'stopped';
  elapsedSec: number;
  problem?: Problem;
  start: () => void;
  finish: (outcome: 'send' | 'discard') => void;
}

interface Take {
  clientId: string;
  /** Undefined if it could not begin. */
  recording: Promise<Recording | undefined>;
  release: () => void;
  durationSec?: Promise<number | undefined>;
}

const TICK_MS = 200;

/** Stopping takes a moment, and the server measures the clip. */
const STOP_AT_SEC = MAX_VOICE_SEC - 0.6;

async function microphoneProblem(): Promise<Problem | undefined> {
  if ((await permissions.check('microphone')) === 'granted') return undefined;
  const state = await permissions.request('microphone');
  // The prompt took the finger off the button.
  if (state === 'granted') return 'pressAgain';
  return state === 'unavailable' ? 'unavailable' : 'denied';
}

function stopTake(take: Take): Promise<number | undefined> {
  // A recorder that is stopped before it has any sound throws.
  return (take.durationSec ??= take.recording
    .then((recording) => recording?.stop().catch(() => 0))
    .finally(take.release));
}

export function useRecorder(conversationId: string): Recorder {
  const [status, setStatus] = useState<Recorder['status']>('idle');
  const [startedAt, setStartedAt] = useState<number>();
  const [elapsedSec, setElapsedSec] = useState(0);
  const [problem, setProblem] = useState<Problem>();
  const current = useRef<Take>(undefined);
  const lastStop = useRef<Promise<unknown>>(undefined);

  function interrupt() {
    if (!current.current) return;
    void stopTake(current.current);
    setStatus('stopped');
  }

  async function finish(outcome: 'send' | 'keep' | 'discard') {
    const take = current.current;
    if (!take) return;
    current.current = undefined;
    setStatus('idle');
    const { clientId } = take;
    const durationSec = await (lastStop.current = stopTake(take));
    if (durationSec === undefined) return;
    if (outcome !== 'discard' && durationSec >= MIN_VOICE_SEC) {
      const refusal = outcome === 'keep' ? t('chat:voice.left') : undefined;
      return enqueue({ conversationId, clientId, kind: 'voice', durationSec, refusal });
    }
    if (outcome === 'send') setProblem('tooShort');
    await voice.remove(clientId);
  }

  async function begin(clientId: string): Promise<Recording | undefined> {
    await lastStop.current;
    const refusal = await microphoneProblem().catch(() => 'unavailable' as const);
    const recording = refusal ? undefined : await voice.record(clientId).catch(() => undefined);
    if (recording) {
      haptics.tap();
      setStartedAt(performance.now());
    } else {
      setProblem(refusal ?? 'unavailable');
      void finish('discard');
    }
    return recording;
  }

  function start() {
    if (current.current) return;
    const release = claimAudio('recorder', interrupt);
    if (!release) return setProblem('unavailable');
    const clientId = nanoid();
    current.current = { clientId, release, recording: begin(clientId) };
    setProblem(undefined);
    setStartedAt(undefined);
    setElapsedSec(0);
    setStatus('recording');
  }

  const onInterrupt = useEffectEvent(interrupt);
  useEffect(() => {
    if (status !== 'recording' || startedAt === undefined) return;
    const timer = setInterval(() => {
      const seconds = (performance.now() - startedAt) / 1000;
      setElapsedSec(seconds);
      if (seconds >= STOP_AT_SEC) onInterrupt();
    }, TICK_MS);
    // In the background, timers stop and the limit could not be kept.
    const watching = AppState.addEventListener(
      'change',
      (state) => state === 'background' && onInterrupt(),
    );
    return () => {
      clearInterval(timer);
      watching.remove();
    };
  }, [status, startedAt]);

  // The clip waits in the thread, to be sent or deleted, unless its author has signed out.
  const onLeave = useEffectEvent(
    () => void finish(store.getState().account.user ? 'keep' : 'discard'),
  );
  useEffect(() => () => onLeave(), []);

  return { status, elapsedSec, problem, start, finish };
}
