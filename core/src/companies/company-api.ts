import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, day, email, id, instant, listOf, requiredText } from '../api/fields';

const SEATS = 'Use a whole number from 1 to 1,000,000.';
const seatLimit = z.int(SEATS).min(1, SEATS).max(1_000_000, SEATS);
const status = z.enum(['active', 'suspended']);

const company = z.object({
  id,
  name: z.string(),
  seatLimit: z.int(),
  status,
  /** Members at the start of `seatsAsOf`, a Monday, rounded down to a multiple of five. */
  seatsUsed: z.int(),
  seatsAsOf: day,
});
export type Company = Wire<typeof company>;

const admin = z.object({ id, email: z.string(), invitedAt: instant, joined: z.boolean() });

export const companyApi = {
  list: endpoint({
    method: 'GET',
    path: '/companies',
    summary: 'Every company, by name',
    access: ['operator'],
    query: z.object({ cursor: id.optional() }),
    reply: listOf(company),
  }),
  create: endpoint({
    method: 'POST',
    path: '/companies',
    summary: 'Create a company and invite its first admin',
    access: ['operator'],
    body: z.object({ name: requiredText(120), seatLimit, adminEmail: email }),
    reply: company,
    status: 201,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/companies/:id',
    summary: 'Suspend, reactivate or rename a company, or set its seats',
    access: ['operator'],
    params: byId,
    body: z.object({ name: requiredText(120), status, seatLimit }).partial(),
    reply: company,
  }),
  get: endpoint({
    method: 'GET',
    path: '/companies/:id',
    summary: 'One company; an admin can read only their own',
    access: ['operator', 'admin'],
    params: byId,
    reply: company,
  }),
  admins: endpoint({
    method: 'GET',
    path: '/companies/:id/admins',
    summary: 'A company’s admins, invited or joined',
    access: ['operator', 'admin'],
    params: byId,
    reply: listOf(admin),
  }),
  inviteAdmin: endpoint({
    method: 'POST',
    path: '/companies/:id/admins',
    summary: 'Invite an admin, or send their invitation again',
    access: ['operator', 'admin'],
    params: byId,
    body: z.object({ email }),
  }),
  removeAdmin: endpoint({
    method: 'DELETE',
    path: '/companies/:id/admins/:adminId',
    summary: 'Remove an admin other than oneself',
    access: ['operator', 'admin'],
    params: byId.extend({ adminId: id }),
  }),
};
