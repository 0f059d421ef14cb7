import type { Wire } from '@respite/core/api/endpoint';
import { ApiError, UnreachableError } from '@respite/core/api/error';
import type { Acknowledgement, SocketEvent } from '@respite/core/api/socket';
import { socket } from './socket';

const TIMEOUT_MS = 8000;

/**
 * Sends an event now or not at all, and resolves to the server's result. Socket.IO would keep it
 * for the next connection, by when it may no longer be true.
 */
export async function request<Result, Event extends SocketEvent = SocketEvent>(
  { name }: Event,
  payload: Wire<Event['payload']>,
): Promise<Result> {
  if (!socket.connected) throw new UnreachableError();
  const connection = socket.io.engine;
  const answer: Acknowledgement<Result> = await socket
    .timeout(TIMEOUT_MS)
    .emitWithAck(name, payload)
    .catch(() => {
      // After a change of network the socket looks open until its heartbeat fails, 45 seconds on.
      if (socket.connected && socket.io.engine === connection) socket.disconnect();
      throw new UnreachableError();
    });
  if (answer.ok) return answer.result;
  throw new ApiError(answer.refusal.status, answer.refusal.code, answer.refusal.message);
}

/** For an event whose loss is made good by the next one. */
export function notify<Event extends SocketEvent>(
  event: Event,
  payload: Wire<Event['payload']>,
): void {
  request(event, payload).catch(() => {});
}
