import { chatEvents, type Message, message } from '@respite/core/chat/message';
import * as z from 'zod';
import { rooms } from '../infra/live';
import type { Services } from '../infra/services';
import type { Thread } from './threads';

const RELAY = 'chat:deliver';

/** The rooms of those of a thread's two people who may hear of it now. */
export function listenersOf({ memberId, therapistId, careSealed }: Thread): string[] {
  return [careSealed ? null : memberId, therapistId].filter((id) => id !== null).map(rooms.user);
}

function emitHere({ live }: Services, to: string[], payload: Message): void {
  live.io.local.to(to).emit(chatEvents.new.name, payload);
}

/**
 * An ordinary broadcast would leave the text in a Redis stream, which may be saved to disk. An
 * event between servers goes by publish and subscribe, which keeps nothing.
 */
export function deliver(
  services: Services,
  thread: Thread,
  stored: z.output<typeof message>,
): void {
  const delivery = [listenersOf(thread), z.encode(message, stored)] as const;
  emitHere(services, ...delivery);
  if (services.settings.REDIS_URL) services.live.io.serverSideEmit(RELAY, ...delivery);
}

/** From this instance's first socket on. Before that it has nobody to deliver to. */
export function receiveDeliveries(services: Services): void {
  const { sockets } = services.live.io;
  if (sockets.listeners(RELAY).length > 0) return;
  sockets.on(RELAY, (to: string[], payload: Message) => emitHere(services, to, payload));
}
