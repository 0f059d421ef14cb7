import * as z from 'zod';
import type { Wire } from '../api/endpoint';
import { id, requiredText } from '../api/fields';

export const ROLES = [
  'member',
  'therapist',
  'psychologist',
  'admin',
  'editor',
  'operator',
] as const;
export type Role = (typeof ROLES)[number];

export const GOALS = ['sleep', 'stress', 'focus', 'fitness', 'self-growth'] as const;
export type Goal = (typeof GOALS)[number];

export const MIN_PASSWORD_LENGTH = 10;

/** A password being checked. A new one also has a minimum length. */
export const password = z
  .string()
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

export const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(200, 'Use at most 200 characters.');

export const firstName = requiredText(60);

export const user = z.object({
  id,
  role: z.enum(ROLES),
  email: z.string(),
  firstName: z.string(),
  companyId: id.nullable(),
  companyName: z.string().nullable(),
  teamId: id.nullable(),
  goals: z.array(z.enum(GOALS)),
  reminderTime: z.string().nullable(),
  timezone: z.string(),
  healthConnected: z.boolean(),
  hideStreak: z.boolean(),
  onboarded: z.boolean(),
  /** Verified. Resets and mail about care go only here. */
  privateEmail: z.string().nullable(),
  /** Entered, with its verification link not yet opened. */
  pendingPrivateEmail: z.string().nullable(),
  hasRecoveryCode: z.boolean(),
  /** Rises with each new recovery code, so that a device knows when the one it holds is void. */
  recoveryCodeNumber: z.int(),
  /** After a reset through the work mailbox: chats, appointments and the export are closed. */
  careSealed: z.boolean(),
  /** How often Support was started afresh, so that a device knows to erase its copy too. */
  freshStarts: z.int(),
});
export type User = Wire<typeof user>;
