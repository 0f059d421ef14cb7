import { ApiError } from '@respite/core/api/error';
import type { conversation } from '@respite/core/chat/chat-api';
import { and, asc, count, desc, eq, gt, isNotNull, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import { type Db, only, prepared } from '../infra/database/db';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { replyWindowsOf } from './reply-hours';
import { conversations, messages } from './tables';
import {
  belongsTo,
  liveMember,
  members,
  ownThread,
  type Participant,
  type Reader,
  readSeqOf,
} from './threads';

type Shown = z.output<typeof conversation>;

const PAGE_SIZE = 50;

const unreadBy = (reader: Reader): SQL | undefined =>
  and(
    eq(messages.conversationId, conversations.id),
    gt(messages.seq, conversations[readSeqOf(reader)]),
    ne(messages.senderId, reader.id),
  );

const MEMBER_ORDER = [isNull(conversations.therapistId), desc(conversations.createdAt)];
const INBOX_ORDER = [
  eq(conversations.status, 'closed'),
  asc(conversations.waitingSince),
  sql`${conversations.lastMessageAt} desc nulls last`,
];

/** Gives a member without a therapist the one with the fewest open threads, if there is any. */
async function assignTherapist({ db, clock }: Services, memberId: string): Promise<void> {
  const current = and(eq(conversations.memberId, memberId), isNotNull(conversations.therapistId));
  if (await db.$count(conversations, current)) return;
  await db.transaction(async (tx) => {
    const open = and(eq(conversations.therapistId, users.id), eq(conversations.status, 'open'));
    const [therapist] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.role, 'therapist'), isNull(users.deletedAt)))
      .orderBy(tx.$count(conversations, open), users.id)
      .limit(1)
      // Waits for a departure under way, which would miss this thread.
      .for('share');
    if (!therapist) return;
    await tx
      .insert(conversations)
      .values({ memberId, therapistId: therapist.id, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

function shownTo(role: 'member' | 'therapist') {
  const reader = { id: sql.placeholder('readerId'), role };
  const forMember = role === 'member';
  const wanted = sql`${conversations.id} = coalesce(${sql.placeholder('id')}, ${conversations.id})`;
  return prepared((db) =>
    db
      .select({
        row: conversations,
        name: forMember ? users.firstName : members.firstName,
        unread: db.$count(messages, unreadBy(reader)),
      })
      .from(conversations)
      .innerJoin(members, liveMember)
      .leftJoin(users, eq(users.id, conversations.therapistId))
      .where(and(belongsTo(reader), wanted))
      .orderBy(...(forMember ? MEMBER_ORDER : INBOX_ORDER), conversations.id)
      .limit(PAGE_SIZE)
      .offset(sql.placeholder('offset'))
      .prepare(`conversations_of_${role}`),
  );
}
const [shownToMember, shownToTherapist] = [shownTo('member'), shownTo('therapist')];

/** One thread by its `id`, or with null a page of them. */
async function findShown(
  services: Services,
  reader: Participant,
  id: string | null,
  offset = 0,
): Promise<Shown[]> {
  const forMember = reader.role === 'member';
  const statement = (forMember ? shownToMember : shownToTherapist)(services.db);
  const rows = await statement.execute({ readerId: reader.id, id, offset });
  return Promise.all(
    rows.map(async ({ row, ...facts }) => ({
      ...row,
      ...facts,
      chatThreadId: row.id,
      replyWindows:
        forMember && row.therapistId ? await replyWindowsOf(services, row.therapistId) : undefined,
    })),
  );
}

export async function listConversations(
  services: Services,
  reader: Participant,
  offset: number,
): Promise<{ items: Shown[]; nextCursor?: string }> {
  if (reader.role === 'member') await assignTherapist(services, reader.id);
  const items = await findShown(services, reader, null, offset);
  return { items, nextCursor: items.length === PAGE_SIZE ? String(offset + PAGE_SIZE) : undefined };
}

export async function showConversation(
  services: Services,
  reader: Participant,
  id: string,
): Promise<Shown> {
  const [shown] = await findShown(services, reader, id);
  if (!shown) throw notFound('That conversation');
  return shown;
}

export async function countUnread(db: Db, reader: Participant): Promise<{ count: number }> {
  const rows = await db
    .select({ count: count() })
    .from(conversations)
    .innerJoin(members, liveMember)
    .innerJoin(messages, unreadBy(reader))
    .where(belongsTo(reader));
  return only(rows);
}

export async function markRead(
  db: Db,
  reader: Participant,
  id: string,
  seq: number,
): Promise<void> {
  const { lastSeq } = await ownThread(db, reader, id);
  const column = readSeqOf(reader);
  await db
    .update(conversations)
    .set({ [column]: sql`greatest(${conversations[column]}, ${Math.min(seq, lastSeq)})` })
    .where(eq(conversations.id, id));
}

export async function closeConversation(db: Db, therapist: Participant, id: string): Promise<void> {
  await db.transaction(async (tx) => {
    const { lastSeq, therapistReadSeq } = await ownThread(tx, therapist, id, { lock: true });
    const unseen = and(
      eq(messages.conversationId, id),
      gt(messages.seq, therapistReadSeq),
      ne(messages.senderId, therapist.id),
    );
    // A message that crosses with the closing must not sink to the bottom of the inbox unread.
    if (await tx.$count(messages, unseen)) {
      throw new ApiError(
        409,
        'unread_messages',
        'Read the new messages before you close this thread.',
      );
    }
    await tx
      .update(conversations)
      .set({ status: 'closed', waitingSince: null, therapistReadSeq: lastSeq })
      .where(eq(conversations.id, id));
  });
}
