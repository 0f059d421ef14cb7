import type { Readable } from 'node:stream';
import { eq } from 'drizzle-orm';
import type { EditableSession, Library, Recording } from '@respite/core/editor/editor-api';
import { takeInMedia, takeInPicture } from '../catalog/intake';
import { mediaLink, pictureUrl, readCatalog } from '../catalog/reading';
import { sessions } from '../catalog/tables';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';

export async function readLibrary(services: Services): Promise<Library> {
  const catalog = await readCatalog(services);
  const starters = catalog.sessions.filter(({ starter }) => starter);
  const published = starters.filter((session) => session.published).length;
  return { ...catalog, starter: { sessions: starters.length, published } };
}

export async function readSession(services: Services, id: string): Promise<EditableSession> {
  const [session] = await services.db.select().from(sessions).where(eq(sessions.id, id));
  if (!session) throw notFound('That session');
  return {
    ...session,
    mediaUrl: mediaLink(services, session).url,
    coverUrl: pictureUrl(services, session.coverKey),
    chapters: session.chapters.map((chapter) => ({
      ...chapter,
      pictureUrl: pictureUrl(services, chapter.pictureKey),
    })),
  };
}

export async function uploadRecording(services: Services, file: Readable): Promise<Recording> {
  const { key: mediaKey, mediaType, durationSec } = await takeInMedia(services, file);
  const mediaUrl = mediaLink(services, { mediaKey, durationSec }).url;
  return { mediaKey, mediaType, durationSec, mediaUrl };
}

export async function uploadPicture(
  services: Services,
  file: Readable,
): Promise<{ key: string; url: string | null }> {
  const { key } = await takeInPicture(services, file);
  return { key, url: pictureUrl(services, key) };
}
