import type { Cue, Session } from '@respite/core/catalog/entities';
import { catalogApi } from '@respite/core/catalog/catalog-api';
import { files } from '../../device/files';
import type { Transfer } from '../../device/files.types';
import { persistor, store, syncState } from '../../store';
import { type Download, downloadAdded, downloadsRemoved } from '../../store/player';
import { api } from '../api';

// Every file of a download has a name that begins with its session's id.
const captionsName = (session: Session): string => `${session.id}.json`;
const pictureName = (session: Session, index: number): string => `${session.id}.picture-${index}`;
const sessionIdOf = (name: string): string => name.split('.')[0] ?? '';

function picturesOf(session: Session): string[] {
  const urls = [session.coverUrl, ...session.chapters.map(({ pictureUrl }) => pictureUrl)];
  return [...new Set(urls.filter((url) => url !== null))];
}

/** Deletes the files that belong to no download. None may be running. */
export async function removeStrayFiles(): Promise<void> {
  // Another tab may have finished one just now.
  await syncState();
  const { downloads } = store.getState().player;
  for (const name of await files.names()) {
    if (!downloads[sessionIdOf(name)] || name.endsWith('.part')) await files.remove(name);
  }
}

/** The record goes first: a kill in between leaves stray files, never a download without any. */
export async function removeStored(sessionIds: string[]): Promise<void> {
  store.dispatch(downloadsRemoved(sessionIds));
  await persistor.flush();
  const names = (await files.names()).filter((name) => sessionIds.includes(sessionIdOf(name)));
  await Promise.all(names.map(files.remove));
}

/** The record comes last, so that only a whole download counts as one. */
export async function storeSession(
  session: Session,
  { signal, onProgress }: Transfer,
): Promise<void> {
  const { id, sizeBytes } = session;
  const { url } = await api.call(catalogApi.media, { params: { id }, signal });
  await removeStored([id]);
  const localPath = `${id}.mp4`;
  await files.download(url, localPath, { signal, sizeBytes, onProgress });
  if (session.hasCaptions) {
    const { items } = await api.call(catalogApi.captions, { params: { id }, signal });
    await files.writeText(captionsName(session), JSON.stringify(items));
  }
  for (const [index, picture] of picturesOf(session).entries()) {
    await files.download(picture, pictureName(session, index), { signal });
  }
  if (signal.aborted) throw new Error('The download was cancelled.');
  const downloadedAt = new Date().toISOString();
  store.dispatch(downloadAdded({ sessionId: id, localPath, sizeBytes, downloadedAt, session }));
  await persistor.flush();
}

/** The session with its pictures on this device. */
export async function withStoredPictures({ session }: Download): Promise<Session> {
  const urls = picturesOf(session);
  const uris = await Promise.all(urls.map((_, index) => files.uriOf(pictureName(session, index))));
  const stored = (url: string | null): string | null => url && (uris[urls.indexOf(url)] ?? url);
  return {
    ...session,
    coverUrl: stored(session.coverUrl),
    chapters: session.chapters.map((pose) => ({ ...pose, pictureUrl: stored(pose.pictureUrl) })),
  };
}

export async function storedCaptions(session: Session): Promise<Cue[]> {
  return JSON.parse(await files.readText(captionsName(session))) as Cue[];
}

/** The download of this very recording. An editor may have replaced it since. */
export function downloadOf(
  downloads: Record<string, Download>,
  { id, mediaKey }: Session,
): Download | undefined {
  return downloads[id]?.session.mediaKey === mediaKey ? downloads[id] : undefined;
}
