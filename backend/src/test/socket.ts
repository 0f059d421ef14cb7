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
  });
}

export function nextEvent<Payload = unknown>(socket: Socket, name: string): Promise<Payload> {
  return new Promise((resolve) => socket.once(name, resolve));
}
