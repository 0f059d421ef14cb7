import { ApiError } from '@respite/core/api/error';
import type {
  ExpertDraft,
  ProgramDraft,
  SessionDraft,
  ThemeDraft,
} from '@respite/core/catalog/drafts';
import { and, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../infra/database/db';
import { badInput, notFound } from '../infra/errors';
import { checkListing, checkPictures, checkRecording, findTheme } from './checks';
import { editCatalog } from './revision';
import { experts, programs, sessions, starterItems, themes } from './tables';

type Table = typeof experts | typeof themes | typeof programs | typeof sessions;
type Listings = typeof programs | typeof sessions;
type Store = { db: Db };
type Saved = { id: string };

const inUse = (message: string): ApiError => new ApiError(409, 'in_use', message);

const inOrder = <Item extends { startSec: number }>(items: Item[]): Item[] =>
  items.toSorted((a, b) => a.startSec - b.startSec);

function existing<Row>([row]: Row[]): Row {
  if (!row) throw notFound('That item');
  return row;
}

/** Creates a row, or with `id` replaces one. */
async function put<Target extends Table>(
  tx: Db,
  target: Target,
  values: Target['$inferInsert'],
  id: string | undefined,
): Promise<Saved> {
  const table: Table = target;
  return existing(
    await (id
      ? tx.update(table).set(values).where(eq(table.id, id)).returning({ id: table.id })
      : tx.insert(table).values(values).returning({ id: table.id })),
  );
}

async function drop(tx: Db, table: Table, id: string): Promise<void> {
  existing(await tx.delete(table).where(eq(table.id, id)).returning({ id: table.id }));
}

async function anyListing(tx: Db, where: (table: Listings) => SQL | undefined): Promise<boolean> {
  return (
    (await tx.$count(sessions, where(sessions))) + (await tx.$count(programs, where(programs))) > 0
  );
}

const inTheme = (table: Listings, topic: string): SQL | undefined =>
  and(eq(table.category, 'yoga'), eq(table.topic, topic));

export function saveExpert({ db }: Store, draft: ExpertDraft, id?: string): Promise<Saved> {
  return editCatalog(db, async (tx) => {
    await checkPictures(tx, 'photoKey', [draft.photoKey]);
    return put(tx, experts, draft, id);
  });
}

/** Renaming a theme takes its classes and programs along. */
export function saveTheme({ db }: Store, draft: ThemeDraft, id?: string): Promise<Saved> {
  return editCatalog(db, async (tx) => {
    await checkPictures(tx, 'coverKey', [draft.coverKey]);
    const namesake = await findTheme(tx, draft.topic);
    if (namesake && namesake.id !== id) throw badInput('topic', 'A theme has this name already.');
    if (id) {
      const before = existing(await tx.select().from(themes).where(eq(themes.id, id)));
      for (const table of [sessions, programs]) {
        await tx.update(table).set({ topic: draft.topic }).where(inTheme(table, before.topic));
      }
    }
    return put(tx, themes, draft, id);
  });
}

export function saveProgram({ db }: Store, draft: ProgramDraft, id?: string): Promise<Saved> {
  return editCatalog(db, async (tx) => {
    const { sessionIds, ...details } = draft;
    const saved = await put(tx, programs, { ...details, topic: await checkListing(tx, draft) }, id);
    const listed = inArray(sessions.id, sessionIds);
    const [taken] = await tx
      .select({ title: sessions.title })
      .from(sessions)
      .where(and(listed, ne(sessions.programId, saved.id)));
    if (taken) throw badInput('sessionIds', `"${taken.title}" is in another program.`);
    if ((await tx.$count(sessions, listed)) < sessionIds.length) {
      throw badInput('sessionIds', 'List existing sessions, each of them once.');
    }
    const position = sql`array_position(${`{${sessionIds.join()}}`}::uuid[], ${sessions.id})`;
    await tx.update(sessions).set({ programId: null }).where(eq(sessions.programId, saved.id));
    await tx.update(sessions).set({ programId: saved.id, position }).where(listed);
    return saved;
  });
}

export function saveSession({ db }: Store, draft: SessionDraft, id?: string): Promise<Saved> {
  return editCatalog(db, async (tx) => {
    if (draft.category === 'yoga' && !draft.level) {
      throw badInput('level', 'A yoga class needs a level.');
    }
    const seenBefore = and(eq(sessions.id, id ?? sql`null`), eq(sessions.everPublished, true));
    const values = {
      ...draft,
      ...(await checkRecording(tx, draft)),
      topic: await checkListing(tx, draft),
      chapters: inOrder(draft.chapters),
      captions: inOrder(draft.captions),
      everPublished: draft.published || (await tx.$count(sessions, seenBefore)) > 0,
    };
    return put(tx, sessions, values, id);
  });
}

export function removeExpert({ db }: Store, id: string): Promise<void> {
  return editCatalog(db, async (tx) => {
    if (await anyListing(tx, (table) => eq(table.expertId, id))) {
      throw inUse('This expert is credited on a session or a program.');
    }
    await drop(tx, experts, id);
  });
}

export function removeTheme({ db }: Store, id: string): Promise<void> {
  return editCatalog(db, async (tx) => {
    const { topic } = existing(await tx.delete(themes).where(eq(themes.id, id)).returning());
    if (await anyListing(tx, (table) => inTheme(table, topic))) {
      throw inUse('Move this theme’s classes and programs to another theme first.');
    }
  });
}

/** Its sessions stay. */
export function removeProgram({ db }: Store, id: string): Promise<void> {
  return editCatalog(db, (tx) => drop(tx, programs, id));
}

export function removeSession({ db }: Store, id: string): Promise<void> {
  return editCatalog(db, async (tx) => {
    if (await tx.$count(sessions, and(eq(sessions.id, id), eq(sessions.everPublished, true)))) {
      throw inUse('Members may have practised this session. Unpublish it instead.');
    }
    await drop(tx, sessions, id);
  });
}

export function setStarterPublished({ db }: Store, published: boolean): Promise<void> {
  return editCatalog(db, async (tx) => {
    const starter = tx.select({ id: starterItems.itemId }).from(starterItems);
    const everPublished = or(sql`${published}`, sessions.everPublished.getSQL());
    await tx.update(programs).set({ published }).where(inArray(programs.id, starter));
    await tx
      .update(sessions)
      .set({ published, everPublished })
      .where(inArray(sessions.id, starter));
  });
}
