import type { SessionDraft } from '@respite/core/catalog/drafts';
import type { Cue } from '@respite/core/catalog/entities';
import {
  AREAS,
  CATEGORIES,
  FEELS,
  LEVELS,
  MEDIA_TYPES,
  TRAITS,
} from '@respite/core/catalog/vocabulary';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

/** Every recording and picture taken in, with what the server measured. */
export const assets = pgTable('assets', {
  key: text().primaryKey(),
  kind: text({ enum: [...MEDIA_TYPES, 'picture'] }).notNull(),
  sizeBytes: bigint({ mode: 'number' }).notNull(),
  durationSec: integer(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

/** `serial` is the order in which members see things. */
const identity = {
  id: uuid().primaryKey().defaultRandom(),
  serial: integer().generatedAlwaysAsIdentity(),
};

export const experts = pgTable('experts', {
  ...identity,
  displayName: text().notNull(),
  bio: text().notNull(),
  photoKey: text().references(() => assets.key),
});

export const themes = pgTable('themes', {
  ...identity,
  topic: text().notNull().unique(),
  purpose: text().notNull(),
  coverKey: text().references(() => assets.key),
});

const listing = {
  ...identity,
  category: text({ enum: CATEGORIES }).notNull(),
  title: text().notNull(),
  description: text().notNull(),
  topic: text().notNull(),
  level: text({ enum: LEVELS }),
  objective: text(),
  expertId: uuid()
    .notNull()
    .references(() => experts.id),
  coverKey: text().references(() => assets.key),
  published: boolean().notNull(),
};

export const programs = pgTable('programs', listing);

export const sessions = pgTable(
  'sessions',
  {
    ...listing,
    programId: uuid().references(() => programs.id, { onDelete: 'set null' }),
    /** Its place in the program. */
    position: integer().notNull().default(0),
    mediaType: text({ enum: MEDIA_TYPES }).notNull(),
    mediaKey: text()
      .notNull()
      .references(() => assets.key),
    durationSec: integer().notNull(),
    areas: text({ enum: AREAS }).array().notNull(),
    traits: text({ enum: TRAITS }).array().notNull(),
    props: text().array().notNull(),
    caution: text(),
    notice: text(),
    chapters: jsonb().$type<SessionDraft['chapters']>().notNull(),
    captions: jsonb().$type<Cue[]>().notNull(),
    /** Members may have practised it, so it can be unpublished but never deleted. */
    everPublished: boolean().notNull(),
  },
  (table) => [index().on(table.programId)],
);

/** One row. Every edit locks and renews it, which tells each instance to read the catalog again. */
export const catalogRevision = pgTable('catalog_revision', {
  only: boolean().primaryKey().default(true),
  revision: uuid().notNull().defaultRandom(),
});

/** What the starter library has ever brought, so that an edit or a deletion is never undone. */
export const starterItems = pgTable('starter_items', {
  key: text().primaryKey(),
  itemId: uuid().notNull(),
});

const mark = {
  userId: uuid().notNull(),
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id),
};

export const favourites = pgTable(
  'favourites',
  { ...mark, addedAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId] }),
    index().on(table.sessionId),
  ],
);

export const feedback = pgTable(
  'feedback',
  {
    ...mark,
    feel: text({ enum: FEELS }).notNull(),
    givenAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sessionId] }),
    index().on(table.sessionId),
  ],
);
