import { ApiError } from '@respite/core/api/error';
import type { Session } from '@respite/core/catalog/entities';
import { practiceApi, type Playthrough } from '@respite/core/practice/api';
import { onlineManager } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { deviceZone } from '../device/locale';
import { persistor, store } from '../store';
import {
  completionQueued,
  completionsSent,
  playthroughSaved,
  playthroughSent,
  type QueuedCompletion,
} from '../store/player';
import { api } from './api';
import { refreshProgress } from './progress';

/** The time and zone are frozen here, so that a later flight or upload cannot move the day. */
export function completionOf(session: Session, at: Date, minutes: number): QueuedCompletion {
  return {
    sessionId: session.id,
    title: session.title,
    completedAt: at.toISOString(),
    timezone: deviceZone(),
    localDate: lightFormat(at, 'yyyy-MM-dd'),
    minutes,
  };
}

/** Resolves once it is on disk. redux-persist's own timer stops on a locked Android phone. */
export async function queueCompletion(completion: QueuedCompletion): Promise<void> {
  store.dispatch(completionQueued(completion));
  await persistor.flush();
}

export function savePlaythrough(
  sessionId: string,
  { positionSec, played }: Pick<Playthrough, 'positionSec' | 'played'>,
): void {
  const updatedAt = new Date().toISOString();
  store.dispatch(
    playthroughSaved({ sessionId, positionSec: Math.floor(positionSec), played, updatedAt }),
  );
  void persistor.flush();
}

/** A refusal concerns one item, which waits for the next round. Anything else ends the round. */
async function isAccepted(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (error instanceof ApiError && ![401, 403, 429, 503].includes(error.status)) return false;
    throw error;
  }
}

async function sendRound(): Promise<void> {
  const { account, player } = store.getState();
  if (account.standing !== 'signedIn' || !onlineManager.isOnline()) return;
  // Someone else may sign in while a request travels.
  const isStillTheirs = (): boolean => store.getState().account.user?.id === account.user?.id;

  const sent: QueuedCompletion[] = [];
  for (const item of player.queue) {
    const { title, localDate, ...body } = item;
    if (!isStillTheirs()) return;
    if (await isAccepted(api.call(practiceApi.complete, { body }))) sent.push(item);
  }
  if (sent.length > 0) {
    // They leave the queue only when the saved progress has them, so the streak never flickers.
    await refreshProgress();
    store.dispatch(completionsSent(sent));
  }

  for (const [sessionId, { sent, ...body }] of Object.entries(player.playthroughs)) {
    if (sent || !isStillTheirs()) continue;
    if (await isAccepted(api.call(practiceApi.savePosition, { params: { id: sessionId }, body }))) {
      store.dispatch(playthroughSent({ sessionId, updatedAt: body.updatedAt }));
    }
  }
}

let current: Promise<void> = Promise.resolve();
let next: Promise<void> | undefined;

/** Sends all that waits, one round at a time. It never fails: what was not sent stays queued. */
export function sendPractice(): Promise<void> {
  return (next ??= current.then(() => {
    next = undefined;
    return (current = sendRound().catch(() => {}));
  }));
}
