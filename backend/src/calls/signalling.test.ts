import { createHmac, randomUUID } from 'node:crypto';
import { callsApi } from '@respite/core/calls/calls-api';
import { callEvents, type Signal } from '@respite/core/calls/signalling';
import { expect, test } from 'vitest';
import { openLine } from './test/line';
import { arrangeCall } from './test/appointment';
import { takeSeat } from './test/seat';
import { serverForSuite } from '../test/suite';

const TURN_URL = 'turn:127.0.0.1:3478,turns:127.0.0.1:443?transport=tcp';
const server = await serverForSuite({
  now: '2027-03-01T08:00Z',
  settings: { TURN_URL, TURN_SECRET: 'relay-secret' },
});

const offer: Signal = { type: 'offer', link: 1, sdp: 'v=0' };

test('join hands out relay credentials that outlast the appointment and name no person', async () => {
  const { member, params, start, roomId } = await arrangeCall(server);
  const grant = await member.call(callsApi.join, { params });
  const username = `${Math.floor(+start / 1000) + 7200}:${grant.seatId}`;
  const credential = createHmac('sha1', 'relay-secret').update(username).digest('base64');
  expect(grant).toMatchObject({
    roomId,
    iceServers: [{ urls: TURN_URL.split(','), username, credential }],
  });
});

test('each side learns who is there, and the agenda that the member is waiting', async () => {
  const { member, psychologist, params } = await arrangeCall(server);
  const agenda = await openLine(server, psychologist);
  const hers = await takeSeat(server, member, params.id);
  expect(hers.entry).toEqual({ otherPresent: false });
  await agenda.next(callEvents.waiting);
  expect(await psychologist.call(callsApi.waiting)).toEqual({ items: [params.id] });

  const his = await takeSeat(server, psychologist, params.id);
  expect(his.entry).toEqual({ otherPresent: true });
  expect(await hers.next(callEvents.presence)).toMatchObject({ present: true });

  hers.socket.disconnect();
  expect(await his.next(callEvents.presence)).toMatchObject({ present: false });
  expect(await psychologist.call(callsApi.waiting)).toEqual({ items: [] });
});

test('a third account can neither join, enter, signal nor listen', async () => {
  const { member, psychologist, params } = await arrangeCall(server);
  const hers = await takeSeat(server, member, params.id);
  const his = await takeSeat(server, psychologist, params.id);
  const others = await arrangeCall(server);

  for (const stranger of [others.member, others.psychologist]) {
    await expect(stranger.call(callsApi.join, { params })).rejects.toMatchObject({ status: 404 });
    const line = await takeSeat(server, stranger, others.params.id);
    const borrowed = { appointmentId: others.params.id, seatId: his.seat.seatId };
    await expect(line.ask(callEvents.enter, his.seat)).rejects.toMatchObject({ status: 404 });
    await expect(line.ask(callEvents.enter, borrowed)).rejects.toMatchObject({ status: 409 });
    await expect(line.ask(callEvents.send, { ...hers.seat, signal: offer })).rejects.toMatchObject({
      status: 404,
    });

    await hers.ask(callEvents.send, { ...hers.seat, signal: offer });
    expect(await his.next(callEvents.signal)).toEqual({
      seatId: his.seat.seatId,
      from: hers.seat.seatId,
      signal: offer,
    });
    expect(await line.unread(callEvents.signal)).toEqual([]);
  }
  expect(await his.unread(callEvents.signal)).toEqual([]);
});

test('a newer device replaces the older, which can no longer hear, speak or come back', async () => {
  const { member, psychologist, params } = await arrangeCall(server);
  const older = await takeSeat(server, member, params.id);
  const newer = await takeSeat(server, member, params.id);
  const his = await takeSeat(server, psychologist, params.id);
  expect(await older.next(callEvents.replaced)).toEqual({ seatId: older.seat.seatId });

  const replaced = { status: 409, code: 'seat_replaced' };
  await expect(older.ask(callEvents.enter, older.seat)).rejects.toMatchObject(replaced);
  await expect(older.ask(callEvents.send, { ...older.seat, signal: offer })).rejects.toMatchObject(
    replaced,
  );
  await his.ask(callEvents.send, { ...his.seat, signal: { type: 'ready', link: null } });
  await newer.next(callEvents.signal);
  expect(await older.unread(callEvents.signal)).toEqual([]);

  await older.ask(callEvents.leave, older.seat);
  expect(await his.unread(callEvents.presence)).toEqual([]);
});

test('the room is open from 10 minutes before the start until 60 after it', async () => {
  const { member, psychologist, params, start } = await arrangeCall(server, { startsInMin: 20 });
  const at = (ms: number) => server.clock.set(new Date(+start + ms));
  const guess = { appointmentId: params.id, seatId: randomUUID() };
  const closed = { status: 403, code: 'room_closed' };

  at(-600_001);
  await expect(member.call(callsApi.join, { params })).rejects.toMatchObject({ status: 403 });
  await expect((await openLine(server, member)).ask(callEvents.enter, guess)).rejects.toMatchObject(
    closed,
  );
  at(-600_000);
  const hers = await takeSeat(server, member, params.id);
  await takeSeat(server, psychologist, params.id);
  at(3_599_999);
  await hers.ask(callEvents.send, { ...hers.seat, signal: offer });
  at(3_600_000);
  await expect(hers.ask(callEvents.send, { ...hers.seat, signal: offer })).rejects.toMatchObject(
    closed,
  );
});

test('bad signalling is refused, and the next good signal still goes through', async () => {
  const { member, psychologist, params } = await arrangeCall(server);
  const hers = await takeSeat(server, member, params.id);
  const his = await takeSeat(server, psychologist, params.id);
  const signals = [
    undefined,
    'offer',
    { type: 'rollback' },
    { ...offer, sdp: 'a'.repeat(32_001) },
    { ...offer, link: -1 },
    {
      type: 'candidate',
      link: 1,
      candidate: { candidate: 'a'.repeat(1001), sdpMid: '0', sdpMLineIndex: 0 },
    },
  ];
  for (const payload of [null, [], ...signals.map((signal) => ({ ...hers.seat, signal }))]) {
    await expect(hers.ask(callEvents.send, payload as never)).rejects.toMatchObject({
      status: 400,
    });
  }
  await hers.ask(callEvents.send, { ...hers.seat, signal: { ...offer, extra: 1 } as never });
  expect((await his.unread(callEvents.signal)).map(({ signal }) => signal)).toEqual([offer]);
});
