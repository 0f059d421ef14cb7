import { ApiError } from '@respite/core/api/error';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import type { Session } from '@respite/core/catalog/entities';
import { practiceApi, type Playthrough } from '@respite/core/practice/api';
import { maxMinutes } from '@respite/core/practice/played-time';
import { onlineManager } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { t } from 'i18next';
import { toast } from '../components/toast';
import { deviceZone } from '../device/locale';
import { persistor, store } from '../store';
import {
  completionQueued,
  completionRefused,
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

/** A refusal concerns one item, and is returned. Anything else ends the round. */
async function refusalOf(request: Promise<unknown>): Promise<ApiError | undefined> {
  try {
    await request;
  } catch (error) {
    if (error instanceof ApiError && ![401, 403, 429, 503].includes(error.status)) return error;
    throw error;
  }
}

/** A server fault passes, and a completion from a clock that runs ahead comes due. */
const isFinal = ({ status, code }: ApiError): boolean => status < 500 && code !== 'not_yet_due';

/** A zone that every server knows, in which the completion falls on the same date. */
function plainZoneFor({ completedAt, localDate }: QueuedCompletion): string {
  const utcDate = completedAt.slice(0, 10);
  if (localDate === utcDate) return 'UTC';
  // These names count the other way: the first is 14 hours ahead of UTC.
  return localDate > utcDate ? 'Etc/GMT-14' : 'Etc/GMT+12';
}

/** Mends the two refusals that a real practice can meet. */
async function sendCompletion(item: QueuedCompletion): Promise<void> {
  const { title, localDate, refusal, ...body } = item;
  try {
    await api.call(practiceApi.complete, { body });
  } catch (error) {
    const field = error instanceof ApiError && error.field;
    const mended = { ...item };
    // The device's zone is newer than the server's list.
    if (field === 'timezone') mended.timezone = plainZoneFor(item);
    if (field === 'minutes') {
      // It was played from a download, and an editor has since put a shorter recording in its place.
      const now = await api.call(catalogApi.session, { params: { id: item.sessionId } });
      mended.minutes = Math.min(item.minutes, maxMinutes(now.durationSec));
    }
    if (mended.timezone === item.timezone && mended.minutes === item.minutes) throw error;
    await sendCompletion(mended);
  }
}

async function sendCompletions(isStillTheirs: () => boolean): Promise<void> {
  const { queue } = store.getState().player;
  // Sent before it is on disk, a kill would let the same playthrough earn a second one.
  await persistor.flush();
  const sent: QueuedCompletion[] = [];
  for (const item of queue) {
    if (!isStillTheirs()) return;
    const refusal = await refusalOf(sendCompletion(item));
    if (!refusal) sent.push(item);
    else if (isFinal(refusal) && !item.refusal && isStillTheirs()) {
      store.dispatch(completionRefused({ ...item, refusal: refusal.message }));
      toast.info(t('progress:refused.toast'));
    }
  }
  if (sent.length === 0) return;
  // They leave the queue only when the progress shown has them, so the streak never flickers.
  await refreshProgress();
  store.dispatch(completionsSent(sent));
}

async function sendPositions(isStillTheirs: () => boolean): Promise<void> {
  for (const [id, { sent, ...body }] of Object.entries(store.getState().player.playthroughs)) {
    if (sent || !isStillTheirs()) continue;
    const refusal = await refusalOf(api.call(practiceApi.savePosition, { params: { id }, body }));
    if (!refusal || isFinal(refusal)) {
      store.dispatch(playthroughSent({ sessionId: id, updatedAt: body.updatedAt }));
    }
  }
}

async function sendRound(): Promise<void> {
  const { standing, user } = store.getState().account;
  if (standing !== 'signedIn' || !onlineManager.isOnline()) return;
  // Someone else may sign in while a request travels.
  const isStillTheirs = (): boolean => store.getState().account.user?.id === user?.id;
  await sendCompletions(isStillTheirs);
  await sendPositions(isStillTheirs);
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
