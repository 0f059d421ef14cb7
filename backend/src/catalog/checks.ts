import type { ProgramDraft, SessionDraft } from '@respite/core/catalog/drafts';
import { sameLabel } from '@respite/core/catalog/filters';
import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../infra/database/db';
import { badInput } from '../infra/errors';
import type { Measures } from './measure';
import { assets, experts, themes } from './tables';

export async function checkPictures(tx: Db, field: string, keys: (string | null)[]): Promise<void> {
  const wanted = [...new Set(keys.filter((key) => key !== null))];
  if (wanted.length === 0) return;
  const found = await tx.$count(
    assets,
    and(inArray(assets.key, wanted), eq(assets.kind, 'picture')),
  );
  if (found < wanted.length) throw badInput(field, 'Upload the picture again.');
}

export async function findTheme(
  tx: Db,
  topic: string,
): Promise<typeof themes.$inferSelect | undefined> {
  return (await tx.select().from(themes)).find((theme) => sameLabel(theme.topic, topic));
}

/** Checks what programs and sessions share. Returns the topic, spelt as its yoga theme spells it. */
export async function checkListing(tx: Db, draft: ProgramDraft | SessionDraft): Promise<string> {
  if ((await tx.$count(experts, eq(experts.id, draft.expertId))) === 0) {
    throw badInput('expertId', 'Choose an expert from the list.');
  }
  await checkPictures(tx, 'coverKey', [draft.coverKey]);
  if (draft.category !== 'yoga') return draft.topic;
  const theme = await findTheme(tx, draft.topic);
  if (!theme) throw badInput('topic', `There is no yoga theme "${draft.topic}". Add it first.`);
  return theme.topic;
}

/** Checks a session against its recording, and returns what was measured at upload. */
export async function checkRecording(tx: Db, draft: SessionDraft): Promise<Measures> {
  const [media] = await tx.select().from(assets).where(eq(assets.key, draft.mediaKey));
  if (!media?.durationSec || media.kind === 'picture') {
    throw badInput('mediaKey', 'Upload the recording again.');
  }
  const { kind: mediaType, durationSec } = media;
  draft.chapters.forEach(({ startSec, title }, at) => {
    const field = `chapters.${at}.startSec`;
    if (startSec >= durationSec)
      throw badInput(field, `"${title}" starts after the recording ends.`);
    if (draft.chapters.findIndex((other) => other.startSec === startSec) < at) {
      throw badInput(field, `"${title}" starts at the same time as another pose.`);
    }
  });
  if (draft.captions.some(({ startSec }) => startSec > durationSec)) {
    throw badInput('captions', 'These captions go on after the recording ends.');
  }
  const pictureKeys = draft.chapters.map(({ pictureKey }) => pictureKey);
  await checkPictures(tx, 'chapters', pictureKeys);
  return { mediaType, durationSec };
}
