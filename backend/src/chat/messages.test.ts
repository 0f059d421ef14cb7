import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents } from '@respite/core/chat/message';
import { expect, test } from 'vitest';
import { tinyMp4 } from '../catalog/test/media';
import { serverForSuite } from '../test/suite';
import { openThread, sideOf } from './test/thread';
import { wavOf } from './test/wav';

const server = await serverForSuite({ now: '2027-03-01T08:00Z' });
const onlyTherapist = await server.addAccount('therapist');
const open = () => openThread(server, onlyTherapist);

const mp4Of = async (durationSec: number, mediaType: 'audio' | 'video' = 'audio') =>
  new Uint8Array(await tinyMp4({ durationSec, mediaType })).buffer;

test('a message whose acknowledgement was lost is stored once, and acknowledged again', async () => {
  const { member, therapist, params } = await open();
  const hello = { kind: 'text', body: 'Hello', clientId: 'first' };
  const stored = await member.send(hello);
  const reconnected = await sideOf(server, member, params.id);
  reconnected.socket.emit('message:send', { ...hello, conversationId: params.id });

  expect(stored).toMatchObject({ ...hello, seq: 1, senderId: member.id });
  expect(await reconnected.next(chatEvents.ack)).toEqual(stored);
  expect(await therapist.unread(chatEvents.new)).toEqual([stored]);
  expect(await member.unread(chatEvents.new)).toEqual([stored]);
  expect(await therapist.call(chatApi.messages, { params })).toEqual({ items: [stored] });
  expect(await therapist.send(hello)).toMatchObject({ seq: 2, senderId: therapist.id });
});

test('repeats from several devices at once, of text or voice, make one message each', async () => {
  const { member, therapist, params } = await open();
  const devices = [
    member,
    await sideOf(server, member, params.id),
    await sideOf(server, member, params.id),
  ];
  const { audioKey } = await member.call(chatApi.upload, { file: await wavOf(1) });
  for (const [index, content] of [
    { kind: 'text', body: 'Hello' },
    { kind: 'voice', audioKey },
  ].entries()) {
    const message = { ...content, clientId: content.kind };
    const acknowledged = await Promise.all(devices.map(({ send }) => send(message)));
    const stored = await therapist.unread(chatEvents.new);
    expect(stored).toMatchObject([{ ...message, seq: index + 1 }]);
    expect(acknowledged).toEqual(devices.map(() => stored[0]));
  }
  expect(await therapist.call(chatApi.conversation, { params })).toMatchObject({ unread: 2 });
});

test('the unread count stays exact while messages are read and written at once', async () => {
  const { member, therapist, params } = await open();
  const read = (seq: number) => therapist.call(chatApi.markRead, { params, body: { seq } });
  const unread = async () => (await therapist.call(chatApi.conversation, { params })).unread;
  for (let seq = 1; seq <= 20; seq++)
    await Promise.all([member.say('Hello'), read(seq), read(seq)]);
  await therapist.say('Hello to you');
  await member.say('Thanks');
  await member.say('Bye');
  await Promise.all([read(22), read(3)]);
  expect(await unread()).toBe(1);
  await read(99);
  expect(await unread()).toBe(0);
});

test('two people writing at once keep their own order, in pages without gaps', async () => {
  const { member, therapist, params } = await open();
  const counts = Array.from({ length: 30 }, (_, index) => String(index));
  await Promise.all(counts.flatMap((count) => [member.say(count), therapist.say(count)]));

  const newer = await member.call(chatApi.messages, { params });
  const older = await member.call(chatApi.messages, {
    params,
    query: { cursor: newer.nextCursor },
  });
  expect([newer.items.length, older.nextCursor]).toEqual([50, undefined]);
  const all = [...newer.items, ...older.items].reverse();
  expect(all.map(({ seq }) => seq)).toEqual(Array.from({ length: 60 }, (_, index) => index + 1));
  for (const { id } of [member, therapist]) {
    expect(all.filter(({ senderId }) => senderId === id).map(({ body }) => body)).toEqual(counts);
  }
});

test.each([
  [{ kind: 'text', body: ' \n ' }, 'body: This cannot be empty.'],
  [{ kind: 'text', body: 'a'.repeat(4001) }, 'body: Use at most 4000 characters.'],
  [{ kind: 'text', body: 'Hi', clientId: '' }, 'clientId: This cannot be empty.'],
  [{ kind: 'voice', audioKey: '../secret-key' }, 'audioKey: This is not a valid id.'],
])('a bad message is refused, and the next goes through (%#)', async (content, message) => {
  const { member } = await open();
  await expect(member.send(content)).rejects.toMatchObject({ status: 400, message });
  const longest = '<b>é' + '😀'.repeat(3996);
  expect(await member.say(longest)).toMatchObject({ seq: 1, body: longest });
});

test('a clip is measured by the server, and must be playable audio of 1 to 120 seconds', async () => {
  const { member } = await open();
  const upload = (file: ArrayBuffer) => member.call(chatApi.upload, { file });
  expect(await upload(await wavOf(1))).toMatchObject({ durationSec: 1 });
  expect(await upload(await wavOf(120))).toMatchObject({ durationSec: 120 });
  expect((await upload(await mp4Of(64))).durationSec).toBeCloseTo(64, 0);

  const claimsMore = (await wavOf(60)).slice(0, 2000);
  for (const file of [await wavOf(0.99), await wavOf(120.1), await mp4Of(121), claimsMore]) {
    await expect(upload(file)).rejects.toThrow(
      'A voice message must be between 1 and 120 seconds long.',
    );
  }
  for (const file of [new TextEncoder().encode('Not a sound').buffer, await mp4Of(5, 'video')]) {
    await expect(upload(file)).rejects.toThrow(
      'A voice message must be AAC audio in MP4, or 16-bit WAV.',
    );
  }
});

test.each(['audio/mp4', 'audio/x-m4a', 'audio/wav'])('a clip may be sent as %s', async (type) => {
  const body = new Uint8Array(type === 'audio/wav' ? await wavOf(120) : await mp4Of(120));
  const sending = { as: await server.addAccount('member'), headers: { 'content-type': type } };
  const answer = await server.request('POST', '/uploads', { ...sending, body });
  expect([answer.status, Math.round(answer.body.durationSec)]).toEqual([201, 120]);
});

test('only its two people read a thread, write in it, or fetch its clips', async () => {
  const { member, therapist, params } = await open();
  const stranger = await sideOf(server, (await open()).member, params.id);
  const spoken = await member.speak('private');
  for (const side of [member, therapist]) {
    const clip = await side.fetchClip(spoken);
    expect(clip.headers.get('content-type')).toBe('audio/wav');
    expect(
      Buffer.from(await clip.arrayBuffer()).equals(Buffer.from(await wavOf(2, 'private'))),
    ).toBe(true);
  }

  const missing = { status: 404 };
  expect(await stranger.fetchClip(spoken)).toMatchObject(missing);
  await expect(stranger.call(chatApi.messages, { params })).rejects.toMatchObject(missing);
  await expect(stranger.say('Hello')).rejects.toMatchObject(missing);
  await expect(
    stranger.ask(chatEvents.presence, { conversationId: params.id, online: true }),
  ).rejects.toMatchObject(missing);
  expect(await stranger.unread(chatEvents.new)).toEqual([]);

  const { audioKey } = await stranger.call(chatApi.upload, { file: await wavOf(2) });
  await expect(member.send({ kind: 'voice', audioKey })).rejects.toMatchObject(missing);
});

test('presence tells each person whether the other has the thread open', async () => {
  const { member, therapist, params } = await open();
  const state = (online: boolean) => ({ conversationId: params.id, online });
  await member.ask(chatEvents.presence, state(true));
  expect(await member.next(chatEvents.presence)).toEqual(state(false));
  await therapist.ask(chatEvents.presence, state(true));
  expect(await member.next(chatEvents.presence)).toEqual(state(true));
  therapist.socket.disconnect();
  expect(await member.next(chatEvents.presence)).toEqual(state(false));
});
