import { ApiError } from '@respite/core/api/error';
import type { message, Outgoing } from '@respite/core/chat/message';
import { and, desc, eq, gt, lt, ne } from 'drizzle-orm';
import type * as z from 'zod';
import { afterCommit, type Db, only } from '../infra/database/db';
import type { Services } from '../infra/services';
import type { Vault } from '../infra/vault';
import { attachClip } from './clips';
import { deliver } from './delivery';
import { conversations, type MessageRow, messages } from './tables';
import { ownThread, type Participant, type Thread } from './threads';

export type OpenMessage = z.output<typeof message>;

const PAGE_SIZE = 50;

export function opened(
  vault: Vault,
  { body, audioKey, durationSec, ...row }: MessageRow,
): OpenMessage {
  return body
    ? { ...row, kind: 'text', body: vault.open(body).toString() }
    : {
        ...row,
        kind: 'voice',
        audioKey: audioKey ?? undefined,
        durationSec: durationSec ?? undefined,
      };
}

export async function listMessages(
  { db, vault }: Services,
  reader: Participant,
  id: string,
  beforeSeq?: number,
): Promise<{ items: OpenMessage[]; nextCursor?: string }> {
  await ownThread(db, reader, id);
  const rows = await db
    .select()
    .from(messages)
    .where(
      and(eq(messages.conversationId, id), beforeSeq ? lt(messages.seq, beforeSeq) : undefined),
    )
    .orderBy(desc(messages.seq))
    .limit(PAGE_SIZE);
  const oldest = rows.at(-1)?.seq ?? 1;
  return {
    items: rows.map((row) => opened(vault, row)),
    nextCursor: oldest > 1 ? String(oldest) : undefined,
  };
}

/** One mail for each run of unread replies. It says nothing of who wrote, or what. */
async function mailOfReply(tx: Db, { mail, publicUrl }: Services, thread: Thread): Promise<void> {
  const to = thread.member.privateEmail;
  const unread = and(
    eq(messages.conversationId, thread.id),
    gt(messages.seq, thread.memberReadSeq),
    ne(messages.senderId, thread.memberId),
  );
  if (!to || (await tx.$count(messages, unread)) > 0) return;
  const paragraphs = ['A message is waiting for you in Respite.'];
  const action = { label: 'Read it', url: `${publicUrl}/support` };
  await mail.send(tx, [{ to, subject: 'You have a new message', paragraphs, action }]);
}

/** Stores a message once, however often it is sent. The thread's lock is what orders messages. */
export function sendMessage(
  services: Services,
  sender: Participant,
  outgoing: Outgoing,
): Promise<OpenMessage> {
  const { db, vault, clock } = services;
  const { conversationId, clientId } = outgoing;
  return db.transaction(async (tx) => {
    const thread = await ownThread(tx, sender, conversationId, { lock: true });
    const [repeat] = await tx
      .select()
      .from(messages)
      .where(and(eq(messages.senderId, sender.id), eq(messages.clientId, clientId)));
    if (repeat) return opened(vault, repeat);
    if (!thread.therapistId) {
      throw new ApiError(
        409,
        'therapist_left',
        'This therapist has left. Send it to your new one.',
      );
    }

    const content =
      outgoing.kind === 'text'
        ? { body: vault.seal(outgoing.body) }
        : await attachClip(tx, sender.id, conversationId, outgoing.audioKey);
    const fromMember = sender.role === 'member';
    if (!fromMember) await mailOfReply(tx, services, thread);
    const [seq, createdAt] = [thread.lastSeq + 1, clock.now()];
    const row = { conversationId, seq, senderId: sender.id, clientId, createdAt, ...content };
    const stored = opened(vault, only(await tx.insert(messages).values(row).returning()));
    await tx
      .update(conversations)
      .set({
        status: 'open',
        lastSeq: seq,
        lastMessageAt: createdAt,
        waitingSince: fromMember ? (thread.waitingSince ?? createdAt) : null,
      })
      .where(eq(conversations.id, conversationId));
    afterCommit(tx, () => deliver(services, thread, stored));
    return stored;
  });
}
