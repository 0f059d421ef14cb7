import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companies, teams } from '../accounts/tables';
import { instant, primaryId } from '../infra/database/columns';

/** The employer's own list. Nothing that a member does ever writes to it. */
export const roster = pgTable(
  'roster',
  {
    id: primaryId(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    email: text().notNull(),
    teamId: uuid().references(() => teams.id),
    invitedAt: instant().notNull(),
    /** In `mails` for as long as it is queued or has failed. */
    firstMailId: uuid(),
    /**
     * A removed row stays while its account can be restored. Listing the person again is then a
     * resend, and not a first mail whose absence would show that they had joined.
     */
    removedAt: instant(),
  },
  (table) => [unique().on(table.companyId, table.email), index().on(table.teamId)],
);
