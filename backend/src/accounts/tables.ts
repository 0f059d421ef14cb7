import { isNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { GOALS, ROLES } from '@respite/core/accounts/user';
import { instant, primaryId } from '../infra/database/columns';

export const companies = pgTable('companies', {
  id: primaryId(),
  name: text().notNull(),
  seatLimit: integer().notNull(),
  status: text({ enum: ['active', 'suspended'] })
    .notNull()
    .default('active'),
  createdAt: instant().notNull(),
});

export const teams = pgTable(
  'teams',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
  },
  (table) => [uniqueIndex('teams_name').on(table.companyId, sql`lower(${table.name})`)],
);

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    role: text({ enum: ROLES }).notNull(),
    /** In lower case. */
    email: text().notNull(),
    passwordHash: text().notNull(),
    firstName: text().notNull(),
    companyId: uuid().references(() => companies.id),
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    goals: text({ enum: GOALS }).array().notNull().default([]),
    reminderTime: text(),
    timezone: text().notNull().default('UTC'),
    healthConnected: boolean().notNull().default(false),
    hideStreak: boolean().notNull().default(false),
    onboarded: boolean().notNull().default(false),
    privateEmail: text(),
    pendingPrivateEmail: text(),
    recoveryCodeHash: text(),
    recoveryCodeNumber: integer().notNull().default(0),
    careSealed: boolean().notNull().default(false),
    freshStarts: integer().notNull().default(0),
    consentVersion: integer(),
    consentedAt: instant(),
    createdAt: instant().notNull(),
    /** Set by removal and by deletion alike. The account is live while this is null. */
    deletedAt: instant(),
    /** Set by removal only: until then, inviting the person again brings the account back. */
    restorableUntil: instant(),
  },
  (table) => [
    uniqueIndex('users_live_email').on(table.email).where(isNull(table.deletedAt)),
    index('users_by_company').on(table.companyId, table.role, table.deletedAt),
    index('users_by_email').on(table.email),
    index('users_by_team').on(table.teamId),
    index('users_staff').on(table.role, table.id).where(isNull(table.companyId)),
    index('users_staff_by_email').on(table.email).where(isNull(table.companyId)),
    index('users_closed')
      .on(table.email)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

/**
 * An invitation is expired when it is still pending after `expiresAt`. It is then kept, since it
 * is what marks a person as due a reminder: someone who joined and deleted their account has none.
 */
export const invitations = pgTable(
  'invitations',
  {
    code: text().primaryKey(),
    /** Names the invitation in the console, which must never see the code. */
    id: uuid().notNull().defaultRandom(),
    email: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    companyId: uuid().references(() => companies.id),
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    status: text({ enum: ['pending', 'used', 'revoked'] }).notNull(),
    expiresAt: instant().notNull(),
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index().on(table.email),
    index().on(table.usedBy),
    index('invitations_open_to_staff')
      .on(table.email)
      .where(sql`${table.companyId} is null and ${table.status} = 'pending'`),
  ],
);

/** One device's sign-in. Deleting the row ends it. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: 'cascade' }),
    firstUsedAt: instant(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.signInId), index().on(table.expiresAt)],
);

/** Single-use links sent by mail. */
export const mailedTokens = pgTable(
  'mailed_tokens',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text({ enum: ['reset', 'verify'] }).notNull(),
    sentTo: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export type UserRow = typeof users.$inferSelect;
