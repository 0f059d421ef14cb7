import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from '../accounts/tables';
import { instant } from '../infra/database/columns';
import { roster } from '../roster/tables';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    /** An address and not a reference, so that an entry outlives its author's account. */
    actor: text().notNull(),
    companyId: uuid().references(() => companies.id),
    action: text().notNull(),
    /** A reference and not an address, so that it is forgotten with the roster's row. */
    personId: uuid().references(() => roster.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.companyId, table.id), index().on(table.personId)],
);
