import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { programDraft, sessionDraft } from '@respite/core/catalog/drafts';
import { type StarterLibrary, starterLibrary } from '@respite/core/catalog/starter-library';
import { eq, inArray } from 'drizzle-orm';
import { batchesOf, type Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { readCaptions } from './captions';
import { findTheme } from './checks';
import { saveExpert, saveProgram, saveSession, saveTheme } from './editing';
import { takeInMedia, takeInPicture } from './intake';
import { editCatalog } from './revision';
import { experts, programs, sessions, starterItems, themes } from './tables';

const FILES_AT_ONCE = 12;

/** From an item's key, such as `session/core-beginner`, to the id that it was given. */
type Ledger = Map<string, string>;

async function readLedger(db: Db): Promise<Ledger> {
  return new Map((await db.select().from(starterItems)).map(({ key, itemId }) => [key, itemId]));
}

function newIn(library: StarterLibrary, ledger: Ledger): StarterLibrary {
  return {
    expert: library.expert,
    themes: library.themes.filter(({ key }) => !ledger.has(`theme/${key}`)),
    programs: library.programs.filter(({ key }) => !ledger.has(`program/${key}`)),
    sessions: library.sessions.filter(({ key }) => !ledger.has(`session/${key}`)),
  };
}

/** Takes in each file once, and returns the stored key for each path. */
async function takeInFiles(
  services: Services,
  folder: string,
  fresh: StarterLibrary,
): Promise<(path: string) => string> {
  const keys = new Map<string, string>();
  const pictures = new Set([
    ...[...fresh.themes, ...fresh.programs, ...fresh.sessions].map(({ cover }) => cover),
    ...fresh.sessions.flatMap(({ chapters }) => chapters.map(({ picture }) => picture)),
  ]);
  const paths = [...pictures, ...fresh.sessions.map(({ media }) => media)];
  for (const batch of batchesOf(paths, FILES_AT_ONCE)) {
    await Promise.all(
      batch.map(async (path) => {
        const takeIn = pictures.has(path) ? takeInPicture : takeInMedia;
        keys.set(path, (await takeIn(services, createReadStream(join(folder, path)))).key);
      }),
    );
  }
  return (path) => keys.get(path) ?? path;
}

/** Saves the items that the ledger lacks. Runs under the catalog's lock. */
async function saveNew(
  db: Db,
  library: StarterLibrary,
  {
    folder,
    keyOf,
    published,
  }: { folder: string; keyOf: (path: string) => string; published: boolean },
): Promise<void> {
  const ledger = await readLedger(db);
  const fresh = newIn(library, ledger);
  const idsOf = (...keys: string[]): string[] => keys.flatMap((key) => ledger.get(key) ?? []);

  async function record(key: string, { id }: { id: string }): Promise<string> {
    await db
      .insert(starterItems)
      .values({ key, itemId: id })
      .onConflictDoUpdate({ target: starterItems.key, set: { itemId: id } });
    ledger.set(key, id);
    return id;
  }

  /** Follows a theme that editors renamed, and brings back one that they deleted. */
  async function topicOf(item: { category: string; topic: string }): Promise<string> {
    const shipped = library.themes.find(({ topic }) => topic === item.topic);
    if (item.category !== 'yoga' || !shipped) return item.topic;
    const { key, cover, ...details } = shipped;
    const [kept] = await db
      .select()
      .from(themes)
      .where(inArray(themes.id, idsOf(`theme/${key}`)));
    if (kept) return kept.topic;
    const namesake = await findTheme(db, details.topic);
    await record(
      `theme/${key}`,
      namesake ?? (await saveTheme({ db }, { ...details, coverKey: keyOf(cover) })),
    );
    return details.topic;
  }

  const [credited] = await db
    .select()
    .from(experts)
    .where(inArray(experts.id, idsOf('expert')));
  const expert = credited ?? (await saveExpert({ db }, { ...library.expert, photoKey: null }));
  const common = { expertId: await record('expert', expert), published };

  for (const { topic } of fresh.themes) await topicOf({ category: 'yoga', topic });

  for (const { key, ...item } of fresh.sessions) {
    const draft = sessionDraft.parse({
      ...item,
      ...common,
      topic: await topicOf(item),
      mediaKey: keyOf(item.media),
      coverKey: keyOf(item.cover),
      chapters: item.chapters.map((pose) => ({ ...pose, pictureKey: keyOf(pose.picture) })),
      captions: item.captions ? readCaptions(await readFile(join(folder, item.captions))) : [],
    });
    await record(`session/${key}`, await saveSession({ db }, draft));
  }

  const arrived = new Set(fresh.sessions.map(({ key }) => key));
  for (const { key, cover, sessionKeys, ...item } of library.programs) {
    const added = idsOf(
      ...sessionKeys.filter((each) => arrived.has(each)).map((each) => `session/${each}`),
    );
    if (added.length === 0) continue;
    const [kept] = await db
      .select()
      .from(programs)
      .where(inArray(programs.id, idsOf(`program/${key}`)));
    if (kept) {
      const members = await db
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.programId, kept.id))
        .orderBy(sessions.position);
      const sessionIds = [...members.map(({ id }) => id), ...added];
      await saveProgram({ db }, programDraft.parse({ ...kept, sessionIds }), kept.id);
    } else if (!ledger.has(`program/${key}`)) {
      const draft = {
        ...item,
        ...common,
        topic: await topicOf(item),
        coverKey: keyOf(cover),
        sessionIds: added,
      };
      await record(`program/${key}`, await saveProgram({ db }, draft));
    }
  }
}

/**
 * Adds whatever the library in `folder` has never brought before. An item that came earlier is
 * left as editors have made it, also when they deleted it.
 */
export async function loadStarterLibrary(
  services: Services,
  folder: string,
  published: boolean,
): Promise<void> {
  const listed = await readFile(join(folder, 'catalog.json'), 'utf8');
  const library = starterLibrary.parse(JSON.parse(listed));
  const fresh = newIn(library, await readLedger(services.db));
  if (fresh.sessions.length === 0) return;
  // Outside the lock: the files of an instance that loses the race are swept as unused.
  const keyOf = await takeInFiles(services, folder, { ...fresh, themes: library.themes });
  await editCatalog(services.db, (tx) => saveNew(tx, library, { folder, keyOf, published }));
}
