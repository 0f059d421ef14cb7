import { CONVERSATION_STATUSES } from '@respite/core/chat/chat-api';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, real, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { bytes, instant, primaryId } from '../infra/database/columns';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    memberId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null from the moment that the therapist leaves. */
    therapistId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: CONVERSATION_STATUSES }).notNull().default('open'),
    lastSeq: integer().notNull().default(0),
    memberReadSeq: integer().notNull().default(0),
    therapistReadSeq: integer().notNull().default(0),
    /** How many of the other's messages come after that. Stored, so that an inbox counts nothing. */
    memberUnread: integer().notNull().default(0),
    therapistUnread: integer().notNull().default(0),
    waitingSince: instant(),
    lastMessageAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId),
    index().on(table.therapistId, table.status),
    uniqueIndex('conversations_one_therapist')
      .on(table.memberId)
      .where(sql`${table.therapistId} is not null`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    /** No reference: a therapist's replies stay with the member after the therapist is purged. */
    senderId: uuid().notNull(),
    clientId: text().notNull(),
    /** Encrypted. A message has either this, or the next two. */
    body: bytes(),
    audioKey: uuid(),
    durationSec: real(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    uniqueIndex().on(table.senderId, table.clientId),
  ],
);

/** A row for each stored file. It has no references, so that it outlives nothing but its file. */
export const voiceClips = pgTable(
  'voice_clips',
  {
    id: primaryId(),
    ownerId: uuid().notNull(),
    /** Null until it is sent. */
    conversationId: uuid(),
    type: text().notNull(),
    durationSec: real().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.conversationId)],
);

export const replyHours = pgTable('reply_hours', {
  therapistId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  timezone: text().notNull(),
  weekdays: integer().array().notNull(),
  from: text().notNull(),
  to: text().notNull(),
});

export type MessageRow = typeof messages.$inferSelect;
