import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from './database/columns';

/** The keys that encrypt stored data, each encrypted with `SECRET_KEY`. The highest id is in use. */
export const dataKeys = pgTable('data_keys', {
  id: integer().primaryKey(),
  wrapped: bytes().notNull(),
});

/** Mail that has not gone out. A row is deleted once its mail is sent. */
export const mails = pgTable(
  'mails',
  {
    id: uuid().primaryKey(),
    status: text({ enum: ['queued', 'failed'] }).notNull(),
    /** Only for invitations. Whom any other mail is for is nobody's business, the operator's included. */
    recipient: text(),
    /** Encrypted, and dropped on failure. */
    content: bytes(),
    /** Why the last attempt failed. */
    error: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.status, table.createdAt)],
);
