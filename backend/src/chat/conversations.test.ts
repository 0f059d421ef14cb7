import { chatApi } from '@respite/core/chat/chat-api';
import { rosterApi } from '@respite/core/roster/roster-api';
import { addMinutes } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { serverForSuite } from '../test/suite';
import { closeAccount, closeAll } from '../test/lifecycle';
import { openThread, sideOf } from './test/thread';

const server = await serverForSuite({ now: '2027-03-01T08:00Z' });
beforeEach(() => closeAll(server, 'therapist'));

test('without a therapist a member has no thread, and the badge assigns nobody', async () => {
  const member = await server.addAccount('member');
  expect(await member.call(chatApi.conversations)).toEqual({ items: [] });
  const therapist = await server.addAccount('therapist');
  expect(await member.call(chatApi.unread)).toEqual({ count: 0 });
  expect(await therapist.call(chatApi.conversations)).toEqual({ items: [] });
});

test('each member gets one thread, with the lightest caseload', async () => {
  const therapists = [await server.addAccount('therapist'), await server.addAccount('therapist')];
  for (let count = 0; count < 4; count++) {
    const member = await server.addAccount('member');
    const lists = await Promise.all([1, 2, 3].map(() => member.call(chatApi.conversations)));
    expect(new Set(lists.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(1);
  }
  for (const therapist of therapists) {
    expect((await therapist.call(chatApi.conversations)).items).toHaveLength(2);
  }
});

test('the inbox puts the longest unanswered first and closed threads last', async () => {
  const therapist = await server.addAccount('therapist');
  const open = () => openThread(server, therapist);
  const [closed, answered, recent, longest] = [
    await open(),
    await open(),
    await open(),
    await open(),
  ];
  for (const { member } of [closed, answered, longest, recent, longest]) {
    server.clock.set(addMinutes(server.clock.now(), 1));
    await member.say('Hello');
  }
  const reply = await answered.therapist.say('Hello to you');
  await expect(therapist.call(chatApi.close, closed)).rejects.toMatchObject({
    code: 'unread_messages',
  });
  for (const { params } of [closed, answered])
    await therapist.call(chatApi.markRead, { params, body: { seq: 99 } });
  await therapist.call(chatApi.close, closed);

  expect((await therapist.call(chatApi.conversations)).items).toMatchObject([
    { ...longest.params, unread: 2 },
    { ...recent.params, unread: 1 },
    { ...answered.params, unread: 0, waitingSince: null },
    { ...closed.params, status: 'closed' },
  ]);
  expect(await answered.member.call(chatApi.unread)).toEqual({ count: 1 });
  await answered.member.call(chatApi.markRead, { params: answered.params, body: reply });
  expect(await answered.member.call(chatApi.unread)).toEqual({ count: 0 });

  await closed.member.say('One more thing');
  expect(await therapist.call(chatApi.conversation, closed)).toMatchObject({
    status: 'open',
    unread: 1,
  });
});

test('a member who was removed and restored keeps her place in the inbox', async () => {
  const therapist = await server.addAccount('therapist');
  const [restored, silent] = [
    await openThread(server, therapist),
    await openThread(server, therapist),
  ];
  await restored.member.say('Hello');
  const { email, companyId } = restored.member;
  const admin = await server.addAccount('admin', { companyId });
  const list = () => admin.call(rosterApi.save, { body: { people: [{ email }] } });
  await list();
  await admin.call(rosterApi.remove, { params: (await admin.call(rosterApi.list)).items[0] });
  await list();
  expect((await therapist.call(chatApi.conversations)).items).toMatchObject([
    restored.params,
    silent.params,
  ]);
});

test('reply hours reach the member as instants, across a change of clocks', async () => {
  server.clock.set(new Date('2027-03-10T00:00:00Z'));
  const { member, therapist, params } = await openThread(
    server,
    await server.addAccount('therapist'),
  );
  const body = { timezone: 'America/New_York', weekdays: [5, 1], from: '09:00', to: '12:30' };
  await therapist.call(chatApi.setReplyHours, { body });
  for (const fault of [{ to: '09:00' }, { weekdays: [] }, { timezone: 'Mars/Olympus' }]) {
    await expect(
      therapist.call(chatApi.setReplyHours, { body: { ...body, ...fault } }),
    ).rejects.toMatchObject({ status: 400 });
  }
  expect((await member.call(chatApi.conversation, { params })).replyWindows).toEqual([
    { start: '2027-03-12T14:00:00.000Z', end: '2027-03-12T17:30:00.000Z' },
    { start: '2027-03-15T13:00:00.000Z', end: '2027-03-15T16:30:00.000Z' },
  ]);
});

test('a leaver’s member gets a new thread, and alone keeps the old one to read', async () => {
  const { member, therapist, params } = await openThread(
    server,
    await server.addAccount('therapist'),
  );
  const reply = await therapist.speak();
  const successor = await server.addAccount('therapist');
  await closeAccount(therapist);
  await server.runJobs();

  await expect(member.say('Are you there?')).rejects.toMatchObject({
    status: 409,
    code: 'therapist_left',
  });
  expect((await member.call(chatApi.conversations)).items).toMatchObject([
    { therapistId: successor.id, status: 'open' },
    { ...params, therapistId: null, status: 'closed' },
  ]);
  expect(await member.call(chatApi.messages, { params })).toEqual({ items: [reply] });
  expect((await member.fetchClip(reply)).status).toBe(200);
  expect((await (await sideOf(server, successor, params.id)).fetchClip(reply)).status).toBe(404);
});
