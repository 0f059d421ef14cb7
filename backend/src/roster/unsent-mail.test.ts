import { hoursToMilliseconds } from 'date-fns';
import { isNull } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { authApi } from '@respite/core/accounts/auth-api';
import { staffApi } from '@respite/core/companies/staff-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { mails } from '../infra/tables';
import { freePort } from '../test/process';
import { serverForSuite } from '../test/suite';
import { until } from '../test/until';

// A mail server that refuses everyone leaves every mail in view, whoever it was for.
const port = await freePort();
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 100,
  onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox ${address}`)),
});
smtp.listen(port, '127.0.0.1');
afterAll(() => new Promise((closed) => smtp.close(closed)));

const server = await serverForSuite({ settings: { SMTP_URL: `smtp://127.0.0.1:${port}` } });
const { db } = server.services;
const operator = await server.addAccount('operator');

async function failedMail() {
  await server.mailTo('');
  const { items, otherReasons } = await operator.call(staffApi.failedMail);
  return { to: items.map(({ to }) => to), otherReasons };
}

test('an account at another company shows in no count, flag or list of whoever invites its address', async () => {
  const enrolled = await server.addAccount('member');
  const seen = [];
  for (const email of [enrolled.email, 'stranger@acme.test']) {
    const admin = await server.addAccount('admin');
    await admin.call(rosterApi.save, { body: { people: [{ email }] } });
    await operator.call(staffApi.invite, { body: { email, role: 'editor' } });
    seen.push({
      mails: (await failedMail()).to.filter((to) => to === email).length,
      summary: await admin.call(rosterApi.summary),
      flagged: (await admin.call(rosterApi.list, { query: { mail: 'failed' } })).items.length,
      staff: (await operator.call(staffApi.list)).items.find((one) => one.email === email)?.status,
    });
  }
  const summary = { listed: 1, sending: 0, failed: 1, teams: [] };
  expect(seen).toEqual(Array(2).fill({ mails: 2, summary, flagged: 1, staff: 'invited' }));
});

test('of reminders and resets the operator sees only why they failed; in 14 days only the roster’s flag is left', async () => {
  const admin = await server.addAccount('admin');
  const { email } = await server.addAccount('member');
  await admin.call(rosterApi.save, { body: { people: [{ email: 'slow@acme.test' }] } });
  const before = await failedMail();
  expect(before.to).toContain('slow@acme.test');

  await admin.call(rosterApi.remind);
  await server.call(authApi.requestReset, { body: { email } });
  await until(async () => (await db.$count(mails, isNull(mails.recipient))) === 2);
  expect(await failedMail()).toEqual({
    to: before.to,
    otherReasons: [expect.stringMatching(/550 No mailbox …@…$/)],
  });

  server.clock.advance(hoursToMilliseconds(14 * 24 + 1));
  await server.runJobs();
  expect(await failedMail()).toEqual({ to: [], otherReasons: [] });
  expect(JSON.stringify(await db.select().from(mails))).not.toContain('@');
  expect((await admin.call(rosterApi.list)).items).toMatchObject([{ mailFailed: true }]);
});
