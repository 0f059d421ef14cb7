import type { Tokens } from '@respite/core/accounts/auth-api';
import type { User } from '@respite/core/accounts/user';
import { type Client, createClient } from '@respite/core/api/client';
import type { SessionDraft } from '@respite/core/catalog/drafts';
import type { Session } from '@respite/core/catalog/entities';
import axios from 'axios';

export { enterAccount as signInAs } from '../services/account';

type Member = Tokens & { user: User };

// Set by startServer.js.
export const serverUrl = process.env.TEST_SERVER_URL!;
export const PASSWORD = process.env.TEST_PASSWORD!;
const people = axios.create({ baseURL: process.env.TEST_PEOPLE_URL });

export async function inviteEmployee(): Promise<{ code: string; email: string }> {
  return (await people.post('/invitation')).data;
}

/** Past onboarding, in a company of their own. */
export async function newMember(): Promise<Member> {
  return (await people.post('/member')).data.member;
}

/** A published ten-minute yoga class, unless told otherwise. All tests share one catalog. */
export async function newSession(changes: Partial<SessionDraft> = {}): Promise<Session> {
  return (await people.post('/session', null, { params: { as: JSON.stringify(changes) } })).data;
}

/** For someone who acts from another device. */
export const clientOf = (tokens: Tokens): Client =>
  createClient({ serverUrl, loadTokens: async () => tokens, saveTokens: async () => undefined });

/** A new member who is alone in `team`, and their company's admin. */
export async function newTeamMember(team: string): Promise<{ member: Member; admin: Client }> {
  const { member, admin } = (await people.post('/member', null, { params: { team } })).data;
  return { member, admin: clientOf(admin) };
}

type Care = Record<'member' | 'psychologist' | 'therapist', Member> & { appointmentId: string };

/** A new member with an appointment that starts now, its psychologist, and the therapist. */
export async function newCare(): Promise<Care> {
  return (await people.post('/care')).data;
}
