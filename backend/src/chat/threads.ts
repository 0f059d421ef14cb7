import { and, eq, isNull, type Placeholder, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import type { Account } from '../infra/account';
import type { Db } from '../infra/database/db';
import { notFound } from '../infra/errors';
import { type ConversationRow, conversations } from './tables';

export type Participant = Pick<Account, 'id' | 'role'>;

export interface Thread extends ConversationRow {
  member: { careSealed: boolean; privateEmail: string | null };
}

export const members = alias(users, 'members');

/** To join `members` on. A closed account's threads are gone for their therapist at once. */
export const liveMember = and(eq(members.id, conversations.memberId), isNull(members.deletedAt));

/** A participant, or a prepared statement's place for one. */
export type Reader = { id: string | Placeholder; role: Participant['role'] };

export const belongsTo = ({ id, role }: Reader): SQL =>
  eq(role === 'member' ? conversations.memberId : conversations.therapistId, id);

export const readSeqOf = ({ role }: Reader): 'memberReadSeq' | 'therapistReadSeq' =>
  role === 'member' ? 'memberReadSeq' : 'therapistReadSeq';

/** To anyone but its two people a thread does not exist. `lock` holds it until the commit. */
export async function ownThread(
  db: Db,
  participant: Participant,
  id: string,
  options?: { lock: true },
): Promise<Thread> {
  const query = db
    .select({
      row: conversations,
      member: { careSealed: members.careSealed, privateEmail: members.privateEmail },
    })
    .from(conversations)
    .innerJoin(members, liveMember)
    .where(and(eq(conversations.id, id), belongsTo(participant)));
  const [found] = await (options ? query.for('no key update', { of: conversations }) : query);
  if (!found) throw notFound('That conversation');
  return { ...found.row, member: found.member };
}
