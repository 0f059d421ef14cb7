import * as z from 'zod';
import { endpoint, type Wire } from '../api/endpoint';
import { email, requiredText, zoneName } from '../api/fields';
import { typedCode } from './invitation-code';
import { firstName, newPassword, password, ROLES, user } from './user';

export const INVITATION_INVALID =
  'This invitation is not valid. Ask your company admin for a new one.';
export const COMPANY_UNAVAILABLE = "Your company's access is unavailable.";

/** The version of "What your employer sees" that a new account agrees to. */
export const CONSENT_VERSION = 1;

const secret = requiredText(200);
const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = Wire<typeof tokens>;

export const signedIn = tokens.extend({ user });
export type SignedIn = Wire<typeof signedIn>;

export const authApi = {
  checkInvitation: endpoint({
    method: 'POST',
    path: '/invitations/check',
    summary: 'Check an invitation without using it up',
    access: 'open',
    body: z.object({ code: typedCode, email }),
    reply: z.object({
      valid: z.boolean(),
      reason: z.enum(['invalid', 'company_unavailable']).optional(),
      role: z.enum(ROLES).optional(),
      companyName: z.string().optional(),
    }),
  }),
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account from an invitation',
    access: 'open',
    body: z.object({
      code: typedCode,
      email,
      password: newPassword,
      firstName,
      timezone: zoneName.optional(),
      consentVersion: z.int().min(1).max(CONSENT_VERSION).optional(),
    }),
    reply: signedIn,
    status: 201,
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    access: 'open',
    body: z.object({ email, password }),
    reply: signedIn,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'open',
    body: z.object({ refreshToken: secret }),
    reply: tokens,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in, or all of them',
    access: ROLES,
    body: z.object({ everywhere: z.boolean().optional() }),
  }),
  requestReset: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Mail a link for choosing a new password',
    access: 'open',
    body: z.object({ email }),
  }),
  confirmReset: endpoint({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Choose a new password, ending every sign-in',
    access: 'open',
    body: z.object({ token: secret, password: newPassword }),
  }),
  verifyPrivateEmail: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Confirm a private address with the token mailed to it',
    access: 'open',
    body: z.object({ token: secret }),
  }),
};
