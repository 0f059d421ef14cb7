import { WINDOW_KINDS, type WeeklyRange } from '@respite/core/booking/availability-api';
import type { Language, Specialty } from '@respite/core/booking/psychologist-api';
import { CANCEL_REASONS, CANCELLERS, STATUSES } from '@respite/core/booking/status';
import { DURATION_MIN } from '@respite/core/booking/timing';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { instant, primaryId } from '../infra/database/columns';

const person = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** A psychologist has a row from their first edit. Until then the account's name and zone apply. */
export const practices = pgTable('practices', {
  psychologistId: person().primaryKey(),
  displayName: text(),
  bio: text(),
  specialties: jsonb().$type<Specialty[]>(),
  languages: jsonb().$type<Language[]>(),
  photoKey: text(),
  timezone: text(),
  hours: jsonb().$type<WeeklyRange[]>(),
});

export const availability = pgTable(
  'availability',
  {
    id: primaryId(),
    psychologistId: person(),
    kind: text({ enum: WINDOW_KINDS }).notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
  },
  (table) => [index().on(table.psychologistId, table.start)],
);

/** The migration `no_overlap` adds the constraint that keeps a psychologist's appointments apart. */
export const appointments = pgTable(
  'appointments',
  {
    id: primaryId(),
    memberId: person(),
    /** No foreign key: the member's history, and news of a cancellation, outlive the account. */
    psychologistId: uuid().notNull(),
    start: instant().notNull(),
    durationMin: integer().notNull().default(DURATION_MIN),
    status: text({ enum: STATUSES }).notNull().default('booked'),
    roomId: uuid().notNull().defaultRandom(),
    memberJoined: boolean().notNull().default(false),
    psychologistJoined: boolean().notNull().default(false),
    cancelledBy: text({ enum: CANCELLERS }),
    cancelReason: text({ enum: CANCEL_REASONS }),
    lateCancel: boolean().notNull().default(false),
    slotClosed: boolean().notNull().default(false),
    moved: boolean().notNull().default(false),
    noticeDismissed: boolean().notNull().default(false),
    /** Whether the psychologist has been mailed about it. */
    announced: boolean().notNull().default(false),
    idempotencyKey: text(),
    /** Earlier slots that were on offer at booking, so that only a newly freed one is suggested. */
    passedOver: jsonb().$type<number[]>().notNull().default([]),
    /** Both carry over a move, so that a calendar updates its entry instead of adding one. */
    calendarUid: uuid().notNull().defaultRandom(),
    moves: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.start),
    index().on(table.psychologistId, table.start),
    index('appointments_live')
      .on(table.start)
      .where(sql`${table.status} in ('booked', 'in_progress')`),
    index('appointments_unannounced')
      .on(table.createdAt)
      .where(sql`not ${table.announced}`),
    uniqueIndex()
      .on(table.memberId, table.idempotencyKey)
      .where(sql`${table.idempotencyKey} is not null`),
  ],
);

export type AppointmentRow = typeof appointments.$inferSelect;
