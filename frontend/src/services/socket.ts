import type { Wire } from '@respite/core/api/endpoint';
import { ApiError } from '@respite/core/api/error';
import { SOCKET_PATH, type Refusal, type SocketEvent } from '@respite/core/api/socket';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { io } from 'socket.io-client';
import { serverUrl } from '../device/config';
import { api } from './api';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/** The app's one connection. Socket.IO would reconnect with a stale token, so we reconnect. */
export const socket = io(serverUrl, {
  path: SOCKET_PATH,
  transports: ['websocket'],
  autoConnect: false,
  reconnection: false,
});

function handshake(token: string): Promise<void> {
  return new Promise((resolve, reject) => {
    // A connection lost before the server's answer raises neither of the other two events.
    const dropped = () => settle(new Error('The connection was lost.'));
    function settle(error?: Error & { data?: Refusal }) {
      socket.off('connect', settle).off('connect_error', settle).off('disconnect', dropped);
      if (!error) return resolve();
      socket.disconnect();
      const { data } = error;
      reject(data ? new ApiError(data.status, data.code, data.message) : error);
    }
    socket.auth = { token };
    socket.on('connect', settle).on('connect_error', settle).on('disconnect', dropped).connect();
  });
}

/** Keeps the socket open until the returned function is called. */
export function keepConnected(): () => void {
  let stopped = false;
  let connecting = false;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function retryLater() {
    if (stopped) return;
    clearTimeout(timer);
    const wait = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    timer = setTimeout(connect, wait * (0.5 + Math.random() / 2));
  }

  function connect() {
    clearTimeout(timer);
    if (connecting || socket.connected) return;
    connecting = true;
    api
      .withAccess(async (token) => (stopped ? undefined : handshake(token)))
      .then(() => (failures = 0), retryLater)
      .finally(() => (connecting = false));
  }

  socket.on('disconnect', retryLater);
  const stopWatching = onlineManager.subscribe((online) => online && connect());
  connect();

  return () => {
    stopped = true;
    clearTimeout(timer);
    stopWatching();
    socket.off('disconnect', retryLater).disconnect();
    // What one person could not send must not go out under the next one's name.
    socket.sendBuffer = [];
  };
}

export function useSocketEvent<Event extends SocketEvent>(
  { name }: Event,
  handler: (payload: Wire<Event['payload']>) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: Wire<Event['payload']>) => onEvent(payload);
    socket.on(name, listener);
    return () => void socket.off(name, listener);
  }, [name]);
}

function watchConnection(onChange: () => void) {
  socket.on('connect', onChange).on('disconnect', onChange);
  return () => socket.off('connect', onChange).off('disconnect', onChange);
}

export function useSocketConnected(): boolean {
  return useSyncExternalStore(watchConnection, () => socket.connected);
}
