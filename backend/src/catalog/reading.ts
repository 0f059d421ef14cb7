import type { ExpertDraft, SessionDraft, ThemeDraft } from '@respite/core/catalog/drafts';
import type { Chapter, Expert, Program, Session, Theme } from '@respite/core/catalog/entities';
import { addSeconds } from 'date-fns';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { assets, experts, programs, sessions, starterItems, themes } from './tables';

/** Beyond the recording's own length, for pauses. The player asks again when it runs out. */
const MEDIA_LINK_SPARE_SEC = 60 * 60;

/** Drafts too, with the keys that an editor's form sends back. */
export interface FullCatalog {
  experts: (Expert & ExpertDraft)[];
  themes: (Theme & ThemeDraft)[];
  programs: (Program & { coverKey: string | null })[];
  sessions: (Omit<Session, 'chapters'> & {
    coverKey: string | null;
    chapters: (Chapter & SessionDraft['chapters'][number])[];
    everPublished: boolean;
    starter: boolean;
  })[];
}

/** Between one and two years away, so that a picture's address, and its cached copy, last a year. */
export const pictureExpiry = (now: Date): Date => new Date(Date.UTC(now.getUTCFullYear() + 2, 0));

export function pictureUrl({ links, clock }: Services, key: string | null): string | null {
  return key && links.toFile(key, pictureExpiry(clock.now()));
}

export function mediaLink(
  { links, clock }: Services,
  { mediaKey, durationSec }: Pick<Session, 'mediaKey' | 'durationSec'>,
): { url: string; expiresAt: Date } {
  const expiresAt = addSeconds(clock.now(), durationSec + MEDIA_LINK_SPARE_SEC);
  return { url: links.toFile(mediaKey, expiresAt), expiresAt };
}

export async function readCatalog(services: Services): Promise<FullCatalog> {
  const { captions, ...sessionColumns } = getTableColumns(sessions);
  const rows = await services.db.transaction(
    async (tx) => ({
      experts: await tx.select().from(experts).orderBy(experts.serial),
      themes: await tx.select().from(themes).orderBy(themes.serial),
      programs: await tx.select().from(programs).orderBy(programs.serial),
      sessions: await tx
        .select({
          ...sessionColumns,
          sizeBytes: assets.sizeBytes,
          hasCaptions: sql<boolean>`${captions} <> '[]'::jsonb`,
          starter: sql<boolean>`${starterItems.key} is not null`,
        })
        .from(sessions)
        .innerJoin(assets, eq(assets.key, sessions.mediaKey))
        .leftJoin(starterItems, eq(starterItems.itemId, sessions.id))
        .orderBy(sessions.serial),
    }),
    { isolationLevel: 'repeatable read' },
  );

  // Thousands of poses share a few pictures, and each address costs a signature.
  const urls = new Map<string | null, string | null>();
  function urlOf(key: string | null): string | null {
    if (!urls.has(key)) urls.set(key, pictureUrl(services, key));
    return urls.get(key) ?? null;
  }
  const sessionIds = new Map(rows.programs.map(({ id }): [string, string[]] => [id, []]));
  for (const { id, programId } of rows.sessions.toSorted((a, b) => a.position - b.position)) {
    if (programId) sessionIds.get(programId)?.push(id);
  }
  return {
    experts: rows.experts.map((row) => ({ ...row, photoUrl: urlOf(row.photoKey) })),
    themes: rows.themes.map((row) => ({ ...row, coverUrl: urlOf(row.coverKey) })),
    programs: rows.programs.map((row) => ({
      ...row,
      coverUrl: urlOf(row.coverKey),
      sessionIds: sessionIds.get(row.id) ?? [],
    })),
    sessions: rows.sessions.map((row) => ({
      ...row,
      coverUrl: urlOf(row.coverKey),
      chapters: row.chapters.map((each) => ({ ...each, pictureUrl: urlOf(each.pictureKey) })),
    })),
  };
}
