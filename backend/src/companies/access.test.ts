import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { type Role, ROLES } from '@respite/core/accounts/user';
import { staffApi } from '@respite/core/companies/staff-api';
import { idsIn, type Operation, operationsOf, requestFor } from '../test/openapi';
import { type Caller, DAY, send, useEmployers } from './test/employers';

// Driven by the OpenAPI document, so a new route is walked without being named here.

const world = useEmployers();
const nameOf = ({ method, path }: Operation) => `${method} ${path}`;

/** These read the caller's own records, and answer "none" instead of 404. */
const OWN_RECORDS = ['GET /api/me/days/{date}/completions', 'GET /api/sessions/{id}/position'];

let operations: Operation[];
let ours: Record<Role, Caller>;
let theirs: Caller[];

async function staff(role: 'therapist' | 'psychologist' | 'editor'): Promise<Caller> {
  const email = `${randomUUID()}@staff.test`;
  await world.operator.call(staffApi.invite, { body: { email, role } });
  return world.join(email);
}

async function company(): Promise<{ admin: Caller; member: Caller }> {
  const firm = await world.openCompany();
  await firm.list(['ana'], 'Red');
  return { admin: firm.admin, member: await world.join(firm.at('ana')) };
}

async function idsSeenBy(callers: Caller[]): Promise<Set<string>> {
  const lists = operations.filter(({ method, path }) => method === 'GET' && !path.includes('{'));
  const answers = [];
  for (const caller of callers) {
    for (const list of lists.filter((operation) =>
      operation['x-access'].includes(caller.user.role),
    )) {
      answers.push(await caller.send('GET', requestFor(list, '', world.now()).path));
    }
  }
  return new Set(idsIn(answers));
}

beforeAll(async () => {
  operations = await operationsOf(world.url);
  const other = await company();
  const [therapist, psychologist] = [await staff('therapist'), await staff('psychologist')];
  const start = new Date(Math.ceil(+world.now() / DAY + 2) * DAY);
  const day = start.toISOString().slice(0, 10);
  const made = [
    await psychologist.send('POST', '/api/availability', {
      start,
      end: new Date(+start + DAY / 8),
    }),
    await other.member.send('POST', '/api/appointments', {
      psychologistId: psychologist.user.id,
      start,
    }),
    await other.member.send('GET', '/api/conversations'),
    await other.admin.send('POST', '/api/challenges', {
      title: 'Walk',
      metric: 'steps',
      startDate: day,
      endDate: day,
      goal: 9,
    }),
  ];
  expect(made.filter(({ status }) => status >= 300)).toEqual([]);
  theirs = [other.admin, other.member, therapist, psychologist];
  ours = {
    ...(await company()),
    operator: world.operator,
    therapist: await staff('therapist'),
    psychologist: await staff('psychologist'),
    editor: await staff('editor'),
  };
});

test('only these routes are open to anyone', () => {
  const open = operations.filter((operation) => operation['x-access'] === 'open');
  expect(open.map(nameOf).sort()).toEqual([
    'GET /api/crash-reports',
    'GET /api/health',
    'GET /api/openapi.json',
    'POST /api/auth/login',
    'POST /api/auth/refresh',
    'POST /api/auth/register',
    'POST /api/auth/reset',
    'POST /api/auth/reset/confirm',
    'POST /api/auth/verify',
    'POST /api/invitations/check',
  ]);
});

test('admins, editors and operators are named on no route about a member’s practice or care', () => {
  const personal =
    /^\/api\/(completions|positions|appointments|conversations|uploads|me\/(?!password))/;
  const overseers = ['admin', 'editor', 'operator'] as const;
  const exposed = operations.filter(
    (operation) =>
      personal.test(operation.path) &&
      overseers.some((role) => operation['x-access'].includes(role)),
  );
  expect(exposed.map(nameOf)).toEqual([]);
});

test('another company’s ids get the answer of an id that does not exist', async () => {
  const known = await idsSeenBy([ours.admin, ours.member]);
  const foreign = [...(await idsSeenBy(theirs))].filter((id) => !known.has(id));
  expect(foreign.length).toBeGreaterThanOrEqual(8);

  const faults = [];
  for (const operation of operations.filter(({ path }) => path.includes('{'))) {
    for (const role of ['admin', 'member', 'therapist', 'psychologist'] as const) {
      if (!operation['x-access'].includes(role)) continue;
      const answers = new Set<string>();
      for (const id of [randomUUID(), ...foreign]) {
        const { path, body } = requestFor(operation, id, world.now());
        const answer = await ours[role].send(operation.method, path, body);
        if (OWN_RECORDS.includes(nameOf(operation))) answers.add(JSON.stringify(answer));
        else if (answer.status !== 404)
          faults.push(`${nameOf(operation)} as ${role}: ${answer.status}`);
      }
      if (answers.size > 1) faults.push(`${nameOf(operation)} as ${role}: the answers differ`);
    }
  }
  expect([...new Set(faults)]).toEqual([]);
});

test('every route admits the roles that it names, and nobody else', async () => {
  const faults = [];
  const last = (operation: Operation) => Number(operation.path.endsWith('/logout'));
  for (const operation of operations.toSorted((a, b) => last(a) - last(b))) {
    const access = operation['x-access'];
    if (access === 'open') continue;
    const { path, body } = requestFor(operation, randomUUID(), world.now());
    const stranger = await send(world.url, undefined, operation.method, path, body);
    if (![401, 403].includes(stranger.status))
      faults.push(`${nameOf(operation)} as a stranger: ${stranger.status}`);
    for (const role of ROLES) {
      const { status, body: answer } = await ours[role].send(operation.method, path, body);
      const refused = status === 403 && (answer as { code: string }).code === 'forbidden';
      const right =
        access === 'signed-link'
          ? status === stranger.status
          : refused !== access.includes(role) && status !== 401 && status < 500;
      if (!right) faults.push(`${nameOf(operation)} as ${role}: ${status}`);
    }
  }
  expect(faults).toEqual([]);
});
