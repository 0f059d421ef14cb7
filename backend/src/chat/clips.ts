import { buffer } from 'node:stream/consumers';
import type { Readable } from 'node:stream';
import { MAX_VOICE_SEC, MIN_VOICE_SEC } from '@respite/core/chat/message';
import { subDays } from 'date-fns';
import { and, eq, isNull, lt, type SQL } from 'drizzle-orm';
import { BufferSource, Input, MP4, WAVE } from 'mediabunny';
import { afterCommit, type Db, only } from '../infra/database/db';
import { badInput, notFound } from '../infra/errors';
import type { Bytes } from '../infra/http/send-bytes';
import { tooOften } from '../infra/limits';
import type { Services } from '../infra/services';
import { messages, voiceClips } from './tables';
import { ownThread, type Participant } from './threads';

/** What iPhones, Android phones and browsers all play, by container and codec. */
const PLAYABLE: Partial<Record<string, string>> = {
  'MP4 aac': 'audio/mp4',
  'WAVE pcm-s16': 'audio/wav',
};

/** An AAC encoder pads a clip by a few frames. */
const PADDING_SEC = 0.25;

const UPLOADS = { name: 'voice-uploads', points: 300, seconds: 3600 };

const fileOf = (clipId: string): string => `voice/${clipId}.bin`;

async function measure(content: Buffer) {
  const input = new Input({ source: new BufferSource(content), formats: [MP4, WAVE] });
  const [track, ...others] = await input.getTracks();
  const type = PLAYABLE[`${(await input.getFormat()).name} ${await track?.getCodec()}`];
  return type && others.length === 0
    ? { type, durationSec: await input.computeDuration() }
    : undefined;
}

export async function storeClip(
  { db, files, vault, clock, limits }: Services,
  ownerId: string,
  upload: Readable,
): Promise<{ audioKey: string; durationSec: number }> {
  if (!(await limits.take(UPLOADS, ownerId))) throw tooOften();
  const content = await buffer(upload);
  const clip = await measure(content).catch(() => undefined);
  if (!clip) throw badInput('body', 'A voice message must be AAC audio in MP4, or 16-bit WAV.');
  const longest = MAX_VOICE_SEC + (clip.type === 'audio/mp4' ? PADDING_SEC : 0);
  if (!(clip.durationSec >= MIN_VOICE_SEC && clip.durationSec <= longest)) {
    throw badInput(
      'body',
      `A voice message must be between ${MIN_VOICE_SEC} and ${MAX_VOICE_SEC} seconds long.`,
    );
  }
  // The row comes first, so that no file is ever left that the sweep does not know of.
  const row = { ...clip, ownerId, createdAt: clock.now() };
  const { id } = only(await db.insert(voiceClips).values(row).returning());
  await files.put(fileOf(id), vault.seal(content));
  return { audioKey: id, durationSec: clip.durationSec };
}

export async function attachClip(
  tx: Db,
  ownerId: string,
  conversationId: string,
  audioKey: string,
): Promise<{ audioKey: string; durationSec: number }> {
  const [clip] = await tx
    .update(voiceClips)
    .set({ conversationId })
    .where(
      and(
        eq(voiceClips.id, audioKey),
        eq(voiceClips.ownerId, ownerId),
        isNull(voiceClips.conversationId),
      ),
    )
    .returning();
  if (!clip) throw notFound('That voice clip');
  return { audioKey, durationSec: clip.durationSec };
}

export async function readClip(
  { db, files, vault }: Services,
  reader: Participant,
  messageId: string,
): Promise<Bytes> {
  const [clip] = await db
    .select({ id: voiceClips.id, type: voiceClips.type, conversationId: messages.conversationId })
    .from(messages)
    .innerJoin(voiceClips, eq(voiceClips.id, messages.audioKey))
    .where(eq(messages.id, messageId));
  if (!clip) throw notFound('That conversation');
  await ownThread(db, reader, clip.conversationId);
  const content = vault.open(await buffer(await files.read(fileOf(clip.id))));
  return {
    type: clip.type,
    size: content.length,
    read: (range) => (range ? content.subarray(range.start, range.end + 1) : content),
  };
}

/** Disowns clips, and removes them once that is committed. If a removal fails, the sweep repeats it. */
export async function eraseClips(
  tx: Db,
  services: Services,
  which: SQL | undefined,
): Promise<void> {
  await tx
    .update(voiceClips)
    .set({ conversationId: null, createdAt: new Date(0) })
    .where(which);
  afterCommit(tx, () => sweepClips(services));
}

/** Removes the clips that are in no conversation a day after their upload. */
export async function sweepClips({ db, files, clock }: Services): Promise<void> {
  const stale = and(
    isNull(voiceClips.conversationId),
    lt(voiceClips.createdAt, subDays(clock.now(), 1)),
  );
  for (const { id } of await db.select().from(voiceClips).where(stale)) {
    await files.remove(fileOf(id));
    await db.delete(voiceClips).where(eq(voiceClips.id, id));
  }
}
