import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, email, id, instant, listOf, text } from '../api/fields';

export const STAFF_ROLES = ['therapist', 'psychologist', 'editor', 'operator'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

const staffMember = z.object({
  id,
  email: z.string(),
  role: z.enum(STAFF_ROLES),
  firstName: z.string().nullable(),
  status: z.enum(['active', 'invited', 'expired']),
});
export type StaffMember = Wire<typeof staffMember>;

const failedMail = z.object({
  id,
  to: z.string(),
  error: z.string().nullable(),
  retrying: z.boolean(),
  createdAt: instant,
});

export const staffApi = {
  list: endpoint({
    method: 'GET',
    path: '/staff',
    summary: 'Staff accounts and open staff invitations, by address',
    access: ['operator'],
    query: z.object({ cursor: text(254).optional() }),
    reply: listOf(staffMember),
  }),
  invite: endpoint({
    method: 'POST',
    path: '/staff',
    summary: 'Invite a member of staff, or send their invitation again',
    access: ['operator'],
    body: z.object({ email, role: z.enum(STAFF_ROLES) }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/staff/:id',
    summary: 'Remove a member of staff, or revoke their invitation',
    access: ['operator'],
    params: byId,
  }),
  failedMail: endpoint({
    method: 'GET',
    path: '/mail/failed',
    summary: 'The latest first invitations that could not be delivered, and why other mail failed',
    access: ['operator'],
    // The recipient, time or number of resends, resets and notices would show who has joined.
    reply: listOf(failedMail).extend({ otherReasons: z.array(z.string()) }),
  }),
};
