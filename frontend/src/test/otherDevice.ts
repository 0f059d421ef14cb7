import type { Tokens } from '@respite/core/accounts/auth-api';
import { createClient } from '@respite/core/api/client';
import { SOCKET_PATH } from '@respite/core/api/socket';
import { io } from 'socket.io-client';
import { serverUrl } from './server';

const open = new Set<{ disconnect: () => unknown }>();
afterEach(() => open.forEach((socket) => socket.disconnect()));

/** Somebody else, on the same real server as the phone under test. */
export function otherDevice(tokens: Tokens) {
  const socket = io(serverUrl, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token: tokens.accessToken },
    forceNew: true,
  });
  open.add(socket);
  const { call } = createClient({
    serverUrl,
    loadTokens: async () => tokens,
    saveTokens: async () => undefined,
  });
  return { socket, call };
}
