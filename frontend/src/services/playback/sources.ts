import { UnreachableError } from '@respite/core/api/error';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import type { Cue, Session } from '@respite/core/catalog/entities';
import { practiceApi, type Playthrough } from '@respite/core/practice/api';
import { isComplete } from '@respite/core/practice/played-time';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { files } from '../../device/files';
import type { Recording } from '../../device/video.types';
import { store } from '../../store';
import { api } from '../api';
import { downloadOf, removeStored, storedCaptions, withStoredPictures } from '../downloads/stored';
import { queryClient } from '../queryClient';
import type { Start } from './Tracker';

/** A poor connection must not hold up a class that is already on the device. */
const POSITION_WAIT_MS = 1500;

/** Asks at once, or gives an answer fetched in the last half minute. */
function recently<Answer>(queryKey: string[], queryFn: () => Promise<Answer>): Promise<Answer> {
  if (!onlineManager.isOnline()) return Promise.reject(new UnreachableError());
  return queryClient.fetchQuery({ queryKey, queryFn, networkMode: 'always', retry: false });
}

export async function streamOf({ id, mediaKey }: Session): Promise<string> {
  const link = () => api.call(catalogApi.media, { params: { id } });
  return (await recently(['media', id, mediaKey], link)).url;
}

export function forgetStream({ id }: Session): void {
  queryClient.removeQueries({ queryKey: ['media', id] });
}

/** The download if there is one, and otherwise a signed link. */
export async function sourceOf(session: Session): Promise<{ uri: string; session: Session }> {
  const { downloads } = store.getState().player;
  // Offline, a recording that has since been replaced is better than none.
  const download = onlineManager.isOnline()
    ? downloadOf(downloads, session)
    : downloads[session.id];
  if (download) {
    const uri = await files.uriOf(download.localPath);
    if (uri) return { uri, session: await withStoredPictures(download) };
    await removeStored([session.id]);
  }
  return { uri: await streamOf(session), session };
}

export function recordingOf(session: Session, uri: string, startSec: number): Recording {
  const { title, topic, coverUrl } = session;
  return { uri, startSec, title, artist: topic, artworkUri: coverUrl ?? undefined };
}

async function serverPlaythrough(id: string): Promise<Playthrough | null> {
  const answer = await recently(['position', id], () =>
    api.call(practiceApi.position, {
      params: { id },
      signal: AbortSignal.timeout(POSITION_WAIT_MS),
    }),
  ).catch(() => null);
  return answer?.playthrough ?? null;
}

/** Fetches ahead what a tap on Play would wait for. */
export function warmUp(session: Session): void {
  void Promise.allSettled([streamOf(session), serverPlaythrough(session.id)]);
}

const ownPlaythrough = ({ id }: Session): Playthrough | undefined =>
  store.getState().player.playthroughs[id];

function startFrom(left: Start | undefined, { durationSec }: Session): Start {
  const canGoOn =
    left && left.positionSec < durationSec - 1 && !isComplete(left.played, durationSec);
  return canGoOn ? left : { positionSec: 0, played: [] };
}

/** Where another device has left the session, if it played it later than this one. */
export async function startElsewhere(session: Session): Promise<Start | undefined> {
  const theirs = await serverPlaythrough(session.id);
  const isNewer = theirs && theirs.updatedAt > (ownPlaythrough(session)?.updatedAt ?? '');
  return isNewer ? startFrom(theirs, session) : undefined;
}

/** The newest playthrough, from this device or another, even when that is a rewind. */
export async function startOf(session: Session): Promise<Start> {
  return (await startElsewhere(session)) ?? startFrom(ownPlaythrough(session), session);
}

export function useCaptions(session: Session): Cue[] | undefined {
  const { id, mediaKey } = session;
  return useQuery({
    queryKey: ['captions', id, mediaKey],
    networkMode: 'offlineFirst',
    queryFn: async () =>
      downloadOf(store.getState().player.downloads, session)
        ? storedCaptions(session)
        : (await api.call(catalogApi.captions, { params: { id } })).items,
  }).data;
}
