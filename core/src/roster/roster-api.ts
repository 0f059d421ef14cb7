import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, email, id, instant, listOf, text } from '../api/fields';
import { MAX_ROSTER_BYTES, MAX_ROSTER_ROWS } from './limits';

export const teamName = text(100).overwrite((name) => name.normalize().replace(/\s+/g, ' '));

const TOO_MANY = 'Send at most 50,000 people at once.';

const person = z.object({ email, team: teamName.nullish() });
export type Person = z.output<typeof person>;

/** Nothing here may depend on whether the person has an account. */
const entry = z.object({
  id,
  email: z.string(),
  team: z.string().optional(),
  invitedAt: instant,
  mailFailed: z.boolean(),
});
export type RosterEntry = Wire<typeof entry>;

const summary = z.object({
  listed: z.int(),
  /** First invitations still on their way. Resends and reminders are never counted. */
  sending: z.int(),
  failed: z.int(),
  teams: z.array(z.object({ id, name: z.string(), listed: z.int() })),
});
export type RosterSummary = Wire<typeof summary>;

const preview = z.object({
  people: z.array(
    z.object({
      email: z.string(),
      team: z.string().optional(),
      row: z.int(),
      change: z.enum(['new', 'team', 'none']),
    }),
  ),
  problems: z.array(
    z.object({ row: z.int(), message: z.string(), kind: z.enum(['faulty', 'duplicate']) }),
  ),
  /** On the roster, but not in this file. */
  unlisted: z.array(entry.pick({ id: true, email: true })),
  columns: z.array(z.object({ letter: z.string(), heading: z.string(), example: z.string() })),
  /** Counted from 1. */
  emailColumn: z.int(),
  teamColumn: z.int().optional(),
});
export type RosterPreview = Wire<typeof preview>;

const columnChoice = z.object({
  emailColumn: text(200).optional().describe('A heading, a letter, or a number counted from 1'),
  teamColumn: text(200).optional().describe('As emailColumn; "none" reads no teams'),
});
export type ColumnChoice = z.output<typeof columnChoice>;

const filter = z.object({
  search: text(254).optional(),
  teamId: id.optional(),
  mail: z.literal('failed').optional(),
  cursor: text(254).optional(),
});
export type RosterFilter = z.output<typeof filter>;

export const rosterApi = {
  list: endpoint({
    method: 'GET',
    path: '/roster',
    summary: 'The company’s own list of people, by address',
    access: ['admin'],
    query: filter,
    reply: listOf(entry),
  }),
  summary: endpoint({
    method: 'GET',
    path: '/roster/summary',
    summary: 'The size of the roster and its teams, and the progress of first invitations',
    access: ['admin'],
    reply: summary,
  }),
  read: endpoint({
    method: 'POST',
    path: '/roster/read',
    summary: 'Read a CSV or xlsx file and compare it with the roster, storing nothing',
    access: ['admin'],
    query: columnChoice,
    uploadLimit: MAX_ROSTER_BYTES,
    reply: preview,
  }),
  save: endpoint({
    method: 'POST',
    path: '/roster',
    summary: 'List people and invite whoever is new. No team keeps theirs; null clears it',
    access: ['admin'],
    body: z.object({ people: z.array(person).max(MAX_ROSTER_ROWS, TOO_MANY) }),
    bodyLimit: 2 * MAX_ROSTER_BYTES,
    reply: z.object({ added: z.int(), moved: z.int() }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/roster/:id',
    summary: 'Revoke a person’s invitation or remove their account',
    access: ['admin'],
    params: byId,
  }),
  removeMany: endpoint({
    method: 'POST',
    path: '/roster/remove',
    summary: 'Remove several people; over a tenth of the roster needs their count repeated',
    access: ['admin'],
    body: z.object({
      ids: z.array(id).min(1).max(MAX_ROSTER_ROWS, TOO_MANY),
      confirmCount: z.int().min(0).max(MAX_ROSTER_ROWS).optional(),
    }),
    bodyLimit: MAX_ROSTER_BYTES,
  }),
  resend: endpoint({
    method: 'POST',
    path: '/roster/:id/resend',
    summary: 'Send a person’s invitation again, unless they have joined',
    access: ['admin'],
    params: byId,
  }),
  remind: endpoint({
    method: 'POST',
    path: '/roster/remind',
    summary: 'Remind everyone who has not joined, at most once a day',
    access: ['admin'],
  }),
  renameTeam: endpoint({
    method: 'PATCH',
    path: '/teams/:id',
    summary: 'Rename a team',
    access: ['admin'],
    params: byId,
    body: z.object({ name: teamName.min(1, 'This cannot be empty.') }),
  }),
};
