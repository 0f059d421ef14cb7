import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { hoursToMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { authApi } from '@respite/core/accounts/auth-api';
import { meApi } from '@respite/core/accounts/me-api';
import { auditApi } from '@respite/core/audit/audit-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { auditEntries } from '../audit/tables';
import { assets } from '../catalog/tables';
import { rawRows } from '../chat/test/stored';
import { closeAccount } from '../test/lifecycle';
import { serverForSuite } from '../test/suite';
import { purgeAccounts } from './purge';
import { mailedTokens, signIns, users } from './tables';
import { activeMember } from './test/active-member';

const server = await serverForSuite({ now: '2027-03-01T08:00Z' });
const { db, settings } = server.services;
const therapist = await server.addAccount('therapist');

async function afterDays(days: number): Promise<void> {
  server.clock.advance(hoursToMilliseconds(24 * days));
  await server.runJobs();
}

/** All but the classes' recordings. */
async function storedFiles(): Promise<string[]> {
  const entries = await readdir(join(settings.DATA_DIR, 'files'), {
    recursive: true,
    withFileTypes: true,
  });
  const classes = JSON.stringify(await db.select().from(assets));
  return entries.flatMap((entry) =>
    entry.isFile() && !classes.includes(entry.name) ? entry.name : [],
  );
}

/** A member with data everywhere, and how often each of her marks is in any table, the job queue's included. */
async function traceable() {
  const { account, admin, thread, messages, seat } = await activeMember(server, therapist);
  const privateEmail = `${account.id.slice(0, 8)}@home.test`;
  const body = { email: privateEmail, password: account.password };
  await account.call(meApi.setPrivateEmail, { body });
  await server.mailTo(privateEmail);
  const marks = [
    ...[account.id, account.email, account.firstName, account.signInId, privateEmail],
    ...[thread.params.id, seat.appointmentId, seat.seatId],
    ...messages.flatMap(({ id, audioKey }) => (audioKey ? [id, audioKey] : [id])),
  ];
  async function traces(): Promise<string[]> {
    const rows = await rawRows(server);
    return marks.flatMap((mark) => Array(rows.split(mark).length - 1).fill(mark));
  }
  expect(new Set(await traces())).toEqual(new Set(marks));
  expect(await storedFiles()).toHaveLength(3);

  const [{ id } = { id: '' }] = (await admin.call(rosterApi.list)).items;
  await admin.call(rosterApi.resend, { params: { id } });
  return { account, admin, traces, params: { id } };
}

test('after a member’s own deletion, no table or file holds anything of her but the roster’s row', async () => {
  const { account, admin, traces } = await traceable();
  await closeAccount(account);
  await server.runJobs();
  expect(await traces()).toEqual([account.email]);
  expect(await storedFiles()).toEqual([]);
  expect((await admin.call(rosterApi.list)).items).toMatchObject([{ email: account.email }]);
});

test('an account that cannot be purged fails the job, after the others are gone', async () => {
  const [stuck, other] = [await server.addAccount('member'), await server.addAccount('member')];
  for (const account of [stuck, other]) await closeAccount(account);
  const purge = async (_, id) => expect(id).not.toBe(stuck.id);
  await expect(purgeAccounts({ ...server.services, subjects: [{ purge }] })).rejects.toThrow(
    'Accounts left unpurged: 1',
  );
  expect(await db.$count(users, eq(users.id, other.id))).toBe(0);
  await server.runJobs();
});

test('a removed member’s data is kept for 14 days, and her roster row and name in the audit log for 15', async () => {
  const { account, admin, traces, params } = await traceable();
  const latestAction = async () => (await admin.call(auditApi.list)).items[0];
  await admin.call(rosterApi.remove, { params });
  const removal = { action: 'Removed a person from the roster', person: account.email };
  expect(await latestAction()).toMatchObject(removal);
  const operator = await server.addAccount('operator');
  expect((await operator.call(auditApi.list)).items[0]).toMatchObject({ ...removal, person: null });

  await afterDays(13.9);
  expect(await traces()).toContain(account.id);
  await afterDays(0.1);
  expect(await traces()).toEqual([account.email]);
  expect(await storedFiles()).toEqual([]);
  await afterDays(1.1);
  expect(await traces()).toEqual([]);
  expect(await latestAction()).toMatchObject({ ...removal, person: null });
});

test('a mailed link goes when it expires, an unused sign-in in 60 days, and an audit entry in two years', async () => {
  const admin = await server.addAccount('admin');
  await admin.call(rosterApi.save, { body: { people: [{ email: 'new@acme.test' }] } });
  await server.call(authApi.requestReset, { body: { email: admin.email } });
  const kept = async () => [
    await db.$count(mailedTokens, eq(mailedTokens.userId, admin.id)),
    await db.$count(signIns, eq(signIns.userId, admin.id)),
    await db.$count(auditEntries, eq(auditEntries.actor, admin.email)),
  ];
  for (const [days, counts] of [
    [0, [1, 1, 1]],
    [59, [0, 1, 1]],
    [1, [0, 0, 1]],
    [670, [0, 0, 1]],
    [2, [0, 0, 0]],
  ] as const) {
    await afterDays(days);
    expect(await kept()).toEqual(counts);
  }
});
