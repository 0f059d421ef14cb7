import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import { batchesOf, type Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import type { Person } from '../infra/subject';
import { eraseClips } from './clips';
import { opened } from './messages';
import { conversations, messages, voiceClips } from './tables';

/** A member's thread waits, in case they are restored. A therapist's are ended for good. */
export async function closeThreadsOf(tx: Db, people: Person[]): Promise<void> {
  for (const ids of batchesOf(people.map(({ id }) => id))) {
    await tx
      .update(conversations)
      .set({ status: 'closed' })
      .where(inArray(conversations.memberId, ids));
    await tx
      .update(conversations)
      .set({ status: 'closed', therapistId: null, waitingSince: null })
      .where(inArray(conversations.therapistId, ids));
  }
}

/** A member's threads, with both sides' clips; and whatever anyone uploaded but never sent. */
export async function eraseChats(tx: Db, userId: string, services: Services): Promise<void> {
  const erased = await tx
    .delete(conversations)
    .where(eq(conversations.memberId, userId))
    .returning();
  const sent = inArray(
    voiceClips.conversationId,
    erased.map(({ id }) => id),
  );
  const unsent = and(isNull(voiceClips.conversationId), eq(voiceClips.ownerId, userId));
  await eraseClips(tx, services, or(sent, unsent));
}

export async function exportChats(
  { db, vault }: Services,
  memberId: string,
  voiceLink: (messageId: string) => string,
): Promise<Record<string, unknown>> {
  const rows = await db
    .select({ row: messages })
    .from(conversations)
    .innerJoin(messages, eq(messages.conversationId, conversations.id))
    .where(eq(conversations.memberId, memberId))
    .orderBy(conversations.createdAt, conversations.id, messages.seq);
  return {
    messages: rows.map(({ row }) => {
      const { conversationId, kind, body, durationSec, createdAt } = opened(vault, row);
      const from = row.senderId === memberId ? 'me' : 'therapist';
      const audioUrl = kind === 'voice' ? voiceLink(row.id) : undefined;
      return { conversationId, from, kind, body, audioUrl, durationSec, createdAt };
    }),
  };
}
