import { ApiError } from '@respite/core/api/error';
import { and, eq, gt, lte, ne, sql, sum } from 'drizzle-orm';
import { type Db, only } from '../infra/database/db';
import { conversations, messages } from './tables';
import {
  forEitherSide,
  isNamed,
  liveMember,
  members,
  ownThread,
  type Participant,
} from './threads';

const sumUnread = forEitherSide('unread', (db, theirs, own) =>
  db
    .select({ total: sum(conversations[own.unread]) })
    .from(conversations)
    .innerJoin(members, liveMember)
    .where(and(theirs, gt(conversations[own.unread], 0))),
);

export async function countUnread(db: Db, reader: Participant): Promise<{ count: number }> {
  return { count: Number(only(await sumUnread(db, reader)).total) };
}

// It subtracts, since a fresh count would miss a message that is being stored at this moment.
const advance = forEitherSide('mark_read', (db, theirs, own) => {
  const seq = sql.placeholder('seq');
  const newlyRead = and(
    eq(messages.conversationId, conversations.id),
    gt(messages.seq, conversations[own.readSeq]),
    lte(messages.seq, seq),
    ne(messages.senderId, conversations[own.person]),
  );
  return db
    .update(conversations)
    .set({
      [own.readSeq]: sql`${seq}`,
      [own.unread]: sql`${conversations[own.unread]} - ${db.$count(messages, newlyRead)}`,
    })
    .where(and(isNamed, theirs, gt(sql`${seq}::int`, conversations[own.readSeq])))
    .returning({ id: conversations.id });
});

export async function markRead(
  db: Db,
  reader: Participant,
  id: string,
  seq: number,
): Promise<void> {
  const { lastSeq } = await ownThread(db, reader, id);
  await advance(db, reader, { id, seq: Math.min(seq, lastSeq) });
}

export async function closeConversation(db: Db, therapist: Participant, id: string): Promise<void> {
  await ownThread(db, therapist, id);
  // A message that crosses with the closing must not sink to the bottom of the inbox unread.
  const closed = await db
    .update(conversations)
    .set({ status: 'closed', waitingSince: null })
    .where(and(eq(conversations.id, id), eq(conversations.therapistUnread, 0)))
    .returning();
  if (closed.length === 0) {
    throw new ApiError(
      409,
      'unread_messages',
      'Read the new messages before you close this thread.',
    );
  }
}
