import { Server } from 'socket.io';
import * as z from 'zod';
import { SOCKET_PATH, type SocketEvent } from '@respite/core/api/socket';
import type { Role } from '@respite/core/accounts/user';
import type { Redis } from 'ioredis';
import { afterEachOutage } from './redis';

const MAX_EVENT_BYTES = 128 * 1024;
const STREAM = 'socket.io';
const STREAM_KEEP_MS = 60_000;

/** Every socket is in these rooms from the moment it connects. */
export const rooms = {
  user: (userId: string): string => `user:${userId}`,
  role: (role: Role): string => `role:${role}`,
  company: (companyId: string): string => `company:${companyId}`,
  signIn: (signInId: string): string => `sign-in:${signInId}`,
};

/** Reaches sockets on every instance. Delivery is not guaranteed: store first, then tell. */
export interface Live {
  io: Server;
  emit: <Payload extends z.ZodType>(
    room: string | string[],
    event: SocketEvent<Payload>,
    payload: z.output<Payload>,
  ) => void;
  disconnect: (rooms: string[]) => void;
}

async function shareThrough(redis: Redis, io: Server): Promise<void> {
  const { createAdapter } = await import('@socket.io/redis-streams-adapter');
  io.adapter(createAdapter(redis, { streamName: STREAM }));
  // The adapter trims by length alone, and events hold callers' addresses and who met whom.
  const trim = () => redis.xtrim(STREAM, 'MINID', Date.now() - STREAM_KEEP_MS).catch(() => 0);
  const trimming = setInterval(trim, STREAM_KEEP_MS / 10).unref();
  redis.on('end', () => clearInterval(trimming));
  // Events from other instances were lost. A client that loses its connection comes back and catches up.
  afterEachOutage(redis, () => io.sockets.sockets.forEach(({ conn }) => conn.close()));
}

export async function createLive(redis: Redis | undefined): Promise<Live> {
  const io = new Server({
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
  });
  if (redis) await shareThrough(redis, io);
  // To Socket.IO an empty list of rooms means everybody.
  return {
    io,
    emit(room, event, payload) {
      if (room.length > 0) io.to(room).emit(event.name, z.encode(event.payload, payload));
    },
    disconnect(ended) {
      if (ended.length === 0) return;
      // The adapter publishes before it acts here, and must not delay this while Redis is away.
      io.local.in(ended).disconnectSockets(true);
      io.in(ended).disconnectSockets(true);
    },
  };
}
