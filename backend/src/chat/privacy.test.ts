import { appointmentApi } from '@respite/core/booking/appointment-api';
import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents } from '@respite/core/chat/message';
import { addHours } from 'date-fns';
import { expect, test, vi } from 'vitest';
import { arrangeCall } from '../calls/test/appointment';
import { takeSeat } from '../calls/test/seat';
import { closeAccount, mailsTo, restartCare, seal } from '../test/lifecycle';
import { useServer } from '../test/use';
import { sweepClips } from './clips';
import { exportChats } from './departures';
import { rawRows, storedClips } from './test/stored';
import { openThread, sideOf } from './test/thread';
import { wavOf } from './test/wav';

const server = await useServer({ LOG_LEVEL: 'debug' });
const onlyTherapist = await server.account('therapist');

const MARKER = 'heliotrope-4417';

test('what is said is in no row, file, log or mail, and a run of replies sends one private mail', async () => {
  const privateEmail = 'home@private.test';
  const account = await server.account('member', { privateEmail });
  const { member, therapist, params } = await openThread(server, onlyTherapist, account);
  await member.say(MARKER);
  await member.speak(MARKER);
  await expect(member.say(MARKER.repeat(300))).rejects.toMatchObject({ status: 400 });
  await therapist.say(MARKER);
  const last = await therapist.say(MARKER);
  await member.call(chatApi.markRead, { params, body: last });
  await therapist.say(MARKER);
  await vi.waitFor(() => expect(mailsTo(server, privateEmail)).toHaveLength(2), 20_000);
  expect(mailsTo(server, member.email)).toEqual([]);

  const rows = await rawRows(server);
  expect(rows).toContain(last.clientId);
  const traces = [
    rows,
    ...server.logs,
    ...(await storedClips(server)),
    ...mailsTo(server, privateEmail),
  ].join();
  expect(traces.includes(MARKER)).toBe(false);
  expect(traces.includes(Buffer.from(MARKER).toString('hex'))).toBe(false);

  expect((await exportChats(server.services, member.id)).messages).toMatchObject([
    { from: 'me', body: MARKER },
    { from: 'me', kind: 'voice', durationSec: 2 },
    ...Array(3).fill({ from: 'therapist', body: MARKER }),
  ]);
});

test('someone with only the work mailbox reads no chat or appointment through any route or socket', async () => {
  const call = await arrangeCall(server);
  const { member, therapist, params } = await openThread(server, onlyTherapist, call.member);
  const spoken = await member.speak();
  const { seatId } = await member.call(callsApi.join, call);
  const intruder = await sideOf(server, await seal(server, member), params.id);
  const heard: string[] = [];
  intruder.socket.onAny((name: string) => heard.push(name));

  const seat = { appointmentId: call.params.id, seatId };
  const attempts = await Promise.allSettled([
    intruder.call(chatApi.conversations),
    intruder.call(chatApi.conversation, { params }),
    intruder.call(chatApi.messages, { params }),
    intruder.call(chatApi.unread),
    intruder.call(appointmentApi.list),
    intruder.call(appointmentApi.get, call),
    intruder.call(appointmentApi.calendarLink, call),
    intruder.call(callsApi.join, call),
    intruder.call(callsApi.mySuggestion),
    // A repeat is otherwise answered with the stored message.
    intruder.send({ kind: 'text', body: 'Guess', clientId: spoken.clientId }),
    intruder.ask(chatEvents.presence, { conversationId: params.id, online: true }),
    intruder.ask(callEvents.enter, seat),
  ]);
  expect(attempts).toMatchObject(attempts.map(() => ({ reason: { code: 'care_sealed' } })));
  expect((await intruder.fetchClip(spoken)).status).toBe(403);

  await therapist.say(MARKER);
  await therapist.ask(chatEvents.presence, { conversationId: params.id, online: true });
  await takeSeat(server, call.psychologist, call.params.id);
  await intruder.unread(chatEvents.new);
  expect(heard).toEqual([]);

  await restartCare(server, intruder);
  await expect(intruder.call(chatApi.messages, { params })).rejects.toMatchObject({ status: 404 });
  expect((await intruder.fetchClip(spoken)).status).toBe(404);
});

test('a closed account leaves the inbox at once, and the purge takes both sides’ messages and clips', async () => {
  await (await openThread(server, onlyTherapist)).member.speak();
  const others = await storedClips(server);
  const { member, therapist, params } = await openThread(server, onlyTherapist);
  await member.speak();
  await therapist.speak();
  await member.call(chatApi.upload, { file: await wavOf(1) });

  await closeAccount(server, member);
  await expect(therapist.call(chatApi.messages, { params })).rejects.toMatchObject({ status: 404 });
  await closeAccount(server, member, { purge: true });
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
    server.setTime(addHours(server.now(), hours));
    await sweepClips(server.services);
    expect((await storedClips(server)).length).toBe(count);
  }
});
