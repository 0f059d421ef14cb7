import { io, type Socket } from 'socket.io-client';
import { SOCKET_PATH } from '@respite/core/api/socket';

/** Resolves once connected, and rejects with the server's refusal. It does not reconnect. */
export function connectSocket(serverUrl: string, token: string): Promise<Socket> {
  const socket = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    // A connection lost before the server's answer raises neither of those.
    socket.once('disconnect', (reason) => reject(new Error(reason)));
  });
}

export function nextEvent<Payload = unknown>(socket: Socket, name: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(name, resolve));
}
