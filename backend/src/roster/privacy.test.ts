import { expect, test } from 'vitest';
import { meApi } from '@respite/core/accounts/me-api';
import { companyApi } from '@respite/core/companies/company-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { addSession } from '../catalog/test/catalog';
import { bytesOf, type Employer, PASSWORD, useEmployers } from '../companies/test/employers';
import { idsIn, operationsOf, requestFor } from '../test/openapi';

// The clock stands still, so that two transcripts can be compared with their times.
const world = useEmployers({ now: '2027-02-03T12:00Z' });

/** Every GET open to admins, with every id that any of them gives, and a preview of an import. */
async function everythingSeenBy({ admin, at }: Employer): Promise<Record<string, unknown>> {
  const readable = (await operationsOf(world.url)).filter(
    (operation) => operation.method === 'GET' && operation['x-access'].includes('admin'),
  );
  const seen: Record<string, unknown> = {};
  const ids = new Set([admin.user.id]);
  for (const id of ids) {
    for (const operation of readable) {
      const { path } = requestFor(operation, id, world.now());
      if (path in seen) continue;
      seen[path] = await admin.send('GET', path);
      for (const found of idsIn(seen[path])) ids.add(found);
    }
  }
  seen.preview = await admin.call(rosterApi.read, { file: bytesOf(at('ana')) });
  return seen;
}

test('an employee enrols, practises and deletes her account, and nothing that the admin can fetch changes', async () => {
  const firm = await world.openCompany();
  await firm.list(['ana', 'b', 'c', 'd', 'e'], 'Red');
  for (const name of 'bcde') await world.join(firm.at(name));
  const today = world.now().toISOString().slice(0, 10);
  const challenge = {
    title: 'Walk',
    metric: 'steps',
    startDate: today,
    endDate: today,
    goal: 1000,
  };
  const [challengeId] = idsIn(await firm.admin.send('POST', '/api/challenges', challenge));
  const session = await addSession(world.services, { durationSec: 60 });
  const before = await everythingSeenBy(firm);
  expect(before[`/api/companies/${firm.id}?`]).toMatchObject({ status: 200 });

  const ana = await world.join(firm.at('ana'));
  const doings = [
    await ana.send('POST', '/api/completions', {
      sessionId: session.id,
      completedAt: world.now(),
      timezone: 'UTC',
      minutes: 1,
    }),
    await ana.send('POST', `/api/challenges/${challengeId}/join`),
    await ana.send('PUT', `/api/challenges/${challengeId}/entries`, {
      source: 'healthkit',
      entries: [{ date: today, value: 900 }],
    }),
  ];
  expect(doings.filter(({ status }) => status >= 300)).toEqual([]);
  expect(await everythingSeenBy(firm)).toEqual(before);

  await ana.call(meApi.delete, { body: { password: PASSWORD } });
  expect(await everythingSeenBy(firm)).toEqual(before);
});

test('every action answers alike for a person who has joined and one who has not', async () => {
  async function transcript(joined: boolean): Promise<string> {
    const firm = await world.openCompany();
    const { admin } = firm;
    const email = firm.at('ana');
    await firm.list(['ana'], 'Red');
    await (joined ? world.join(email) : world.codesSentTo(email));
    const [{ id } = { id: '' }] = await firm.entries();

    const answers = [];
    for (const [method, path, body] of [
      ['POST', `/api/roster/${id}/resend`],
      ['POST', '/api/roster/remind'],
      ['POST', '/api/roster', { people: [{ email, team: 'Blue' }] }],
      ['POST', `/api/companies/${firm.id}/admins`, { email }],
      ['DELETE', `/api/roster/${id}`],
      ['DELETE', `/api/roster/${id}`],
      ['POST', '/api/roster', { people: [{ email }] }],
      ['DELETE', `/api/roster/${id}`],
      ['POST', `/api/companies/${firm.id}/admins`, { email }],
      ['GET', '/api/audit'],
    ] as const) {
      answers.push(
        await admin.send(method, path, body),
        await admin.call(rosterApi.summary),
        await firm.entries(),
      );
    }
    answers.push(await admin.call(companyApi.admins, { params: { id: firm.id } }));
    return JSON.stringify(
      answers,
      (key, value: unknown) => (key === 'id' ? undefined : value),
      1,
    ).replace(/firm\d+/g, 'firm');
  }
  expect(await transcript(true)).toBe(await transcript(false));
});
