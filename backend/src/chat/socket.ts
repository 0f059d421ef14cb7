import { chatApi } from '@respite/core/chat/chat-api';
import { chatEvents } from '@respite/core/chat/message';
import * as z from 'zod';
import { isOccupied } from '../calls/occupancy';
import { rooms } from '../infra/live';
import type { Services } from '../infra/services';
import type { Connection } from '../infra/socket';
import { listenersOf, receiveDeliveries } from './delivery';
import { sendMessage } from './sending';
import { ownThread, type Thread } from './threads';

const readingRoom = (conversationId: string, role: string): string =>
  `reading:${conversationId}:${role}`;

export function serveChat({ socket, account, on, inTurn }: Connection, services: Services): void {
  const { db, live } = services;
  const access = chatApi.messages;
  let reading: string | undefined;
  receiveDeliveries(services);

  on(chatEvents.send, access, async (outgoing) => {
    const stored = z.encode(chatEvents.ack.payload, await sendMessage(services, account, outgoing));
    socket.emit(chatEvents.ack.name, stored);
    return stored;
  });

  async function tellOther(thread: Thread): Promise<void> {
    const online = await isOccupied(live, readingRoom(thread.id, account.role));
    const other = listenersOf(thread).filter((room) => room !== rooms.user(account.id));
    live.emit(other, chatEvents.presence, { conversationId: thread.id, online });
  }

  async function stopReading(): Promise<void> {
    const id = reading;
    if (!id) return;
    reading = undefined;
    await socket.leave(readingRoom(id, account.role));
    await tellOther(await ownThread(db, account, id));
  }

  on(chatEvents.presence, access, async ({ conversationId, online }) => {
    if (!online) return reading === conversationId ? stopReading() : undefined;
    const thread = await ownThread(db, account, conversationId);
    if (reading !== conversationId) await stopReading();
    reading = conversationId;
    await socket.join(readingRoom(conversationId, account.role));
    await tellOther(thread);
    const otherRoom = readingRoom(
      conversationId,
      account.role === 'member' ? 'therapist' : 'member',
    );
    socket.emit(chatEvents.presence.name, {
      conversationId,
      online: await isOccupied(live, otherRoom),
    });
  });

  socket.on('disconnect', (reason) => {
    if (reason !== 'server shutting down') inTurn(stopReading);
  });
}
