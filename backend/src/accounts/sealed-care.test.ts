import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { meApi } from '@respite/core/accounts/me-api';
import { appointmentApi } from '@respite/core/booking/appointment-api';
import { slotsChanged } from '@respite/core/booking/events';
import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents } from '@respite/core/chat/message';
import { takeSeat } from '../calls/test/seat';
import { sideOf } from '../chat/test/thread';
import { seal } from '../test/lifecycle';
import { operationsOf, requestFor } from '../test/openapi';
import type { TestAccount } from '../test/people';
import { serverForSuite } from '../test/suite';
import { activeMember, SAID } from './test/active-member';

// Routes come from the OpenAPI document and events from the server's socket, so new ones are walked too.

const server = await serverForSuite({ now: '2027-03-01T08:00Z' });
const therapist = await server.addAccount('therapist');

/** These end the walk's sign-in or its seal, and have tests of their own. */
const LEAVING = ['/api/auth/logout', '/api/me/care/restart'];
/** What a seal does not hide, and what therefore differs between any two members. */
const PRACTICE = /^\/api\/(me(\/(marks|history|progress|days\/.*))?|challenges)$/;

test('through every route, the holder of the work mailbox sees what they would if there were no care', async () => {
  const { account, thread, messages, seat, psychologist } = await activeMember(server, therapist);
  const careIds = [thread.params.id, seat.appointmentId, ...messages.map(({ id }) => id)];
  const intruder = await seal(server, account);
  const untouched = await seal(server, await server.addAccount('member'));

  const faults = [];
  let refused = 0;
  for (const operation of await operationsOf(server.url)) {
    const { method, path: name } = operation;
    if (!operation['x-access'].includes('member') || LEAVING.includes(name)) continue;
    for (const id of name.includes('{') ? [...careIds, psychologist.id] : [psychologist.id]) {
      const { path, body } = requestFor(operation, id, server.clock.now());
      const answerTo = async (as: TestAccount): Promise<string> => {
        const answer = await server.request(method, path.slice('/api'.length), { as, body });
        return JSON.stringify([answer.status, answer.body]);
      };
      const answer = await answerTo(intruder);
      refused += Number(answer.includes('care_sealed'));
      const telling = PRACTICE.test(name)
        ? [...careIds, therapist.id, psychologist.id, SAID].some((mark) => answer.includes(mark))
        : answer !== (await answerTo(untouched));
      if (telling) faults.push(`${method} ${name}: ${answer}`);
    }
  }
  expect(faults).toEqual([]);
  expect(refused).toBeGreaterThan(50);
  const { hasRecoveryCode, recoveryCodeNumber } = await untouched.call(meApi.get);
  expect(await intruder.call(meApi.get)).toMatchObject({ hasRecoveryCode, recoveryCodeNumber });
});

test('their socket is refused every event, and hears nothing of the chat, the call or the booking', async () => {
  const { account, thread, seat, psychologist } = await activeMember(server, therapist);
  const params = { id: seat.appointmentId };
  const { socket, unread } = await sideOf(server, await seal(server, account), thread.params.id);
  const heard: string[] = [];
  socket.onAny((name: string) => heard.push(name));

  const served = server.services.live.io.sockets.sockets.get(socket.id!)!.eventNames() as string[];
  const events = served.filter((name) => !/^(error|disconnect)/.test(name));
  expect(events).toEqual(expect.arrayContaining([chatEvents.send.name, callEvents.enter.name]));
  const payload = { ...seat, conversationId: thread.params.id, clientId: randomUUID() };
  for (const name of events) {
    const { refusal } = await socket.emitWithAck(name, payload);
    expect([name, refusal?.code]).toEqual([name, 'care_sealed']);
  }

  await thread.therapist.say(SAID);
  await thread.therapist.ask(chatEvents.presence, {
    conversationId: thread.params.id,
    online: true,
  });
  await takeSeat(server, psychologist, params.id);
  const { sessionId } = await psychologist.call(callsApi.suggested, { params });
  await psychologist.call(callsApi.suggest, { params, body: { sessionId: sessionId! } });
  await unread(chatEvents.new);
  // Every member is told when any psychologist's slots change.
  expect(heard.filter((name) => name !== slotsChanged.name)).toEqual([]);
});

test('starting afresh erases the care and the old code, and keeps the practice', async () => {
  const { account, thread } = await activeMember(server, therapist);
  const { call } = await seal(server, account);
  expect(await call(meApi.restartCare)).toMatchObject({
    careSealed: false,
    hasRecoveryCode: false,
    recoveryCodeNumber: 0,
    freshStarts: 1,
  });

  await expect(call(chatApi.messages, { params: thread.params })).rejects.toMatchObject({
    status: 404,
  });
  expect((await call(appointmentApi.list)).items).toEqual([]);
  expect(await (await fetch((await call(meApi.exportLink)).url)).json()).toMatchObject({
    messages: [],
    appointments: [],
    suggestedClasses: [],
    completions: [{ minutes: 1 }],
  });
});
