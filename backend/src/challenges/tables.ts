import { HEALTH_SOURCES, METRICS } from '@respite/core/challenges/rules';
import {
  bigint,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies, users } from '../accounts/tables';
import { instant, primaryId } from '../infra/database/columns';

export const challenges = pgTable(
  'challenges',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    metric: text({ enum: METRICS }).notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    goal: integer().notNull(),
    /** What the admin sees, and the UTC date at whose start it was true. */
    publishedTotal: bigint({ mode: 'number' }),
    publishedOn: date().notNull(),
    /** Left by purged accounts, so that the admin's total never reveals a departure. */
    purgedTotal: bigint({ mode: 'number' }).notNull().default(0),
    purgedContributors: integer().notNull().default(0),
  },
  (table) => [index().on(table.companyId, table.endDate)],
);
export type Challenge = typeof challenges.$inferSelect;

export const participants = pgTable(
  'challenge_participants',
  {
    challengeId: uuid()
      .notNull()
      .references(() => challenges.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The sum of their entries, so that a leaderboard reads one row a person. */
    total: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.challengeId, table.userId] }), index().on(table.userId)],
);

export const entries = pgTable(
  'challenge_entries',
  {
    challengeId: uuid().notNull(),
    userId: uuid().notNull(),
    /** Their team when the entry was synced. Scores go by the team that they are in now. */
    teamId: uuid(),
    date: date().notNull(),
    value: integer().notNull(),
    source: text({ enum: HEALTH_SOURCES }).notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.challengeId, table.userId, table.date] }),
    foreignKey({
      name: 'challenge_entries_participant_fk',
      columns: [table.challengeId, table.userId],
      foreignColumns: [participants.challengeId, participants.userId],
    }).onDelete('cascade'),
  ],
);
