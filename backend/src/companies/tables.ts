import { date, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../accounts/tables';
import { instant, primaryId } from '../infra/database/columns';

/** Whom a company named as admin. Invitations cannot say: a used one is purged with its account. */
export const companyAdmins = pgTable(
  'company_admins',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    email: text().notNull(),
    invitedAt: instant().notNull(),
  },
  (table) => [unique().on(table.companyId, table.email)],
);

/** The week's figure, kept once shown: restoring an account would otherwise move it midweek. */
export const seatCounts = pgTable('seat_counts', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id),
  monday: date().notNull(),
  used: integer().notNull(),
});
