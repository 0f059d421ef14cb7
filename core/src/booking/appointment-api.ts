import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { byId, id, instant, listOf } from '../api/fields';
import { CANCEL_REASONS, CANCELLERS, STATUSES } from './status';

export const SLOT_TAKEN = 'Slot just taken';

export const appointment = z.object({
  id,
  memberId: id,
  psychologistId: id,
  start: instant,
  durationMin: z.int(),
  status: z.enum(STATUSES),
  roomId: z.string(),
  cancelledBy: z.enum(CANCELLERS).nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  lateCancel: z.boolean(),
  /** Cancelled late, with the slot not yet reopened. */
  slotClosed: z.boolean(),
  /** Cancelled by being swapped for another time. */
  moved: z.boolean(),
  /** Cancelled by someone other than the member, who has not yet dismissed the notice. */
  noticeDue: z.boolean(),
  memberJoined: z.boolean(),
  createdAt: instant,
  psychologist: z.object({ displayName: z.string(), photoUrl: z.string().nullable() }),
  member: z.object({ firstName: z.string(), timezone: z.string() }),
});
export type Appointment = Wire<typeof appointment>;

const appointmentDetail = appointment.extend({
  /** For the member: the first slot before this one that was not on offer when they booked. */
  earlierSlot: instant.nullable(),
});
export type AppointmentDetail = Wire<typeof appointmentDetail>;

const itsTwoPeople = ['member', 'psychologist'] as const;

export const appointmentApi = {
  clock: endpoint({
    method: 'GET',
    path: '/clock',
    summary: 'The server’s time, by which appointments open and close',
    access: itsTwoPeople,
    reply: z.object({ now: instant }),
  }),
  book: endpoint({
    method: 'POST',
    path: '/appointments',
    summary: 'Book a slot; a repeat with the same Idempotency-Key returns the same appointment',
    access: ['member'],
    care: true,
    body: z.object({ psychologistId: id, start: instant }),
    reply: appointment,
    status: 201,
  }),
  list: endpoint({
    method: 'GET',
    path: '/appointments',
    summary: 'Own appointments, latest start first',
    access: itsTwoPeople,
    care: true,
    query: z.object({ from: instant, to: instant, cursor: id }).partial(),
    reply: listOf(appointment),
  }),
  get: endpoint({
    method: 'GET',
    path: '/appointments/:id',
    summary: 'One appointment',
    access: itsTwoPeople,
    care: true,
    params: byId,
    reply: appointmentDetail,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/appointments/:id/cancel',
    summary: 'Cancel a booked appointment',
    access: itsTwoPeople,
    care: true,
    params: byId,
    reply: appointment,
  }),
  reschedule: endpoint({
    method: 'POST',
    path: '/appointments/:id/reschedule',
    summary: 'Swap a booked appointment for another slot; takes an Idempotency-Key',
    access: ['member'],
    care: true,
    params: byId,
    body: z.object({ start: instant, psychologistId: id.optional() }),
    reply: appointment,
  }),
  reopen: endpoint({
    method: 'POST',
    path: '/appointments/:id/reopen',
    summary: 'Offer a late-cancelled slot again',
    access: ['psychologist'],
    params: byId,
    reply: appointment,
  }),
  dismissNotice: endpoint({
    method: 'DELETE',
    path: '/appointments/:id/notice',
    summary: 'Stop showing the notice of a cancellation',
    access: ['member'],
    care: true,
    params: byId,
  }),
  calendarLink: endpoint({
    method: 'POST',
    path: '/appointments/:id/calendar',
    summary: 'A short-lived link to the appointment as an .ics file',
    access: itsTwoPeople,
    care: true,
    params: byId,
    reply: z.object({ url: z.string(), expiresAt: instant }),
  }),
  calendarFile: endpoint({
    method: 'GET',
    path: '/appointments/:id/appointment.ics',
    summary: 'The appointment as a calendar file',
    access: 'signed-link',
    params: byId,
  }),
};
