import { randomUUID } from 'node:crypto';
import { ApiError } from '@respite/core/api/error';
import type { Outgoing } from '@respite/core/chat/message';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../infra/database/db';
import type { Services } from '../infra/services';
import { attachClip } from './clips';
import { deliver } from './delivery';
import { opened, type OpenMessage } from './messages';
import { conversations, type MessageRow, messages } from './tables';
import {
  forEitherSide,
  isNamed,
  liveMember,
  members,
  ownThread,
  type Participant,
  threadColumns,
} from './threads';

const given = sql.placeholder;

/** Numbers and stores a message in one statement. The lock on the thread's row is what orders them. */
const append = forEitherSide('append_message', (db, theirs, own, other) => {
  const now = sql`${given('createdAt')}::timestamptz`;
  const thread = db.$with('thread').as(
    db
      .update(conversations)
      .set({
        status: 'open',
        lastSeq: sql`${conversations.lastSeq} + 1`,
        [other.unread]: sql`${conversations[other.unread]} + 1`,
        lastMessageAt: now,
        waitingSince:
          own.person === 'memberId' ? sql`coalesce(${conversations.waitingSince}, ${now})` : null,
      })
      .from(members)
      .where(and(isNamed, theirs, liveMember, isNotNull(conversations.therapistId)))
      .returning({
        ...threadColumns,
        memberUnread: conversations.memberUnread,
        privateEmail: members.privateEmail,
      }),
  );
  // In the order of the table's columns.
  const row = sql`
    select ${given('messageId')}, id, last_seq, ${given('personId')}, ${given('clientId')},
      ${given('body')}, ${given('audioKey')}, ${given('durationSec')}, ${now}
    from ${thread}`;
  const stored = db.$with('stored').as(db.insert(messages).select(row).returning());
  return db.with(thread, stored).select().from(thread);
});

/** It says nothing of who wrote, or what. */
async function mailOfReply(tx: Db, { mail, publicUrl }: Services, to: string): Promise<void> {
  const paragraphs = ['A message is waiting for you in Respite.'];
  const action = { label: 'Read it', url: `${publicUrl}/support` };
  await mail.send(tx, [{ to, subject: 'You have a new message', paragraphs, action }]);
}

async function store(db: Db, services: Services, sender: Participant, outgoing: Outgoing) {
  const { conversationId, clientId } = outgoing;
  const content =
    outgoing.kind === 'text'
      ? { body: services.vault.seal(outgoing.body), audioKey: null, durationSec: null }
      : { body: null, ...(await attachClip(db, sender.id, conversationId, outgoing.audioKey)) };
  const [messageId, createdAt] = [randomUUID(), services.clock.now()];
  const values = { clientId, createdAt, ...content };
  const [thread] = await append(db, sender, { id: conversationId, messageId, ...values });
  if (!thread) {
    throw new ApiError(409, 'therapist_left', 'This therapist has left. Send it to your new one.');
  }
  // One mail for each run of unread replies.
  if (sender.role === 'therapist' && thread.memberUnread === 1 && thread.privateEmail) {
    await mailOfReply(db, services, thread.privateEmail);
  }
  const row: MessageRow = {
    ...values,
    id: messageId,
    conversationId: thread.id,
    seq: thread.lastSeq,
    senderId: sender.id,
  };
  return { thread, stored: opened(services.vault, row) };
}

/** Stores a message once, however often it is sent. */
export async function sendMessage(
  services: Services,
  sender: Participant,
  outgoing: Outgoing,
): Promise<OpenMessage> {
  const { db, vault } = services;
  const work = (handle: Db) => store(handle, services, sender, outgoing);
  const isOneStatement = sender.role === 'member' && outgoing.kind === 'text';
  try {
    const { thread, stored } = await (isOneStatement ? work(db) : db.transaction(work));
    deliver(services, thread, stored);
    return stored;
  } catch (error) {
    // Only a failure pays for finding out whether this is somebody else's thread, or a repeat.
    await ownThread(db, sender, outgoing.conversationId);
    const [repeat] = await db
      .select()
      .from(messages)
      .where(and(eq(messages.senderId, sender.id), eq(messages.clientId, outgoing.clientId)));
    if (!repeat) throw error;
    return opened(vault, repeat);
  }
}
