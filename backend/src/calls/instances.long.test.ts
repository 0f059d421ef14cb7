import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents } from '@respite/core/calls/signalling';
import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents } from '@respite/core/chat/message';
import { Redis } from 'ioredis';
import { expect, onTestFinished, test } from 'vitest';
import { sideOf } from '../chat/test/thread';
import { serverForSuite } from '../test/suite';
import { redisForSuite } from '../operating/test/services';
import { arrangeCall } from './test/appointment';
import { takeSeat } from './test/seat';

const { url: REDIS_URL } = await redisForSuite();
const first = await serverForSuite({ now: '2027-03-01T08:00Z', settings: { REDIS_URL } });
const second = await serverForSuite({ now: first.clock.now(), settings: first.settings });

test('two people on different instances meet, signal in order, and are replaced', async () => {
  const { member, psychologist, params } = await arrangeCall(first);
  const hers = await takeSeat(second, member, params.id);
  expect(await psychologist.call(callsApi.waiting)).toEqual({ items: [params.id] });
  const his = await takeSeat(first, psychologist, params.id);
  expect(his.entry).toEqual({ otherPresent: true });

  const signals = [1, 2, 3, 4, 5].map((link) => ({ type: 'offer', link, sdp: 'v=0' }) as const);
  await Promise.all(signals.map((signal) => hers.ask(callEvents.send, { ...hers.seat, signal })));
  for (const signal of signals) expect(await his.next(callEvents.signal)).toMatchObject({ signal });

  await takeSeat(first, member, params.id);
  expect(await hers.next(callEvents.replaced)).toEqual({ seatId: hers.seat.seatId });
});

test('a message crosses instances once, and leaves nothing in Redis', async () => {
  const therapist = await first.addAccount('therapist');
  const member = await first.addAccount('member');
  const { id } = (await member.call(chatApi.conversations)).items[0]!;
  const [hers, his] = [await sideOf(first, member, id), await sideOf(second, therapist, id)];
  const sent = [await hers.say('heliotrope'), await hers.say('second')];
  for (const message of sent) expect(await his.next(chatEvents.new)).toEqual(message);
  expect(await hers.unread(chatEvents.new)).toEqual(sent);

  await his.ask(chatEvents.presence, { conversationId: id, online: true });
  await hers.next(chatEvents.presence);
  const redis = new Redis(REDIS_URL);
  onTestFinished(() => redis.disconnect());
  const stream = JSON.stringify(await redis.xrange('socket.io', '-', '+'));
  expect(stream).toContain(id);
  expect(stream).not.toContain('heliotrope');
});
