import { randomUUID } from 'node:crypto';
import type { ProgramDraft, SessionDraft } from '@respite/core/catalog/drafts';
import { batchesOf } from '../../infra/database/db';
import type { Services } from '../../infra/services';
import { findTheme } from '../checks';
import { saveExpert, saveProgram, saveSession, saveTheme } from '../editing';
import { takeInMedia } from '../intake';
import { editCatalog } from '../revision';
import { sessions } from '../tables';
import { largeCatalog } from '@respite/core/catalog/test/large-catalog';
import { type TinyMedia, tinyMp4 } from './media';

type Changes = Partial<SessionDraft & TinyMedia>;

async function ensureTheme({ db }: Services, topic: string): Promise<void> {
  if (await findTheme(db, topic)) return;
  await saveTheme({ db }, { topic, purpose: `For ${topic.toLowerCase()}`, coverKey: null });
}

/** A published ten-minute beginner yoga class with a real recording, unless told otherwise. */
export async function draftOf(
  services: Services,
  { durationSec = 600, mediaType, ...changes }: Changes = {},
): Promise<SessionDraft> {
  const expert = { displayName: 'Sample Teacher', bio: '', photoKey: null };
  const draft: SessionDraft = {
    category: 'yoga',
    title: 'Sample class',
    description: '',
    topic: 'Back tension',
    level: 'beginner',
    objective: null,
    areas: [],
    traits: [],
    props: [],
    caution: null,
    notice: null,
    coverKey: null,
    chapters: [],
    captions: [],
    published: true,
    expertId: changes.expertId ?? (await saveExpert(services, expert)).id,
    mediaKey:
      changes.mediaKey ??
      (await takeInMedia(services, await tinyMp4({ durationSec, mediaType }))).key,
    ...changes,
  };
  if (draft.category === 'yoga') await ensureTheme(services, draft.topic);
  return draft;
}

export async function addSession(
  services: Services,
  changes?: Changes,
): Promise<SessionDraft & { id: string }> {
  const draft = await draftOf(services, changes);
  return { ...draft, ...(await saveSession(services, draft)) };
}

export async function addProgram(
  services: Services,
  members: (SessionDraft & { id: string })[],
  changes: Partial<ProgramDraft> = {},
): Promise<ProgramDraft & { id: string }> {
  const { category, topic, expertId } = members[0]!;
  const draft: ProgramDraft = {
    ...{ category, topic, expertId, title: 'Sample program', description: '' },
    ...{ level: null, objective: null, coverKey: null, published: true },
    sessionIds: members.map(({ id }) => id),
    ...changes,
  };
  return { ...draft, ...(await saveProgram(services, draft)) };
}

/** Thousands of varied sessions that share one recording, written straight to the table. */
export async function addManySessions(services: Services, count: number): Promise<void> {
  const { mediaKey, expertId } = await draftOf(services);
  const generated = largeCatalog(count);
  for (const { topic } of generated.themes) await ensureTheme(services, topic);
  const rows = generated.sessions.map((session) => ({
    ...session,
    ...{ id: randomUUID(), mediaKey, expertId, captions: [], everPublished: true },
    chapters: session.chapters.map(({ pictureUrl, ...pose }) => ({ ...pose, pictureKey: null })),
  }));
  await editCatalog(services.db, async (tx) => {
    for (const batch of batchesOf(rows)) await tx.insert(sessions).values(batch);
  });
}
