import type { Wire } from '@respite/core/api/endpoint';
import { type Acknowledgement, SOCKET_PATH, type SocketEvent } from '@respite/core/api/socket';
import { callEvents } from '@respite/core/calls/signalling';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import type { TestAccount } from '../../test/people';
import type { TestServer } from '../../test/server';

type Payload<Event extends SocketEvent> = Wire<Event['payload']>;

/** A real socket that keeps what it hears. */
export interface Line {
  socket: Socket;
  /** Resolves to the server's result, or rejects with its refusal. */
  ask: <Event extends SocketEvent>(event: Event, payload: Payload<Event>) => Promise<unknown>;
  next: <Event extends SocketEvent>(event: Event) => Promise<Payload<Event>>;
  /** Takes all that the server had sent by the time of asking. */
  unread: <Event extends SocketEvent>(event: Event) => Promise<Payload<Event>[]>;
}

export async function openLine({ url }: TestServer, { accessToken }: TestAccount): Promise<Line> {
  const socket = io(url, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token: await accessToken() },
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.disconnect());
  const heard: Record<string, never[]> = {};
  const queueOf = (name: string) => (heard[name] ??= []);
  socket.onAny((name: string, payload) => queueOf(name).push(payload as never));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {
    socket,
    async ask({ name }, payload) {
      const answer: Acknowledgement = await socket.emitWithAck(name, payload);
      return answer.ok ? answer.result : Promise.reject(answer.refusal);
    },
    next: ({ name }) =>
      vi.waitUntil(() => queueOf(name).shift()!, { timeout: 10_000, interval: 5 }),
    async unread({ name }) {
      // Any answer, a refusal included, comes after what was sent before it.
      await socket.emitWithAck(callEvents.leave.name, {});
      return queueOf(name).splice(0);
    },
  };
}
