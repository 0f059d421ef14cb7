import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { byId, email, id, instant, timeOfDay, zoneName } from '../api/fields';
import { typedCode } from './invitation-code';
import { firstName, GOALS, newPassword, password, ROLES, user } from './user';

export const meApi = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: ROLES,
    reply: user,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change preferences',
    access: ROLES,
    body: z
      .object({
        firstName,
        goals: z.array(z.enum(GOALS)).max(GOALS.length),
        reminderTime: timeOfDay.nullable(),
        timezone: zoneName,
        healthConnected: z.boolean(),
        hideStreak: z.boolean(),
        onboarded: z.boolean(),
      })
      .partial(),
    reply: user,
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account for good',
    access: ROLES,
    body: z.object({ password }),
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password, ending every other sign-in',
    access: ROLES,
    body: z.object({ password, newPassword }),
  }),
  setPrivateEmail: endpoint({
    method: 'PUT',
    path: '/me/private-email',
    summary: 'Mail a verification link to a private address',
    access: ['member'],
    care: true,
    body: z.object({ email, password }),
    reply: user,
  }),
  createRecoveryCode: endpoint({
    method: 'POST',
    path: '/me/recovery-code',
    summary: 'Make the code that opens sealed care, replacing any earlier one',
    access: ['member'],
    care: true,
    reply: z.object({ code: z.string(), number: z.int() }),
  }),
  unsealCare: endpoint({
    method: 'POST',
    path: '/me/care/unseal',
    summary: 'Open sealed care with the recovery code',
    access: ['member'],
    body: z.object({ code: typedCode }),
    reply: user,
  }),
  restartCare: endpoint({
    method: 'POST',
    path: '/me/care/restart',
    summary: 'Erase sealed chats and appointments, and start Support afresh',
    access: ['member'],
    reply: user,
  }),
  exportLink: endpoint({
    method: 'POST',
    path: '/me/export',
    summary: 'A short-lived link to all of the account’s data, as a JSON file',
    access: ['member'],
    care: true,
    reply: z.object({ url: z.string(), expiresAt: instant }),
  }),
  exportFile: endpoint({
    method: 'GET',
    path: '/exports/:id',
    summary: 'Download the data of the sign-in that asked for the link',
    access: 'signed-link',
    params: byId,
  }),
  exportVoice: endpoint({
    method: 'GET',
    path: '/exports/:id/voice/:messageId',
    summary: 'Download a voice message, through its link in the export',
    access: 'signed-link',
    params: byId.extend({ messageId: id }),
  }),
};
