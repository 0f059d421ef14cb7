import type { conversation } from '@respite/core/chat/chat-api';
import { and, asc, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { users } from '../accounts/tables';
import type { Db } from '../infra/database/db';
import { pageOf } from '../infra/database/page';
import { notFound } from '../infra/errors';
import type { Services } from '../infra/services';
import { replyWindowsOf } from './reply-hours';
import { conversations } from './tables';
import {
  forEitherSide,
  isNamed,
  liveMember,
  members,
  type Participant,
  type Side,
} from './threads';

type Shown = z.output<typeof conversation>;

const PAGE_SIZE = 50;

const ORDER = {
  memberId: [isNull(conversations.therapistId), desc(conversations.createdAt)],
  therapistId: [
    // First, since a member who was removed and restored may be waiting in a closed thread.
    asc(conversations.waitingSince),
    eq(conversations.status, 'closed'),
    sql`${conversations.lastMessageAt} desc nulls last`,
  ],
};

/** Gives a member the therapist with the fewest open threads, if there is any. */
async function assignTherapist({ db, clock }: Services, memberId: string): Promise<void> {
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

function selectShown(db: Db, where: SQL | undefined, own: Side) {
  const { id, memberId, therapistId, status, waitingSince, lastMessageAt } = conversations;
  return db
    .select({
      ...{ id, memberId, therapistId, status, waitingSince, lastMessageAt },
      name: own.person === 'memberId' ? users.firstName : members.firstName,
      unread: conversations[own.unread],
    })
    .from(conversations)
    .innerJoin(members, liveMember)
    .leftJoin(users, eq(users.id, therapistId))
    .where(where);
}

const findOne = forEitherSide('conversation', (db, theirs, own) =>
  selectShown(db, and(isNamed, theirs), own),
);

const findPage = forEitherSide('conversations', (db, theirs, own) =>
  selectShown(db, theirs, own)
    .orderBy(...ORDER[own.person], conversations.id)
    .limit(PAGE_SIZE + 1)
    .offset(sql.placeholder('offset')),
);

async function present(
  services: Services,
  { role }: Participant,
  row: Omit<Shown, 'chatThreadId'>,
): Promise<Shown> {
  const therapistId = role === 'member' && row.therapistId;
  const replyWindows = therapistId ? await replyWindowsOf(services, therapistId) : undefined;
  return { ...row, chatThreadId: row.id, replyWindows };
}

export async function listConversations(
  services: Services,
  reader: Participant,
  offset: number,
): Promise<{ items: Shown[]; nextCursor?: string }> {
  let rows = await findPage(services.db, reader, { offset });
  if (reader.role === 'member' && offset === 0 && !rows[0]?.therapistId) {
    await assignTherapist(services, reader.id);
    rows = await findPage(services.db, reader, { offset });
  }
  const shown = await Promise.all(rows.map((row) => present(services, reader, row)));
  return pageOf(shown, PAGE_SIZE, () => String(offset + PAGE_SIZE));
}

export async function showConversation(
  services: Services,
  reader: Participant,
  id: string,
): Promise<Shown> {
  const [row] = await findOne(services.db, reader, { id });
  if (!row) throw notFound('That conversation');
  return present(services, reader, row);
}
