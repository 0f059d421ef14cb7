import { createHash } from 'node:crypto';
import { addDays, addHours, startOfHour } from 'date-fns';
import { expect } from 'vitest';
import { addProgram, addSession } from '../../catalog/test/catalog';
import { openThread } from '../../chat/test/thread';
import { type TestAccount, TEST_PASSWORD } from '../../test/people';
import type { TestServer } from '../../test/server';

const MEMBER = 'ana@acme.test';
const ADMIN = 'admin@acme.test';
const NEWCOMER = 'ben@acme.test';

/** What is needed to find the traces again. */
export interface Traces {
  challengeId: string;
  invitationCode: string;
  month: string;
}

/** A little of everything that people store. */
export async function leaveTraces(server: TestServer) {
  const send = async (as: TestAccount, method: string, path: string, body?: object) => {
    const answer = await server.request(method, path, { as, body });
    expect(answer.status, JSON.stringify(answer.body)).toBeLessThan(300);
    return answer.body;
  };
  const now = server.clock.now();
  const today = now.toISOString().slice(0, 10);
  const { id: companyId } = await server.addCompany();
  const teamId = await server.addTeam(companyId, 'Nørd');
  const admin = await server.addAccount('admin', { companyId, email: ADMIN });
  const member = await server.addAccount('member', { companyId, teamId, email: MEMBER });
  const { code } = await server.addInvitation({ companyId, email: NEWCOMER });
  await send(admin, 'POST', '/roster', { people: [{ email: 'cleo@acme.test', team: 'South' }] });
  await send(member, 'PATCH', '/me', { goals: ['sleep'], reminderTime: '21:30' });

  const session = await addSession(server.services, { durationSec: 3 });
  await addProgram(server.services, [session]);
  const completion = { sessionId: session.id, completedAt: now, timezone: 'UTC', minutes: 1 };
  await send(member, 'POST', '/completions', completion);

  const psychologist = await server.addAccount('psychologist');
  const start = startOfHour(addDays(now, 3));
  await send(psychologist, 'POST', '/availability', { start, end: addHours(start, 2) });
  await send(member, 'POST', '/appointments', { psychologistId: psychologist.id, start });

  const thread = await openThread(server, await server.addAccount('therapist'), member);
  await thread.member.say('Je dors mal 🌙');
  await thread.therapist.speak();

  const dates = { startDate: today, endDate: today };
  const challenge = { title: 'Walk', metric: 'steps', goal: 50_000, ...dates };
  const { id: challengeId } = await send(admin, 'POST', '/challenges', challenge);
  await send(member, 'POST', `/challenges/${challengeId}/join`);
  const entries = [{ date: today, value: 6000 }];
  await send(member, 'PUT', `/challenges/${challengeId}/entries`, { source: 'healthkit', entries });
  await server.mailSent();
  const traces: Traces = { challengeId, invitationCode: code, month: today.slice(0, 7) };
  return { traces, member };
}

async function digestOf(response: Response): Promise<string> {
  expect(response.status).toBe(200);
  const content = Buffer.from(await response.arrayBuffer());
  return createHash('sha256').update(content).digest('hex');
}

/** Signs in and reads them back, by the routes and fields that outside programs rely on. */
export async function readTraces(server: TestServer, traces: Traces) {
  async function signIn(email: string) {
    const body = { email, password: TEST_PASSWORD };
    const { accessToken } = (await server.request('POST', '/auth/login', { body })).body;
    const headers = { authorization: `Bearer ${accessToken}` };
    const get = async (path: string) => (await server.request('GET', path, { headers })).body;
    const pick = (from: Record<string, unknown>, fields: string) =>
      Object.fromEntries(fields.split(' ').map((field) => [field, from[field] ?? null]));
    return {
      headers,
      get,
      one: async (path: string, fields: string) => pick(await get(path), fields),
      all: async (path: string, fields: string): Promise<Record<string, unknown>[]> =>
        (await get(path)).items.map((item: never) => pick(item, fields)),
    };
  }
  const [member, admin] = [await signIn(MEMBER), await signIn(ADMIN)];
  const [conversation] = await member.all('/conversations', 'id');
  const messages = await member.all(`/conversations/${conversation!.id}/messages`, 'id kind body');
  const clip = `${server.url}/api/messages/${messages.find(({ kind }) => kind === 'voice')!.id}/audio`;
  const [program] = await member.all('/programs', 'id title sessionIds');
  const [sessionId] = program!.sessionIds as string[];
  const invitation = { code: traces.invitationCode, email: NEWCOMER };
  return {
    me: await member.one('/me', 'id email firstName goals reminderTime teamId'),
    messages,
    clip: await digestOf(await fetch(clip, { headers: member.headers })),
    program,
    session: await member.one(`/sessions/${sessionId}`, 'title topic durationSec'),
    media: await digestOf(await fetch((await member.get(`/sessions/${sessionId}/media`)).url)),
    progress: await member.one(
      `/me/progress?month=${traces.month}`,
      'bestStreak totalMinutes days',
    ),
    appointments: await member.all('/appointments', 'id psychologistId start status'),
    challenge: await member.one(`/challenges/${traces.challengeId}`, 'title goal myTotal'),
    roster: await admin.all('/roster', 'email team'),
    invited: (await server.request('POST', '/invitations/check', { body: invitation })).body.valid,
  };
}
