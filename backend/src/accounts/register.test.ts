import { hoursToMilliseconds } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { authApi } from '@respite/core/accounts/auth-api';
import { closeAccount } from '../test/lifecycle';
import { serverForSuite } from '../test/suite';
import { removeAccounts } from './closing';
import { companies, invitations, users } from './tables';

const server = await serverForSuite({ now: '2027-02-01T12:00:00Z' });
const { db } = server.services;
const DAY = hoursToMilliseconds(24);
const NOT_VALID = {
  code: 'invitation_invalid',
  message: 'This invitation is not valid. Ask your company admin for a new one.',
};
const UNAVAILABLE = {
  code: 'company_unavailable',
  message: "Your company's access is unavailable.",
};

const check = (body) => server.call(authApi.checkInvitation, { body });
const register = (claim, more = {}) =>
  server.request('POST', '/auth/register', {
    body: { ...claim, password: 'ten letters', firstName: 'Ana', ...more },
  });

describe('an invitation', () => {
  test('is mailed with its link, makes one account, and is then used', async () => {
    const { email, code } = await server.addInvitation();
    const [mail] = await server.mailTo(email);
    expect(mail.text).toContain(`${server.url}/invite/${code}`);
    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{8}$/);

    const { status, body } = await register(
      { email, code },
      { consentVersion: 1, timezone: 'Europe/Paris' },
    );
    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      email,
      role: 'member',
      onboarded: false,
      timezone: 'Europe/Paris',
    });
    expect(body.user).not.toHaveProperty('passwordHash');
    const [row] = await db.select().from(users).where(eq(users.email, email));
    expect(row).toMatchObject({ consentVersion: 1, consentedAt: server.clock.now() });
    expect(await db.select().from(invitations).where(eq(invitations.code, code))).toMatchObject([
      { status: 'used' },
    ]);
    expect(await register({ email, code })).toMatchObject({ status: 400, body: NOT_VALID });
  });

  test('stays pending when a mail scanner checks it three times', async () => {
    const claim = await server.addInvitation();
    for (let time = 0; time < 3; time += 1)
      expect(await check(claim)).toMatchObject({ valid: true });
    expect((await register(claim)).status).toBe(201);
  });

  test('ignores case and spaces in the address, and case, spaces and a dash in the code', async () => {
    const { code } = await server.addInvitation({ email: 'ana@case.test' });
    const typed = ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)} `;
    expect((await register({ email: ' Ana@Case.test ', code: typed })).status).toBe(201);
  });

  test('treats a + tag as part of the address', async () => {
    const { code } = await server.addInvitation({ email: 'ana+w@acme.test' });
    expect(await check({ code, email: 'ana@acme.test' })).toEqual({
      valid: false,
      reason: 'invalid',
    });
    expect(await check({ code, email: 'ana+w@acme.test' })).toMatchObject({ valid: true });
  });

  test('gets one answer when unknown, revoked or for another address, even at a suspended company', async () => {
    const { id: companyId } = await server.addCompany({ status: 'suspended' });
    const revoked = await server.addInvitation({ companyId });
    const pending = await server.addInvitation({ companyId });
    await db.transaction((tx) =>
      removeAccounts(tx, server.services, { role: 'member', companyId }, [revoked.email]),
    );
    for (const claim of [
      revoked,
      { ...pending, code: 'ABCD2345' },
      { ...pending, email: 'other@acme.test' },
    ]) {
      expect(await check(claim)).toEqual({ valid: false, reason: 'invalid' });
      expect(await register(claim)).toMatchObject({ status: 400, body: NOT_VALID });
    }
    expect(await check(pending)).toEqual({ valid: false, reason: 'company_unavailable' });
    expect(await register(pending)).toMatchObject({ status: 403, body: UNAVAILABLE });
  });

  test('is repeated and extended while pending, and replaced after 14 days', async () => {
    const { id: companyId } = await server.addCompany();
    const first = await server.addInvitation({ companyId });
    server.clock.advance(10 * DAY);
    expect(await server.addInvitation({ companyId, email: first.email })).toEqual(first);
    server.clock.advance(14 * DAY - 1000);
    expect(await check(first)).toMatchObject({ valid: true });
    server.clock.advance(1000);
    expect(await check(first)).toEqual({ valid: false, reason: 'invalid' });
    const second = await server.addInvitation({ companyId, email: first.email });
    expect(second.code).not.toBe(first.code);
    expect(await check(second)).toMatchObject({ valid: true });
  });

  test('is locked after ten wrong guesses for its address, however many were right', async () => {
    const claim = await server.addInvitation();
    for (let time = 0; time < 15; time += 1) await check(claim);
    for (let time = 0; time < 10; time += 1) await check({ ...claim, code: 'ABCD2345' });
    await expect(check(claim)).rejects.toMatchObject({ status: 429 });
    expect(await check(await server.addInvitation())).toMatchObject({ valid: true });
  });

  test('to an address with an account elsewhere says so, and works once that account is gone', async () => {
    const member = await server.addAccount('member');
    const claim = await server.addInvitation({ email: member.email });
    expect((await server.mailTo(member.email))[0].text).toContain('already has a Respite account');
    expect(await check(claim)).toEqual({ valid: false, reason: 'invalid' });
    await closeAccount(member);
    expect((await register(claim)).status).toBe(201);
  });

  test('shows a company name as text in its mail', async () => {
    const { id: companyId } = await server.addCompany({ name: '<img src=x> & Co' });
    const [mail] = await server.mailTo((await server.addInvitation({ companyId })).email);
    expect(mail.html).toContain('&lt;img src=x&gt; &amp; Co');
    expect(mail.text).toContain('<img src=x> & Co gives you Respite');
  });
});

describe('seats', () => {
  test('50 people racing for the last 3 make exactly 3 accounts', async () => {
    const { id: companyId } = await server.addCompany({ seatLimit: 4 });
    await server.addAccount('member', { companyId });
    await server.addAccount('admin', { companyId });
    const claims = [];
    for (let count = 0; count < 50; count += 1)
      claims.push(await server.addInvitation({ companyId }));
    const statuses = (await Promise.all(claims.map((claim) => register(claim)))).map(
      ({ status }) => status,
    );
    expect(statuses.sort()).toEqual([...Array(3).fill(201), ...Array(47).fill(403)]);
    expect(await db.$count(users, eq(users.companyId, companyId))).toBe(5);
  });

  test('one code used twice at once makes one account', async () => {
    const claim = await server.addInvitation();
    const answers = await Promise.all([register(claim), register(claim)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  test('two companies’ invitations to one address make one account', async () => {
    const first = await server.addInvitation();
    const second = await server.addInvitation({ email: first.email });
    const answers = await Promise.all([register(first), register(second)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 400]);
  });

  test('a lowered limit blocks registration, and evicts nobody', async () => {
    const { email, password, companyId } = await server.addAccount('member');
    const claim = await server.addInvitation({ companyId });
    await db.update(companies).set({ seatLimit: 0 }).where(eq(companies.id, companyId));
    expect(await register(claim)).toMatchObject({ status: 403, body: UNAVAILABLE });
    expect(
      (await server.request('POST', '/auth/login', { body: { email, password } })).status,
    ).toBe(200);
  });
});

test.each([
  [{ password: 'too short' }, 'password'],
  [{ firstName: '  ' }, 'firstName'],
  [{ firstName: 'a\0b' }, 'firstName'],
  [{ email: 'nobody' }, 'email'],
  [{ timezone: 'Mars/Olympus' }, 'timezone'],
])('registering with %j is refused by field, and uses nothing up', async (fault, field) => {
  const claim = await server.addInvitation();
  const { status, body } = await register(claim, fault);
  expect({ status, field: body.field }).toEqual({ status: 400, field });
  expect(body.message).toContain(field);
  expect(await check(claim)).toMatchObject({ valid: true });
});
