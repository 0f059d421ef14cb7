import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { appointments } from '../booking/tables';
import { sessions } from '../catalog/tables';
import { instant } from '../infra/database/columns';

const appointment = () =>
  uuid()
    .notNull()
    .references(() => appointments.id, { onDelete: 'cascade' });

/** Which device speaks for each of the two people. Every join draws a new `id`. */
export const callSeats = pgTable(
  'call_seats',
  { appointmentId: appointment(), role: text().notNull(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.appointmentId, table.role] })],
);

export const classSuggestions = pgTable(
  'class_suggestions',
  {
    appointmentId: appointment().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    suggestedAt: instant().notNull(),
    dismissed: boolean().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);
