import { expect, test } from 'vitest';
import { meApi } from '@respite/core/accounts/me-api';
import { createClient } from '@respite/core/api/client';
import { nextEvent } from '../test/socket';
import { serverForSuite } from '../test/suite';
import { removeAccounts } from './closing';
import { refreshTokens } from './tables';

const server = await serverForSuite({ now: '2027-02-01T12:00:00Z' });
const { db } = server.services;
const post = (path, body, as?) => server.request('POST', path, { body, as });
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });
const mailedToken = async (email) =>
  (await server.mailTo(email))[0].text.match(/\/(?:reset|verify)\/(\S+)/)[1];

async function resetPassword(email, mailbox = email) {
  await post('/auth/reset', { email });
  const form = { token: await mailedToken(mailbox), password: 'another password' };
  expect((await post('/auth/reset/confirm', form)).status).toBe(204);
  expect((await post('/auth/reset/confirm', form)).status).toBe(400);
  const { body } = await post('/auth/login', { email, password: form.password });
  return { ...body.user, accessToken: async () => body.accessToken };
}

test('five requests that get 401 together share one refresh', async () => {
  const member = await server.addAccount('member');
  let { tokens } = member;
  let renewals = 0;
  const { call } = createClient({
    serverUrl: server.url,
    loadTokens: async () => tokens,
    saveTokens: async (renewed) => void ((tokens = renewed), (renewals += 1)),
  });
  server.clock.advance(15 * 60_000);
  const answers = await Promise.all(Array.from({ length: 5 }, () => call(meApi.get)));
  expect(answers.map(({ id }) => id)).toEqual(Array(5).fill(member.id));
  expect(renewals).toBe(1);
});

test('a refresh token outlives a lost reply, and its late reuse ends the sign-in', async () => {
  const member = await server.addAccount('member');
  const first = member.tokens.refreshToken;
  await refresh(first);
  server.clock.advance(5000);
  const { body } = await refresh(first);
  expect((await refresh(body.refreshToken)).status).toBe(200);
  expect(JSON.stringify(await db.select().from(refreshTokens))).not.toContain(first);
  server.clock.advance(30_000);
  expect((await refresh(first)).status).toBe(200);
  server.clock.advance(1000);
  expect((await refresh(first)).status).toBe(401);
  await expect(member.call(meApi.get)).rejects.toMatchObject({ status: 401 });
});

test('removal bites on the next request and closes the socket', async () => {
  const member = await server.addAccount('member');
  const closed = nextEvent(await server.connect(member), 'disconnect');
  const place = { role: member.role, companyId: member.companyId };
  await db.transaction((tx) => removeAccounts(tx, server.services, place, [member.email]));
  expect(await closed).toBe('io server disconnect');
  await expect(member.call(meApi.get)).rejects.toMatchObject({ code: 'account_removed' });
});

test('a reset through the work mailbox ends sign-ins and seals care until the code is entered', async () => {
  const member = await server.addAccount('member');
  const { code } = await member.call(meApi.createRecoveryCode);
  const holder = await resetPassword(member.email);
  expect((await server.mailTo(member.email))[0].text).toContain('ask for your recovery code');
  await expect(member.call(meApi.get)).rejects.toMatchObject({ status: 401 });
  for (const path of ['/me/export', '/me/recovery-code']) {
    expect((await post(path, undefined, holder)).body.code).toBe('care_sealed');
  }
  expect((await post('/me/care/unseal', { code: 'WRONG' }, holder)).status).toBe(400);
  expect(
    (await post('/me/care/unseal', { code: code.toLowerCase() }, holder)).body.careSealed,
  ).toBe(false);
});

test('with a verified private address, resets go only there and seal nothing', async () => {
  const { email, password, call } = await server.addAccount('member');
  await call(meApi.setPrivateEmail, { body: { email: 'ana@home.test', password } });
  await post('/auth/verify', { token: await mailedToken('ana@home.test') });
  expect(await resetPassword(email, 'ana@home.test')).toMatchObject({ careSealed: false });
  expect(await server.mailTo(email)).toEqual([]);
});

test.each(['ana.silva@acme.test', 'ana@uk.acme.test'])(
  '%s is not a private address',
  async (email) => {
    const { password, call } = await server.addAccount('member');
    await expect(call(meApi.setPrivateEmail, { body: { email, password } })).rejects.toMatchObject({
      field: 'email',
    });
    await call(meApi.setPrivateEmail, { body: { email: 'ana@notacme.test', password } });
  },
);

test('changing the password keeps this sign-in, and ends the others and any reset link', async () => {
  const { email, password, call } = await server.addAccount('member');
  const other = (await post('/auth/login', { email, password })).body;
  await post('/auth/reset', { email });
  const token = await mailedToken(email);
  const change = (body) => call(meApi.changePassword, { body });
  await expect(
    change({ password: 'wrong', newPassword: 'a newer password' }),
  ).rejects.toMatchObject({ status: 400, field: 'password' });
  await change({ password, newPassword: 'a newer password' });

  expect((await call(meApi.get)).email).toBe(email);
  expect((await refresh(other.refreshToken)).status).toBe(401);
  expect((await post('/auth/reset/confirm', { token, password })).status).toBe(400);
  expect((await post('/auth/login', { email, password })).status).toBe(401);
});

test('a reset link lasts 30 minutes, and an unknown address gets the same answer', async () => {
  const { email, password } = await server.addAccount('member');
  const answers = [
    await post('/auth/reset', { email }),
    await post('/auth/reset', { email: 'no@one.test' }),
  ];
  expect(answers.map(({ status, body }) => [status, body])).toEqual(Array(2).fill([204, '']));
  const token = await mailedToken(email);
  server.clock.advance(30 * 60_000);
  expect((await post('/auth/reset/confirm', { token, password })).body.code).toBe('link_invalid');
});
