import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Account } from '../infra/account';
import { type Db, prepared } from '../infra/database/db';
import { notFound } from '../infra/errors';
import { conversations } from './tables';

export type Participant = Pick<Account, 'id' | 'role'>;

/** Whom a message concerns. */
export interface Thread {
  id: string;
  memberId: string;
  therapistId: string | null;
  careSealed: boolean;
  lastSeq: number;
}

/** The columns that say who each of the two people is, and how far they have read. */
const MEMBER = { person: 'memberId', readSeq: 'memberReadSeq', unread: 'memberUnread' } as const;
const THERAPIST = {
  person: 'therapistId',
  readSeq: 'therapistReadSeq',
  unread: 'therapistUnread',
} as const;
export type Side = typeof MEMBER | typeof THERAPIST;

export const members = alias(users, 'members');

/** To join `members` on. A closed account's threads are gone for their therapist at once. */
export const liveMember = and(eq(members.id, conversations.memberId), isNull(members.deletedAt));

export const threadColumns = {
  id: conversations.id,
  memberId: conversations.memberId,
  therapistId: conversations.therapistId,
  careSealed: members.careSealed,
  lastSeq: conversations.lastSeq,
};

interface Statement<Row> {
  prepare: (name: string) => { execute: (values: Record<string, unknown>) => Promise<Row[]> };
}

/** Prepares a statement once for each side. `theirs` limits it to the threads of whoever runs it. */
export function forEitherSide<Row>(
  name: string,
  build: (db: Db, theirs: SQL, own: Side, other: Side) => Statement<Row>,
): (db: Db, participant: Participant, values?: Record<string, unknown>) => Promise<Row[]> {
  const as = (own: Side, other: Side) =>
    prepared((db) => {
      const theirs = eq(conversations[own.person], sql.placeholder('personId'));
      return build(db, theirs, own, other).prepare(`${name}_by_${own.person}`);
    });
  const [asMember, asTherapist] = [as(MEMBER, THERAPIST), as(THERAPIST, MEMBER)];
  return (db, { id, role }, values) =>
    (role === 'member' ? asMember : asTherapist)(db).execute({ personId: id, ...values });
}

export const isNamed = eq(conversations.id, sql.placeholder('id'));

const findThread = forEitherSide('thread', (db, theirs) =>
  db
    .select(threadColumns)
    .from(conversations)
    .innerJoin(members, liveMember)
    .where(and(isNamed, theirs)),
);

/** To anyone but its two people a thread does not exist. */
export async function ownThread(db: Db, participant: Participant, id: string): Promise<Thread> {
  const [thread] = await findThread(db, participant, { id });
  if (!thread) throw notFound('That conversation');
  return thread;
}
