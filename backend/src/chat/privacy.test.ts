import { chatApi } from '@respite/core/chat/chat-api';
import { addHours } from 'date-fns';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { closeAccount } from '../test/lifecycle';
import { serverForSuite } from '../test/suite';
import { sweepClips } from './clips';
import { sentryForSuite } from './test/sentry';
import { rawRows, storedClips } from './test/stored';
import { openThread } from './test/thread';
import { wavOf } from './test/wav';

const sentry = await sentryForSuite();
const server = await serverForSuite({
  now: '2027-03-01T08:00Z',
  settings: { SENTRY_DSN: sentry.dsn },
});
const onlyTherapist = await server.addAccount('therapist');

const MARKER = 'heliotrope-4417';

test('what is said is in no row, file, log or mail, and a run of replies sends one private mail', async () => {
  const privateEmail = 'home@private.test';
  const account = await server.addAccount('member', { privateEmail });
  const { member, therapist, params } = await openThread(server, onlyTherapist, account);
  await member.say(MARKER);
  await member.speak(MARKER);
  await expect(member.say(MARKER.repeat(300))).rejects.toMatchObject({ status: 400 });
  await therapist.say(MARKER);
  const last = await therapist.say(MARKER);
  await member.call(chatApi.markRead, { params, body: last });
  await therapist.say(MARKER);
  const mails = await server.mailTo(privateEmail);
  expect(mails).toHaveLength(2);
  expect(await server.mailTo(member.email)).toEqual([]);

  const rows = await rawRows(server);
  expect(rows).toContain(last.clientId);
  const traces = [
    rows,
    server.logs(),
    ...(await storedClips(server)),
    JSON.stringify(mails),
  ].join();
  expect(traces.includes(MARKER)).toBe(false);
  expect(traces.includes(Buffer.from(MARKER).toString('hex'))).toBe(false);
});

test('a failure to store a message is reported to Sentry, without the message', async () => {
  const { db } = server.services;
  const { member, therapist } = await openThread(server, onlyTherapist);
  // The `clientId` is not encrypted, so it shows whether the query or the failing row is quoted.
  const message = { kind: 'text', body: MARKER, clientId: MARKER };
  await db.execute(sql`alter table messages add constraint broken check (false) not valid`);
  const attempts = await Promise.allSettled([member.send(message), therapist.send(message)]);
  await db.execute(sql`alter table messages drop constraint broken`);
  expect(attempts).toMatchObject(Array(2).fill({ reason: { status: 500 } }));

  const reports = () => sentry.envelopes.filter((sent) => sent.includes('violates check'));
  await expect.poll(reports).toHaveLength(2);
  expect(server.logs()).toContain('violates check');
  expect(sentry.envelopes.join() + server.logs()).not.toMatch(
    new RegExp(`${MARKER}|${member.id}|${member.email}`),
  );
  expect(await member.send({ ...message, clientId: 'again' })).toMatchObject({ seq: 1 });
});

test('a closed account leaves the inbox at once, and the purge takes both sides’ messages and clips', async () => {
  await (await openThread(server, onlyTherapist)).member.speak();
  const others = await storedClips(server);
  const { member, therapist, params } = await openThread(server, onlyTherapist);
  await member.speak();
  await therapist.speak();
  await member.call(chatApi.upload, { file: await wavOf(1) });

  await closeAccount(member);
  await expect(therapist.call(chatApi.messages, { params })).rejects.toMatchObject({ status: 404 });
  await server.runJobs();
  expect((await storedClips(server)).length).toBe(others.length);
  expect(await rawRows(server)).not.toMatch(new RegExp(`${params.id}|${member.id}`));
});

test('a clip that is never sent is removed after a day', async () => {
  const { member } = await openThread(server, onlyTherapist);
  await member.speak();
  const sent = (await storedClips(server)).length;
  await member.call(chatApi.upload, { file: await wavOf(1) });
  for (const [hours, count] of [
    [23, sent + 1],
    [2, sent],
  ] as const) {
    server.clock.set(addHours(server.clock.now(), hours));
    await sweepClips(server.services);
    expect((await storedClips(server)).length).toBe(count);
  }
});
