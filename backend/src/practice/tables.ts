import type { Played } from '@respite/core/practice/played-time';
import type { Run } from '@respite/core/practice/streak';
import {
  customType,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { sessions } from '../catalog/tables';
import { instant, primaryId } from '../infra/database/columns';

const member = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

const session = () =>
  uuid()
    .notNull()
    .references(() => sessions.id);

/** Arrives as `{[2027-01-01,2027-01-04),[2027-01-09,2027-01-10)}`. */
const dateRuns = customType<{ data: Run[]; driverData: string }>({
  dataType: () => 'datemultirange',
  fromDriver: (text) =>
    Array.from(text.matchAll(/\[(.+?),(.+?)\)/g), ([, from = '', to = '']) => ({ from, to })),
});

export const completions = pgTable(
  'completions',
  {
    id: primaryId(),
    userId: member(),
    sessionId: session(),
    completedAt: instant().notNull(),
    localDate: date().notNull(),
    minutes: integer().notNull(),
  },
  (table) => [
    unique().on(table.userId, table.sessionId, table.completedAt),
    index().on(table.userId, table.localDate),
    index().on(table.sessionId),
  ],
);

/** The sum of a member's completions, written by the same statement, so progress reads one row. */
export const practiceTotals = pgTable('practice_totals', {
  userId: member().primaryKey(),
  runs: dateRuns().notNull(),
  minutes: integer().notNull(),
});

export const playbackPositions = pgTable(
  'playback_positions',
  {
    userId: member(),
    sessionId: session(),
    positionSec: integer().notNull(),
    played: jsonb().$type<Played>().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId] }),
    index().on(table.sessionId),
  ],
);
